import { getPlace, PLACES } from '@airport/domain/places';

import { clusterPlaces } from './place-clusters';

it('groups only the places whose markers overlap', () => {
  const places = ['fort-christian', 'annaberg', 'hotel-1829'].map(getPlace);

  const clusterIds = clusterPlaces(places, 11).map((cluster) => cluster.map(({ id }) => id));

  expect(clusterIds).toEqual([['fort-christian', 'hotel-1829'], ['annaberg']]);
});

it('separates every place at the maximum zoom', () => {
  expect(clusterPlaces(PLACES, 17)).toHaveLength(54);
});
