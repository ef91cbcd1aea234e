import { findAirlineByIata, findAirlineByIcao, getAirlineShortName } from './airline-table';

describe('findAirlineByIata', () => {
  it.each([
    ['AA', 'AAL', 'American Airlines'],
    ['DL', 'DAL', 'Delta Air Lines'],
    ['UA', 'UAL', 'United Airlines'],
    ['WN', 'SWA', 'Southwest Airlines'],
    ['B6', 'JBU', 'JetBlue'],
    ['MX', 'MXY', 'Breeze Airways'],
    ['SY', 'SCX', 'Sun Country Airlines'],
    ['9K', 'KAP', 'Cape Air'],
    ['LF', 'VTE', 'Contour Airlines'],
    ['DO', 'SHH', 'Sky High'],
    ['LH', 'DLH', 'Lufthansa'],
    ['CA', 'CCA', 'Air China'],
    ['CM', 'CMP', 'Copa Airlines'],
    ['6E', 'IGO', 'IndiGo'],
  ])('maps %s to %s, %s', (iataCode, icao, name) => {
    expect(findAirlineByIata(iataCode)).toMatchObject({ icao, name });
  });

  it.each(['NK', '3M'])('omits the closed airline %s', (iataCode) => {
    expect(findAirlineByIata(iataCode)).toBeUndefined();
  });
});

describe('findAirlineByIcao', () => {
  it('finds the airline of a callsign prefix', () => {
    expect(findAirlineByIcao('JBU')?.iata).toBe('B6');
  });
});

describe('getAirlineShortName', () => {
  it.each([
    ['AA', 'American'],
    ['DL', 'Delta'],
    ['WN', 'Southwest'],
  ])('shortens %s to %s', (iataCode, expected) => {
    expect(getAirlineShortName(iataCode)).toBe(expected);
  });

  it('keeps a name that has no short form', () => {
    expect(getAirlineShortName('9K')).toBe('Cape Air');
  });

  it('returns undefined for an unknown airline', () => {
    expect(getAirlineShortName('ZZ')).toBeUndefined();
  });
});
