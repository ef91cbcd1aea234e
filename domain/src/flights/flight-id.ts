import { localDateSchema } from '../time';

/** Identifies a leg without a time of day, so the identity survives a schedule change. */
export interface FlightKey {
  flightNumber: string;
  originCode: string;
  destinationCode: string;
  departureDate: string;
}

const FLIGHT_ID_PATTERN = /^([A-Z0-9]{3,8})-([A-Z0-9]{3}|)-([A-Z0-9]{3}|)-(.{10})$/;

/** Returns an id such as `AA943-MIA-STT-2027-01-10`. */
export function createFlightId(key: FlightKey): string {
  return [key.flightNumber, key.originCode, key.destinationCode, key.departureDate].join('-');
}

export function parseFlightId(flightId: string): FlightKey | null {
  const [, flightNumber, originCode = '', destinationCode = '', departureDate] =
    FLIGHT_ID_PATTERN.exec(flightId) ?? [];
  if (!flightNumber || !departureDate || !localDateSchema.safeParse(departureDate).success) return null;
  return { flightNumber, originCode, destinationCode, departureDate };
}
