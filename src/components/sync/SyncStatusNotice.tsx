import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSessionExpired } from '../../hooks/account/useCurrentUser';
import { useAccountState } from '../../hooks/data/useAccountState';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { useRecordsLoadState } from '../../hooks/data/useRecords';
import { useIsSyncDelayed } from '../../hooks/sync/useIsSyncDelayed';
import { Notice } from '../Notice';

/** The sync status with the highest priority, or nothing while the records are in sync. */
export function SyncStatusNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pending, rejected, unreadableCount } = useAccountState(({ queue }) => queue);
  const { status, error } = useRecordsLoadState();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const isSyncDelayed = useIsSyncDelayed();
  const reviewAction = {
    label: t('sync.status.review'),
    onPress: () => navigation.navigate('PendingEdits'),
  };

  if (isSessionExpired) {
    const signInAction = {
      label: t('common.signIn'),
      onPress: () => navigation.navigate('SignIn'),
    };
    return <Notice tone="warning" message={t('sync.status.expired')} action={signInAction} />;
  }
  if (rejected.length > 0) {
    const message = t('sync.status.rejected', { count: rejected.length });
    return <Notice tone="error" message={message} action={reviewAction} />;
  }
  if (pending.length > 0 && isSyncDelayed) {
    const message = t('sync.status.unsent', { count: pending.length });
    return <Notice icon="cloud-upload-outline" message={message} action={reviewAction} />;
  }
  if (unreadableCount > 0) {
    return (
      <Notice tone="warning" message={t('sync.status.unreadable', { count: unreadableCount })} />
    );
  }
  if (status === 'ready' && (!isOnline || error)) {
    const message = t(isOnline ? 'sync.status.stale' : 'sync.status.offline');
    return <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  return null;
}
