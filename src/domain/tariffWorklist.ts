import type { Schemas } from '../services/api/types';

export interface TariffWorkItem {
  operator: string;
  stationCount: number;
  tariff: Schemas['Tariff'] | null;
}

/** Operators that have stations but no tariff, the largest first; then tariffs, the oldest first. */
export function buildTariffWorklist(
  tariffs: Schemas['Tariff'][],
  operators: Schemas['Operator'][],
): TariffWorkItem[] {
  const stationCounts = new Map(
    operators.map(({ tariffId, stationCount }) => [tariffId, stationCount]),
  );
  const missingTariffs = operators
    .filter(({ tariffId, stationCount }) => tariffId === null && stationCount > 0)
    .map(({ operator, stationCount }) => ({ operator, stationCount, tariff: null }))
    .sort((first, second) => second.stationCount - first.stationCount);
  const existingTariffs = tariffs
    .map((tariff) => ({
      operator: tariff.operator,
      stationCount: stationCounts.get(tariff.id) ?? 0,
      tariff,
    }))
    .sort(
      (first, second) =>
        Date.parse(first.tariff.updatedAt) - Date.parse(second.tariff.updatedAt) ||
        second.stationCount - first.stationCount,
    );
  return [...missingTariffs, ...existingTariffs];
}
