import { type FlightLeg, formatFlightNumber, getAirlineCode, getLegProgress } from '@airport/domain/flights';
import { formatClockTime, formatDate } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { ClockTime } from '../../components/clock-time';
import { AirlineBadge } from '../../components/flights/airline-badge';
import {
  formatDayOffset,
  formatEndpointTimes,
  getEndpointTimes,
  type LegSide,
} from '../../components/flights/endpoint-times';
import type { FlightConclusion } from '../../components/flights/flight-conclusion';
import { isArrivalTimeOutdated } from '../../components/flights/flight-status-label';
import { RouteProgress } from '../../components/flights/route-progress';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { TONE_COLORS } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

function EndpointColumn({ leg, side }: { leg: FlightLeg; side: LegSide }): ReactElement {
  const { use24h } = useSettings();
  const { isStacked } = useCompactLayout();
  const { city } = leg[side];
  const times = getEndpointTimes(leg, side);
  const dayOffset = times && formatDayOffset(times.latest, leg.departureDate);
  const isOrigin = side === 'origin';
  const align = isOrigin || isStacked ? 'left' : 'right';
  const isOutdated = !isOrigin && isArrivalTimeOutdated(leg);
  const replacedTime = isOutdated ? times?.latest : times?.replacedSchedule;
  const missingTimeText = isOutdated ? 'No new time yet' : 'Time not listed';
  return (
    <View
      accessible
      aria-label={`${isOrigin ? 'From' : 'To'} ${city}, ${times && !isOutdated ? formatEndpointTimes(times, use24h) : missingTimeText}`}
      style={[!isStacked && styles.endpoint, align === 'right' && styles.destination]}
    >
      <Text variant="caption" color="textSecondary" align={align}>
        {times ? `${city} · ${times.zoneAbbreviation}` : city}
      </Text>
      {times && !isOutdated ? (
        <View style={styles.time}>
          <ClockTime localDateTime={times.latest} variant="title" color={times.color} />
          {dayOffset && (
            <Text variant="label" color={times.color}>
              {dayOffset}
            </Text>
          )}
        </View>
      ) : (
        <Text color="textSecondary" align={align} style={styles.missingTime}>
          {missingTimeText}
        </Text>
      )}
      {replacedTime && (
        <Text variant="caption" color="textSecondary" style={styles.replacedTime}>
          {formatClockTime(replacedTime, use24h)}
        </Text>
      )}
    </View>
  );
}

interface FlightSummaryCardProps {
  leg: FlightLeg;
  conclusion: FlightConclusion;
  nowMs: number;
}

export function FlightSummaryCard({ leg, conclusion, nowMs }: FlightSummaryCardProps): ReactElement {
  const { colors } = useTheme();
  const { isStacked } = useCompactLayout();
  const { foreground, background } = TONE_COLORS[conclusion.tone];
  const codeshareText = leg.codeshares?.length
    ? ` · also ${leg.codeshares.map(formatFlightNumber).join(', ')}`
    : '';
  return (
    <Card style={styles.card}>
      <View accessible style={[styles.conclusion, { backgroundColor: colors[background] }]}>
        <Text variant="title" color={conclusion.tone === 'neutral' ? 'text' : foreground} role="heading">
          {conclusion.headline}
        </Text>
        <Text weight="medium" color={foreground}>
          {conclusion.detail}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.row}>
          {!isStacked && <AirlineBadge airlineCode={getAirlineCode(leg.number)} />}
          <View style={styles.airline}>
            <Text variant="headline">{leg.airline}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDate(leg.departureDate) + codeshareText}
            </Text>
          </View>
        </View>
        <View aria-hidden style={[styles.row, styles.route]}>
          <Text variant="display">{leg.origin.airportCode || '—'}</Text>
          <RouteProgress
            progress={getLegProgress(leg, nowMs)}
            isInactive={leg.status === 'cancelled' || leg.status === 'diverted'}
          />
          <Text variant="display">{leg.destination.airportCode || '—'}</Text>
        </View>
        <View style={[styles.endpoints, isStacked && styles.stackedEndpoints]}>
          <EndpointColumn leg={leg} side="origin" />
          <EndpointColumn leg={leg} side="destination" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  conclusion: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  body: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  airline: { flex: 1 },
  route: { marginTop: spacing.md, marginBottom: spacing.xs },
  endpoints: { flexDirection: 'row', gap: spacing.md },
  stackedEndpoints: { flexDirection: 'column' },
  endpoint: { flex: 1 },
  destination: { alignItems: 'flex-end' },
  time: { flexDirection: 'row', gap: 2 },
  missingTime: { paddingVertical: spacing.xs },
  replacedTime: { textDecorationLine: 'line-through' },
});
