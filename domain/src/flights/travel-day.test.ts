import { buildLeg } from '../../test/builders';
import { getLeaveByMs, isFlightExpired, isFlightNear, isLegOver } from './travel-day';

it('leaves 3 hours plus the travel time before the departure', () => {
  expect(getLeaveByMs(Date.parse('2027-01-10T20:05:00Z'), 120)).toBe(Date.parse('2027-01-10T15:05:00Z'));
});

it.each([
  ['2027-01-11', true],
  ['2027-01-12', false],
])('counts a flight as near through tomorrow in St. Thomas (departureDate=%s)', (departureDate, expected) => {
  expect(isFlightNear({ departureDate }, Date.parse('2027-01-11T03:59:00Z'))).toBe(expected);
});

it.each([
  ['2027-01-12T12:00:00Z', false],
  ['2027-01-12T12:01:00Z', true],
])('expires a flight 60 hours after its date starts in UTC (now=%s)', (now, expected) => {
  expect(isFlightExpired({ departureDate: '2027-01-10' }, Date.parse(now))).toBe(expected);
});

describe('isLegOver', () => {
  it.each([
    ['2027-01-10T18:30:00Z', false],
    ['2027-01-10T18:31:00Z', true],
  ])('keeps a landed leg for an hour (now=%s)', (now, expected) => {
    expect(isLegOver(buildLeg({ status: 'landed' }), Date.parse(now))).toBe(expected);
  });

  it('keeps an arrival that is six hours late', () => {
    const leg = buildLeg({ status: 'departed', destination: { estimated: '2027-01-10T23:30:00Z' } });

    expect(isLegOver(leg, Date.parse('2027-01-10T23:00:00Z'))).toBe(false);
  });

  it('keeps a cancelled leg after its departure time', () => {
    expect(isLegOver(buildLeg({ status: 'cancelled' }), Date.parse('2027-01-10T17:00:00Z'))).toBe(false);
  });

  it('ends a leg without live data two hours after its scheduled arrival', () => {
    expect(isLegOver(buildLeg({ hasLiveData: false }), Date.parse('2027-01-10T19:31:00Z'))).toBe(true);
  });
});
