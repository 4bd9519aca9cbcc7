import { useTranslation } from 'react-i18next';

import type { RoutePlan, RouteStop } from '../../domain/routePlan';
import { CURRENT_LOCATION, type Endpoint } from '../../domain/tripInputs';
import { useFormat } from '../useFormat';

interface RouteText {
  formatEndpoint(endpoint: Endpoint | null): string;
  /** Whole lira, because the figure is an estimate. */
  formatCost(costTry: number | null): string;
  /** `₺1.240+` if only some of the stops have a tariff. */
  formatPlanCost(plan: RoutePlan): string;
  formatStopCount(plan: RoutePlan): string;
  /** `%14 → %80` */
  formatChargeSpan(stop: RouteStop): string;
  /** `ZES · 180 kW · 4 CCS soket` */
  formatStopEquipment(stop: RouteStop): string;
  formatTemperature(temperatureC: number): string;
}

export function useRouteText(): RouteText {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent, formatPower } = useFormat();

  function formatCost(costTry: number | null): string {
    return costTry === null ? t('route.summary.unknownCost') : formatMoney(Math.round(costTry));
  }

  function formatPlanCost({ costTry, stops }: RoutePlan): string {
    const pricedCostTry = stops.reduce((sum, stop) => sum + (stop.costTry ?? 0), 0);
    return costTry === null && pricedCostTry > 0
      ? t('route.summary.partialCost', { amount: formatCost(pricedCostTry) })
      : formatCost(costTry);
  }

  return {
    formatEndpoint: (endpoint) =>
      endpoint === CURRENT_LOCATION
        ? t('route.placeSearch.currentLocation')
        : (endpoint?.name ?? ''),
    formatCost,
    formatPlanCost,
    formatStopCount: ({ stops }) =>
      stops.length === 0
        ? t('route.summary.noStops')
        : t('route.summary.stopCount', { count: stops.length }),
    formatChargeSpan: ({ arrivePct, chargeToPct }) =>
      t('route.timeline.chargeSpan', {
        from: formatPercent(arrivePct),
        to: formatPercent(chargeToPct),
      }),
    formatStopEquipment: ({ operator, powerKw, socketCount }) =>
      [operator, formatPower(powerKw), t('route.timeline.sockets', { count: socketCount })].join(
        ' · ',
      ),
    formatTemperature: (temperatureC) =>
      t('route.conditions.temperatureValue', { value: formatNumber(temperatureC) }),
  };
}
