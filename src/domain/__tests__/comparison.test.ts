import { buildVehicleModel } from '../../../dev/testing/recordBuilders';
import type { VehicleModel } from '../../services/api/types';
import { compareFigure, type Figure, type Outcome } from '../comparison';

function getOutcome(
  figure: Figure,
  first: Partial<VehicleModel>,
  second: Partial<VehicleModel>,
): Outcome {
  return compareFigure([buildVehicleModel(first), buildVehicleModel(second)], figure).outcome;
}

describe('compareFigure', () => {
  it.each(['wltpCombinedKm', 'wltpCityKm', 'batteryKwh', 'dcMaxKw'] as const)(
    'prefers the higher %s',
    (figure) => {
      expect(getOutcome(figure, { [figure]: 450 }, { [figure]: 500 })).toEqual({
        kind: 'ranked',
        winnerIndex: 1,
        difference: 50,
      });
    },
  );

  it.each(['priceTry', 'accel0to100S', 'dcChargeMin'] as const)(
    'prefers the lower %s',
    (figure) => {
      expect(getOutcome(figure, { [figure]: 20 }, { [figure]: 28 })).toEqual({
        kind: 'ranked',
        winnerIndex: 0,
        difference: 8,
      });
    },
  );

  it('returns a decimal difference without floating-point error', () => {
    expect(getOutcome('accel0to100S', { accel0to100S: 7.4 }, { accel0to100S: 7.1 })).toMatchObject({
      difference: 0.3,
    });
  });

  it('has no winner for equal values', () => {
    expect(getOutcome('priceTry', {}, {})).toEqual({ kind: 'equal' });
  });

  it('has no winner when a value is missing', () => {
    expect(getOutcome('wltpCityKm', { wltpCityKm: null }, {})).toEqual({ kind: 'missingValue' });
  });

  it('does not rank charging times of different windows', () => {
    const outcome = getOutcome(
      'dcChargeMin',
      { dcChargeMin: 28, dcChargeFromPct: 20 },
      { dcChargeMin: 30, dcChargeFromPct: 10 },
    );

    expect(outcome).toEqual({ kind: 'differentWindows' });
  });
});
