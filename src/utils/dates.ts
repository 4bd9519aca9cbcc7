/**
 * Calendar arithmetic in Türkiye's time zone, whatever the phone's zone.
 * Dates are `YYYY-MM-DD` and months are `YYYY-MM`, so both sort as strings.
 */
import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/tr';
import utc from 'dayjs/plugin/utc';

import type { Language } from './language';

dayjs.extend(utc);

// Türkiye has no daylight saving. A fixed offset avoids dayjs's timezone plugin, which needs
// Intl.DateTimeFormat.formatToParts.
const TURKEY_UTC_OFFSET_HOURS = 3;
const DATE_PATTERN = 'YYYY-MM-DD';
const MONTH_PATTERN = 'YYYY-MM';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

/** A UTC value whose fields show the time in Türkiye. A date or month is taken as it is. */
function toTurkeyTime(value: Instant): Dayjs {
  const isCalendarValue = typeof value === 'string' && !value.includes('T');
  return isCalendarValue ? dayjs.utc(value) : dayjs.utc(value).add(TURKEY_UTC_OFFSET_HOURS, 'hour');
}

/** Formats a date, month or instant with a dayjs `pattern`. */
export function formatTurkeyTime(value: Instant, pattern: string, language: Language): string {
  return toTurkeyTime(value).locale(language).format(pattern);
}

export function getDateOf(instant: Instant): string {
  return toTurkeyTime(instant).format(DATE_PATTERN);
}

export function getToday(): string {
  return getDateOf(Date.now());
}

export function getMonthOf(date: string): string {
  return toTurkeyTime(date).format(MONTH_PATTERN);
}

/** From 1 (January) to 12. */
export function getCurrentMonthNumber(): number {
  return toTurkeyTime(Date.now()).month() + 1;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_PATTERN);
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_PATTERN);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return dayjs.utc(month).add(monthCount, 'month').format(MONTH_PATTERN);
}

/** Negative if `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

export function isFutureDate(date: string): boolean {
  return date > getToday();
}
