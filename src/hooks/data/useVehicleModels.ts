import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { VehicleModel } from '../../services/api/types';
import { VEHICLE_MODELS_QUERY_KEY } from '../../services/catalogueCache';
import { useApi } from './useApi';

/** The catalogue. `data` holds the last list read, also offline and after a restart. */
export function useVehicleModels(): UseQueryResult<VehicleModel[]> {
  const api = useApi();
  return useQuery({
    queryKey: VEHICLE_MODELS_QUERY_KEY,
    queryFn: ({ signal }) => readData(api.GET('/vehicle-models', { signal })),
  });
}
