import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '../components/account/AccountSection';
import { HealthSection } from '../components/batteryHealth/HealthSection';
import { ConsumptionSection } from '../components/car/ConsumptionSection';
import { VehicleCard } from '../components/car/VehicleCard';
import { VehicleChips } from '../components/car/VehicleChips';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { ReminderSection } from '../components/reminders/ReminderSection';
import { SettingsSection } from '../components/settings/SettingsSection';
import { EmptyState } from '../components/StateViews';
import { RecordsPlaceholder } from '../components/sync/RecordsPlaceholder';
import { SyncStatusNotice } from '../components/sync/SyncStatusNotice';
import { TabScreen } from '../components/TabScreen';
import { useVehicleOrPrimary } from '../hooks/car/useVehicleOrPrimary';
import { useRecordsLoadState, useVehicles } from '../hooks/data/useRecords';
import type { TabScreenProps } from '../navigation/types';

export function MyCarScreen({ navigation, route }: TabScreenProps<'MyCar'>): ReactElement {
  const { t } = useTranslation();
  const { status, refreshRecords } = useRecordsLoadState();
  const vehicles = useVehicles();
  const vehicle = useVehicleOrPrimary(route.params?.vehicleId);
  const addAction = {
    icon: 'add',
    label: t('car.form.addTitle'),
    onPress: () => navigation.navigate('VehicleForm'),
  } as const;

  function renderVehicleContent(): ReactElement {
    if (vehicle) {
      return (
        <Fragment key={vehicle.id}>
          <VehicleCard vehicle={vehicle} />
          <ReminderSection vehicleId={vehicle.id} />
          <HealthSection vehicleId={vehicle.id} />
          <ConsumptionSection vehicle={vehicle} />
        </Fragment>
      );
    }
    if (status === 'ready') {
      return (
        <Card>
          <EmptyState
            isCompact
            drawing="car"
            title={t('car.emptyTitle')}
            message={t('car.emptyMessage')}
            action={addAction}
          />
        </Card>
      );
    }
    const guestText = { title: t('car.guestTitle'), message: t('car.guestMessage') };
    const placeholder = (
      <RecordsPlaceholder isCompact guestState={{ ...guestText, drawing: 'car' }} />
    );
    return status === 'loading' ? placeholder : <Card>{placeholder}</Card>;
  }

  return (
    <TabScreen
      title={t('common.tabs.MyCar')}
      onRefresh={status === 'guest' ? undefined : refreshRecords}
      headerActions={vehicle && <Chip {...addAction} />}
      headerContent={
        vehicles.length > 1 && (
          <VehicleChips
            vehicles={vehicles}
            selectedId={vehicle?.id}
            onSelect={(vehicleId) => navigation.setParams({ vehicleId })}
          />
        )
      }
    >
      <SyncStatusNotice />
      {renderVehicleContent()}
      <SettingsSection />
      <AccountSection />
    </TabScreen>
  );
}
