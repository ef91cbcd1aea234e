import type { Flight, FlightLeg, Position } from '@airport/domain/flights';
import type { FastifyInstance } from 'fastify';

import { createServer } from '../../src/create-server';
import type { Database } from '../../src/database/connect-database';
import type { ServerDependencies, ServerSettings } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { buildFlight } from './builders';
import { createTestClock, type TestClock } from './test-clock';

interface TestOptions extends Partial<ServerSettings> {
  dailyQuota?: number;
}

export interface TestContext {
  dependencies: ServerDependencies;
  clock: TestClock;
  fetchBoard: jest.Mock<Promise<Flight[]>, []>;
  fetchLegs: jest.Mock<Promise<FlightLeg[]>, [string, string]>;
  fetchPositions: jest.Mock<Promise<Position[]>, [string[]]>;
}

const openServers: FastifyInstance[] = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** Returns dependencies with mock providers. The board holds one flight; other feeds are empty. */
export function createTestContext(
  database: Database,
  { dailyQuota = 1000, ...settings }: TestOptions = {},
): TestContext {
  const clock = createTestClock();
  const fetchBoard: TestContext['fetchBoard'] = jest.fn(async () => [buildFlight()]);
  const fetchLegs: TestContext['fetchLegs'] = jest.fn().mockResolvedValue([]);
  const fetchPositions: TestContext['fetchPositions'] = jest.fn().mockResolvedValue([]);
  const dependencies: ServerDependencies = {
    database,
    clock,
    logger: createLogger('silent'),
    providers: {
      flights: { name: 'flights', dailyQuota, fetchBoard, fetchLegs },
      positions: { name: 'positions', dailyQuota, fetchPositions },
    },
    settings: {
      trustProxy: false,
      rateLimitPerMinute: 6000,
      cacheMissLimitPerMinute: 30,
      boardTtlMs: 60_000,
      positionBatchIntervalMs: 20,
      ...settings,
    },
  };
  return { dependencies, clock, fetchBoard, fetchLegs, fetchPositions };
}

/** Creates an instance that is closed after the test. */
export async function createInstance(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const server = await createServer(dependencies);
  openServers.push(server);
  return server;
}

export async function createTestServer(
  database: Database,
  options?: TestOptions,
): Promise<TestContext & { server: FastifyInstance }> {
  const context = createTestContext(database, options);
  return { ...context, server: await createInstance(context.dependencies) };
}
