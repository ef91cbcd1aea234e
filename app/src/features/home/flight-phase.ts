import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  AIRPORT_ARRIVAL_LEAD_MS,
  getCheckInOpensMs,
  getDisplayStatus,
  getLeaveByMs,
  isDelayed,
} from '@airport/domain/flights';
import {
  convertToLocalDate,
  convertToLocalDateTime,
  formatClockTime,
  formatDate,
  formatDuration,
  getDaysBetween,
  getMinutesBetween,
  getRelativeDayName,
  HOUR_MS,
} from '@airport/domain/time';

import type { LegSide } from '../../components/flights/endpoint-times';
import { getFlightConclusion } from '../../components/flights/flight-conclusion';
import { formatDelay, getMinutesUntil, getPrimarySide } from '../../components/flights/flight-status-label';
import type { TripFlight } from '../../database/saved-flight-repository';
import { hasLeaveByTime } from '../../notifications/reminders';
import type { Tone } from '../../theme/colors';
import { type HomeFlight, isObservationRecent } from './home-flights';

/** How long before the time to leave it replaces check-in as the dominant line. */
const LEAVE_BY_NOTICE_MS = 4 * HOUR_MS;

export interface FlightPhase {
  headline: string;
  detail?: string;
  tone: Tone;
  /** The end of the leg whose status matters now. */
  side: LegSide;
  /** The departure gate, once the traveler is due at the airport. */
  gate?: string;
  action?: 'checkIn' | 'findFlight';
}

interface PhaseContext {
  nowMs: number;
  use24h: boolean;
}

function getRelevantSide(flight: HomeFlight, nowMs: number): LegSide {
  const { leg, tripFlight } = flight;
  if (leg.status === 'departed' || leg.status === 'landed') return 'destination';
  if (!tripFlight) return getPrimarySide(leg);
  const hasLiveStatus = leg.hasLiveData && isObservationRecent(flight, nowMs);
  return !hasLiveStatus && (getMinutesUntil(leg, 'origin', nowMs) ?? 0) < 0 ? 'destination' : 'origin';
}

/** The feed's schedule wins over the saved one, since an airline can retime a flight after it was saved. */
function getScheduledDepartureMs({ leg }: HomeFlight, tripFlight: TripFlight): number {
  return leg.origin.scheduled ? Date.parse(leg.origin.scheduled) : tripFlight.departureMs;
}

function formatUnchangedDeadline(
  flight: HomeFlight,
  tripFlight: TripFlight,
  { nowMs, use24h }: PhaseContext,
): string {
  const departureMs = getScheduledDepartureMs(flight, tripFlight);
  const leaveByMs = getLeaveByMs(departureMs, tripFlight.trip.airportTravelMinutes);
  const [instruction, deadlineMs] =
    nowMs < leaveByMs ? ['leave', leaveByMs] : ['be at the airport', departureMs - AIRPORT_ARRIVAL_LEAD_MS];
  const time = formatClockTime(convertToLocalDateTime(deadlineMs, HOME_AIRPORT.tz), use24h);
  return `Still ${instruction} by ${time}. Counters close on schedule.`;
}

/** Returns the phase before the traveler is due at the airport, and undefined from then on. */
function getPreparationPhase(
  flight: HomeFlight,
  tripFlight: TripFlight,
  { nowMs, use24h }: PhaseContext,
): Omit<FlightPhase, 'side'> | undefined {
  const { leg } = flight;
  const departureMs = getScheduledDepartureMs(flight, tripFlight);
  const airportDueMs = departureMs - AIRPORT_ARRIVAL_LEAD_MS;
  if (tripFlight.isConnection || nowMs >= airportDueMs) return undefined;

  const timeZone = leg.origin.timeZone ?? tripFlight.leg.origin.timeZone ?? HOME_AIRPORT.tz;
  const todayDate = convertToLocalDate(nowMs, timeZone);

  function formatTime(epochMs: number): string {
    return formatClockTime(convertToLocalDateTime(epochMs, timeZone), use24h);
  }

  /** Returns "today", "tomorrow" or "Sat, Jan 23". */
  function formatDay(epochMs: number): string {
    const date = convertToLocalDate(epochMs, timeZone);
    return getRelativeDayName(date, todayDate)?.toLowerCase() ?? formatDate(date);
  }

  const checkInOpensMs = getCheckInOpensMs(departureMs);
  if (nowMs < checkInOpensMs) {
    const dayCount = getDaysBetween(todayDate, leg.departureDate);
    return {
      headline: dayCount === 1 ? 'You fly tomorrow' : `${dayCount} days to go`,
      detail: `Check-in opens ${formatDay(checkInOpensMs)} at ${formatTime(checkInOpensMs)}`,
      tone: 'neutral',
    };
  }

  const checkInPhase = { headline: 'Check-in is open', tone: 'accent', action: 'checkIn' } as const;
  if (!hasLeaveByTime(tripFlight)) {
    return { ...checkInPhase, detail: `Departs ${formatDay(departureMs)} at ${formatTime(departureMs)}` };
  }

  const travelMinutes = tripFlight.trip.airportTravelMinutes;
  const leaveByMs = getLeaveByMs(departureMs, travelMinutes);
  if (nowMs < leaveByMs - LEAVE_BY_NOTICE_MS) {
    return { ...checkInPhase, detail: `Leave by ${formatTime(leaveByMs)} ${formatDay(leaveByMs)}` };
  }
  if (nowMs < leaveByMs) {
    return {
      headline: `Leave by ${formatTime(leaveByMs)}`,
      detail: `In ${formatDuration(getMinutesBetween(nowMs, leaveByMs))} · ${formatDuration(travelMinutes)} to the airport`,
      tone: 'accent',
    };
  }
  return {
    headline: `Be at the airport by ${formatTime(airportDueMs)}`,
    detail: 'It’s time to leave',
    tone: 'warning',
  };
}

/** Returns the one thing that the user needs to know about a saved flight at `context.nowMs`. */
export function getFlightPhase(flight: HomeFlight, context: PhaseContext): FlightPhase {
  const { leg, tripFlight } = flight;
  const side = getRelevantSide(flight, context.nowMs);
  const isRecent = isObservationRecent(flight, context.nowMs);
  const conclusion = { ...getFlightConclusion(leg, { ...context, isRecent, side }), side };
  const status = getDisplayStatus({ ...leg[side], status: leg.status });

  if (status === 'cancelled') return { ...conclusion, action: 'findFlight' };
  if (leg.isCancellationUnconfirmed || (status !== 'scheduled' && status !== 'delayed')) return conclusion;

  const preparationPhase = tripFlight && getPreparationPhase(flight, tripFlight, context);
  const gate = side === 'origin' && !preparationPhase ? leg.origin.gate : undefined;
  if (status === 'delayed') {
    const timeText = isDelayed(leg[side]) ? conclusion.headline : conclusion.detail;
    const hasDeadline = tripFlight && preparationPhase && hasLeaveByTime(tripFlight);
    const detail = hasDeadline ? formatUnchangedDeadline(flight, tripFlight, context) : timeText;
    return { ...conclusion, headline: formatDelay(leg, side), detail, gate };
  }
  if (preparationPhase) return { ...preparationPhase, side };
  if (conclusion.tone === 'warning') return conclusion;
  // The conclusion's detail would repeat the status and the gate, which the card shows as pills.
  return { ...conclusion, detail: leg.hasLiveData ? undefined : 'No live updates yet', gate };
}
