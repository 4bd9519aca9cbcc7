import { useTranslation } from 'react-i18next';

import { useToast } from '../useToast';
import { useReminderCalendar } from './useReminderCalendar';

/** Returns a function that writes a saved reminder's calendar event and shows the outcome. */
export function useFinishReminderSave(): (reminderId: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { saveEvent } = useReminderCalendar();
  const showToast = useToast();
  return async (reminderId, message) => {
    if (await saveEvent(reminderId)) {
      showToast(message);
    } else {
      showToast(t('reminders.calendar.savedWithoutEvent'), 'warning');
    }
  };
}
