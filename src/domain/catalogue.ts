import type { VehicleModel } from '../services/api/types';
import { foldText, matchesQuery } from '../utils/foldText';
import { formatModelName } from '../utils/vehicleModel';

/** Includes `minimumTry` and excludes `maximumTry`, so that each price is in one band. */
export interface PriceBand {
  minimumTry: number;
  maximumTry: number;
}

export const PRICE_BANDS: readonly PriceBand[] = [
  { minimumTry: 0, maximumTry: 1_500_000 },
  { minimumTry: 1_500_000, maximumTry: 2_000_000 },
  { minimumTry: 2_000_000, maximumTry: 2_500_000 },
  { minimumTry: 2_500_000, maximumTry: 4_000_000 },
  { minimumTry: 4_000_000, maximumTry: Infinity },
];

/** `SORT_ORDERS[0]` is the default order. */
export const SORT_ORDERS = [
  'priceAscending',
  'priceDescending',
  'range',
  'pricePerKm',
  'name',
] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface CatalogueFilter {
  query: string;
  make: string | null;
  priceBand: PriceBand | null;
}

export const EMPTY_FILTER: CatalogueFilter = { query: '', make: null, priceBand: null };

export function calculatePricePerKm(model: VehicleModel): number {
  return model.priceTry / model.wltpCombinedKm;
}

const SORT_KEYS: Record<SortOrder, (model: VehicleModel) => number> = {
  name: () => 0,
  priceAscending: (model) => model.priceTry,
  priceDescending: (model) => -model.priceTry,
  range: (model) => -model.wltpCombinedKm,
  pricePerKm: calculatePricePerKm,
};

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Equal values are ordered by folded name. */
export function sortModels(models: readonly VehicleModel[], order: SortOrder): VehicleModel[] {
  return models
    .map((model) => ({
      model,
      key: SORT_KEYS[order](model),
      name: foldText(formatModelName(model)),
    }))
    .sort((first, second) => first.key - second.key || compareText(first.name, second.name))
    .map(({ model }) => model);
}

export function isInPriceBand({ priceTry }: VehicleModel, band: PriceBand): boolean {
  return priceTry >= band.minimumTry && priceTry < band.maximumTry;
}

/** The `PRICE_BANDS` that contain at least one of `models`. */
export function listPriceBands(models: readonly VehicleModel[]): PriceBand[] {
  return PRICE_BANDS.filter((band) => models.some((model) => isInPriceBand(model, band)));
}

export function filterModels(
  models: readonly VehicleModel[],
  { query, make, priceBand }: CatalogueFilter,
): VehicleModel[] {
  return models.filter(
    (model) =>
      (priceBand === null || isInPriceBand(model, priceBand)) &&
      (make === null || foldText(model.make) === foldText(make)) &&
      matchesQuery(formatModelName(model), query),
  );
}

/** Each make once, in alphabetical order. Spellings with the same folded text are one make. */
export function listMakes(models: readonly VehicleModel[]): string[] {
  const makesByKey = new Map(models.map(({ make }) => [foldText(make), make]));
  return [...makesByKey]
    .sort(([firstKey], [secondKey]) => compareText(firstKey, secondKey))
    .map(([, make]) => make);
}
