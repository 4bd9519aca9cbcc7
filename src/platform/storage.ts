/** String storage that survives a restart. Android limits one entry to 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Encrypted storage for the session token. Keys match `[A-Za-z0-9._-]+`. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
