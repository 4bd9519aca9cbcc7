import type { ReactElement } from 'react';
import { type FieldPath, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  findConflictingReading,
  findPreviousReading,
  type OdometerReading,
} from '../../domain/odometer';
import { useBatteryHealthEntries, useChargeSessions } from '../../hooks/data/useRecords';
import { useFormat } from '../../hooks/useFormat';
import { parseWholeNumberInput } from '../../utils/numberInput';
import { Notice } from '../Notice';
import { Column } from '../Stack';
import { FormNumberField } from './FormNumberField';
import type { FormTextFieldProps } from './FormTextField';

type OdometerInput = Record<'vehicleId' | 'date' | 'odometerKm', string>;

interface FormOdometerFieldProps<Input extends OdometerInput, Output> extends Pick<
  FormTextFieldProps<Input, Output>,
  'form' | 'isOptional'
> {
  /** The id of the session or health entry that the form saves. */
  recordId: string;
}

/** A reading below the previous one gets a warning, and can still be saved. */
export function FormOdometerField<Input extends OdometerInput, Output>({
  recordId,
  ...fieldProps
}: FormOdometerFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const records = [...useChargeSessions(), ...useBatteryHealthEntries()];
  const { vehicleId, date, odometerKm } = useWatch({
    control: fieldProps.form.control,
    compute: (values: Input): OdometerInput => ({ ...values }),
  });
  const input = parseWholeNumberInput(odometerKm);
  const entry = { id: recordId, vehicleId, date, odometerKm: input.isValid ? input.value : null };
  const previous = findPreviousReading(records, entry);
  const conflict = findConflictingReading(records, entry);
  const formatReading = (reading: OdometerReading): { date: string; distance: string } => ({
    date: formatDate(reading.date),
    distance: formatDistance(reading.odometerKm),
  });

  return (
    <Column gap="sm">
      <FormNumberField
        {...fieldProps}
        isWholeNumber
        name={'odometerKm' as FieldPath<Input>}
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
