import { type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** The one emphasized card of a screen. Its text uses the `onHero` colors. */
export function HeroCard({ style, children, ...props }: ViewProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] =
    colorScheme === 'dark' ? [colors.heroMiddle, colors.heroBottom] : [colors.heroTop, colors.heroMiddle];
  return (
    <View style={[styles.card, style]} {...props}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
