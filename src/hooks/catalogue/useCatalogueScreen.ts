import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import {
  EMPTY_FILTER,
  filterModels,
  listMakes,
  listPriceBands,
  SORT_ORDERS,
  sortModels,
  type CatalogueFilter,
  type PriceBand,
  type SortOrder,
} from '../../domain/catalogue';
import type { VehicleModel } from '../../services/api/types';
import { refreshQuery } from '../data/refreshQuery';
import { useIsOnline } from '../data/useIsOnline';
import { useVehicleModels } from '../data/useVehicleModels';

const NO_MODELS: VehicleModel[] = [];

export interface CatalogueScreenState {
  modelsQuery: UseQueryResult<VehicleModel[]>;
  allModels: VehicleModel[];
  visibleModels: VehicleModel[];
  /** The models that match `filter` when its `priceBand` is ignored. */
  anyPriceModels: VehicleModel[];
  /** The models that match `filter` when its `make` is ignored. */
  anyMakeModels: VehicleModel[];
  makes: string[];
  priceBands: PriceBand[];
  /** The scale of the range bars, which filters do not change. */
  longestRangeKm: number;
  /** Null unless the list is a cached copy that could not be refreshed. */
  cacheReason: 'offline' | 'stale' | null;
  filter: CatalogueFilter;
  updateFilter(changes: Partial<CatalogueFilter>): void;
  sortOrder: SortOrder;
  setSortOrder(order: SortOrder): void;
  refresh(): Promise<void>;
}

export function useCatalogueScreen(): CatalogueScreenState {
  const modelsQuery = useVehicleModels();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sortOrder, setSortOrder] = useState<SortOrder>(SORT_ORDERS[0]);
  const allModels = modelsQuery.data ?? NO_MODELS;
  const sortedModels = useMemo(() => sortModels(allModels, sortOrder), [allModels, sortOrder]);
  const visibleModels = useMemo(() => filterModels(sortedModels, filter), [sortedModels, filter]);
  const anyPriceModels = useMemo(
    () => filterModels(allModels, { ...filter, priceBand: null }),
    [allModels, filter],
  );
  const anyMakeModels = useMemo(
    () => filterModels(allModels, { ...filter, make: null }),
    [allModels, filter],
  );
  const makes = useMemo(() => listMakes(allModels), [allModels]);
  const priceBands = useMemo(() => listPriceBands(allModels), [allModels]);

  function getCacheReason(): CatalogueScreenState['cacheReason'] {
    if (!modelsQuery.data) {
      return null;
    }
    if (!isOnline) {
      return 'offline';
    }
    return modelsQuery.isError ? 'stale' : null;
  }

  return {
    modelsQuery,
    allModels,
    visibleModels,
    anyPriceModels,
    anyMakeModels,
    makes,
    priceBands,
    longestRangeKm: Math.max(0, ...allModels.map((model) => model.wltpCombinedKm)),
    cacheReason: getCacheReason(),
    filter,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    sortOrder,
    setSortOrder,
    refresh: () => refreshQuery(modelsQuery),
  };
}
