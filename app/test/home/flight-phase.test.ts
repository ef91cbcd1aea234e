import { convertFlightToLeg, type Flight } from '@airport/domain/flights';

import { buildFlight } from '../../../domain/test/builders';
import { setFlightFollowed } from '../../src/database/follow-repository';
import type { Database } from '../../src/database/open-database';
import { listSavedFlights } from '../../src/database/saved-flight-repository';
import { getFlightPhase } from '../../src/features/home/flight-phase';
import { selectHomeFlights } from '../../src/features/home/home-flights';
import {
  buildDeparture,
  createTestDatabase,
  FUTURE_SEGMENT,
  INBOUND_SEGMENT,
  insertTrip,
} from '../following/saved-flights';

interface Scenario {
  now: string;
  /** Defaults to a trip with AA 1391. */
  seedDatabase?: (database: Database) => void;
  flights?: Flight[];
  fetchedAt?: string;
}

function followArrival(database: Database): void {
  setFlightFollowed(database, 'AA943-MIA-STT-2027-01-10', true);
}

async function selectNextFlight({ now, seedDatabase = insertTrip, flights = [], fetchedAt = now }: Scenario) {
  const database = await createTestDatabase();
  seedDatabase(database);
  const savedFlights = listSavedFlights(database, '2027-01-10');
  const observations = savedFlights.map(({ id }) => {
    const flight = flights.find((candidate) => candidate.id === id);
    return flight && { leg: convertFlightToLeg(flight), fetchedAt };
  });
  return selectHomeFlights(savedFlights, observations, Date.parse(now)).nextFlight;
}

async function getPhase(scenario: Scenario) {
  const flight = await selectNextFlight(scenario);
  return flight && getFlightPhase(flight, { nowMs: Date.parse(scenario.now), use24h: false });
}

describe('without live data', () => {
  it.each([
    ['2026-12-29T17:00:00Z', '12 days to go', 'Check-in opens Sat, Jan 9 at 4:05 PM'],
    ['2027-01-09T20:04:00Z', 'You fly tomorrow', 'Check-in opens today at 4:05 PM'],
    ['2027-01-09T20:05:00Z', 'Check-in is open', 'Leave by 12:35 PM tomorrow'],
    ['2027-01-10T15:00:00Z', 'Leave by 12:35 PM', 'In 1 h 35 min · 30 min to the airport'],
    ['2027-01-10T16:35:00Z', 'Be at the airport by 1:05 PM', 'It’s time to leave'],
    ['2027-01-10T17:05:00Z', 'Due to leave at 4:05 PM', 'No live updates yet'],
    ['2027-01-10T21:00:00Z', 'Due to land at 6:14 PM', 'No live updates yet'],
  ])('at %s shows "%s"', async (now, headline, detail) => {
    expect(await getPhase({ now })).toMatchObject({ headline, detail });
  });

  it('has no time to leave for a departure from another airport', async () => {
    const phase = await getPhase({
      now: '2027-01-10T11:00:00Z',
      seedDatabase: (database) => insertTrip(database, [INBOUND_SEGMENT]),
    });

    expect(phase).toMatchObject({ headline: 'Check-in is open', detail: 'Departs today at 9:50 AM' });
  });
});

