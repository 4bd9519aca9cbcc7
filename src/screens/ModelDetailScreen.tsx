import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { CatalogueFallback } from '../components/catalogue/CatalogueFallback';
import { ModelActions } from '../components/catalogue/ModelActions';
import { ModelHero } from '../components/catalogue/ModelHero';
import { ModelNotFoundState } from '../components/catalogue/ModelNotFoundState';
import { ModelSources } from '../components/catalogue/ModelSources';
import { ModelSpecs } from '../components/catalogue/ModelSpecs';
import { Screen } from '../components/Screen';
import { useVehicleModels } from '../hooks/data/useVehicleModels';
import type { StackScreenProps } from '../navigation/types';

export function ModelDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ModelDetail'>): ReactElement {
  const { t } = useTranslation();
  const { modelId } = route.params;
  const modelsQuery = useVehicleModels();
  const model = modelsQuery.data?.find(({ id }) => id === modelId);

  if (!model) {
    return (
      <Screen title={t('catalogue.detail.title')}>
        <CatalogueFallback query={modelsQuery}>
          <ModelNotFoundState />
        </CatalogueFallback>
      </Screen>
    );
  }
  return (
    <Screen title={t('catalogue.detail.title')} footer={<ModelActions model={model} />}>
      <ModelHero model={model} />
      <ModelSpecs model={model} />
      <Button
        variant="tinted"
        icon="navigate-outline"
        label={t('catalogue.detail.planTrip')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Route', params: { modelId } })}
      />
      {model.source ? <ModelSources source={model.source} /> : null}
    </Screen>
  );
}
