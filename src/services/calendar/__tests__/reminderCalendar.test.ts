import { createFakePlatform } from '../../../../dev/testing/fakePlatform';
import { buildReminder, buildVehicle } from '../../../../dev/testing/recordBuilders';
import type { AccountSnapshot } from '../../account/account';
import type { Reminder } from '../../api/types';
import { EMPTY_RECORDS } from '../../records/driverRecords';
import { createReminderCalendar } from '../reminderCalendar';

const reminder = buildReminder({ dueDate: '2027-03-15', note: 'Private note' });

/** A phone that has saved the event of `reminder`. */
async function setUp() {
  const { calendar, storage } = createFakePlatform();
  const openCalendar = (reminders: Reminder[] | null, userId = 'driver') => {
    const records = { ...EMPTY_RECORDS, vehicles: [buildVehicle()], reminders: reminders ?? [] };
    const snapshot = { records, serverRecords: reminders ? records : undefined } as AccountSnapshot;
    const account = { userId, getSnapshot: () => snapshot };
    return createReminderCalendar({ account, calendar, storage });
  };
  await openCalendar([reminder]).saveEvent(reminder.id);
  const listDates = () => [...calendar.events.values()].map(({ date }) => date);
  return { calendar, storage, openCalendar, listDates };
}

it('creates an event that names the reminder and the car', async () => {
  const { calendar } = await setUp();

  expect([...calendar.events.values()]).toEqual([
    { title: 'Cabin filter · Togg T10X', notes: 'Private note', date: '2027-03-15' },
  ]);
});

it('moves the event when the date changes on any phone', async () => {
  const { openCalendar, listDates } = await setUp();

  await openCalendar([{ ...reminder, dueDate: '2027-04-01' }]).syncEvents();

  expect(listDates()).toEqual(['2027-04-01']);
});

it.each<[string, Reminder[]]>([
  ['is deleted', []],
  ['loses its date', [{ ...reminder, dueDate: null }]],
  ['is completed', [{ ...reminder, state: 'done' }]],
])('deletes the event when the reminder %s', async (_, reminders) => {
  const { openCalendar, listDates } = await setUp();

  await openCalendar(reminders).syncEvents();

  expect(listDates()).toEqual([]);
});

it('recreates an event that was deleted in the calendar app when the reminder is saved', async () => {
  const { calendar, openCalendar, listDates } = await setUp();
  calendar.events.clear();

  await openCalendar([reminder]).saveEvent(reminder.id);

  expect(listDates()).toEqual(['2027-03-15']);
});

it("leaves an unrelated event that has another phone's event id", async () => {
  const { calendar, openCalendar } = await setUp();
  const unrelatedEvent = { title: 'Dentist', notes: '', date: '2027-02-01' };
  calendar.events.set('42', unrelatedEvent);
  const foreignReminder = buildReminder({ dueDate: '2027-05-05', calendarEventId: '42' });

  await openCalendar([foreignReminder]).saveEvent(foreignReminder.id);
  await openCalendar([]).syncEvents();

  expect([...calendar.events.values()]).toEqual([unrelatedEvent]);
});

it('keeps the events until the records have been read', async () => {
  const { openCalendar, listDates } = await setUp();

  await openCalendar(null).syncEvents();

  expect(listDates()).toHaveLength(1);
});

it("keeps another account's events", async () => {
  const { openCalendar, listDates } = await setUp();

  await openCalendar([], 'other driver').syncEvents();

  expect(listDates()).toHaveLength(1);
});

it('updates the same event after a sign-out and a new sign-in', async () => {
  const { calendar, openCalendar } = await setUp();
  const expectedIds = [...calendar.events.keys()];

  await openCalendar([reminder]).clearAccountData('signOut');
  await openCalendar([reminder]).saveEvent(reminder.id);

  expect([...calendar.events.keys()]).toEqual(expectedIds);
});

it("stores none of the reminder's text outside the account", async () => {
  const { storage } = await setUp();

  expect(await storage.getItem('calendarEvents/driver')).not.toMatch(/Cabin|Private/);
});

it('deletes the event once a revoked permission is granted again', async () => {
  const { calendar, openCalendar, listDates } = await setUp();
  calendar.hasPermission = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);

  await openCalendar([]).syncEvents();
  expect(listDates()).toHaveLength(1);
  await openCalendar([]).syncEvents();

  expect(listDates()).toEqual([]);
});

it('reports a phone without a writable calendar as not saved', async () => {
  const { calendar, openCalendar } = await setUp();
  calendar.saveEvent = () => Promise.reject(new Error('no writable calendar'));

  expect(await openCalendar([reminder]).saveEvent(reminder.id)).toBe(false);
});

it('deletes the remaining events with the account when one deletion fails', async () => {
  const { calendar, openCalendar, listDates } = await setUp();
  const laterReminder = buildReminder({ dueDate: '2027-06-01' });
  await openCalendar([laterReminder]).saveEvent(laterReminder.id);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(calendar, 'deleteEvent').mockRejectedValueOnce(new Error('read-only calendar'));

  await openCalendar([]).clearAccountData('accountDeletion');

  expect(listDates()).toEqual(['2027-03-15']);
});
