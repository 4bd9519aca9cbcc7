import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import englishText from '../../locales/en.json';
import turkishText from '../../locales/tr.json';
import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

// expo-dev-client adds the local network key, and removes it from release builds.
const usageKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
  .sort();

it('declares only the iOS permissions in use', () => {
  expect(usageKeys).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it.each([turkishText, englishText])('translates every iOS permission text (%#)', ({ ios }) => {
  expect(Object.keys(ios).sort()).toEqual(usageKeys);
});

it('declares only the Android permissions in use', () => {
  const permissions = (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares the navigation schemes on iOS', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['comgooglemaps', 'yandexnavi']);
});

it.each(['google.navigation', 'yandexnavi'])('declares the %s scheme on Android', (scheme) => {
  expect(JSON.stringify(manifest.queries)).toContain(`"android:scheme":"${scheme}"`);
});

it("raises Android's AsyncStorage limit", () => {
  expect(config._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

it('refers only to image files that exist', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g) ?? [];

  expect(imagePaths.length).toBeGreaterThan(0);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
