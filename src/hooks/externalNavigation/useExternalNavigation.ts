import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NAVIGATION_APPS, type NavigationApp } from '../../platform/externalNavigation';
import type { Coordinate } from '../../platform/location';
import { usePlatform } from '../../platform/PlatformContext';
import { useToast } from '../useToast';

export interface NavigationTarget extends Coordinate {
  name: string;
}

interface ExternalNavigation {
  /** Empty until the check has finished. */
  missingApps: NavigationApp[];
  openDirections(app: NavigationApp): void;
  shareLocation(): void;
}

/** `name` and an HTTPS link, which opens without a navigation app. */
function buildShareText({ name, lat, lng }: NavigationTarget): string {
  return `${name}\nhttps://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export function useExternalNavigation(target: NavigationTarget): ExternalNavigation {
  const { t } = useTranslation();
  const { externalNavigation, sharing } = usePlatform();
  const showToast = useToast();
  // Checked on each mount and return to the app, because the driver may just have installed one.
  const { data: missingApps = [] } = useQuery({
    queryKey: ['missingNavigationApps'],
    queryFn: async () => {
      const results = await Promise.all(
        NAVIGATION_APPS.map((app) => externalNavigation.isInstalled(app)),
      );
      return NAVIGATION_APPS.filter((_, index) => !results[index]);
    },
    networkMode: 'always',
    staleTime: 0,
  });

  return {
    missingApps,
    openDirections(app) {
      externalNavigation.openDirections(app, { lat: target.lat, lng: target.lng }).catch(() => {
        showToast(t('route.navigation.openFailed', { app: t(`route.navigation.${app}`) }), 'error');
      });
    },
    shareLocation() {
      sharing
        .shareText(buildShareText(target))
        .catch(() => showToast(t('route.navigation.shareFailed'), 'error'));
    },
  };
}
