import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { usePlatform } from '../../platform/PlatformContext';
import { readData } from '../../services/api/client';
import type { StationSummary } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useIsOnline } from '../data/useIsOnline';

const SEARCH_DEBOUNCE_MS = 350;

export type NearbyStationsState =
  | { status: 'loading' | 'offline' }
  | { status: 'noLocation'; isBlocked: boolean; retrySearch(): void }
  | { status: 'error'; error: Error; retrySearch(): void }
  | { status: 'loaded'; stations: StationSummary[] };

/** Asks for the phone's location on mount, and lists the stations near it that match `searchText`. */
export function useNearbyStations(searchText: string): NearbyStationsState {
  const api = useApi();
  const isOnline = useIsOnline();
  const { location } = usePlatform();
  const [queryText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);

  const locationQuery = useQuery({
    queryKey: ['sessionFormLocation'],
    queryFn: () => location.getCurrentLocation(),
    gcTime: 0,
    // Android's permission prompt blurs the app, so a refetch on focus would prompt again.
    staleTime: Infinity,
  });
  const position = locationQuery.data;
  const coordinate = position?.status === 'located' ? position.coordinate : undefined;

  const stationsQuery = useQuery({
    queryKey: ['nearbyStations', coordinate, queryText],
    queryFn: coordinate
      ? ({ signal }) =>
          readData(
            api.GET('/stations/nearby', {
              params: { query: { ...coordinate, q: queryText } },
              signal,
            }),
          )
      : skipToken,
    placeholderData: keepPreviousData,
  });

  if (!isOnline) {
    return { status: 'offline' };
  }
  if (position && !coordinate && !locationQuery.isFetching) {
    const isBlocked = position.status === 'blocked';
    return { status: 'noLocation', isBlocked, retrySearch: () => void locationQuery.refetch() };
  }
  if (stationsQuery.error) {
    return {
      status: 'error',
      error: stationsQuery.error,
      retrySearch: () => void stationsQuery.refetch(),
    };
  }
  return stationsQuery.data
    ? { status: 'loaded', stations: stationsQuery.data }
    : { status: 'loading' };
}
