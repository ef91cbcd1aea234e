import { type FlightEndpoint, type FlightLeg, getDelayMinutes, isDelayed } from '@airport/domain/flights';
import { z } from 'zod';

const endpointStateSchema = z.object({
  scheduledMs: z.number().optional(),
  /** The delay that subscribers know of; 0 until one exceeds the threshold. */
  delayMinutes: z.number(),
  gate: z.string().optional(),
});

/** What the subscribers of a flight were last told, or saw when they subscribed. */
export const announcedStateSchema = z.object({
  phase: z.enum(['pending', 'departed', 'landed', 'cancelled', 'diverted']),
  origin: endpointStateSchema,
  destination: endpointStateSchema,
});

export type AnnouncedState = z.infer<typeof announcedStateSchema>;
export type EndpointState = AnnouncedState['origin'];
export type FlightPhase = AnnouncedState['phase'];

export function getFlightPhase({ status }: FlightLeg): FlightPhase {
  return status === 'scheduled' || status === 'boarding' || status === 'delayed' ? 'pending' : status;
}

/** A diversion is final, because the feed does not say at which airport a diverted flight then lands. */
export function isPhaseFinal(phase: FlightPhase): boolean {
  return phase !== 'pending' && phase !== 'departed';
}

export function getScheduledMs({ scheduled }: FlightEndpoint): number | undefined {
  return scheduled === undefined ? undefined : Date.parse(scheduled);
}

export function normalizeGate(gate: string | undefined): string | undefined {
  return gate?.replace(/[\s-]/g, '').toUpperCase() || undefined;
}

export function getReportableDelayMinutes(endpoint: FlightEndpoint): number {
  return isDelayed(endpoint) ? getDelayMinutes(endpoint) : 0;
}

function createEndpointState(endpoint: FlightEndpoint): EndpointState {
  return {
    scheduledMs: getScheduledMs(endpoint),
    delayMinutes: getReportableDelayMinutes(endpoint),
    gate: normalizeGate(endpoint.gate),
  };
}

export function createAnnouncedState(leg: FlightLeg): AnnouncedState {
  return {
    phase: getFlightPhase(leg),
    origin: createEndpointState(leg.origin),
    destination: createEndpointState(leg.destination),
  };
}
