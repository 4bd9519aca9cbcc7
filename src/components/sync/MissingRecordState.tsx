import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../StateViews';

export function MissingRecordState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      drawing="search"
      title={t('sync.missingTitle')}
      message={t('sync.missingMessage')}
      action={{ label: t('sync.missingAction'), onPress: () => navigation.goBack() }}
    />
  );
}
