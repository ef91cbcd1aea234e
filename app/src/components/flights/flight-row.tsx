import { getAirlineShortName } from '@airport/domain/airlines';
import {
  convertFlightToLeg,
  type Flight,
  type FlightLeg,
  formatFlightNumber,
  getAirlineCode,
} from '@airport/domain/flights';
import { getClockTimeParts } from '@airport/domain/time';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { spacing } from '../../theme/metrics';
import { ClockTime } from '../clock-time';
import { type StatusLabel, StatusPill } from '../status-pill';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { AirlineBadge } from './airline-badge';
import {
  type EndpointTimes,
  formatDayOffset,
  formatEndpointTimes,
  getEndpointTimes,
  type LegSide,
} from './endpoint-times';
import { getHomeSide } from './flight-status-label';

interface LegRowProps extends StatusLabel {
  leg: FlightLeg;
  /** The side whose time is shown. The row is titled with the other side's city. */
  side: LegSide;
  title?: string;
  onPress: (flightId: string) => void;
}

function RowTimes({ times }: { times: EndpointTimes }): ReactElement {
  const { use24h } = useSettings();
  const { latest, replacedSchedule } = times;
  const dayOffset = replacedSchedule && formatDayOffset(latest, replacedSchedule.slice(0, 10));
  return (
    <View style={styles.times}>
      {replacedSchedule && (
        <Text variant="caption" color="textSecondary" hasTabularDigits style={styles.replacedTime}>
          {getClockTimeParts(replacedSchedule, use24h).digits}
        </Text>
      )}
      <ClockTime localDateTime={latest} color={times.color} />
      {dayOffset && (
        <Text variant="label" color={times.color}>
          {dayOffset}
        </Text>
      )}
    </View>
  );
}

export function LegRow({ leg, side, title, label, tone, onPress }: LegRowProps): ReactElement {
  const { use24h } = useSettings();
  const { isNarrow, isStacked } = useCompactLayout();
  const otherEndpoint = side === 'origin' ? leg.destination : leg.origin;
  const times = getEndpointTimes(leg, side);
  const airlineCode = getAirlineCode(leg.number);
  const flightNumber = formatFlightNumber(leg.number);
  const accessibilityLabel = [
    `${leg.airline} ${flightNumber} ${title ?? `${side === 'origin' ? 'to' : 'from'} ${otherEndpoint.city}`}`,
    times && formatEndpointTimes(times, use24h),
    label,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      testID="flight-row"
      aria-label={accessibilityLabel}
      onPress={() => onPress(leg.id)}
      style={styles.row}
    >
      {!isNarrow && <AirlineBadge airlineCode={airlineCode} />}
      <View style={styles.lines}>
        <View style={[styles.line, isStacked && styles.stackedLine]}>
          <Text variant="headline" style={styles.label}>
            {title ?? otherEndpoint.city}
            {!title && <Text color="textSecondary" weight="medium">{` ${otherEndpoint.airportCode}`}</Text>}
          </Text>
          {times && <RowTimes times={times} />}
        </View>
        <View style={[styles.line, isStacked && styles.stackedLine]}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={isStacked ? undefined : 1}
            style={styles.label}
          >
            {`${flightNumber} · ${getAirlineShortName(airlineCode) ?? leg.airline}`}
          </Text>
          <StatusPill label={label} tone={tone} />
        </View>
      </View>
    </Touchable>
  );
}

interface FlightRowProps extends StatusLabel {
  flight: Flight;
  onPress: (flightId: string) => void;
}

/** Takes its status as text and not the current time, so a refresh or a tick renders only the rows that changed. */
export const FlightRow = memo(function FlightRow({ flight, ...props }: FlightRowProps): ReactElement {
  return <LegRow leg={convertFlightToLeg(flight)} side={getHomeSide(flight)} {...props} />;
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedLine: { flexDirection: 'column', alignItems: 'flex-start', rowGap: 2 },
  label: { flexShrink: 1 },
  times: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  replacedTime: { textDecorationLine: 'line-through' },
});
