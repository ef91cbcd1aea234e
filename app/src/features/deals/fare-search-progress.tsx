import { findAirport } from '@airport/domain/airports';
import type { FareSearch } from '@airport/domain/fares';
import { SECOND_MS } from '@airport/domain/time';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AircraftGlyph } from '../../components/flights/aircraft-glyph';
import { HeroCard } from '../../components/hero-card';
import { SkeletonRows } from '../../components/skeleton-rows';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';

const EXPECTED_DURATION_MS = 10 * SECOND_MS;
const AIRCRAFT_SIZE = 28;

/** The server reports no progress, so the aircraft decelerates and stops short of the destination. */
const FLIGHT_ANIMATION = {
  animationName: { from: { width: '0%' }, to: { width: '94%' } },
  animationDuration: EXPECTED_DURATION_MS,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'forwards',
} as const;

export function FareSearchProgress({ search }: { search: FareSearch }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), EXPECTED_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <HeroCard style={styles.card}>
        <View aria-live="polite">
          <Text variant="title" color="onHero">
            Comparing airlines
          </Text>
          <Text color="onHeroSecondary">
            {isOverdue ? 'Taking longer than usual. Still looking.' : 'Live prices take up to 10 seconds.'}
          </Text>
        </View>
        <View aria-hidden>
          <View style={styles.route}>
            <View style={styles.remainingLine} />
            <View style={styles.track}>
              <Animated.View style={[styles.flownLine, !isMotionReduced && FLIGHT_ANIMATION]} />
              <AircraftGlyph size={AIRCRAFT_SIZE} headingDeg={90} color={colors.onHero} />
            </View>
            <View style={styles.destinationDot} />
          </View>
          <View style={styles.cities}>
            <Text variant="caption" weight="semibold" color="onHero" style={styles.city}>
              {findAirport(search.originCode)?.city}
            </Text>
            <Text variant="caption" weight="semibold" color="onHero" align="right" style={styles.city}>
              {findAirport(search.destinationCode)?.city}
            </Text>
          </View>
        </View>
      </HeroCard>
      <SkeletonRows accessibilityLabel="Searching fares" rowCount={3} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.lg },
  route: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: AIRCRAFT_SIZE },
  remainingLine: {
    position: 'absolute',
    left: 0,
    right: 10,
    height: 3,
    borderRadius: 2,
    opacity: 0.25,
    backgroundColor: colors.onHero,
  },
  flownLine: { width: '50%', height: 3, borderRadius: 2, backgroundColor: colors.onHero },
  destinationDot: { width: 10, height: 10, borderRadius: 5, borderWidth: 2, borderColor: colors.onHero },
  cities: { flexDirection: 'row', gap: spacing.md },
  city: { flex: 1 },
}));
