import type { Coordinate } from '../platform/location';
import type { paths } from '../services/api/schema';
import type { Settings } from '../services/api/types';
import { getCurrentMonthNumber } from '../utils/dates';
import { DEFAULT_TRIP_OPTIONS, type TripOptions } from './tripInputs';

export type RouteQuery = paths['/route']['get']['parameters']['query'];

interface Trip {
  from: Coordinate;
  to: Coordinate;
  modelId: string;
  startPct: number;
  options?: TripOptions;
}

function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat},${lng}`;
}

/** The parameters of `GET /route` that every mode and set of conditions share. */
export function buildRouteQuery(trip: Trip, settings: Settings): RouteQuery {
  const { from, to, modelId, startPct, options = DEFAULT_TRIP_OPTIONS } = trip;
  return {
    from: formatCoordinate(from),
    to: formatCoordinate(to),
    modelId,
    startPct,
    rangeFactor: settings.rangeFactor,
    arrivalReservePct: settings.arrivalReservePct,
    chargeToPct: settings.chargeToPct,
    month: getCurrentMonthNumber(),
    destinationPct: options.destinationPct ?? undefined,
    minPowerKw: options.minPowerKw ?? undefined,
    excludeStationId: options.excludedStations.map(({ stationId }) => stationId),
    excludeOperator: options.excludedOperators,
  };
}
