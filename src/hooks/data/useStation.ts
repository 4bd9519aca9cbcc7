import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { StationDetail } from '../../services/api/types';
import { useApi } from './useApi';

/** Sends no request without a `stationId`. */
export function useStation(stationId: string | undefined): UseQueryResult<StationDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['stations', 'detail', stationId],
    queryFn: stationId
      ? ({ signal }) =>
          readData(api.GET('/stations/{id}', { params: { path: { id: stationId } }, signal }))
      : skipToken,
  });
}
