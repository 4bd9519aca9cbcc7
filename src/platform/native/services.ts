import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformServices } from '../services';
import { nativeCalendar } from './calendar';
import { nativeConnectivity } from './connectivity';
import { nativeExternalNavigation } from './externalNavigation';
import { nativeHaptics } from './haptics';
import { nativeLocation } from './location';
import { createMapboxMap } from './MapboxMap';
import { NativeDatePicker } from './NativeDatePicker';
import { nativePhotos } from './photos';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';
import { nativeSystem } from './system';

export const nativeServices: PlatformServices = {
  calendar: nativeCalendar,
  connectivity: nativeConnectivity,
  DatePicker: NativeDatePicker,
  externalNavigation: nativeExternalNavigation,
  haptics: nativeHaptics,
  location: nativeLocation,
  Map: createMapboxMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  photos: nativePhotos,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
  storage: AsyncStorage,
  system: nativeSystem,
};
