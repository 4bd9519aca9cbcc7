import { buildChargeSession } from '../../../dev/testing/recordBuilders';
import { calculateTotals, groupSessionsByMonth, listMonthlySpend } from '../chargeTotals';

describe('calculateTotals', () => {
  it('adds amounts exactly', () => {
    const sessions = Array.from({ length: 3000 }, () => buildChargeSession({ amountTry: 0.07 }));
    expect(calculateTotals(sessions).amountTry).toBe(210);
  });

  it('counts a free charge as 0 TRY in the average', () => {
    const sessions = [
      buildChargeSession({ kwh: 40, amountTry: 0 }),
      buildChargeSession({ kwh: 10, amountTry: 150 }),
    ];
    expect(calculateTotals(sessions).averageTryPerKwh).toBe(3);
  });

  it('has no average without sessions', () => {
    expect(calculateTotals([]).averageTryPerKwh).toBeNull();
  });
});

describe('groupSessionsByMonth', () => {
  it('lists the sessions of a month newest first', () => {
    const dates = ['2027-01-03', '2027-02-01', '2027-01-31'];
    const sessionsByMonth = groupSessionsByMonth(dates.map((date) => buildChargeSession({ date })));
    expect(sessionsByMonth.get('2027-01')?.map(({ date }) => date)).toEqual([
      '2027-01-31',
      '2027-01-03',
    ]);
  });
});

describe('listMonthlySpend', () => {
  const sessionsByMonth = groupSessionsByMonth([
    buildChargeSession({ date: '2027-02-01', amountTry: 300 }),
  ]);

  it('covers the last six months, including those without sessions', () => {
    expect(listMonthlySpend(sessionsByMonth, '2026-09', '2027-02')).toEqual([
      { month: '2026-09', amountTry: 0 },
      { month: '2026-10', amountTry: 0 },
      { month: '2026-11', amountTry: 0 },
      { month: '2026-12', amountTry: 0 },
      { month: '2027-01', amountTry: 0 },
      { month: '2027-02', amountTry: 300 },
    ]);
  });

  it('moves back six months when an older month is selected', () => {
    const months = listMonthlySpend(sessionsByMonth, '2026-08', '2027-02').map(
      ({ month }) => month,
    );
    expect([months[0], months.at(-1)]).toEqual(['2026-03', '2026-08']);
  });
});
