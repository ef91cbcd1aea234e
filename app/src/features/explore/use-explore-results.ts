import {
  type DistanceOrigin,
  listPlaces,
  type Place,
  type PlaceCategory,
  searchPlaces,
  sortPlacesByDistance,
} from '@airport/domain/places';
import { useMemo } from 'react';

import { CATEGORY_APPEARANCES } from './place-categories';
import { searchTopicIds, type TopicId } from './topics';

interface ExploreResults {
  title: string;
  caption: string;
  places: Place[];
  topicIds: TopicId[];
}

function getCategoryResults(category: PlaceCategory, origin: DistanceOrigin | undefined): ExploreResults {
  const places = listPlaces(category);
  return {
    title: CATEGORY_APPEARANCES[category].label,
    caption: origin ? 'Nearest first' : `${places.length} places`,
    places: origin ? sortPlacesByDistance(places, origin.coordinates) : places,
    topicIds: [],
  };
}

function getSearchResults(searchText: string): ExploreResults {
  const places = searchPlaces(searchText);
  const topicIds = searchTopicIds(searchText);
  return { title: 'Results', caption: `${places.length + topicIds.length} found`, places, topicIds };
}

/** Returns the matches for `searchText` in every category; if it is empty, the places of `category`. */
export function useExploreResults(
  category: PlaceCategory,
  searchText: string,
  origin: DistanceOrigin | undefined,
): ExploreResults {
  return useMemo(
    () => (searchText === '' ? getCategoryResults(category, origin) : getSearchResults(searchText)),
    [category, searchText, origin],
  );
}
