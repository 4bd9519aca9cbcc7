import type { ComponentType } from 'react';

import type { CalendarService } from './calendar';
import type { ConnectivityService } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { ExternalNavigationService } from './externalNavigation';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { MapProps } from './map';
import type { PhotoService } from './photos';
import type { SharingService } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { SystemService } from './system';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface PlatformServices {
  calendar: CalendarService;
  connectivity: ConnectivityService;
  DatePicker: ComponentType<DatePickerProps>;
  externalNavigation: ExternalNavigationService;
  haptics: HapticsService;
  location: LocationService;
  Map: ComponentType<MapProps>;
  photos: PhotoService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  storage: KeyValueStorage;
  system: SystemService;
}
