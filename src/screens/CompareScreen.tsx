import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueFallback } from '../components/catalogue/CatalogueFallback';
import { ModelNotFoundState } from '../components/catalogue/ModelNotFoundState';
import { CompareHeads } from '../components/compare/CompareHeads';
import { FigureComparison } from '../components/compare/FigureComparison';
import { TripComparison } from '../components/compare/TripComparison';
import { Screen } from '../components/Screen';
import { useVehicleModels } from '../hooks/data/useVehicleModels';
import type { StackScreenProps } from '../navigation/types';

export function CompareScreen({ route, navigation }: StackScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const modelsQuery = useVehicleModels();
  const [first, second] = route.params.modelIds.map((modelId) =>
    modelsQuery.data?.find(({ id }) => id === modelId),
  );

  if (!first || !second) {
    return (
      <Screen title={t('catalogue.compare.title')}>
        <CatalogueFallback query={modelsQuery}>
          <ModelNotFoundState />
        </CatalogueFallback>
      </Screen>
    );
  }
  const models = [first, second] as const;
  return (
    <Screen
      title={t('catalogue.compare.title')}
      headerContent={
        <CompareHeads models={models} onChange={(modelIds) => navigation.setParams({ modelIds })} />
      }
    >
      <FigureComparison models={models} />
      <TripComparison models={models} />
    </Screen>
  );
}
