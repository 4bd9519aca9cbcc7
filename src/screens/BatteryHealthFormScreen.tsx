import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthEntryEditor } from '../components/batteryHealth/HealthEntryEditor';
import { RecordFormGate } from '../components/sync/RecordFormGate';
import type { StackScreenProps } from '../navigation/types';

export function BatteryHealthFormScreen({
  route,
}: StackScreenProps<'BatteryHealthForm'>): ReactElement {
  const { t } = useTranslation();
  const { vehicleId, entryId, rejectedId } = route.params;
  return (
    <RecordFormGate
      resource="batteryHealthEntries"
      recordId={entryId}
      rejectedId={rejectedId}
      addTitle={t('car.health.form.addTitle')}
      editTitle={t('car.health.form.editTitle')}
      renderForm={(options, title) => (
        <HealthEntryEditor {...options} title={title} vehicleId={vehicleId} />
      )}
    />
  );
}
