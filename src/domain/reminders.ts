import { schemaLimits } from '../services/api/limits';
import type { Reminder } from '../services/api/types';
import { addMonthsToDate, countDaysBetween } from '../utils/dates';

const DUE_SOON_DAY_COUNT = 14;
const DUE_SOON_DISTANCE_KM = 500;
const STATUS_ORDER = ['due', 'dueSoon', 'upcoming', 'done'] as const;
const UNDATED_SORT_KEY = '9999-12-31';

export type ReminderStatus = (typeof STATUS_ORDER)[number];

/** The date and distance that due points are compared with. */
export interface VehicleProgress {
  today: string;
  /** The latest reading, or null if the car has none. */
  odometerKm: number | null;
}

export interface ReminderAssessment {
  reminder: Reminder;
  status: ReminderStatus;
  /** Negative when overdue; null without a due date. */
  remainingDayCount: number | null;
  /** Negative when overdue; null without a due distance or an odometer reading. */
  remainingKm: number | null;
}

/** The status is derived, so correcting an odometer reading corrects it. */
export function assessReminder(
  reminder: Reminder,
  { today, odometerKm }: VehicleProgress,
): ReminderAssessment {
  const { dueDate, dueKm, state } = reminder;
  const remainingDayCount = dueDate === null ? null : countDaysBetween(today, dueDate);
  const remainingKm = dueKm === null || odometerKm === null ? null : dueKm - odometerKm;
  const isWithin = (dayCount: number, distanceKm: number): boolean =>
    (remainingDayCount ?? Infinity) <= dayCount || (remainingKm ?? Infinity) <= distanceKm;

  function getStatus(): ReminderStatus {
    if (state === 'done') {
      return 'done';
    }
    if (isWithin(0, 0)) {
      return 'due';
    }
    return isWithin(DUE_SOON_DAY_COUNT, DUE_SOON_DISTANCE_KM) ? 'dueSoon' : 'upcoming';
  }

  return { reminder, status: getStatus(), remainingDayCount, remainingKm };
}

/** The most urgent first, and completed reminders last. */
export function rankReminders(
  reminders: readonly Reminder[],
  progress: VehicleProgress,
): ReminderAssessment[] {
  const getDate = ({ reminder }: ReminderAssessment): string =>
    reminder.dueDate ?? UNDATED_SORT_KEY;
  return reminders
    .map((reminder) => assessReminder(reminder, progress))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        getDate(first).localeCompare(getDate(second)) ||
        (first.reminder.dueKm ?? 0) - (second.reminder.dueKm ?? 0),
    );
}

/**
 * The reminder that follows `reminder` once it is done, or null if it does not repeat. Each
 * interval counts from the due point, or from `progress` if the work was done late.
 */
export function buildNextOccurrence(
  reminder: Reminder,
  { today, odometerKm }: VehicleProgress,
): Omit<Reminder, 'id'> | null {
  const { id, dueDate, dueKm, repeatMonths, repeatKm, ...values } = reminder;
  if (repeatMonths === null && repeatKm === null) {
    return null;
  }
  const startDate = dueDate !== null && dueDate > today ? dueDate : today;
  // Counting from 0 km would make a used car due at its first reading.
  const hasStartKm = dueKm !== null || odometerKm !== null;
  const startKm = Math.max(dueKm ?? 0, odometerKm ?? 0);
  return {
    ...values,
    repeatMonths,
    repeatKm,
    state: 'open',
    calendarEventId: null,
    dueDate: repeatMonths === null ? null : addMonthsToDate(startDate, repeatMonths),
    dueKm:
      repeatKm === null || !hasStartKm
        ? null
        : Math.min(startKm + repeatKm, schemaLimits.ReminderInput.dueKm.maximum),
  };
}
