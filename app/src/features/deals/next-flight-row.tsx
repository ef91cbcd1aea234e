import { type Flight, formatFlightNumber, getAirlineCode } from '@airport/domain/flights';
import { formatClockTime } from '@airport/domain/time';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { AirlineBadge } from '../../components/flights/airline-badge';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { spacing } from '../../theme/metrics';
import { getLocalDepartureTime } from './next-flight-sections';
import { formatBookLabel, getDisruptionLabel } from './next-flight-text';
import { useBookFlight } from './use-book-flight';

interface NextFlightRowProps {
  flight: Flight;
  isTooClose: boolean;
}

export const NextFlightRow = memo(function NextFlightRow({
  flight,
  isTooClose,
}: NextFlightRowProps): ReactElement {
  const { use24h } = useSettings();
  const { isNarrow, isStacked } = useCompactLayout();
  const bookFlight = useBookFlight(flight);
  const departureTime = formatClockTime(getLocalDepartureTime(flight), use24h);
  const flightNumber = formatFlightNumber(flight.number);
  const caution = [isTooClose && 'Too close', getDisruptionLabel(flight)].filter(Boolean).join(' · ');
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {!isNarrow && <AirlineBadge airlineCode={getAirlineCode(flight.number)} />}
      <View
        accessible
        testID="next-flight-row"
        aria-label={[flight.otherCity, departureTime, flightNumber, caution].filter(Boolean).join(', ')}
        style={!isStacked && styles.labels}
      >
        <Text variant="headline" color={isTooClose ? 'textSecondary' : 'text'}>
          {flight.otherCity}
        </Text>
        <Text variant="caption" color="textSecondary">{`${departureTime} · ${flightNumber}`}</Text>
        {caution !== '' && (
          <Text variant="label" color="warning">
            {caution}
          </Text>
        )}
      </View>
      <Button
        label="Book"
        accessibilityLabel={formatBookLabel(flight)}
        size="small"
        variant="secondary"
        onPress={bookFlight}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  labels: { flex: 1, gap: 1 },
});
