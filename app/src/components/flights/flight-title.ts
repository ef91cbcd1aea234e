import { type FlightLeg, formatFlightNumber } from '@airport/domain/flights';

import { getPrimarySide } from './flight-status-label';

/** Returns "AA 943 from Miami" for an arrival at the home airport, otherwise "AA 1391 to Miami". */
export function formatFlightTitle(leg: FlightLeg): string {
  const route =
    getPrimarySide(leg) === 'destination' ? `from ${leg.origin.city}` : `to ${leg.destination.city}`;
  return `${formatFlightNumber(leg.number)} ${route}`;
}
