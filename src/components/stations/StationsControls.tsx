import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StationsScreenState } from '../../hooks/stations/useStationsScreen';
import { maxFontScales } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SegmentedControl } from '../SegmentedControl';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const KIND_OPTIONS = [
  { value: 'AC', label: 'AC' },
  { value: 'DC', label: 'DC' },
] as const;

interface OriginButtonProps {
  name: string;
  onPress(): void;
}

export function OriginButton({ name, onPress }: OriginButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('stations.location.change', { name })}
      onPress={onPress}
      style={styles.origin}
    >
      <Icon name="location" size="sm" color="accent" />
      <AppText
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.chrome}
        style={styles.originName}
      >
        {name}
      </AppText>
      <Icon name="chevron-down" size="xs" color="muted" />
    </Touchable>
  );
}

export function StationsControls({ state }: { state: StationsScreenState }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row>
      <SegmentedControl
        label={t('stations.kindLabel')}
        options={KIND_OPTIONS}
        value={state.kind}
        onChange={state.setKind}
        style={styles.kindControl}
      />
      <SegmentedControl
        label={t('stations.viewLabel')}
        options={
          [
            { value: 'list', label: t('stations.list'), icon: 'list' },
            { value: 'map', label: t('stations.map'), icon: 'map-outline' },
          ] as const
        }
        value={state.view}
        onChange={state.setView}
        style={styles.viewControl}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '46%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  originName: { flexShrink: 1 },
  kindControl: { flex: 2 },
  viewControl: { flex: 3.4 },
}));
