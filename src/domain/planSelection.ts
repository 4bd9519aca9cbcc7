/** Selects the plan to show. The default selection avoids a plan with `expectedLowestPct` < 0. */
import { hasUnreachableLeg, type PlanSet, type RoutePlan } from './routePlan';
import { PLAN_MODES, type PlanMode } from './tripInputs';

/** `requested` is the form's preset; `expected` is usual speeds, hills and the month's weather. */
export type ConditionsBasis = 'requested' | 'expected';

export interface PlanChoice {
  preferredMode: PlanMode;
  /** True once the driver has tapped a mode for this trip, which disables the fallback. */
  isModePinned: boolean;
  /** Null until the driver has chosen a basis for this trip. */
  pinnedBasis: ConditionsBasis | null;
}

export type ChargeRisk = 'none' | 'belowReserve' | 'stranded';

/** The preferred mode, unless it has an unreachable leg and another mode has none. */
export function selectMode(plans: PlanSet, choice: PlanChoice): PlanMode {
  const { preferredMode, isModePinned } = choice;
  if (isModePinned || !hasUnreachableLeg(plans[preferredMode])) {
    return preferredMode;
  }
  return PLAN_MODES.find((mode) => !hasUnreachableLeg(plans[mode])) ?? preferredMode;
}

export function isStranding(plan: RoutePlan): boolean {
  return plan.expectedLowestPct < 0;
}

/** Expected conditions replace the requested ones when the plan to be shown would strand. */
export function selectBasis(requestedPlans: PlanSet, choice: PlanChoice): ConditionsBasis {
  if (choice.pinnedBasis) {
    return choice.pinnedBasis;
  }
  const plan = requestedPlans[selectMode(requestedPlans, choice)];
  return isStranding(plan) ? 'expected' : 'requested';
}

export function assessChargeRisk(plan: RoutePlan, reservePct: number): ChargeRisk {
  if (isStranding(plan)) {
    return 'stranded';
  }
  // A trip that starts at or below the reserve has its own notice, and replanning cannot help it.
  const startsAboveReserve = plan.nearestCharger === null;
  return startsAboveReserve && plan.expectedLowestPct < reservePct ? 'belowReserve' : 'none';
}
