import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useAccountState } from '../../hooks/data/useAccountState';
import type { RecordFormOptions } from '../../hooks/data/useRecordForm';
import { useRecordsLoadState, useVehicles } from '../../hooks/data/useRecords';
import { useRejectedRecord } from '../../hooks/data/useRejectedRecord';
import type { CollectionName, RecordOf } from '../../services/records/driverRecords';
import { AddCarPrompt } from '../log/AddCarPrompt';
import { Screen } from '../Screen';
import { MissingRecordState } from './MissingRecordState';
import { RecordsPlaceholder } from './RecordsPlaceholder';

interface RecordFormGateProps<Name extends CollectionName> {
  resource: Name;
  recordId?: string;
  rejectedId?: string;
  addTitle: string;
  editTitle: string;
  renderForm(options: RecordFormOptions<RecordOf<Name>>, title: string): ReactElement;
}

function AccountFormGate<Name extends CollectionName>({
  resource,
  recordId,
  rejectedId,
  addTitle,
  editTitle,
  renderForm,
}: RecordFormGateProps<Name>): ReactElement {
  const { t } = useTranslation();
  const isReady = useRecordsLoadState().status === 'ready';
  const needsVehicle = useVehicles().length === 0 && resource !== 'vehicles';
  const savedRecords: RecordOf<Name>[] = useAccountState(({ records }) => records[resource]);
  const rejected = useRejectedRecord(resource, rejectedId);
  const record = rejected?.record ?? savedRecords.find(({ id }) => id === recordId);
  const isEditing = recordId !== undefined || rejectedId !== undefined;
  const isMissing = isEditing && !record;
  const title = isEditing ? editTitle : addTitle;

  // Once open, the form stays, whatever happens to the records: it may hold typed text.
  const [options, setOptions] = useState<RecordFormOptions<RecordOf<Name>> | null>(null);
  if (!options && isReady && !needsVehicle && !isMissing) {
    setOptions({ record, rejection: rejected?.rejection });
  }
  if (options) {
    return renderForm(options, title);
  }

  return (
    <Screen isModal title={title}>
      {!isReady && (
        <RecordsPlaceholder guestState={{ drawing: 'account', title: t('sync.guestTitle') }} />
      )}
      {isReady && isMissing && <MissingRecordState />}
      {isReady && !isMissing && <AddCarPrompt />}
    </Screen>
  );
}

/** Renders a record's form once its data is on the phone, and a placeholder until then. */
export function RecordFormGate<Name extends CollectionName>(
  props: RecordFormGateProps<Name>,
): ReactElement {
  // After a 401 another driver may sign in above the open form, and must not see or save it.
  return <AccountFormGate key={useCurrentUser()?.id} {...props} />;
}
