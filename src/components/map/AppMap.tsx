import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useMapCamera } from '../../hooks/map/useMapCamera';
import type { Coordinate } from '../../platform/location';
import type { MapInsets, MapLine, MapMarker } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/useTheme';
import { LocationDot } from './LocationDot';
import { MapUnavailable } from './MapUnavailable';
import { type Pin, usePinMarkers } from './usePinMarkers';

const NO_LINES: MapLine[] = [];
const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

type MapLocation = Pick<MapMarker, 'coordinate' | 'accessibilityLabel'>;

interface AppMapProps {
  /** Where two would overlap, the later one is displaced. */
  pins: readonly Pin[];
  /** The driver's position or a trip's origin. */
  location?: MapLocation;
  /** Memoise it: a new array is sent to the map again. */
  lines?: readonly MapLine[];
  /** Defaults to the coordinates of `location` and `pins`. Without any, the map shows Türkiye. */
  fitCoordinates?: readonly Coordinate[];
  /** The edges that the screen's controls cover. */
  insets?: Partial<MapInsets>;
  isInteractive?: boolean;
  accessibilitySummary: string;
  onUnavailable?(): void;
}

function createLocationMarker(location: MapLocation): MapMarker {
  return { ...location, id: 'location', anchor: 'center', content: <LocationDot /> };
}

/** The platform's map in the app's theme, or a notice if it cannot be drawn. Fills its parent. */
export function AppMap({
  pins,
  location,
  lines = NO_LINES,
  fitCoordinates,
  insets: partialInsets,
  isInteractive = true,
  accessibilitySummary,
  onUnavailable,
}: AppMapProps): ReactElement {
  const { Map } = usePlatform();
  const { colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const locationMarkers = location ? [createLocationMarker(location)] : [];
  const { fit, insets, currentZoom, handleLayout, handleZoomChange } = useMapCamera(
    fitCoordinates ?? [...locationMarkers, ...pins].map(({ coordinate }) => coordinate),
    { ...NO_INSETS, ...partialInsets },
  );
  const { markers: pinMarkers, leaderLines } = usePinMarkers(pins, {
    zoom: currentZoom,
    visibleBounds: fit.visibleBounds,
    locationCoordinate: location?.coordinate,
  });

  function handleUnavailable(): void {
    setIsUnavailable(true);
    onUnavailable?.();
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {isUnavailable ? (
        <MapUnavailable insets={insets} onRetry={() => setIsUnavailable(false)} />
      ) : (
        <Map
          colorScheme={colorScheme}
          lines={lines}
          leaderLines={leaderLines}
          markers={[...locationMarkers, ...pinMarkers]}
          camera={{ center: fit.center, zoom: fit.zoom, isAnimated: !isMotionReduced }}
          insets={insets}
          isInteractive={isInteractive}
          accessibilitySummary={accessibilitySummary}
          onZoomChange={handleZoomChange}
          onUnavailable={handleUnavailable}
        />
      )}
    </View>
  );
}
