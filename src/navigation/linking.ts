import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Parameters that a path does not name are query parameters. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['elektrota://'],
  config: {
    // A linked screen opens above the tabs, so that its back button has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Catalogue: '',
          Route: 'route',
          Stations: 'stations',
          Log: 'log',
          MyCar: 'my-car',
        },
      },
      ModelDetail: 'models/:modelId',
      Compare: {
        path: 'compare/:modelIds',
        parse: { modelIds: (text: string) => text.split(',') },
        stringify: { modelIds: (modelIds: string[]) => modelIds.join(',') },
      },
      StationDetail: 'stations/:stationId',
      SignIn: 'sign-in',
      SetPassword: 'set-password',
      SessionForm: 'session-form',
      VehicleForm: 'vehicle-form',
      BatteryHealth: 'vehicles/:vehicleId/battery-health',
      BatteryHealthForm: 'vehicles/:vehicleId/battery-health-form',
      ReminderForm: 'vehicles/:vehicleId/reminder-form',
      DrivingSettings: 'driving-settings',
      PendingEdits: 'pending-edits',
      About: 'about',
      Editor: 'editor',
      EditorModelForm: 'editor/model-form',
      EditorTariffForm: 'editor/tariff-form',
      EditorBannerForm: 'editor/banner-form',
    },
  },
};
