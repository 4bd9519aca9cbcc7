import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import type { VehicleModel } from '../../services/api/types';
import { sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { formatModelName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { CarDrawing } from '../CarDrawing';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

const DRAWING_WIDTH = 72;

interface VehicleFieldProps {
  model: VehicleModel | undefined;
  isProfileCar: boolean;
  onPress(): void;
}

export function VehicleField({ model, isProfileCar, onPress }: VehicleFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance, formatEnergy } = useFormat();
  const fontScale = useFontScale();
  const isDrawingShown = useWindowDimensions().width / fontScale >= sizes.compactWidth;
  const name = model ? formatModelName(model) : t('route.form.vehiclePlaceholder');
  const figures = model
    ? t('route.form.vehicleFigures', {
        range: formatDistance(model.wltpCombinedKm),
        battery: formatEnergy(model.batteryKwh),
      })
    : t('route.form.vehicleHint');
  return (
    <Touchable label={`${t('route.form.vehicle')}: ${name}`} onPress={onPress} style={styles.field}>
      {isDrawingShown && <CarDrawing model={model} width={DRAWING_WIDTH} />}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={model ? 'heading' : 'accent'} numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {isProfileCar ? `${t('route.form.profileVehicle')} · ${figures}` : figures}
        </AppText>
      </Column>
      <Icon name="chevron-down" size="sm" color="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    minHeight: sizes.largeControl,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
}));
