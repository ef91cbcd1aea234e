import { createFlightId, type Flight, type FlightLeg, parseFlightId } from '@airport/domain/flights';

/**
 * Gives distinct ids to the flights that one number makes on one route and date. `flights` are in time order and
 * have no rotation. `getFirstRotation` is called for the earliest flight of each id.
 */
export function assignRotations<Item extends Flight | FlightLeg>(
  flights: Item[],
  getFirstRotation: (flight: Item) => number = () => 1,
): Item[] {
  const nextRotations = new Map<string, number>();
  return flights.map((flight) => {
    const rotation = nextRotations.get(flight.id) ?? getFirstRotation(flight);
    nextRotations.set(flight.id, rotation + 1);
    const key = rotation > 1 ? parseFlightId(flight.id) : null;
    return key ? { ...flight, id: createFlightId({ ...key, rotation }), rotation } : flight;
  });
}

/** Earlier rotations leave the board's window, so numbering continues from the nearest row of the previous board. */
export function findPreviousRotation(flight: Flight, previousFlights: Flight[]): number {
  function getDistanceMs({ scheduled }: Flight): number {
    return Math.abs(Date.parse(scheduled) - Date.parse(flight.scheduled));
  }

  const [nearestFlight] = previousFlights
    .filter(({ id }) => id.startsWith(flight.id))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return nearestFlight?.rotation ?? 1;
}
