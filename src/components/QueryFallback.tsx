import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useErrorMessage } from '../hooks/data/useErrorMessage';
import { useIsOnline } from '../hooks/data/useIsOnline';
import { ConnectionError } from '../services/api/errors';
import { SkeletonCards } from './Skeleton';
import { ErrorState, OfflineState } from './StateViews';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  /** For a query that fills only a part of its screen. */
  isCompact?: boolean;
  skeleton?: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  isCompact = false,
  skeleton = <SkeletonCards count={isCompact ? 1 : undefined} />,
}: QueryFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const retry = (): void => void query.refetch();

  if (!isOnline) {
    // A paused query resumes by itself when the connection returns.
    return <OfflineState isCompact={isCompact} />;
  }
  if (!query.error || query.isFetching) {
    return skeleton;
  }
  return query.error instanceof ConnectionError ? (
    <OfflineState isCompact={isCompact} onRetry={retry} />
  ) : (
    <ErrorState isCompact={isCompact} message={getErrorMessage(query.error)} onRetry={retry} />
  );
}
