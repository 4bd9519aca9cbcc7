import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { DrivingSettingsEditor } from '../components/settings/DrivingSettingsEditor';
import { RecordsPlaceholder } from '../components/sync/RecordsPlaceholder';
import { useRecordsLoadState } from '../hooks/data/useRecords';

export function DrivingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  // Saving the defaults before the first read would overwrite the driver's own settings.
  if (useRecordsLoadState().status === 'ready') {
    return <DrivingSettingsEditor />;
  }
  return (
    <Screen isModal title={t('settings.drivingTitle')}>
      <RecordsPlaceholder guestState={{ drawing: 'account', title: t('settings.guestTitle') }} />
    </Screen>
  );
}
