import { type Flight, isDepartureDelayed } from '@airport/domain/flights';

import { createLogger } from '../src/logger';
import { createAeroDataBoxProvider } from '../src/providers/aerodatabox/aerodatabox-provider';
import { buildArrivalRow, buildDepartureRow, buildTime } from './support/aerodatabox-rows';
import { respondWithJson, setUpProviderServer } from './support/provider-server';
import { createTestClock } from './support/test-clock';

const upstream = setUpProviderServer();

/** Reads `body` as the board at 17:00 UTC. */
function fetchBoard(body: unknown): Promise<Flight[]> {
  upstream.respond = respondWithJson(body);
  const options = { baseUrl: upstream.baseUrl, apiKey: 'key', dailyQuota: 1 };
  return createAeroDataBoxProvider({
    ...options,
    clock: createTestClock(),
    logger: createLogger('silent'),
  }).fetchBoard();
}

async function fetchArrival(overrides: Parameters<typeof buildArrivalRow>[0]): Promise<Flight | undefined> {
  return (await fetchBoard({ arrivals: [buildArrivalRow(overrides)] }))[0];
}

describe('identity', () => {
  it('gives different ids to one number that flies in and out', async () => {
    const flights = await fetchBoard({ arrivals: [buildArrivalRow()], departures: [buildDepartureRow()] });

    expect(flights.map(({ id }) => id)).toEqual(['AA778-MIA-STT-2027-01-10', 'AA778-STT-MIA-2027-01-10']);
  });

  it('dates a flight by its local scheduled departure', async () => {
    const scheduledTime = { utc: '2027-01-10 04:30Z', local: '2027-01-09 23:30-05:00' };

    const flight = await fetchArrival({ departure: { scheduledTime, revisedTime: buildTime('06:00') } });

    expect(flight?.id).toBe('AA778-MIA-STT-2027-01-09');
  });

  it('lists a repeated row once', async () => {
    expect(await fetchBoard({ arrivals: [buildArrivalRow(), buildArrivalRow()] })).toHaveLength(1);
  });

  it.each([
    ['once when an aircraft cannot return in between', '17:00', '19:40', 1],
    ['twice when an aircraft can return in between', '21:00', '23:40', 2],
  ])(
    'lists a number with two departures %s',
    async (_description, departureTime, arrivalTime, expectedCount) => {
      const laterRow = buildArrivalRow({
        departure: { scheduledTime: buildTime(departureTime) },
        arrival: { scheduledTime: buildTime(arrivalTime) },
      });

      expect(await fetchBoard({ arrivals: [buildArrivalRow(), laterRow] })).toHaveLength(expectedCount);
    },
  );

  it('keeps the three-letter prefix and the feed name of a carrier with no IATA code', async () => {
    const flight = await fetchArrival({ number: 'QQQ 0685', airline: { name: 'Island Hopper' } });

    expect(flight).toMatchObject({ number: 'QQQ685', airline: 'Island Hopper' });
  });

  it('takes the airline name, city and coordinates from the bundled tables', async () => {
    expect(await fetchArrival({})).toMatchObject({
      airline: 'American Airlines',
      otherCity: 'Miami',
      otherAirport: { coordinates: { lat: expect.closeTo(25.8, 1), lon: expect.closeTo(-80.3, 1) } },
    });
  });

  it('gives an unknown airport an empty code', async () => {
    const flight = await fetchArrival({ departure: { airport: { name: 'Unknown' } } });

    expect(flight).toMatchObject({ id: 'AA778--STT-2027-01-10', otherCode: '' });
  });

  it("keeps a regional operator's callsign", async () => {
    const flight = await fetchArrival({ number: 'AA 3901', callSign: 'ENY3901' });

    expect(flight).toMatchObject({ number: 'AA3901', callsign: 'ENY3901' });
  });
});

describe('codeshares', () => {
  const codeshare = { number: 'BA 4778', codeshareStatus: 'IsCodeshared' };

  it('merges a codeshare into the operating row without taking its status', async () => {
    const flights = await fetchBoard({
      arrivals: [buildArrivalRow({ ...codeshare, status: 'Canceled' }), buildArrivalRow()],
    });

    expect(flights).toMatchObject([{ number: 'AA778', status: 'scheduled', codeshares: ['BA4778'] }]);
  });

  it('matches by registration when the airport is unknown', async () => {
    const aircraft = { reg: 'N100AA' };
    const codeshareRow = buildArrivalRow({
      ...codeshare,
      aircraft,
      departure: { airport: { name: 'Unknown' } },
    });

    const flights = await fetchBoard({ arrivals: [codeshareRow, buildArrivalRow({ aircraft })] });

    expect(flights).toMatchObject([{ codeshares: ['BA4778'] }]);
  });

  it.each([
    ['time', { arrival: { scheduledTime: buildTime('17:45') } }],
    ['airport', { departure: { airport: { iata: 'BOS' } } }],
  ])('drops a codeshare with another %s', async (_difference, overrides) => {
    const flights = await fetchBoard({
      arrivals: [buildArrivalRow(), buildArrivalRow({ ...codeshare, ...overrides })],
    });

    expect(flights.map((flight) => flight.codeshares)).toEqual([undefined]);
  });

  it('keeps a row whose codeshare status is unknown', async () => {
    expect(await fetchArrival({ codeshareStatus: 'Unknown' })).toMatchObject({ number: 'AA778' });
  });
});

