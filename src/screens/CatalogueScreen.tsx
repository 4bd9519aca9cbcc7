import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueFilters } from '../components/catalogue/CatalogueFilters';
import { CompareBar } from '../components/catalogue/CompareBar';
import { ModelList } from '../components/catalogue/ModelList';
import { Chip } from '../components/Chip';
import { TabScreen } from '../components/TabScreen';
import { useCatalogueScreen } from '../hooks/catalogue/useCatalogueScreen';
import { useCompareSelection } from '../hooks/catalogue/useCompareSelection';

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useCatalogueScreen();
  const selection = useCompareSelection(state.allModels);
  const canCompare = state.allModels.length > 1;

  return (
    <TabScreen
      isScrollable={false}
      title={t('common.tabs.Catalogue')}
      headerActions={
        (canCompare || selection.isActive) && (
          <Chip
            role="checkbox"
            label={t('catalogue.compare.title')}
            icon={selection.isActive ? 'close' : 'git-compare-outline'}
            isSelected={selection.isActive}
            onPress={selection.toggleMode}
          />
        )
      }
      headerContent={<CatalogueFilters state={state} />}
    >
      <ModelList state={state} selection={selection} />
      {selection.isActive && <CompareBar selection={selection} />}
    </TabScreen>
  );
}
