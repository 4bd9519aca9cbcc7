import type { ReactElement } from 'react';

import type { Coordinate } from './location';

export interface MapLine {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  /** The outline that separates the line from the base map. */
  casingColor: string;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  content: ReactElement;
  accessibilityLabel: string;
  /** The point of `content` that lies on `coordinate`. */
  anchor: 'center' | 'bottom';
  /** A selected marker is drawn above the others. */
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  /** The camera fits these whenever their bounds or `insets` change. */
  coordinates: readonly Coordinate[];
  /** The edges that the app's controls cover. The fitted area and the attribution avoid them. */
  insets: MapInsets;
  isAnimated: boolean;
}

/** A map that fills its parent. */
export interface MapProps {
  colorScheme: 'light' | 'dark';
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  camera: MapCamera;
  isInteractive: boolean;
  /** What the map shows, for screen readers. */
  accessibilitySummary: string;
  /** Called when the map cannot be drawn. */
  onUnavailable: () => void;
}

export interface MapBounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

export const MAP_LINE_WIDTH = 5;
export const MAP_LINE_CASING_WIDTH = 9;
export const MAP_CAMERA_DURATION_MS = 600;

export const TURKIYE_BOUNDS: MapBounds = { north: 42.1, east: 44.8, south: 35.8, west: 26 };
/** About 1 km, so that a single coordinate does not fit at the maximum zoom. */
const MIN_SPAN_DEGREES = 0.01;
/** Space around the fitted coordinates. The top is larger because pins extend upward. */
const FIT_MARGIN: MapInsets = { top: 48, right: 40, bottom: 32, left: 40 };

function calculateExtent(values: number[]): [number, number] {
  // A route has thousands of points, which can exceed the argument limit of Math.min(...values).
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** The bounds of `coordinates`, or of Türkiye if there are none. */
export function calculateBounds(coordinates: readonly Coordinate[]): MapBounds {
  if (coordinates.length === 0) {
    return TURKIYE_BOUNDS;
  }
  const [south, north] = calculateExtent(coordinates.map(({ lat }) => lat));
  const [west, east] = calculateExtent(coordinates.map(({ lng }) => lng));
  return { north, east, south, west };
}

export function calculateFitPadding(insets: MapInsets): MapInsets {
  return {
    top: insets.top + FIT_MARGIN.top,
    right: insets.right + FIT_MARGIN.right,
    bottom: insets.bottom + FIT_MARGIN.bottom,
    left: insets.left + FIT_MARGIN.left,
  };
}

export function convertLinesToGeoJson(lines: readonly MapLine[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(({ id, coordinates, color, casingColor }) => ({
      type: 'Feature',
      properties: { id, color, casingColor },
      geometry: { type: 'LineString', coordinates: coordinates.map(({ lat, lng }) => [lng, lat]) },
    })),
  };
}
