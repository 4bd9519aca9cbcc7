import { decode } from '@mapbox/polyline';

import type { Coordinate } from '../platform/location';
import type { RoutePlan } from './routePlan';

const RADIANS_PER_DEGREE = Math.PI / 180;

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** In degrees of latitude. Only ratios are used, and neighbouring points are close together. */
function measureSegment(from: Coordinate, to: Coordinate): number {
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * lngScale);
}

function interpolateCoordinate(from: Coordinate, to: Coordinate, ratio: number): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * ratio,
    lng: from.lng + (to.lng - from.lng) * ratio,
  };
}

/** The part of `line` between two fractions of its length. */
function sliceLine(line: Coordinate[], fromRatio: number, toRatio: number): Coordinate[] {
  const segments = line.slice(1).map((to, index) => {
    const from = line[index] ?? to;
    return { from, to, length: measureSegment(from, to) };
  });
  const totalLength = segments.reduce((sum, { length }) => sum + length, 0);
  const slice: Coordinate[] = [];
  let offset = 0;
  for (const { from, to, length } of segments.filter((segment) => segment.length > 0)) {
    const start = Math.max(0, (fromRatio * totalLength - offset) / length);
    const end = Math.min(1, (toRatio * totalLength - offset) / length);
    if (start < end) {
      if (slice.length === 0) {
        slice.push(interpolateCoordinate(from, to, start));
      }
      slice.push(interpolateCoordinate(from, to, end));
    }
    offset += length;
  }
  return slice;
}

/** One part of `line` for each unreachable leg of `plan`. */
export function extractUnreachableLines(plan: RoutePlan, line: Coordinate[]): Coordinate[][] {
  return plan.legs
    .filter((leg) => !leg.isReachable)
    .map((leg) => sliceLine(line, leg.fromKm / plan.distanceKm, leg.toKm / plan.distanceKm))
    .filter((slice) => slice.length > 0);
}
