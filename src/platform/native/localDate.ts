import dayjs from 'dayjs';

/** Noon of `date` (`YYYY-MM-DD`) in the phone's zone, which no daylight saving change skips. */
export function toLocalNoon(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

/** The day of `instant` in the phone's zone, as `YYYY-MM-DD`. */
export function toLocalDateString(instant: Date): string {
  return dayjs(instant).format('YYYY-MM-DD');
}
