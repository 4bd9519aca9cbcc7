import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type PermissionResponse,
} from 'expo-location';

import type { LocationResult, LocationService, PermissionState } from '../location';

export const POSITION_TIMEOUT_MS = 10_000;

/** A cached fix within these bounds is used without waiting for a new one. */
const LAST_KNOWN_POSITION_LIMITS = { maxAge: 30_000, requiredAccuracy: 200 };

function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === PermissionStatus.DENIED) {
    return canAskAgain ? 'denied' : 'blocked';
  }
  return status === PermissionStatus.GRANTED ? 'granted' : 'undetermined';
}

/** getCurrentPositionAsync has no timeout option and can wait indefinitely indoors. */
function getPositionWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestLocation(): Promise<LocationResult> {
  if (!(await hasServicesEnabledAsync())) {
    return { status: 'servicesDisabled' };
  }
  const permission = toPermissionState(await requestForegroundPermissionsAsync());
  if (permission !== 'granted') {
    return { status: permission === 'blocked' ? 'blocked' : 'denied' };
  }
  const { coords } =
    (await getLastKnownPositionAsync(LAST_KNOWN_POSITION_LIMITS)) ??
    (await getPositionWithTimeout());
  return { status: 'located', coordinate: { lat: coords.latitude, lng: coords.longitude } };
}

export const nativeLocation: LocationService = {
  getPermission: async () => toPermissionState(await getForegroundPermissionsAsync()),
  getCurrentLocation: () => requestLocation().catch(() => ({ status: 'unavailable' })),
};
