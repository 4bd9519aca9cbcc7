import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { assessChargeRisk } from '../../domain/planSelection';
import { hasUnreachableLeg, isDestinationReachable } from '../../domain/routePlan';
import { countStationFilters } from '../../domain/tripInputs';
import { useSettings } from '../../hooks/data/useRecords';
import { useFaultyStop } from '../../hooks/route/useFaultyStop';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import type { ShownPlans } from '../../hooks/route/useTripPlans';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../Notice';

interface PlanNoticesProps {
  trip: RouteScreenState;
  shown: ShownPlans;
  onSelectStation(stationId: string): void;
}

function ConditionsNotice({ trip, shown }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { arrivalReservePct } = useSettings();
  const plan = shown.plans[shown.mode];
  const preset = t(`route.conditions.${trip.inputs.preset}`);

  if (shown.basis === 'expected') {
    return (
      <Notice
        icon="shield-checkmark"
        title={t('route.notices.switchedTitle')}
        message={
          shown.isRequestedPlanStranding
            ? t('route.notices.switchedMessage', { preset })
            : t('route.notices.expectedMessage')
        }
        action={{
          label: t('route.notices.returnToPreset', { preset }),
          onPress: () => trip.selectBasis('requested'),
        }}
      />
    );
  }

  const action = {
    label: t('route.notices.useExpected'),
    onPress: () => trip.selectBasis('expected'),
  };
  switch (assessChargeRisk(plan, arrivalReservePct)) {
    case 'none':
      return null;
    case 'stranded':
      return (
        <Notice
          tone="error"
          title={t('route.notices.strandedTitle')}
          message={t('route.notices.strandedMessage')}
          action={action}
        />
      );
    case 'belowReserve':
      return (
        <Notice
          tone="warning"
          title={t('route.notices.belowReserveTitle', {
            percent: formatPercent(Math.floor(plan.expectedLowestPct)),
          })}
          message={t('route.notices.belowReserveMessage', {
            reserve: formatPercent(arrivalReservePct),
          })}
          action={action}
        />
      );
  }
}

function UnreachableNotice({
  trip,
  shown,
  onSelectStation,
}: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const plan = shown.plans[shown.mode];

  if (plan.nearestCharger) {
    const { stationId, name, distanceKm } = plan.nearestCharger;
    return (
      <Notice
        tone="error"
        icon="battery-dead"
        title={t('route.notices.nearestChargerTitle')}
        message={t('route.notices.nearestChargerMessage', {
          name,
          distance: formatDistance(distanceKm),
        })}
        action={{ label: t('route.navigation.start'), onPress: () => onSelectStation(stationId) }}
      />
    );
  }
  if (!hasUnreachableLeg(plan)) {
    return null;
  }
  const hasFilters = countStationFilters(trip.inputs.options) > 0;
  return (
    <Notice
      tone="error"
      title={t('route.notices.unreachableTitle')}
      message={t(`route.notices.${hasFilters ? 'unreachableWithOptions' : 'unreachable'}Message`)}
      action={
        hasFilters
          ? { label: t('route.notices.changeOptions'), onPress: () => trip.setOverlay('options') }
          : undefined
      }
    />
  );
}

function DestinationChargerNotice({ trip, shown }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const plan = shown.plans[shown.mode];
  const charger = plan.destinationCharger;
  if (!charger || charger.isReachable || !isDestinationReachable(plan)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('route.notices.destinationChargerTitle')}
      message={t('route.notices.destinationChargerMessage', {
        name: charger.name,
        distance: formatDistance(charger.distanceKm),
      })}
      action={{
        label: t('route.notices.raiseArrivalCharge'),
        onPress: () => trip.setOverlay('options'),
      }}
    />
  );
}

/** The plan does not change by itself, because the driver may already be following it. */
function FaultyStopNotice({ trip, shown }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const stop = useFaultyStop(shown.plans[shown.mode].stops);
  return stop ? (
    <Notice
      tone="error"
      title={t('route.notices.faultyStopTitle')}
      message={t('route.notices.faultyStopMessage', { name: stop.name })}
      action={{ label: t('route.replan.submit'), onPress: trip.planTrip }}
    />
  ) : null;
}

/** Everything that the driver must know before trusting the plan, most urgent first. */
export function PlanNotices(props: PlanNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { mode } = props.shown;
  const { preferredMode } = props.trip.inputs;
  return (
    <>
      <FaultyStopNotice {...props} />
      <UnreachableNotice {...props} />
      <ConditionsNotice {...props} />
      <DestinationChargerNotice {...props} />
      {mode !== preferredMode && (
        <Notice
          title={t('route.notices.modeFallbackTitle', { mode: t(`route.modes.${mode}`) })}
          message={t('route.notices.modeFallbackMessage', {
            preferredMode: t(`route.modes.${preferredMode}`),
          })}
        />
      )}
    </>
  );
}
