import type { Flight, FlightLeg, Position } from '@airport/domain/flights';
import type { FastifyInstance } from 'fastify';

import { createServer } from '../../src/create-server';
import type { Database } from '../../src/database/connect-database';
import type { ServerDependencies, ServerSettings } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import type {
  FareProvider,
  HotelProvider,
  ObservationProvider,
  PushProvider,
  RateProvider,
  WarningProvider,
} from '../../src/providers/provider-types';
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
  rates: jest.Mocked<RateProvider>;
  observations: jest.Mocked<ObservationProvider>;
  warnings: jest.Mocked<WarningProvider>;
  hotels: jest.Mocked<HotelProvider>;
  fares: jest.Mocked<FareProvider>;
  push: jest.Mocked<PushProvider>;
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
  const mockProviders = {
    rates: { name: 'rates', dailyQuota, fetchRates: jest.fn().mockResolvedValue({ rates: { USD: 1 } }) },
    observations: {
      name: 'observations',
      dailyQuota,
      fetchObservation: jest.fn().mockResolvedValue(undefined),
    },
    warnings: { name: 'warnings', dailyQuota, fetchWarnings: jest.fn().mockResolvedValue([]) },
    hotels: {
      name: 'hotels',
      dailyQuota,
      fetchHotels: jest.fn().mockResolvedValue([]),
      fetchPrices: jest.fn().mockResolvedValue({}),
    },
    fares: {
      name: 'fares',
      dailyQuota,
      fetchOffers: jest.fn().mockResolvedValue([]),
      fetchLowestPrices: jest.fn().mockResolvedValue({}),
      fetchBookingUrl: jest.fn().mockResolvedValue(undefined),
    },
    push: {
      sendMessages: jest.fn().mockResolvedValue([]),
      fetchUnregisteredTicketIds: jest.fn().mockResolvedValue([]),
    },
  };
  const dependencies: ServerDependencies = {
    database,
    clock,
    logger: createLogger('silent'),
    providers: {
      flights: { name: 'flights', dailyQuota, fetchBoard, fetchLegs },
      positions: { name: 'positions', dailyQuota, fetchPositions },
      ...mockProviders,
    },
    settings: {
      trustProxy: false,
      offBoardFlightsPerDay: 50,
      rateLimitPerMinute: 6000,
      cacheMissLimitPerMinute: 30,
      cacheMissLimitPerDay: 600,
      boardTtlMs: 60_000,
      positionBatchIntervalMs: 20,
      ...settings,
    },
  };
  return { dependencies, clock, fetchBoard, fetchLegs, fetchPositions, ...mockProviders };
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
