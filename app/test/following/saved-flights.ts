import type { Flight } from '@airport/domain/flights';
import type { FlightSegment, Trip } from '@airport/domain/trips';

import { buildFlight } from '../../../domain/test/builders';
import { type Database, openDatabase } from '../../src/database/open-database';
import { flightSegments, trips } from '../../src/database/schema';
import { createFakeDevice } from '../fakes/fake-device';

/** AA 1391 leaves St. Thomas at 4:05 PM (20:05 UTC) and reaches Miami at 6:14 PM (23:14 UTC). */
const DEFAULT_SEGMENT = {
  number: 'AA1391',
  airline: 'American Airlines',
  from: 'STT',
  fromCity: 'St. Thomas',
  depart: '2027-01-10T16:05',
  departTimeZone: 'America/St_Thomas',
  to: 'MIA',
  toCity: 'Miami',
  arrive: '2027-01-10T18:14',
  arriveTimeZone: 'America/New_York',
};

/** AA 943, as in the domain's builders. */
export const INBOUND_SEGMENT = {
  number: 'AA943',
  from: 'MIA',
  fromCity: 'Miami',
  depart: '2027-01-10T09:50',
  departTimeZone: 'America/New_York',
  to: 'STT',
  toCity: 'St. Thomas',
  arrive: '2027-01-10T13:30',
  arriveTimeZone: 'America/St_Thomas',
};

export const FUTURE_SEGMENT = { depart: '2027-01-22T16:05', arrive: '2027-01-22T18:14' };

/** The board row of the default segment. */
export function buildDeparture(overrides: Partial<Flight> = {}): Flight {
  return buildFlight({
    direction: 'dep',
    number: 'AA1391',
    scheduled: '2027-01-10T20:05:00Z',
    otherAirport: { timeZone: 'America/New_York', scheduled: '2027-01-10T23:14:00Z' },
    ...overrides,
  });
}

/** Inserts the trip "Winter", with one flight per entry of `segments`. */
export function insertTrip(
  database: Database,
  segments: Partial<FlightSegment>[] = [{}],
  overrides: Partial<Trip> = {},
) {
  const trip = {
    id: 'trip-1',
    name: 'Winter',
    startDate: '2027-01-10',
    endDate: '2027-01-22',
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
  database.insert(trips).values(trip).run();
  database
    .insert(flightSegments)
    .values(
      segments.map((segment, index) => ({
        ...DEFAULT_SEGMENT,
        id: `${trip.id}-${index}`,
        tripId: trip.id,
        ...segment,
      })),
    )
    .run();
}

export async function createTestDatabase() {
  return openDatabase((await createFakeDevice()).services.sqlite);
}

export async function createPermittedDevice(options?: Parameters<typeof createFakeDevice>[0]) {
  const device = await createFakeDevice(options);
  device.services.notifications.getPermission.mockResolvedValue('granted');
  return device;
}
