import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { SystemService } from '../system';

export const nativeSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,
  generateUuid: randomUUID,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setColorScheme: (colorScheme) =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  hideSplashScreen: hide,
};
