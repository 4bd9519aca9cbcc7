import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import type { VehicleModel } from '../../services/api/types';
import { SkeletonCards } from '../Skeleton';
import { EmptyState, ErrorState, OfflineState } from '../StateViews';

interface CatalogueFallbackProps {
  query: UseQueryResult<VehicleModel[]>;
  /** Shown when the catalogue has models, but none that the caller can show. */
  children: ReactElement;
}

/** The loading, offline, error and empty states of the catalogue. */
export function CatalogueFallback({ query, children }: CatalogueFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { data: models, error, isFetching, refetch } = query;

  if (models?.length === 0) {
    return (
      <EmptyState
        drawing="car"
        title={t('catalogue.emptyTitle')}
        message={t('catalogue.emptyMessage')}
      />
    );
  }
  if (models) {
    return children;
  }
  if (!isOnline) {
    return <OfflineState />;
  }
  if (error && !isFetching) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }
  return <SkeletonCards count={4} />;
}
