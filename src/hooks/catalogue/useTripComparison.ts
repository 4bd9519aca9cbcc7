import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Pair } from '../../domain/comparison';
import type { SelectedPlace } from '../../domain/places';
import type { RoutePlan } from '../../domain/routePlan';
import { buildRouteQuery } from '../../domain/routeQuery';
import { DEFAULT_TRIP_INPUTS } from '../../domain/tripInputs';
import { readData } from '../../services/api/client';
import type { VehicleModel } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useSettings } from '../data/useRecords';

/** Plans the fastest trip from `origin` to `destination` in each model, with the driver's settings. */
export function useTripComparison(
  [firstModel, secondModel]: Pair<VehicleModel>,
  origin: SelectedPlace,
  destination: SelectedPlace,
): UseQueryResult<Pair<RoutePlan>> {
  const api = useApi();
  const settings = useSettings();
  const trip = { from: origin, to: destination, startPct: DEFAULT_TRIP_INPUTS.startPct };

  function fetchPlan(modelId: string, signal: AbortSignal): Promise<RoutePlan> {
    const query = { ...buildRouteQuery({ ...trip, modelId }, settings), mode: 'fastest' as const };
    return readData(api.GET('/route', { params: { query }, signal }));
  }

  return useQuery({
    queryKey: ['tripComparison', trip, settings, firstModel, secondModel],
    queryFn: ({ signal }) =>
      Promise.all([fetchPlan(firstModel.id, signal), fetchPlan(secondModel.id, signal)]),
  });
}
