import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../services/api/errors';
import { spacing } from '../../theme/tokens';
import { QueryFallback } from '../QueryFallback';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { EmptyState } from '../StateViews';
import { STATION_MAP_HEIGHT } from './StationOverview';

/** Station Detail while its query has no data. */
export function StationPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        drawing="search"
        title={t('stations.detail.notFoundTitle')}
        message={t('stations.detail.notFoundMessage')}
        action={{
          label: t('stations.detail.openStations'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Stations' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <QueryFallback
      query={query}
      skeleton={
        <SkeletonGroup>
          <Skeleton height={STATION_MAP_HEIGHT} />
          <Skeleton width="70%" height={spacing.xl} />
          <Skeleton width="90%" />
          <Skeleton height={STATION_MAP_HEIGHT} />
        </SkeletonGroup>
      }
    />
  );
}
