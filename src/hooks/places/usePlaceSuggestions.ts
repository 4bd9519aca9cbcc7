import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { Coordinate } from '../../platform/location';
import { readData } from '../../services/api/client';
import { ConnectionError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useIsOnline } from '../data/useIsOnline';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export type PlaceSuggestions =
  | { status: 'idle' | 'loading' }
  | { status: 'offline'; retry(): void }
  | { status: 'error'; error: Error; retry(): void }
  /** While `isCurrent` is false, `places` belong to the previous text. */
  | { status: 'ready'; places: Schemas['Place'][]; isCurrent: boolean };

/** Each text has its own cache entry, so a late response cannot replace a newer one. */
export function usePlaceSuggestions(text: string, bias?: Coordinate): PlaceSuggestions {
  const api = useApi();
  const isOnline = useIsOnline();
  const typedQuery = text.trim();
  const [debouncedQuery] = useDebounce(typedQuery, DEBOUNCE_MS);
  const query = { q: debouncedQuery, lat: bias?.lat, lng: bias?.lng };
  const { data, error, isPlaceholderData, isFetching, refetch } = useQuery({
    queryKey: ['places', query],
    queryFn: ({ signal }) => readData(api.GET('/places', { params: { query }, signal })),
    enabled: debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
  const isCurrent = typedQuery === debouncedQuery && !isPlaceholderData;
  const retry = (): void => void refetch();

  if (typedQuery.length < MIN_QUERY_LENGTH) {
    return { status: 'idle' };
  }
  if (!isOnline) {
    return { status: 'offline', retry };
  }
  if (error && !isFetching) {
    return error instanceof ConnectionError
      ? { status: 'offline', retry }
      : { status: 'error', error, retry };
  }
  if (!data || (data.length === 0 && !isCurrent)) {
    return { status: 'loading' };
  }
  return { status: 'ready', places: data, isCurrent };
}
