import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../hooks/useConfirm';
import { useToast } from '../hooks/useToast';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  /** While true, leaving asks for confirmation, except from `onSubmit` and `onDelete`. */
  isDirty: boolean;
  /** Validates, saves and navigates away. The button is busy until the promise settles. */
  onSubmit(): Promise<unknown>;
  submitLabel?: string;
  /** Adds a delete button to the header. It confirms, deletes and navigates away. */
  onDelete?(): Promise<unknown>;
  /** A failure that belongs to no single field, shown above the submit button. */
  errorMessage?: string | null;
  children: ReactNode;
}

export function FormScreen({
  title,
  isDirty,
  onSubmit,
  submitLabel,
  onDelete,
  errorMessage,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [runningAction, setRunningAction] = useState<'submit' | 'delete' | null>(null);
  // An action may navigate before the state above has rendered.
  const isActionRunningRef = useRef(false);

  async function runAction(
    name: 'submit' | 'delete',
    action: () => Promise<unknown>,
  ): Promise<void> {
    if (isActionRunningRef.current) {
      return;
    }
    isActionRunningRef.current = true;
    setRunningAction(name);
    try {
      await action();
    } catch (error) {
      console.error(`form action ${name} failed`, error);
      showToast(t('errors.unknown'), 'error');
    } finally {
      isActionRunningRef.current = false;
      setRunningAction(null);
    }
  }

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      icon: 'create-outline',
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isActionRunningRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen
      isModal
      title={title}
      headerAction={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            color="error"
            onPress={() => void runAction('delete', onDelete)}
          />
        )
      }
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            size="large"
            label={submitLabel ?? t('common.save')}
            isLoading={runningAction === 'submit'}
            onPress={() => void runAction('submit', onSubmit)}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
