import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddCarPrompt } from '../components/log/AddCarPrompt';
import { SessionEditor } from '../components/log/SessionEditor';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateViews';
import { RecordsPlaceholder } from '../components/sync/RecordsPlaceholder';
import { useChargeSessions, useRecordsLoadState, useVehicles } from '../hooks/data/useRecords';
import { useRejectedRecord } from '../hooks/data/useRejectedRecord';
import type { SessionFormOptions } from '../hooks/log/useSessionForm';
import type { StackScreenProps } from '../navigation/types';

export function SessionFormScreen({ route }: StackScreenProps<'SessionForm'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId, stationId, rejectedId } = route.params ?? {};
  const { status } = useRecordsLoadState();
  const hasVehicle = useVehicles().length > 0;
  const savedSession = useChargeSessions().find(({ id }) => id === sessionId);
  const rejected = useRejectedRecord('chargeSessions', rejectedId);
  const session = rejected?.record ?? savedSession;
  const isEditing = sessionId !== undefined || rejectedId !== undefined;
  const isMissing = isEditing && !session;
  const title = t(isEditing ? 'log.form.editTitle' : 'log.form.addTitle');

  // Once open, the form stays, whatever happens to the records: it may hold typed text.
  const [formOptions, setFormOptions] = useState<SessionFormOptions | null>(null);
  if (!formOptions && hasVehicle && !isMissing) {
    setFormOptions({ session, rejection: rejected?.rejection });
  }
  if (formOptions) {
    return <SessionEditor {...formOptions} title={title} initialStationId={stationId} />;
  }

  return (
    <Screen isModal title={title}>
      {status !== 'ready' && (
        <RecordsPlaceholder
          guestState={{
            drawing: 'log',
            title: t('log.guestTitle'),
            message: t('log.guestMessage'),
          }}
        />
      )}
      {status === 'ready' && isMissing && (
        <EmptyState
          drawing="search"
          title={t('log.form.missingTitle')}
          message={t('log.form.missingMessage')}
        />
      )}
      {status === 'ready' && !isMissing && <AddCarPrompt />}
    </Screen>
  );
}
