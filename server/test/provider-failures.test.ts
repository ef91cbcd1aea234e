import { parseConfig } from '../src/config';
import { createLogger } from '../src/logger';
import { createProviders } from '../src/providers/create-providers';
import {
  type Responder,
  respondWithJson,
  respondWithStatus,
  setUpProviderServer,
} from './support/provider-server';
import { createAdapters, type RequestName, REQUESTS, type SendRequest } from './support/test-adapters';
import { createTestClock } from './support/test-clock';

const upstream = setUpProviderServer();

const API_KEY_HEADER = { 'x-api-key': 'secret' };
const BEARER_HEADER = { authorization: 'Bearer secret' };

it.each<[RequestName, Responder, unknown]>([
  ['board', respondWithStatus(204), []],
  ['lookup', respondWithStatus(204), []],
  ['positions', respondWithJson({ ac: [], now: 1 }), []],
  ['observation', respondWithStatus(204), undefined],
  ['warnings', respondWithJson({ features: [] }), []],
  ['hotels', respondWithJson({ data: null }), []],
  ['hotelPrices', respondWithJson({ error: { code: 2001 } }), {}],
  ['offers', respondWithJson({ itineraries: [] }), []],
  ['lowestPrices', respondWithJson({ dates: [] }), {}],
  ['bookingUrl', respondWithJson({ booking_options: [] }), undefined],
  ['receipts', respondWithJson({ data: {} }), []],
])('reads an empty %s response as an empty result', async (name, respond, expectedResult) => {
  upstream.respond = respond;

  expect(await REQUESTS[name](createAdapters(upstream))).toEqual(expectedResult);
});

it.each<[RequestName, Responder]>([
  ['rates', respondWithJson([])],
  ['push', respondWithJson({ data: [] })],
])('rejects an empty %s response', async (name, respond) => {
  upstream.respond = respond;

  await expect(REQUESTS[name](createAdapters(upstream))).rejects.toThrow(/unexpected shape|0 tickets/);
});

it.each<[RequestName, object]>([
  ['board', API_KEY_HEADER],
  ['positions', API_KEY_HEADER],
  ['hotels', API_KEY_HEADER],
  ['offers', API_KEY_HEADER],
  ['push', BEARER_HEADER],
  ['warnings', { accept: 'application/geo+json' }],
])("sends the %s provider's headers and the app's User-Agent", async (name, expectedHeaders) => {
  await REQUESTS[name](createAdapters(upstream)).catch(() => undefined);

  expect(upstream.requests[0]?.headers).toMatchObject({
    ...expectedHeaders,
    'user-agent': expect.stringContaining('AirportFlightInfo/'),
  });
});

it("sends the operator's contact in the User-Agent", async () => {
  const config = parseConfig({
    DATABASE_URL: 'postgresql://localhost/airport',
    AERODATABOX_API_KEY: 'key',
    ADSBLOL_BASE_URL: upstream.baseUrl,
    PROVIDER_CONTACT: 'https://airport.example/contact',
  });
  const { positions } = createProviders(config, createTestClock(), createLogger('silent'));

  await positions.fetchPositions(['AAL778']).catch(() => undefined);

  expect(upstream.requests[0]?.headers['user-agent']).toBe(
    'AirportFlightInfo/1.0 (+https://airport.example/contact)',
  );
});

describe.each(Object.entries<SendRequest>(REQUESTS))('%s request', (_name, sendRequest) => {
  it.each<[string, Responder, string]>([
    ['HTTP 500', respondWithStatus(500), 'HTTP 500'],
    ['HTTP 404', respondWithStatus(404), 'HTTP 404'],
    ['a redirect', respondWithStatus(302, { location: '/moved' }), 'HTTP 302'],
    ['HTML', (response) => response.end('<html>'), 'invalid JSON'],
    ['truncated JSON', (response) => response.end('{"ac":[{'), 'invalid JSON'],
    ['an error body with HTTP 200', respondWithJson({ message: 'Failure' }), 'unexpected shape'],
    ['a closed connection', (response) => response.destroy(), 'request failed'],
    ['an oversized body', (response) => response.end(' '.repeat(5_000_000)), 'exceeds 4194304 bytes'],
  ])('rejects %s', async (_fault, respond, expectedMessage) => {
    upstream.respond = respond;

    await expect(sendRequest(createAdapters(upstream))).rejects.toThrow(expectedMessage);
  });

  it.each<[string, Responder]>([
    ['headers', () => undefined],
    ['body', (response) => response.write('{')],
  ])('times out waiting for the %s', async (_part, respond) => {
    upstream.respond = respond;

    await expect(sendRequest(createAdapters(upstream, 50))).rejects.toThrow('timed out after 50 ms');
  });

  it('passes on the Retry-After of HTTP 429', async () => {
    upstream.respond = respondWithStatus(429, { 'retry-after': '120' });

    await expect(sendRequest(createAdapters(upstream))).rejects.toMatchObject({
      statusCode: 429,
      retryAfter: '120',
    });
  });
});
