import { buildRoutePlan, buildUnreachablePlan } from '../../../dev/fake-server/routePlans';
import { assessChargeRisk, type PlanChoice, selectBasis, selectMode } from '../planSelection';
import type { PlanSet } from '../routePlan';
import { PLAN_MODES } from '../tripInputs';

const STRANDING_PLAN = buildRoutePlan({ expectedLowestPct: -0.1 });

function buildPlanSet(overrides: Partial<PlanSet> = {}): PlanSet {
  const plan = buildRoutePlan();
  return { standard: plan, fastest: plan, cheapest: plan, ...overrides };
}

function buildChoice(overrides: Partial<PlanChoice> = {}): PlanChoice {
  return { preferredMode: 'standard', isModePinned: false, pinnedBasis: null, ...overrides };
}

describe('selectMode', () => {
  it('selects the preferred mode', () => {
    expect(selectMode(buildPlanSet(), buildChoice({ preferredMode: 'cheapest' }))).toBe('cheapest');
  });

  it('falls back to a mode without an unreachable leg', () => {
    const plans = buildPlanSet({ standard: buildUnreachablePlan() });

    expect(selectMode(plans, buildChoice())).toBe('fastest');
  });

  it('keeps the preferred mode when every mode has an unreachable leg', () => {
    const plan = buildUnreachablePlan();
    const plans = { standard: plan, fastest: plan, cheapest: plan };

    expect(selectMode(plans, buildChoice({ preferredMode: 'cheapest' }))).toBe('cheapest');
  });

  it('keeps a pinned mode that has an unreachable leg', () => {
    const plans = buildPlanSet({ standard: buildUnreachablePlan() });

    expect(selectMode(plans, buildChoice({ isModePinned: true }))).toBe('standard');
  });
});

describe('selectBasis', () => {
  it.each(PLAN_MODES)('selects expected conditions when the shown %s plan strands', (mode) => {
    const plans = buildPlanSet({ [mode]: STRANDING_PLAN });

    expect(selectBasis(plans, buildChoice({ preferredMode: mode }))).toBe('expected');
  });

  it('keeps requested conditions at an expectedLowestPct of exactly 0', () => {
    const plans = buildPlanSet({ standard: buildRoutePlan({ expectedLowestPct: 0 }) });

    expect(selectBasis(plans, buildChoice())).toBe('requested');
  });

  it('ignores a stranding plan that is not shown', () => {
    expect(selectBasis(buildPlanSet({ fastest: STRANDING_PLAN }), buildChoice())).toBe('requested');
  });

  it('checks the fallback mode in place of the preferred one', () => {
    const plans = buildPlanSet({ standard: buildUnreachablePlan(), fastest: STRANDING_PLAN });

    expect(selectBasis(plans, buildChoice())).toBe('expected');
  });

  it('keeps a pinned basis although the plan strands', () => {
    const plans = buildPlanSet({ standard: STRANDING_PLAN });

    expect(selectBasis(plans, buildChoice({ pinnedBasis: 'requested' }))).toBe('requested');
  });
});

describe('assessChargeRisk', () => {
  it.each([
    [10, 'none'],
    [9.9, 'belowReserve'],
    [0, 'belowReserve'],
    [-0.1, 'stranded'],
  ])(
    'classifies expectedLowestPct %d with a reserve of 10 as %s',
    (expectedLowestPct, expectedRisk) => {
      expect(assessChargeRisk(buildRoutePlan({ expectedLowestPct }), 10)).toBe(expectedRisk);
    },
  );

  it('does not report the reserve for a trip that starts below it', () => {
    const nearestCharger = { stationId: 'A', name: 'A', lat: 41, lng: 29, distanceKm: 1 };

    expect(assessChargeRisk(buildRoutePlan({ expectedLowestPct: 4, nearestCharger }), 10)).toBe(
      'none',
    );
  });
});
