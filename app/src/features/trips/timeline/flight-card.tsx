import { getLegProgress } from '@airport/domain/flights';
import { formatDuration, getMinutesBetween } from '@airport/domain/time';
import {
  type FlightSegment,
  formatSegmentTitle,
  getArrivalMs,
  getCheckInUrl,
  getDepartureMs,
  getLocalZoneAbbreviation,
  getSegmentFlightId,
  getSegmentPhase,
} from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import {
  type EndpointTimes,
  formatEndpointTimes,
  getEndpointTimes,
} from '../../../components/flights/endpoint-times';
import { IconButton } from '../../../components/icon-button';
import { StatusPill } from '../../../components/status-pill';
import { createAccessibilityActions } from '../../../components/swipe-to-delete';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useSettings } from '../../../database/use-settings';
import { useCompactLayout } from '../../../hooks/use-compact-layout';
import { useOpenUrl } from '../../../platform/use-open-url';
import { spacing } from '../../../theme/metrics';
import { ConfirmationCode } from './confirmation-code';
import { FlightRoute } from './flight-route';
import { MovedNotice } from './moved-notice';
import { RetimedNotice } from './retimed-notice';
import { useSegmentStatus } from './use-segment-status';

function createSavedTimes(localDateTime: string, timeZone: string): EndpointTimes {
  const zoneAbbreviation = getLocalZoneAbbreviation(localDateTime, timeZone);
  return { latest: localDateTime, zoneAbbreviation, color: 'text' };
}

interface FlightCardProps {
  segment: FlightSegment;
  onEdit: () => void;
  onDelete: () => void;
}

export function FlightCard({ segment, onEdit, onDelete }: FlightCardProps): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const { isStacked } = useCompactLayout();
  const openUrl = useOpenUrl();
  const { nowMs, live, retimedSegment, isUnlisted } = useSegmentStatus(segment);
  const leg = live?.leg;
  const flightId = getSegmentFlightId(segment);
  const title = formatSegmentTitle(segment);
  const departure =
    (leg && getEndpointTimes(leg, 'origin')) ?? createSavedTimes(segment.depart, segment.departTimeZone);
  const arrival =
    (leg && getEndpointTimes(leg, 'destination')) ?? createSavedTimes(segment.arrive, segment.arriveTimeZone);
  const isPast = getSegmentPhase(segment, nowMs) === 'past';
  const savedProgress = isPast ? 1 : 0;
  const progress = leg ? getLegProgress(leg, nowMs) : savedProgress;
  const isInactive = leg?.status === 'cancelled' || leg?.status === 'diverted';
  const facts = [
    leg?.origin.gate && `Gate ${leg.origin.gate}`,
    formatDuration(getMinutesBetween(getDepartureMs(segment), getArrivalMs(segment))),
    live?.ageText,
  ];
  const summaryParts = [
    title,
    `leaves ${segment.fromCity} ${formatEndpointTimes(departure, use24h)}`,
    `lands ${formatEndpointTimes(arrival, use24h)}`,
    live?.label.label,
  ];

  return (
    <View style={[styles.card, isPast && styles.pastCard]}>
      <Touchable
        aria-label={summaryParts.filter(Boolean).join(', ')}
        {...createAccessibilityActions({ Delete: onDelete })}
        onPress={isPast ? onEdit : () => navigation.navigate('FlightDetail', { flightId })}
        style={styles.summary}
      >
        <View style={styles.row}>
          <Text variant="headline" style={styles.text}>
            {title}
          </Text>
          {live && <StatusPill {...live.label} />}
        </View>
        <FlightRoute
          originCode={segment.from}
          destinationCode={segment.to}
          departure={departure}
          arrival={arrival}
          departureDate={segment.depart.slice(0, 10)}
          progress={progress}
          isInactive={isInactive}
        />
      </Touchable>
      <View style={[styles.row, styles.facts]}>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {segment.confirmation && <ConfirmationCode code={segment.confirmation} />}
      </View>
      {retimedSegment && <RetimedNotice retimedSegment={retimedSegment} />}
      {isUnlisted && <MovedNotice segment={segment} />}
      {!isPast && (
        <View style={styles.actions}>
          <Button
            label="Check in"
            variant={progress === 0 && !isInactive ? 'primary' : 'secondary'}
            size="small"
            style={[styles.action, isStacked && styles.stackedAction]}
            onPress={() => openUrl(getCheckInUrl(segment))}
          />
          <Button
            label="Track"
            size="small"
            variant={leg?.status === 'departed' ? 'primary' : 'secondary'}
            style={styles.action}
            onPress={() => navigation.navigate('Tracker', { flightId })}
          />
          <IconButton icon={Pencil} variant="soft" accessibilityLabel={`Edit ${title}`} onPress={onEdit} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingBottom: 14 },
  pastCard: { paddingBottom: 2 },
  summary: { gap: spacing.sm, paddingTop: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
  facts: { minHeight: 36, alignContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: 96 },
  stackedAction: { flexBasis: '100%' },
});
