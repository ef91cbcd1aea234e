import { HOUR_MS } from '../time';
import type { Board, Flight, FlightDirection } from './flight-schemas';
import { getLatestTimeMs, isDataRecent } from './flight-status';

const WINDOW_PAST_MS = 2 * HOUR_MS;
const WINDOW_FUTURE_MS = 12 * HOUR_MS;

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
