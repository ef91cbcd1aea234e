import { type Flight, formatFlightNumber, getDisplayStatus } from '@airport/domain/flights';

/** Returns what a buyer should know about the flight's status, or undefined when it runs as planned. */
export function getDisruptionLabel(flight: Flight): string | undefined {
  if (flight.isCancellationUnconfirmed) return 'Status unconfirmed';
  if (flight.status === 'boarding') return 'Boarding';
  return getDisplayStatus(flight) === 'delayed' ? 'Delayed' : undefined;
}

export function formatBookLabel(flight: Flight): string {
  return `Book ${formatFlightNumber(flight.number)} to ${flight.otherCity}`;
}
