import { HOME_AIRPORT } from '@airport/domain/airports';
import { canCatchFlight } from '@airport/domain/fares';
import { type Flight, getLatestTimeMs } from '@airport/domain/flights';
import { convertToLocalDate, convertToLocalDateTime, formatDayHeading } from '@airport/domain/time';

export interface Destination {
  code: string;
  name: string;
}

interface NextFlightSection {
  key: string;
  title: string;
  isTooClose: boolean;
  data: Flight[];
}

/** Returns the latest known departure time, as `YYYY-MM-DDTHH:mm` at the home airport. */
export function getLocalDepartureTime(flight: Flight): string {
  return convertToLocalDateTime(getLatestTimeMs(flight), HOME_AIRPORT.tz);
}

export function getLocalDepartureDate(flight: Flight): string {
  return getLocalDepartureTime(flight).slice(0, 10);
}

/** Splits sorted `flights` into the first that can be caught, the later ones by day, and those that are too close. */
export function groupNextFlights(
  flights: Flight[],
  nowMs: number,
): { firstFlight?: Flight; sections: NextFlightSection[] } {
  const todayDate = convertToLocalDate(nowMs, HOME_AIRPORT.tz);
  const [firstFlight, ...laterFlights] = flights.filter((flight) => canCatchFlight(flight, nowMs));
  const daySections = [...new Set(laterFlights.map(getLocalDepartureDate))].map((date) => ({
    key: date,
    title: date === todayDate ? 'Later today' : formatDayHeading(date, todayDate),
    isTooClose: false,
    data: laterFlights.filter((flight) => getLocalDepartureDate(flight) === date),
  }));
  const tooCloseSection = {
    key: 'tooClose',
    title: 'Too close to catch',
    isTooClose: true,
    data: flights.filter((flight) => !canCatchFlight(flight, nowMs)),
  };
  return { firstFlight, sections: [...daySections, tooCloseSection].filter(({ data }) => data.length > 0) };
}

/** Returns each destination once, the most served first. The code distinguishes two airports of one city. */
export function listDestinations(flights: Flight[]): Destination[] {
  const cityByCode = new Map(flights.map((flight) => [flight.otherCode, flight.otherCity]));
  const cities = [...cityByCode.values()];

  function countFlights({ code }: Destination): number {
    return flights.filter((flight) => flight.otherCode === code).length;
  }

  return [...cityByCode]
    .map(([code, city]) => ({
      code,
      name: cities.indexOf(city) === cities.lastIndexOf(city) ? city : `${city} ${code}`,
    }))
    .sort((first, second) => countFlights(second) - countFlights(first));
}
