import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { VehicleModel } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { formatTrimName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { CarDrawing } from '../CarDrawing';
import { HeaderLandscape } from '../illustrations/HeaderLandscape';
import { Column } from '../Stack';

const DRAWING_WIDTH_RATIO = 0.8;
const MAX_DRAWING_WIDTH = 360;

/** The name, drawing and dated price of a model. */
export function ModelHero({ model }: { model: VehicleModel }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const drawingWidth = Math.min(
    useWindowDimensions().width * DRAWING_WIDTH_RATIO,
    MAX_DRAWING_WIDTH,
  );
  const bodyTypeName = model.bodyType && t(`catalogue.bodyTypes.${model.bodyType}`);
  return (
    <View style={styles.panel}>
      <HeaderLandscape />
      <Column>
        <AppText variant="bodyStrong" color="accent">
          {bodyTypeName ? `${model.make} · ${bodyTypeName}` : model.make}
        </AppText>
        <AppText role="heading" variant="title">
          {formatTrimName(model)}
        </AppText>
      </Column>
      <Column align="center">
        <CarDrawing model={model} width={drawingWidth} />
      </Column>
      <View style={styles.price}>
        <AppText variant="figure">{formatMoney(model.priceTry)}</AppText>
        <AppText variant="caption">
          {t('catalogue.detail.priceDate', { date: formatDate(model.priceDate) })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
}));
