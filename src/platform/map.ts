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
  /** The map moves whenever the value of `center` or `zoom` changes. */
  center: Coordinate;
  /** Web Mercator with 512-pixel tiles. */
  zoom: number;
  isAnimated: boolean;
}

/** A map that fills its parent. */
export interface MapProps {
  colorScheme: 'light' | 'dark';
  lines: readonly MapLine[];
  /** Thin lines with a dot at each end, from a displaced marker to the coordinate that it marks. */
  leaderLines: readonly MapLine[];
  markers: readonly MapMarker[];
  camera: MapCamera;
  /** The edges that the app's controls cover. The attribution avoids them. */
  insets: MapInsets;
  isInteractive: boolean;
  /** What the map shows, for screen readers. */
  accessibilitySummary: string;
  /** Called on every camera movement, by a gesture or by `camera`. */
  onZoomChange: (zoom: number) => void;
  /** Called when the map cannot be drawn. */
  onUnavailable: () => void;
}

export const MAP_LINE_WIDTH = 5;
export const MAP_LINE_CASING_WIDTH = 9;
export const MAP_LEADER = { width: 1.5, dotRadius: 2.5, dotCasingWidth: 1 };
export const MAP_CAMERA_DURATION_MS = 600;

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
