import type { TaxiCharge, TaxiFare } from '@airport/domain/taxi';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard } from '../../components/hero-card';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';

function formatCharge({ kind, quantity, unitPriceUsd }: TaxiCharge): string {
  const plural = quantity === 1 ? '' : 's';
  const label = { passengers: `fare${plural}`, bags: `bag${plural}`, night: 'at night' }[kind];
  return `${quantity} ${label} × $${unitPriceUsd}`;
}

export function TaxiTotalCard({ fare }: { fare: TaxiFare }): ReactElement {
  const breakdown = fare.charges.map(formatCharge).join(' + ');
  return (
    <HeroCard
      accessible
      aria-live="polite"
      aria-label={`Total $${fare.totalUsd}: ${breakdown}`}
      style={styles.card}
    >
      <Text variant="overline" color="onHeroSecondary">
        Total from the airport
      </Text>
      <Text variant="display" color="onHero" hasTabularDigits>
        ${fare.totalUsd}
      </Text>
      {/* One line at any length, so that the steppers below stay in position between taps. */}
      <Text variant="caption" weight="medium" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {breakdown}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
