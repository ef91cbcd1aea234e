import { parseFlightNumber } from '@airport/domain/flights';

const ICAO_NUMBER_PATTERN = /^([A-Z]{3}) ?0*([1-9]\d{0,3}[A-Z]?)$/;

/** Like `parseFlightNumber`, but a carrier with no IATA code keeps its three-letter prefix. */
export function parseFeedFlightNumber(text: string): string | null {
  const [, prefix, digits] = ICAO_NUMBER_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  return parseFlightNumber(text) ?? (prefix ? `${prefix}${digits}` : null);
}
