import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import { ConnectionError, hasErrorCode } from '../../services/api/errors';
import { spacing } from '../../theme/tokens';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { EmptyState, ErrorState, OfflineState } from '../StateViews';
import { STATION_MAP_HEIGHT } from './StationOverview';

/** Station Detail while its query has no data. */
export function StationPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retry = (): void => void query.refetch();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        drawing="search"
        title={t('stations.detail.notFoundTitle')}
        message={t('stations.detail.notFoundMessage')}
      />
    );
  }
  if (query.isPaused || query.error instanceof ConnectionError) {
    return <OfflineState onRetry={retry} />;
  }
  if (query.error) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={retry} />;
  }
  return (
    <SkeletonGroup>
      <Skeleton height={STATION_MAP_HEIGHT} />
      <Skeleton width="70%" height={spacing.xl} />
      <Skeleton width="90%" />
      <Skeleton height={STATION_MAP_HEIGHT} />
    </SkeletonGroup>
  );
}
