import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPlanStation, type RoutePlan, type RouteStop } from '../../domain/routePlan';
import { excludeOperator, excludeStation, type TripOptions } from '../../domain/tripInputs';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFormat } from '../../hooks/useFormat';
import { NavigationSheet } from '../externalNavigation/NavigationSheet';
import { IconTile } from '../IconTile';
import { MetricPanel } from '../MetricPanel';
import { Notice } from '../Notice';
import { OptionRow } from '../OptionRow';

interface StopSheetProps {
  trip: RouteScreenState;
  plan: RoutePlan | undefined;
  /** A stop, a stop's backup or the nearest charger. Null closes the sheet. */
  stationId: string | null;
  onSelectStation(stationId: string | null): void;
  onOpenStationDetail(stationId: string): void;
}

function StopFigures({ stop }: { stop: RouteStop }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatEnergy, formatPercent, formatPricePerKwh } = useFormat();
  const { formatCost } = useRouteText();
  const { priceTryPerKwh, costTry } = stop;
  return (
    <>
      <MetricPanel
        metrics={[
          {
            icon: 'battery-charging',
            label: t('route.stop.chargeTarget'),
            value: formatPercent(stop.chargeToPct),
            note: t('route.stop.arrival', { percent: formatPercent(stop.arrivePct) }),
          },
          {
            icon: 'time',
            label: t('route.stop.duration'),
            value: formatDuration(stop.chargeDurationMin),
            note: t('route.stop.energy', { energy: formatEnergy(stop.energyKwh) }),
          },
          {
            icon: 'wallet',
            label: t('route.summary.cost'),
            value: formatCost(costTry),
            note: priceTryPerKwh === null ? undefined : formatPricePerKwh(priceTryPerKwh),
            isMissing: costTry === null,
          },
        ]}
      />
      {stop.isResidential && (
        <Notice tone="warning" icon="lock-closed" message={t('route.stop.residentialMessage')} />
      )}
    </>
  );
}

function StopActions({
  trip,
  stop,
  onSelectStation,
}: StopSheetProps & { stop: RouteStop }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPower } = useFormat();
  const { backup, operator } = stop;
  const { options } = trip.inputs;

  function replanWithOptions(nextOptions: TripOptions): void {
    onSelectStation(null);
    trip.applyOptions(nextOptions);
  }

  return (
    <>
      {backup && (
        <OptionRow
          label={t('route.stop.backupTitle')}
          description={`${backup.name}\n${formatPower(backup.powerKw)} · ${formatDistance(backup.distanceKm)}`}
          leading={<IconTile icon="git-branch-outline" size="sm" tone="neutral" />}
          onPress={() => onSelectStation(backup.stationId)}
        />
      )}
      <OptionRow
        label={t('route.stop.excludeStation')}
        leading={<IconTile icon="close-circle-outline" size="sm" tone="error" />}
        onPress={() => replanWithOptions(excludeStation(options, stop))}
      />
      <OptionRow
        label={t('route.stop.excludeOperator', { operator })}
        leading={<IconTile icon="ban-outline" size="sm" tone="error" />}
        onPress={() => replanWithOptions(excludeOperator(options, operator))}
      />
    </>
  );
}

export function StopSheet(props: StopSheetProps): ReactElement {
  const { plan, stationId, onSelectStation, onOpenStationDetail } = props;
  const { formatStopEquipment } = useRouteText();
  const station = plan && findPlanStation(plan, stationId);
  const stop = plan?.stops.find((candidate) => candidate.stationId === stationId);
  return (
    <NavigationSheet
      target={station ?? null}
      subtitle={stop && formatStopEquipment(stop)}
      summary={stop && <StopFigures stop={stop} />}
      onOpenStationDetail={station && (() => onOpenStationDetail(station.stationId))}
      onClose={() => onSelectStation(null)}
    >
      {stop && <StopActions {...props} stop={stop} />}
    </NavigationSheet>
  );
}
