import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type HealthEntryFormOptions,
  useHealthEntryForm,
} from '../../hooks/batteryHealth/useHealthEntryForm';
import { getToday } from '../../utils/dates';
import { FormDateField } from '../form/FormDateField';
import { FormNumberField } from '../form/FormNumberField';
import { FormOdometerField } from '../form/FormOdometerField';
import { FormScreen } from '../FormScreen';

export function HealthEntryEditor({
  title,
  ...options
}: HealthEntryFormOptions & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { form, recordId, screenProps } = useHealthEntryForm(options);
  return (
    <FormScreen title={title} {...screenProps}>
      <FormDateField
        form={form}
        name="date"
        label={t('car.health.form.date')}
        maximumDate={getToday()}
      />
      <FormNumberField
        form={form}
        name="sohPct"
        nextField="odometerKm"
        label={t('car.health.form.soh')}
        hint={t('car.health.form.sohHint')}
        icon="battery-half-outline"
        unit="%"
      />
      <FormOdometerField form={form} recordId={recordId} />
    </FormScreen>
  );
}
