import { useTranslation } from 'react-i18next';

import type { ReminderAssessment } from '../../domain/reminders';
import { useFormat } from '../useFormat';

export interface ReminderText {
  /** Such as `15 Mar 2027 or 20,000 km`. */
  schedule: string;
  /** Null if the reminder does not repeat. */
  repeat: string | null;
  /** The status, or the time or distance that is left. Null if neither is known. */
  badge: string | null;
}

export function useReminderText(assessment: ReminderAssessment): ReminderText {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const { dueDate, dueKm, repeatMonths, repeatKm } = assessment.reminder;
  const { status, remainingDayCount, remainingKm } = assessment;
  const joinParts = (parts: (string | false)[], separator: string): string =>
    parts.filter(Boolean).join(separator);

  const schedule = joinParts(
    [dueDate !== null && formatDate(dueDate), dueKm !== null && formatDistance(dueKm)],
    t('reminders.scheduleSeparator'),
  );
  const interval = joinParts(
    [
      repeatMonths !== null && t('reminders.months', { count: repeatMonths }),
      repeatKm !== null && formatDistance(repeatKm),
    ],
    ' / ',
  );
  const remainder = joinParts(
    [
      remainingDayCount !== null && t('reminders.days', { count: remainingDayCount }),
      remainingKm !== null && formatDistance(remainingKm),
    ],
    ' / ',
  );
  const remainderText = remainder ? t('reminders.remaining', { remainder }) : null;

  return {
    schedule: schedule || t('reminders.unscheduled'),
    repeat: interval ? t('reminders.repeatInterval', { interval }) : null,
    badge: status === 'due' || status === 'done' ? t(`reminders.status.${status}`) : remainderText,
  };
}
