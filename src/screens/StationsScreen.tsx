import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../components/TabScreen';

export function StationsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Stations')}>{null}</TabScreen>;
}
