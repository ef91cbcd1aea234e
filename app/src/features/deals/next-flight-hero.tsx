import { requiresPreclearance } from '@airport/domain/fares';
import {
  AIRPORT_ARRIVAL_LEAD_MS,
  type Flight,
  formatFlightNumber,
  getLatestTimeMs,
} from '@airport/domain/flights';
import { formatDuration, getMinutesBetween, HOUR_MS } from '@airport/domain/time';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { ClockTime } from '../../components/clock-time';
import { HeroCard } from '../../components/hero-card';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';
import { getLocalDepartureTime } from './next-flight-sections';
import { formatBookLabel, getDisruptionLabel } from './next-flight-text';
import { useBookFlight } from './use-book-flight';

const ADVISED_ARRIVAL_HOURS = AIRPORT_ARRIVAL_LEAD_MS / HOUR_MS;

export function NextFlightHero({ flight, nowMs }: { flight: Flight; nowMs: number }): ReactElement {
  const bookFlight = useBookFlight(flight);
  const minutesLeft = getMinutesBetween(nowMs, getLatestTimeMs(flight));
  const isWithinAdvisedTime =
    requiresPreclearance(flight.otherCode) && minutesLeft < ADVISED_ARRIVAL_HOURS * 60;
  return (
    <HeroCard style={styles.card}>
      <View accessible testID="next-flight-hero">
        <Text variant="overline" color="onHeroSecondary">
          {[`Leaves in ${formatDuration(minutesLeft)}`, getDisruptionLabel(flight)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <View style={styles.titleRow}>
          <Text variant="largeTitle" color="onHero" style={styles.city}>
            {flight.otherCity}
          </Text>
          <ClockTime localDateTime={getLocalDepartureTime(flight)} variant="title" color="onHero" />
        </View>
        <Text color="onHero">{`${formatFlightNumber(flight.number)} · Seats not confirmed`}</Text>
        {isWithinAdvisedTime && (
          <Text variant="caption" color="onHeroSecondary" style={styles.advice}>
            {`It may be tight. You clear customs before boarding, and the airport advises arriving ${ADVISED_ARRIVAL_HOURS} hours early.`}
          </Text>
        )}
      </View>
      <Button
        label="Book"
        accessibilityLabel={formatBookLabel(flight)}
        variant="onHero"
        trailingIcon={ArrowUpRight}
        onPress={bookFlight}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  city: { flexShrink: 1 },
  advice: { marginTop: spacing.sm },
});
