import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { usePlatform } from '../../platform/PlatformContext';
import type { KeyValueStorage } from '../../platform/storage';
import { getGuestKey } from '../../services/storage/guestValues';
import { parseJson } from '../../services/storage/parseJson';
import { useAccountState } from './useAccountState';

export interface StoredValueDefinition<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface StoredValue<Value> {
  /** Undefined until storage has been read. */
  value: Value | undefined;
  updateValue(update: (value: Value) => Value): void;
}

async function readValue<Value>(
  storage: KeyValueStorage | undefined,
  key: string,
  { version, schema }: StoredValueDefinition<Value>,
): Promise<Value | undefined> {
  // An unreadable convenience value must not block its screen.
  const text = await storage?.getItem(key).catch(() => null);
  return parseJson(text ?? null, z.object({ version: z.literal(version), value: schema }))?.value;
}

/**
 * A small value that survives a restart. A driver's copy starts from the guest's and is stored
 * with the account. Signing out removes both.
 */
export function useStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
): StoredValue<Value> {
  const { key, version, defaultValue } = definition;
  const queryClient = useQueryClient();
  const { storage } = usePlatform();
  const account = useAccountState((state) => state.account);
  const queryKey = ['storedValue', key, account?.userId];

  const { data: value } = useQuery({
    queryKey,
    queryFn: async () =>
      (await readValue(account?.storage, key, definition)) ??
      (await readValue(storage, getGuestKey(key), definition)) ??
      defaultValue,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  function updateValue(update: (value: Value) => Value): void {
    const nextValue = update(queryClient.getQueryData<Value>(queryKey) ?? defaultValue);
    queryClient.setQueryData(queryKey, nextValue);
    const text = JSON.stringify({ version, value: nextValue });
    const write = account
      ? account.storage.setItem(key, text)
      : storage.setItem(getGuestKey(key), text);
    write.catch((error: unknown) => console.warn(`failed to store value ${key}`, error));
  }

  return { value, updateValue };
}
