import { type FlightLeg, getAirlineCode, getLegProgress, type Position } from '@airport/domain/flights';
import { getDistanceM } from '@airport/domain/geography';
import { formatDuration } from '@airport/domain/time';
import { convertDistance, formatMeasurement } from '@airport/domain/units';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockTime } from '../../components/clock-time';
import { AirlineBadge } from '../../components/flights/airline-badge';
import { getEndpointTimes } from '../../components/flights/endpoint-times';
import {
  getFlightStatusLabel,
  getMinutesUntil,
  isArrivalTimeOutdated,
  type StatusContext,
} from '../../components/flights/flight-status-label';
import { formatFlightTitle } from '../../components/flights/flight-title';
import { RouteProgress } from '../../components/flights/route-progress';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useOpenUrl } from '../../platform/use-open-url';
import { spacing } from '../../theme/metrics';
import { PositionReadings } from './position-readings';
import type { Tracking } from './use-tracking';

function getProgress(leg: FlightLeg, position: Position | undefined, nowMs: number): number {
  const { origin, destination } = leg;
  if (!position || !origin.coordinates || !destination.coordinates) return getLegProgress(leg, nowMs);
  const flownDistanceM = getDistanceM(origin.coordinates, position);
  return flownDistanceM / (flownDistanceM + getDistanceM(position, destination.coordinates) || 1);
}

function formatArrivalCaption(
  leg: FlightLeg,
  zoneAbbreviation: string,
  { nowMs, isRecent }: StatusContext,
): string {
  if (leg.status === 'landed') return `landed · ${zoneAbbreviation}`;
  if (leg.status === 'cancelled' || leg.status === 'diverted' || isArrivalTimeOutdated(leg))
    return 'scheduled';
  const minutesLeft = getMinutesUntil(leg, 'destination', nowMs) ?? 0;
  const hasCountdown = leg.status === 'departed' && isRecent && minutesLeft > 0;
  return hasCountdown ? `in ${formatDuration(minutesLeft)}` : `arrival · ${zoneAbbreviation}`;
}

interface TrackerPanelProps {
  leg: FlightLeg;
  tracking: Tracking;
  statusContext: StatusContext;
}

export function TrackerPanel({ leg, tracking, statusContext }: TrackerPanelProps): ReactElement {
  const { useMetricUnits } = useSettings();
  const { isNarrow, isStacked } = useCompactLayout();
  const openUrl = useOpenUrl();
  const { origin, destination } = leg;
  const position = tracking.kind === 'located' ? tracking.position : undefined;
  const arrivalTimes = getEndpointTimes(leg, 'destination');
  const subtitle =
    position && destination.coordinates && leg.status !== 'diverted' && !isArrivalTimeOutdated(leg)
      ? `${formatMeasurement(convertDistance(getDistanceM(position, destination.coordinates), useMetricUnits))} to ${destination.city}`
      : getFlightStatusLabel(leg, 'destination', statusContext).label;

  return (
    <>
      <View accessible style={!isStacked && styles.row}>
        {!isNarrow && <AirlineBadge airlineCode={getAirlineCode(leg.number)} />}
        <View style={!isStacked && styles.title}>
          <Text variant="headline">{formatFlightTitle(leg)}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {arrivalTimes && (
          <View style={isStacked ? styles.row : styles.arrival}>
            <ClockTime localDateTime={arrivalTimes.latest} variant="title" color={arrivalTimes.color} />
            <Text variant="caption" color="textSecondary">
              {formatArrivalCaption(leg, arrivalTimes.zoneAbbreviation, statusContext)}
            </Text>
          </View>
        )}
      </View>
      <View aria-hidden style={styles.row}>
        <Text weight="bold">{origin.airportCode}</Text>
        <RouteProgress
          progress={getProgress(leg, position, statusContext.nowMs)}
          isInactive={leg.status === 'cancelled' || leg.status === 'diverted'}
        />
        <Text weight="bold">{destination.airportCode}</Text>
      </View>
      {tracking.kind === 'unavailable' ? (
        <Notice
          icon={SatelliteDish}
          tone="neutral"
          message={tracking.reason}
          action={tracking.retry && { label: 'Retry', onPress: () => void tracking.retry?.() }}
        />
      ) : (
        <PositionReadings position={position} />
      )}
      <Touchable role="link" hitSlop={14} onPress={() => openUrl('https://www.adsb.lol/')}>
        <Text
          variant="label"
          weight="regular"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.credit}
        >
          Aircraft positions © adsb.lol contributors, ODbL
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  arrival: { alignItems: 'flex-end' },
  credit: { fontSize: 11 },
});
