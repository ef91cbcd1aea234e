import { type FlightLeg, isDataRecent } from '@airport/domain/flights';
import { formatAge } from '@airport/domain/time';
import {
  type FlightSegment,
  getDepartureMs,
  getRetimedSegment,
  getSegmentFlightKey,
  getSegmentPhase,
} from '@airport/domain/trips';

import { useFlightLegQuery } from '../../../api/use-flight-leg-query';
import { isQueryCurrent } from '../../../components/flights/data-age-notice';
import { getFlightStatusLabel } from '../../../components/flights/flight-status-label';
import type { StatusLabel } from '../../../components/status-pill';
import { useNowMs } from '../../../hooks/use-now-ms';

interface SegmentStatus {
  nowMs: number;
  /** Present only near the flight's date. */
  live?: { leg: FlightLeg; label: StatusLabel; ageText?: string };
  /** The segment with the airline's new schedule, when that differs from the saved one. */
  retimedSegment?: FlightSegment;
  /** The flight has yet to leave, and the feed answered without it. */
  isUnlisted?: boolean;
}

/** Polls near the flight's date, checks the schedule once before that, and requests nothing afterwards. */
export function useSegmentStatus(segment: FlightSegment): SegmentStatus {
  const nowMs = useNowMs();
  const phase = getSegmentPhase(segment, nowMs);
  const legQuery = useFlightLegQuery(getSegmentFlightKey(segment), {
    isEnabled: phase !== 'past',
    isPolling: phase === 'live',
    isSilent: true,
  });
  if (legQuery.isMissingFromFeed && nowMs < getDepartureMs(segment)) return { nowMs, isUnlisted: true };
  if (phase === 'past' || !legQuery.data) return { nowMs };

  const { leg, fetchedAt } = legQuery.data;
  const hasLeft = leg.status === 'departed' || leg.status === 'landed' || leg.status === 'diverted';
  const retimedSegment = hasLeft || leg.status === 'cancelled' ? undefined : getRetimedSegment(segment, leg);
  // A cancellation matters however far ahead it is announced.
  if (phase === 'upcoming' && leg.status !== 'cancelled') return { nowMs, retimedSegment };

  const isRecent = isDataRecent(fetchedAt, nowMs);
  const label = getFlightStatusLabel(leg, hasLeft ? 'destination' : 'origin', { nowMs, isRecent });
  const ageText = isQueryCurrent(legQuery, nowMs)
    ? undefined
    : `Updated ${formatAge(nowMs - Date.parse(fetchedAt))}`;
  return { nowMs, retimedSegment, live: { leg, label, ageText } };
}
