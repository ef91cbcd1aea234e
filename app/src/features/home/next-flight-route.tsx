import { type FlightLeg, getLegProgress } from '@airport/domain/flights';
import { formatClockTime } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayOffset, getEndpointTimes, type LegSide } from '../../components/flights/endpoint-times';
import { isArrivalTimeOutdated } from '../../components/flights/flight-status-label';
import { RouteProgress } from '../../components/flights/route-progress';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { spacing } from '../../theme/metrics';

function EndpointTime({ leg, side }: { leg: FlightLeg; side: LegSide }): ReactElement {
  const { use24h } = useSettings();
  const { isNarrow } = useCompactLayout();
  const isDestination = side === 'destination';
  const times = getEndpointTimes(leg, side);
  const isOutdated = isDestination && isArrivalTimeOutdated(leg);
  const isChanged = times?.replacedSchedule !== undefined;
  return (
    <View
      style={
        isNarrow
          ? [styles.time, isDestination && styles.destinationColumn]
          : [styles.time, styles.timeRow, isDestination && styles.destinationRow]
      }
    >
      {times && (
        <Text
          weight={isChanged ? 'semibold' : 'regular'}
          color={isChanged ? times.color : 'textSecondary'}
          style={isOutdated && styles.replacedTime}
        >
          {[formatClockTime(times.latest, use24h), formatDayOffset(times.latest, leg.departureDate)]
            .filter(Boolean)
            .join(' ')}
        </Text>
      )}
      {times?.replacedSchedule && (
        <Text variant="caption" color="textSecondary" style={styles.replacedTime}>
          {formatClockTime(times.replacedSchedule, use24h)}
        </Text>
      )}
    </View>
  );
}

export function NextFlightRoute({ leg, nowMs }: { leg: FlightLeg; nowMs: number }): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <Text variant="title">{leg.origin.airportCode || '—'}</Text>
        <RouteProgress
          progress={getLegProgress(leg, nowMs)}
          isInactive={leg.status === 'cancelled' || leg.status === 'diverted'}
        />
        <Text variant="title">{leg.destination.airportCode || '—'}</Text>
      </View>
      <View style={styles.row}>
        <EndpointTime leg={leg} side="origin" />
        <EndpointTime leg={leg} side="destination" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { flex: 1, alignSelf: 'flex-start' },
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  destinationRow: { flexDirection: 'row-reverse' },
  destinationColumn: { alignItems: 'flex-end' },
  replacedTime: { textDecorationLine: 'line-through' },
});
