export interface CalendarEventDetails {
  title: string;
  notes: string;
  /** The day of the all-day event, as `YYYY-MM-DD`. */
  date: string;
}

export interface CalendarService {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /**
   * Updates event `eventId`, or creates one if `eventId` is null or the event no longer exists.
   * Resolves to the event's id. Rejects if the phone has no writable calendar.
   */
  saveEvent(eventId: string | null, details: CalendarEventDetails): Promise<string>;
  /** Succeeds if the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}
