import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENT_LOCATION, PLAN_MODES } from '../../domain/tripInputs';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import type { PlanView } from '../../hooks/route/useRouteView';
import { Button } from '../Button';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';
import { BatteryChart } from './BatteryChart';
import { CHART_HEIGHT } from './batteryChartGeometry';
import { ModeCards } from './ModeCards';
import { PlanAssumptions } from './PlanAssumptions';
import { PlanErrors, PlanNotices } from './PlanNotices';
import { PlanSummary } from './PlanSummary';
import { ReplanNotice } from './ReplanNotice';
import { StopTimeline } from './StopTimeline';

const SKELETON_HEIGHTS = { modeCard: 88, summary: 116 };

interface PlanDetailsProps {
  trip: RouteScreenState;
  view: PlanView;
  onSelectStation(stationId: string): void;
  onOpenStationDetail(stationId: string): void;
}

export function PlanDetails({
  trip,
  view,
  onSelectStation,
  onOpenStationDetail,
}: PlanDetailsProps): ReactElement {
  const { t } = useTranslation();
  const plan = view.plans[view.mode];
  return (
    <Column gap="xl">
      <Column gap="sm">
        {view.replan && <ReplanNotice replan={view.replan} onRetry={trip.planTrip} />}
        <ModeCards plans={view.plans} selectedMode={view.mode} onSelect={trip.selectMode} />
        <PlanErrors trip={trip} view={view} onSelectStation={onSelectStation} />
        <PlanSummary plan={plan} />
        <PlanNotices trip={trip} view={view} onSelectStation={onSelectStation} />
      </Column>
      <BatteryChart plan={plan} />
      <StopTimeline
        plan={plan}
        inputs={view.inputs}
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
