import { HOME_AIRPORT } from '../airports';
import { formatPlaceDistance, getDistanceOrigin, sortPlacesByDistance } from './place-distance';
import { getPlace, listPlaces } from './place-table';

it.each([
  ['St. John', { lat: 18.3625, lon: -64.7285 }, 'device'],
  ['St. Croix', { lat: 17.7466, lon: -64.7032 }, 'airport'],
  ['Miami', { lat: 25.79, lon: -80.29 }, 'airport'],
])('selects the distance origin for a device in %s', (_name, coordinates, expectedKind) => {
  expect(getDistanceOrigin(coordinates).kind).toBe(expectedKind);
});

it('sorts the nearest place first', () => {
  const beaches = sortPlacesByDistance(listPlaces('beaches'), HOME_AIRPORT);

  expect(beaches.slice(0, 3).map(({ id }) => id)).toEqual([
    'brewers-bay',
    'lindbergh-bay',
    'honeymoon-beach',
  ]);
});

it.each([
  [false, '3.6 mi'],
  [true, '5.8 km'],
])('formats a distance with useMetricUnits=%s as "%s"', (useMetricUnits, expected) => {
  expect(formatPlaceDistance(getPlace('magens-bay'), HOME_AIRPORT, useMetricUnits)).toBe(expected);
});

it('formats a zero distance as the minimum', () => {
  expect(formatPlaceDistance(getPlace('magens-bay'), getPlace('magens-bay'), false)).toBe('0.1 mi');
});