describe('with live data', () => {
  it('counts down to the departure, with the gate', async () => {
    const phase = await getPhase({ now: '2027-01-10T17:12:00Z', flights: [buildDeparture({ gate: '4' })] });

    expect(phase).toMatchObject({ headline: 'Departs in 2 h 53 min', gate: '4' });
  });

  it('counts down to the departure, not the landing, of the user’s own flight to St. Thomas', async () => {
    const phase = await getPhase({
      now: '2027-01-10T13:50:00Z',
      seedDatabase: (database) => insertTrip(database, [INBOUND_SEGMENT]),
      flights: [buildFlight()],
    });

    expect(phase?.headline).toBe('Departs in 1 h');
  });

  it('shows boarding', async () => {
    const phase = await getPhase({
      now: '2027-01-10T19:40:00Z',
      flights: [buildDeparture({ status: 'boarding', gate: '4' })],
    });

    expect(phase).toMatchObject({ headline: 'Boarding at gate 4', detail: 'Departs in 25 min' });
  });

  it('counts down to the landing in the air', async () => {
    const phase = await getPhase({
      now: '2027-01-10T22:00:00Z',
      flights: [buildDeparture({ status: 'departed' })],
    });

    expect(phase?.headline).toBe('Lands in 1 h 14 min');
  });

  it('shows the baggage belt after landing', async () => {
    const phase = await getPhase({
      now: '2027-01-10T17:35:00Z',
      seedDatabase: followArrival,
      flights: [buildFlight({ status: 'landed', actualTime: '2027-01-10T17:30:00Z', baggageBelt: '2' })],
    });

    expect(phase).toMatchObject({ headline: 'Landed 5 min ago', detail: 'On time · Bags on belt 2' });
  });

  it.each([
    ['2027-01-10T15:00:00Z', 'Still leave by 12:35 PM. Counters close on schedule.'],
    ['2027-01-10T16:45:00Z', 'Still be at the airport by 1:05 PM. Counters close on schedule.'],
    ['2027-01-10T20:05:00Z', 'Departs in 2 h'],
  ])('at %s shows a delay with "%s"', async (now, detail) => {
    const phase = await getPhase({ now, flights: [buildDeparture({ estimated: '2027-01-10T22:05:00Z' })] });

    expect(phase).toMatchObject({ headline: 'Delayed 2 h', detail });
  });

  it('does not postpone the time to leave for a small delay', async () => {
    const phase = await getPhase({
      now: '2027-01-10T15:00:00Z',
      flights: [buildDeparture({ estimated: '2027-01-10T20:15:00Z' })],
    });

    expect(phase?.headline).toBe('Leave by 12:35 PM');
  });

  it('offers another flight after a cancellation', async () => {
    const phase = await getPhase({
      now: '2027-01-10T15:00:00Z',
      flights: [buildDeparture({ status: 'cancelled' })],
    });

    expect(phase).toMatchObject({ headline: 'Cancelled', action: 'findFlight' });
  });

  it('gives a followed arrival no check-in phase', async () => {
    const phase = await getPhase({
      now: '2027-01-10T08:30:00Z',
      seedDatabase: followArrival,
      flights: [buildFlight()],
    });

    expect(phase?.headline).toBe('Lands in 9 h');
  });

  it('prefers the saved times to an observation from weeks before the flight', async () => {
    const phase = await getPhase({
      now: '2027-01-10T15:00:00Z',
      flights: [buildDeparture({ scheduled: '2027-01-10T23:00:00Z' })],
      fetchedAt: '2026-12-20T00:00:00Z',
    });

    expect(phase?.headline).toBe('Leave by 12:35 PM');
  });
});

describe('the choice of the next flight', () => {
  it.each([
    ['today', {}, 'AA1391'],
    ['in 12 days', FUTURE_SEGMENT, 'AA943'],
  ])(
    'between an earlier followed arrival and an own flight %s',
    async (_description, segment, expectedNumber) => {
      const flight = await selectNextFlight({
        now: '2027-01-10T17:00:00Z',
        seedDatabase: (database) => {
          followArrival(database);
          insertTrip(database, [segment]);
        },
        flights: [buildFlight()],
      });

      expect(flight?.leg.number).toBe(expectedNumber);
    },
  );

  it('takes the followed arrival that lands first', async () => {
    const longFlight = buildFlight({
      number: 'AA1',
      scheduled: '2027-01-10T18:00:00Z',
      otherAirport: { scheduled: '2027-01-10T12:00:00Z' },
    });
    const flight = await selectNextFlight({
      now: '2027-01-10T17:00:00Z',
      seedDatabase: (database) => {
        followArrival(database);
        setFlightFollowed(database, longFlight.id, true);
      },
      flights: [longFlight, buildFlight()],
    });

    expect(flight?.leg.number).toBe('AA943');
  });

  it('moves to the connection once the first flight has landed', async () => {
    const flight = await selectNextFlight({
      now: '2027-01-10T17:35:00Z',
      seedDatabase: (database) => insertTrip(database, [INBOUND_SEGMENT, { to: 'STX' }]),
      flights: [buildFlight({ status: 'landed' })],
    });

    expect(flight?.leg.number).toBe('AA1391');
  });

  it('drops a flight that is over', async () => {
    expect(await selectNextFlight({ now: '2027-01-11T02:00:00Z' })).toBeUndefined();
  });
});
