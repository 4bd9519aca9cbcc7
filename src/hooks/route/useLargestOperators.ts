import { useQuery } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import { useApi } from '../data/useApi';

const OPERATOR_COUNT = 8;

/** The names of the operators with the most stations. Empty until the server has answered. */
export function useLargestOperators(): string[] {
  const api = useApi();
  const { data = [] } = useQuery({
    queryKey: ['operators'],
    queryFn: ({ signal }) => readData(api.GET('/operators', { signal })),
  });
  return [...data]
    .sort((a, b) => b.stationCount - a.stationCount)
    .slice(0, OPERATOR_COUNT)
    .map(({ operator }) => operator);
}
