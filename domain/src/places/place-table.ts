import { createIndexKey, searchRows } from '../text';
import { type Place, type PlaceCategory, placeSchema } from './place-schema';
import placesJson from './places.json';

/** In alphabetical order. */
export const PLACES = placeSchema.array().parse(placesJson);

const CATEGORY_KEYWORDS: Record<PlaceCategory, string> = {
  food: 'food restaurants eat',
  beaches: 'beaches',
  sights: 'sights attractions',
  shopping: 'shopping shops stores',
  history: 'history historical',
};

interface IndexedPlace {
  place: Place;
  nameKey: string;
  textKey: string;
}

let searchIndex: IndexedPlace[] | undefined;

/** Built on first use, which keeps it out of the app's startup. */
function getSearchIndex(): IndexedPlace[] {
  searchIndex ??= PLACES.map((place) => {
    const { name, category, island, summary, description } = place;
    return {
      place,
      nameKey: createIndexKey([name]),
      textKey: createIndexKey([name, CATEGORY_KEYWORDS[category], island, summary, description]),
    };
  });
  return searchIndex;
}

export function getPlace(placeId: string): Place {
  const place = PLACES.find(({ id }) => id === placeId);
  if (!place) throw new Error(`Unknown place (placeId=${placeId})`);
  return place;
}

export function listPlaces(category: PlaceCategory): Place[] {
  return PLACES.filter((place) => place.category === category);
}

/** Searches every category. Matches by name precede matches by category, island or description. */
export function searchPlaces(searchText: string): Place[] {
  const options = { searchText, limit: Infinity };
  const nameMatches = searchRows(getSearchIndex(), { ...options, getIndexKey: (row) => row.nameKey });
  const textMatches = searchRows(getSearchIndex(), { ...options, getIndexKey: (row) => row.textKey });
  return [...new Set([...nameMatches, ...textMatches])].map(({ place }) => place);
}
