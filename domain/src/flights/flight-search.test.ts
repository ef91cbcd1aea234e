import { buildFlight } from '../../test/builders';
import { searchFlights } from './flight-search';

const FLIGHTS = [
  buildFlight({ codeshares: ['BA1543'] }),
  buildFlight({ number: 'B6936', airline: 'JetBlue', otherCity: 'San Juan', otherCode: 'SJU' }),
  buildFlight({ number: '9K8651', airline: 'Cape Air', otherCity: 'St. Croix', otherCode: 'STX' }),
];

function searchNumbers(searchText: string): string[] {
  return searchFlights(FLIGHTS, searchText).map((flight) => flight.number);
}

describe('searchFlights', () => {
  it.each([
    ['a number with a space and a leading zero', 'aa 0943', 'AA943'],
    ['a partly typed number', 'B6 9', 'B6936'],
    ['a callsign', 'JBU936', 'B6936'],
    ['digits alone', '8651', '9K8651'],
    ['an airline code', 'b6', 'B6936'],
    ['a codeshare', 'BA 1543', 'AA943'],
    ['a city', 'saint croix', '9K8651'],
    ['a partly typed "saint"', 'sain', '9K8651'],
    ['an airport code', 'sju', 'B6936'],
    ['an airline', 'cape', '9K8651'],
  ])('matches %s', (_description, searchText, expected) => {
    expect(searchNumbers(searchText)).toEqual([expected]);
  });

  it('returns every flight when the text is blank', () => {
    expect(searchNumbers(' ')).toEqual(['AA943', 'B6936', '9K8651']);
  });

  it('does not match the middle of a word', () => {
    expect(searchNumbers('iami')).toEqual([]);
  });
});
