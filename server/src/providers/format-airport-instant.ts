import { convertToLocalDateTime, getUtcOffsetMinutes } from '@airport/domain/time';

/** Formats an instant with the UTC offset of `timeZone`: `2027-03-15T14:05:00-04:00`. */
export function formatAirportInstant(epochMs: number, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMinutes(timeZone, epochMs);
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${convertToLocalDateTime(epochMs, timeZone)}:00${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
