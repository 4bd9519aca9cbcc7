import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMutationDescription } from '../../hooks/sync/useMutationDescription';
import type { QueueEntry } from '../../services/sync/queueStorage';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EditHeading } from './EditHeading';

const MAX_ROW_COUNT = 50;
const SUMMARY_VALUE_COUNT = 4;

export function PendingEditList({ entries }: { entries: QueueEntry[] }): ReactElement {
  const { t } = useTranslation();
  const describeMutation = useMutationDescription();
  return (
    <Card>
      {entries.slice(0, MAX_ROW_COUNT).map(({ sequence, mutation }) => (
        <EditHeading
          key={sequence}
          mutation={mutation}
          tone="info"
          subtitle={describeMutation(mutation)
            .slice(0, SUMMARY_VALUE_COUNT)
            .map(({ label, text }) =>
              mutation.resource === 'settings' ? `${label}: ${text}` : text,
            )
            .join(' · ')}
        />
      ))}
      {entries.length > MAX_ROW_COUNT && (
        <AppText color="muted" align="center">
          {t('sync.morePending', { count: entries.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </Card>
  );
}
