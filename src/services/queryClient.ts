import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api/errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status < 500;
  return !isClientError && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // Offline, a direct write fails at once. Only the sync queue defers writes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
