import { randomUUID } from 'node:crypto';

import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { CalendarEventDetails, CalendarService } from '../../src/platform/calendar';
import type { ConnectivityService } from '../../src/platform/connectivity';
import type { DatePickerProps } from '../../src/platform/datePicker';
import type { PhotoService } from '../../src/platform/photos';
import type { PlatformServices } from '../../src/platform/services';
import type { KeyValueStorage } from '../../src/platform/storage';
import { FakeMap } from './FakeMap';

export interface FakePlatform extends PlatformServices {
  calendar: CalendarService & { events: Map<string, CalendarEventDetails> };
  connectivity: ConnectivityService & { setOnline(isOnline: boolean): void };
  photos: PhotoService & { files: Map<string, Blob> };
}

export function createMemoryStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

function createFakeCalendar(): FakePlatform['calendar'] {
  const events = new Map<string, CalendarEventDetails>();
  return {
    events,
    hasPermission: async () => true,
    requestPermission: async () => true,
    async saveEvent(eventId, details) {
      const savedId = eventId !== null && events.has(eventId) ? eventId : randomUUID();
      events.set(savedId, details);
      return savedId;
    },
    deleteEvent: async (eventId) => void events.delete(eventId),
  };
}

function createFakeConnectivity(): FakePlatform['connectivity'] {
  const listeners = new Set<(isOnline: boolean) => void>();
  let currentState = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline) {
      currentState = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakePhotos(): FakePlatform['photos'] {
  const files = new Map<string, Blob>();
  const savePhoto: PhotoService['savePhoto'] = async (bytes) => {
    const photoId = randomUUID();
    files.set(photoId, new Blob([bytes], { type: 'image/jpeg' }));
    return photoId;
  };
  return {
    files,
    savePhoto,
    pickPhoto: async () => ({
      status: 'picked',
      photoId: await savePhoto(new Uint8Array([0xff, 0xd8, 0xff, 0xd9])),
    }),
    getPhotoUri: (photoId) => `file:///photos/${photoId}.jpg`,
    readPhoto: async (photoId) => files.get(photoId) ?? null,
    deletePhoto: async (photoId) => void files.delete(photoId),
  };
}

/** `fireEvent.changeText` on this field confirms a date. */
function FakeDatePicker({ onConfirm }: DatePickerProps): ReactElement {
  return <TextInput testID="date-picker-input" onChangeText={onConfirm} />;
}

/** An in-memory English phone in Kadıköy: online, with every permission and both navigation apps. */
export function createFakePlatform(): FakePlatform {
  return {
    calendar: createFakeCalendar(),
    connectivity: createFakeConnectivity(),
    DatePicker: FakeDatePicker,
    externalNavigation: { isInstalled: async () => true, openDirections: jest.fn(async () => {}) },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    location: {
      getPermission: async () => 'granted',
      getCurrentLocation: async () => ({
        status: 'located',
        coordinate: { lat: 40.9903, lng: 29.029 },
      }),
    },
    Map: FakeMap,
    photos: createFakePhotos(),
    secureStorage: createMemoryStorage(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareCsvFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    storage: createMemoryStorage(),
    system: {
      appVersion: '1.0.0',
      getLanguageCode: () => 'en',
      generateUuid: randomUUID,
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      setColorScheme: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
  };
}
