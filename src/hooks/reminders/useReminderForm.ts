import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '../../services/api/types';
import { useCloseForm } from '../data/useCloseForm';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { createReminderFormSchema, type ReminderForm } from './reminderFormSchema';
import { useFinishReminderSave } from './useFinishReminderSave';

export function useReminderForm(
  vehicleId: string,
  options: RecordFormOptions<Reminder>,
): RecordFormState<ReminderForm> {
  const { record } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumberInput } = useFormat();
  const finishSave = useFinishReminderSave();
  const closeForm = useCloseForm();

  const form: ReminderForm = useForm({
    resolver: zodResolver(createReminderFormSchema(useFieldSchemas())),
    defaultValues: {
      title: record?.title ?? '',
      dueDate: record?.dueDate ?? null,
      dueKm: formatNumberInput(record?.dueKm),
      repeatMonths: formatNumberInput(record?.repeatMonths),
      repeatKm: formatNumberInput(record?.repeatKm),
      note: record?.note ?? '',
    },
  });
  const state = record?.state ?? 'open';

  return useRecordForm(form, options, {
    resource: 'reminders',
    buildRecord: (values, id) => ({ ...values, id, vehicleId, state, calendarEventId: null }),
    describeDeletion: () => ({
      title: t('reminders.form.deleteTitle'),
      message: t('reminders.form.deleteMessage'),
    }),
    async onSaved({ id }) {
      await finishSave(id, t('reminders.form.saved'));
      navigation.goBack();
    },
    onDeleted: () => closeForm(t('reminders.form.deleted')),
  });
}
