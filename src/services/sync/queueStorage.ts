import { z } from 'zod';

import type { KeyValueStorage } from '../../platform/storage';
import { fieldErrorSchema } from '../api/errors';
import { type Mutation, mutationSchema } from '../records/mutations';
import { parseJson } from '../storage/parseJson';

const KEY_PREFIX = 'queue/';
const FORMAT_VERSION = 1;

const rejectionSchema = z.object({
  status: z.number(),
  code: z.string().nullable(),
  fieldErrors: z.array(fieldErrorSchema),
});

const storedEntrySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  mutation: mutationSchema,
  rejection: rejectionSchema.nullable(),
});

/** The server's reason for refusing a mutation. */
export type Rejection = z.infer<typeof rejectionSchema>;

export interface QueueEntry {
  /** Increases in the order of the driver's edits. */
  sequence: number;
  mutation: Mutation;
  rejection: Rejection | null;
}

export interface StoredQueue {
  entries: QueueEntry[];
  /** Entries that are corrupt or in another format version. They stay in storage untouched. */
  unreadableCount: number;
  /** Above every stored sequence, including those of unreadable entries. */
  nextSequence: number;
}

/** Rejects if storage fails, because skipping a valid entry would send edits out of order. */
export async function readQueue(storage: KeyValueStorage): Promise<StoredQueue> {
  const sequences = (await storage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => Number(key.slice(KEY_PREFIX.length)))
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
  const entries: QueueEntry[] = [];
  for (const sequence of sequences) {
    const storedEntry = parseJson(await storage.getItem(KEY_PREFIX + sequence), storedEntrySchema);
    if (storedEntry) {
      entries.push({ sequence, mutation: storedEntry.mutation, rejection: storedEntry.rejection });
    }
  }
  return {
    entries,
    unreadableCount: sequences.length - entries.length,
    nextSequence: (sequences.at(-1) ?? 0) + 1,
  };
}

/** Each entry has its own key, so a write is atomic and cannot damage another entry. */
export async function writeEntry(storage: KeyValueStorage, entry: QueueEntry): Promise<void> {
  // Validation refuses an entry that `readQueue` could not read back, such as one with NaN.
  const storedEntry = storedEntrySchema.parse({ version: FORMAT_VERSION, ...entry });
  await storage.setItem(KEY_PREFIX + entry.sequence, JSON.stringify(storedEntry));
}

export function removeEntry(storage: KeyValueStorage, sequence: number): Promise<void> {
  return storage.removeItem(KEY_PREFIX + sequence);
}
