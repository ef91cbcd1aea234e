import type { FareSearch } from '@airport/domain/fares';
import { convertFlightToLeg, type Flight, type FlightLeg, type Position } from '@airport/domain/flights';
import type { Subscription } from '@airport/domain/subscriptions';

import type { PushMessage } from '../../src/providers/provider-types';
import { START_INSTANT } from './test-clock';

/** AA 943 from Miami, in the air at `START_INSTANT`. */
export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  return {
    id: 'AA943-MIA-STT-2027-01-10',
    number: 'AA943',
    airline: 'American Airlines',
    departureDate: '2027-01-10',
    status: 'departed',
    hasLiveData: true,
    direction: 'arr',
    otherCity: 'Miami',
    otherCode: 'MIA',
    scheduled: '2027-01-10T17:30:00.000Z',
    otherAirport: { scheduled: '2027-01-10T14:50:00.000Z' },
    ...overrides,
  };
}

export function buildLeg(overrides: Partial<FlightLeg> = {}): FlightLeg {
  return { ...convertFlightToLeg(buildFlight()), ...overrides };
}

export function buildPosition(overrides: Partial<Position> = {}): Position {
  return { callsign: 'AAL943', lat: 20.5, lon: -68.25, time: Date.parse(START_INSTANT), ...overrides };
}

export function buildFareSearch(overrides: Partial<FareSearch> = {}): FareSearch {
  return {
    originCode: 'STT',
    destinationCode: 'MIA',
    departureDate: '2027-03-15',
    passengerCount: 2,
    ...overrides,
  };
}

/** A subscription to the flight of `buildFlight`. */
export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    pushToken: 'ExponentPushToken[phone-1]',
    flightNumber: 'AA943',
    originCode: 'MIA',
    destinationCode: 'STT',
    departureDate: '2027-01-10',
    use24h: false,
    ...overrides,
  };
}

export function buildPushMessage(pushToken = 'ExponentPushToken[phone-1]'): PushMessage {
  return {
    to: pushToken,
    title: 'AA 943 has landed',
    body: 'AA 943 from Miami landed',
    data: { flightId: 'AA943-MIA-STT-2027-01-10' },
    channelId: 'flights',
    ttl: 60,
    priority: 'high',
    sound: 'default',
  };
}
