import { convertLinesToGeoJson } from './map-style';

const MIAMI = { lat: 25.8, lon: -80.3 };
const ST_THOMAS = { lat: 18.3, lon: -65 };

it('converts a line to a feature, longitude first', () => {
  const [feature] = convertLinesToGeoJson([
    { id: 'trail', points: [MIAMI, ST_THOMAS], color: '#00698A' },
  ]).features;

  expect(feature?.geometry.coordinates).toEqual([
    [-80.3, 25.8],
    [-65, 18.3],
  ]);
});

it('omits a line with one point', () => {
  expect(convertLinesToGeoJson([{ id: 'trail', points: [MIAMI], color: '#00698A' }]).features).toEqual([]);
});
