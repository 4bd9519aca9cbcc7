import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useApi } from './useApi';

export function useBanners(): UseQueryResult<Schemas['Banner'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['banners'],
    queryFn: ({ signal }) => readData(api.GET('/banners', { signal })),
  });
}
