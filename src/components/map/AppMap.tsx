import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate } from '../../platform/location';
import type { MapInsets, MapLine, MapMarker } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/useTheme';
import { MapUnavailable } from './MapUnavailable';

const NO_LINES: MapLine[] = [];
const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

interface AppMapProps {
  markers: readonly MapMarker[];
  /** Memoise it: a new array is sent to the map again. */
  lines?: readonly MapLine[];
  /** Defaults to the coordinates of `markers`. Without any, the map shows Türkiye. */
  fitCoordinates?: readonly Coordinate[];
  /** The edges that the screen's controls cover. */
  insets?: Partial<MapInsets>;
  isInteractive?: boolean;
  accessibilitySummary: string;
  onUnavailable?(): void;
}

/** The platform's map in the app's theme, or a notice if it cannot be drawn. Fills its parent. */
export function AppMap({
  markers,
  lines = NO_LINES,
  fitCoordinates = markers.map(({ coordinate }) => coordinate),
  insets: partialInsets,
  isInteractive = true,
  accessibilitySummary,
  onUnavailable,
}: AppMapProps): ReactElement {
  const { Map } = usePlatform();
  const { colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const insets = { ...NO_INSETS, ...partialInsets };

  function handleUnavailable(): void {
    setIsUnavailable(true);
    onUnavailable?.();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {isUnavailable ? (
        <MapUnavailable insets={insets} onRetry={() => setIsUnavailable(false)} />
      ) : (
        <Map
          colorScheme={colorScheme}
          lines={lines}
          markers={markers}
          camera={{ coordinates: fitCoordinates, insets, isAnimated: !isMotionReduced }}
          isInteractive={isInteractive}
          accessibilitySummary={accessibilitySummary}
          onUnavailable={handleUnavailable}
        />
      )}
    </View>
  );
}
