import { HOUR_MS, MINUTE_MS } from '@airport/domain/time';

import { buildPosition } from './support/builders';
import { setUpDatabase } from './support/test-database';
import { createInstance, createTestServer } from './support/test-server';

const database = setUpDatabase();
const POSITION_URL = '/positions?callsign=AAL943';
const TTL_MS = 15_000;

it('returns the position for a callsign in any case', async () => {
  const { server, fetchPositions } = await createTestServer(database);
  fetchPositions.mockResolvedValue([buildPosition()]);

  expect((await server.inject('/positions?callsign=aal943')).json()).toEqual(buildPosition());
});

it('answers 404 when the provider has no position', async () => {
  const { server } = await createTestServer(database);

  const response = await server.inject(POSITION_URL);

  expect([response.statusCode, response.json().error.code]).toEqual([404, 'position_not_found']);
});

it('answers 503, not 404, once the provider fails', async () => {
  const { server, clock, fetchPositions } = await createTestServer(database);
  await server.inject(POSITION_URL);
  clock.advanceTime(TTL_MS);
  fetchPositions.mockRejectedValue(new Error('Down'));

  expect((await server.inject(POSITION_URL)).statusCode).toBe(503);
});

it('answers 503 when the request for a new callsign fails', async () => {
  const { server, fetchPositions } = await createTestServer(database);
  await server.inject(POSITION_URL);
  fetchPositions.mockRejectedValue(new Error('Down'));

  expect((await server.inject('/positions?callsign=DAL1')).statusCode).toBe(503);
});

it('keeps the last position, with its true time, after the aircraft leaves coverage', async () => {
  const { server, clock, fetchPositions } = await createTestServer(database);
  fetchPositions.mockResolvedValueOnce([buildPosition()]);
  await server.inject(POSITION_URL);
  clock.advanceTime(2 * HOUR_MS);

  expect((await server.inject(POSITION_URL)).json()).toEqual(buildPosition());
});

it('discards a position that is more than 2 hours old', async () => {
  const { server, clock, fetchPositions } = await createTestServer(database);
  fetchPositions.mockResolvedValueOnce([buildPosition()]);
  await server.inject(POSITION_URL);
  clock.advanceTime(2 * HOUR_MS + 1);

  expect((await server.inject(POSITION_URL)).statusCode).toBe(404);
});

it("requests the board's moving flights along with the callsign", async () => {
  const { server, fetchPositions } = await createTestServer(database);
  await server.inject('/flights');

  await server.inject('/positions?callsign=DAL1');

  expect(fetchPositions.mock.calls).toEqual([[['AAL943', 'DAL1']]]);
});

it('finds the first position of a new callsign before the TTL ends', async () => {
  const { server, fetchPositions } = await createTestServer(database);
  await server.inject('/positions?callsign=DAL1');
  fetchPositions.mockResolvedValue([buildPosition()]);

  expect((await server.inject(POSITION_URL)).statusCode).toBe(200);
});

it('batches new callsigns into one request', async () => {
  const { server, fetchPositions } = await createTestServer(database, { positionBatchIntervalMs: 200 });
  await server.inject(POSITION_URL);

  await Promise.all(
    Array.from({ length: 20 }, (_, index) => server.inject(`/positions?callsign=DAL${index + 1}`)),
  );

  expect(fetchPositions.mock.calls.map(([callsigns]) => callsigns.length)).toEqual([1, 21]);
});

it('serves 300 clients of one aircraft with one request', async () => {
  const { server, fetchPositions } = await createTestServer(database);
  fetchPositions.mockResolvedValue([buildPosition()]);

  const responses = await Promise.all(Array.from({ length: 300 }, () => server.inject(POSITION_URL)));

  expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(300);
  expect(fetchPositions).toHaveBeenCalledTimes(1);
});

it('makes one request per TTL for callsigns tracked on two instances', async () => {
  const { server, dependencies, clock, fetchPositions } = await createTestServer(database);
  const otherServer = await createInstance(dependencies);
  await server.inject(POSITION_URL);
  await otherServer.inject('/positions?callsign=DAL1');
  clock.advanceTime(TTL_MS);
  fetchPositions.mockClear();

  await otherServer.inject('/positions?callsign=DAL1');
  await server.inject(POSITION_URL);

  expect(fetchPositions).toHaveBeenCalledTimes(1);
});

it('stops requesting a callsign 2 minutes after its last client', async () => {
  const { server, clock, fetchPositions } = await createTestServer(database);
  await server.inject('/positions?callsign=DAL1');
  clock.advanceTime(2 * MINUTE_MS + 1);

  await server.inject(POSITION_URL);

  expect(fetchPositions).toHaveBeenLastCalledWith(['AAL943']);
});

it('keeps requesting a polled callsign while a long TTL lasts', async () => {
  const { server, clock, fetchPositions } = await createTestServer(database, { dailyQuota: 2 });
  fetchPositions.mockResolvedValue([buildPosition()]);
  await server.inject(POSITION_URL);
  clock.advanceTime(209 * MINUTE_MS);
  await server.inject(POSITION_URL);
  clock.advanceTime(MINUTE_MS);

  await server.inject('/positions?callsign=DAL1');

  expect(fetchPositions).toHaveBeenLastCalledWith(['DAL1', 'AAL943']);
});

it('still updates in the last hour of the day on a small quota', async () => {
  const { server, clock, fetchPositions } = await createTestServer(database, { dailyQuota: 20 });
  fetchPositions.mockImplementation(async () => [buildPosition({ time: clock.getNowMs() })]);

  while (clock.getNowMs() < Date.parse('2027-01-10T23:58:00Z')) {
    await server.inject(POSITION_URL);
    clock.advanceTime(2 * MINUTE_MS);
  }

  expect((await server.inject(POSITION_URL)).json().time).toBeGreaterThan(Date.parse('2027-01-10T23:00:00Z'));
});

it('makes no early request for a new callsign while the quota is being spread', async () => {
  const { server, fetchPositions } = await createTestServer(database, { dailyQuota: 2 });
  await server.inject(POSITION_URL);

  const response = await server.inject('/positions?callsign=DAL1');

  expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '12600' } });
  expect(fetchPositions).toHaveBeenCalledTimes(1);
});
