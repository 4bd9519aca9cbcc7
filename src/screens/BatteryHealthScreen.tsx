import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthEntryList } from '../components/batteryHealth/HealthEntryList';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateViews';
import { MissingRecordState } from '../components/sync/MissingRecordState';
import { RecordsPlaceholder } from '../components/sync/RecordsPlaceholder';
import { listHealthEntries } from '../domain/batteryHealth';
import {
  useBatteryHealthEntries,
  useRecordsLoadState,
  useVehicles,
} from '../hooks/data/useRecords';
import type { StackScreenProps } from '../navigation/types';

export function BatteryHealthScreen({
  navigation,
  route,
}: StackScreenProps<'BatteryHealth'>): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const { status } = useRecordsLoadState();
  const vehicle = useVehicles().find(({ id }) => id === vehicleId);
  const entries = listHealthEntries(useBatteryHealthEntries(), vehicleId);
  const addAction = {
    icon: 'add',
    label: t('car.health.add'),
    onPress: () => navigation.navigate('BatteryHealthForm', { vehicleId }),
  } as const;

  function renderContent(): ReactElement {
    if (status !== 'ready') {
      return (
        <RecordsPlaceholder guestState={{ drawing: 'battery', title: t('sync.guestTitle') }} />
      );
    }
    if (!vehicle) {
      return <MissingRecordState />;
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          drawing="battery"
          title={t('car.health.emptyTitle')}
          message={t('car.health.emptyMessage')}
          action={addAction}
        />
      );
    }
    return <HealthEntryList vehicle={vehicle} entries={entries} />;
  }

  return (
    <Screen
      title={t('car.health.title')}
      isScrollable={entries.length === 0}
      headerAction={entries.length > 0 && <IconButton {...addAction} variant="primary" />}
    >
      {renderContent()}
    </Screen>
  );
}
