import { findZoneCity, searchCities } from './city-table';
import { HOME_CITY } from './clock-city';

describe('searchCities', () => {
  it.each([
    ['mumbai', 'Mumbai', 'Asia/Kolkata'],
    ['bombay', 'Mumbai', 'Asia/Kolkata'],
    ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
    [' SÃO  PAULO ', 'São Paulo', 'America/Sao_Paulo'],
    ['St Thomas', 'St. Thomas', 'America/St_Thomas'],
    ['saint thomas', 'St. Thomas', 'America/St_Thomas'],
    ['charlotte amalie', 'St. Thomas', 'America/St_Thomas'],
    ['charlotte', 'Charlotte', 'America/New_York'],
    ["st. john's", 'St. John’s', 'America/St_Johns'],
    ['portland, maine', 'Portland', 'America/New_York'],
    ['japan', 'Tokyo', 'Asia/Tokyo'],
  ])('returns the expected first city for %j', (searchText, name, tz) => {
    expect(searchCities(searchText, 5)[0]).toMatchObject({ name, tz });
  });

  it('returns larger cities first', () => {
    expect(searchCities('london', 2).map((city) => city.region)).toEqual([
      'United Kingdom',
      'Ontario, Canada',
    ]);
  });

  it('returns a name match before a larger city that matches by region', () => {
    expect(searchCities('india', 1)[0]?.name).toBe('Indianapolis');
  });

  it('returns no rows for an unknown name', () => {
    expect(searchCities('zzzz', 5)).toEqual([]);
  });
});

describe('findZoneCity', () => {
  it('returns HOME_CITY for the home zone', () => {
    expect(findZoneCity('America/St_Thomas')).toEqual(HOME_CITY);
  });

  it.each([
    ['Asia/Calcutta', 'Kolkata'],
    ['America/Virgin', 'St. Thomas'],
    ['US/Eastern', 'New York'],
    ['Europe/Kiev', 'Kyiv'],
  ])('resolves the alias %s to %s', (timeZone, name) => {
    expect(findZoneCity(timeZone)?.name).toBe(name);
  });

  it('returns the largest city of a zone that is not named for a city', () => {
    expect(findZoneCity('America/Jamaica')?.name).toBe('Kingston');
  });

  it('returns undefined for UTC', () => {
    expect(findZoneCity('UTC')).toBeUndefined();
  });
});
