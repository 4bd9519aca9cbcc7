import type { VehicleModel } from '../services/api/types';

export type Pair<Value> = readonly [Value, Value];

export const COMPARED_FIGURES = [
  'priceTry',
  'wltpCombinedKm',
  'wltpCityKm',
  'batteryKwh',
  'accel0to100S',
  'dcChargeMin',
  'dcMaxKw',
] as const;

export type Figure = (typeof COMPARED_FIGURES)[number];

const LOWER_IS_BETTER: readonly Figure[] = ['priceTry', 'accel0to100S', 'dcChargeMin'];

export type Outcome =
  | { kind: 'ranked'; winnerIndex: 0 | 1; difference: number }
  | { kind: 'equal' | 'missingValue' | 'differentWindows' };

export interface Comparison {
  values: Pair<number | null>;
  outcome: Outcome;
}

export function compareValues(values: Pair<number | null>, better: 'lower' | 'higher'): Comparison {
  const [first, second] = values;
  if (first === null || second === null) {
    return { values, outcome: { kind: 'missingValue' } };
  }
  // Figures have at most two decimal places; rounding removes binary floating-point error.
  const difference = Math.round(Math.abs(first - second) * 100) / 100;
  if (difference === 0) {
    return { values, outcome: { kind: 'equal' } };
  }
  const isFirstBetter = better === 'lower' ? first < second : first > second;
  return { values, outcome: { kind: 'ranked', winnerIndex: isFirstBetter ? 0 : 1, difference } };
}

export function compareFigure([first, second]: Pair<VehicleModel>, figure: Figure): Comparison {
  const comparison = compareValues(
    [first[figure], second[figure]],
    LOWER_IS_BETTER.includes(figure) ? 'lower' : 'higher',
  );
  const hasDifferentWindows =
    figure === 'dcChargeMin' &&
    comparison.outcome.kind !== 'missingValue' &&
    first.dcChargeFromPct !== second.dcChargeFromPct;
  return hasDifferentWindows
    ? { ...comparison, outcome: { kind: 'differentWindows' } }
    : comparison;
}

export function mapPair<Value, Result>(
  [first, second]: Pair<Value>,
  transform: (value: Value) => Result,
): Pair<Result> {
  return [transform(first), transform(second)];
}
