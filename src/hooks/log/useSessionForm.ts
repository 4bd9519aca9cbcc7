import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../navigation/types';
import type { ChargeSession } from '../../services/api/types';
import { getMonthOf, getToday } from '../../utils/dates';
import { useVehicleOrPrimary } from '../car/useVehicleOrPrimary';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useRecordMutations } from '../data/useRecordMutations';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';
import { createSessionFormSchema, type SessionForm, type SessionValues } from './sessionFormSchema';

export function useSessionForm(
  options: RecordFormOptions<ChargeSession>,
): RecordFormState<SessionForm> {
  const { record: session, rejection } = options;
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'SessionForm'>['navigation']>();
  const { formatNumberInput } = useFormat();
  const { saveRecord, deleteRecord } = useRecordMutations();
  const showToast = useToast();
  const vehicle = useVehicleOrPrimary(session?.vehicleId);

  const form: SessionForm = useForm({
    resolver: zodResolver(createSessionFormSchema(useFieldSchemas())),
    defaultValues: {
      vehicleId: vehicle?.id ?? '',
      date: session?.date ?? getToday(),
      kwh: formatNumberInput(session?.kwh),
      amountTry: formatNumberInput(session?.amountTry),
      kind: session?.kind ?? 'DC',
      stationId: session?.stationId ?? null,
      stationName: session?.stationName ?? '',
      odometerKm: formatNumberInput(session?.odometerKm),
    },
  });
  const { recordId, errorMessage, storeEdit, confirmDeletion } = useRecordForm(form, options);

  async function finishEdit(
    edit: Promise<void>,
    confirmation: string,
    date: string,
  ): Promise<void> {
    if (!(await storeEdit(edit))) {
      return;
    }
    showToast(confirmation);
    // The log opens on the session's month, so that the change is visible.
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'Log', params: { month: getMonthOf(date) } });
    } else {
      navigation.goBack();
    }
  }

  function saveSession(values: SessionValues): Promise<void> {
    const edit = saveRecord('chargeSessions', { ...values, id: recordId });
    return finishEdit(edit, t('log.form.saved'), values.date);
  }

  async function deleteSession(record: ChargeSession): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('log.form.deleteTitle'),
      message: t('log.form.deleteMessage'),
    });
    if (isConfirmed) {
      await finishEdit(deleteRecord('chargeSessions', record), t('log.form.deleted'), record.date);
    }
  }

  return {
    form,
    recordId,
    errorMessage,
    submit: form.handleSubmit(saveSession),
    remove: session && !rejection ? () => deleteSession(session) : undefined,
  };
}
