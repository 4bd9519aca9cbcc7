import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENT_LOCATION, PLAN_MODES } from '../../domain/tripInputs';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import type { ShownPlans } from '../../hooks/route/useTripPlans';
import { Button } from '../Button';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';
import { BatteryChart } from './BatteryChart';
import { CHART_HEIGHT } from './batteryChartGeometry';
import { ModeCards } from './ModeCards';
import { PlanAssumptions } from './PlanAssumptions';
import { PlanNotices } from './PlanNotices';
import { PlanSummary } from './PlanSummary';
import { StopTimeline } from './StopTimeline';

const SKELETON_HEIGHTS = { modeCard: 88, summary: 116 };

interface PlanDetailsProps {
  trip: RouteScreenState;
  shown: ShownPlans;
  onSelectStation(stationId: string): void;
  onOpenStationDetail(stationId: string): void;
}

export function PlanDetails({
  trip,
  shown,
  onSelectStation,
  onOpenStationDetail,
}: PlanDetailsProps): ReactElement {
  const { t } = useTranslation();
  const plan = shown.plans[shown.mode];
  return (
    <Column gap="xl">
      <Column gap="sm">
        <ModeCards plans={shown.plans} selectedMode={shown.mode} onSelect={trip.selectMode} />
        <PlanSummary plan={plan} />
        <PlanNotices trip={trip} shown={shown} onSelectStation={onSelectStation} />
      </Column>
      <BatteryChart plan={plan} />
      <StopTimeline
        plan={plan}
        inputs={trip.inputs}
        onSelectStop={onSelectStation}
        onOpenStationDetail={onOpenStationDetail}
      />
      <Column gap="md">
        {trip.inputs.destination !== CURRENT_LOCATION && (
          <Button
            variant="tinted"
            icon="locate"
            label={t('route.replan.action')}
            onPress={() => trip.setOverlay('replan')}
          />
        )}
        <PlanAssumptions plan={plan} />
      </Column>
    </Column>
  );
}

export function PlanDetailsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Row>
        {PLAN_MODES.map((mode) => (
          <Column key={mode} isFlexible>
            <Skeleton height={SKELETON_HEIGHTS.modeCard} />
          </Column>
        ))}
      </Row>
      <Skeleton height={SKELETON_HEIGHTS.summary} />
      <Skeleton width="50%" />
      <Skeleton height={CHART_HEIGHT} />
    </SkeletonGroup>
  );
}
