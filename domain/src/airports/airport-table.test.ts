import { isKnownTimeZone } from '../time';
import { findAirport, searchAirports } from './airport-table';

function searchCodes(searchText: string, limit: number): string[] {
  return searchAirports(searchText, limit).map((airport) => airport.code);
}

describe('findAirport', () => {
  it('returns every field of St. Thomas', () => {
    expect(findAirport('STT')).toEqual({
      code: 'STT',
      icao: 'TIST',
      name: 'Cyril E. King Airport',
      city: 'St. Thomas',
      countryCode: 'VI',
      lat: 18.3373,
      lon: -64.9733,
      tz: 'America/St_Thomas',
    });
  });

  it.each([
    ['EWR', 'Newark'],
    ['BWI', 'Baltimore'],
    ['IAD', 'Washington'],
    ['DFW', 'Dallas'],
    ['STX', 'St. Croix'],
    ['EIS', 'Tortola'],
    ['SBH', 'St. Barts'],
    ['SXM', 'St. Maarten'],
    ['MXP', 'Milan'],
  ])('names the city of %s %s', (iataCode, expected) => {
    expect(findAirport(iataCode)?.city).toBe(expected);
  });

  it('ignores case and surrounding spaces', () => {
    expect(findAirport(' mia ')?.code).toBe('MIA');
  });

  it('leaves the ICAO code undefined where there is none', () => {
    expect(findAirport('SPB')).toMatchObject({ code: 'SPB', icao: undefined });
  });

  it.each(['', 'ZZZ'])('returns undefined for %j', (iataCode) => {
    expect(findAirport(iataCode)).toBeUndefined();
  });
});

describe('searchAirports', () => {
  it('puts an exact code before a larger airport that matches by name', () => {
    expect(searchCodes('san', 2)).toEqual(['SAN', 'SJU']);
  });

  it('lists an exact code once', () => {
    expect(searchCodes('atl', 10).filter((code) => code === 'ATL')).toEqual(['ATL']);
  });

  it('puts larger airports first', () => {
    expect(searchCodes('london', 2)).toEqual(['LHR', 'LGW']);
  });

  it('finds the airports of a metropolitan area', () => {
    expect(searchCodes('new york', 3)).toEqual(['JFK', 'EWR', 'LGA']);
  });

  it.each([
    ['saint thomas', 'STT'],
    ['St Thomas', 'STT'],
    ['charlotte amalie', 'STT'],
    ['tist', 'STT'],
    ['sao paulo', 'GRU'],
    ['heathrow', 'LHR'],
    ['jamaica', 'MBJ'],
  ])('finds %j as %s', (searchText, expected) => {
    expect(searchCodes(searchText, 1)).toEqual([expected]);
  });

  it('returns nothing when no airport matches', () => {
    expect(searchCodes('zzzz', 10)).toEqual([]);
  });

  it('suggests St. Thomas and its destinations when the text is blank', () => {
    expect(searchCodes('', 3)).toEqual(['STT', 'ATL', 'DFW']);
  });
});

describe('the airport table', () => {
  it('uses only bundled time zones', () => {
    expect(searchAirports('', Infinity).filter((airport) => !isKnownTimeZone(airport.tz))).toEqual([]);
  });

  it('is not loaded on import', () => {
    const loadTable = jest.fn(() => []);

    jest.isolateModules(() => {
      jest.doMock('./airports.json', loadTable);
      require('./airport-table');
      jest.dontMock('./airports.json');
    });

    expect(loadTable).not.toHaveBeenCalled();
  });
});
