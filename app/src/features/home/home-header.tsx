import { HOME_AIRPORT } from '@airport/domain/airports';
import { convertToLocalDateTime, formatClockTime, getTimeZoneAbbreviation } from '@airport/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IslandScene } from '../../components/island-scene';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { spacing } from '../../theme/metrics';
import { HeroChip } from './hero-chip';

/** How far the first card overlaps the illustration. */
export const HEADER_OVERLAP = 44;

export function HomeHeader(): ReactElement {
  const insets = useSafeAreaInsets();
  const nowMs = useNowMs();
  const { use24h } = useSettings();
  const { code, icao, city, region, name, tz } = HOME_AIRPORT;
  const localTime = `${formatClockTime(convertToLocalDateTime(nowMs, tz), use24h)} ${getTimeZoneAbbreviation(tz, nowMs)}`;
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      <IslandScene seaHeight={HEADER_OVERLAP - spacing.xs} />
      <Text variant="overline" color="onHeroSecondary">{`${code} · ${icao} · ${city}, ${region}`}</Text>
      <Text variant="largeTitle" color="onHero" role="heading" style={styles.name}>
        {name}
      </Text>
      <View style={styles.chips}>
        <HeroChip icon={Clock} label={localTime} accessibilityLabel={`Local time ${localTime}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: 20, paddingBottom: HEADER_OVERLAP + 76 },
  name: { fontSize: 28, lineHeight: 34 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 2 },
});
