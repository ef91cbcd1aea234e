import { findAirlineByIata } from '@airport/domain/airlines';
import { findAirport } from '@airport/domain/airports';
import type { FareSearch } from '@airport/domain/fares';
import { convertToEpochMs, timeZoneSchema } from '@airport/domain/time';
import { z } from 'zod';

import { formatAirportInstant } from '../format-airport-instant';
import { optionalField } from '../optional-field';
import type { ProviderOffer } from '../provider-types';

const localTimeSchema = z.iso.datetime({ local: true });

const segmentSchema = z.object({
  marketing_carrier_code: optionalField(z.string()),
  departure_airport: z.string(),
  departure_time_local: localTimeSchema,
  departure_timezone: optionalField(timeZoneSchema),
  arrival_airport: z.string(),
  arrival_time_local: optionalField(localTimeSchema),
  arrival_timezone: optionalField(timeZoneSchema),
});

const legSchema = z.object({
  carrier: optionalField(z.string()),
  duration_minutes: optionalField(z.number().positive()),
  segments: z.tuple([segmentSchema], segmentSchema),
});

export const itinerarySchema = z.object({
  ignav_id: z.string(),
  price: z.object({ amount: z.number().positive(), currency: z.string(), status: optionalField(z.string()) }),
  outbound: legSchema,
  inbound: legSchema.nullish(),
});

type Leg = z.infer<typeof legSchema>;

/** Ignav prices the whole party. */
export function getPricePerPerson(partyPrice: number, passengerCount: number): number {
  return Math.round((partyPrice * 100) / passengerCount) / 100;
}

function convertToInstant(
  localTime: string | undefined,
  airportCode: string,
  feedTimeZone: string | undefined,
): string | undefined {
  const timeZone = feedTimeZone ?? findAirport(airportCode)?.tz;
  if (!localTime || !timeZone) return undefined;
  return formatAirportInstant(convertToEpochMs(localTime.slice(0, 16), timeZone), timeZone);
}

function getDepartureInstant({ segments: [segment] }: Leg): string | undefined {
  return convertToInstant(
    segment.departure_time_local,
    segment.departure_airport,
    segment.departure_timezone,
  );
}

/** Returns undefined for an unverified price, and for an itinerary without an airline or a required departure. */
export function convertItineraryToOffer(
  { ignav_id: id, price, outbound, inbound }: z.infer<typeof itinerarySchema>,
  search: FareSearch,
): ProviderOffer | undefined {
  const [firstSegment] = outbound.segments;
  const lastSegment = outbound.segments.at(-1) ?? firstSegment;
  const airlineCode = firstSegment.marketing_carrier_code;
  const airline = findAirlineByIata(airlineCode ?? '')?.name ?? outbound.carrier ?? airlineCode;
  const departure = getDepartureInstant(outbound);
  const returnDeparture = inbound ? getDepartureInstant(inbound) : undefined;
  if (price.status === 'unverified' || !airline || !departure) return undefined;
  if (search.returnDate && !returnDeparture) return undefined;

  return {
    id,
    airline,
    airlineCode,
    from: firstSegment.departure_airport,
    to: lastSegment.arrival_airport,
    depart: departure,
    arrive: convertToInstant(
      lastSegment.arrival_time_local,
      lastSegment.arrival_airport,
      lastSegment.arrival_timezone,
    ),
    return: returnDeparture,
    price: getPricePerPerson(price.amount, search.passengerCount),
    currency: price.currency,
    stops: outbound.segments.length - 1,
    durationMinutes: outbound.duration_minutes,
    returnStops: inbound ? inbound.segments.length - 1 : undefined,
  };
}
