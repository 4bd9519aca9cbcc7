import { createContext, useContext } from 'react';
import { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../platform/storage';
import { LANGUAGES, type Language } from '../utils/language';

export const PREFERENCES_STORAGE_KEY = 'preferences';
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const FORMAT_VERSION = 1;

const storedPreferencesSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Absent until the user chooses one, so that the app follows the phone's language. */
  language: z.enum(LANGUAGES).optional(),
  themePreference: z.enum(THEME_PREFERENCES).optional(),
});

type StoredPreferences = z.infer<typeof storedPreferencesSchema>;

export interface PreferencesState {
  language: Language;
  themePreference: ThemePreference;
  setLanguage(language: Language): void;
  setThemePreference(themePreference: ThemePreference): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

async function readStoredPreferences(storage: KeyValueStorage): Promise<StoredPreferences> {
  try {
    const text = await storage.getItem(PREFERENCES_STORAGE_KEY);
    return storedPreferencesSchema.parse(JSON.parse(text ?? 'null'));
  } catch {
    // A missing, unreadable or invalid entry must not prevent the app from starting.
    return { version: FORMAT_VERSION };
  }
}

export async function loadPreferencesStore(
  storage: KeyValueStorage,
  defaultLanguage: Language,
): Promise<PreferencesStore> {
  let storedPreferences = await readStoredPreferences(storage);

  return createStore<PreferencesState>((set) => {
    function savePreferences(changes: Omit<StoredPreferences, 'version'>): void {
      set(changes);
      storedPreferences = { ...storedPreferences, ...changes };
      storage
        .setItem(PREFERENCES_STORAGE_KEY, JSON.stringify(storedPreferences))
        .catch((error: unknown) => console.warn('failed to persist preferences', error));
    }

    return {
      language: storedPreferences.language ?? defaultLanguage,
      themePreference: storedPreferences.themePreference ?? 'system',
      setLanguage: (language) => savePreferences({ language }),
      setThemePreference: (themePreference) => savePreferences({ themePreference }),
    };
  });
}

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  const store = useContext(PreferencesContext);
  if (!store) {
    throw new Error('usePreferences requires a PreferencesContext provider');
  }
  return useStore(store, selector);
}

export function useLanguage(): Language {
  return usePreferences((state) => state.language);
}
