import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../StateViews';

export function NoResultsState({ onClear }: { onClear(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="search"
      title={t('catalogue.noResultsTitle')}
      message={t('catalogue.noResultsMessage')}
      action={{ label: t('catalogue.clearFilters'), variant: 'tinted', onPress: onClear }}
    />
  );
}
