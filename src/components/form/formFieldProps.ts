import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Binds a field to the value `name` of a react-hook-form `form`. */
export interface FormFieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPath<Input>;
}
