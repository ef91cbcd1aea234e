import { createIndexKey, createSearchKey, searchRows } from '../text';
import { getAirlineCode, parseFlightNumber } from './flight-number';
import type { Flight } from './flight-schemas';

/** A flight keeps its identity between keystrokes, so its text is normalized once. */
const indexKeysByFlight = new WeakMap<Flight, string>();

function getIndexKey(flight: Flight): string {
  let indexKey = indexKeysByFlight.get(flight);
  if (indexKey === undefined) {
    indexKey = createIndexKey([flight.otherCity, flight.otherCode, flight.airline]);
    indexKeysByFlight.set(flight, indexKey);
  }
  return indexKey;
}

/** Filters by flight number, codeshare, flight digits, city, airport code or airline. Each matches by prefix. */
export function searchFlights(flights: Flight[], searchText: string): Flight[] {
  const searchKey = createSearchKey(searchText);
  if (searchKey === '') return flights;

  const numberPrefix = parseFlightNumber(searchText) ?? searchKey.replace(/ |^0+(?=\d)/g, '').toUpperCase();

  function matchesNumber(flightNumber: string): boolean {
    const digits = flightNumber.slice(getAirlineCode(flightNumber).length);
    return flightNumber.startsWith(numberPrefix) || digits.startsWith(numberPrefix);
  }

  const nameMatches = new Set(searchRows(flights, { searchText, limit: Infinity, getIndexKey }));

  return flights.filter(
    (flight) =>
      nameMatches.has(flight) || matchesNumber(flight.number) || flight.codeshares?.some(matchesNumber),
  );
}
