import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENT_LOCATION } from '../../domain/tripInputs';
import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import type { PendingStatus } from '../../hooks/route/useRouteView';
import type { LocationFailure } from '../../platform/location';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../Button';
import { Column, Row } from '../Stack';
import { EmptyState, ErrorState, OfflineState } from '../StateViews';

function LocationFailureState({
  trip,
  failure,
}: {
  trip: RouteScreenState;
  failure: LocationFailure;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const role = trip.inputs.origin === CURRENT_LOCATION ? 'origin' : 'destination';
  return (
    <Column gap="xs">
      <EmptyState
        isCompact
        drawing="location"
        title={t(`route.states.location.${failure}.title`)}
        message={t(`route.states.location.${failure}.message`)}
        action={{
          label: t('route.states.typeOrigin'),
          icon: 'search',
          onPress: () => trip.setOverlay(role),
        }}
      />
      <Row justify="center" canWrap>
        {failure === 'blocked' && (
          <Button
            variant="text"
            label={t('route.states.openSettings')}
            onPress={() => void system.openSettings()}
          />
        )}
        <Button variant="text" label={t('common.retry')} onPress={trip.planTrip} />
      </Row>
    </Column>
  );
}

interface RouteFailureProps {
  trip: RouteScreenState;
  view: Exclude<PendingStatus, { status: 'loading' }>;
}

export function RouteFailure({ trip, view }: RouteFailureProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  switch (view.status) {
    case 'locationFailure':
      return <LocationFailureState trip={trip} failure={view.failure} />;
    case 'offline':
      return <OfflineState isCompact onRetry={trip.planTrip} />;
    case 'error':
      return <ErrorState isCompact message={getErrorMessage(view.error)} onRetry={trip.planTrip} />;
    case 'notFound':
      return (
        <EmptyState
          isCompact
          drawing="route"
          title={t('route.states.notFoundTitle')}
          message={t('route.states.notFoundMessage')}
          action={{
            label: t('route.states.changePlaces'),
            icon: 'create-outline',
            onPress: trip.editTrip,
          }}
        />
      );
  }
}
