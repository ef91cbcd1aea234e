import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  convertFlightToLeg,
  findLateInboundFlight,
  type Flight,
  type FlightLeg,
  getLatestTimeMs,
} from '@airport/domain/flights';
import { convertToLocalDateTime, formatClockTime } from '@airport/domain/time';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useBoardQuery } from '../../api/use-board-query';
import { useSettings } from '../../database/use-settings';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { formatFlightTitle } from './flight-title';

function describeInboundFlight(inbound: Flight, use24h: boolean): string {
  const title = formatFlightTitle(convertFlightToLeg(inbound));
  if (inbound.status === 'diverted') return `${title} was diverted, so this flight may leave late.`;
  const time = formatClockTime(convertToLocalDateTime(getLatestTimeMs(inbound), HOME_AIRPORT.tz), use24h);
  return `${title} ${inbound.status === 'landed' ? 'landed' : 'lands'} at ${time}, too late for this flight to leave on time.`;
}

interface LateInboundNoticeProps {
  leg: FlightLeg;
  style?: StyleProp<ViewStyle>;
}

/** Warns that the aircraft of a departure arrives too late, and opens it in the tracker. Otherwise renders nothing. */
export function LateInboundNotice({ leg, style }: LateInboundNoticeProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { use24h } = useSettings();
  // The screen that shows `leg` already refreshes the board.
  const board = useBoardQuery({ isEnabled: false }).data;
  const inbound = board && findLateInboundFlight(board.flights, leg);
  if (!inbound) return null;

  return (
    <Touchable
      style={[styles.notice, style]}
      onPress={() => navigation.navigate('Tracker', { flightId: inbound.id })}
    >
      <Icon icon={PlaneLanding} color="warning" />
      <View style={styles.labels}>
        <Text weight="semibold" color="warning">
          The aircraft is running late
        </Text>
        <Text variant="caption" color="warning">
          {describeInboundFlight(inbound, use24h)}
        </Text>
        <View style={styles.link}>
          <Text variant="caption" weight="semibold" color="warning">
            Track the aircraft
          </Text>
          <Icon icon={ChevronRight} color="warning" size={14} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.warningSoft,
  },
  labels: { flex: 1, gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 2 },
}));
