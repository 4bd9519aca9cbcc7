import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { useLanguage } from '../../stores/preferencesStore';
import { useTheme } from '../../theme/useTheme';
import { getToday } from '../../utils/dates';
import type { FieldFrameProps } from '../FieldFrame';
import { SelectField } from '../SelectField';
import type { FormFieldProps } from './formFieldProps';

interface FormDateFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output>, Omit<FieldFrameProps, 'error'> {
  minimumDate?: string;
  maximumDate?: string;
}

/** The form holds `YYYY-MM-DD`, or null when an optional field is empty. */
export function FormDateField<Input extends FieldValues, Output>({
  form,
  name,
  minimumDate,
  maximumDate,
  ...frameProps
}: FormDateFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  const { formatDate } = useFormat();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        {...frameProps}
        icon="calendar-outline"
        valueText={field.value ? formatDate(field.value) : null}
        placeholder={t('common.selectDate')}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
        onClear={frameProps.isOptional ? () => field.onChange(null) : undefined}
      />
      {isPickerOpen && (
        <DatePicker
          value={field.value || getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          title={frameProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          language={language}
          colorScheme={colorScheme}
          colors={{
            accent: colors.accent,
            surface: colors.card,
            text: colors.heading,
            backdrop: colors.backdrop,
          }}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            field.onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
