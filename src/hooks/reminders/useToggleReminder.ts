import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { buildNextOccurrence, type VehicleProgress } from '../../domain/reminders';
import { usePlatform } from '../../platform/PlatformContext';
import type { Reminder } from '../../services/api/types';
import { useRecordMutations } from '../data/useRecordMutations';
import { useToast } from '../useToast';
import { useFinishReminderSave } from './useFinishReminderSave';

/** Returns a function that completes an open reminder, or reopens a completed one. */
export function useToggleReminder(
  progress: VehicleProgress,
): (reminder: Reminder) => Promise<void> {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const { saveRecord } = useRecordMutations();
  const finishSave = useFinishReminderSave();
  const showToast = useToast();
  // A second tap during the save would create a second occurrence.
  const isSavingRef = useRef(false);

  async function completeReminder(reminder: Reminder): Promise<void> {
    const occurrence = buildNextOccurrence(reminder, progress);
    const nextReminder = occurrence && { ...occurrence, id: system.generateUuid() };
    // The next occurrence is saved first, so that an interruption cannot end the series.
    if (nextReminder) {
      await saveRecord('reminders', nextReminder);
    }
    await saveRecord('reminders', {
      ...reminder,
      state: 'done',
      repeatMonths: null,
      repeatKm: null,
    });
    if (nextReminder) {
      await finishSave(nextReminder.id, t('reminders.repeated'));
    } else {
      showToast(t('reminders.completed'));
    }
  }

  async function reopenReminder(reminder: Reminder): Promise<void> {
    await saveRecord('reminders', { ...reminder, state: 'open' });
    await finishSave(reminder.id, t('reminders.reopened'));
  }

  return async (reminder) => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    try {
      await (reminder.state === 'open' ? completeReminder(reminder) : reopenReminder(reminder));
    } catch {
      showToast(t('errors.saveFailed'), 'error');
    } finally {
      isSavingRef.current = false;
    }
  };
}
