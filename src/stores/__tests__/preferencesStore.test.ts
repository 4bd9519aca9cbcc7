import { createMemoryStorage } from '../../../dev/testing/fakePlatform';
import { loadPreferencesStore, PREFERENCES_STORAGE_KEY } from '../preferencesStore';

describe('preferences store', () => {
  it('restores the chosen language and theme', async () => {
    const storage = createMemoryStorage();
    const { setLanguage, setThemePreference } = (
      await loadPreferencesStore(storage, 'tr')
    ).getState();
    setLanguage('en');
    setThemePreference('dark');

    const restoredStore = await loadPreferencesStore(storage, 'tr');

    expect(restoredStore.getState()).toMatchObject({ language: 'en', themePreference: 'dark' });
  });

  it("follows the phone's language until one is chosen", async () => {
    const storage = createMemoryStorage();
    (await loadPreferencesStore(storage, 'tr')).getState().setThemePreference('dark');

    const restoredStore = await loadPreferencesStore(storage, 'en');

    expect(restoredStore.getState().language).toBe('en');
  });

  it.each(['{', '{"version":2,"language":"en"}', '{"version":1,"language":"de"}'])(
    'uses the defaults when the stored entry is %s',
    async (entry) => {
      const storage = createMemoryStorage();
      await storage.setItem(PREFERENCES_STORAGE_KEY, entry);

      const store = await loadPreferencesStore(storage, 'tr');

      expect(store.getState()).toMatchObject({ language: 'tr', themePreference: 'system' });
    },
  );
});
