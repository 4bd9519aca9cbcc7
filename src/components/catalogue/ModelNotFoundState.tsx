import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../StateViews';

export function ModelNotFoundState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      drawing="car"
      title={t('catalogue.detail.notFoundTitle')}
      message={t('catalogue.detail.notFoundMessage')}
      action={{
        label: t('catalogue.detail.openCatalogue'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Catalogue' }, { pop: true }),
      }}
    />
  );
}
