import type { CollectionName, RecordOf } from '../../services/records/driverRecords';
import type { Rejection } from '../../services/sync/queueStorage';
import { useAccountState } from './useAccountState';

export interface RejectedRecord<Name extends CollectionName> {
  record: RecordOf<Name>;
  rejection: Rejection;
}

/**
 * The refused values of the record with id `rejectedId`, for a form that corrects them. Saving a
 * record with that id replaces the rejected edit.
 */
export function useRejectedRecord<Name extends CollectionName>(
  resource: Name,
  rejectedId: string | undefined,
): RejectedRecord<Name> | undefined {
  const rejectedEntries = useAccountState(({ queue }) => queue.rejected);
  for (const { mutation, rejection } of rejectedEntries) {
    if (
      'record' in mutation &&
      mutation.resource === resource &&
      mutation.record.id === rejectedId
    ) {
      return { record: mutation.record, rejection };
    }
  }
  return undefined;
}
