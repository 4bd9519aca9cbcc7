import type { Coordinate } from '../platform/location';
import type { MapInsets } from '../platform/map';
import { projectCoordinate, type Rectangle, type Size, unprojectPoint } from './mapProjection';

export interface MapBounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

export interface CameraFit {
  /** The coordinate at the centre of the whole map view. */
  center: Coordinate;
  zoom: number;
  /** The part of the map view that lies within the insets. */
  visibleBounds: MapBounds;
}

export const TURKIYE_BOUNDS: MapBounds = { north: 42.1, east: 44.8, south: 35.8, west: 26 };
/** About 1 km, so that a single coordinate does not fit at the maximum zoom. */
const MIN_SPAN_DEGREES = 0.01;
/** Space around the fitted bounds. The top is larger because pins extend upward. */
const FIT_MARGIN: MapInsets = { top: 48, right: 40, bottom: 32, left: 40 };
export const MIN_VISIBLE_HEIGHT = 120;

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

export function projectBounds({ north, east, south, west }: MapBounds, zoom: number): Rectangle {
  const { x: left, y: top } = projectCoordinate({ lat: north, lng: west }, zoom);
  const { x: right, y: bottom } = projectCoordinate({ lat: south, lng: east }, zoom);
  return { left, top, right, bottom };
}

function unprojectRectangle({ left, top, right, bottom }: Rectangle, zoom: number): MapBounds {
  const { lat: north, lng: west } = unprojectPoint({ x: left, y: top }, zoom);
  const { lat: south, lng: east } = unprojectPoint({ x: right, y: bottom }, zoom);
  return { north, east, south, west };
}

/** Reduces `insets.bottom` until `MIN_VISIBLE_HEIGHT` remains, as under a full-height panel. */
export function limitInsets(insets: MapInsets, mapSize: Size): MapInsets {
  const maxBottom = Math.max(0, mapSize.height - insets.top - MIN_VISIBLE_HEIGHT);
  return { ...insets, bottom: Math.min(insets.bottom, maxBottom) };
}

/** The range of one axis that holds the bounds. The margins take at most half of `start`..`end`. */
function applyMargins(
  [start, end]: [number, number],
  [startMargin, endMargin]: [number, number],
): { length: number; middle: number } {
  const availableLength = Math.max(end - start, 1);
  const marginScale = Math.min(1, availableLength / 2 / (startMargin + endMargin));
  const length = availableLength - (startMargin + endMargin) * marginScale;
  return { length, middle: start + startMargin * marginScale + length / 2 };
}

/** The camera that shows all of `bounds` within `insets`, on a map view of `mapSize`. */
export function fitCamera(bounds: MapBounds, mapSize: Size, insets: MapInsets): CameraFit {
  const visibleRight = mapSize.width - insets.right;
  const visibleBottom = mapSize.height - insets.bottom;
  const horizontal = applyMargins([insets.left, visibleRight], [FIT_MARGIN.left, FIT_MARGIN.right]);
  const vertical = applyMargins([insets.top, visibleBottom], [FIT_MARGIN.top, FIT_MARGIN.bottom]);

  const { left, top, right, bottom } = projectBounds(bounds, 0);
  const scale = Math.min(horizontal.length / (right - left), vertical.length / (bottom - top));
  const zoom = Math.log2(scale);
  const viewLeft = ((left + right) / 2) * scale - horizontal.middle;
  const viewTop = ((top + bottom) / 2) * scale - vertical.middle;

  const center = { x: viewLeft + mapSize.width / 2, y: viewTop + mapSize.height / 2 };
  const visibleArea = {
    left: viewLeft + insets.left,
    top: viewTop + insets.top,
    right: viewLeft + visibleRight,
    bottom: viewTop + visibleBottom,
  };
  return {
    center: unprojectPoint(center, zoom),
    zoom,
    visibleBounds: unprojectRectangle(visibleArea, zoom),
  };
}
