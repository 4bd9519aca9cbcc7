import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StationsScreenState } from '../../hooks/stations/useStationsScreen';
import { Notice } from '../Notice';
import { QueryFallback } from '../QueryFallback';
import { EmptyState } from '../StateViews';
import { StaleStatusNotice } from './StaleStatusNotice';
import { StationList } from './StationList';

/** The list in each state of its query. A failed refresh keeps the stations already shown. */
export function StationResults({ state }: { state: StationsScreenState }): ReactElement {
  const { t } = useTranslation();
  const { query, kind } = state;

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.rankedStations.length + query.data.unpricedStations.length === 0) {
    return (
      <EmptyState
        drawing="station"
        title={t('stations.best.emptyTitle', { kind })}
        message={t('stations.best.emptyMessage')}
        action={{
          label: t('stations.best.emptyAction'),
          icon: 'search',
          onPress: () => state.setIsPlaceSearchOpen(true),
        }}
      />
    );
  }
  return (
    <>
      {state.isMapUnavailable && (
        <Notice
          tone="warning"
          icon="map-outline"
          title={t('route.map.unavailableTitle')}
          message={t('route.map.unavailableMessage')}
        />
      )}
      <StaleStatusNotice query={query} />
      <StationList
        {...query.data}
        kind={kind}
        nowMs={state.nowMs}
        onNavigate={state.setNavigationTarget}
      />
    </>
  );
}
