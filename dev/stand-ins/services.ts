import previewConfig from '../app.json';
import type { CalendarService } from '../../src/platform/calendar';
import type { ConnectivityService } from '../../src/platform/connectivity';
import { buildDirectionsUrl } from '../../src/platform/externalNavigation';
import type { LocationService } from '../../src/platform/location';
import type { PlatformServices } from '../../src/platform/services';
import type { SharingService } from '../../src/platform/sharing';
import type { KeyValueStorage } from '../../src/platform/storage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { readDeviceState, writeDeviceState } from './deviceState';
import { MapLibreMap } from './MapLibreMap';
import { browserPhotos } from './photos';

function createStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

async function recordOpenedUrl(url: string): Promise<void> {
  writeDeviceState('openedUrls', [...readDeviceState('openedUrls'), url]);
}

const calendar: CalendarService = {
  hasPermission: async () => readDeviceState('isCalendarAllowed'),
  requestPermission: async () => readDeviceState('isCalendarAllowed'),
  async saveEvent(eventId, details) {
    const events = readDeviceState('calendarEvents');
    const savedId = eventId !== null && eventId in events ? eventId : crypto.randomUUID();
    writeDeviceState('calendarEvents', { ...events, [savedId]: details });
    return savedId;
  },
  async deleteEvent(eventId) {
    const entries = Object.entries(readDeviceState('calendarEvents'));
    writeDeviceState(
      'calendarEvents',
      Object.fromEntries(entries.filter(([id]) => id !== eventId)),
    );
  },
};

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine && !readDeviceState('isOffline'));
    for (const eventType of ['online', 'offline', 'storage']) {
      window.addEventListener(eventType, notifyListener, { signal: controller.signal });
    }
    notifyListener();
    return () => controller.abort();
  },
};

const location: LocationService = {
  getPermission: async () => readDeviceState('locationPermission'),
  async getCurrentLocation() {
    const status = readDeviceState('locationOutcome');
    const isRefused = status === 'denied' || status === 'blocked';
    writeDeviceState('locationPermission', isRefused ? status : 'granted');
    return status === 'located'
      ? { status, coordinate: readDeviceState('coordinate') }
      : { status };
  },
};

const sharing: SharingService = {
  async shareText(message) {
    writeDeviceState('sharedTexts', [...readDeviceState('sharedTexts'), message]);
  },
  async shareCsvFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
  async deleteSharedFiles() {},
};

export const standInServices: PlatformServices = {
  calendar,
  connectivity,
  DatePicker: BrowserDatePicker,
  externalNavigation: {
    isInstalled: async (app) => readDeviceState('installedNavigationApps').includes(app),
    openDirections: (app, destination) =>
      recordOpenedUrl(buildDirectionsUrl(app, destination, 'ios')),
  },
  haptics: { playSelection() {}, playSuccess() {}, playError() {} },
  location,
  Map: MapLibreMap,
  photos: browserPhotos,
  secureStorage: createStorage('secure:'),
  sharing,
  storage: createStorage('app:'),
  system: {
    appVersion: previewConfig.expo.version,
    getLanguageCode: () => new Intl.Locale(navigator.language).language,
    generateUuid: () => crypto.randomUUID(),
    openSettings: () => recordOpenedUrl('app-settings:'),
    openUrl: recordOpenedUrl,
    setColorScheme() {},
    hideSplashScreen() {},
  },
};
