import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** The form holds the typed text; a schema of `useFieldSchemas` converts it to a number. */
export function FormNumberField<Input extends FieldValues, Output>({
  isWholeNumber = false,
  ...fieldProps
}: FormTextFieldProps<Input, Output> & { isWholeNumber?: boolean }): ReactElement {
  return (
    <FormTextField
      inputMode={isWholeNumber ? 'numeric' : 'decimal'}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
