import { Platform } from 'react-native';

import { replaceNativeModules } from '../../../../dev/testing/nativeModules';

const nativeModule: Record<string, () => Promise<unknown>> = {};
replaceNativeModules({ ExpoLocation: nativeModule });

const { nativeLocation, POSITION_TIMEOUT_MS } =
  jest.requireActual<typeof import('../location')>('../location');

beforeEach(() => {
  Object.assign(nativeModule, {
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
    requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: async () => ({ coords: { latitude: 41, longitude: 29 } }),
  });
});

afterEach(() => jest.useRealTimers());

it('returns the current position', async () => {
  expect(await nativeLocation.getCurrentLocation()).toEqual({
    status: 'located',
    coordinate: { lat: 41, lng: 29 },
  });
});

it('prefers a recent cached position', async () => {
  nativeModule.getLastKnownPositionAsync = async () => ({
    coords: { latitude: 40, longitude: 30 },
  });

  expect(await nativeLocation.getCurrentLocation()).toMatchObject({ coordinate: { lat: 40 } });
});

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])('maps a refusal with canAskAgain %s to %s', async (canAskAgain, status) => {
  nativeModule.requestForegroundPermissionsAsync = async () => ({ status: 'denied', canAskAgain });

  expect(await nativeLocation.getCurrentLocation()).toEqual({ status });
});

it('reports disabled location services', async () => {
  nativeModule.hasServicesEnabledAsync = async () => false;

  expect(await nativeLocation.getCurrentLocation()).toEqual({ status: 'servicesDisabled' });
});

it('reports unavailable after the position timeout', async () => {
  jest.useFakeTimers();
  nativeModule.getCurrentPositionAsync = () => new Promise(() => {});

  const result = nativeLocation.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('reads an undetermined permission', async () => {
  expect(await nativeLocation.getPermission()).toBe('undetermined');
});

it('does not request a permission that is already granted', async () => {
  nativeModule.getForegroundPermissionsAsync = async () => ({ status: 'granted', granted: true });
  const requestPermission = jest.spyOn(nativeModule, 'requestForegroundPermissionsAsync');

  await nativeLocation.getCurrentLocation();

  expect(requestPermission).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('reads the position without the accuracy dialog', async () => {
    const getPosition = jest.spyOn(nativeModule, 'getCurrentPositionAsync');

    await nativeLocation.getCurrentLocation();

    expect(getPosition).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
}
