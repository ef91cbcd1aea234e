import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  type FlightLeg,
  getLatestTimeMs,
  isDataRecent,
  isFlightNear,
  isLegOver,
} from '@airport/domain/flights';
import { convertToLocalDate, formatDate, getRelativeDayName, HOUR_MS } from '@airport/domain/time';

import type { ObservedLeg } from '../../api/use-flight-leg-query';
import type { LegSide } from '../../components/flights/endpoint-times';
import { getFlightStatusLabel, getPrimarySide } from '../../components/flights/flight-status-label';
import type { StatusLabel } from '../../components/status-pill';
import type { SavedFlight } from '../../database/saved-flight-repository';

/** From this long before its departure, the user's own flight takes the card from any earlier one. */
const OWN_FLIGHT_PRIORITY_MS = 12 * HOUR_MS;

export interface HomeFlight extends SavedFlight {
  leg: FlightLeg;
  /** Undefined when `leg` is made of the trip's saved times. */
  fetchedAt?: string;
}

interface HomeFlights {
  nextFlight: HomeFlight | undefined;
  otherFollowedFlights: HomeFlight[];
  /** Followed flights of which neither the feed nor a trip has the times. */
  unknownFlights: SavedFlight[];
}

function resolveFlight(
  savedFlight: SavedFlight,
  observation: ObservedLeg | undefined,
): HomeFlight | undefined {
  const { key, tripFlight } = savedFlight;
  // An observation from weeks before the flight must not replace times that the user has edited since.
  if (observation && (!tripFlight || isFlightNear(key, Date.parse(observation.fetchedAt)))) {
    return { ...savedFlight, ...observation };
  }
  return tripFlight && { ...savedFlight, leg: tripFlight.leg };
}

/** Returns when the user is needed: the departure of an own flight, or the arrival of one that they meet. */
function getEventMs({ leg, tripFlight }: HomeFlight): number {
  return getLatestTimeMs(leg[tripFlight ? 'origin' : getPrimarySide(leg)]) ?? Date.parse(leg.departureDate);
}

function hasArrived({ leg }: HomeFlight, nowMs: number): boolean {
  return (
    leg.status === 'landed' || (!leg.hasLiveData && (getLatestTimeMs(leg.destination) ?? Infinity) < nowMs)
  );
}

/** `observations` corresponds to `savedFlights` by index. */
export function selectHomeFlights(
  savedFlights: SavedFlight[],
  observations: (ObservedLeg | undefined)[],
  nowMs: number,
): HomeFlights {
  const resolvedFlights = savedFlights.map((savedFlight, index) =>
    resolveFlight(savedFlight, observations[index]),
  );
  const currentFlights = resolvedFlights
    .filter((flight) => flight !== undefined)
    .filter((flight) => !isLegOver(flight.leg, nowMs))
    .sort((first, second) => getEventMs(first) - getEventMs(second));
  const ownFlight = currentFlights.find(
    (flight) =>
      flight.tripFlight && !hasArrived(flight, nowMs) && getEventMs(flight) - nowMs < OWN_FLIGHT_PRIORITY_MS,
  );
  const nextFlight = ownFlight ?? currentFlights[0];
  return {
    nextFlight,
    otherFollowedFlights: currentFlights.filter((flight) => flight.isFollowed && flight !== nextFlight),
    unknownFlights: savedFlights.filter((_savedFlight, index) => resolvedFlights[index] === undefined),
  };
}

export function isObservationRecent({ fetchedAt }: HomeFlight, nowMs: number): boolean {
  return fetchedAt !== undefined && isDataRecent(fetchedAt, nowMs);
}

/** Returns the flight's status, or its date while it departs on a later day and nothing has changed. */
export function getHomeStatusLabel(flight: HomeFlight, side: LegSide, nowMs: number): StatusLabel {
  const { leg } = flight;
  const status = getFlightStatusLabel(leg, side, { nowMs, isRecent: isObservationRecent(flight, nowMs) });
  const todayDate = convertToLocalDate(nowMs, leg.origin.timeZone ?? HOME_AIRPORT.tz);
  const isUnchanged = status.tone === 'neutral' || status.tone === 'success';
  if (leg.departureDate <= todayDate || !isUnchanged) return status;
  return {
    label: getRelativeDayName(leg.departureDate, todayDate) ?? formatDate(leg.departureDate),
    tone: 'neutral',
  };
}
