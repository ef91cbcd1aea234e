import { z } from 'zod';

import { coordinatesSchema } from '../geography';
import { instantSchema, localDateSchema, timeZoneSchema } from '../time';

export const flightStatusSchema = z.enum([
  'scheduled',
  'boarding',
  'departed',
  'delayed',
  'landed',
  'cancelled',
  'diverted',
]);

const movementFields = {
  /** The expected time. Absent once `actualTime` is known. */
  estimated: instantSchema.optional(),
  /** The time at which the movement happened. At the origin it can be the takeoff time, so it includes taxiing. */
  actualTime: instantSchema.optional(),
  terminal: z.string().optional(),
  gate: z.string().optional(),
  baggageBelt: z.string().optional(),
};

const airportDetailsSchema = z.object({
  timeZone: timeZoneSchema.optional(),
  coordinates: coordinatesSchema.optional(),
  scheduled: instantSchema.optional(),
  ...movementFields,
});

const flightEndpointSchema = airportDetailsSchema.extend({
  /** IATA code; empty when the feed does not know the airport. */
  airportCode: z.string(),
  city: z.string(),
});

/** See `FlightKey`. */
export const rotationSchema = z.number().int().min(2).max(99).optional();

const flightFields = {
  /** See `createFlightId`. */
  id: z.string(),
  /** Normalized, without a space: `AA943`. */
  number: z.string(),
  airline: z.string(),
  /** The scheduled date of departure, local to the origin. */
  departureDate: localDateSchema,
  rotation: rotationSchema,
  status: flightStatusSchema,
  hasLiveData: z.boolean(),
  /** The feed reports that the flight may be cancelled. `status` is not `cancelled` until that is certain. */
  isCancellationUnconfirmed: z.boolean().optional(),
  callsign: z.string().optional(),
  /** The other flight numbers that the same aircraft is sold under. */
  codeshares: z.array(z.string()).optional(),
  aircraft: z.object({ model: z.string().optional(), registration: z.string().optional() }).optional(),
};

/** A board row. Its own times, gate and belt are those of the home airport. */
export const flightSchema = z.object({
  ...flightFields,
  direction: z.enum(['arr', 'dep']),
  otherCity: z.string(),
  /** IATA code; empty when the feed does not know the airport. */
  otherCode: z.string(),
  scheduled: instantSchema,
  ...movementFields,
  otherAirport: airportDetailsSchema.optional(),
});

/** One takeoff and landing between any two airports. */
export const flightLegSchema = z.object({
  ...flightFields,
  origin: flightEndpointSchema,
  destination: flightEndpointSchema,
});

export const positionSchema = coordinatesSchema.extend({
  callsign: z.string(),
  altitudeM: z.number().optional(),
  speedMs: z.number().optional(),
  headingDeg: z.number().optional(),
  /** Epoch milliseconds of the fix. */
  time: z.number(),
});

export const boardSchema = z.object({ flights: z.array(flightSchema), fetchedAt: instantSchema });
export const flightLookupSchema = z.object({ legs: z.array(flightLegSchema), fetchedAt: instantSchema });

export type FlightStatus = z.infer<typeof flightStatusSchema>;
export type Flight = z.infer<typeof flightSchema>;
export type FlightDirection = Flight['direction'];
export type FlightEndpoint = z.infer<typeof flightEndpointSchema>;
export type FlightLeg = z.infer<typeof flightLegSchema>;
export type Position = z.infer<typeof positionSchema>;
export type Board = z.infer<typeof boardSchema>;
export type FlightLookup = z.infer<typeof flightLookupSchema>;
