import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationOptions,
  type PermissionResponse,
} from 'expo-location';
import { Platform } from 'react-native';

import type { LocationResult, LocationService, PermissionState } from '../location';
import { ensurePermission } from './permissions';

export const POSITION_TIMEOUT_MS = 10_000;

/** A cached fix within these bounds is used without waiting for a new one. */
const LAST_KNOWN_POSITION_LIMITS = { maxAge: 30_000, requiredAccuracy: 200 };

// Android's accuracy dialog pauses the app, and Stations reads the position on each return, so a
// refusal would reopen it. Without the dialog, only high accuracy falls back to GPS.
const POSITION_OPTIONS: LocationOptions =
  Platform.OS === 'android'
    ? { accuracy: Accuracy.High, mayShowUserSettingsDialog: false }
    : { accuracy: Accuracy.Balanced };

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
    getCurrentPositionAsync(POSITION_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestLocation(): Promise<LocationResult> {
  if (!(await hasServicesEnabledAsync())) {
    return { status: 'servicesDisabled' };
  }
  const permission = toPermissionState(
    await ensurePermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  );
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
