import { HOME_AIRPORT } from '../airports';
import { deriveCallsign } from './flight-number';
import { createFlightId, type FlightKey } from './flight-id';
import type { Flight, FlightEndpoint, FlightLeg } from './flight-schemas';

export function convertFlightToLeg(flight: Flight): FlightLeg {
  const { direction, otherCity, otherCode, otherAirport, ...remainingFields } = flight;
  const { scheduled, estimated, actualTime, terminal, gate, baggageBelt, ...flightFields } = remainingFields;
  const homeEndpoint: FlightEndpoint = {
    airportCode: HOME_AIRPORT.code,
    city: HOME_AIRPORT.city,
    timeZone: HOME_AIRPORT.tz,
    coordinates: { lat: HOME_AIRPORT.lat, lon: HOME_AIRPORT.lon },
    scheduled,
    estimated,
    actualTime,
    terminal,
    gate,
    baggageBelt,
  };
  const otherEndpoint: FlightEndpoint = { airportCode: otherCode, city: otherCity, ...otherAirport };
  return direction === 'arr'
    ? { ...flightFields, origin: otherEndpoint, destination: homeEndpoint }
    : { ...flightFields, origin: homeEndpoint, destination: otherEndpoint };
}

export function getFlightKey(leg: FlightLeg): FlightKey {
  return {
    flightNumber: leg.number,
    originCode: leg.origin.airportCode,
    destinationCode: leg.destination.airportCode,
    departureDate: leg.departureDate,
    ...(leg.rotation && { rotation: leg.rotation }),
  };
}

export function usesHomeAirport({ originCode, destinationCode }: FlightKey): boolean {
  return originCode === HOME_AIRPORT.code || destinationCode === HOME_AIRPORT.code;
}

/** Presents `leg` under `flightNumber`, the number on the traveler's ticket; its own number becomes a codeshare. */
export function renumberLeg(leg: FlightLeg, flightNumber: string): FlightLeg {
  if (leg.number === flightNumber) return leg;
  const otherCodeshares = (leg.codeshares ?? []).filter((codeshare) => codeshare !== flightNumber);
  return {
    ...leg,
    id: createFlightId({ ...getFlightKey(leg), flightNumber }),
    number: flightNumber,
    callsign: getCallsign(leg) ?? undefined,
    codeshares: [leg.number, ...otherCodeshares],
  };
}

/** Returns the board's legs that are sold as `flightNumber` and depart on `departureDate`. */
export function findBoardLegs(flights: Flight[], flightNumber: string, departureDate: string): FlightLeg[] {
  return flights
    .filter((flight) => flight.departureDate === departureDate)
    .filter((flight) => flight.number === flightNumber || flight.codeshares?.includes(flightNumber))
    .map((flight) => renumberLeg(convertFlightToLeg(flight), flightNumber));
}

export function findBoardLeg(flights: Flight[], key: FlightKey): FlightLeg | undefined {
  const flightId = createFlightId(key);
  return findBoardLegs(flights, key.flightNumber, key.departureDate).find((leg) => leg.id === flightId);
}

/** The feed's callsign wins, because a regional operator flies under its own prefix. */
export function getCallsign(flight: Pick<FlightLeg, 'number' | 'callsign'>): string | null {
  return flight.callsign ?? deriveCallsign(flight.number);
}
