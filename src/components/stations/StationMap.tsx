import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { calculatePinLevels } from '../../domain/pinLevels';
import { getStationPrice } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import type { Coordinate } from '../../platform/location';
import type { MapMarker } from '../../platform/map';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppMap } from '../map/AppMap';
import { LocationDot, MapPin } from '../map/MapPin';
import { StationCard, type RankingProps } from './StationCard';

const PIN_LEVEL_HEIGHT = 38;
const FULL_CARD_MIN_WINDOW_HEIGHT = 700;

interface StationMapProps extends RankingProps {
  origin: Coordinate;
  originName: string;
  onUnavailable(): void;
}

/** The ranked stations as price pins, with the selected station's card above the tab bar. */
export function StationMap({
  origin,
  originName,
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
  const [cardHeight, setCardHeight] = useState(0);
  const { rankedStations, kind } = ranking;
  const selectedStation = rankedStations.find(({ id }) => id === selectedId) ?? rankedStations[0];
  const levels = calculatePinLevels(rankedStations, [origin, ...rankedStations]);

  const stationMarkers = rankedStations.map((station, index): MapMarker => {
    const color = colors.pins[station.status];
    const price = formatUnitPrice(getStationPrice(station, kind) ?? 0);
    const stemHeight = (levels[index] ?? 0) * PIN_LEVEL_HEIGHT;
    return {
      id: station.id,
      coordinate: { lat: station.lat, lng: station.lng },
      anchor: 'bottom',
      accessibilityLabel: [t('stations.best.rank', { rank: index + 1 }), station.name, price].join(
        ', ',
      ),
      onPress: () => setSelectedId(station.id),
      content: (
        <View style={styles.marker}>
          <MapPin
            color={color}
            label={`${index + 1} · ${price}`}
            isSelected={station === selectedStation}
          />
          <View style={[styles.stem, { height: stemHeight, backgroundColor: color }]} />
        </View>
      ),
    };
  });
  const originMarker: MapMarker = {
    id: 'origin',
    coordinate: origin,
    anchor: 'center',
    accessibilityLabel: originName,
    content: <LocationDot />,
  };

  return (
    <View style={styles.container}>
      <AppMap
        // Later markers are drawn on top, and a raised pin's stem must not cover a better rank.
        markers={[originMarker, ...stationMarkers.reverse()]}
        insets={{
          top: styles.container.paddingTop + Math.max(0, ...levels) * PIN_LEVEL_HEIGHT,
          bottom: tabBarInset + cardHeight,
        }}
        accessibilitySummary={t('stations.best.mapSummary', {
          names: rankedStations.map(({ name }) => name).join(', '),
        })}
        onUnavailable={onUnavailable}
      />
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

const useStyles = createThemedStyles(({ spacing, radii, sizes, shadows }) => ({
  // The map extends beneath the header's rounded corners.
  container: { flex: 1, marginTop: -radii.sheet, paddingTop: radii.sheet },
  marker: { alignItems: 'center' },
  stem: { width: sizes.selectedBorder },
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
}));
