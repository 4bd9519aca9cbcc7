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
    .sort((a, b) => b.stationCount - a.stationCount);
  const existingTariffs = tariffs
    .map((tariff) => ({
      operator: tariff.operator,
      stationCount: stationCounts.get(tariff.id) ?? 0,
      tariff,
    }))
    .sort(
      (a, b) =>
        Date.parse(a.tariff.updatedAt) - Date.parse(b.tariff.updatedAt) ||
        b.stationCount - a.stationCount,
    );
  return [...missingTariffs, ...existingTariffs];
}
