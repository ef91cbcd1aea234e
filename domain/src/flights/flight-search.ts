import { createIndexKey, createSearchKey } from '../text';
import { getAirlineCode, parseFlightNumber } from './flight-number';
import type { Flight } from './flight-schemas';

/** Filters by flight number, codeshare, flight digits, city, airport code or airline. Each matches by prefix. */
export function searchFlights(flights: Flight[], searchText: string): Flight[] {
  const searchKey = createSearchKey(searchText);
  if (searchKey === '') return flights;

  const numberPrefix = parseFlightNumber(searchText) ?? searchKey.replace(/ |^0+(?=\d)/g, '').toUpperCase();

  function matchesNumber(flightNumber: string): boolean {
    const digits = flightNumber.slice(getAirlineCode(flightNumber).length);
    return flightNumber.startsWith(numberPrefix) || digits.startsWith(numberPrefix);
  }

  function matchesName(flight: Flight): boolean {
    const indexKey = createIndexKey([flight.otherCity, flight.otherCode, flight.airline]);
    return searchKey.split(' ').every((word) => indexKey.includes(` ${word}`));
  }

  return flights.filter(
    (flight) => [flight.number, ...(flight.codeshares ?? [])].some(matchesNumber) || matchesName(flight),
  );
}
