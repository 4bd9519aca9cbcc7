import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { Settings } from '../../services/api/types';
import type { SettingsMutation } from '../../services/records/mutations';
import type { RejectedEntry } from '../../services/sync/classifyEntries';
import { useAccountState } from '../data/useAccountState';
import { useCloseForm } from '../data/useCloseForm';
import { useQueuedForm } from '../data/useQueuedForm';
import type { RecordFormState } from '../data/useRecordForm';
import { useRecordMutations } from '../data/useRecordMutations';
import { useSettings } from '../data/useRecords';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';

export type TripSetting = 'rangeFactor' | 'arrivalReservePct' | 'chargeToPct';
type PetrolSetting = 'petrolPriceTryPerL' | 'petrolLPer100Km';
type SettingsValues = Pick<Settings, TripSetting | PetrolSetting>;

export type DrivingSettingsForm = UseFormReturn<
  Record<TripSetting, number> & Record<PetrolSetting, string>,
  unknown,
  SettingsValues
>;

function isSettingsEntry(
  entry: RejectedEntry,
): entry is RejectedEntry & { mutation: SettingsMutation } {
  return entry.mutation.resource === 'settings';
}

/** Opens with the values of a rejected settings edit, if there is one. Saving replaces that edit. */
export function useDrivingSettingsForm(): Omit<RecordFormState<DrivingSettingsForm>, 'recordId'> {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormat();
  const { updateSettings } = useRecordMutations();
  const closeForm = useCloseForm();
  const fields = useFieldSchemas();
  const rejected = useAccountState(({ queue }) => queue.rejected).findLast(isSettingsEntry);
  const [initialSettings] = useState({ ...useSettings(), ...rejected?.mutation.changes });

  const schema = z
    .object({
      rangeFactor: z.number(),
      arrivalReservePct: z.number(),
      chargeToPct: z.number(),
      petrolPriceTryPerL: fields.optionalDecimal(schemaLimits.Settings.petrolPriceTryPerL),
      petrolLPer100Km: fields.decimal(schemaLimits.Settings.petrolLPer100Km),
    })
    .refine(({ arrivalReservePct, chargeToPct }) => chargeToPct > arrivalReservePct, {
      path: ['chargeToPct'],
      error: t('settings.trip.targetBelowReserve'),
    });
  const form: DrivingSettingsForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      rangeFactor: initialSettings.rangeFactor,
      arrivalReservePct: initialSettings.arrivalReservePct,
      chargeToPct: initialSettings.chargeToPct,
      petrolPriceTryPerL: formatNumberInput(initialSettings.petrolPriceTryPerL),
      petrolLPer100Km: formatNumberInput(initialSettings.petrolLPer100Km),
    },
  });
  const { errorMessage, storeEdit } = useQueuedForm(form, rejected?.rejection);

  async function saveSettings(values: SettingsValues): Promise<void> {
    // An untouched value must not overwrite another phone's change to it.
    const changedEntries = Object.entries(values).filter(
      ([field, value]) => value !== initialSettings[field as keyof SettingsValues],
    );
    const changes = { ...rejected?.mutation.changes, ...Object.fromEntries(changedEntries) };
    if (Object.keys(changes).length === 0 || (await storeEdit(updateSettings(changes)))) {
      closeForm(t('settings.saved'));
    }
  }

  const { isDirty } = form.formState;
  return {
    form,
    screenProps: { isDirty, errorMessage, onSubmit: form.handleSubmit(saveSettings) },
  };
}
