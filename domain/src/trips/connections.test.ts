import { buildLeg } from '../../test/builders';
import { buildSegment, buildTrip } from '../../test/trip-builders';
import { getCheckInUrl } from './check-in-url';
import { createReturnForm, getLayover, isConnection } from './connections';
import { getRetimedSegment, getSegmentPhase } from './live-status';

const INBOUND = buildSegment({ depart: '2027-01-10T09:50', arrive: '2027-01-10T13:30' });
const OUTBOUND = buildSegment({
  number: '9K8621',
  from: 'STT',
  to: 'STX',
  depart: '2027-01-10T15:00',
  arrive: '2027-01-10T15:25',
});

describe('getLayover', () => {
  it.each([
    ['2027-01-10T18:15:00Z', { durationMinutes: 45, isAtRisk: false }],
    ['2027-01-10T18:16:00Z', { durationMinutes: 44, isAtRisk: true }],
  ])('with the arrival estimated at %s is %j', (estimated, expectedLayover) => {
    const leg = buildLeg({ destination: { estimated } });

    expect(getLayover({ segment: INBOUND, leg }, { segment: OUTBOUND })).toEqual(expectedLayover);
  });

  it('counts a late departure that has no arrival estimate yet', () => {
    const leg = buildLeg({ origin: { estimated: '2027-01-10T15:50:00Z' } });

    expect(getLayover({ segment: INBOUND, leg }, { segment: OUTBOUND }).durationMinutes).toBe(30);
  });

  it('does not flag a short layover that was booked that way', () => {
    const segment = { ...OUTBOUND, depart: '2027-01-10T14:05' };

    expect(getLayover({ segment: INBOUND }, { segment })).toEqual({ durationMinutes: 35, isAtRisk: false });
  });
});

it('does not count a same-day return as a connection', () => {
  expect(isConnection(INBOUND, { ...OUTBOUND, to: 'MIA' })).toBe(false);
});

it('leads a return back to the origin of the whole journey', () => {
  const trip = buildTrip({ startDate: '2027-01-10', endDate: '2027-01-17', flights: [INBOUND, OUTBOUND] });

  expect(createReturnForm(trip, OUTBOUND)).toMatchObject({
    origin: { code: 'STX' },
    destination: { code: 'MIA' },
    departDate: '2027-01-17',
  });
});

it('does not count a delay as a new schedule', () => {
  expect(
    getRetimedSegment(INBOUND, buildLeg({ origin: { estimated: '2027-01-10T16:00:00Z' } })),
  ).toBeUndefined();
});

it.each([
  ['2027-01-09T14:49:00Z', 'upcoming'],
  ['2027-01-09T14:50:00Z', 'live'],
  ['2027-01-11T05:30:00Z', 'live'],
  ['2027-01-11T05:31:00Z', 'past'],
])('at %s the segment is %s', (now, expectedPhase) => {
  expect(getSegmentPhase(INBOUND, Date.parse(now))).toBe(expectedPhase);
});

it.each([
  [{ checkInUrl: 'https://aa.com/mine' }, 'https://aa.com/mine'],
  [{ number: 'B6435' }, 'https://www.jetblue.com/checkin'],
  [
    { number: 'DO920', airline: 'Sky & High' },
    'https://www.google.com/search?q=Sky+%26+High+online+check-in',
  ],
])('checks in for %j at %s', (overrides, expectedUrl) => {
  expect(getCheckInUrl(buildSegment(overrides))).toBe(expectedUrl);
});
