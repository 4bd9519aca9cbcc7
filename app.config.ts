import type { ExpoConfig } from 'expo/config';

import englishText from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'com.elektrota.app';

const config: ExpoConfig = {
  name: 'Elektrota',
  slug: 'elektrota',
  version,
  scheme: 'elektrota',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { tr: './locales/tr.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#087A54',
    },
    // The calendar event map and the sync queue are valid only on the phone that wrote them.
    allowBackup: false,
    // The system photo picker needs no storage permission. WRITE_EXTERNAL_STORAGE stays, because
    // expo-image-picker does not open the camera without it on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAsyncStorageSize',
    './plugins/withNavigationAppSchemes',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-font',
    [
      'expo-calendar',
      {
        calendarPermission: englishText.ios.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishText.ios.NSCameraUsageDescription,
        photosPermission: englishText.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishText.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F7F9F8',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0B0F0E' },
      },
    ],
  ],
};

export default config;
