import airlines from './airlines.json';

export interface Airline {
  name: string;
  iata: string;
  icao: string;
  /** Present only where it differs from `name`. */
  shortName?: string;
}

const airlinesByIata = new Map<string, Airline>(airlines.map((airline) => [airline.iata, airline]));
const airlinesByIcao = new Map<string, Airline>(airlines.map((airline) => [airline.icao, airline]));

export function findAirlineByIata(iataCode: string): Airline | undefined {
  return airlinesByIata.get(iataCode);
}

export function findAirlineByIcao(icaoCode: string): Airline | undefined {
  return airlinesByIcao.get(icaoCode);
}

/** Returns the name for a board row: "American" for `AA`, "Cape Air" for `9K`. */
export function getAirlineShortName(iataCode: string): string | undefined {
  const airline = findAirlineByIata(iataCode);
  return airline?.shortName ?? airline?.name;
}
