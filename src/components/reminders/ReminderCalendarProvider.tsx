import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { useAccountParticipant } from '../../hooks/account/useAccountParticipant';
import { useAccountState } from '../../hooks/data/useAccountState';
import { useReminders, useVehicles } from '../../hooks/data/useRecords';
import { ReminderCalendarContext } from '../../hooks/reminders/useReminderCalendar';
import { usePlatform } from '../../platform/PlatformContext';
import { createReminderCalendar } from '../../services/calendar/reminderCalendar';

/** Synchronises this phone's calendar events with the signed-in driver's reminders. */
export function ReminderCalendarProvider({ children }: { children: ReactNode }): ReactElement {
  const { calendar, storage } = usePlatform();
  const account = useAccountState((state) => state.account);
  const hasRecords = useAccountState(({ serverRecords }) => serverRecords !== undefined);
  const reminders = useReminders();
  const vehicles = useVehicles();
  const reminderCalendar = useMemo(
    () => account && createReminderCalendar({ account, calendar, storage }),
    [account, calendar, storage],
  );
  useAccountParticipant(reminderCalendar);

  useEffect(() => {
    reminderCalendar
      ?.syncEvents()
      .catch((error: unknown) => console.warn('failed to read the calendar events', error));
  }, [reminderCalendar, hasRecords, reminders, vehicles]);

  return <ReminderCalendarContext value={reminderCalendar}>{children}</ReminderCalendarContext>;
}
