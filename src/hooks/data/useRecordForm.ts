import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import type { CollectionName, RecordOf } from '../../services/records/driverRecords';
import type { Rejection } from '../../services/sync/queueStorage';
import { type ConfirmOptions, useConfirm } from '../useConfirm';
import { useQueuedForm } from './useQueuedForm';
import { useRecordMutations } from './useRecordMutations';

export interface RecordFormOptions<Item> {
  /** The record to edit or correct. Absent for a new one. */
  record?: Item;
  rejection?: Rejection;
}

interface RecordFormDefinition<Name extends CollectionName, Values> {
  resource: Name;
  buildRecord(values: Values, id: string): RecordOf<Name>;
  describeDeletion(record: RecordOf<Name>): Pick<ConfirmOptions, 'title' | 'message'>;
  /** Runs once the edit is on disk, and closes the form. */
  onSaved(record: RecordOf<Name>): Promise<void> | void;
  onDeleted(record: RecordOf<Name>): void;
}

/** The properties of `FormScreen` that follow from the form's state. */
export interface FormScreenState {
  isDirty: boolean;
  errorMessage: string | null;
  onSubmit(): Promise<void>;
  /** Absent unless the form edits a saved record. */
  onDelete?(): Promise<void>;
}

export interface RecordFormState<Form> {
  form: Form;
  /** Constant while the form is open, so that a repeated save cannot create a second record. */
  recordId: string;
  screenProps: FormScreenState;
}

/** Saves the values of `form` as a record, or deletes `record`, through the sync queue. */
export function useRecordForm<Name extends CollectionName, Input extends FieldValues, Values>(
  form: UseFormReturn<Input, unknown, Values>,
  { record, rejection }: RecordFormOptions<RecordOf<Name>>,
  definition: RecordFormDefinition<Name, Values>,
): RecordFormState<typeof form> {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const confirm = useConfirm();
  const { saveRecord, deleteRecord } = useRecordMutations();
  const { errorMessage, storeEdit } = useQueuedForm(form, rejection);
  const [recordId] = useState(() => record?.id ?? system.generateUuid());

  async function saveValues(values: Values): Promise<void> {
    const savedRecord = definition.buildRecord(values, recordId);
    if (await storeEdit(saveRecord(definition.resource, savedRecord))) {
      await definition.onSaved(savedRecord);
    }
  }

  async function confirmAndDeleteRecord(deletedRecord: RecordOf<Name>): Promise<void> {
    const isConfirmed = await confirm({
      ...definition.describeDeletion(deletedRecord),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed && (await storeEdit(deleteRecord(definition.resource, deletedRecord)))) {
      definition.onDeleted(deletedRecord);
    }
  }

  return {
    form,
    recordId,
    screenProps: {
      isDirty: form.formState.isDirty,
      errorMessage,
      onSubmit: form.handleSubmit(saveValues),
      onDelete: record && !rejection ? () => confirmAndDeleteRecord(record) : undefined,
    },
  };
}
