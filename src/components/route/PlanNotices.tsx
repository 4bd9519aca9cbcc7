import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { assessChargeRisk, type ConditionsBasis } from '../../domain/planSelection';
import { hasUnreachableLeg, isDestinationReachable } from '../../domain/routePlan';
import { countStationFilters } from '../../domain/tripInputs';
import { useSettings } from '../../hooks/data/useRecords';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import type { PlanView } from '../../hooks/route/useRouteView';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../Notice';

type NoticeAction = ComponentProps<typeof Notice>['action'];

interface PlanNoticesProps {
  trip: RouteScreenState;
  view: PlanView;
  onSelectStation(stationId: string): void;
}

function ConditionsNotice({ trip, view }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { arrivalReservePct } = useSettings();
  const plan = view.plans[view.mode];
  const preset = t(`route.conditions.${view.inputs.preset}`);
  // Another basis needs the plans of the latest submission, which a pending replan lacks.
  const createAction = (label: string, basis: ConditionsBasis): NoticeAction =>
    view.replan ? undefined : { label, onPress: () => trip.selectBasis(basis) };

  if (view.basis === 'expected') {
    const isComplete = !hasUnreachableLeg(plan);
    return (
      <Notice
        icon={isComplete ? 'shield-checkmark' : undefined}
        title={t('route.notices.switchedTitle')}
        message={
          isComplete && view.isRequestedPlanStranding
            ? t('route.notices.switchedMessage', { preset })
            : t('route.notices.expectedMessage')
        }
        action={createAction(t('route.notices.returnToPreset', { preset }), 'requested')}
      />
    );
  }

  const action = createAction(t('route.notices.useExpected'), 'expected');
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

function UnreachableNotice({ trip, view, onSelectStation }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const plan = view.plans[view.mode];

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
  const hasFilters = countStationFilters(view.inputs.options) > 0;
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

function DestinationChargerNotice({ trip, view }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const plan = view.plans[view.mode];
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
function FaultyStopNotice({ trip, view }: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const stop = trip.faultyStop;
  return stop ? (
    <Notice
      tone="error"
      title={t('route.notices.faultyStopTitle')}
      message={t('route.notices.faultyStopMessage', { name: stop.name })}
      action={view.replan ? undefined : { label: t('route.replan.submit'), onPress: trip.planTrip }}
    />
  ) : null;
}

/** Problems that make the plan unusable. They precede the summary, to be seen without scrolling. */
export function PlanErrors(props: PlanNoticesProps): ReactElement {
  return (
    <>
      <FaultyStopNotice {...props} />
      <UnreachableNotice {...props} />
    </>
  );
}

/** The plan's warnings, in descending severity. */
export function PlanNotices(props: PlanNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { mode } = props.view;
  const { preferredMode } = props.trip.inputs;
  return (
    <>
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
