import { formatClockTime } from '@airport/domain/time';

/** `formatClockTime` takes a date and time, and ignores the date. */
const ARBITRARY_DATE = '2000-01-01';

/** Replaces each `{HH:mm}` in `template` with that time in the 12-hour or 24-hour format, on one line. */
export function formatClockTemplate(template: string, use24h: boolean): string {
  return template.replace(/\{(\d{2}:\d{2})\}/g, (_match, time: string) =>
    formatClockTime(`${ARBITRARY_DATE}T${time}`, use24h).replace(' ', '\u00A0'),
  );
}
