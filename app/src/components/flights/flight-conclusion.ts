import { type FlightLeg, getDelayMinutes, isDelayed, isDepartureDelayed } from '@airport/domain/flights';
import { formatAge, formatClockTime, formatDuration, MINUTE_MS } from '@airport/domain/time';

import type { Tone } from '../../theme/colors';
import { getEndpointTimes, type LegSide } from './endpoint-times';
import {
  formatDelay,
  getFlightStatusLabel,
  getMinutesUntil,
  getPrimarySide,
  isArrivalTimeOutdated,
  isOverdue,
  type StatusContext,
} from './flight-status-label';

const MINUTES_PER_DAY = 24 * 60;

export interface FlightConclusion {
  headline: string;
  detail: string;
  tone: Tone;
}

interface ConclusionContext extends StatusContext {
  use24h: boolean;
  /** The end to count down to before the departure. Defaults to `getPrimarySide`. */
  side?: LegSide;
}

function joinParts(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "Lands in 19 min", or the time itself when a countdown would claim more than the data shows. */
function formatCountdown(leg: FlightLeg, side: LegSide, context: ConclusionContext): string {
  const minutesLeft = getMinutesUntil(leg, side, context.nowMs);
  const times = getEndpointTimes(leg, side);
  const verb = side === 'origin' ? 'Departs' : 'Lands';
  if (minutesLeft === undefined || !times) return leg.status === 'departed' ? 'Departed' : 'Scheduled';
  if (minutesLeft >= 2 * MINUTES_PER_DAY)
    return `${verb} in ${Math.round(minutesLeft / MINUTES_PER_DAY)} days`;
  const event = side === 'origin' ? 'to leave' : 'to land';
  if (minutesLeft > 0 && context.isRecent)
    return `${leg.hasLiveData ? verb : `Due ${event}`} in ${formatDuration(minutesLeft)}`;
  return `${minutesLeft < 0 ? 'Was due' : 'Due'} ${event} at ${formatClockTime(times.latest, context.use24h)}`;
}

function getLandedConclusion(leg: FlightLeg, { nowMs }: ConclusionContext): FlightConclusion {
  const { destination } = leg;
  const delayMinutes = getDelayMinutes(destination);
  const minutesSinceLanding = -(getMinutesUntil(leg, 'destination', nowMs) ?? 0);
  const punctuality =
    delayMinutes === 0
      ? 'On time'
      : `${formatDuration(Math.abs(delayMinutes))} ${delayMinutes < 0 ? 'early' : 'late'}`;
  return {
    headline: destination.actualTime ? `Landed ${formatAge(minutesSinceLanding * MINUTE_MS)}` : 'Landed',
    detail:
      joinParts([
        destination.actualTime && destination.scheduled && punctuality,
        destination.baggageBelt && `Bags on belt ${destination.baggageBelt}`,
      ]) || `Arrived in ${destination.city}`,
    tone: 'success',
  };
}

function getAirborneConclusion(leg: FlightLeg, context: ConclusionContext): FlightConclusion {
  const { origin, destination } = leg;
  if (isArrivalTimeOutdated(leg)) {
    const headline = `Left ${origin.city} ${formatDuration(getDelayMinutes(origin))} late`;
    return { headline, detail: 'No new arrival time yet', tone: 'warning' };
  }
  const headline = formatCountdown(leg, 'destination', context);
  if (isDelayed(destination)) {
    const detail = joinParts([
      formatDelay(leg, 'destination'),
      isDepartureDelayed(origin) && `left ${origin.city} late`,
    ]);
    return { headline, detail, tone: 'warning' };
  }
  if (!context.isRecent) return { headline, detail: `Departed ${origin.city}`, tone: 'neutral' };
  if (isOverdue(leg, 'destination', context.nowMs))
    return { headline, detail: 'No landing reported yet', tone: 'neutral' };
  const isOnTime = leg.hasLiveData && destination.estimated !== undefined;
  return {
    headline,
    detail: isOnTime ? 'In the air · on time' : 'In the air · no live arrival time',
    tone: 'info',
  };
}

function getUpcomingConclusion(leg: FlightLeg, context: ConclusionContext): FlightConclusion {
  const side = context.side ?? getPrimarySide(leg);
  const { origin } = leg;
  const { label, tone } = getFlightStatusLabel(leg, side, context);
  if (side === 'destination' && isArrivalTimeOutdated(leg)) {
    const headline = `Leaving ${origin.city} ${formatDuration(getDelayMinutes(origin))} late`;
    return { headline, detail: 'No new arrival time yet', tone: 'warning' };
  }
  const countdown = formatCountdown(leg, side, context);
  if (leg.status === 'boarding' && side === 'origin' && context.isRecent) {
    return {
      headline: origin.gate ? `Boarding at gate ${origin.gate}` : 'Boarding now',
      detail: countdown,
      tone,
    };
  }
  if (leg.status === 'delayed' && !isDelayed(leg[side]))
    return { headline: 'Delayed', detail: 'No new time yet', tone };
  const isBoardingElsewhere = label === 'Boarding' && side === 'destination';
  const detail = joinParts([
    isBoardingElsewhere ? `Boarding in ${origin.city}` : label,
    side === 'origin' && origin.gate && `Gate ${origin.gate}`,
    !leg.hasLiveData && 'no live updates yet',
  ]);
  return { headline: countdown, detail, tone };
}

/** States what a traveler needs to know about a leg in one line, with one line of explanation. */
export function getFlightConclusion(leg: FlightLeg, context: ConclusionContext): FlightConclusion {
  if (leg.isCancellationUnconfirmed) {
    return {
      headline: 'Status unconfirmed',
      detail: `Check with ${leg.airline} before you go`,
      tone: 'warning',
    };
  }
  switch (leg.status) {
    case 'cancelled':
      return { headline: 'Cancelled', detail: `Contact ${leg.airline} to rebook`, tone: 'danger' };
    case 'diverted':
      return {
        headline: 'Diverted',
        detail: `Not landing in ${leg.destination.city} as planned. Check with ${leg.airline}.`,
        tone: 'danger',
      };
    case 'landed':
      return getLandedConclusion(leg, context);
    case 'departed':
      return getAirborneConclusion(leg, context);
    default:
      return getUpcomingConclusion(leg, context);
  }
}
