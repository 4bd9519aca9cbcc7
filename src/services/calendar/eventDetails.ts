import { getVehicleName } from '../../domain/vehicleName';
import type { CalendarEventDetails } from '../../platform/calendar';
import type { DriverRecords } from '../records/driverRecords';

const CHECKSUM_MULTIPLIER = 31;

/** Null unless the reminder exists, is open and has a date. */
export function buildEventDetails(
  { reminders, vehicles }: Pick<DriverRecords, 'reminders' | 'vehicles'>,
  reminderId: string,
): CalendarEventDetails | null {
  const reminder = reminders.find(({ id }) => id === reminderId);
  const vehicle = vehicles.find(({ id }) => id === reminder?.vehicleId);
  if (!vehicle || !reminder?.dueDate || reminder.state === 'done') {
    return null;
  }
  return {
    title: `${reminder.title} · ${getVehicleName(vehicle)}`,
    notes: reminder.note,
    date: reminder.dueDate,
  };
}

/** A 32-bit polynomial hash, which detects that an event's details changed. */
export function calculateChecksum({ title, notes, date }: CalendarEventDetails): number {
  const text = JSON.stringify([title, notes, date]);
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) {
    checksum = (Math.imul(checksum, CHECKSUM_MULTIPLIER) + text.charCodeAt(index)) | 0;
  }
  return checksum;
}
