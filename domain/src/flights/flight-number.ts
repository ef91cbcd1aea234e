import { findAirlineByIata, findAirlineByIcao } from '../airlines';

const IATA_NUMBER_PATTERN = /^([A-Z][A-Z0-9]|[0-9][A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;
const ICAO_NUMBER_PATTERN = /^([A-Z]{3})0*([1-9]\d{0,3}[A-Z]?)$/;

/** Returns the IATA form (`AA506`) of a number typed as `aa 0506`, `AA-506` or `AAL0506`, or null. */
export function parseFlightNumber(text: string): string | null {
  const compactText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b\u2010-\u2015._#/-]/g, '');

  const iataMatch = IATA_NUMBER_PATTERN.exec(compactText);
  if (iataMatch) return `${iataMatch[1]}${iataMatch[2]}`;

  const [, icaoCode, digits] = ICAO_NUMBER_PATTERN.exec(compactText) ?? [];
  const airline = icaoCode ? findAirlineByIcao(icaoCode) : undefined;
  return airline ? `${airline.iata}${digits}` : null;
}

/** Returns the airline prefix of a normalized number. It has three letters for a carrier with no IATA code. */
export function getAirlineCode(flightNumber: string): string {
  return flightNumber.slice(0, /^[A-Z]{3}/.test(flightNumber) ? 3 : 2);
}

/** Formats a normalized number for display: `AA 943`. */
export function formatFlightNumber(flightNumber: string): string {
  const airlineCode = getAirlineCode(flightNumber);
  return `${airlineCode} ${flightNumber.slice(airlineCode.length)}`;
}

/** Returns the airline's ICAO code plus the flight digits (`JBU1234`), or null for an unknown airline. */
export function deriveCallsign(flightNumber: string): string | null {
  const normalizedNumber = parseFlightNumber(flightNumber);
  if (!normalizedNumber) return null;
  const airline = findAirlineByIata(normalizedNumber.slice(0, 2));
  return airline ? `${airline.icao}${normalizedNumber.slice(2)}` : null;
}
