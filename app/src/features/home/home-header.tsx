import { HOME_AIRPORT } from '@airport/domain/airports';
import { convertToLocalDateTime, formatClockTime, getTimeZoneAbbreviation } from '@airport/domain/time';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/icon-button';
import { IslandScene } from '../../components/island-scene';
import { Text } from '../../components/text';
import { useCurrentWeather } from '../../components/weather/use-current-weather';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useNowMs } from '../../hooks/use-now-ms';
import { spacing } from '../../theme/metrics';
import { HeroChip } from './hero-chip';

/** How far the first card overlaps the illustration. */
export const HEADER_OVERLAP = 44;

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const weather = useCurrentWeather();
  const insets = useSafeAreaInsets();
  const nowMs = useNowMs();
  const { use24h } = useSettings();
  const { code, icao, city, region, name, tz } = HOME_AIRPORT;
  const { isNarrow, isStacked } = useCompactLayout();
  const clockTime = formatClockTime(convertToLocalDateTime(nowMs, tz), use24h);
  const localTime = `${clockTime} ${getTimeZoneAbbreviation(tz, nowMs)}`;
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IslandScene seaHeight={HEADER_OVERLAP - spacing.xs} />
      <View style={styles.topRow}>
        <Text variant="overline" color="onHeroSecondary" style={styles.codes}>
          {isStacked ? `${code} · ${icao}` : `${code} · ${icao} · ${city}, ${region}`}
        </Text>
        <IconButton
          icon={Settings}
          color="onHero"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <Text
        variant="largeTitle"
        color="onHero"
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {name}
      </Text>
      <View style={styles.chips}>
        <HeroChip
          icon={Clock}
          label={isNarrow ? clockTime : localTime}
          accessibilityLabel={`Local time ${localTime}`}
        />
        {weather && <HeroChip {...weather} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: 20, paddingBottom: HEADER_OVERLAP + 70 },
  topRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md, marginBottom: -spacing.md },
  codes: { flex: 1 },
  name: { fontSize: 28, lineHeight: 34 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 2 },
});
