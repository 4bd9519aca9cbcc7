import type { KeyValueStorage } from '../../platform/storage';
import { createSerialExecutor } from './serialExecutor';

/** The keys of one account. */
export interface AccountStorage extends KeyValueStorage {
  /**
   * Removes every key. Later changes reject, so a late response can neither restore personal data
   * nor remove an edit of the driver's next sign-in.
   */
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

  function runWrite(key: string, write: () => Promise<void>): Promise<void> {
    return runSerially(async () => {
      if (isDestroyed) {
        throw new Error(`cannot change key ${key}: the account's storage is destroyed`);
      }
      await write();
    });
  }

  return {
    getAllKeys,
    getItem: (key) => storage.getItem(keyPrefix + key),
    removeItem: (key) => runWrite(key, () => storage.removeItem(keyPrefix + key)),
    setItem: (key, value) => runWrite(key, () => storage.setItem(keyPrefix + key, value)),
    destroy: () =>
      runSerially(async () => {
        for (const key of await getAllKeys()) {
          await storage.removeItem(keyPrefix + key);
        }
        isDestroyed = true;
      }),
  };
}
