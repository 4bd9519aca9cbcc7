import type { Coordinate } from './location';

export const NAVIGATION_APPS = ['googleMaps', 'yandexNavigation'] as const;

export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export interface ExternalNavigationService {
  /** Never rejects: a failed check resolves to false. */
  isInstalled(app: NavigationApp): Promise<boolean>;
  openDirections(app: NavigationApp, destination: Coordinate): Promise<void>;
}

/** The URL that starts driving guidance to `destination` in `app`. */
export function buildDirectionsUrl(
  app: NavigationApp,
  destination: Coordinate,
  operatingSystem: 'ios' | 'android',
): string {
  const lat = destination.lat.toFixed(6);
  const lng = destination.lng.toFixed(6);
  if (app === 'yandexNavigation') {
    return `yandexnavi://build_route_on_map?lat_to=${lat}&lon_to=${lng}`;
  }
  return operatingSystem === 'ios'
    ? `comgooglemaps://?daddr=${lat},${lng}&directionsmode=driving`
    : `google.navigation:q=${lat},${lng}&mode=d`;
}
