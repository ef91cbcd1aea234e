import { MINUTE_MS } from '../time';
import type { FlightLeg, Position } from './flight-schemas';
import { getLatestTimeMs } from './flight-status';

const POSITION_STALE_AFTER_MS = 5 * MINUTE_MS;
const EARLY_DEPARTURE_MARGIN_MS = 15 * MINUTE_MS;

export function isPositionStale(position: Position, nowMs: number): boolean {
  return nowMs - position.time > POSITION_STALE_AFTER_MS;
}

/** A fix from before the departure belongs to the previous leg under the same callsign. */
export function isPositionOnLeg(position: Position, leg: FlightLeg): boolean {
  const departureMs = getLatestTimeMs(leg.origin);
  return departureMs === undefined || position.time >= departureMs - EARLY_DEPARTURE_MARGIN_MS;
}
