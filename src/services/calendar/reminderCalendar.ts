import { z } from 'zod';

import type { CalendarEventDetails, CalendarService } from '../../platform/calendar';
import type { KeyValueStorage } from '../../platform/storage';
import type { Account } from '../account/account';
import type { AccountParticipant } from '../account/accountManager';
import { createSerialExecutor } from '../storage/serialExecutor';
import { createStoredMap, type StoredMap } from '../storage/storedMap';
import { buildEventDetails, calculateChecksum } from './eventDetails';

const FORMAT_VERSION = 1;

// The map outlives a sign-out, so it holds a checksum of the event's text and not the text.
const linkedEventSchema = z.object({ eventId: z.string(), checksum: z.number() });

export type LinkedEvent = z.infer<typeof linkedEventSchema>;

interface ReminderCalendarOptions {
  account: Pick<Account, 'userId' | 'getSnapshot'>;
  calendar: CalendarService;
  /** The phone's storage, since the account's is emptied at sign-out. */
  storage: KeyValueStorage;
}

/**
 * The calendar events that this phone created for one account's reminders. A reminder's own
 * `calendarEventId` is never used: an id from another phone can name an unrelated event here.
 */
export interface ReminderCalendar extends Required<Pick<AccountParticipant, 'clearAccountData'>> {
  /** The event of each reminder id. */
  store: StoredMap<LinkedEvent>['store'];
  /**
   * Asks for permission, and creates or updates the event of an open, dated reminder. Resolves to
   * false if the reminder needs an event and has none that is current. Never rejects.
   */
  saveEvent(reminderId: string): Promise<boolean>;
  /**
   * Updates or deletes the events whose reminders changed, here or on another phone. It creates no
   * event for another phone's reminder, since both phones may share one calendar. Never prompts.
   */
  syncEvents(): Promise<void>;
}

export function createReminderCalendar(options: ReminderCalendarOptions): ReminderCalendar {
  const { account, calendar, storage } = options;
  const events = createStoredMap({
    storage,
    key: `calendarEvents/${account.userId}`,
    version: FORMAT_VERSION,
    valueSchema: linkedEventSchema,
  });
  const runSerially = createSerialExecutor();

  async function writeEvent(reminderId: string, details: CalendarEventDetails): Promise<void> {
    const previousId = (await events.readEntries())[reminderId]?.eventId ?? null;
    const eventId = await calendar.saveEvent(previousId, details);
    await events.updateEntry(reminderId, () => ({ eventId, checksum: calculateChecksum(details) }));
  }

  async function deleteEvent(reminderId: string, { eventId }: LinkedEvent): Promise<void> {
    await calendar.deleteEvent(eventId);
    await events.updateEntry(reminderId, () => undefined);
  }

  /**
   * One event's failure does not stop the others. Without permission the entries stay, so that a
   * later call can still reach their events.
   */
  async function processEvents(
    processEvent: (reminderId: string, event: LinkedEvent) => Promise<void>,
  ): Promise<void> {
    const entries = Object.entries(await events.readEntries());
    if (entries.length === 0 || !(await calendar.hasPermission())) {
      return;
    }
    for (const [reminderId, event] of entries) {
      await processEvent(reminderId, event).catch((error: unknown) => {
        console.warn(`failed to change the calendar event of reminder ${reminderId}`, error);
      });
    }
  }

  async function syncEvent(reminderId: string, event: LinkedEvent): Promise<void> {
    const { records, serverRecords } = account.getSnapshot();
    // Until the records have been read, every reminder would appear to be deleted.
    if (!serverRecords) {
      return;
    }
    const details = buildEventDetails(records, reminderId);
    if (!details) {
      await deleteEvent(reminderId, event);
    } else if (calculateChecksum(details) !== event.checksum) {
      await writeEvent(reminderId, details);
    }
  }

  return {
    store: events.store,

    saveEvent: (reminderId) =>
      runSerially(async () => {
        const details = buildEventDetails(account.getSnapshot().records, reminderId);
        if (!details) {
          return true;
        }
        if (!(await calendar.requestPermission())) {
          return false;
        }
        await writeEvent(reminderId, details);
        return true;
      }).catch(() => false),

    syncEvents: () => runSerially(() => processEvents(syncEvent)),

    async clearAccountData(reason) {
      if (reason === 'accountDeletion') {
        await runSerially(() => processEvents(deleteEvent));
      }
    },
  };
}
