import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TabParamList } from '../navigation/types';
import { usePlatform } from '../platform/PlatformContext';
import type { Schemas } from '../services/api/types';
import { useLanguage } from '../stores/preferencesStore';
import { useBanners } from './data/useBanners';
import { useToast } from './useToast';

type BannerTarget = NonNullable<Schemas['Banner']['target']>;

export const BANNER_TARGET_TABS: Record<BannerTarget, keyof TabParamList> = {
  catalogue: 'Catalogue',
  route: 'Route',
  stations: 'Stations',
  log: 'Log',
  myCar: 'MyCar',
};

export interface HouseBanner {
  title: string;
  body: string;
  /** Null if the banner has no link, or promotes the tab that shows it. */
  openTarget: (() => void) | null;
}

export function useHouseBanner(): HouseBanner | null {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const navigation = useNavigation();
  const route = useRoute();
  const showToast = useToast();
  const language = useLanguage();
  const banner = useBanners().data?.find(({ active }) => active);
  if (!banner) {
    return null;
  }

  function createOpenAction({ target, linkUrl }: Schemas['Banner']): HouseBanner['openTarget'] {
    if (target && BANNER_TARGET_TABS[target] !== route.name) {
      return () => navigation.navigate('Tabs', { screen: BANNER_TARGET_TABS[target] });
    }
    if (linkUrl) {
      return () =>
        system.openUrl(linkUrl).catch(() => showToast(t('catalogue.ad.openFailed'), 'error'));
    }
    return null;
  }

  return {
    title: language === 'tr' ? banner.titleTr : banner.titleEn,
    body: language === 'tr' ? banner.bodyTr : banner.bodyEn,
    openTarget: createOpenAction(banner),
  };
}
