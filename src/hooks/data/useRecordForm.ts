import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import type { Rejection } from '../../services/sync/queueStorage';
import { type ConfirmOptions, useConfirm } from '../useConfirm';
import { showFieldErrors } from './showFieldErrors';

export interface RecordFormOptions<Item> {
  /** The record to edit or correct. Absent for a new one. */
  record?: Item;
  rejection?: Rejection;
}

export interface RecordFormState<Form> {
  form: Form;
  recordId: string;
  errorMessage: string | null;
  submit(): Promise<void>;
  /** Absent unless the form edits a saved record. */
  remove?(): Promise<void>;
}

export interface RecordFormTools {
  /** One id for the life of the form, so that a repeated save cannot create a second record. */
  recordId: string;
  errorMessage: string | null;
  /** Resolves to whether `edit` reached the disk. A failure sets `errorMessage`. */
  storeEdit(edit: Promise<void>): Promise<boolean>;
  confirmDeletion(text: Pick<ConfirmOptions, 'title' | 'message'>): Promise<boolean>;
}

/** The common part of the forms that save through the sync queue. Shows a rejection's errors. */
export function useRecordForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { record, rejection }: RecordFormOptions<{ id: string }>,
): RecordFormTools {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const confirm = useConfirm();
  const [recordId] = useState(() => record?.id ?? system.generateUuid());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    // A form replaces a vehicle that no longer exists, so that error no longer applies.
    const fieldErrors = rejection?.fieldErrors.filter(({ field }) => field !== 'vehicleId');
    showFieldErrors(form, fieldErrors ?? [], t);
  }, [form, rejection, t]);

  return {
    recordId,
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
    confirmDeletion: (text) =>
      confirm({
        ...text,
        confirmLabel: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
      }),
  };
}
