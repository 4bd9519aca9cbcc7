import type { QueryClient } from '@tanstack/react-query';

import type { KeyValueStorage } from '../../platform/storage';
import type { ApiClient } from '../api/client';
import { isPermanentError } from '../api/errors';
import { type DriverRecords, EMPTY_RECORDS } from '../records/driverRecords';
import { applyMutation, type Mutation } from '../records/mutations';
import { sendMutation } from '../records/recordsApi';
import { type AccountStorage, createAccountStorage } from '../storage/accountStorage';
import { openSyncQueue, type SyncQueue, type SyncQueueState } from '../sync/syncQueue';
import { openRecordCache, type RecordCache } from './recordCache';

interface AccountOptions {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  storage: KeyValueStorage;
  onChange(): void;
}

export interface AccountSnapshot {
  /** The server's records with the pending edits applied. */
  records: DriverRecords;
  /** The records that the server confirmed. Undefined until this phone has read them once. */
  serverRecords: DriverRecords | undefined;
  /** The failure of the last read from the server. */
  loadError: Error | null;
  queue: SyncQueueState;
}

/** The data of one driver on this phone. */
export interface Account {
  userId: string;
  /** Sends this account's token only, whoever is signed in when a request starts. */
  api: ApiClient;
  /** Emptied at sign-out. */
  storage: AccountStorage;
  cache: RecordCache;
  queue: SyncQueue;
  getSnapshot(): AccountSnapshot;
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { userId, api, onChange } = options;
  const storage = createAccountStorage(options.storage, userId);
  const cache = await openRecordCache({ ...options, storage });

  async function deliverMutation(mutation: Mutation): Promise<void> {
    await cache.ensureRecords().catch((cause: unknown) => {
      // The status of a failed read does not apply to `mutation`, and must not reject it.
      throw new Error('failed to read the records before sending a mutation', { cause });
    });
    const confirmedMutation = await sendMutation(api, mutation).catch(async (error: unknown) => {
      // A rejection often means that another phone changed the records, such as deleting the
      // vehicle. The driver needs the current ones to correct the edit.
      if (isPermanentError(error)) {
        await cache.refetchRecords();
      }
      throw error;
    });
    await cache.updateRecords((records) => applyMutation(records, confirmedMutation));
  }

  const queue = await openSyncQueue({
    storage,
    deliverMutation,
    isVehicleOnServer: (vehicleId) =>
      cache.getRecords()?.vehicles.some(({ id }) => id === vehicleId) ?? false,
    onChange,
  });

  function getSnapshot(): AccountSnapshot {
    const serverRecords = cache.getRecords();
    const queueState = queue.getState();
    const records = queueState.pending.reduce(
      (result, { mutation }) => applyMutation(result, mutation),
      serverRecords ?? EMPTY_RECORDS,
    );
    return { records, serverRecords, loadError: cache.getError(), queue: queueState };
  }

  return { userId, api, storage, cache, queue, getSnapshot };
}
