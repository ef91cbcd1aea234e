import type { FareSearch } from '@airport/domain/fares';

import type { ProviderOffer } from '../src/providers/provider-types';
import { buildFareSearch } from './support/builders';
import { respondWithJson, setUpProviderServer } from './support/provider-server';
import { createAdapters } from './support/test-adapters';

const upstream = setUpProviderServer();
const ROUND_TRIP = { returnDate: '2027-03-22' };

function buildSegment(
  originCode: string,
  departureTime: string,
  destinationCode: string,
  arrivalTime: string,
): object {
  return {
    marketing_carrier_code: 'B6',
    departure_airport: originCode,
    departure_time_local: departureTime,
    departure_timezone: null,
    arrival_airport: destinationCode,
    arrival_time_local: arrivalTime,
  };
}

function fetchOffers(overrides: object, search?: Partial<FareSearch>): Promise<ProviderOffer[]> {
  const segments = [
    buildSegment('STT', '2027-03-15T08:00:00', 'SJU', '2027-03-15T08:35:00'),
    buildSegment('SJU', '2027-03-15T10:00:00', 'LAX', '2027-03-15T15:10:00'),
  ];
  const itinerary = {
    ignav_id: 'a1',
    price: { amount: 501.5, currency: 'USD', status: 'verified' },
    outbound: { duration_minutes: 610, segments },
    inbound: null,
    ...overrides,
  };
  upstream.respond = respondWithJson({ itineraries: [itinerary] });
  return createAdapters(upstream).fares.fetchOffers(buildFareSearch(search));
}

it("prices per person, and gives each time its airport's offset", async () => {
  expect(await fetchOffers({})).toEqual([
    {
      id: 'a1',
      airline: 'JetBlue',
      airlineCode: 'B6',
      from: 'STT',
      to: 'LAX',
      depart: '2027-03-15T08:00:00-04:00',
      arrive: '2027-03-15T15:10:00-07:00',
      price: 250.75,
      currency: 'USD',
      stops: 1,
      durationMinutes: 610,
    },
  ]);
});

it('sends only the documented fields of a one-way search', async () => {
  await fetchOffers({});

  expect(upstream.requests[0]?.url.pathname).toBe('/fares/one-way');
  expect(upstream.requests[0]?.body).toEqual({
    origin: 'STT',
    destination: 'MIA',
    departure_date: '2027-03-15',
    adults: 2,
    market: 'US',
  });
});

it('reads the return of a round trip', async () => {
  const inbound = { segments: [buildSegment('DEL', '2027-03-22T23:30:00', 'STT', '2027-03-23T14:00:00')] };

  expect(await fetchOffers({ inbound }, ROUND_TRIP)).toMatchObject([
    { return: '2027-03-22T23:30:00+05:30', returnStops: 0 },
  ]);
  expect(upstream.requests[0]?.url.pathname).toBe('/fares/round-trip');
});

it('drops an unverified price', async () => {
  expect(await fetchOffers({ price: { amount: 90, currency: 'USD', status: 'unverified' } })).toEqual([]);
});

it('drops a round-trip offer without a return', async () => {
  expect(await fetchOffers({}, ROUND_TRIP)).toEqual([]);
});

it('returns the lowest price per person of each priced date', async () => {
  upstream.respond = respondWithJson({
    dates: [
      { departure_date: '2027-03-12', price: { amount: 400, currency: 'USD' }, status: 'priced' },
      { departure_date: '2027-03-13', price: null, status: 'no_price' },
    ],
  });
  const range = { ...buildFareSearch(), startDate: '2027-03-12', endDate: '2027-03-18' };

  expect(await createAdapters(upstream).fares.fetchLowestPrices(range)).toEqual({ '2027-03-12': 200 });
});

describe('booking links', () => {
  const SEARCH_LINK = { url: 'https://seller.example/search', specificity: 'search_results' };
  const EXACT_LINK = { url: 'https://seller.example/flight', specificity: 'exact_flight' };

  it.each([
    [
      'prefers a preselected flight',
      ['outbound', 'inbound'],
      [SEARCH_LINK, EXACT_LINK],
      'https://seller.example/flight',
    ],
    ['skips a seller of one leg', ['outbound'], [EXACT_LINK], undefined],
    [
      'skips a URL that is not HTTPS',
      ['outbound', 'inbound'],
      [{ url: 'http://seller.example/' }],
      undefined,
    ],
  ])('%s', async (_description, legs, links, expectedUrl) => {
    upstream.respond = respondWithJson({ booking_options: [{ legs, links }] });

    expect(
      await createAdapters(upstream).fares.fetchBookingUrl({ offerId: 'a1' }, buildFareSearch(ROUND_TRIP)),
    ).toBe(expectedUrl);
  });

  it('requests a flight by carrier and number', async () => {
    upstream.respond = respondWithJson({ booking_options: [] });

    await createAdapters(upstream).fares.fetchBookingUrl({ flightNumber: '9K8121' }, buildFareSearch());

    expect(upstream.requests[0]?.body).toMatchObject({
      outbound_carrier_code: '9K',
      outbound_flight_number: '8121',
      departure_date: '2027-03-15',
    });
  });
});
