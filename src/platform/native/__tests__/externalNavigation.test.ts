import { Linking, Platform } from 'react-native';

import { nativeExternalNavigation } from '../externalNavigation';

const destination = { lat: 37.0344, lng: 27.4305 };

it('opens Google Maps with the scheme of the operating system', async () => {
  await nativeExternalNavigation.openDirections('googleMaps', destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'comgooglemaps://?daddr=37.034400,27.430500&directionsmode=driving',
      android: 'google.navigation:q=37.034400,27.430500&mode=d',
    }),
  );
});

it('opens Yandex Navigation with decimal points in the URL', async () => {
  await nativeExternalNavigation.openDirections('yandexNavigation', destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'yandexnavi://build_route_on_map?lat_to=37.034400&lon_to=27.430500',
  );
});

it('reports an app as installed when its scheme can be opened', async () => {
  jest.mocked(Linking.canOpenURL).mockImplementation(async (url) => url.startsWith('yandexnavi:'));

  expect(await nativeExternalNavigation.isInstalled('yandexNavigation')).toBe(true);
  expect(await nativeExternalNavigation.isInstalled('googleMaps')).toBe(false);
});

it('reports an app as not installed when canOpenURL rejects', async () => {
  jest.mocked(Linking.canOpenURL).mockRejectedValue(new Error('undeclared scheme'));

  expect(await nativeExternalNavigation.isInstalled('googleMaps')).toBe(false);
});
