import type { KeyValueStorage } from '../../platform/storage';
import { createSerialExecutor } from './serialExecutor';

/** The keys of one account. */
export interface AccountStorage extends KeyValueStorage {
  /** Removes every key. Later writes reject, so a late response cannot restore personal data. */
  destroy(): Promise<void>;
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const keyPrefix = `account/${userId}/`;
  const runSerially = createSerialExecutor();
  let isDestroyed = false;

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  return {
    getAllKeys,
    getItem: (key) => storage.getItem(keyPrefix + key),
    removeItem: (key) => runSerially(() => storage.removeItem(keyPrefix + key)),
    setItem: (key, value) =>
      runSerially(async () => {
        if (isDestroyed) {
          throw new Error(`cannot write key ${key}: the account's storage is destroyed`);
        }
        await storage.setItem(keyPrefix + key, value);
      }),
    destroy: () =>
      runSerially(async () => {
        for (const key of await getAllKeys()) {
          await storage.removeItem(keyPrefix + key);
        }
        isDestroyed = true;
      }),
  };
}
