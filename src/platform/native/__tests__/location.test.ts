import { replaceNativeModules } from '../../../../dev/testing/nativeModules';

const nativeModule: Record<string, () => Promise<unknown>> = {};
replaceNativeModules({ ExpoLocation: nativeModule });

const { nativeLocation, POSITION_TIMEOUT_MS } =
  jest.requireActual<typeof import('../location')>('../location');

beforeEach(() => {
  Object.assign(nativeModule, {
    hasServicesEnabledAsync: async () => true,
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
  nativeModule.getForegroundPermissionsAsync = async () => ({ status: 'undetermined' });

  expect(await nativeLocation.getPermission()).toBe('undetermined');
});
