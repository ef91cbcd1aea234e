import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/metrics';
import { Text } from '../text';

/** Each has a contrast of at least 4.5 with white. */
const AIRLINE_COLORS: Record<string, string> = {
  '9K': '#0F6F85',
  AA: '#2B6CA8',
  AC: '#B3202C',
  AS: '#01426A',
  B6: '#14306B',
  BA: '#1F4B8F',
  DL: '#9B1631',
  DO: '#1B6E53',
  F9: '#23704B',
  LF: '#5B3F94',
  MX: '#1767B8',
  SY: '#B5480F',
  UA: '#1A3FA3',
  WN: '#304CB2',
};
const DEFAULT_AIRLINE_COLOR = '#4A5C73';

export function AirlineBadge({ airlineCode }: { airlineCode: string }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: AIRLINE_COLORS[airlineCode] ?? DEFAULT_AIRLINE_COLOR }]}
    >
      <Text variant="caption" weight="bold" color="onHero" allowFontScaling={false}>
        {airlineCode}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 40, height: 40, borderRadius: radii.badge, alignItems: 'center', justifyContent: 'center' },
});
