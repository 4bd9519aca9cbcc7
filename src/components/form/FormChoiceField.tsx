import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { SegmentedControl } from '../SegmentedControl';
import { SelectField } from '../SelectField';
import type { FormFieldProps } from './formFieldProps';

interface FormChoiceFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output>, Omit<FieldFrameProps, 'error'> {
  options: readonly Option<string | number | boolean | null>[];
  /** `segmented` suits two or three short labels. */
  presentation?: 'segmented' | 'sheet';
}

export function FormChoiceField<Input extends FieldValues, Output>({
  form,
  name,
  options,
  presentation = 'segmented',
  ...frameProps
}: FormChoiceFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = fieldState.error?.message;

  if (presentation === 'segmented') {
    return (
      <FieldFrame {...frameProps} error={error}>
        <SegmentedControl
          label={frameProps.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
    );
  }
  return (
    <>
      <SelectField
        {...frameProps}
        valueText={options.find((option) => option.value === field.value)?.label ?? null}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={frameProps.label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
