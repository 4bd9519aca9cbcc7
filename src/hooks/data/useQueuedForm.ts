import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Rejection } from '../../services/sync/queueStorage';
import { showFieldErrors } from './showFieldErrors';

export interface QueuedFormState {
  errorMessage: string | null;
  /** Resolves to whether `edit` reached the disk. A failure sets `errorMessage`. */
  storeEdit(edit: Promise<void>): Promise<boolean>;
}

/** The errors of a `form` that saves through the sync queue: those of `rejection` and of storage. */
export function useQueuedForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  rejection: Rejection | undefined,
): QueuedFormState {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    // A form replaces a vehicle that no longer exists, so that error no longer applies.
    const fieldErrors = rejection?.fieldErrors.filter(({ field }) => field !== 'vehicleId');
    showFieldErrors(form, fieldErrors ?? [], t);
  }, [form, rejection, t]);

  return {
    errorMessage,
    async storeEdit(edit) {
      try {
        await edit;
        return true;
      } catch {
        setErrorMessage(t('errors.saveFailed'));
        return false;
      }
    },
  };
}
