import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  assessChargeRisk,
  type ConditionsBasis,
  isStranding,
  type PlanChoice,
  selectBasis,
  selectMode,
} from '../../domain/planSelection';
import type { PlanSet, RoutePlan } from '../../domain/routePlan';
import type { RouteQuery } from '../../domain/routeQuery';
import { type Conditions, PLAN_MODES, type PlanMode } from '../../domain/tripInputs';
import { readData } from '../../services/api/client';
import { ConnectionError, hasErrorCode } from '../../services/api/errors';
import { useApi } from '../data/useApi';
import { useSettings } from '../data/useRecords';

export interface ShownPlans {
  status: 'ready';
  /** The `submissionId` of the request that returned `plans`. */
  submissionId: number;
  /** All three modes share `basis`, so that their figures are comparable. */
  plans: PlanSet;
  mode: PlanMode;
  basis: ConditionsBasis;
  /** Whether the plan for the requested conditions would run out of charge. */
  isRequestedPlanStranding: boolean;
}

export type MissingPlans =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'notFound' }
  | { status: 'error'; error: Error };

export interface PlanRequest {
  /** Part of the query key, so that each submission refetches with the current status reports. */
  submissionId: number;
  query: RouteQuery;
  conditions: Conditions | null;
}

/** Fetches nothing while `queries` is undefined. */
function usePlanSet(
  submissionId: number | undefined,
  queries: Record<PlanMode, RouteQuery> | undefined,
): UseQueryResult<PlanSet> {
  const api = useApi();
  return useQuery({
    queryKey: ['routePlans', submissionId, queries],
    queryFn: queries
      ? async ({ signal }) => {
          const fetchPlan = (mode: PlanMode): Promise<RoutePlan> =>
            readData(api.GET('/route', { params: { query: { ...queries[mode], mode } }, signal }));
          const [standard, fastest, cheapest] = await Promise.all([
            fetchPlan('standard'),
            fetchPlan('fastest'),
            fetchPlan('cheapest'),
          ]);
          return { standard, fastest, cheapest };
        }
      : skipToken,
    // No refetch on focus: the plan must be the same when the driver returns from a navigation app.
    staleTime: Infinity,
    gcTime: 0,
  });
}

function buildModeQueries(
  query: RouteQuery,
  getConditions: (mode: PlanMode) => Conditions | null,
): Record<PlanMode, RouteQuery> {
  return {
    standard: { ...query, ...getConditions('standard') },
    fastest: { ...query, ...getConditions('fastest') },
    cheapest: { ...query, ...getConditions('cheapest') },
  };
}

function describeMissingPlans({ error, fetchStatus }: UseQueryResult<PlanSet>): MissingPlans {
  if (fetchStatus === 'paused') {
    return { status: 'offline' };
  }
  if (!error || fetchStatus === 'fetching') {
    return { status: 'loading' };
  }
  if (hasErrorCode(error, 'route_not_found')) {
    return { status: 'notFound' };
  }
  return error instanceof ConnectionError ? { status: 'offline' } : { status: 'error', error };
}

/** Plans `request` in every mode, and again for the expected conditions if any plan is at risk. */
export function useTripPlans(
  request: PlanRequest | undefined,
  choice: PlanChoice,
): ShownPlans | MissingPlans {
  const { arrivalReservePct } = useSettings();
  const requestedResult = usePlanSet(
    request?.submissionId,
    request && buildModeQueries(request.query, () => request.conditions),
  );
  const requestedPlans = requestedResult.data;
  const basis = requestedPlans ? selectBasis(requestedPlans, choice) : 'requested';
  const isAnyPlanAtRisk = PLAN_MODES.some(
    (mode) =>
      requestedPlans && assessChargeRisk(requestedPlans[mode], arrivalReservePct) !== 'none',
  );
  const expectedResult = usePlanSet(
    request?.submissionId,
    request && requestedPlans && (isAnyPlanAtRisk || basis === 'expected')
      ? buildModeQueries(request.query, (mode) => requestedPlans[mode].expectedConditions)
      : undefined,
  );

  const shownResult = basis === 'expected' ? expectedResult : requestedResult;
  if (!request || !requestedPlans || !shownResult.data) {
    return describeMissingPlans(shownResult);
  }
  const mode = selectMode(shownResult.data, choice);
  return {
    status: 'ready',
    submissionId: request.submissionId,
    plans: shownResult.data,
    mode,
    basis,
    isRequestedPlanStranding: isStranding(requestedPlans[mode]),
  };
}
