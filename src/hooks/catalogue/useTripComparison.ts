import { useQuery } from '@tanstack/react-query';

import type { Pair } from '../../domain/comparison';
import type { SelectedPlace } from '../../domain/places';
import type { RoutePlan } from '../../domain/routePlan';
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
  const { rangeFactor, arrivalReservePct, chargeToPct } = useSettings();
  const trip = {
    from: `${origin.lat},${origin.lng}`,
    to: `${destination.lat},${destination.lng}`,
    mode: 'fastest',
    startPct: DEFAULT_TRIP_INPUTS.startPct,
    rangeFactor,
    arrivalReservePct,
    chargeToPct,
  } as const;

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['tripComparison', trip, firstModel, secondModel],
    queryFn: ({ signal }) => {
      const fetchPlan = (modelId: string): Promise<RoutePlan> =>
        readData(api.GET('/route', { params: { query: { ...trip, modelId } }, signal }));
      return Promise.all([fetchPlan(firstModel.id), fetchPlan(secondModel.id)]);
    },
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