describe('status and times', () => {
  it.each([
    ['Unknown', 'scheduled'],
    ['GateClosed', 'boarding'],
    ['Delayed', 'delayed'],
    ['Approaching', 'departed'],
    ['Arrived', 'landed'],
    ['Canceled', 'cancelled'],
    ['Diverted', 'diverted'],
    ['SomethingNew', 'scheduled'],
  ])('reads %s as %s', async (feedStatus, expectedStatus) => {
    expect((await fetchArrival({ status: feedStatus }))?.status).toBe(expectedStatus);
  });

  it('reports an uncertain cancellation as unconfirmed', async () => {
    const flight = await fetchArrival({ status: 'CanceledUncertain' });

    expect(flight).toMatchObject({ status: 'scheduled', isCancellationUnconfirmed: true });
  });

  it.each([
    ['arrival', true],
    ['departure', false],
  ])('with live data on the %s side of an arrival, sets hasLiveData to %s', async (side, expectedValue) => {
    const flight = await fetchArrival({ [side]: { quality: ['Basic', 'Live'] } });

    expect(flight?.hasLiveData).toBe(expectedValue);
  });

  it('does not read a future runway time as actual', async () => {
    const [flight] = await fetchBoard({
      departures: [buildDepartureRow({ departure: { runwayTime: buildTime('17:10') } })],
    });

    expect(flight).toMatchObject({ status: 'scheduled', actualTime: undefined });
  });

  it('does not read a past arrival runway time as a landing', async () => {
    const flight = await fetchArrival({ arrival: { runwayTime: buildTime('16:55') } });

    expect(flight).toMatchObject({ status: 'scheduled', actualTime: undefined });
  });

  it('ignores a past runway time while the revised departure is ahead', async () => {
    const flight = await fetchArrival({
      departure: { runwayTime: buildTime('15:10'), revisedTime: buildTime('18:00') },
    });

    expect(flight?.status).toBe('scheduled');
  });

  it("marks an expected arrival departed after its origin's runway time", async () => {
    const flight = await fetchArrival({ departure: { runwayTime: buildTime('15:10') } });

    expect(flight).toMatchObject({
      status: 'departed',
      otherAirport: { actualTime: '2027-01-10T15:10:00.000Z' },
    });
  });

  it('gives no estimate when a late flight only repeats its scheduled arrival', async () => {
    const flight = await fetchArrival({
      departure: { runwayTime: buildTime('16:20') },
      arrival: { revisedTime: buildTime('17:40') },
    });

    expect(flight).toMatchObject({
      estimated: undefined,
      otherAirport: { actualTime: '2027-01-10T16:20:00.000Z' },
    });
  });

  it('does not report the takeoff time of a departed flight as a delay', async () => {
    const row = buildDepartureRow({ status: 'Departed', departure: { revisedTime: buildTime('16:52') } });

    const flights = await fetchBoard({ departures: [row] });

    expect(flights.map(isDepartureDelayed)).toEqual([false]);
  });

  it('replaces the estimate with the actual time on landing', async () => {
    const flight = await fetchArrival({ status: 'Arrived', arrival: { revisedTime: buildTime('16:58') } });

    expect(flight).toMatchObject({ estimated: undefined, actualTime: '2027-01-10T16:58:00.000Z' });
  });

  it('reads the estimate, gate and belt of the home side', async () => {
    const flight = await fetchArrival({
      arrival: { revisedTime: buildTime('18:22'), gate: '3', baggageBelt: '1' },
    });

    expect(flight).toMatchObject({ estimated: '2027-01-10T18:22:00.000Z', gate: '3', baggageBelt: '1' });
  });
});

describe('invalid data', () => {
  it('skips an invalid row', async () => {
    const flights = await fetchBoard({ arrivals: [{ number: 7 }], departures: [buildDepartureRow()] });

    expect(flights).toMatchObject([{ direction: 'dep' }]);
  });

  it('keeps a row whose optional fields are null', async () => {
    const flight = await fetchArrival({
      aircraft: null,
      callSign: null,
      arrival: { gate: null, revisedTime: null },
    });

    expect(flight?.number).toBe('AA778');
  });

  it('rejects a board with no valid row', async () => {
    const row = buildArrivalRow({ arrival: { scheduledTime: { utc: 'noon' } } });

    await expect(fetchBoard({ arrivals: [row] })).rejects.toThrow('no valid row');
  });
});
