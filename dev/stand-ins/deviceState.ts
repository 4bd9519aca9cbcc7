import type { CalendarEventDetails } from '../../src/platform/calendar';
import type { NavigationApp } from '../../src/platform/externalNavigation';
import type { Coordinate, LocationResult, PermissionState } from '../../src/platform/location';

/** The simulated phone. Each field is stored as JSON in localStorage under `standIn.<field>`. */
export interface DeviceState {
  apiUrl: string;
  coordinate: Coordinate;
  locationPermission: PermissionState;
  /** The result of the next location request. */
  locationOutcome: LocationResult['status'];
  isCalendarAllowed: boolean;
  calendarEvents: Record<string, CalendarEventDetails>;
  installedNavigationApps: NavigationApp[];
  /** The phone's text size, read when the app starts. */
  fontScale: number;
  isOffline: boolean;
  mapUnavailable: boolean;
  openedUrls: string[];
  sharedTexts: string[];
}

const DEFAULT_STATE: DeviceState = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  // Kadıköy, İstanbul
  coordinate: { lat: 40.9903, lng: 29.029 },
  locationPermission: 'undetermined',
  locationOutcome: 'located',
  isCalendarAllowed: true,
  calendarEvents: {},
  installedNavigationApps: ['googleMaps'],
  fontScale: 1,
  isOffline: false,
  mapUnavailable: false,
  openedUrls: [],
  sharedTexts: [],
};

export function getDeviceStateKey(field: keyof DeviceState): string {
  return `standIn.${field}`;
}

export function parseDeviceState<Field extends keyof DeviceState>(
  field: Field,
  json: string | null,
): DeviceState[Field] {
  return json === null ? DEFAULT_STATE[field] : JSON.parse(json);
}

export function readDeviceState<Field extends keyof DeviceState>(field: Field): DeviceState[Field] {
  return parseDeviceState(field, localStorage.getItem(getDeviceStateKey(field)));
}

export function writeDeviceState<Field extends keyof DeviceState>(
  field: Field,
  value: DeviceState[Field],
): void {
  localStorage.setItem(getDeviceStateKey(field), JSON.stringify(value));
}
