import { buildFlight } from '../../test/builders';
import { convertFlightToLeg } from './flight-leg';
import type { Flight } from './flight-schemas';
import { findLateInboundFlight } from './inbound-aircraft';

const AIRCRAFT = { registration: 'N935NN' };

/** Scheduled 50 minutes after the default arrival at 17:30. */
function buildDeparture(overrides: Partial<Flight> = {}): Flight {
  return buildFlight({
    direction: 'dep',
    number: 'AA1554',
    scheduled: '2027-01-10T18:20:00Z',
    aircraft: AIRCRAFT,
    ...overrides,
  });
}

function buildArrival(overrides: Partial<Flight> = {}): Flight {
  return buildFlight({ estimated: '2027-01-10T18:12:00Z', aircraft: AIRCRAFT, ...overrides });
}

function findLateNumber(otherFlights: Flight[], departure = buildDeparture()): string | undefined {
  return findLateInboundFlight([...otherFlights, departure], convertFlightToLeg(departure))?.number;
}

it('finds the arrival that lands 8 minutes before the departure', () => {
  expect(findLateNumber([buildArrival()])).toBe('AA943');
});

it.each([
  ['2027-01-10T18:05:00Z', undefined],
  ['2027-01-10T18:06:00Z', 'AA943'],
])('allows a 30-minute turnaround and a 15-minute delay (estimated=%s)', (estimated, expectedNumber) => {
  expect(findLateNumber([buildArrival({ estimated })])).toBe(expectedNumber);
});

it('accepts a punctual arrival with a scheduled turnaround of 10 minutes', () => {
  expect(
    findLateNumber([buildArrival({ scheduled: '2027-01-10T18:10:00Z', estimated: undefined })]),
  ).toBeUndefined();
});

it('finds nothing when neither flight has a registration', () => {
  expect(findLateNumber([buildArrival({ aircraft: {} })], buildDeparture({ aircraft: {} }))).toBeUndefined();
});

it('ignores an arrival of another aircraft', () => {
  expect(findLateNumber([buildArrival({ aircraft: { registration: 'N324RA' } })])).toBeUndefined();
});

it('ignores an arrival that is scheduled after the departure', () => {
  expect(
    findLateNumber([buildArrival({ scheduled: '2027-01-10T23:00:00Z', estimated: undefined })]),
  ).toBeUndefined();
});

it('ignores an arrival that another departure of the aircraft follows', () => {
  const earlierDeparture = buildDeparture({ number: 'AA1', scheduled: '2027-01-10T18:00:00Z' });

  expect(findLateNumber([buildArrival(), earlierDeparture])).toBeUndefined();
});

it('finds a diverted arrival', () => {
  expect(findLateNumber([buildArrival({ status: 'diverted', estimated: undefined })])).toBe('AA943');
});

it.each(['boarding', 'departed', 'cancelled'] as const)(
  'finds nothing for a departure that is %s',
  (status) => {
    expect(findLateNumber([buildArrival()], buildDeparture({ status }))).toBeUndefined();
  },
);
