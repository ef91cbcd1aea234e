import { HOME_AIRPORT } from '@airport/domain/airports';
import { DELAY_THRESHOLD_MINUTES, type FlightLeg, getDelayMinutes } from '@airport/domain/flights';
import { getMinutesBetween } from '@airport/domain/time';

import {
  type AnnouncedState,
  createAnnouncedState,
  type EndpointState,
  type FlightPhase,
  getFlightPhase,
  getReportableDelayMinutes,
  getScheduledMs,
  isPhaseFinal,
  normalizeGate,
} from './announced-state';

const MIN_ESTIMATE_CHANGE_MINUTES = 15;
const MIN_SCHEDULE_CHANGE_MINUTES = 5;

export type LegSide = 'origin' | 'destination';

export type FlightChange =
  | { kind: Exclude<FlightPhase, 'pending'> }
  | { kind: 'estimate'; side: LegSide }
  | { kind: 'schedule'; side: LegSide; previousScheduledMs: number }
  | { kind: 'gate'; side: LegSide; previousGate: string };

export interface Detection {
  changes: FlightChange[];
  /** The state once `changes` are announced. */
  state: AnnouncedState;
}

/** Returns the sides whose times and gates matter, the most important first. */
function getWatchedSides(leg: FlightLeg): LegSide[] {
  if (leg.status === 'departed') return ['destination'];
  return leg.destination.airportCode === HOME_AIRPORT.code ? ['destination', 'origin'] : ['origin'];
}

function detectScheduleChange(state: AnnouncedState, leg: FlightLeg, side: LegSide): FlightChange[] {
  const previousScheduledMs = state[side].scheduledMs;
  const scheduledMs = getScheduledMs(leg[side]);
  if (state.phase !== 'pending' || previousScheduledMs === undefined || scheduledMs === undefined) return [];
  const hasMoved =
    Math.abs(getMinutesBetween(previousScheduledMs, scheduledMs)) >= MIN_SCHEDULE_CHANGE_MINUTES;
  return hasMoved ? [{ kind: 'schedule', side, previousScheduledMs }] : [];
}

function detectEstimateChange(state: AnnouncedState, leg: FlightLeg, side: LegSide): FlightChange[] {
  if (!leg[side].estimated || !leg[side].scheduled) return [];
  const announcedMinutes = state[side].delayMinutes;
  const delayMinutes = getDelayMinutes(leg[side]);
  // When live data drops out, the feed falls back to the timetable, which is not a recovery.
  if (delayMinutes < announcedMinutes && !leg.hasLiveData) return [];
  const involvesDelay = Math.max(delayMinutes, announcedMinutes) > DELAY_THRESHOLD_MINUTES;
  const hasMoved = Math.abs(delayMinutes - announcedMinutes) >= MIN_ESTIMATE_CHANGE_MINUTES;
  return involvesDelay && hasMoved ? [{ kind: 'estimate', side }] : [];
}

/** A first assignment is not a change. The arrival gate is announced at the home airport only. */
function detectGateChange(state: AnnouncedState, leg: FlightLeg, side: LegSide): FlightChange[] {
  if (side === 'destination' && leg.destination.airportCode !== HOME_AIRPORT.code) return [];
  const previousGate = state[side].gate;
  const gate = normalizeGate(leg[side].gate);
  return previousGate && gate && gate !== previousGate ? [{ kind: 'gate', side, previousGate }] : [];
}

/** A value that the feed omits keeps its announced value, so its return is not a change. */
function updateEndpointState(
  previousState: EndpointState,
  leg: FlightLeg,
  side: LegSide,
  timeChange: FlightChange | undefined,
): EndpointState {
  const endpoint = leg[side];
  const state = {
    ...previousState,
    scheduledMs: previousState.scheduledMs ?? getScheduledMs(endpoint),
    gate: normalizeGate(endpoint.gate) ?? previousState.gate,
  };
  if (!timeChange) return state;
  // A delay on top of a new schedule is announced by the next check.
  if (timeChange.kind === 'schedule')
    return { ...state, scheduledMs: getScheduledMs(endpoint) ?? state.scheduledMs, delayMinutes: 0 };
  if (!endpoint.estimated) return state;
  // One notification covers both sides, because a late departure and its late arrival are one event.
  const isAnnouncedSide = timeChange.kind === 'estimate' && timeChange.side === side;
  return {
    ...state,
    delayMinutes: isAnnouncedSide ? getDelayMinutes(endpoint) : getReportableDelayMinutes(endpoint),
  };
}

function updateState(
  state: AnnouncedState,
  leg: FlightLeg,
  timeChange: FlightChange | undefined,
): AnnouncedState {
  return {
    phase: getFlightPhase(leg),
    origin: updateEndpointState(state.origin, leg, 'origin', timeChange),
    destination: updateEndpointState(state.destination, leg, 'destination', timeChange),
  };
}

/** Compares `leg` with what was last announced. `state` is undefined for the first observation, which is silent. */
export function detectChanges(state: AnnouncedState | undefined, leg: FlightLeg): Detection {
  if (!state) return { changes: [], state: createAnnouncedState(leg) };

  const phase = getFlightPhase(leg);
  const hasMovedBackward = state.phase === 'departed' && phase === 'pending';
  if (isPhaseFinal(state.phase) || hasMovedBackward || leg.isCancellationUnconfirmed)
    return { changes: [], state };
  if (phase !== 'pending' && phase !== state.phase) {
    return { changes: [{ kind: phase }], state: updateState(state, leg, { kind: phase }) };
  }

  const sides = getWatchedSides(leg);
  const [timeChange] = [
    ...sides.flatMap((side) => detectScheduleChange(state, leg, side)),
    ...sides.flatMap((side) => detectEstimateChange(state, leg, side)),
  ];
  const gateChanges = sides.flatMap((side) => detectGateChange(state, leg, side));
  return {
    changes: timeChange ? [timeChange, ...gateChanges] : gateChanges,
    state: updateState(state, leg, timeChange),
  };
}

/** Whether a later announcement has replaced `change`, so that a late retry would deliver outdated information. */
export function isChangeSuperseded(
  change: FlightChange,
  stateAfterChange: AnnouncedState,
  currentState: AnnouncedState,
): boolean {
  if (currentState.phase !== stateAfterChange.phase) return true;
  if (!('side' in change)) return false;
  const announced = stateAfterChange[change.side];
  const current = currentState[change.side];
  if (change.kind === 'gate') return current.gate !== announced.gate;
  if (change.kind === 'estimate' && current.delayMinutes !== announced.delayMinutes) return true;
  return current.scheduledMs !== announced.scheduledMs;
}
