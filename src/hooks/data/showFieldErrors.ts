import type { TFunction } from 'i18next';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { FieldError } from '../../services/api/errors';
import { translateFieldErrorCode } from './useErrorMessage';

/** Shows the server's errors beside their fields. Returns whether the form had a field for any. */
export function showFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  fieldErrors: FieldError[],
  t: TFunction,
): boolean {
  const matchingErrors = fieldErrors.filter(({ field }) => field in form.getValues());
  for (const { field, code } of matchingErrors) {
    form.setError(field as FieldPath<Input>, { message: translateFieldErrorCode(t, code) });
  }
  return matchingErrors.length > 0;
}
