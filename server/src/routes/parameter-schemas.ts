import { HOME_AIRPORT } from '@airport/domain/airports';
import { convertToLocalDate, getDaysBetween, localDateSchema } from '@airport/domain/time';
import { z } from 'zod';

import type { Clock } from '../clock';
import { parseFeedFlightNumber } from '../parse-feed-flight-number';

/** The range of the provider's plan. */
const MAX_LOOKUP_DAY_COUNT = 365;

export const flightNumberSchema = z
  .string()
  .max(32)
  .transform(parseFeedFlightNumber)
  .pipe(z.string('Expected a flight number such as AA943'));

/** Empty for a leg whose airport the feed does not know. */
export const airportCodeSchema = z
  .string()
  .toUpperCase()
  .regex(/^([A-Z0-9]{3})?$/, 'Expected an IATA airport code');

/** Accepts the dates for which a flight can be looked up. */
export function createDepartureDateSchema(clock: Clock): z.ZodType<string, string> {
  function isInLookupRange(date: string): boolean {
    const todayDate = convertToLocalDate(clock.getNowMs(), HOME_AIRPORT.tz);
    return Math.abs(getDaysBetween(todayDate, date)) <= MAX_LOOKUP_DAY_COUNT;
  }

  return localDateSchema.pipe(
    z.string().refine(isInLookupRange, `Expected a date within ${MAX_LOOKUP_DAY_COUNT} days of today`),
  );
}
