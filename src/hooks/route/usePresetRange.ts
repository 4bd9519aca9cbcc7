import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Conditions } from '../../domain/tripInputs';
import { readData } from '../../services/api/client';
import { useApi } from '../data/useApi';
import { useSettings } from '../data/useRecords';

/** The level-road range in km. Undefined without a model, and until the server has responded. */
export function usePresetRange(
  modelId: string | undefined,
  conditions: Conditions | null,
): number | undefined {
  const api = useApi();
  const { rangeFactor } = useSettings();
  const query = { modelId: modelId ?? '', rangeFactor, ...conditions };
  const { data, isPaused, isPlaceholderData } = useQuery({
    queryKey: ['routeRange', query],
    queryFn: ({ signal }) => readData(api.GET('/route/range', { params: { query }, signal })),
    enabled: modelId !== undefined,
    placeholderData: keepPreviousData,
  });
  // Offline, the placeholder would go on showing the range of another car.
  const isOutdated = isPlaceholderData && (isPaused || modelId === undefined);
  return isOutdated ? undefined : data?.rangeKm;
}
