import { useTranslation } from 'react-i18next';

import { useLiveEvents } from '../../hooks/data/useLiveEvents';
import { useToast } from '../../hooks/useToast';

/** Shows the server's notice of a due reminder, whichever screen is open. */
export function DueReminderWatcher(): null {
  const { t } = useTranslation();
  const showToast = useToast();
  useLiveEvents((event) => {
    if (event.type === 'reminderDue') {
      showToast(t('reminders.dueToast', { title: event.title }), 'info');
    }
  });
  return null;
}
