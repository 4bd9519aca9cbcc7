import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';
import type { FormFieldProps } from './formFieldProps';

export interface FormTextFieldProps<Input extends FieldValues, Output>
  extends
    FormFieldProps<Input, Output>,
    Omit<TextFieldProps, 'value' | 'error' | 'ref' | 'onBlur'> {
  /** The field that the return key focuses. */
  nextField?: FieldPath<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextField,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const defaultReturnKey = textFieldProps.multiline ? 'default' : 'done';
  return (
    <TextField
      returnKeyType={nextField ? 'next' : defaultReturnKey}
      submitBehavior={nextField ? 'submit' : undefined}
      onSubmitEditing={nextField && (() => form.setFocus(nextField))}
      {...textFieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
