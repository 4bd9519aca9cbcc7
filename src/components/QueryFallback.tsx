import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useErrorMessage } from '../hooks/data/useErrorMessage';
import { useIsOnline } from '../hooks/data/useIsOnline';
import { ConnectionError } from '../services/api/errors';
import { SkeletonCards } from './Skeleton';
import { ErrorState, OfflineState } from './StateViews';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  skeleton?: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
}: QueryFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const retry = (): void => void query.refetch();

  if (!isOnline) {
    // A paused query resumes by itself when the connection returns.
    return <OfflineState />;
  }
  if (!query.error || query.isFetching) {
    return skeleton;
  }
  return query.error instanceof ConnectionError ? (
    <OfflineState onRetry={retry} />
  ) : (
    <ErrorState message={getErrorMessage(query.error)} onRetry={retry} />
  );
}
