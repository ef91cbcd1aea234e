/** Arithmetic and formatting of `YYYY-MM-DD` dates. It runs in UTC, so the device's zone cannot shift a date. */
import moment from 'moment-timezone/moment-timezone';

import { DAY_MS } from './duration';

const DATE_FORMATS = {
  monthDay: 'MMM D',
  monthDayYear: 'MMM D, YYYY',
  weekdayDay: 'ddd D',
  weekdayMonthDay: 'ddd, MMM D',
  weekdayMonthDayYear: 'ddd, MMM D, YYYY',
  long: 'dddd, MMMM D',
} as const;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns whole days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function getDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function formatDate(localDate: string, format: keyof typeof DATE_FORMATS = 'weekdayMonthDay'): string {
  return moment.utc(Date.parse(localDate)).format(DATE_FORMATS[format]);
}

/** Returns "Yesterday", "Today" or "Tomorrow", or undefined for any other date. */
export function getRelativeDayName(localDate: string, todayDate: string): string | undefined {
  return RELATIVE_DAY_NAMES[getDaysBetween(todayDate, localDate)];
}

/** Returns "Tomorrow · Mon, Jan 11", or "Wed, Jan 13" for a date with no relative name. */
export function formatDayHeading(localDate: string, todayDate: string): string {
  const relativeDayName = getRelativeDayName(localDate, todayDate);
  return relativeDayName ? `${relativeDayName} · ${formatDate(localDate)}` : formatDate(localDate);
}
