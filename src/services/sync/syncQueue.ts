import type { KeyValueStorage } from '../../platform/storage';
import { isPermanentError } from '../api/errors';
import { calculateRetryDelayMs } from '../backoff';
import type { Mutation } from '../records/mutations';
import { createSerialExecutor } from '../storage/serialExecutor';
import { classifyEntries, type EntryClassification, type RejectedEntry } from './classifyEntries';
import { type QueueEntry, readQueue, removeEntry, writeEntry } from './queueStorage';

export interface SyncQueueOptions {
  storage: KeyValueStorage;
  /** Sends `mutation` and stores the server's result in the cache before it resolves. */
  deliverMutation(mutation: Mutation): Promise<void>;
  isVehicleOnServer(vehicleId: string): boolean;
  onChange(): void;
}

export interface SyncQueueState {
  pending: QueueEntry[];
  rejected: RejectedEntry[];
  unreadableCount: number;
  /** Whether the last attempt failed with a transient error. */
  isRetrying: boolean;
}

export interface SyncQueue {
  getState(): SyncQueueState;
  /** Resolves once `mutation` is on disk. It replaces a rejected edit of the same record. */
  enqueueMutation(mutation: Mutation): Promise<void>;
  /** Removes a rejected entry together with its dependants. */
  discardRejectedEntry(sequence: number): Promise<void>;
  /** Starts sending, without waiting for a scheduled retry. A new queue is paused. */
  resume(): void;
  /** Starts no further request. Edits are still accepted. */
  pause(): void;
}

/** Sends one account's edits to the server one at a time, in order. See docs/offline-sync.md. */
export async function openSyncQueue(options: SyncQueueOptions): Promise<SyncQueue> {
  const { storage } = options;
  const storedQueue = await readQueue(storage);
  // Each change reaches storage first and `entries` second, and changes never overlap.
  const runSerially = createSerialExecutor();
  let { entries, nextSequence } = storedQueue;
  let isPaused = true;
  let isDraining = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function classifyQueue(): EntryClassification {
    return classifyEntries(entries, options.isVehicleOnServer);
  }

  async function deleteEntries(deletedEntries: QueueEntry[]): Promise<void> {
    for (const { sequence } of deletedEntries) {
      await removeEntry(storage, sequence);
      entries = entries.filter((entry) => entry.sequence !== sequence);
    }
    options.onChange();
  }

  async function replaceEntry(updatedEntry: QueueEntry): Promise<void> {
    await writeEntry(storage, updatedEntry);
    entries = entries.map((entry) =>
      entry.sequence === updatedEntry.sequence ? updatedEntry : entry,
    );
    options.onChange();
  }

  async function sendEntry(entry: QueueEntry): Promise<void> {
    try {
      await options.deliverMutation(entry.mutation);
    } catch (error) {
      if (!isPermanentError(error)) {
        throw error;
      }
      const rejection = { status: error.status, code: error.code, fieldErrors: error.fieldErrors };
      return runSerially(() => replaceEntry({ ...entry, rejection }));
    }
    return runSerially(() => deleteEntries([entry]));
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function resumeDraining(): void {
    cancelRetry();
    void drainQueue();
  }

  async function drainQueue(): Promise<void> {
    if (isDraining || retryTimer !== undefined) {
      return;
    }
    isDraining = true;
    try {
      while (!isPaused) {
        const { superseded, next } = classifyQueue();
        // Superseded entries go first: they would reappear once their replacement left the queue.
        if (superseded.length > 0) {
          await runSerially(() => deleteEntries(superseded));
        } else if (next) {
          await sendEntry(next);
        } else {
          break;
        }
        failureCount = 0;
      }
    } catch {
      // The entry is still queued, whether the request or storage failed.
      failureCount += 1;
      if (!isPaused) {
        retryTimer = setTimeout(resumeDraining, calculateRetryDelayMs(failureCount));
      }
    } finally {
      isDraining = false;
      options.onChange();
    }
  }

  return {
    getState() {
      const { pending, rejected } = classifyQueue();
      const { unreadableCount } = storedQueue;
      return { pending, rejected, unreadableCount, isRetrying: failureCount > 0 };
    },

    enqueueMutation: (mutation) =>
      runSerially(async () => {
        const entry = { sequence: nextSequence, mutation, rejection: null };
        await writeEntry(storage, entry);
        nextSequence += 1;
        entries = [...entries, entry];
        options.onChange();
        void drainQueue();
      }),

    discardRejectedEntry: (sequence) =>
      runSerially(async () => {
        const { rejected, superseded } = classifyQueue();
        const entry = rejected.find((candidate) => candidate.sequence === sequence);
        if (entry) {
          await deleteEntries([...superseded, ...entry.dependants, entry]);
        }
      }),

    resume() {
      isPaused = false;
      resumeDraining();
    },

    pause() {
      isPaused = true;
      cancelRetry();
    },
  };
}
