import {
  canLegBeMoving,
  type FlightLeg,
  getCallsign,
  getLatestTimeMs,
  isPositionStale,
  type Position,
} from '@airport/domain/flights';

import { useFlightTrackQuery } from '../../api/use-flight-track-query';

export type Tracking =
  | { kind: 'loading' }
  | { kind: 'unavailable'; reason: string; retry?: () => Promise<void> }
  | { kind: 'located'; position: Position; trail: Position[]; isStale: boolean };

function getGroundedReason(leg: FlightLeg, nowMs: number): string {
  if (leg.status === 'landed') return `This flight has landed in ${leg.destination.city}.`;
  if (leg.status === 'cancelled') return 'This flight was cancelled.';
  const referenceMs = getLatestTimeMs(leg.origin) ?? getLatestTimeMs(leg.destination) ?? Infinity;
  return nowMs < referenceMs
    ? `It hasn’t left ${leg.origin.city} yet. It will appear here after takeoff.`
    : 'This flight should have landed by now.';
}

/** Follows the aircraft while it can be flying `leg`, and otherwise says why there is no position. */
export function useTracking(leg: FlightLeg, nowMs: number): Tracking {
  const canBeMoving = canLegBeMoving(leg, nowMs);
  const hasCallsign = getCallsign(leg) !== null;
  const {
    data: trail,
    hasFailed,
    isOffline,
    refresh,
  } = useFlightTrackQuery(leg, { isEnabled: canBeMoving && hasCallsign });
  const position = trail?.at(-1);

  if (!canBeMoving) return { kind: 'unavailable', reason: getGroundedReason(leg, nowMs) };
  if (!hasCallsign)
    return { kind: 'unavailable', reason: 'This airline’s flights can’t be tracked on the map.' };
  if (trail && position) {
    return {
      kind: 'located',
      position,
      trail,
      isStale: hasFailed || isOffline || isPositionStale(position, nowMs),
    };
  }
  if (isOffline) return { kind: 'unavailable', reason: 'Connect to the internet to see the aircraft.' };
  if (hasFailed)
    return { kind: 'unavailable', reason: 'The tracking service isn’t answering.', retry: refresh };
  if (!trail) return { kind: 'loading' };
  const hasLeft = leg.status === 'departed' || leg.status === 'diverted';
  return {
    kind: 'unavailable',
    reason: hasLeft
      ? 'It’s out of coverage, as usual over the ocean. It should appear near land.'
      : `It may not have left ${leg.origin.city} yet, or is out of coverage over the ocean.`,
  };
}
