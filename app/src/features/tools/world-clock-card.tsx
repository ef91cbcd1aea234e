import { getCityKey, getClockReading, HOME_CITY } from '@airport/domain/cities';
import { formatClockTime, formatDate } from '@airport/domain/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockTime } from '../../components/clock-time';
import { HeroCard } from '../../components/hero-card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { listClockCities } from '../../database/clock-repository';
import { useDatabaseQuery } from '../../database/database-hooks';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

const MAX_VISIBLE_CITY_COUNT = 3;

/** The time in St. Thomas, and in the user's first cities. */
export function WorldClockCard({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const nowMs = useNowMs();
  const { use24h } = useSettings();
  const { timeZone } = useDeviceLocale();
  const homeClock = { ...HOME_CITY, ...getClockReading(HOME_CITY.tz, timeZone, nowMs) };
  const cityClocks = useDatabaseQuery(['clockCities'], listClockCities)
    .filter((city) => getCityKey(city) !== getCityKey(HOME_CITY))
    .slice(0, MAX_VISIBLE_CITY_COUNT)
    .map((city) => ({ ...city, ...getClockReading(city.tz, timeZone, nowMs) }));
  const clockTexts = [homeClock, ...cityClocks].map(
    ({ name, localDateTime }) => `${name} ${formatClockTime(localDateTime, use24h)}`,
  );

  return (
    <Touchable aria-label={['World clock', ...clockTexts].join(', ')} onPress={onPress}>
      <HeroCard style={styles.card}>
        <View style={styles.header}>
          <Text variant="overline" color="onHeroSecondary">
            World clock
          </Text>
          <View>
            <Icon icon={ChevronRight} color="onHeroSecondary" size={18} />
          </View>
        </View>
        <ClockTime localDateTime={homeClock.localDateTime} variant="display" color="onHero" />
        <Text color="onHero">{`${homeClock.name} · ${formatDate(homeClock.localDateTime.slice(0, 10))}`}</Text>
        <View style={styles.cities}>
          {cityClocks.length === 0 && (
            <View style={styles.city}>
              <Icon icon={Plus} color="onHeroSecondary" size={16} />
              <Text weight="medium" color="onHero" style={styles.cityName}>
                Add a city to compare times
              </Text>
            </View>
          )}
          {cityClocks.map(({ id, name, localDateTime, isDaytime }) => (
            <View key={id} style={styles.city}>
              <Icon icon={isDaytime ? Sun : Moon} color="onHeroSecondary" size={16} />
              <Text weight="medium" color="onHero" numberOfLines={1} style={styles.cityName}>
                {name}
              </Text>
              <ClockTime localDateTime={localDateTime} color="onHero" />
            </View>
          ))}
        </View>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  cities: {
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.heroChip,
  },
  city: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cityName: { flex: 1 },
}));
