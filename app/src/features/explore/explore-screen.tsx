import type { Place, PlaceCategory } from '@airport/domain/places';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdSlot } from '../../components/ad-slot';
import { StateView } from '../../components/state-view';
import type { ScreenProps } from '../../navigation/route-types';
import { playHaptic } from '../../platform/haptics';
import { ExploreControls } from './explore-controls';
import { ExploreMap } from './explore-map';
import { ExploreSheet } from './explore-sheet';
import { LocationNotice } from './location-notice';
import { getOverviewCamera, getPlaceCamera } from './place-camera';
import type { PlaceCluster } from './place-clusters';
import { PlaceList } from './place-list';
import { getSheetLayout, SHEET_INDEXES } from './sheet-layout';
import { TopicRows } from './topic-rows';
import { useDistanceOrigin } from './use-distance-origin';
import { useExploreResults } from './use-explore-results';
import { useLayoutHeight } from './use-layout-height';

const ESTIMATED_CONTROLS_HEIGHT = 102;

export function ExploreScreen({ navigation }: ScreenProps<'Explore'>): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const [screenHeight, measureScreen] = useLayoutHeight(window.height - tabBarHeight);
  const [controlsHeight, measureControls] = useLayoutHeight(insets.top + ESTIMATED_CONTROLS_HEIGHT);
  const [adHeight, measureAd] = useLayoutHeight(0);
  const [category, setCategory] = useState<PlaceCategory>('beaches');
  const [searchText, setSearchText] = useState('');
  const [selectedPlace, setSelectedPlace] = useState<Place>();
  const [focusedCluster, setFocusedCluster] = useState<PlaceCluster>();
  const [sheetIndex, setSheetIndex] = useState<number>(SHEET_INDEXES.half);
  const [hasUserMovedMap, setHasUserMovedMap] = useState(false);
  const location = useDistanceOrigin();
  const trimmedSearchText = searchText.trim();
  const { title, caption, places, topicIds } = useExploreResults(
    category,
    trimmedSearchText,
    location.origin,
  );

  const { snapPoints, mapBottomInset, hiddenHeight } = useMemo(
    () => getSheetLayout(screenHeight, controlsHeight, sheetIndex),
    [screenHeight, controlsHeight, sheetIndex],
  );
  const camera = selectedPlace
    ? getPlaceCamera(selectedPlace, places)
    : getOverviewCamera(focusedCluster ?? places, {
        width: window.width,
        height: screenHeight - controlsHeight - mapBottomInset,
      });

  /** Fits the map to `cluster`, or without one, to every listed place. */
  function fitMap(cluster?: PlaceCluster): void {
    setFocusedCluster(cluster);
    setSelectedPlace(undefined);
    setHasUserMovedMap(false);
  }

  function changeSearchText(newSearchText: string): void {
    setSearchText(newSearchText);
    fitMap();
  }

  function selectCategory(newCategory: PlaceCategory): void {
    Keyboard.dismiss();
    setCategory(newCategory);
    changeSearchText('');
  }

  const showOnMap = useCallback((place: Place) => {
    Keyboard.dismiss();
    playHaptic('selection');
    setSelectedPlace(place);
    setHasUserMovedMap(false);
    setSheetIndex(SHEET_INDEXES.half);
  }, []);

  const openPlace = useCallback(
    (place: Place) => {
      Keyboard.dismiss();
      navigation.navigate('Place', { placeId: place.id });
    },
    [navigation],
  );

  const listHeader =
    places.length + topicIds.length === 0 ? (
      <StateView icon={SearchX} title="No matches" message="Try a name, or a word like “snorkel”." />
    ) : (
      <>
        <LocationNotice {...location} />
        <TopicRows topicIds={topicIds} />
      </>
    );

  return (
    <View style={styles.screen} onLayout={measureScreen}>
      <ExploreMap
        places={places}
        selectedPlace={selectedPlace}
        origin={location.origin}
        camera={hasUserMovedMap ? null : camera}
        insets={{ top: controlsHeight, bottom: mapBottomInset }}
        onPlacePress={(place) => (place === selectedPlace ? openPlace(place) : showOnMap(place))}
        onClusterPress={fitMap}
        onUserGesture={() => setHasUserMovedMap(true)}
      />
      <View style={{ paddingTop: insets.top }} onLayout={measureControls}>
        <ExploreControls
          searchText={searchText}
          selectedCategory={trimmedSearchText === '' ? category : undefined}
          onChangeSearchText={changeSearchText}
          onFocusSearch={() => setSheetIndex(SHEET_INDEXES.expanded)}
          onSelectCategory={selectCategory}
          onOpenTopics={() => navigation.navigate('TopicList')}
        />
      </View>
      <ExploreSheet
        title={title}
        caption={caption}
        snapPoints={snapPoints}
        index={sheetIndex}
        onChangeIndex={setSheetIndex}
      >
        <PlaceList
          // A new list starts at its first row.
          key={`${category}:${trimmedSearchText}`}
          places={places}
          selectedPlace={selectedPlace}
          origin={location.origin}
          header={listHeader}
          bottomInset={hiddenHeight + adHeight}
          onOpenPlace={openPlace}
          onShowOnMap={showOnMap}
        />
      </ExploreSheet>
      <View style={styles.ad} onLayout={measureAd}>
        <AdSlot />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // The sheet is anchored to the bottom, so the ad overlays it. In the layout flow, a late ad would move every row.
  ad: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
