import { boardSchema, type Flight, selectBoardFlights } from '@airport/domain/flights';
import { getDistanceM } from '@airport/domain/geography';
import { HOUR_MS, MINUTE_MS } from '@airport/domain/time';

import { createSampleSchedule, type SampleSchedule } from './sample-schedule';

const START_MS = Date.parse('2027-01-10T17:12:00Z');

/** Returns a schedule that was created at `startMs` and has run for `elapsedMs`. */
function createSchedule(elapsedMs = 0, startMs = START_MS): SampleSchedule {
  let nowMs = startMs;
  const schedule = createSampleSchedule({ getNowMs: () => nowMs });
  nowMs += elapsedMs;
  return schedule;
}

function getVisibleFlights(direction: Flight['direction'], elapsedMs = 0, startMs = START_MS): Flight[] {
  const nowMs = startMs + elapsedMs;
  const flights = createSchedule(elapsedMs, startMs).getBoard();
  return selectBoardFlights(
    boardSchema.parse({ flights, fetchedAt: new Date(nowMs).toISOString() }),
    direction,
    nowMs,
  );
}

it.each([
  ['arr', ['cancelled', 'delayed', 'departed', 'diverted', 'landed', 'scheduled']],
  ['dep', ['boarding', 'cancelled', 'delayed', 'departed', 'diverted', 'landed', 'scheduled']],
] as const)('starts with every status in direction %s', (direction, expectedStatuses) => {
  const statuses = new Set(getVisibleFlights(direction).map(({ status }) => status));

  expect([...statuses].sort()).toEqual(expectedStatuses);
});

it('shows at least 10 flights in each direction at every hour of three days', () => {
  const flightCounts = Array.from({ length: 72 }, (_, hour) =>
    (['arr', 'dep'] as const).map((direction) => getVisibleFlights(direction, hour * HOUR_MS).length),
  );

  expect(Math.min(...flightCounts.flat())).toBeGreaterThanOrEqual(10);
});

it('starts with the same flights at any hour', () => {
  const flightCounts = Array.from(
    { length: 24 },
    (_, hour) => getVisibleFlights('arr', 0, START_MS + hour * HOUR_MS).length,
  );

  expect(new Set(flightCounts)).toEqual(new Set([19]));
});

it('advances the status and keeps the scheduled time', () => {
  expect(createSchedule(61 * MINUTE_MS).getLegs('AA943', '2027-01-10')).toMatchObject([
    {
      status: 'landed',
      destination: { scheduled: '2027-01-10T17:30:00.000Z', actualTime: '2027-01-10T18:12:00.000Z' },
    },
  ]);
});

it('moves an aircraft 10 to 15 km in a minute', () => {
  const [start] = createSchedule().getPositions(['AAL943']);
  const [end] = createSchedule(MINUTE_MS).getPositions(['AAL943']);

  const distanceM = start && end ? getDistanceM(start, end) : 0;

  expect(distanceM).toBeGreaterThan(10_000);
  expect(distanceM).toBeLessThan(15_000);
});

it('answers a lookup on any date, with every leg', () => {
  const legs = createSchedule().getLegs('AS65', '2027-06-01');

  expect(legs.map(({ id }) => id)).toEqual([
    'AS65-SEA-KTN-2027-06-01',
    'AS65-KTN-JNU-2027-06-01',
    'AS65-JNU-ANC-2027-06-01',
  ]);
});
