import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  findConflictingReading,
  findPreviousReading,
  type OdometerReading,
} from '../../domain/odometer';
import { useBatteryHealthEntries, useChargeSessions } from '../../hooks/data/useRecords';
import type { SessionForm } from '../../hooks/log/sessionFormSchema';
import { useFormat } from '../../hooks/useFormat';
import { parseWholeNumberInput } from '../../utils/numberInput';
import { FormNumberField } from '../form/FormNumberField';
import { Notice } from '../Notice';
import { Column } from '../Stack';

interface OdometerFieldProps {
  form: SessionForm;
  sessionId: string;
}

/** A reading below the previous one gets a warning, and can still be saved. */
export function OdometerField({ form, sessionId }: OdometerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const records = [...useChargeSessions(), ...useBatteryHealthEntries()];
  const [vehicleId, date, text] = useWatch({
    control: form.control,
    name: ['vehicleId', 'date', 'odometerKm'],
  });
  const input = parseWholeNumberInput(text);
  const entry = { id: sessionId, vehicleId, date, odometerKm: input.isValid ? input.value : null };
  const previous = findPreviousReading(records, entry);
  const conflict = findConflictingReading(records, entry);
  const formatReading = (reading: OdometerReading): { date: string; distance: string } => ({
    date: formatDate(reading.date),
    distance: formatDistance(reading.odometerKm),
  });

  return (
    <Column gap="sm">
      <FormNumberField
        isOptional
        isWholeNumber
        form={form}
        name="odometerKm"
        label={t('log.form.odometer')}
        icon="speedometer-outline"
        unit="km"
        hint={
          previous && !conflict ? t('log.form.lastOdometer', formatReading(previous)) : undefined
        }
      />
      {conflict && (
        <Notice tone="warning" message={t('log.form.lowerOdometer', formatReading(conflict))} />
      )}
    </Column>
  );
}
