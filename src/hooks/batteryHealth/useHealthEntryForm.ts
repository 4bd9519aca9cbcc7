import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { BatteryHealthEntry } from '../../services/api/types';
import { getToday } from '../../utils/dates';
import { useVehicleOrPrimary } from '../car/useVehicleOrPrimary';
import { useCloseForm } from '../data/useCloseForm';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';

type EntryValues = Omit<BatteryHealthEntry, 'id'>;
type EntryForm = UseFormReturn<Record<keyof EntryValues, string>, unknown, EntryValues>;

export interface HealthEntryFormOptions extends RecordFormOptions<BatteryHealthEntry> {
  vehicleId: string;
}

export function useHealthEntryForm(options: HealthEntryFormOptions): RecordFormState<EntryForm> {
  const { record, vehicleId } = options;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormat();
  const closeForm = useCloseForm();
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

  return useRecordForm(form, options, {
    resource: 'batteryHealthEntries',
    buildRecord: (values, id) => ({ ...values, id }),
    describeDeletion: () => ({
      title: t('car.health.form.deleteTitle'),
      message: t('car.health.form.deleteMessage'),
    }),
    onSaved: () => closeForm(t('car.health.form.saved')),
    onDeleted: () => closeForm(t('car.health.form.deleted')),
  });
}
