import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { Column } from '../components/Stack';
import { EmptyState } from '../components/StateViews';
import { PendingEditList } from '../components/sync/PendingEditList';
import { RecordsPlaceholder } from '../components/sync/RecordsPlaceholder';
import { RejectedEditCard } from '../components/sync/RejectedEditCard';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { useRequireSignIn } from '../hooks/account/useRequireSignIn';
import { useUnsentPhotoCount } from '../hooks/car/useUnsentPhotoCount';
import { useAccountState } from '../hooks/data/useAccountState';
import { useIsOnline } from '../hooks/data/useIsOnline';
import { useRecordsLoadState } from '../hooks/data/useRecords';

export function PendingEditsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const { refreshRecords } = useRecordsLoadState();
  const { pending, rejected, unreadableCount } = useAccountState(({ queue }) => queue);
  const photoCount = useUnsentPhotoCount();
  const isEmpty = pending.length + rejected.length + unreadableCount + photoCount === 0;

  return (
    <Screen title={t('sync.title')} onRefresh={refreshRecords}>
      {!user && (
        <RecordsPlaceholder guestState={{ drawing: 'account', title: t('sync.guestTitle') }} />
      )}
      {user && isEmpty && (
        <EmptyState
          drawing="complete"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      )}
      {unreadableCount > 0 && (
        <Notice tone="warning" message={t('sync.status.unreadable', { count: unreadableCount })} />
      )}
      {photoCount > 0 && (
        <Notice icon="image-outline" message={t('car.photo.unsent', { count: photoCount })} />
      )}
      {rejected.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t('sync.rejectedTitle')} subtitle={t('sync.rejectedSubtitle')} />
          {rejected.map((entry) => (
            <RejectedEditCard key={entry.sequence} entry={entry} />
          ))}
        </Column>
      )}
      {pending.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t('sync.pendingTitle')} subtitle={t('sync.pendingSubtitle')} />
          <PendingEditList entries={pending} />
          {isOnline && (
            <Button
              variant="tinted"
              icon="cloud-upload-outline"
              label={t('sync.sendNow')}
              onPress={() => requireSignIn(() => void refreshRecords())}
            />
          )}
        </Column>
      )}
    </Screen>
  );
}
