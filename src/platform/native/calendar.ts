import {
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ModifiableEventProperties,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEventDetails, CalendarService } from '../calendar';
import { toLocalNoon } from './localDate';
import { ensurePermission } from './permissions';

const DAY_MS = 24 * 60 * 60 * 1000;

function toEventProperties({
  title,
  notes,
  date,
}: CalendarEventDetails): Partial<ModifiableEventProperties> {
  if (Platform.OS === 'android') {
    // Android stores all-day events at UTC midnight; local midnight would shift date by one day.
    const startDate = new Date(`${date}T00:00:00Z`);
    const endDate = new Date(startDate.getTime() + DAY_MS);
    return { title, notes, allDay: true, startDate, endDate, timeZone: 'UTC' };
  }
  // EventKit takes the local days that contain startDate and endDate, both inclusive.
  return { title, notes, allDay: true, startDate: toLocalNoon(date), endDate: toLocalNoon(date) };
}

async function findWritableCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') {
    return getDefaultCalendarSync();
  }
  const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  const calendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!calendar) {
    throw new Error('no calendar has allowsModifications set');
  }
  return calendar;
}

async function findEvent(eventId: string): Promise<ExpoCalendarEvent | null> {
  try {
    return await ExpoCalendarEvent.get(eventId);
  } catch (error) {
    // For a missing event iOS rejects with this code. Android resolves to null, on which
    // ExpoCalendarEvent.get throws a TypeError.
    if (error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND') {
      return null;
    }
    throw error;
  }
}

export const nativeCalendar: CalendarService = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () =>
    (await ensurePermission(getCalendarPermissions, requestCalendarPermissions)).granted,

  async saveEvent(eventId, details) {
    const properties = toEventProperties(details);
    const event = eventId === null ? null : await findEvent(eventId);
    if (event) {
      await event.update(properties);
      return event.id;
    }
    const calendar = await findWritableCalendar();
    return (await calendar.createEvent(properties)).id;
  },

  async deleteEvent(eventId) {
    const event = await findEvent(eventId);
    await event?.delete();
  },
};
