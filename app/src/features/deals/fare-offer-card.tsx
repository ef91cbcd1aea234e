import { getAirlineShortName } from '@airport/domain/airlines';
import type { FareOffer } from '@airport/domain/fares';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { AirlineBadge } from '../../components/flights/airline-badge';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useOpenUrl } from '../../platform/use-open-url';
import { spacing } from '../../theme/metrics';
import { formatOfferJourney, formatOfferReturn, formatOfferTimes } from './fare-text';

interface FareOfferCardProps {
  offer: FareOffer;
  priceText: string;
  /** "$378 for 2". Absent for one passenger. */
  totalText?: string;
  isLowest: boolean;
}

export const FareOfferCard = memo(function FareOfferCard(props: FareOfferCardProps): ReactElement {
  const { offer, priceText, totalText, isLowest } = props;
  const { use24h } = useSettings();
  const { isNarrow, isStacked } = useCompactLayout();
  const openUrl = useOpenUrl();
  const airlineName = (offer.airlineCode && getAirlineShortName(offer.airlineCode)) || offer.airline;
  const times = formatOfferTimes(offer, use24h);
  const journey = formatOfferJourney(offer);
  const returnText = formatOfferReturn(offer, use24h);
  const accessibilityLabel = [airlineName, times, journey, returnText, `${priceText} per person`, totalText]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <View
        accessible
        testID="fare-offer"
        aria-label={accessibilityLabel}
        style={[styles.summary, isStacked && styles.stackedSummary]}
      >
        {!isNarrow && offer.airlineCode && <AirlineBadge airlineCode={offer.airlineCode} />}
        <View style={!isStacked && styles.labels}>
          <Text variant="headline">{times}</Text>
          <Text variant="caption" color="textSecondary">
            {journey}
          </Text>
        </View>
        <View style={!isStacked && styles.price}>
          <Text variant="title" hasTabularDigits>
            {priceText}
          </Text>
          {totalText && (
            <Text variant="caption" color="textSecondary" hasTabularDigits>
              {totalText}
            </Text>
          )}
        </View>
      </View>
      {returnText && (
        <Text aria-hidden variant="caption" weight="medium" color="textSecondary">
          {returnText}
        </Text>
      )}
      <View style={styles.footer}>
        <View style={styles.tags}>
          <Text aria-hidden weight="medium">
            {airlineName}
          </Text>
          {isLowest && <StatusPill label="Lowest price" tone="success" />}
        </View>
        <Button
          label="Book"
          accessibilityLabel={`Book ${airlineName}, ${times}`}
          size="small"
          variant={isLowest ? 'primary' : 'secondary'}
          trailingIcon={ArrowUpRight}
          onPress={() => openUrl(offer.bookUrl)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch' },
  labels: { flex: 1 },
  price: { alignItems: 'flex-end' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
