import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionEditor } from '../components/log/SessionEditor';
import { RecordFormGate } from '../components/sync/RecordFormGate';
import type { StackScreenProps } from '../navigation/types';

export function SessionFormScreen({ route }: StackScreenProps<'SessionForm'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId, stationId, rejectedId } = route.params ?? {};
  return (
    <RecordFormGate
      resource="chargeSessions"
      recordId={sessionId}
      rejectedId={rejectedId}
      addTitle={t('log.form.addTitle')}
      editTitle={t('log.form.editTitle')}
      renderForm={(options, title) => (
        <SessionEditor {...options} title={title} initialStationId={stationId} />
      )}
    />
  );
}
