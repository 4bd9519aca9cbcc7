/** Keeps Expo's CLI from calling Expo's services, which no command of this project needs. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
