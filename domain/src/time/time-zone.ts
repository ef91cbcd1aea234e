/**
 * Zone rules are bundled (2020 to 2040), so that a phone with an outdated tzdb agrees with the server.
 *
 * DST policy: a local time that occurs twice means its first occurrence. A local time that does not occur is
 * moved forward by `convertToEpochMs`; forms reject it first with `doesLocalDateTimeExist`.
 */
import moment from 'moment-timezone/moment-timezone';

import { MINUTE_MS } from './duration';
import packedTimeZones from './time-zones.json';

moment.tz.load(packedTimeZones);

function getZoneRules(timeZone: string): moment.MomentZone {
  const zoneRules = moment.tz.zone(timeZone);
  if (!zoneRules) throw new RangeError(`Unknown IANA time zone (timeZone=${timeZone})`);
  return zoneRules;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** Returns minutes east of UTC: -240 for St. Thomas. */
export function getUtcOffsetMinutes(timeZone: string, epochMs: number): number {
  // Subtraction instead of negation avoids -0 for UTC.
  return 0 - getZoneRules(timeZone).utcOffset(epochMs);
}

/** Returns "AST", or "UTC+5:45" for a zone that tzdb gives no letters. */
export function getTimeZoneAbbreviation(timeZone: string, epochMs: number): string {
  const abbreviation = getZoneRules(timeZone).abbr(epochMs);
  return abbreviation.replace(/^([+-])0?(\d{1,2}?)(\d{2})?$/, (_match, sign, hours, minutes) =>
    minutes ? `UTC${sign}${hours}:${minutes}` : `UTC${sign}${hours}`,
  );
}

/** Converts a `YYYY-MM-DDTHH:mm` wall-clock time in `timeZone` to an instant. */
export function convertToEpochMs(localDateTime: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  return wallClockMs + getZoneRules(timeZone).parse(wallClockMs) * MINUTE_MS;
}

/** Converts an instant to the `YYYY-MM-DDTHH:mm` wall-clock time in `timeZone`. */
export function convertToLocalDateTime(epochMs: number, timeZone: string): string {
  const wallClockMs = epochMs + getUtcOffsetMinutes(timeZone, epochMs) * MINUTE_MS;
  return new Date(wallClockMs).toISOString().slice(0, 16);
}

/** Converts an instant to the `YYYY-MM-DD` date in `timeZone`. */
export function convertToLocalDate(epochMs: number, timeZone: string): string {
  return convertToLocalDateTime(epochMs, timeZone).slice(0, 10);
}

/** Returns false for a wall-clock time that a DST transition skips. */
export function doesLocalDateTimeExist(localDateTime: string, timeZone: string): boolean {
  return convertToLocalDateTime(convertToEpochMs(localDateTime, timeZone), timeZone) === localDateTime;
}
