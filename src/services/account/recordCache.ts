import { type QueryClient, QueryObserver, queryOptions } from '@tanstack/react-query';

import type { KeyValueStorage } from '../../platform/storage';
import type { ApiClient } from '../api/client';
import { type DriverRecords, driverRecordsSchema } from '../records/driverRecords';
import { fetchDriverRecords } from '../records/recordsApi';
import { createCacheDocument } from '../storage/cacheDocument';

const FORMAT_VERSION = 1;

interface RecordCacheOptions {
  api: ApiClient;
  queryClient: QueryClient;
  storage: KeyValueStorage;
  userId: string;
  onChange(): void;
}

/** The driver's records as the server last confirmed them, in memory and on disk. */
export interface RecordCache {
  /** Undefined until the first read from the server succeeds on this phone. */
  getRecords(): DriverRecords | undefined;
  getError(): Error | null;
  /** Resolves once the records exist, reading them from the server if needed. */
  ensureRecords(): Promise<void>;
  /** Applies a change that the server confirmed, and resolves once no older records are on disk. */
  updateRecords(update: (records: DriverRecords) => DriverRecords): Promise<void>;
  /** Never rejects: a failure is reported by `getError`. */
  refetchRecords(): Promise<void>;
  setEnabled(isEnabled: boolean): void;
  close(): void;
}

export async function openRecordCache(options: RecordCacheOptions): Promise<RecordCache> {
  const { api, queryClient, storage, userId } = options;
  const document = createCacheDocument({
    storage,
    key: 'records',
    version: FORMAT_VERSION,
    schema: driverRecordsSchema,
  });
  const query = queryOptions({
    queryKey: ['driverRecords', userId],
    queryFn: ({ signal }) => fetchDriverRecords(api, signal),
    initialData: (await document.read()) ?? undefined,
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
  });
  const { queryKey } = query;
  const observer = new QueryObserver(queryClient, { ...query, enabled: false });
  const getRecords = (): DriverRecords | undefined => queryClient.getQueryData(queryKey);
  const refetchRecords = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

  async function persistRecords(): Promise<void> {
    const records = getRecords();
    // Outdated records would lack a new vehicle or reminder after a restart, and its unsent photo
    // or calendar event would be deleted as an orphan.
    if (records && !(await document.write(records))) {
      await document.remove();
    }
  }

  const unsubscribe = observer.subscribe(() => {
    persistRecords().catch((error: unknown) =>
      console.warn('failed to remove the outdated records', error),
    );
    options.onChange();
  });

  return {
    getRecords,
    getError: () => observer.getCurrentResult().error,
    refetchRecords,

    async ensureRecords() {
      await queryClient.ensureQueryData(query);
    },

    async updateRecords(update) {
      // A read in flight may predate the change, and its response would undo the change.
      const wasFetching = queryClient.getQueryState(queryKey)?.fetchStatus !== 'idle';
      void queryClient.cancelQueries({ queryKey });
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
      queryClient.setQueryData(queryKey, (records) => records && update(records), { updatedAt });
      if (wasFetching) {
        void refetchRecords();
      }
      await persistRecords();
    },

    setEnabled: (isEnabled) => observer.setOptions({ ...query, enabled: isEnabled }),

    close() {
      unsubscribe();
      queryClient.removeQueries({ queryKey });
    },
  };
}
