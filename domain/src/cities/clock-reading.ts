import {
  convertToLocalDate,
  convertToLocalDateTime,
  formatDate,
  formatDuration,
  getRelativeDayName,
  getUtcOffsetMinutes,
} from '../time';

const DAYTIME_START_HOUR = 6;
const DAYTIME_END_HOUR = 18;

export interface ClockReading {
  /** `YYYY-MM-DDTHH:mm` in the city. */
  localDateTime: string;
  /** Minutes ahead of the device; negative when behind. */
  offsetMinutes: number;
  /** "Today", "Tomorrow" or "Yesterday". Across the date line two days can differ, which gives a date. */
  dayLabel: string;
  isDaytime: boolean;
}

export function getClockReading(timeZone: string, deviceTimeZone: string, nowMs: number): ClockReading {
  const localDateTime = convertToLocalDateTime(nowMs, timeZone);
  const localDate = localDateTime.slice(0, 10);
  const hour = Number(localDateTime.slice(11, 13));
  return {
    localDateTime,
    offsetMinutes: getUtcOffsetMinutes(timeZone, nowMs) - getUtcOffsetMinutes(deviceTimeZone, nowMs),
    dayLabel:
      getRelativeDayName(localDate, convertToLocalDate(nowMs, deviceTimeZone)) ?? formatDate(localDate),
    isDaytime: hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR,
  };
}

/** Returns "+9 h 45 min", "−4 h" or "Same time". */
export function formatClockOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'Same time';
  return `${offsetMinutes > 0 ? '+' : '−'}${formatDuration(Math.abs(offsetMinutes))}`;
}

/** Returns the offset for a screen reader: "9 hours 45 minutes ahead", "1 hour behind" or "same time". */
export function describeClockOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'same time';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return [
    hours > 0 && (hours === 1 ? '1 hour' : `${hours} hours`),
    minutes > 0 && `${minutes} minutes`,
    offsetMinutes > 0 ? 'ahead' : 'behind',
  ]
    .filter(Boolean)
    .join(' ');
}
