import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { expireStatus } from '../../domain/stations';
import type { Coordinate } from '../../platform/location';
import { readData } from '../../services/api/client';
import type { ChargeKind, Schemas } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useLiveEvents } from '../data/useLiveEvents';

export type BestStations = Schemas['BestStations'];

export const BEST_STATIONS_QUERY_KEY = ['bestStations'] as const;

/** The ranking around `coordinate`, with statuses as of `nowMs` and kept current by live events. */
export function useBestStations(
  coordinate: Coordinate | null,
  kind: ChargeKind,
  nowMs: number,
): UseQueryResult<BestStations> {
  const api = useApi();
  const query = useQuery({
    queryKey: [...BEST_STATIONS_QUERY_KEY, coordinate, kind],
    queryFn: coordinate
      ? ({ signal }) =>
          readData(
            api.GET('/stations/best', { params: { query: { ...coordinate, kind } }, signal }),
          )
      : skipToken,
    // Live events refresh only the ranking on screen, so any other cached ranking may be outdated.
    staleTime: 0,
    select: (data) => ({
      ...data,
      rankedStations: data.rankedStations.map((station) => expireStatus(station, nowMs)),
      unpricedStations: data.unpricedStations.map((station) => expireStatus(station, nowMs)),
    }),
  });

  useLiveEvents((event) => {
    const stations = query.data && [...query.data.rankedStations, ...query.data.unpricedStations];
    const isListedStation =
      event.type === 'stationStatus' && stations?.some(({ id }) => id === event.stationId);
    if (coordinate && (isListedStation || event.type === 'resync')) {
      void query.refetch();
    }
  });

  return query;
}
