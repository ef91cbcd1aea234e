import moment from 'moment-timezone/moment-timezone';

/** Returns the epoch milliseconds of an HTTP `Date` header, or null. Hermes guarantees only ISO 8601 parsing. */
export function parseHttpDate(text: string): number | null {
  const date = moment.utc(text, 'ddd, DD MMM YYYY HH:mm:ss [GMT]', true);
  return date.isValid() ? date.valueOf() : null;
}
