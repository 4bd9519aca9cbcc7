import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { StationDetail } from '../../services/api/types';
import { useApi } from './useApi';

export function getStationQueryKey(stationId: string | undefined): QueryKey {
  return ['stations', 'detail', stationId];
}

/** Sends no request without a `stationId`. */
export function useStation(stationId: string | undefined): UseQueryResult<StationDetail> {
  const api = useApi();
  return useQuery({
    queryKey: getStationQueryKey(stationId),
    // Live events refresh only a station on screen, so a cached status may be outdated.
    staleTime: 0,
    queryFn: stationId
      ? ({ signal }) =>
          readData(api.GET('/stations/{id}', { params: { path: { id: stationId } }, signal }))
      : skipToken,
  });
}
