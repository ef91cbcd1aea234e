import { buildFlight } from '../../test/builders';
import { isFlightPast, selectBoardFlights } from './board-window';
import type { Flight } from './flight-schemas';

const FETCHED_AT = '2027-01-10T15:00:00Z';

function selectArrivalNumbers(flights: Flight[], now = FETCHED_AT): string[] {
  return selectBoardFlights({ flights, fetchedAt: FETCHED_AT }, 'arr', Date.parse(now)).map(
    (flight) => flight.number,
  );
}

describe('selectBoardFlights', () => {
  it('keeps one direction', () => {
    const flights = [buildFlight({ number: 'AA1' }), buildFlight({ number: 'AA2', direction: 'dep' })];

    expect(selectArrivalNumbers(flights)).toEqual(['AA1']);
  });

  it('starts 2 hours ago', () => {
    const flights = [
      buildFlight({ number: 'AA1', scheduled: '2027-01-10T12:59:00Z' }),
      buildFlight({ number: 'AA2', scheduled: '2027-01-10T13:00:00Z' }),
    ];

    expect(selectArrivalNumbers(flights)).toEqual(['AA2']);
  });

  it('ends 12 hours ahead', () => {
    const flights = [
      buildFlight({ number: 'AA1', scheduled: '2027-01-11T03:00:00Z' }),
      buildFlight({ number: 'AA2', scheduled: '2027-01-11T03:01:00Z' }),
    ];

    expect(selectArrivalNumbers(flights)).toEqual(['AA1']);
  });

  it('keeps a flight scheduled before the window and estimated inside it', () => {
    const flight = buildFlight({ scheduled: '2027-01-10T12:30:00Z', estimated: '2027-01-10T15:40:00Z' });

    expect(selectArrivalNumbers([flight])).toEqual(['AA943']);
  });

  it('keeps an arrival that is six hours late', () => {
    const flight = buildFlight({ scheduled: '2027-01-10T09:10:00Z', estimated: '2027-01-10T15:10:00Z' });

    expect(selectArrivalNumbers([flight])).toEqual(['AA943']);
  });

  it('sorts by scheduled time, not by estimate', () => {
    const flights = [
      buildFlight({ number: 'AA2', scheduled: '2027-01-10T17:00:00Z' }),
      buildFlight({ number: 'AA1', scheduled: '2027-01-10T16:00:00Z', estimated: '2027-01-10T18:00:00Z' }),
    ];

    expect(selectArrivalNumbers(flights)).toEqual(['AA1', 'AA2']);
  });

  it('keeps the flights of a board cached two days ago', () => {
    expect(selectArrivalNumbers([buildFlight()], '2027-01-12T15:00:00Z')).toEqual(['AA943']);
  });
});

describe('isFlightPast', () => {
  it('counts a diverted departure as past, since it has left', () => {
    const flight = buildFlight({ direction: 'dep', status: 'diverted', scheduled: '2027-01-10T17:30:00Z' });

    expect(isFlightPast(flight, Date.parse('2027-01-10T17:25:00Z'))).toBe(true);
  });
});
