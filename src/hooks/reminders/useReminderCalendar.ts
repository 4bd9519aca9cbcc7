import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { buildEventDetails, calculateChecksum } from '../../services/calendar/eventDetails';
import type { ReminderCalendar } from '../../services/calendar/reminderCalendar';
import { useReminders, useVehicles } from '../data/useRecords';

/** Null for a guest. */
export const ReminderCalendarContext = createContext<ReminderCalendar | null>(null);

export function useReminderCalendar(): ReminderCalendar {
  const reminderCalendar = useContext(ReminderCalendarContext);
  if (!reminderCalendar) {
    throw new Error('useReminderCalendar requires a ReminderCalendarProvider and an account');
  }
  return reminderCalendar;
}

/** Whether this phone wrote the reminder's current event. Null if the reminder needs no event. */
export function useIsInCalendar(reminderId: string): boolean | null {
  const events = useStore(useReminderCalendar().store);
  const records = { reminders: useReminders(), vehicles: useVehicles() };
  const details = buildEventDetails(records, reminderId);
  return details && events && events[reminderId]?.checksum === calculateChecksum(details);
}
