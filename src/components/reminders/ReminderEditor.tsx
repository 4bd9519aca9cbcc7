import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVehicleOrPrimary } from '../../hooks/car/useVehicleOrPrimary';
import { useVehicleProgress } from '../../hooks/car/useVehicleProgress';
import type { RecordFormOptions } from '../../hooks/data/useRecordForm';
import { useReminderForm } from '../../hooks/reminders/useReminderForm';
import { useFormat } from '../../hooks/useFormat';
import type { Reminder } from '../../services/api/types';
import { Chip, ChipRow } from '../Chip';
import { FieldRow } from '../FieldRow';
import { FormDateField } from '../form/FormDateField';
import { FormNumberField } from '../form/FormNumberField';
import { FormTextField } from '../form/FormTextField';
import { FormScreen } from '../FormScreen';
import { SectionHeader } from '../SectionHeader';
import { Column } from '../Stack';

const PRESETS = [
  { name: 'tyreRotation', icon: 'sync-outline' },
  { name: 'cabinFilter', icon: 'funnel-outline' },
  { name: 'inspection', icon: 'clipboard-outline' },
  { name: 'insurance', icon: 'shield-checkmark-outline' },
  { name: 'brakeFluid', icon: 'water-outline' },
] as const;

interface ReminderEditorProps extends RecordFormOptions<Reminder> {
  title: string;
  vehicleId: string;
}

export function ReminderEditor({ title, ...options }: ReminderEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const vehicleId = useVehicleOrPrimary(options.vehicleId)?.id ?? options.vehicleId;
  const { odometerKm } = useVehicleProgress(vehicleId);
  const { form, screenProps } = useReminderForm(vehicleId, options);
  const reminderTitle = useWatch({ control: form.control, name: 'title' });

  return (
    <FormScreen title={title} {...screenProps}>
      <Column gap="xs">
        <FormTextField
          form={form}
          name="title"
          nextField="dueKm"
          label={t('reminders.form.title')}
          placeholder={t('reminders.form.titlePlaceholder')}
        />
        <ChipRow>
          {PRESETS.map(({ name, icon }) => {
            const label = t(`reminders.presets.${name}`);
            return (
              <Chip
                key={name}
                icon={icon}
                label={label}
                isSelected={reminderTitle === label}
                onPress={() =>
                  form.setValue('title', label, { shouldDirty: true, shouldValidate: true })
                }
              />
            );
          })}
        </ChipRow>
      </Column>
      <FormDateField
        isOptional
        form={form}
        name="dueDate"
        label={t('reminders.form.dueDate')}
        hint={t('reminders.form.dueDateHint')}
      />
      <FormNumberField
        isOptional
        isWholeNumber
        form={form}
        name="dueKm"
        nextField="note"
        label={t('reminders.form.dueKm')}
        icon="speedometer-outline"
        unit="km"
        hint={
          odometerKm === null
            ? t('reminders.form.noOdometerHint')
            : t('reminders.form.odometerHint', { distance: formatDistance(odometerKm) })
        }
      />
      <FormTextField
        isOptional
        multiline
        form={form}
        name="note"
        label={t('reminders.form.note')}
      />
      <SectionHeader title={t('reminders.form.repeat')} subtitle={t('reminders.form.repeatHint')} />
      <FieldRow>
        <FormNumberField
          isWholeNumber
          form={form}
          name="repeatMonths"
          nextField="repeatKm"
          label={t('reminders.form.repeatMonths')}
          unit={t('reminders.form.monthUnit')}
        />
        <FormNumberField
          isWholeNumber
          form={form}
          name="repeatKm"
          label={t('reminders.form.repeatKm')}
          unit="km"
        />
      </FieldRow>
    </FormScreen>
  );
}
