import { Platform } from 'react-native';

import { replaceNativeModules } from '../../../../dev/testing/nativeModules';

// jest-expo simulates Expo Go, where expo-calendar has no native module.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const events = new Map();

class ExpoCalendarEvent {
  id = `event-${Math.random()}`;
  async update(properties: object) {
    Object.assign(this, properties);
  }
  async delete() {
    events.delete(this.id);
  }
}

class ExpoCalendar {
  id = '';
  async createEvent(properties: object) {
    const event = Object.assign(new ExpoCalendarEvent(), properties, { calendarId: this.id });
    events.set(event.id, event);
    return event;
  }
}

replaceNativeModules({
  CalendarNext: {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: async () => ({ granted: false }),
    requestCalendarPermissions: async () => ({ granted: false }),
    getDefaultCalendarSync: () => ({ id: 'personal' }),
    getCalendars: async () => [
      { id: 'holidays', allowsModifications: false, isPrimary: true },
      { id: 'work', allowsModifications: true, isPrimary: false },
      { id: 'personal', allowsModifications: true, isPrimary: true },
    ],
    async getEventById(id: string) {
      if (!events.has(id) && Platform.OS === 'ios') {
        throw Object.assign(new Error('not found'), { code: 'ERR_EVENT_NOT_FOUND' });
      }
      return events.get(id) ?? null;
    },
  },
});

const { nativeCalendar } = jest.requireActual<typeof import('../calendar')>('../calendar');
const details = { title: 'Tyre rotation', notes: '', date: '2027-03-15' };

beforeEach(() => events.clear());

it('creates an all-day event on the due date', async () => {
  const eventId = await nativeCalendar.saveEvent(null, details);

  const localNoon = new Date(2027, 2, 15, 12).toISOString();
  const expectedDates = Platform.select({
    android: { startDate: '2027-03-15T00:00:00.000Z', endDate: '2027-03-16T00:00:00.000Z' },
    ios: { startDate: localNoon, endDate: localNoon },
  });
  expect(events.get(eventId)).toMatchObject({ allDay: true, ...expectedDates });
});

it('writes to the primary writable calendar', async () => {
  const eventId = await nativeCalendar.saveEvent(null, details);

  expect(events.get(eventId).calendarId).toBe('personal');
});

it('updates an existing event in place', async () => {
  const eventId = await nativeCalendar.saveEvent(null, details);

  await nativeCalendar.saveEvent(eventId, { ...details, title: 'Cabin filter' });

  expect([...events.values()]).toMatchObject([{ id: eventId, title: 'Cabin filter' }]);
});

it('recreates an event that was deleted in the calendar app', async () => {
  const eventId = await nativeCalendar.saveEvent('deleted-event', details);

  expect([...events.keys()]).toEqual([eventId]);
});

it('deletes an event', async () => {
  await nativeCalendar.deleteEvent(await nativeCalendar.saveEvent(null, details));

  expect(events.size).toBe(0);
});

it('succeeds in deleting an event that no longer exists', async () => {
  await expect(nativeCalendar.deleteEvent('deleted-event')).resolves.toBeUndefined();
});

it('reports a refused permission', async () => {
  expect(await nativeCalendar.requestPermission()).toBe(false);
});
