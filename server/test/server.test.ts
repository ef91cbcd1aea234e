import { sql } from 'drizzle-orm';

import { createLogger } from '../src/logger';
import { createAeroDataBoxProvider } from '../src/providers/aerodatabox/aerodatabox-provider';
import { setUpProviderServer } from './support/provider-server';
import { createUnavailableDatabase, setUpDatabase } from './support/test-database';
import { createInstance, createTestContext, createTestServer } from './support/test-server';

const database = setUpDatabase();
const upstream = setUpProviderServer();

it.each([
  ['/flights/lookup?departureDate=2027-01-10', 'flightNumber'],
  ['/flights/lookup?flightNumber=..%2F..&departureDate=2027-01-10', 'flightNumber'],
  ['/flights/lookup?flightNumber=AA1&flightNumber=AA2&departureDate=2027-01-10', 'flightNumber'],
  ['/flights/lookup?flightNumber=AA1&departureDate=2027-02-30', 'departureDate'],
  ['/flights/lookup?flightNumber=AA1&departureDate=2030-01-10', 'departureDate'],
  ['/flights/lookup?flightNumber=AA1&departureDate=2027-01-10&originCode=Miami', 'originCode'],
  ['/positions', 'callsign'],
  ['/positions?callsign=AAL1,AAL2', 'callsign'],
])('answers %s with a 400 that names %s and costs no provider request', async (url, parameterName) => {
  const { server, fetchBoard, fetchLegs, fetchPositions } = await createTestServer(database);

  const response = await server.inject(url);

  expect(response.statusCode).toBe(400);
  expect(response.json().error).toEqual({
    code: 'invalid_parameter',
    message: expect.stringMatching(`^${parameterName}: `),
  });
  expect([fetchBoard, fetchLegs, fetchPositions].flatMap(({ mock }): unknown[] => mock.calls)).toEqual([]);
});

it('answers an unknown route in the error shape', async () => {
  const { server } = await createTestServer(database);

  expect((await server.inject('/unknown')).json().error.code).toBe('route_not_found');
});

it('finishes a request in progress when it closes', async () => {
  const { server, fetchBoard } = await createTestServer(database);
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  let closing: Promise<undefined> | undefined;
  fetchBoard.mockImplementation(() => {
    closing = server.close();
    return new Promise((resolve) => setTimeout(resolve, 30, []));
  });

  const response = await fetch(`${address}/flights`);
  await response.arrayBuffer();
  await closing;

  expect(response.status).toBe(200);
});

describe('/health', () => {
  it("reports each provider's last success and remaining quota", async () => {
    const { server } = await createTestServer(database);
    await server.inject('/flights');

    expect((await server.inject('/health')).json()).toMatchObject({
      database: 'up',
      providers: {
        flights: { lastSuccessAt: '2027-01-10T17:00:00.000Z', remainingQuota: 999 },
        positions: { lastSuccessAt: null, remainingQuota: 1000 },
      },
    });
  });

  it('reports that the database is down', async () => {
    const { server } = await createTestServer(await createUnavailableDatabase());

    expect((await server.inject('/health')).json()).toEqual({ database: 'down', providers: {} });
  });
});

describe('log', () => {
  it('omits a key that the provider repeats in its error', async () => {
    const logLines: string[] = [];
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    const { dependencies, clock } = createTestContext(database);
    const flights = createAeroDataBoxProvider({
      baseUrl: upstream.baseUrl,
      apiKey: 'k3y-value',
      dailyQuota: 9,
      clock,
      logger,
    });
    const server = await createInstance({
      ...dependencies,
      logger,
      providers: { ...dependencies.providers, flights },
    });
    upstream.respond = (response) => response.writeHead(401).end('Invalid key k3y-value');

    await server.inject('/flights');

    expect(logLines.join()).toContain('HTTP 401');
    expect(logLines.join()).not.toContain('k3y-value');
  });

  it('omits the parameters of a failed query', async () => {
    const logLines: string[] = [];
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });

    await database
      .execute(sql`select ${'push-token'} from missing_table`)
      .catch((error) => logger.warn({ err: error }, 'Failed'));

    expect(logLines.join()).toContain('missing_table');
    expect(logLines.join()).not.toContain('push-token');
  });
});
