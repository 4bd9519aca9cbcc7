import { hashKey, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { KeyValueStorage } from '../platform/storage';
import type { VehicleModel } from './api/types';
import { vehicleModelSchema } from './records/recordSchemas';
import { createCacheDocument } from './storage/cacheDocument';

const FORMAT_VERSION = 1;

export const VEHICLE_MODELS_QUERY_KEY = ['vehicleModels'] as const;

/** Loads the stored catalogue into `queryClient` as stale data, and stores each later read. */
export async function restoreCatalogue(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const document = createCacheDocument<VehicleModel[]>({
    storage,
    key: 'catalogue',
    version: FORMAT_VERSION,
    schema: z.array(vehicleModelSchema),
  });
  queryClient.setQueryDefaults(VEHICLE_MODELS_QUERY_KEY, { gcTime: Infinity });
  const storedModels = await document.read();
  if (storedModels) {
    queryClient.setQueryData(VEHICLE_MODELS_QUERY_KEY, storedModels, { updatedAt: 0 });
  }

  const queryHash = hashKey(VEHICLE_MODELS_QUERY_KEY);
  queryClient.getQueryCache().subscribe((event) => {
    const isSuccess = event.type === 'updated' && event.action.type === 'success';
    if (isSuccess && event.query.queryHash === queryHash) {
      void document.write(event.query.state.data);
    }
  });
}
