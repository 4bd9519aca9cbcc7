import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStationPower } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ChargeKind, StationSummary } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { STATUS_TONES, useStatusText } from './StatusBadge';

interface UnpricedStationRowProps {
  station: StationSummary;
  kind: ChargeKind;
  nowMs: number;
}

export function UnpricedStationRow({
  station,
  kind,
  nowMs,
}: UnpricedStationRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatPower } = useFormat();
  const isLargeText = useIsLargeText();
  const statusText = useStatusText({ station, nowMs });
  const powerKw = getStationPower(station, kind);
  const figures = [formatDistance(station.distanceKm), powerKw !== null && formatPower(powerKw)]
    .filter(Boolean)
    .join(' · ');
  const subtitle = [figures, station.operator].join(isLargeText ? '\n' : ' · ');
  const accessWarning = station.isResidential && t('stations.restrictedAccess');
  const tone = STATUS_TONES[station.status];
  return (
    <Touchable
      label={[station.name, subtitle, accessWarning, statusText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
      style={styles.row}
    >
      {!isLargeText && <IconTile icon="flash-outline" size="sm" shape="square" tone={tone} />}
      <Column isFlexible gap="xxs">
        <AppText variant="bodyStrong" numberOfLines={3}>
          {station.name}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
        {accessWarning ? (
          <AppText variant="caption" tone="warning">
            {accessWarning}
          </AppText>
        ) : null}
        {station.status !== 'unknown' && (
          <AppText variant="captionStrong" tone={tone}>
            {statusText}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size="sm" color="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
}));
