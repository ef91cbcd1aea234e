import type { PlaceCategory } from '@airport/domain/places';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../components/icon';
import { CATEGORY_APPEARANCES } from './place-categories';

export function CategoryThumbnail({
  category,
  size,
}: {
  category: PlaceCategory;
  size: number;
}): ReactElement {
  const { icon, color, highlightColor } = CATEGORY_APPEARANCES[category];
  const gradientId = useId();
  return (
    <View>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={color} />
            <Stop offset="1" stopColor={highlightColor} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} rx={size * 0.3} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} color="onHero" size={size * 0.46} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
