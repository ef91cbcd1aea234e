import type { Flight, FlightLeg, Position } from '@airport/domain/flights';

/** Each method of a provider makes one upstream request, and rejects when that request fails. */
export interface Provider {
  /** Identifies the provider in the quota tables, in logs and in `/health`. */
  name: string;
  /** Requests per UTC day, across all instances. */
  dailyQuota: number;
}

export interface FlightProvider extends Provider {
  /** Returns both directions from 3 hours ago to 21 hours ahead, in any order. */
  fetchBoard(): Promise<Flight[]>;
  /** Returns the legs under their operating number; none for an unknown number. */
  fetchLegs(flightNumber: string, departureDate: string): Promise<FlightLeg[]>;
}

export interface PositionProvider extends Provider {
  /** Returns a position for those of `callsigns` that have one. */
  fetchPositions(callsigns: string[]): Promise<Position[]>;
}

export interface Providers {
  flights: FlightProvider;
  positions: PositionProvider;
}
