import { buildChargeSession, buildVehicle } from '../../../dev/testing/recordBuilders';
import type { ChargeSession } from '../../services/api/types';
import { addDaysToDate } from '../../utils/dates';
import { estimateRealConsumption, suggestRangeFactor } from '../realConsumption';

/** Estimates from one session a day, stored newest first as the server lists them. */
function estimateFromLog(log: Partial<ChargeSession>[]) {
  const sessions = log.map((values, index) =>
    buildChargeSession({ date: addDaysToDate('2027-01-01', index), kwh: 100, ...values }),
  );
  return estimateRealConsumption(buildVehicle(), sessions.reverse());
}

describe('estimateRealConsumption', () => {
  it('counts the energy after the first reading up to the last, less charging loss', () => {
    const consumption = estimateFromLog([
      { kwh: 11 },
      { kwh: 22, odometerKm: 5000 },
      { kind: 'AC' },
      { kind: 'DC', odometerKm: 6000 },
      { kwh: 33 },
    ]);

    expect(consumption).toMatchObject({ distanceKm: 1000, sessionCount: 2 });
    expect(consumption?.kwhPer100Km).toBeCloseTo(8.8 + 9.4);
  });

  it('gives no figure for less than 1,000 km', () => {
    expect(estimateFromLog([{ odometerKm: 5000 }, { odometerKm: 5999 }])).toBeNull();
  });

  it('ignores the sessions of another car', () => {
    const log = [{ odometerKm: 5000 }, { vehicleId: 'other' }, { odometerKm: 6000 }];

    expect(estimateFromLog(log)?.sessionCount).toBe(1);
  });

  it.each([150_000, 150])('starts after a mistyped reading of %d km', (typoKm) => {
    const readingsKm = [14_000, typoKm, 16_000, 17_000, 18_000];

    const consumption = estimateFromLog(readingsKm.map((odometerKm) => ({ odometerKm })));

    expect(consumption?.kwhPer100Km).toBeCloseTo(9.4);
  });

  it('flags a figure far below WLTP as an incomplete log', () => {
    const consumption = estimateFromLog([{ odometerKm: 5000 }, { odometerKm: 7000 }]);

    expect(consumption?.isLogIncomplete).toBe(true);
  });
});

describe('suggestRangeFactor', () => {
  it.each([
    [20, 0.75],
    [60, 0.5],
    [17.8, null],
    [12, null],
  ])(
    'at %d kWh/100 km, against WLTP 15 and a factor of 0.85, gives %s',
    (kwhPer100Km, expected) => {
      expect(suggestRangeFactor({ kwhPer100Km, wltpKwhPer100Km: 15 }, 0.85)).toBe(expected);
    },
  );
});
