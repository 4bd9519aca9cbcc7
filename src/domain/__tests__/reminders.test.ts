import { buildChargeSession, buildReminder } from '../../../dev/testing/recordBuilders';
import { findLatestReading } from '../odometer';
import { assessReminder, buildNextOccurrence, rankReminders } from '../reminders';

const PROGRESS = { today: '2027-03-15', odometerKm: 20_000 };

it.each([
  [{ dueDate: '2027-03-14' }, 'due'],
  [{ dueDate: '2027-03-15' }, 'due'],
  [{ dueDate: '2027-03-16' }, 'dueSoon'],
  [{ dueDate: '2027-03-30' }, 'upcoming'],
  [{ dueKm: 20_000 }, 'due'],
  [{ dueKm: 20_001 }, 'dueSoon'],
  [{ dueKm: 20_501 }, 'upcoming'],
  [{ dueDate: '2028-01-01', dueKm: 19_000 }, 'due'],
  [{}, 'upcoming'],
  [{ dueKm: 19_000, state: 'done' }, 'done'],
] as const)('assesses %j as %s', (values, expectedStatus) => {
  expect(assessReminder(buildReminder(values), PROGRESS).status).toBe(expectedStatus);
});

it('is not due by distance without an odometer reading', () => {
  const progress = { ...PROGRESS, odometerKm: null };

  expect(assessReminder(buildReminder({ dueKm: 0 }), progress).status).toBe('upcoming');
});

it('is no longer due once a reading of 150,000 km is corrected to 15,000', () => {
  const reminder = buildReminder({ dueKm: 20_000 });
  const getStatus = (readingKm: number) => {
    const sessions = [buildChargeSession({ odometerKm: readingKm })];
    const odometerKm = findLatestReading(sessions, reminder.vehicleId)?.odometerKm ?? null;
    return assessReminder(reminder, { ...PROGRESS, odometerKm }).status;
  };

  expect([getStatus(150_000), getStatus(15_000)]).toEqual(['due', 'upcoming']);
});

it('ranks by urgency, then by date', () => {
  const reminders = [
    buildReminder({ title: 'done', dueDate: '2027-01-01', state: 'done' }),
    buildReminder({ title: 'undated' }),
    buildReminder({ title: 'later', dueDate: '2027-09-01' }),
    buildReminder({ title: 'due', dueKm: 100 }),
  ];

  const titles = rankReminders(reminders, PROGRESS).map(({ reminder }) => reminder.title);

  expect(titles).toEqual(['due', 'later', 'undated', 'done']);
});

describe('buildNextOccurrence', () => {
  const intervals = { repeatMonths: 12, repeatKm: 10_000 };

  it('returns null without an interval', () => {
    expect(buildNextOccurrence(buildReminder({ dueKm: 20_000 }), PROGRESS)).toBeNull();
  });

  it('counts from the due point when the work is done early', () => {
    const reminder = buildReminder({ ...intervals, dueDate: '2027-03-20', dueKm: 21_000 });

    expect(buildNextOccurrence(reminder, PROGRESS)).toMatchObject({
      ...intervals,
      dueDate: '2028-03-20',
      dueKm: 31_000,
    });
  });

  it('counts from today and the latest reading when the work is done late', () => {
    const reminder = buildReminder({ ...intervals, dueDate: '2026-01-01', dueKm: 5000 });

    expect(buildNextOccurrence(reminder, PROGRESS)).toMatchObject({
      dueDate: '2028-03-15',
      dueKm: 30_000,
    });
  });

  it('sets no due distance when no reading or due distance is known', () => {
    const reminder = buildReminder({ ...intervals, dueDate: '2027-03-20' });

    expect(buildNextOccurrence(reminder, { ...PROGRESS, odometerKm: null })?.dueKm).toBeNull();
  });

  it('drops a due point that does not repeat', () => {
    const reminder = buildReminder({ repeatKm: 10_000, dueDate: '2027-01-01' });

    expect(buildNextOccurrence(reminder, PROGRESS)?.dueDate).toBeNull();
  });
});
