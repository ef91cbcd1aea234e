import { getPlace, listPlaces } from '@airport/domain/places';

import { getOverviewCamera, getPlaceCamera } from './place-camera';

const VIEWPORT = { width: 390, height: 250 };

it('includes St. John in an overview', () => {
  expect(getOverviewCamera(listPlaces('beaches'), VIEWPORT)?.center.lon).toBeCloseTo(-64.87, 1);
});

it('limits the zoom of an overview of one place', () => {
  expect(getOverviewCamera([getPlace('trunk-bay')], VIEWPORT)).toEqual({
    center: { lat: 18.3527, lon: -64.7685 },
    zoom: 12.5,
  });
});

it('returns no overview without places', () => {
  expect(getOverviewCamera([], VIEWPORT)).toBeNull();
});

it('zooms in to separate a marker from its nearest neighbor', () => {
  expect(getPlaceCamera(getPlace('fort-christian'), listPlaces('history')).zoom).toBeCloseTo(15.9, 0);
});
