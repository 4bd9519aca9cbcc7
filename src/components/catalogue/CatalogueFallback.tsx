import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleModel } from '../../services/api/types';
import { QueryFallback } from '../QueryFallback';
import { EmptyState } from '../StateViews';

interface CatalogueFallbackProps {
  query: UseQueryResult<VehicleModel[]>;
  /** Shown when the catalogue has models, but none that the caller can show. */
  children: ReactElement;
}

/** The loading, offline, error and empty states of the catalogue. */
export function CatalogueFallback({ query, children }: CatalogueFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length > 0) {
    return children;
  }
  return (
    <EmptyState
      drawing="car"
      title={t('catalogue.emptyTitle')}
      message={t('catalogue.emptyMessage')}
      action={{
        label: t('catalogue.refresh'),
        icon: 'refresh',
        variant: 'tinted',
        isLoading: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
