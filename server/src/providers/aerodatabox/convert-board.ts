import { HOME_AIRPORT } from '@airport/domain/airports';
import type { Flight, FlightDirection } from '@airport/domain/flights';
import { convertToLocalDate } from '@airport/domain/time';

import { convertLegToFlight } from '../flight-mapping';
import { convertRowToLeg, getMovementDate } from './convert-row';
import { removeDuplicateLegs } from './remove-duplicate-legs';
import type { FlightRow } from './response-schemas';

function convertRows(rows: FlightRow[], direction: FlightDirection, nowMs: number): Flight[] {
  const homeSide = direction === 'arr' ? 'arrival' : 'departure';
  const legs = rows.map((boardRow) => {
    // A board row omits the airport whose board it is.
    const row = { ...boardRow, [homeSide]: { ...boardRow[homeSide], airport: { iata: HOME_AIRPORT.code } } };
    const departureDate =
      getMovementDate(row.departure) ??
      getMovementDate(row.arrival) ??
      convertToLocalDate(nowMs, HOME_AIRPORT.tz);
    return convertRowToLeg(row, departureDate, nowMs);
  });
  return removeDuplicateLegs(legs).flatMap((leg) => convertLegToFlight(leg, direction) ?? []);
}

/** No field links a codeshare to its operator, so it is matched by time and airport, then by registration. */
function findOperatingFlight(codeshare: Flight, operatingFlights: Flight[]): Flight | undefined {
  const registration = codeshare.aircraft?.registration;

  function hasSameRegistration(flight: Flight): boolean {
    return registration !== undefined && flight.aircraft?.registration === registration;
  }

  const candidates = operatingFlights
    .filter((flight) => flight.scheduled === codeshare.scheduled)
    .filter((flight) =>
      flight.otherCode && codeshare.otherCode
        ? flight.otherCode === codeshare.otherCode
        : hasSameRegistration(flight),
    );
  return candidates.length === 1 ? candidates[0] : candidates.find(hasSameRegistration);
}

/** Returns one flight per aircraft. A codeshare row contributes its number and nothing else. */
export function convertBoardRows(rows: FlightRow[], direction: FlightDirection, nowMs: number): Flight[] {
  const operatingRows = rows.filter((row) => row.codeshareStatus !== 'IsCodeshared');
  const codeshareRows = rows.filter((row) => row.codeshareStatus === 'IsCodeshared');
  const flights = convertRows(operatingRows, direction, nowMs);

  for (const codeshare of convertRows(codeshareRows, direction, nowMs)) {
    const flight = findOperatingFlight(codeshare, flights);
    if (flight && flight.number !== codeshare.number) {
      flight.codeshares = [...new Set([...(flight.codeshares ?? []), codeshare.number])];
    }
  }
  return flights;
}
