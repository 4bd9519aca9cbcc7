import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VehicleEditor } from '../components/car/VehicleEditor';
import { RecordFormGate } from '../components/sync/RecordFormGate';
import type { StackScreenProps } from '../navigation/types';

export function VehicleFormScreen({ route }: StackScreenProps<'VehicleForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormGate
      resource="vehicles"
      recordId={route.params?.vehicleId}
      rejectedId={route.params?.rejectedId}
      addTitle={t('car.form.addTitle')}
      editTitle={t('car.form.editTitle')}
      renderForm={(options, title) => <VehicleEditor {...options} title={title} />}
    />
  );
}
