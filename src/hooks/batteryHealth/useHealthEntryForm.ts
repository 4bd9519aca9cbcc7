import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { BatteryHealthEntry } from '../../services/api/types';
import { getToday } from '../../utils/dates';
import { useVehicleOrPrimary } from '../car/useVehicleOrPrimary';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useRecordMutations } from '../data/useRecordMutations';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';

type EntryValues = Omit<BatteryHealthEntry, 'id'>;
type EntryForm = UseFormReturn<Record<keyof EntryValues, string>, unknown, EntryValues>;

export interface HealthEntryFormOptions extends RecordFormOptions<BatteryHealthEntry> {
  vehicleId: string;
}

export function useHealthEntryForm(options: HealthEntryFormOptions): RecordFormState<EntryForm> {
  const { record, rejection, vehicleId } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumberInput } = useFormat();
  const { saveRecord, deleteRecord } = useRecordMutations();
  const showToast = useToast();
  const fields = useFieldSchemas();
  const limits = schemaLimits.BatteryHealthEntryInput;

  const form: EntryForm = useForm({
    resolver: zodResolver(
      z.object({
        vehicleId: z.string(),
        date: fields.pastDate(),
        sohPct: fields.decimal(limits.sohPct),
        odometerKm: fields.wholeNumber(limits.odometerKm),
      }),
    ),
    defaultValues: {
      vehicleId: useVehicleOrPrimary(vehicleId)?.id ?? vehicleId,
      date: record?.date ?? getToday(),
      sohPct: formatNumberInput(record?.sohPct),
      odometerKm: formatNumberInput(record?.odometerKm),
    },
  });
  const { recordId, errorMessage, storeEdit, confirmDeletion } = useRecordForm(form, options);

  async function finishEdit(edit: Promise<void>, confirmation: string): Promise<void> {
    if (await storeEdit(edit)) {
      showToast(confirmation);
      navigation.goBack();
    }
  }

  function saveEntry(values: EntryValues): Promise<void> {
    const edit = saveRecord('batteryHealthEntries', { ...values, id: recordId });
    return finishEdit(edit, t('car.health.form.saved'));
  }

  async function deleteEntry(entry: BatteryHealthEntry): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('car.health.form.deleteTitle'),
      message: t('car.health.form.deleteMessage'),
    });
    if (isConfirmed) {
      await finishEdit(deleteRecord('batteryHealthEntries', entry), t('car.health.form.deleted'));
    }
  }

  return {
    form,
    recordId,
    errorMessage,
    submit: form.handleSubmit(saveEntry),
    remove: record && !rejection ? () => deleteEntry(record) : undefined,
  };
}
