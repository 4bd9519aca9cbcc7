import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../components/TabScreen';

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Log')}>{null}</TabScreen>;
}
