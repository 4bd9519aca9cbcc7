import { useQuery } from '@tanstack/react-query';

import type { Pair } from '../../domain/comparison';
import type { SelectedPlace } from '../../domain/places';
import type { RoutePlan } from '../../domain/routePlan';
import { buildRouteQuery } from '../../domain/routeQuery';
import { DEFAULT_TRIP_INPUTS } from '../../domain/tripInputs';
import { readData } from '../../services/api/client';
import { hasErrorCode } from '../../services/api/errors';
import type { VehicleModel } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useIsOnline } from '../data/useIsOnline';
import { useSettings } from '../data/useRecords';

export type TripComparisonState =
  | { status: 'loading' | 'offline' | 'routeNotFound' }
  | { status: 'error'; error: Error; retry(): void }
  | { status: 'ready'; plans: Pair<RoutePlan> };

/** Plans the fastest trip from `origin` to `destination` in each model, with the driver's settings. */
export function useTripComparison(
  [firstModel, secondModel]: Pair<VehicleModel>,
  origin: SelectedPlace,
  destination: SelectedPlace,
): TripComparisonState {
  const api = useApi();
  const isOnline = useIsOnline();
  const settings = useSettings();
  const trip = { from: origin, to: destination, startPct: DEFAULT_TRIP_INPUTS.startPct };

  function fetchPlan(modelId: string, signal: AbortSignal): Promise<RoutePlan> {
    const query = { ...buildRouteQuery({ ...trip, modelId }, settings), mode: 'fastest' as const };
    return readData(api.GET('/route', { params: { query }, signal }));
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['tripComparison', trip, settings, firstModel, secondModel],
    queryFn: ({ signal }) =>
      Promise.all([fetchPlan(firstModel.id, signal), fetchPlan(secondModel.id, signal)]),
  });

  if (data) {
    return { status: 'ready', plans: data };
  }
  if (!isOnline) {
    return { status: 'offline' };
  }
  if (!error || isFetching) {
    return { status: 'loading' };
  }
  return hasErrorCode(error, 'route_not_found')
    ? { status: 'routeNotFound' }
    : { status: 'error', error, retry: () => void refetch() };
}
