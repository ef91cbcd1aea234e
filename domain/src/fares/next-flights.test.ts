import { buildFlight } from '../../test/builders';
import type { Flight } from '../flights';
import { canCatchFlight, selectNextFlights } from './next-flights';

const NOW_MS = Date.parse('2027-01-10T17:00:00Z');

function buildDeparture(overrides: Partial<Flight> = {}) {
  return buildFlight({ direction: 'dep', scheduled: '2027-01-10T20:00:00Z', ...overrides });
}

describe('selectNextFlights', () => {
  it.each<[string, Partial<Flight>]>([
    ['an arrival', { direction: 'arr' }],
    ['a cancelled flight', { status: 'cancelled' }],
    ['a departed flight', { status: 'departed' }],
    ['a diverted flight', { status: 'diverted' }],
    ['a flight whose time has passed', { scheduled: '2027-01-10T16:59:00Z' }],
    ['a flight without a destination code', { otherCode: '' }],
  ])('omits %s', (_description, overrides) => {
    expect(selectNextFlights([buildDeparture(overrides)], NOW_MS)).toEqual([]);
  });

  it('includes a flight beyond the 12-hour board window', () => {
    expect(selectNextFlights([buildDeparture({ scheduled: '2027-01-11T13:00:00Z' })], NOW_MS)).toHaveLength(
      1,
    );
  });

  it('sorts a delayed flight by its estimated time', () => {
    const flights = [
      buildDeparture({ number: 'AA1', scheduled: '2027-01-10T16:00:00Z', estimated: '2027-01-10T21:00:00Z' }),
      buildDeparture({ number: 'AA2' }),
    ];

    expect(selectNextFlights(flights, NOW_MS).map((flight) => flight.number)).toEqual(['AA2', 'AA1']);
  });
});

describe('canCatchFlight', () => {
  it('does not count a delay as time to catch the flight', () => {
    const flight = buildDeparture({ scheduled: '2027-01-10T17:55:00Z', estimated: '2027-01-10T19:45:00Z' });

    expect(canCatchFlight(flight, NOW_MS)).toBe(false);
  });

  it.each([
    ['MIA', '18:29', false],
    ['MIA', '18:30', true],
    ['SJU', '18:29', false],
    ['STX', '17:59', false],
    ['STX', '18:00', true],
  ])('at 17:00, a flight to %s at %s returns %s', (otherCode, time, expected) => {
    const flight = buildDeparture({ otherCode, scheduled: `2027-01-10T${time}:00Z` });

    expect(canCatchFlight(flight, NOW_MS)).toBe(expected);
  });

  it('returns false once boarding has started', () => {
    expect(canCatchFlight(buildDeparture({ status: 'boarding' }), NOW_MS)).toBe(false);
  });
});
