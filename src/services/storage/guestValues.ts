import type { KeyValueStorage } from '../../platform/storage';

const KEY_PREFIX = 'guest/';

/** The storage key of a personal value, such as the recent places, while nobody is signed in. */
export function getGuestKey(key: string): string {
  return KEY_PREFIX + key;
}

export async function removeGuestValues(storage: KeyValueStorage): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(KEY_PREFIX)) {
      await storage.removeItem(key);
    }
  }
}
