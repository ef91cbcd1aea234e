import type { Flight } from '@airport/domain/flights';
import { MINUTE_MS } from '@airport/domain/time';

import { buildFlight, buildLeg } from './support/builders';
import { createNotificationHarness, database } from './support/notification-harness';
import { createTestServer } from './support/test-server';

const FIRST_ID = 'AA943-MIA-STT-2027-01-10';
const SECOND_ID = 'AA943-MIA-STT-2027-01-10-2';
const firstFlight = buildFlight();

function buildSecondFlight(overrides: Partial<Flight> = {}): Flight {
  return buildFlight({
    status: 'scheduled',
    scheduled: '2027-01-11T01:30:00.000Z',
    otherAirport: { scheduled: '2027-01-10T22:50:00.000Z' },
    ...overrides,
  });
}

it('lists both flights of a number that repeats its route, in time order', async () => {
  const { server, fetchBoard } = await createTestServer(database);
  fetchBoard.mockResolvedValue([buildSecondFlight(), firstFlight]);

  expect((await server.inject('/flights')).json().flights).toMatchObject([
    { id: FIRST_ID, status: 'departed' },
    { id: SECOND_ID, status: 'scheduled', rotation: 2 },
  ]);
});

it("keeps the second flight's id after the first leaves the board", async () => {
  const { server, clock, fetchBoard } = await createTestServer(database);
  fetchBoard.mockResolvedValue([firstFlight, buildSecondFlight()]);
  await server.inject('/flights');
  fetchBoard.mockResolvedValue([buildSecondFlight({ scheduled: '2027-01-11T01:45:00.000Z' })]);
  clock.advanceTime(MINUTE_MS);

  expect((await server.inject('/flights')).json().flights).toMatchObject([{ id: SECOND_ID }]);
});

it('gives the legs of a lookup the ids of the board', async () => {
  const { server, fetchBoard, fetchLegs } = await createTestServer(database);
  const firstLeg = buildLeg();
  const secondLeg = buildLeg({ origin: { ...firstLeg.origin, scheduled: '2027-01-10T22:50:00.000Z' } });
  fetchBoard.mockResolvedValue([]);
  fetchLegs.mockResolvedValue([secondLeg, firstLeg]);

  const response = await server.inject('/flights/lookup?flightNumber=AA943&departureDate=2027-01-10');

  expect(response.json().legs).toMatchObject([{ id: FIRST_ID }, { id: SECOND_ID }]);
});

it('notifies a subscriber of the second flight about that flight only', async () => {
  const { fetchBoard, subscribe, runWorkers, getMessages } = createNotificationHarness();
  fetchBoard.mockResolvedValue([firstFlight, buildSecondFlight()]);
  await subscribe({ rotation: 2 });

  fetchBoard.mockResolvedValue([
    buildFlight({ status: 'landed' }),
    buildSecondFlight({ status: 'cancelled' }),
  ]);
  await runWorkers(MINUTE_MS);

  expect(getMessages()).toMatchObject([{ title: 'AA 943 is cancelled', data: { flightId: SECOND_ID } }]);
});
