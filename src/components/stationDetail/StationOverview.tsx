import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStationPower, getStationPrice } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import type { ChargeKind, StationDetail } from '../../services/api/types';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { AppMap } from '../map/AppMap';
import { MetricPanel, type Metric } from '../MetricPanel';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { KIND_TONES } from '../stations/PricePanel';
import { StatusBadge } from '../stations/StatusBadge';

export const STATION_MAP_HEIGHT = 148;

interface StationOverviewProps {
  station: StationDetail;
  nowMs: number;
}

/** The map, identity, status and headline figures of a station. */
export function StationOverview({ station, nowMs }: StationOverviewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatUnitPrice, formatNumber } = useFormat();
  const mapSummary = t('stations.detail.mapSummary', { name: station.name });

  function createPriceMetric(kind: ChargeKind): Metric {
    const priceTry = getStationPrice(station, kind);
    const metric = {
      icon: 'pricetag',
      tone: KIND_TONES[kind],
      label: t('stations.detail.price', { kind }),
    } as const;
    if (priceTry !== null) {
      return { ...metric, value: formatUnitPrice(priceTry) };
    }
    const hasConnector = getStationPower(station, kind) !== null;
    return {
      ...metric,
      isMissing: true,
      value: t(hasConnector ? 'stations.detail.unknownPrice' : 'stations.noConnector'),
    };
  }

  const powerMetric: Metric = {
    icon: 'flash',
    tone: 'warning',
    label: t('stations.detail.maxPower'),
    value: formatNumber(Math.max(station.maxDcPowerKw ?? 0, station.maxAcPowerKw ?? 0), 1),
    unit: t('stations.detail.powerUnit'),
  };

  return (
    <>
      {!station.active && <Notice tone="error" message={t('stations.detail.inactive')} />}
      <View style={styles.map}>
        <AppMap
          isInteractive={false}
          accessibilitySummary={mapSummary}
          pins={[
            {
              id: station.id,
              coordinate: { lat: station.lat, lng: station.lng },
              accessibilityLabel: mapSummary,
              color: colors.pins[station.status],
              icon: 'flash',
              isSelected: true,
            },
          ]}
        />
      </View>
      <Column gap="xs">
        <Row canWrap gap="xs" testID="station-status" aria-live="polite">
          <StatusBadge station={station} nowMs={nowMs} />
          <Badge tone="info" label={station.operator} />
        </Row>
        <AppText role="heading" variant="title">
          {station.name}
        </AppText>
        <AppText selectable color="muted">
          {station.address}
        </AppText>
      </Column>
      {station.isResidential && (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('stations.restrictedAccess')}
          message={t('stations.detail.residential')}
        />
      )}
      <MetricPanel metrics={[powerMetric, createPriceMetric('DC'), createPriceMetric('AC')]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  map: {
    height: STATION_MAP_HEIGHT,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
