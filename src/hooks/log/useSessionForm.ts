import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformContext';
import type { ChargeSession } from '../../services/api/types';
import type { Rejection } from '../../services/sync/queueStorage';
import { getMonthOf, getToday } from '../../utils/dates';
import { showFieldErrors } from '../data/showFieldErrors';
import { useRecordMutations } from '../data/useRecordMutations';
import { usePrimaryVehicle, useVehicles } from '../data/useRecords';
import { useConfirm } from '../useConfirm';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';
import { createSessionFormSchema, type SessionForm, type SessionValues } from './sessionFormSchema';

export interface SessionFormOptions {
  /** The session to edit or correct. Absent for a new one. */
  session?: ChargeSession;
  rejection?: Rejection;
}

export interface SessionFormState {
  form: SessionForm;
  sessionId: string;
  errorMessage: string | null;
  submit(): Promise<void>;
  /** Absent unless the form edits a saved session. */
  deleteSession?(): Promise<void>;
}

export function useSessionForm({ session, rejection }: SessionFormOptions): SessionFormState {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const navigation = useNavigation<StackScreenProps<'SessionForm'>['navigation']>();
  const { formatNumberInput } = useFormat();
  const { saveRecord, deleteRecord } = useRecordMutations();
  const confirm = useConfirm();
  const showToast = useToast();
  const primaryVehicle = usePrimaryVehicle();
  // A rejected session's car may have been deleted on another phone.
  const vehicle = useVehicles().find(({ id }) => id === session?.vehicleId) ?? primaryVehicle;
  // One id for the life of the form, so that a repeated save cannot create a second session.
  const [sessionId] = useState(() => session?.id ?? system.generateUuid());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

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

  useEffect(() => {
    const fieldErrors = rejection?.fieldErrors.filter(({ field }) => field !== 'vehicleId');
    showFieldErrors(form, fieldErrors ?? [], t);
  }, [form, rejection, t]);

  async function storeEdit(edit: Promise<void>, confirmation: string, date: string): Promise<void> {
    try {
      await edit;
    } catch {
      setErrorMessage(t('errors.saveFailed'));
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
    const edit = saveRecord('chargeSessions', { ...values, id: sessionId });
    return storeEdit(edit, t('log.form.saved'), values.date);
  }

  async function confirmDeletion(record: ChargeSession): Promise<void> {
    const isConfirmed = await confirm({
      title: t('log.form.deleteTitle'),
      message: t('log.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await storeEdit(deleteRecord('chargeSessions', record), t('log.form.deleted'), record.date);
    }
  }

  return {
    form,
    sessionId,
    errorMessage,
    submit: form.handleSubmit(saveSession),
    deleteSession: session && !rejection ? () => confirmDeletion(session) : undefined,
  };
}
