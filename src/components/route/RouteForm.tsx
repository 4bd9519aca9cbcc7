import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useIsOnline } from '../../hooks/data/useIsOnline';
import type { RouteLayout } from '../../hooks/route/useRouteLayout';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { BottomPanel } from './BottomPanel';
import { ChargeSlider } from './ChargeSlider';
import { ConditionPresets } from './ConditionPresets';
import { EndpointFields } from './EndpointFields';
import { OptionsButton } from './OptionsButton';
import { VehicleField } from './VehicleField';

interface RouteFormProps {
  trip: RouteScreenState;
  layout: RouteLayout;
}

export function RouteForm({ trip, layout }: RouteFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const { inputs, setOverlay } = trip;
  const footer = (
    <Row>
      <Column isFlexible>
        <Button
          size={isCompact ? 'medium' : 'large'}
          icon="navigate"
          label={t('route.form.submit')}
          onPress={trip.planTrip}
        />
      </Column>
      <OptionsButton options={inputs.options} onPress={() => setOverlay('options')} />
    </Row>
  );
  return (
    <BottomPanel layout={layout} footer={footer} scrollViewRef={scrollViewRef}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('common.states.offlineTitle')}
          message={t('route.form.offline')}
        />
      )}
      <Column gap="sm">
        <EndpointFields inputs={inputs} onPress={setOverlay} onSwap={trip.swapEndpoints} />
        <VehicleField
          model={trip.model}
          isProfileCar={trip.isProfileCar}
          onPress={() => setOverlay('model')}
        />
      </Column>
      <Column>
        <ChargeSlider
          label={t('route.form.startCharge')}
          chargePct={inputs.startPct}
          onChange={(startPct) => trip.updateInputs({ startPct })}
        />
        <ConditionPresets
          trip={trip}
          onSteppersShown={() => scrollViewRef.current?.scrollToEnd()}
        />
      </Column>
    </BottomPanel>
  );
}
