import { formatPlaceDistance, getPlace } from '@airport/domain/places';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/icon-button';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import type { ScreenProps } from '../../navigation/route-types';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { DirectionsButton } from './directions-button';
import { CATEGORY_APPEARANCES } from './place-categories';
import { PlaceFacts } from './place-facts';
import { PlaceMap } from './place-map';
import { CategoryScene } from './scenes/category-scene';
import { useDistanceOrigin } from './use-distance-origin';

/** Below the status bar, and above the card. */
const VISIBLE_SCENE_HEIGHT = 170;
const NAVIGATION_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { useMetricUnits } = useSettings();
  const { origin } = useDistanceOrigin();
  const [isSceneCovered, setIsSceneCovered] = useState(false);
  const place = getPlace(route.params.placeId);
  const cardTop = insets.top + VISIBLE_SCENE_HEIGHT;

  return (
    <View style={styles.screen}>
      {isFocused && !isSceneCovered && <StatusBar style="light" />}
      <CategoryScene category={place.category} height={cardTop + radii.sheet} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsSceneCovered(nativeEvent.contentOffset.y > VISIBLE_SCENE_HEIGHT - NAVIGATION_BAR_HEIGHT)
        }
        contentContainerStyle={{ paddingTop: cardTop }}
      >
        <View style={styles.card}>
          <View style={styles.section}>
            <View style={styles.labelRow}>
              <StatusPill label={CATEGORY_APPEARANCES[place.category].singularLabel} tone="accent" />
              <Text variant="caption" color="textSecondary">
                {place.island}
                {origin &&
                  ` · ${formatPlaceDistance(place, origin.coordinates, useMetricUnits)} ${origin.kind === 'device' ? 'away' : 'from the airport'}`}
              </Text>
            </View>
            <Text variant="largeTitle" role="heading">
              {place.name}
            </Text>
            <Text style={styles.description}>{place.description}</Text>
          </View>
          <PlaceFacts place={place} />
          <View style={styles.section}>
            <PlaceMap place={place} />
          </View>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <DirectionsButton place={place} origin={origin} />
      </View>
      <View
        style={[
          styles.navigationBar,
          isSceneCovered && styles.opaqueNavigationBar,
          { paddingTop: insets.top + spacing.xs },
        ]}
      >
        <IconButton
          icon={ChevronLeft}
          variant="floating"
          color="text"
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  navigationBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  opaqueNavigationBar: { backgroundColor: colors.surface },
  card: {
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  section: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  description: { fontSize: 16, lineHeight: 24 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
}));
