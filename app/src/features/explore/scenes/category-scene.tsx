import type { PlaceCategory } from '@airport/domain/places';
import { type ComponentType, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme/theme';
import { BeachScene } from './beach-scene';
import { FoodScene } from './food-scene';
import { HistoryScene } from './history-scene';
import { ShoppingScene } from './shopping-scene';
import { SightsScene } from './sights-scene';

interface SceneDefinition {
  /** Drawn in a 390 × 250 box, of which the place's card covers the bottom 28. */
  Artwork: ComponentType;
  /** From the top, which is dark enough for a light status bar, to the horizon. */
  skyColors: [string, string, string];
}

const SCENES: Record<PlaceCategory, SceneDefinition> = {
  food: { Artwork: FoodScene, skyColors: ['#35255E', '#C4527A', '#FFB765'] },
  beaches: { Artwork: BeachScene, skyColors: ['#076A94', '#2FB3CE', '#BDF0E6'] },
  sights: { Artwork: SightsScene, skyColors: ['#1A5CA3', '#5BAEDF', '#D3F0F2'] },
  shopping: { Artwork: ShoppingScene, skyColors: ['#45399B', '#9483DB', '#FBD5D5'] },
  history: { Artwork: HistoryScene, skyColors: ['#1C4466', '#6C9BB0', '#FBDDA4'] },
};

/** The illustration behind the top of a screen. The dark theme dims it. */
export function CategoryScene({
  category,
  height,
}: {
  category: PlaceCategory;
  height: number;
}): ReactElement {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  const { Artwork, skyColors } = SCENES[category];
  return (
    <View aria-hidden style={[styles.scene, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 250" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.08" stopColor={skyColors[0]} />
            <Stop offset="0.42" stopColor={skyColors[1]} />
            <Stop offset="0.7" stopColor={skyColors[2]} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="250" fill={`url(#${gradientId})`} />
        <Artwork />
        {colorScheme === 'dark' && <Rect width="390" height="250" fill={colors.heroTop} opacity={0.32} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { position: 'absolute', top: 0, left: 0, right: 0 } });
