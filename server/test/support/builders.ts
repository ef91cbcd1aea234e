import { convertFlightToLeg, type Flight, type FlightLeg, type Position } from '@airport/domain/flights';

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
