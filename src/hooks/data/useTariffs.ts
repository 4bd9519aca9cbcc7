import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useApi } from './useApi';

export function useTariffs(): UseQueryResult<Schemas['Tariff'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['tariffs'],
    queryFn: ({ signal }) => readData(api.GET('/tariffs', { signal })),
  });
}
