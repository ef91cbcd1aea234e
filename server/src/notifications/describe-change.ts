import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  type FlightEndpoint,
  type FlightLeg,
  formatFlightNumber,
  getDelayMinutes,
  isDelayed,
} from '@airport/domain/flights';
import {
  convertToLocalDate,
  convertToLocalDateTime,
  formatClockTime,
  formatDate,
  formatDuration,
} from '@airport/domain/time';

import type { FlightChange, LegSide } from './detect-changes';

const MOVEMENT_VERBS: Record<LegSide, string> = { origin: 'leaves', destination: 'lands' };

export interface NotificationText {
  title: string;
  body: string;
}

export interface TimeFormat {
  use24h: boolean;
  nowMs: number;
}

/** Returns "2:12 PM" in airport time, with the date unless that is today at the airport. */
function formatAirportTime(
  epochMs: number,
  { timeZone }: FlightEndpoint,
  { use24h, nowMs }: TimeFormat,
): string {
  const localDateTime = convertToLocalDateTime(epochMs, timeZone ?? 'UTC');
  const localDate = localDateTime.slice(0, 10);
  const time = formatClockTime(localDateTime, use24h) + (timeZone ? '' : ' UTC');
  return localDate === convertToLocalDate(nowMs, timeZone ?? 'UTC')
    ? time
    : `${time} on ${formatDate(localDate)}`;
}

/** Returns " at 2:12 PM", or nothing when the time is unknown. */
function formatTimeClause(instant: string | undefined, endpoint: FlightEndpoint, format: TimeFormat): string {
  return instant ? ` at ${formatAirportTime(Date.parse(instant), endpoint, format)}` : '';
}

/** Returns ", 42 min late", or nothing within the delay threshold. */
function formatDelayClause(endpoint: FlightEndpoint): string {
  return isDelayed(endpoint) ? `, ${formatDuration(getDelayMinutes(endpoint))} late` : '';
}

/** Names the flight by its other airport: "AA 943 from Miami" for an arrival at the home airport. */
function describeFlight({ number, origin, destination }: FlightLeg, side: LegSide): string {
  const route =
    side === 'destination'
      ? { preposition: 'from', endpoint: origin }
      : { preposition: 'to', endpoint: destination };
  const routeText = route.endpoint.airportCode ? ` ${route.preposition} ${route.endpoint.city}` : '';
  return formatFlightNumber(number) + routeText;
}

function describeDeparture(leg: FlightLeg, format: TimeFormat): string {
  const { destination } = leg;
  const departure = `${describeFlight(leg, 'origin')} is on its way`;
  if (!destination.estimated) return departure;
  return `${departure} and lands${formatTimeClause(destination.estimated, destination, format)}${formatDelayClause(destination)}`;
}

function describeLanding(leg: FlightLeg, format: TimeFormat): string {
  const { destination } = leg;
  const { actualTime, baggageBelt } = destination;
  const timeText = actualTime
    ? formatTimeClause(actualTime, destination, format) + formatDelayClause(destination)
    : '';
  return `${describeFlight(leg, 'destination')} landed${timeText}${baggageBelt ? `. Bags are on belt ${baggageBelt}` : ''}`;
}

export function describeChange(change: FlightChange, leg: FlightLeg, format: TimeFormat): NotificationText {
  const number = formatFlightNumber(leg.number);
  const homeSide = leg.destination.airportCode === HOME_AIRPORT.code ? 'destination' : 'origin';
  const side = 'side' in change ? change.side : homeSide;
  const endpoint = leg[side];
  const flight = describeFlight(leg, side);
  const newMovement = `${flight} now ${MOVEMENT_VERBS[side]}`;

  switch (change.kind) {
    case 'estimate':
      return {
        title: isDelayed(endpoint) ? `${number} is delayed` : `${number} is back on time`,
        body:
          newMovement + formatTimeClause(endpoint.estimated, endpoint, format) + formatDelayClause(endpoint),
      };
    case 'schedule':
      return {
        title: `${number} has a new schedule`,
        body: `${newMovement}${formatTimeClause(endpoint.scheduled, endpoint, format)} instead of ${formatAirportTime(change.previousScheduledMs, endpoint, format)}`,
      };
    case 'gate':
      return {
        title: `${number} has a new gate`,
        body: `${flight} now ${side === 'origin' ? 'leaves from' : 'arrives at'} gate ${endpoint.gate} instead of ${change.previousGate}`,
      };
    case 'departed':
      return { title: `${number} has departed`, body: describeDeparture(leg, format) };
    case 'landed':
      return { title: `${number} has landed`, body: describeLanding(leg, format) };
    case 'cancelled':
      return {
        title: `${number} is cancelled`,
        body: `${flight}${formatTimeClause(endpoint.scheduled, endpoint, format)} is cancelled. Contact ${leg.airline} to rebook`,
      };
    case 'diverted':
      return {
        title: `${number} is diverted`,
        body: `${flight} is diverted to another airport. Check with ${leg.airline} for what happens next`,
      };
  }
}
