import type { ServerResponse } from 'node:http';

import type { FastifyInstance } from 'fastify';

import { type Responder, respondWithStatus, setUpProviderServer } from './support/provider-server';
import { waitUntil } from './support/server-process';
import { type Adapters, createAdapters } from './support/test-adapters';
import { setUpDatabase } from './support/test-database';
import { createInstance, createTestContext, type TestContext } from './support/test-server';

const database = setUpDatabase();
const upstream = setUpProviderServer();

const HANGING_TIMEOUT_MS = 60_000;
const ROUTES: [url: string, providerNames: (keyof Adapters)[]][] = [
  ['/flights', ['flights']],
  ['/flights/lookup?flightNumber=DL1&departureDate=2027-02-01', ['flights']],
  ['/positions?callsign=AAL943', ['positions']],
  ['/rates', ['rates']],
  ['/weather', ['observations', 'warnings']],
  ['/hotels?q=bay', ['hotels']],
  ['/fares?originCode=STT&destinationCode=MIA&departureDate=2027-03-15', ['fares']],
];

/** Creates an instance that uses the real adapters for `providerNames`, and the context's mocks for the rest. */
function createInstanceWithAdapters(
  { dependencies }: TestContext,
  providerNames: (keyof Adapters)[],
  timeoutMs?: number,
): Promise<FastifyInstance> {
  const adapters = createAdapters(upstream, timeoutMs);
  const replacements = providerNames.map((name) => [name, { ...adapters[name], dailyQuota: 1000 }]);
  const providers = { ...dependencies.providers, ...Object.fromEntries(replacements) };
  return createInstance({ ...dependencies, providers });
}

describe.each(ROUTES)('%s', (url, providerNames) => {
  it.each<[string, Responder]>([
    ['HTTP 429', respondWithStatus(429)],
    ['HTML', (response) => response.end('<html>')],
  ])('answers 503 when its provider sends %s', async (_fault, respond) => {
    upstream.respond = respond;
    const server = await createInstanceWithAdapters(createTestContext(database), providerNames);

    const response = await server.inject(url);

    expect([response.statusCode, response.json().error.code]).toEqual([503, 'provider_unavailable']);
  });

  it('does not block the routes of other providers while its own hangs', async () => {
    const hangingResponses: ServerResponse[] = [];
    upstream.respond = (response) => hangingResponses.push(response);
    const context = createTestContext(database);
    const server = await createInstanceWithAdapters(context, providerNames, HANGING_TIMEOUT_MS);
    // More requests than the database pool has connections.
    const blockedRequests = Promise.all(Array.from({ length: 20 }, () => server.inject(url)));
    await waitUntil(() => hangingResponses.length === providerNames.length);
    const otherRoutes = ROUTES.filter(([, [name]]) => name !== providerNames[0]);

    const responses = await Promise.all(otherRoutes.map(([otherUrl]) => server.inject(otherUrl)));

    expect(responses.filter(({ statusCode }) => statusCode >= 500).map(({ body }) => body)).toEqual([]);
    for (const response of hangingResponses) response.destroy();
    await blockedRequests;
  });
});

it('holds no database connection while distinct searches wait for their provider', async () => {
  const hangingResponses: ServerResponse[] = [];
  upstream.respond = (response) => hangingResponses.push(response);
  const server = await createInstanceWithAdapters(
    createTestContext(database),
    ['hotels'],
    HANGING_TIMEOUT_MS,
  );

  const searches = Promise.all(
    Array.from({ length: 20 }, (_value, index) => server.inject(`/hotels?q=bay${index}`)),
  );
  await waitUntil(() => hangingResponses.length === 20);

  expect(database.$client.totalCount - database.$client.idleCount).toBe(0);
  for (const response of hangingResponses) response.destroy();
  await searches;
});
