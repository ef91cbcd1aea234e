import { findAirport, HOME_AIRPORT } from '@airport/domain/airports';
import type { Flight, FlightDirection, FlightEndpoint, FlightLeg } from '@airport/domain/flights';

export type EndpointAirport = Pick<FlightEndpoint, 'airportCode' | 'city' | 'timeZone' | 'coordinates'>;

/** Returns the bundled details of an airport, so that the phone needs no airport table to show a flight. */
export function findEndpointAirport(airportCode: string): Required<EndpointAirport> | undefined {
  const airport = airportCode === HOME_AIRPORT.code ? HOME_AIRPORT : findAirport(airportCode);
  if (!airport) return undefined;
  const { city, tz, lat, lon } = airport;
  return { airportCode, city, timeZone: tz, coordinates: { lat, lon } };
}

/** The inverse of `convertFlightToLeg`. Returns undefined for a leg with no time at the home airport. */
export function convertLegToFlight(leg: FlightLeg, direction: FlightDirection): Flight | undefined {
  const { origin, destination, ...flightFields } = leg;
  const [homeEndpoint, otherEndpoint] = direction === 'arr' ? [destination, origin] : [origin, destination];
  const { airportCode: otherCode, city: otherCity, ...otherAirport } = otherEndpoint;
  const { estimated, actualTime, terminal, gate, baggageBelt } = homeEndpoint;
  const scheduled = homeEndpoint.scheduled ?? estimated ?? actualTime;
  if (scheduled === undefined) return undefined;
  const homeFields = { scheduled, estimated, actualTime, terminal, gate, baggageBelt };
  return { ...flightFields, ...homeFields, direction, otherCode, otherCity, otherAirport };
}
