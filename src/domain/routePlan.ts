import type { Schemas } from '../services/api/types';
import type { PlanMode } from './tripInputs';

export type RoutePlan = Schemas['RoutePlan'];
export type RouteLeg = Schemas['RouteLeg'];
export type RouteStop = Schemas['RouteStop'];

/** The same trip planned in every mode. */
export type PlanSet = Record<PlanMode, RoutePlan>;

export function hasUnreachableLeg(plan: RoutePlan): boolean {
  return plan.legs.some((leg) => !leg.isReachable);
}

/** Whether the plan starts at or below the reserve, and every leg after the first is reachable. */
export function needsInitialChargeOnly({ nearestCharger, legs }: RoutePlan): boolean {
  return Boolean(nearestCharger) && legs.slice(1).every((leg) => leg.isReachable);
}

export function isDestinationReachable(plan: RoutePlan): boolean {
  return plan.legs.at(-1)?.isReachable ?? true;
}

export type ModeAdvantage =
  { kind: 'time'; savedMin: number } | { kind: 'cost'; savedTry: number } | { kind: 'knownCost' };

/** What `mode` gains over the standard plan on its own objective, or null if nothing comparable. */
export function calculateModeAdvantage(plans: PlanSet, mode: PlanMode): ModeAdvantage | null {
  const plan = plans[mode];
  // A plan with an unreachable leg omits the charging that this leg would need.
  if (hasUnreachableLeg(plan) || hasUnreachableLeg(plans.standard)) {
    return null;
  }
  if (mode === 'fastest') {
    const savedMin =
      Math.round(plans.standard.totalDurationMin) - Math.round(plan.totalDurationMin);
    return savedMin > 0 ? { kind: 'time', savedMin } : null;
  }
  if (mode === 'cheapest' && plan.costTry !== null) {
    const baselineTry = plans.standard.costTry;
    if (baselineTry === null) {
      return { kind: 'knownCost' };
    }
    const savedTry = Math.round(baselineTry) - Math.round(plan.costTry);
    return savedTry > 0 ? { kind: 'cost', savedTry } : null;
  }
  return null;
}

export type PlanStation = Pick<RouteStop, 'stationId' | 'name' | 'lat' | 'lng'>;

/** Searches the stops, their backups and the nearest charger. */
export function findPlanStation(
  plan: RoutePlan,
  stationId: string | null,
): PlanStation | undefined {
  const stations = [...plan.stops, ...plan.stops.map(({ backup }) => backup), plan.nearestCharger];
  return stations.find((station) => station?.stationId === stationId) ?? undefined;
}
