import { coordinatesSchema } from '@airport/domain/geography';
import { timeZoneSchema } from '@airport/domain/time';
import { z } from 'zod';

import { parseFeedFlightNumber } from '../../parse-feed-flight-number';
import { optionalField } from '../optional-field';

const textSchema = optionalField(z.string().trim().min(1));

/** The feed writes `2026-09-12 01:59Z`, which is not ISO 8601. */
const timeSchema = z
  .object({
    utc: z.string().regex(/^\d{4}-\d\d-\d\d[ T]\d\d:\d\d(:\d\d)?Z$/),
    local: optionalField(z.string().regex(/^\d{4}-\d\d-\d\d/)),
  })
  .transform(({ utc, local }) => ({
    epochMs: Date.parse(utc.replace(' ', 'T')),
    localDate: local?.slice(0, 10),
  }))
  .refine(({ epochMs }) => Number.isFinite(epochMs));

const movementSchema = z.object({
  airport: optionalField(
    z.object({
      iata: optionalField(z.string().regex(/^[A-Z0-9]{3}$/)),
      name: textSchema,
      municipalityName: textSchema,
      timeZone: optionalField(timeZoneSchema),
      location: optionalField(coordinatesSchema),
    }),
  ),
  scheduledTime: optionalField(timeSchema),
  revisedTime: optionalField(timeSchema),
  runwayTime: optionalField(timeSchema),
  terminal: textSchema,
  gate: textSchema,
  baggageBelt: textSchema,
  quality: optionalField(z.array(z.string())),
});

export const flightRowSchema = z.object({
  number: z.string().transform(parseFeedFlightNumber).pipe(z.string('Expected a flight number')),
  status: z.string(),
  codeshareStatus: textSchema,
  callSign: optionalField(
    z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z0-9]{2,8}$/),
  ),
  aircraft: optionalField(z.object({ reg: textSchema, model: textSchema })),
  airline: optionalField(z.object({ name: textSchema })),
  departure: movementSchema.nullish().transform((movement): Movement => movement ?? {}),
  arrival: movementSchema.nullish().transform((movement): Movement => movement ?? {}),
});

export const boardRowSchema = z.object({
  arrivalRow: flightRowSchema.refine((row) => hasTime(row.arrival), 'Expected an arrival time').optional(),
  departureRow: flightRowSchema
    .refine((row) => hasTime(row.departure), 'Expected a departure time')
    .optional(),
});

function hasTime(movement: Movement): boolean {
  return (movement.scheduledTime ?? movement.revisedTime) !== undefined;
}

const rowsSchema = z.array(z.unknown());

/** Either list can be absent, but an object with only other keys is an error body, not an empty board. */
export const boardResponseSchema = z
  .looseObject({ arrivals: rowsSchema.nullish(), departures: rowsSchema.nullish() })
  .refine((body) => 'arrivals' in body || 'departures' in body || Object.keys(body).length === 0)
  .default({});

export const legsResponseSchema = rowsSchema.default([]);

export type Movement = z.infer<typeof movementSchema>;
export type FlightRow = z.infer<typeof flightRowSchema>;
