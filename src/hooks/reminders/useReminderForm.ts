import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '../../services/api/types';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useRecordMutations } from '../data/useRecordMutations';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';
import {
  createReminderFormSchema,
  type ReminderForm,
  type ReminderValues,
} from './reminderFormSchema';
import { useFinishReminderSave } from './useReminderActions';

export function useReminderForm(
  vehicleId: string,
  options: RecordFormOptions<Reminder>,
): RecordFormState<ReminderForm> {
  const { record, rejection } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumberInput } = useFormat();
  const { saveRecord, deleteRecord } = useRecordMutations();
  const finishSave = useFinishReminderSave();
  const showToast = useToast();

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
  const { recordId, errorMessage, storeEdit, confirmDeletion } = useRecordForm(form, options);

  async function saveReminder(values: ReminderValues): Promise<void> {
    const state = record?.state ?? 'open';
    const reminder = { ...values, id: recordId, vehicleId, state, calendarEventId: null };
    if (await storeEdit(saveRecord('reminders', reminder))) {
      await finishSave(recordId, t('reminders.form.saved'));
      navigation.goBack();
    }
  }

  async function deleteReminder(reminder: Reminder): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('reminders.form.deleteTitle'),
      message: t('reminders.form.deleteMessage'),
    });
    if (isConfirmed && (await storeEdit(deleteRecord('reminders', reminder)))) {
      showToast(t('reminders.form.deleted'));
      navigation.goBack();
    }
  }

  return {
    form,
    recordId,
    errorMessage,
    submit: form.handleSubmit(saveReminder),
    remove: record && !rejection ? () => deleteReminder(record) : undefined,
  };
}
