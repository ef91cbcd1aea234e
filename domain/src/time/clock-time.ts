export interface ClockTimeParts {
  digits: string;
  /** Absent in the 24-hour format. */
  dayPeriod?: 'AM' | 'PM';
}

/** Splits the time of a `YYYY-MM-DDTHH:mm` value for display. */
export function getClockTimeParts(localDateTime: string, use24h: boolean): ClockTimeParts {
  const time = localDateTime.slice(11, 16);
  if (use24h) return { digits: time };
  const hour = Number(time.slice(0, 2));
  return { digits: `${hour % 12 || 12}${time.slice(2)}`, dayPeriod: hour < 12 ? 'AM' : 'PM' };
}

/** Formats the time of a `YYYY-MM-DDTHH:mm` value as "2:12 PM" or "14:12". */
export function formatClockTime(localDateTime: string, use24h: boolean): string {
  const { digits, dayPeriod } = getClockTimeParts(localDateTime, use24h);
  return dayPeriod ? `${digits} ${dayPeriod}` : digits;
}
