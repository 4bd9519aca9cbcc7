import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Catalogue: undefined;
  Route: { modelId?: string } | undefined;
  Stations: undefined;
  Log: { month?: string } | undefined;
  MyCar: { vehicleId?: string } | undefined;
};

/** A form with `rejectedId` opens with the values of that rejected edit. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ModelDetail: { modelId: string };
  Compare: { modelIds: [string, string] };
  StationDetail: { stationId: string };
  SignIn: undefined;
  SetPassword: undefined;
  SessionForm: { sessionId?: string; stationId?: string; rejectedId?: string } | undefined;
  VehicleForm: { vehicleId?: string; rejectedId?: string } | undefined;
  BatteryHealth: { vehicleId: string };
  BatteryHealthForm: { vehicleId: string; entryId?: string; rejectedId?: string };
  ReminderForm: { vehicleId: string; reminderId?: string; rejectedId?: string };
  DrivingSettings: undefined;
  PendingEdits: undefined;
  About: undefined;
  Editor: undefined;
  EditorModelForm: { modelId?: string } | undefined;
  EditorTariffForm: { tariffId?: string; operator?: string } | undefined;
  EditorBannerForm: { bannerId?: string } | undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
