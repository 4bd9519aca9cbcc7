import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getStationPrice } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import type { Coordinate } from '../../platform/location';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppMap } from '../map/AppMap';
import type { Pin } from '../map/usePinMarkers';
import { StationCard, type RankingProps } from './StationCard';

const FULL_CARD_MIN_WINDOW_HEIGHT = 700;

interface StationMapProps extends RankingProps {
  origin: Coordinate;
  originName: string;
  /** Floats at the top of the map. The camera fits the pins below it. */
  notice: ReactNode;
  onUnavailable(): void;
}

/** The ranked stations as price pins, with the selected station's card above the tab bar. */
export function StationMap({
  origin,
  originName,
  notice,
  onUnavailable,
  ...ranking
}: StationMapProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatUnitPrice } = useFormat();
  const tabBarInset = useTabBarInset();
  const { height, fontScale } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<string>();
  const [noticeHeight, setNoticeHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const { rankedStations, kind } = ranking;
  const selectedStation = rankedStations.find(({ id }) => id === selectedId) ?? rankedStations[0];

  const pins = rankedStations.map((station, index): Pin => {
    const rank = index + 1;
    const price = formatUnitPrice(getStationPrice(station, kind) ?? 0);
    return {
      id: station.id,
      coordinate: { lat: station.lat, lng: station.lng },
      color: colors.pins[station.status],
      label: `${rank} · ${price}`,
      isSelected: station === selectedStation,
      accessibilityLabel: [t('stations.best.rank', { rank }), station.name, price].join(', '),
      onPress: () => setSelectedId(station.id),
    };
  });

  return (
    <View style={styles.container}>
      <AppMap
        pins={pins}
        location={{ coordinate: origin, accessibilityLabel: originName }}
        insets={{
          top: styles.container.paddingTop + noticeHeight,
          bottom: tabBarInset + cardHeight,
        }}
        accessibilitySummary={t('stations.best.mapSummary', {
          names: rankedStations.map(({ name }) => name).join(', '),
        })}
        onUnavailable={onUnavailable}
      />
      <View
        style={styles.notice}
        onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
      >
        {notice}
      </View>
      {selectedStation && (
        <View
          style={[styles.card, { bottom: tabBarInset }]}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          <StationCard
            station={selectedStation}
            isCompact={height / fontScale < FULL_CARD_MIN_WINDOW_HEIGHT}
            {...ranking}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, shadows }) => ({
  // The map extends beneath the header's rounded corners.
  container: { flex: 1, marginTop: -radii.sheet, paddingTop: radii.sheet },
  notice: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
}));
