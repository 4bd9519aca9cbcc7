import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENT_LOCATION, type EndpointRole } from '../../domain/tripInputs';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import { useRouteText } from '../../hooks/route/useRouteText';
import { Button } from '../Button';
import { ModelPickerSheet } from '../catalogue/ModelPickerSheet';
import { PlaceSearchModal } from '../places/PlaceSearchModal';
import { Sheet } from '../Sheet';
import { ChargeSlider } from './ChargeSlider';
import { OptionsSheet } from './OptionsSheet';

function EndpointSearch({
  trip,
  role,
}: {
  trip: RouteScreenState;
  role: EndpointRole;
}): ReactElement {
  const { t } = useTranslation();
  const otherEndpoint = role === 'origin' ? trip.inputs.destination : trip.inputs.origin;
  return (
    <PlaceSearchModal
      isOpen={trip.overlay === role}
      title={t(`route.form.${role}SearchTitle`)}
      onSelect={(place) => trip.setEndpoint(role, place)}
      onSelectCurrentLocation={
        otherEndpoint === CURRENT_LOCATION
          ? undefined
          : () => trip.setEndpoint(role, CURRENT_LOCATION)
      }
      onClose={() => trip.setOverlay(null)}
    />
  );
}

function ReplanForm({ trip }: { trip: RouteScreenState }): ReactElement {
  const { t } = useTranslation();
  const [chargePct, setChargePct] = useState(trip.inputs.startPct);
  return (
    <>
      <ChargeSlider
        label={t('route.replan.charge')}
        chargePct={chargePct}
        onChange={setChargePct}
      />
      <Button
        size="large"
        icon="locate"
        label={t('route.replan.submit')}
        onPress={() => {
          trip.setOverlay(null);
          trip.replanFromHere(chargePct);
        }}
      />
    </>
  );
}

/** The pickers and sheets that change the trip's inputs. */
export function RouteOverlays({ trip }: { trip: RouteScreenState }): ReactElement {
  const { t } = useTranslation();
  const { formatEndpoint } = useRouteText();
  const { overlay, inputs } = trip;
  const closeOverlay = (): void => trip.setOverlay(null);
  return (
    <>
      <EndpointSearch trip={trip} role="origin" />
      <EndpointSearch trip={trip} role="destination" />
      <ModelPickerSheet
        isOpen={overlay === 'model'}
        selectedModelId={trip.model?.id}
        onSelect={({ id }) => trip.selectModel(id)}
        onClose={closeOverlay}
      />
      <OptionsSheet
        isOpen={overlay === 'options'}
        appliedOptions={inputs.options}
        onApply={trip.applyOptions}
        onClose={closeOverlay}
      />
      <Sheet
        isOpen={overlay === 'replan'}
        title={t('route.replan.action')}
        subtitle={t('route.replan.message', { destination: formatEndpoint(inputs.destination) })}
        onClose={closeOverlay}
      >
        <ReplanForm trip={trip} />
      </Sheet>
    </>
  );
}
