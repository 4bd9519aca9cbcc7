import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderEditor } from '../components/reminders/ReminderEditor';
import { RecordFormGate } from '../components/sync/RecordFormGate';
import type { StackScreenProps } from '../navigation/types';

export function ReminderFormScreen({ route }: StackScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation();
  const { vehicleId, reminderId, rejectedId } = route.params;
  return (
    <RecordFormGate
      resource="reminders"
      recordId={reminderId}
      rejectedId={rejectedId}
      addTitle={t('reminders.form.addTitle')}
      editTitle={t('reminders.form.editTitle')}
      renderForm={(options, title) => (
        <ReminderEditor {...options} title={title} vehicleId={vehicleId} />
      )}
    />
  );
}
