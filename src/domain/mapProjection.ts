/** Web Mercator with the 512-pixel tiles of Mapbox. */
import type { Coordinate } from '../platform/location';

const TILE_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** In logical pixels from the world's north-west corner, at some zoom. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function projectCoordinate({ lat, lng }: Coordinate, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (0.5 + lng / 360) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}
