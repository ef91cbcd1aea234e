import { type DistanceOrigin, formatPlaceDistance, type Place } from '@airport/domain/places';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Divider } from '../../components/card';
import { KEYBOARD_SCROLL_PROPS } from '../../components/screen';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { spacing } from '../../theme/metrics';
import { PlaceRow } from './place-row';

/** More than any category has, so that each of its rows is measured before a marker can scroll to it. */
const INITIAL_ROW_COUNT = 15;

interface PlaceListProps {
  places: Place[];
  selectedPlace: Place | undefined;
  origin: DistanceOrigin | undefined;
  header: ReactElement;
  /** Height of the list that is below the screen or behind the ad. */
  bottomInset: number;
  onOpenPlace: (place: Place) => void;
  onShowOnMap: (place: Place) => void;
}

export function PlaceList(props: PlaceListProps): ReactElement {
  const { places, selectedPlace, origin } = props;
  const { useMetricUnits } = useSettings();
  const listRef = useRef<FlatList<Place>>(null);

  const scrollToPlace = useEffectEvent((place: Place) =>
    listRef.current?.scrollToIndex({ index: places.indexOf(place) }),
  );
  useEffect(() => {
    if (selectedPlace) scrollToPlace(selectedPlace);
  }, [selectedPlace]);

  return (
    <FlatList
      ref={listRef}
      data={places}
      keyExtractor={({ id }) => id}
      renderItem={({ item: place }) => (
        <PlaceRow
          place={place}
          distanceText={origin && formatPlaceDistance(place, origin.coordinates, useMetricUnits)}
          isSelected={place === selectedPlace}
          onOpen={props.onOpenPlace}
          onShowOnMap={props.onShowOnMap}
        />
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={props.header}
      ListFooterComponent={
        places.length > 0 ? (
          <Text variant="caption" color="textSecondary" align="center" style={styles.credit}>
            {origin && 'Distances are in a straight line.\n'}
            Includes locations © OpenStreetMap contributors
          </Text>
        ) : null
      }
      contentContainerStyle={{ paddingBottom: props.bottomInset }}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}

const styles = StyleSheet.create({ credit: { padding: spacing.lg } });
