import { useState } from 'react';

import { type MapBounds, projectBounds } from '../../domain/mapCamera';
import { projectCoordinate, type Size, unprojectPoint } from '../../domain/mapProjection';
import { createRectangle, getCenter, layOutPins } from '../../domain/pinLayout';
import type { Coordinate } from '../../platform/location';
import type { MapLine, MapMarker } from '../../platform/map';
import { useTheme } from '../../theme/useTheme';
import { LOCATION_DOT_SIZE } from './LocationDot';
import { COMPACT_PIN_SIZE, MapPin, MIN_PIN_SIZE, type PinAppearance } from './MapPin';

export interface Pin extends PinAppearance {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** In a dense group the pin may be omitted until the user zooms in. */
  isOptional?: boolean;
  onPress?(): void;
}

interface PinViewport {
  zoom: number;
  visibleBounds: MapBounds;
  /** No pin covers the dot at this coordinate. */
  locationCoordinate: Coordinate | undefined;
}

/** Markers for `pins` that do not overlap at `zoom`, and a leader line for each displaced one. */
export function usePinMarkers(
  pins: readonly Pin[],
  { zoom, visibleBounds, locationCoordinate }: PinViewport,
): { markers: MapMarker[]; leaderLines: MapLine[] } {
  const { colors } = useTheme();
  const [sizesById, setSizesById] = useState<Record<string, Size>>({});
  const placedPins = layOutPins(
    pins.map((pin) => ({
      pin,
      point: projectCoordinate(pin.coordinate, zoom),
      size: sizesById[pin.id] ?? (pin.isCompact ? COMPACT_PIN_SIZE : MIN_PIN_SIZE),
      hasPointer: !pin.isCompact,
      isOptional: pin.isOptional,
    })),
    locationCoordinate
      ? [createRectangle(projectCoordinate(locationCoordinate, zoom), LOCATION_DOT_SIZE)]
      : [],
    projectBounds(visibleBounds, zoom),
  );

  const markers: MapMarker[] = [];
  const leaderLines: MapLine[] = [];
  for (const { pin, body, leaderLength, hasPointer } of placedPins) {
    const { id, coordinate, accessibilityLabel, onPress, ...appearance } = pin;
    const isDisplaced = leaderLength > 0;
    const isPointerShown = hasPointer && !isDisplaced;
    const markerCoordinate = isDisplaced ? unprojectPoint(getCenter(body), zoom) : coordinate;
    markers.push({
      id,
      coordinate: markerCoordinate,
      anchor: isPointerShown ? 'bottom' : 'center',
      accessibilityLabel,
      isSelected: pin.isSelected,
      onPress,
      content: (
        <MapPin
          {...appearance}
          hasPointer={isPointerShown}
          onSizeChange={(size) => setSizesById((sizes) => ({ ...sizes, [id]: size }))}
        />
      ),
    });
    if (isDisplaced) {
      const coordinates = [coordinate, markerCoordinate];
      leaderLines.push({ id, coordinates, color: colors.muted, casingColor: colors.card });
    }
  }
  return { markers, leaderLines };
}
