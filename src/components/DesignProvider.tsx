import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { translators } from '../i18n/translators';
import { usePlatform } from '../platform/PlatformContext';
import {
  loadPreferencesStore,
  PreferencesContext,
  useLanguage,
  usePreferences,
  type PreferencesStore,
} from '../stores/preferencesStore';
import { themes } from '../theme/theme';
import { ThemeContext } from '../theme/useTheme';
import { selectDefaultLanguage } from '../utils/language';
import { ConfirmProvider } from './ConfirmProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { ToastProvider } from './ToastProvider';

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { system } = usePlatform();
  const language = useLanguage();
  const themePreference = usePreferences((state) => state.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[themePreference === 'system' ? systemScheme : themePreference];

  useEffect(() => system.setColorScheme(themePreference), [system, themePreference]);

  return (
    <I18nextProvider i18n={translators[language]}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
          <SafeAreaProvider>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <ToastProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </I18nextProvider>
  );
}

/**
 * Provides preferences, theme, translations, gestures, safe areas, toasts and dialogs.
 * Renders nothing until the preferences are read, while the splash screen is still showing.
 */
export function DesignProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storage, system } = usePlatform();
  const [store, setStore] = useState<PreferencesStore | null>(null);
  useEffect(() => {
    const defaultLanguage = selectDefaultLanguage(system.getLanguageCode());
    void loadPreferencesStore(storage, defaultLanguage).then(setStore);
  }, [storage, system]);

  if (!store) {
    return null;
  }
  return (
    <PreferencesContext value={store}>
      <ThemedRoot>{children}</ThemedRoot>
    </PreferencesContext>
  );
}
