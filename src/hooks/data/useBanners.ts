import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useApi } from './useApi';

export const BANNERS_QUERY_KEY = ['banners'];

export function useBanners(): UseQueryResult<Schemas['Banner'][]> {
  const api = useApi();
  return useQuery({
    queryKey: BANNERS_QUERY_KEY,
    queryFn: ({ signal }) => readData(api.GET('/banners', { signal })),
  });
}
