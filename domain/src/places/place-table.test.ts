import { TAXI_TARIFF } from '../taxi';
import { PLACE_CATEGORIES } from './place-schema';
import { listPlaces, PLACES, searchPlaces } from './place-table';

function searchPlaceIds(searchText: string): string[] {
  return searchPlaces(searchText).map(({ id }) => id);
}

describe('the bundled places', () => {
  it('have 54 distinct ids', () => {
    expect(new Set(PLACES.map(({ id }) => id)).size).toBe(54);
  });

  it('fill all five categories', () => {
    expect(PLACE_CATEGORIES.map((category) => listPlaces(category).length)).toEqual([12, 13, 9, 9, 11]);
  });

  it('are in alphabetical order', () => {
    const names = PLACES.map(({ name }) => name);

    expect(names).toEqual([...names].sort((first, second) => first.localeCompare(second, 'en')));
  });

  it('are inside the bounding box of St. Thomas and St. John', () => {
    expect(
      PLACES.filter(({ lat, lon }) => lat < 18.29 || lat > 18.39 || lon < -65.05 || lon > -64.65),
    ).toEqual([]);
  });

  it('reference only taxi destinations that the tariff has', () => {
    const referencedIds = PLACES.flatMap(({ taxiDestinationId }) => taxiDestinationId ?? []);

    expect(TAXI_TARIFF.destinations.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
  });
});

describe('searchPlaces', () => {
  it('ranks name matches before description matches', () => {
    expect(searchPlaceIds('magens')).toEqual([
      'magens-bay',
      'magens-bay-arboretum',
      'drakes-seat',
      'hull-bay',
    ]);
  });

  it('ignores case, accents, apostrophes and extra spaces', () => {
    expect(searchPlaceIds("  GLADYS'  cafe ")).toEqual(['gladys-cafe']);
  });

  it('combines a category with an island', () => {
    expect(searchPlaceIds('saint john beaches')).toEqual(['cinnamon-bay', 'sapphire-beach', 'trunk-bay']);
  });

  it('returns no places for unknown text', () => {
    expect(searchPlaceIds('ski lift')).toEqual([]);
  });
});
