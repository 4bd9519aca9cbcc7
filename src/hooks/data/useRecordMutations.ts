import { useMemo } from 'react';

import type { Settings } from '../../services/api/types';
import type { CollectionName, RecordOf } from '../../services/records/driverRecords';
import type { Mutation } from '../../services/records/mutations';
import { useServices } from '../../services/ServicesProvider';

/** Each function resolves once the edit is on disk, online or not, and rejects if storage fails. */
export interface RecordMutations {
  /** Creates or replaces a record. It also replaces a rejected edit with the same record id. */
  saveRecord<Name extends CollectionName>(resource: Name, record: RecordOf<Name>): Promise<void>;
  deleteRecord<Name extends CollectionName>(resource: Name, record: RecordOf<Name>): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function useRecordMutations(): RecordMutations {
  const { accounts } = useServices();
  return useMemo(() => {
    // The account is read at call time: an action that waited for Sign In began as a guest's.
    async function enqueueMutation(mutation: Mutation): Promise<void> {
      const { account } = accounts.store.getState();
      if (!account) {
        throw new Error(`cannot edit ${mutation.resource} without a signed-in account`);
      }
      await account.queue.enqueueMutation(mutation);
    }

    // The signatures pair `resource` with `record`; TypeScript cannot carry that into the union.
    return {
      saveRecord: (resource, record) =>
        enqueueMutation({ operation: 'save', resource, record } as Mutation),
      deleteRecord: (resource, record) =>
        enqueueMutation({ operation: 'delete', resource, record } as Mutation),
      updateSettings: (changes) => enqueueMutation({ resource: 'settings', changes }),
    };
  }, [accounts]);
}
