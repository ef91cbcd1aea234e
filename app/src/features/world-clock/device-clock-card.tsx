import type { City } from '@airport/domain/cities';
import { formatDate } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClockTime } from '../../components/clock-time';
import { HeroCard } from '../../components/hero-card';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';

interface DeviceClockCardProps {
  city: City | undefined;
  localDateTime: string;
}

export function DeviceClockCard({ city, localDateTime }: DeviceClockCardProps): ReactElement {
  return (
    <HeroCard accessible style={styles.card}>
      <Text variant="overline" color="onHeroSecondary">
        {city ? `${city.name} · Your time` : 'Your time'}
      </Text>
      <ClockTime localDateTime={localDateTime} variant="display" color="onHero" />
      <Text color="onHero">{formatDate(localDateTime.slice(0, 10), 'long')}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
