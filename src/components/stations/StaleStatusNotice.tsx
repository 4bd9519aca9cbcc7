import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/data/useIsOnline';
import { Notice } from '../Notice';

/** Shown above the cached data of `query` while it is offline or its last refresh failed. */
export function StaleStatusNotice({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t(isOnline ? 'stations.refreshFailed' : 'common.states.offlineTitle')}
      message={t('stations.stale')}
    />
  );
}
