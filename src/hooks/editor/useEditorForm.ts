import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { usePlatform } from '../../platform/PlatformContext';
import { ApiError } from '../../services/api/errors';
import { showFieldErrors } from '../data/showFieldErrors';
import { useErrorMessage } from '../data/useErrorMessage';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import type { EditorSectionName } from './useEditorSections';

interface RecordPath {
  path: { id: string };
}

interface EditorFormOptions<Input extends FieldValues, Output> {
  section: EditorSectionName;
  /** Undefined for a new record. */
  recordId: string | undefined;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  saveRecord(params: RecordPath, body: Output): Promise<unknown>;
  deleteRecord(params: RecordPath): Promise<unknown>;
}

export interface EditorFormState<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** The properties of `FormScreen`. */
  screenProps: {
    title: string;
    isDirty: boolean;
    errorMessage: string | null;
    onSubmit(): Promise<void>;
    onDelete?(): Promise<void>;
  };
}

/** Editors write shared data directly, not through the sync queue, so they see each outcome. */
export function useEditorForm<Input extends FieldValues, Output>({
  section,
  recordId,
  schema,
  defaultValues,
  saveRecord,
  deleteRecord,
}: EditorFormOptions<Input, Output>): EditorFormState<Input, Output> {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A new record keeps one id across attempts, so a retry after a lost response is harmless.
  const [params] = useState(() => ({ path: { id: recordId ?? system.generateUuid() } }));
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver: zodResolver(schema) });

  async function completeRequest(request: Promise<unknown>, successMessage: string): Promise<void> {
    setErrorMessage(null);
    try {
      await request;
    } catch (error) {
      if (!(error instanceof ApiError && showFieldErrors(form, error.fieldErrors, t))) {
        setErrorMessage(getErrorMessage(error));
      }
      return;
    }
    // Plans, rankings and comparisons also depend on models and tariffs.
    void queryClient.invalidateQueries();
    showToast(successMessage);
    navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`editor.${section}.deleteTitle`),
      message: t(`editor.${section}.deleteMessage`),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await completeRequest(deleteRecord(params), t('editor.deleted'));
    }
  }

  return {
    form,
    screenProps: {
      title: t(`editor.${section}.${recordId ? 'edit' : 'add'}`),
      isDirty: form.formState.isDirty,
      errorMessage,
      onSubmit: form.handleSubmit((body) =>
        completeRequest(saveRecord(params, body), t('editor.saved')),
      ),
      onDelete: recordId ? confirmDeletion : undefined,
    },
  };
}
