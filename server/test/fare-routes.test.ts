import { type FareResults, fareResultsSchema, type NearbyFares } from '@airport/domain/fares';
import { HOUR_MS } from '@airport/domain/time';
import type { FastifyInstance } from 'fastify';

import type { ProviderOffer } from '../src/providers/provider-types';
import { setUpDatabase } from './support/test-database';
import { createInstance, createTestContext, createTestServer } from './support/test-server';

const database = setUpDatabase();
const ROUTE = 'originCode=STT&destinationCode=MIA';
const SEARCH = `${ROUTE}&departureDate=2027-03-15&passengerCount=2`;
const LIVE_SEARCH_URL =
  'https://skyscanner.net/g/referrals/v1/flights/day-view/?origin=STT&destination=MIA&outboundDate=2027-03-15&adultsv2=2';

function buildOffer(overrides: Partial<ProviderOffer> = {}): ProviderOffer {
  return {
    id: 'a1',
    airline: 'American Airlines',
    airlineCode: 'AA',
    from: 'STT',
    to: 'MIA',
    depart: '2027-03-15T14:05:00-04:00',
    price: 250,
    currency: 'USD',
    stops: 0,
    ...overrides,
  };
}

function createServerWithoutKey(): Promise<FastifyInstance> {
  const { dependencies } = createTestContext(database);
  return createInstance({ ...dependencies, providers: { ...dependencies.providers, fares: undefined } });
}

describe('/fares', () => {
  it('sorts offers by price, and adds the live search', async () => {
    const { server, fares } = await createTestServer(database);
    fares.fetchOffers.mockResolvedValue([buildOffer(), buildOffer({ id: 'a2', price: 199 })]);

    expect(fareResultsSchema.parse((await server.inject(`/fares?${SEARCH}`)).json())).toMatchObject({
      offers: [{ id: 'a2' }, { id: 'a1' }],
      searchUrl: LIVE_SEARCH_URL,
    });
  });

  it("keeps each airline's cheapest offer when it truncates the list", async () => {
    const { server, fares } = await createTestServer(database);
    const cheapOffers = Array.from({ length: 40 }, (_value, index) =>
      buildOffer({ depart: `2027-03-15T14:${10 + index}:00-04:00` }),
    );
    fares.fetchOffers.mockResolvedValue([...cheapOffers, buildOffer({ airline: 'Delta', price: 900 })]);

    const { offers } = (await server.inject(`/fares?${SEARCH}`)).json<FareResults>();

    expect([offers.length, offers.at(-1)?.airline]).toEqual([30, 'Delta']);
  });

  it("does not give one client's Host header to another", async () => {
    const { server, fares } = await createTestServer(database);
    fares.fetchOffers.mockResolvedValue([buildOffer()]);
    await server.inject({ url: `/fares?${SEARCH}`, headers: { host: 'other.example' } });

    const response = await server.inject({ url: `/fares?${SEARCH}`, headers: { host: 'api.example' } });

    expect(response.json().offers[0].bookUrl).toBe(
      `http://api.example/fares/book?offerId=a1&airlineCode=AA&${SEARCH}`,
    );
    expect(response.headers['cache-control']).toBe('private, max-age=900');
  });

  it('builds bookUrl from the public URL when it is set', async () => {
    const { server, fares } = await createTestServer(database, { publicUrl: 'https://api.example/' });
    fares.fetchOffers.mockResolvedValue([buildOffer()]);

    const response = await server.inject({ url: `/fares?${SEARCH}`, headers: { host: 'other.example' } });

    expect(response.json().offers[0].bookUrl).toMatch('https://api.example/fares/book?');
  });

  it('does not serve prices that are over an hour old', async () => {
    const { server, fares, clock } = await createTestServer(database);
    await server.inject(`/fares?${SEARCH}`);
    fares.fetchOffers.mockRejectedValue(new Error('Outage'));
    clock.advanceTime(2 * HOUR_MS);

    expect((await server.inject(`/fares?${SEARCH}`)).statusCode).toBe(503);
  });

  it('rejects a past date', async () => {
    const { server } = await createTestServer(database);

    expect((await server.inject(`/fares?${ROUTE}&departureDate=2027-01-09`)).json().error.message).toBe(
      'departureDate: The departure date can’t be in the past.',
    );
  });

  it('answers 503 without a key', async () => {
    const server = await createServerWithoutKey();

    const response = await server.inject(`/fares?${SEARCH}`);

    expect([response.statusCode, response.json().error.code]).toEqual([503, 'provider_not_configured']);
  });
});

describe('/fares/nearby-dates', () => {
  it('centers seven dates on the departure, with null for an unpriced date', async () => {
    const { server, fares } = await createTestServer(database);
    fares.fetchLowestPrices.mockResolvedValue({ '2027-03-15': 250 });

    const { dates } = (await server.inject(`/fares/nearby-dates?${SEARCH}`)).json<NearbyFares>();

    expect(dates.map(({ price }) => price)).toEqual([null, null, null, 250, null, null, null]);
  });

  it('starts today at the earliest, and keeps the length of the stay', async () => {
    const { server } = await createTestServer(database);

    const response = await server.inject(
      `/fares/nearby-dates?${ROUTE}&departureDate=2027-01-11&returnDate=2027-01-15`,
    );

    expect(response.json().dates[0]).toEqual({
      departureDate: '2027-01-10',
      returnDate: '2027-01-14',
      price: null,
    });
  });
});

describe('/fares/book', () => {
  it.each([
    ['offerId=a1', { offerId: 'a1' }],
    ['flightNumber=AA943', { flightNumber: 'AA943' }],
  ])('redirects %s to the seller', async (parameter, expectedTarget) => {
    const { server, fares } = await createTestServer(database);
    fares.fetchBookingUrl.mockResolvedValue('https://seller.example/flight');

    const response = await server.inject(`/fares/book?${SEARCH}&${parameter}`);

    expect([response.statusCode, response.headers.location]).toEqual([302, 'https://seller.example/flight']);
    expect(fares.fetchBookingUrl.mock.calls[0]?.[0]).toEqual(expectedTarget);
  });

  it("redirects to the airline's live search when the provider fails", async () => {
    const { server, fares } = await createTestServer(database);
    fares.fetchBookingUrl.mockRejectedValue(new Error('Outage'));

    expect((await server.inject(`/fares/book?${SEARCH}&flightNumber=AA943`)).headers.location).toBe(
      `${LIVE_SEARCH_URL}&airlines=AA`,
    );
  });

  it('redirects to the live search without a key', async () => {
    expect(
      (await (await createServerWithoutKey()).inject(`/fares/book?${SEARCH}&offerId=a1`)).headers.location,
    ).toBe(LIVE_SEARCH_URL);
  });

  it('never redirects to a URL from the request', async () => {
    const { server } = await createTestServer(database);

    const response = await server.inject(
      `/fares/book?${SEARCH}&offerId=https://other.example&airlineCode=//other.example`,
    );

    expect(response.headers.location).toBe(LIVE_SEARCH_URL);
  });
});
