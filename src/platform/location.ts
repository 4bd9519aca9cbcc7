export interface Coordinate {
  lat: number;
  lng: number;
}

/** `blocked` means that the system will not prompt again; only its settings can grant access. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type LocationFailure = 'denied' | 'blocked' | 'servicesDisabled' | 'unavailable';

export type LocationResult =
  { status: 'located'; coordinate: Coordinate } | { status: LocationFailure };

export interface LocationService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<PermissionState>;
  /** Prompts for permission if needed. Never rejects: a timeout or an error is `unavailable`. */
  getCurrentLocation(): Promise<LocationResult>;
}
