import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Logo } from '../components/illustrations/Logo';
import { Screen } from '../components/Screen';
import { SettingsGroup } from '../components/SettingsGroup';
import { SettingsRow } from '../components/SettingsRow';
import { Column } from '../components/Stack';
import { usePlatform } from '../platform/PlatformContext';

const LOGO_SIZE = 72;

const CREDITS = [
  { key: 'roads', icon: 'git-network-outline' },
  { key: 'places', icon: 'location-outline' },
  { key: 'stations', icon: 'flash-outline' },
  { key: 'terrain', icon: 'trending-up-outline' },
  { key: 'map', icon: 'map-outline' },
  { key: 'catalogue', icon: 'grid-outline' },
  { key: 'typeApprovals', icon: 'ribbon-outline' },
  { key: 'vehicleDatabases', icon: 'server-outline' },
  { key: 'tariffs', icon: 'pricetag-outline' },
] as const;

const PRIVACY_TOPICS = [
  { key: 'account', icon: 'person-outline' },
  { key: 'reports', icon: 'chatbubble-outline' },
  { key: 'location', icon: 'navigate-outline' },
  { key: 'phone', icon: 'phone-portrait-outline' },
  { key: 'advertising', icon: 'megaphone-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = usePlatform();
  return (
    <Screen title={t('about.title')}>
      <Column gap="sm" align="center">
        <Logo size={LOGO_SIZE} />
        <AppText variant="figure">{t('common.appName')}</AppText>
        <AppText color="muted" align="center">
          {t('about.tagline')}
        </AppText>
        <Badge label={t('about.version', { version: system.appVersion })} />
      </Column>
      <SettingsGroup title={t('about.creditsTitle')}>
        {CREDITS.map(({ key, icon }) => (
          <SettingsRow
            key={key}
            isParagraph
            icon={icon}
            tone="success"
            title={t(`about.credits.${key}.title`)}
            subtitle={t(`about.credits.${key}.text`)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('about.privacyTitle')}>
        {PRIVACY_TOPICS.map(({ key, icon }) => (
          <SettingsRow
            key={key}
            isParagraph
            icon={icon}
            tone="info"
            title={t(`about.privacy.${key}.title`)}
            subtitle={t(`about.privacy.${key}.text`)}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
