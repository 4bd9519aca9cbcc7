import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChargeSession } from '../../services/api/types';
import { getMonthOf, getToday } from '../../utils/dates';
import { useVehicleOrPrimary } from '../car/useVehicleOrPrimary';
import { useCloseForm } from '../data/useCloseForm';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { createSessionFormSchema, type SessionForm } from './sessionFormSchema';

export function useSessionForm(
  options: RecordFormOptions<ChargeSession>,
): RecordFormState<SessionForm> {
  const { record: session } = options;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormat();
  const closeForm = useCloseForm();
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

  function returnToLog(message: string, { date }: ChargeSession): void {
    closeForm(message, { screen: 'Log', params: { month: getMonthOf(date) } });
  }

  return useRecordForm(form, options, {
    resource: 'chargeSessions',
    buildRecord: (values, id) => ({ ...values, id }),
    describeDeletion: () => ({
      title: t('log.form.deleteTitle'),
      message: t('log.form.deleteMessage'),
    }),
    onSaved: (record) => returnToLog(t('log.form.saved'), record),
    onDeleted: (record) => returnToLog(t('log.form.deleted'), record),
  });
}
