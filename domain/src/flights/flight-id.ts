import { localDateSchema } from '../time';

/** Identifies a leg without a time of day, so the identity survives a schedule change. */
export interface FlightKey {
  flightNumber: string;
  originCode: string;
  destinationCode: string;
  departureDate: string;
  /** 2 for the number's second flight on this route and date, and so on. Absent for the first. */
  rotation?: number;
}

const FLIGHT_ID_PATTERN = /^([A-Z0-9]{3,8})-([A-Z0-9]{3}|)-([A-Z0-9]{3}|)-(.{10})(?:-([2-9]|[1-9]\d))?$/;

/** Returns an id such as `AA943-MIA-STT-2027-01-10`. A rotation is appended: `9K564-STT-STX-2027-01-10-2`. */
export function createFlightId(key: FlightKey): string {
  const flightId = [key.flightNumber, key.originCode, key.destinationCode, key.departureDate].join('-');
  return key.rotation ? `${flightId}-${key.rotation}` : flightId;
}

export function parseFlightId(flightId: string): FlightKey | null {
  const [, flightNumber, originCode = '', destinationCode = '', departureDate, rotation] =
    FLIGHT_ID_PATTERN.exec(flightId) ?? [];
  if (!flightNumber || !departureDate || !localDateSchema.safeParse(departureDate).success) return null;
  const key = { flightNumber, originCode, destinationCode, departureDate };
  return rotation ? { ...key, rotation: Number(rotation) } : key;
}
