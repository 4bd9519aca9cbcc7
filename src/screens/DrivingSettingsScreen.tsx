import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { DrivingSettingsEditor } from '../components/settings/DrivingSettingsEditor';
import { RecordsPlaceholder } from '../components/sync/RecordsPlaceholder';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { useRecordsLoadState } from '../hooks/data/useRecords';

export function DrivingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // Before the first read, the form would show the defaults as the driver's own settings.
  if (useRecordsLoadState().status === 'ready') {
    return <DrivingSettingsEditor key={user?.id} />;
  }
  return (
    <Screen isModal title={t('settings.drivingTitle')}>
      <RecordsPlaceholder guestState={{ drawing: 'account', title: t('settings.guestTitle') }} />
    </Screen>
  );
}
