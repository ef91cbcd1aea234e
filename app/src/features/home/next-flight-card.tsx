import { type FlightLeg, formatFlightNumber, isFlightNear } from '@airport/domain/flights';
import { formatAge } from '@airport/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatEndpointTimes, getEndpointTimes, type LegSide } from '../../components/flights/endpoint-times';
import { LateInboundNotice } from '../../components/flights/late-inbound-notice';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { TONE_COLORS } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { getFlightPhase } from './flight-phase';
import { getHomeStatusLabel, type HomeFlight, isObservationRecent } from './home-flights';
import { NextFlightRoute } from './next-flight-route';
import { PhaseActionButton } from './phase-action-button';

function describeEndpoint(leg: FlightLeg, side: LegSide, use24h: boolean): string {
  const times = getEndpointTimes(leg, side);
  const cityText = `${side === 'origin' ? 'From' : 'To'} ${leg[side].city}`;
  return times ? `${cityText}, ${formatEndpointTimes(times, use24h)}` : cityText;
}

export function NextFlightCard({ flight, nowMs }: { flight: HomeFlight; nowMs: number }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const { isNarrow } = useCompactLayout();
  const { leg, fetchedAt } = flight;
  const { headline, detail, tone, side, action, gate } = getFlightPhase(flight, { nowMs, use24h });
  const status = getHomeStatusLabel(flight, side, nowMs);
  const ownFlightLabel = isNarrow || side === 'destination' ? 'Your flight' : 'Your next flight';
  const title = `${flight.tripFlight ? ownFlightLabel : 'Following'} · ${formatFlightNumber(leg.number)}`;
  const isOutdated = fetchedAt && isFlightNear(leg, nowMs) && !isObservationRecent(flight, nowMs);
  const ageText = isOutdated ? `Updated ${formatAge(nowMs - Date.parse(fetchedAt))}` : undefined;
  const accessibilityLabel = [
    title,
    status.label !== headline && status.label,
    headline,
    detail,
    gate && `Gate ${gate}`,
    describeEndpoint(leg, 'origin', use24h),
    describeEndpoint(leg, 'destination', use24h),
    ageText,
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <View style={styles.card}>
      <Touchable
        testID="next-flight-card"
        aria-label={accessibilityLabel}
        style={styles.summary}
        onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
      >
        <View style={styles.row}>
          <Text variant="overline" color="textSecondary">
            {title}
          </Text>
          {status.label !== headline && <StatusPill {...status} />}
        </View>
        <NextFlightRoute leg={leg} nowMs={nowMs} />
        <View style={styles.phase}>
          <View style={styles.row}>
            <Text
              variant={isNarrow ? 'headline' : 'title'}
              color={tone === 'warning' || tone === 'danger' ? TONE_COLORS[tone].foreground : 'text'}
              style={styles.headline}
            >
              {headline}
            </Text>
            {gate && <StatusPill label={`Gate ${gate}`} tone="accent" />}
          </View>
          {detail && <Text color="textSecondary">{detail}</Text>}
          {ageText && (
            <Text variant="caption" color="warning">
              {ageText}
            </Text>
          )}
        </View>
      </Touchable>
      <LateInboundNotice leg={leg} style={styles.footer} />
      <PhaseActionButton action={action} flight={flight} style={styles.footer} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.floating },
  summary: { gap: spacing.sm, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  phase: {
    gap: 2,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  headline: { flexShrink: 1 },
  footer: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
