import { HOUR_MS, MINUTE_MS } from '@airport/domain/time';

import { getLookupTtlMs } from '../src/services/lookup-ttl';
import { buildFlight, buildLeg } from './support/builders';
import { createUnavailableDatabase, setUpDatabase } from './support/test-database';
import { createTestServer } from './support/test-server';

const database = setUpDatabase();
const LOOKUP_URL = '/flights/lookup?flightNumber=AA943&departureDate=2027-01-10';
const EARLIER_LEG = buildLeg({
  id: 'AA943-BOS-MIA-2027-01-10',
  status: 'landed',
  origin: { airportCode: 'BOS', city: 'Boston', scheduled: '2027-01-10T10:00:00Z' },
  destination: { airportCode: 'MIA', city: 'Miami', scheduled: '2027-01-10T13:30:00Z' },
});

it('serves a board leg with a matching route without a lookup request', async () => {
  const { server, fetchLegs } = await createTestServer(database);

  const response = await server.inject(`${LOOKUP_URL}&originCode=MIA&destinationCode=STT`);

  expect(response.json().legs).toMatchObject([{ id: 'AA943-MIA-STT-2027-01-10' }]);
  expect(fetchLegs).not.toHaveBeenCalled();
});

it("adds the legs that the board lacks, and prefers the board's version of the others", async () => {
  const { server, fetchLegs } = await createTestServer(database);
  fetchLegs.mockResolvedValue([buildLeg({ status: 'scheduled' }), EARLIER_LEG]);

  expect((await server.inject(LOOKUP_URL)).json().legs).toMatchObject([
    { id: 'AA943-BOS-MIA-2027-01-10' },
    { id: 'AA943-MIA-STT-2027-01-10', status: 'departed' },
  ]);
});

it('prefers a newer lookup to an outdated board', async () => {
  const { server, clock, fetchBoard, fetchLegs } = await createTestServer(database);
  await server.inject('/flights');
  clock.advanceTime(HOUR_MS);
  fetchBoard.mockRejectedValue(new Error('Down'));
  fetchLegs.mockResolvedValue([buildLeg({ status: 'landed' })]);

  expect((await server.inject(LOOKUP_URL)).json().legs).toMatchObject([{ status: 'landed' }]);
});

it("serves the board's legs when the lookup fails", async () => {
  const { server, fetchLegs } = await createTestServer(database);
  fetchLegs.mockRejectedValue(new Error('Down'));

  expect((await server.inject(LOOKUP_URL)).json().legs).toMatchObject([{ id: 'AA943-MIA-STT-2027-01-10' }]);
});

it('answers 503, not an empty list, when the lookup of an off-board flight fails', async () => {
  const { server, fetchLegs } = await createTestServer(database);
  fetchLegs.mockRejectedValue(new Error('Down'));

  const response = await server.inject('/flights/lookup?flightNumber=DL1&departureDate=2027-01-10');

  expect(response.statusCode).toBe(503);
});

it('keeps the requested number of a codeshare on the board', async () => {
  const { server, fetchBoard } = await createTestServer(database);
  fetchBoard.mockResolvedValue([buildFlight({ codeshares: ['BA4943'] })]);

  const response = await server.inject('/flights/lookup?flightNumber=BA4943&departureDate=2027-01-10');

  expect(response.json().legs).toMatchObject([{ number: 'BA4943', codeshares: ['AA943'] }]);
});

it('keeps the requested number when the provider answers with the operating flight', async () => {
  const { server, fetchLegs } = await createTestServer(database);
  fetchLegs.mockResolvedValue([EARLIER_LEG]);

  const response = await server.inject('/flights/lookup?flightNumber=BA4943&departureDate=2027-01-10');

  expect(response.json().legs).toMatchObject([{ id: 'BA4943-BOS-MIA-2027-01-10', callsign: 'AAL943' }]);
});

it('answers an unknown number with no legs', async () => {
  const { server } = await createTestServer(database);

  const response = await server.inject('/flights/lookup?flightNumber=AA9999&departureDate=2027-01-10');

  expect(response.json()).toEqual({ legs: [], fetchedAt: '2027-01-10T17:00:00.000Z' });
});

it('caches one empty result for every spelling of a number', async () => {
  const { server, fetchLegs } = await createTestServer(database);

  for (const flightNumber of ['aa 0506', 'AA506', 'AAL0506']) {
    await server.inject({ url: '/flights/lookup', query: { flightNumber, departureDate: '2027-02-01' } });
  }

  expect(fetchLegs.mock.calls).toEqual([['AA506', '2027-02-01']]);
});

it('looks up a carrier with no IATA code by its three-letter prefix', async () => {
  const { server, fetchLegs } = await createTestServer(database);

  await server.inject('/flights/lookup?flightNumber=qqq+0685&departureDate=2027-02-01');

  expect(fetchLegs).toHaveBeenCalledWith('QQQ685', '2027-02-01');
});

it('does not refresh the board for a distant date', async () => {
  const { server, fetchBoard } = await createTestServer(database);

  await server.inject('/flights/lookup?flightNumber=AA943&departureDate=2027-02-01');

  expect(fetchBoard).not.toHaveBeenCalled();
});

it('makes no lookup request while the database is down', async () => {
  const { server, fetchLegs } = await createTestServer(await createUnavailableDatabase());

  const response = await server.inject('/flights/lookup?flightNumber=DL1&departureDate=2027-02-01');

  expect(response.statusCode).toBe(503);
  expect(fetchLegs).not.toHaveBeenCalled();
});

describe('TTL of a leg scheduled from 14:50 to 17:30', () => {
  it.each([
    ['a day ahead', 'scheduled', '2027-01-09T14:50:00Z', 360],
    ['one hour before the active period', 'scheduled', '2027-01-10T10:50:00Z', 60],
    ['within 3 hours of departure', 'scheduled', '2027-01-10T12:00:00Z', 15],
    ['in the air', 'departed', '2027-01-10T16:00:00Z', 15],
    ['after landing', 'landed', '2027-01-10T17:40:00Z', 360],
    ['a day later with no reported landing', 'departed', '2027-01-11T17:40:00Z', 360],
  ] as const)('%s', (_phase, status, instant, expectedMinutes) => {
    expect(getLookupTtlMs([buildLeg({ status })], Date.parse(instant)) / MINUTE_MS).toBe(expectedMinutes);
  });
});
