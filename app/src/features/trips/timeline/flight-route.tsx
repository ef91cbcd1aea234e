import { formatClockTime } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type EndpointTimes, formatDayOffset } from '../../../components/flights/endpoint-times';
import { RouteProgress } from '../../../components/flights/route-progress';
import { Text } from '../../../components/text';
import { useSettings } from '../../../database/use-settings';
import { spacing } from '../../../theme/metrics';

interface EndpointTimeProps {
  times: EndpointTimes;
  departureDate: string;
  align: 'left' | 'right';
}

function EndpointTime({ times, departureDate, align }: EndpointTimeProps): ReactElement {
  const { use24h } = useSettings();
  const { latest, replacedSchedule, zoneAbbreviation, color } = times;
  const timeParts = [
    formatClockTime(latest, use24h),
    zoneAbbreviation,
    formatDayOffset(latest, departureDate),
  ];
  return (
    <View style={styles.time}>
      <Text weight="medium" color={color} align={align}>
        {timeParts.filter(Boolean).join(' ')}
      </Text>
      {replacedSchedule && (
        <Text variant="caption" color="textSecondary" align={align} style={styles.replacedTime}>
          {formatClockTime(replacedSchedule, use24h)}
        </Text>
      )}
    </View>
  );
}

interface FlightRouteProps {
  originCode: string;
  destinationCode: string;
  departure: EndpointTimes;
  arrival: EndpointTimes;
  departureDate: string;
  progress: number;
  isInactive: boolean;
}

export function FlightRoute(props: FlightRouteProps): ReactElement {
  const { originCode, destinationCode, departure, arrival, departureDate, progress, isInactive } = props;
  return (
    <View>
      <View style={styles.codes}>
        <Text variant="title">{originCode}</Text>
        <RouteProgress progress={progress} isInactive={isInactive} />
        <Text variant="title">{destinationCode}</Text>
      </View>
      <View style={styles.times}>
        <EndpointTime times={departure} departureDate={departureDate} align="left" />
        <EndpointTime times={arrival} departureDate={departureDate} align="right" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  times: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  time: { flexShrink: 1 },
  replacedTime: { textDecorationLine: 'line-through' },
});
