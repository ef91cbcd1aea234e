import type { FlightLeg } from '@airport/domain/flights';

import { buildLeg } from '../../domain/test/builders';
import type { AnnouncedState } from '../src/notifications/announced-state';
import { detectChanges } from '../src/notifications/detect-changes';

type LegOverrides = NonNullable<Parameters<typeof buildLeg>[0]>;

/** Returns what each observation after the first announces, as `kind` or `kind:side`. */
function listAnnouncements(legs: FlightLeg[]): string[] {
  let state: AnnouncedState | undefined;
  const announcements = legs.map((leg) => {
    const detection = detectChanges(state, leg);
    state = detection.state;
    return detection.changes
      .map((change) => ('side' in change ? `${change.kind}:${change.side}` : change.kind))
      .join();
  });
  return announcements.slice(1);
}

function buildLateArrival(delayMinutes: number | undefined, overrides: LegOverrides = {}): FlightLeg {
  const scheduledMs = Date.parse('2027-01-10T17:30:00Z');
  const estimated =
    delayMinutes === undefined ? undefined : new Date(scheduledMs + delayMinutes * 60_000).toISOString();
  return buildLeg({ ...overrides, destination: { estimated } });
}

it('records the first observation silently', () => {
  expect(detectChanges(undefined, buildLeg({ status: 'cancelled' })).changes).toEqual([]);
});

it.each<[string, (number | undefined)[], boolean[]]>([
  ['a delay of 15 minutes', [0, 15], [false]],
  ['a delay of 16 minutes', [0, 16], [true]],
  ['a delay that grows past the threshold in steps', [10, 14, 18], [false, true]],
  ['15 more minutes', [0, 42, 56, 57], [true, false, true]],
  ['15 fewer minutes', [0, 42, 28, 27], [true, false, true]],
  ['an estimate that oscillates around the threshold', [0, 16, 14, 17, 13], [true, false, false, false]],
  ['an estimate that oscillates after a recovery', [30, 14, 16], [true, false]],
  ['an estimate that disappears and returns', [42, undefined, 42], [false, false]],
  ['an early arrival', [0, -25], [false]],
])('handles %s', (_description, delaysMinutes, expectedAnnouncements) => {
  const announcements = listAnnouncements(
    delaysMinutes.map((delayMinutes) => buildLateArrival(delayMinutes)),
  );

  expect(announcements.map(Boolean)).toEqual(expectedAnnouncements);
});

it('does not announce a recovery without live data', () => {
  expect(listAnnouncements([buildLateArrival(42), buildLateArrival(0, { hasLiveData: false })])).toEqual([
    '',
  ]);
});

it('announces a late departure and its late arrival once', () => {
  const lateLeg = buildLeg({
    origin: { estimated: '2027-01-10T15:30:00Z' },
    destination: { estimated: '2027-01-10T18:12:00Z' },
  });

  expect(listAnnouncements([buildLeg(), lateLeg, lateLeg])).toEqual(['estimate:destination', '']);
});

it('announces the departure time of a flight to another airport', () => {
  const lateLeg = buildLeg({
    origin: { estimated: '2027-01-10T15:30:00Z' },
    destination: { airportCode: 'BOS', estimated: '2027-01-10T18:12:00Z' },
  });

  expect(listAnnouncements([buildLeg({ destination: { airportCode: 'BOS' } }), lateLeg])).toEqual([
    'estimate:origin',
  ]);
});

it.each([
  ['2027-01-10T17:34:00Z', ''],
  ['2027-01-10T16:45:00Z', 'schedule:destination'],
])('compares a new schedule of %s with the announced one', (scheduled, expectedAnnouncement) => {
  const retimedLeg = buildLeg({ destination: { scheduled } });

  expect(listAnnouncements([buildLeg(), retimedLeg, retimedLeg])).toEqual([expectedAnnouncement, '']);
});

it.each<[string, (string | undefined)[], string[]]>([
  ['a change', ['D4', 'D9'], ['gate:origin']],
  ['a first assignment', [undefined, 'D4'], ['']],
  ['a gate that disappears and returns', ['D4', undefined, 'D4'], ['', '']],
  ['another spelling', ['D4', 'd 4'], ['']],
])('handles %s of the gate', (_description, gates, expectedAnnouncements) => {
  expect(listAnnouncements(gates.map((gate) => buildLeg({ origin: { gate } })))).toEqual(
    expectedAnnouncements,
  );
});

it.each<[FlightLeg['status'][], string[]]>([
  [
    ['scheduled', 'boarding', 'departed', 'landed'],
    ['', 'departed', 'landed'],
  ],
  [['scheduled', 'landed'], ['landed']],
  [
    ['scheduled', 'cancelled', 'scheduled', 'cancelled'],
    ['cancelled', '', ''],
  ],
  [
    ['departed', 'diverted', 'landed'],
    ['diverted', ''],
  ],
  [
    ['departed', 'scheduled', 'departed'],
    ['', ''],
  ],
  [
    ['landed', 'departed', 'landed'],
    ['', ''],
  ],
])('follows the statuses %j', (statuses, expectedAnnouncements) => {
  expect(listAnnouncements(statuses.map((status) => buildLeg({ status })))).toEqual(expectedAnnouncements);
});

it('announces nothing while a cancellation is unconfirmed', () => {
  expect(listAnnouncements([buildLeg(), buildLateArrival(60, { isCancellationUnconfirmed: true })])).toEqual([
    '',
  ]);
});
