import { HOME_AIRPORT } from '@airport/domain/airports';
import { formatFlightNumber, getCheckInOpensMs, getLeaveByMs } from '@airport/domain/flights';
import { convertToLocalDateTime, formatClockTime, formatDuration } from '@airport/domain/time';

import type { TripFlight } from '../database/saved-flight-repository';
import type { Reminder } from '../platform/platform-services';

/** iOS discards scheduled notifications beyond this count. */
const MAX_REMINDER_COUNT = 64;

/** Whether the traveler has to get to the home airport for this flight. */
export function hasLeaveByTime({ leg, isConnection }: TripFlight): boolean {
  return leg.origin.airportCode === HOME_AIRPORT.code && !isConnection;
}

function createFlightReminders(tripFlight: TripFlight, use24h: boolean): Reminder[] {
  const { leg, trip, departureMs, isConnection } = tripFlight;
  if (isConnection) return [];

  function formatTime(epochMs: number): string {
    return formatClockTime(convertToLocalDateTime(epochMs, leg.origin.timeZone ?? HOME_AIRPORT.tz), use24h);
  }

  const flightName = `${formatFlightNumber(leg.number)} to ${leg.destination.city}`;
  const checkInReminder = {
    id: `check-in-${leg.id}`,
    title: 'Check-in is open',
    body: `${flightName} leaves ${leg.origin.city} tomorrow at ${formatTime(departureMs)}.`,
    triggerAtMs: getCheckInOpensMs(departureMs),
    flightId: leg.id,
  };
  if (!hasLeaveByTime(tripFlight)) return [checkInReminder];

  const leaveByMs = getLeaveByMs(departureMs, trip.airportTravelMinutes);
  const leaveByReminder = {
    id: `leave-by-${leg.id}`,
    title: `Leave by ${formatTime(leaveByMs)}`,
    body: `${flightName} is scheduled for ${formatTime(departureMs)}. Allow ${formatDuration(trip.airportTravelMinutes)} to get to the airport and 3 hours there.`,
    triggerAtMs: leaveByMs,
    flightId: leg.id,
  };
  return [checkInReminder, leaveByReminder];
}

/** Returns the earliest reminders after `nowMs`. The remaining ones are scheduled when the app is next opened. */
export function createReminders(
  tripFlights: TripFlight[],
  { nowMs, use24h }: { nowMs: number; use24h: boolean },
): Reminder[] {
  return tripFlights
    .flatMap((tripFlight) => createFlightReminders(tripFlight, use24h))
    .filter((reminder) => reminder.triggerAtMs > nowMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
