import { createLogger } from '../../src/logger';
import { createAdsbLolProvider } from '../../src/providers/adsblol/adsblol-provider';
import { createAeroDataBoxProvider } from '../../src/providers/aerodatabox/aerodatabox-provider';
import { createAviationWeatherProvider } from '../../src/providers/aviationweather/aviationweather-provider';
import { createExpoPushProvider } from '../../src/providers/expo/expo-push-provider';
import { createFrankfurterProvider } from '../../src/providers/frankfurter/frankfurter-provider';
import { createIgnavProvider } from '../../src/providers/ignav/ignav-provider';
import { createLiteApiProvider } from '../../src/providers/liteapi/liteapi-provider';
import { createNwsProvider } from '../../src/providers/nws/nws-provider';
import type { Providers } from '../../src/providers/provider-types';
import { buildFareSearch, buildPushMessage } from './builders';
import type { ProviderServer } from './provider-server';
import { createTestClock } from './test-clock';

export type Adapters = Required<Providers>;

/** Returns every real adapter, pointed at `upstream`. */
export function createAdapters({ baseUrl }: Pick<ProviderServer, 'baseUrl'>, timeoutMs = 4000): Adapters {
  const options = { baseUrl, apiKey: 'secret', dailyQuota: 1, timeoutMs, logger: createLogger('silent') };
  return {
    flights: createAeroDataBoxProvider({ ...options, clock: createTestClock() }),
    positions: createAdsbLolProvider(options),
    rates: createFrankfurterProvider(options),
    observations: createAviationWeatherProvider(options),
    warnings: createNwsProvider(options),
    hotels: createLiteApiProvider(options),
    fares: createIgnavProvider(options),
    push: createExpoPushProvider({ ...options, accessToken: 'secret' }),
  };
}

const STAY = { checkIn: '2027-02-01', checkOut: '2027-02-04' };
const DATE_RANGE = { ...buildFareSearch(), startDate: '2027-03-12', endDate: '2027-03-18' };

export type SendRequest = (adapters: Adapters) => Promise<unknown>;

/** Every request that the server sends to a provider. */
export const REQUESTS = {
  board: ({ flights }) => flights.fetchBoard(),
  lookup: ({ flights }) => flights.fetchLegs('AA778', '2027-01-10'),
  positions: ({ positions }) => positions.fetchPositions(['AAL778']),
  rates: ({ rates }) => rates.fetchRates(),
  observation: ({ observations }) => observations.fetchObservation(),
  warnings: ({ warnings }) => warnings.fetchWarnings(),
  hotels: ({ hotels }) => hotels.fetchHotels('bay', { lat: 18, lon: -65 }),
  hotelPrices: ({ hotels }) => hotels.fetchPrices(['lp1'], STAY),
  offers: ({ fares }) => fares.fetchOffers(buildFareSearch()),
  lowestPrices: ({ fares }) => fares.fetchLowestPrices(DATE_RANGE),
  bookingUrl: ({ fares }) => fares.fetchBookingUrl({ offerId: 'a1' }, buildFareSearch()),
  push: ({ push }) => push.sendMessages([buildPushMessage()]),
  receipts: ({ push }) => push.fetchUnregisteredTicketIds(['ticket-1']),
} satisfies Record<string, SendRequest>;

export type RequestName = keyof typeof REQUESTS;
