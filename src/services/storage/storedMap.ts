import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../platform/storage';
import { parseJson } from './parseJson';
import { createSerialExecutor } from './serialExecutor';

export type MapEntries<Value> = Record<string, Value>;

interface StoredMapOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  valueSchema: z.ZodType<Value>;
}

/** A small map under one storage key. Each change reaches storage first and `store` second. */
export interface StoredMap<Value> {
  /** Holds null until storage has been read. */
  store: StoreApi<MapEntries<Value> | null>;
  readEntries(): Promise<MapEntries<Value>>;
  /** Removes the entry if `update` returns undefined. */
  updateEntry(id: string, update: (value: Value | undefined) => Value | undefined): Promise<void>;
}

export function createStoredMap<Value>(options: StoredMapOptions<Value>): StoredMap<Value> {
  const { storage, key, version, valueSchema } = options;
  const schema = z.object({
    version: z.literal(version),
    entries: z.record(z.string(), valueSchema),
  });
  const store = createStore<MapEntries<Value> | null>(() => null);
  const runSerially = createSerialExecutor();

  async function loadEntries(): Promise<MapEntries<Value>> {
    const entries =
      store.getState() ?? parseJson(await storage.getItem(key), schema)?.entries ?? {};
    store.setState(entries, true);
    return entries;
  }

  async function writeEntries(entries: MapEntries<Value>): Promise<void> {
    if (Object.keys(entries).length === 0) {
      await storage.removeItem(key);
    } else {
      await storage.setItem(key, JSON.stringify({ version, entries }));
    }
    store.setState(entries, true);
  }

  return {
    store,
    readEntries: () => runSerially(loadEntries),
    updateEntry: (id, update) =>
      runSerially(async () => {
        const { [id]: previousValue, ...otherEntries } = await loadEntries();
        const value = update(previousValue);
        await writeEntries(value === undefined ? otherEntries : { ...otherEntries, [id]: value });
      }),
  };
}
