import {
  addMonthsToDate,
  addMonthsToMonth,
  countDaysBetween,
  getMonthOf,
  getToday,
  isFutureDate,
} from '../dates';

describe('at 00:30 on 1 February in Türkiye, while it is January in UTC', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-31T21:30:00Z') }));
  afterEach(() => jest.useRealTimers());

  it('takes 1 February as today', () => {
    expect(getToday()).toBe('2027-02-01');
  });

  it('takes February as the current month', () => {
    expect(getMonthOf(getToday())).toBe('2027-02');
  });

  it('takes 2 February as the first future date', () => {
    expect(['2027-02-01', '2027-02-02'].map(isFutureDate)).toEqual([false, true]);
  });
});

describe('calendar arithmetic', () => {
  it('clamps to the last day of a shorter month', () => {
    expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('crosses a year boundary', () => {
    expect(addMonthsToMonth('2027-01', -2)).toBe('2026-11');
  });

  it('counts days backwards as negative', () => {
    expect(countDaysBetween('2027-03-01', '2027-02-27')).toBe(-2);
  });
});
