import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { EmptyState } from '../StateViews';
import { EditorAccessGate } from './EditorAccessGate';

interface EditorRecordLoaderProps<Item> {
  query: UseQueryResult<Item[]>;
  /** Undefined for a new record. */
  recordId: string | undefined;
  renderForm(record: Item | undefined): ReactElement;
}

/** Renders a form once its record is current, and keeps it mounted when the list changes. */
export function EditorRecordLoader<Item extends { id: string }>({
  query,
  recordId,
  renderForm,
}: EditorRecordLoaderProps<Item>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [record, setRecord] = useState<Item>();
  // Saving sends every field, so a form filled from an outdated cache would undo newer edits.
  const isCurrent = query.isSuccess && query.fetchStatus === 'idle';
  const currentRecord = isCurrent ? query.data.find(({ id }) => id === recordId) : undefined;
  if (!record && currentRecord) {
    setRecord(currentRecord);
  }

  return (
    <EditorAccessGate>
      {record || !recordId ? (
        renderForm(record)
      ) : (
        <Screen isModal title={t('editor.title')}>
          {isCurrent ? (
            <EmptyState
              drawing="search"
              title={t('editor.notFound')}
              message={t('editor.notFoundMessage')}
              action={{
                label: t('editor.openList'),
                onPress: () => navigation.dispatch(StackActions.popTo('Editor')),
              }}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </Screen>
      )}
    </EditorAccessGate>
  );
}
