import { Linking, Platform } from 'react-native';

import { buildDirectionsUrl, type ExternalNavigationService } from '../externalNavigation';

const OPERATING_SYSTEM = Platform.OS === 'ios' ? 'ios' : 'android';

export const nativeExternalNavigation: ExternalNavigationService = {
  isInstalled: (app) =>
    Linking.canOpenURL(buildDirectionsUrl(app, { lat: 0, lng: 0 }, OPERATING_SYSTEM)).catch(
      () => false,
    ),
  openDirections: (app, destination) =>
    Linking.openURL(buildDirectionsUrl(app, destination, OPERATING_SYSTEM)),
};
