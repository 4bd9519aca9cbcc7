import type { Coordinate } from '../platform/location';
import { calculateBounds } from '../platform/map';

/** A price pin's size as a fraction of the fitted map's longer side. */
const PIN_EXTENT = { lng: 0.45, lat: 0.14 };

/**
 * For each of `pins`, the number of pin heights to raise it by so that it does not cover an earlier
 * one, on a map fitted to `fittedCoordinates`. Competing operators often share a car park.
 */
export function calculatePinLevels(pins: Coordinate[], fittedCoordinates: Coordinate[]): number[] {
  const { north, south, east, west } = calculateBounds(fittedCoordinates);
  const spanDegrees = Math.max(north - south, east - west);
  const pinHeightDegrees = spanDegrees * PIN_EXTENT.lat;
  const occupiedPositions: Coordinate[] = [];
  const isOccupied = (lat: number, lng: number): boolean =>
    occupiedPositions.some(
      (other) =>
        Math.abs(other.lat - lat) < pinHeightDegrees * 0.9 &&
        Math.abs(other.lng - lng) < spanDegrees * PIN_EXTENT.lng,
    );

  return pins.map(({ lat, lng }) => {
    let level = 0;
    while (isOccupied(lat + level * pinHeightDegrees, lng)) {
      level += 1;
    }
    occupiedPositions.push({ lat: lat + level * pinHeightDegrees, lng });
    return level;
  });
}
