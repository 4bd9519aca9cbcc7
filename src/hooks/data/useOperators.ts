import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useApi } from './useApi';

export function useOperators(): UseQueryResult<Schemas['Operator'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['operators'],
    queryFn: ({ signal }) => readData(api.GET('/operators', { signal })),
  });
}
