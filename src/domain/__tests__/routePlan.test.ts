import {
  buildRouteLeg,
  buildRoutePlan,
  buildUnreachablePlan,
} from '../../../dev/fake-server/routePlans';
import { calculateModeAdvantage, needsInitialChargeOnly, type PlanSet } from '../routePlan';

const PLANS: PlanSet = {
  standard: buildRoutePlan({ totalDurationMin: 300, costTry: 900 }),
  fastest: buildRoutePlan({ totalDurationMin: 268, costTry: 800 }),
  cheapest: buildRoutePlan({ totalDurationMin: 290, costTry: 650 }),
};

describe('calculateModeAdvantage', () => {
  it('returns the minutes that fastest saves', () => {
    expect(calculateModeAdvantage(PLANS, 'fastest')).toEqual({ kind: 'time', savedMin: 32 });
  });

  it('returns the amount that cheapest saves', () => {
    expect(calculateModeAdvantage(PLANS, 'cheapest')).toEqual({ kind: 'cost', savedTry: 250 });
  });

  it('returns null when the plans take equally long', () => {
    expect(calculateModeAdvantage({ ...PLANS, fastest: PLANS.standard }, 'fastest')).toBeNull();
  });

  it('reports a known cost when only the standard plan has an unpriced stop', () => {
    const plans = { ...PLANS, standard: buildRoutePlan({ costTry: null }) };

    expect(calculateModeAdvantage(plans, 'cheapest')).toEqual({ kind: 'knownCost' });
  });

  it('returns null when the cost of cheapest is unknown', () => {
    const plans = { ...PLANS, cheapest: buildRoutePlan({ costTry: null }) };

    expect(calculateModeAdvantage(plans, 'cheapest')).toBeNull();
  });

  it('returns null when the standard plan has an unreachable leg', () => {
    expect(
      calculateModeAdvantage({ ...PLANS, standard: buildUnreachablePlan() }, 'fastest'),
    ).toBeNull();
  });
});

describe('needsInitialChargeOnly', () => {
  const nearestCharger = { stationId: 'A', name: 'Moda', lat: 40.98, lng: 29.02, distanceKm: 1 };

  it.each([
    [[false, true], true],
    [[false, false], false],
  ])('for legs with isReachable %j is %s', (reachabilities, expectedResult) => {
    const legs = reachabilities.map((isReachable) => buildRouteLeg({ isReachable }));

    expect(needsInitialChargeOnly(buildRoutePlan({ nearestCharger, legs }))).toBe(expectedResult);
  });
});
