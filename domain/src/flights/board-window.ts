import { HOUR_MS, MINUTE_MS } from '../time';
import type { Board, Flight, FlightDirection } from './flight-schemas';
import { getLatestTimeMs, isDataRecent } from './flight-status';

const WINDOW_PAST_MS = 2 * HOUR_MS;
const WINDOW_FUTURE_MS = 12 * HOUR_MS;
const OVERDUE_MARGIN_MS = 30 * MINUTE_MS;

/**
 * Returns the flights to list, sorted by scheduled time. Old data is windowed from its `fetchedAt`, so a cached
 * board does not empty itself while the phone is offline.
 */
export function selectBoardFlights(board: Board, direction: FlightDirection, nowMs: number): Flight[] {
  const referenceMs = isDataRecent(board.fetchedAt, nowMs) ? nowMs : Date.parse(board.fetchedAt);

  function isInWindow(timeMs: number): boolean {
    return timeMs >= referenceMs - WINDOW_PAST_MS && timeMs <= referenceMs + WINDOW_FUTURE_MS;
  }

  return board.flights
    .filter((flight) => flight.direction === direction)
    .filter((flight) => isInWindow(Date.parse(flight.scheduled)) || isInWindow(getLatestTimeMs(flight)))
    .sort((first, second) => Date.parse(first.scheduled) - Date.parse(second.scheduled));
}

/** Whether a flight is over at the home airport. One that is reported as under way stays upcoming while overdue. */
export function isFlightPast(flight: Flight, nowMs: number): boolean {
  const hasLeftHomeAirport = flight.direction === 'dep' && ['departed', 'diverted'].includes(flight.status);
  if (flight.status === 'landed' || hasLeftHomeAirport) return true;
  const isUnderWay = ['boarding', 'delayed', 'departed'].includes(flight.status);
  return getLatestTimeMs(flight) + (isUnderWay ? OVERDUE_MARGIN_MS : 0) < nowMs;
}
