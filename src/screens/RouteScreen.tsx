import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../components/TabScreen';

export function RouteScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Route')}>{null}</TabScreen>;
}
