import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const LANDSCAPE_HEIGHT = 120;
const HILL_COLOR = '#04202B';

export interface ScenePalette {
  skyColors: readonly [string, string, string];
  sunColor: string;
  seaColor: string;
}

interface IslandSceneProps {
  /** Defaults to the theme's day or night sky. */
  palette?: ScenePalette;
  seaHeight?: number;
}

/** Sky, sun, hills and sea, as the background of its parent. The landscape keeps its height at any size. */
export function IslandScene({ palette, seaHeight = 20 }: IslandSceneProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { skyColors, sunColor, seaColor } = palette ?? {
    skyColors: [colors.heroTop, colors.heroMiddle, colors.heroBottom],
    sunColor: colors.heroSun,
    seaColor: colors.heroSea,
  };
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.35" y1="0" x2="0.65" y2="1">
            <Stop offset="0" stopColor={skyColors[0]} />
            <Stop offset="0.55" stopColor={skyColors[1]} />
            <Stop offset="1" stopColor={skyColors[2]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Svg
          width="100%"
          height={LANDSCAPE_HEIGHT}
          viewBox="0 0 480 120"
          preserveAspectRatio="xMaxYMax slice"
        >
          <Circle cx="404" cy="72" r="44" fill={sunColor} opacity={0.16} />
          <Circle cx="404" cy="72" r="25" fill={sunColor} />
          <Path
            d="M0 104C50 92 80 96 120 100S200 118 250 100 310 82 350 92 420 78 450 74 470 76 480 78V120H0Z"
            fill={HILL_COLOR}
            opacity={0.28}
          />
          <Path
            d="M200 120C260 118 300 106 345 108S420 102 450 100 470 100 480 101V120Z"
            fill={HILL_COLOR}
            opacity={0.45}
          />
        </Svg>
      </View>
      <View style={{ height: seaHeight, backgroundColor: seaColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
