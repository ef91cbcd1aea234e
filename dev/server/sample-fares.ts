import { setTimeout as sleep } from 'node:timers/promises';

import { findAirlineByIata } from '@airport/domain/airlines';
import { type Airport, findAirport } from '@airport/domain/airports';
import type { FareSearch } from '@airport/domain/fares';
import { getDistanceM } from '@airport/domain/geography';
import { addDays, convertToEpochMs, getDaysBetween, MINUTE_MS } from '@airport/domain/time';
import type { Clock } from '@airport/server/clock';
import { formatAirportInstant } from '@airport/server/providers/format-airport-instant';
import {
  BASE_CURRENCY,
  type FareProvider,
  type ProviderOffer,
} from '@airport/server/providers/provider-types';

/** Long enough to see the loading state. */
const SEARCH_DELAY_MS = 800;
const LAYOVER_MINUTES = 135;
/** From Sunday to Saturday. */
const WEEKDAY_PRICE_FACTORS = [1.22, 1.05, 0.88, 0.92, 1, 1.14, 1.34];

const SAMPLE_FLIGHTS = [
  { airlineCode: 'DL', departureTime: '08:10', returnTime: '06:45', stops: 1, priceFactor: 1.31 },
  { airlineCode: 'AA', departureTime: '11:35', returnTime: '09:50', stops: 0, priceFactor: 1.24 },
  { airlineCode: 'B6', departureTime: '13:20', returnTime: '07:15', stops: 1, priceFactor: 1 },
  { airlineCode: 'UA', departureTime: '14:55', returnTime: '08:30', stops: 1, priceFactor: 1.46 },
  { airlineCode: 'AA', departureTime: '16:05', returnTime: '12:25', stops: 0, priceFactor: 1.12 },
  { airlineCode: 'DL', departureTime: '18:40', returnTime: '05:30', stops: 2, priceFactor: 1.68 },
];

function getAirport(airportCode: string): Airport {
  const airport = findAirport(airportCode);
  if (!airport) throw new RangeError(`Unknown airport (airportCode=${airportCode})`);
  return airport;
}

function createOffers(search: FareSearch, nowMs: number): ProviderOffer[] {
  const { departureDate, returnDate } = search;
  const origin = getAirport(search.originCode);
  const destination = getAirport(search.destinationCode);
  const distanceKm = getDistanceM(origin, destination) / 1000;
  const weekdayFactor = WEEKDAY_PRICE_FACTORS[new Date(departureDate).getUTCDay()] ?? 1;
  const basePrice = (70 + distanceKm * 0.07) * weekdayFactor * (returnDate ? 1.85 : 1);

  return SAMPLE_FLIGHTS.map(({ airlineCode, departureTime, returnTime, stops, priceFactor }, index) => {
    const departureMs = convertToEpochMs(`${departureDate}T${departureTime}`, origin.tz);
    const durationMinutes = 5 * Math.round((35 + distanceKm / 12.5) / 5) + stops * LAYOVER_MINUTES;
    return {
      id: `sample-${index + 1}`,
      airline: findAirlineByIata(airlineCode)?.name ?? airlineCode,
      airlineCode,
      from: origin.code,
      to: destination.code,
      depart: formatAirportInstant(departureMs, origin.tz),
      arrive: formatAirportInstant(departureMs + durationMinutes * MINUTE_MS, destination.tz),
      ...(returnDate && {
        return: formatAirportInstant(
          convertToEpochMs(`${returnDate}T${returnTime}`, destination.tz),
          destination.tz,
        ),
        returnStops: stops,
      }),
      price: Math.round(basePrice * priceFactor),
      currency: BASE_CURRENCY,
      stops,
      durationMinutes,
    };
  }).filter((offer) => Date.parse(offer.depart) > nowMs);
}

/** Invented fares for any route, by distance and weekday. There are no sellers, so Book opens the live search. */
export function createSampleFares(clock: Clock): Omit<FareProvider, 'name' | 'dailyQuota'> {
  return {
    fetchOffers: (search) => sleep(SEARCH_DELAY_MS, createOffers(search, clock.getNowMs())),

    async fetchLowestPrices({ startDate, endDate, stayDayCount, ...route }) {
      const prices: Record<string, number> = {};
      for (let dayIndex = 0; dayIndex <= getDaysBetween(startDate, endDate); dayIndex += 1) {
        const departureDate = addDays(startDate, dayIndex);
        const returnDate = stayDayCount === undefined ? undefined : addDays(departureDate, stayDayCount);
        const offers = createOffers({ ...route, departureDate, returnDate }, clock.getNowMs());
        if (offers.length > 0) prices[departureDate] = Math.min(...offers.map(({ price }) => price));
      }
      return sleep(SEARCH_DELAY_MS, prices);
    },

    fetchBookingUrl: async () => undefined,
  };
}
