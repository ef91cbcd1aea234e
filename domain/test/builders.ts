/** Test data. Every builder defaults to AA 943, which leaves Miami at 14:50 UTC and reaches St. Thomas at 17:30 UTC. */
import type { Flight, FlightEndpoint, FlightLeg, Position } from '../src/flights';

type LegOverrides = Partial<Omit<FlightLeg, 'origin' | 'destination'>> & {
  origin?: Partial<FlightEndpoint>;
  destination?: Partial<FlightEndpoint>;
};

const SHARED_FIELDS = {
  number: 'AA943',
  airline: 'American Airlines',
  departureDate: '2027-01-10',
  status: 'scheduled',
  hasLiveData: true,
} as const;

const MIAMI_DETAILS = {
  timeZone: 'America/New_York',
  coordinates: { lat: 25.7932, lon: -80.2906 },
  scheduled: '2027-01-10T14:50:00Z',
};

const ST_THOMAS_DETAILS = {
  timeZone: 'America/St_Thomas',
  coordinates: { lat: 18.337306, lon: -64.973333 },
  scheduled: '2027-01-10T17:30:00Z',
};

/** The id follows the overridden number, route and date, unless it is overridden too. */
export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  const flight: Omit<Flight, 'id'> = {
    ...SHARED_FIELDS,
    direction: 'arr',
    otherCity: 'Miami',
    otherCode: 'MIA',
    scheduled: ST_THOMAS_DETAILS.scheduled,
    otherAirport: { ...MIAMI_DETAILS },
    ...overrides,
  };
  const route = flight.direction === 'arr' ? `${flight.otherCode}-STT` : `STT-${flight.otherCode}`;
  return { id: `${flight.number}-${route}-${flight.departureDate}`, ...flight };
}

/** `origin` and `destination` are merged into their defaults. */
export function buildLeg(overrides: LegOverrides = {}): FlightLeg {
  const leg: Omit<FlightLeg, 'id'> = {
    ...SHARED_FIELDS,
    ...overrides,
    origin: { airportCode: 'MIA', city: 'Miami', ...MIAMI_DETAILS, ...overrides.origin },
    destination: { airportCode: 'STT', city: 'St. Thomas', ...ST_THOMAS_DETAILS, ...overrides.destination },
  };
  const route = `${leg.origin.airportCode}-${leg.destination.airportCode}`;
  return { id: `${leg.number}-${route}-${leg.departureDate}`, ...leg };
}

/** North of Puerto Rico, 18 minutes before the scheduled arrival. */
export function buildPosition(overrides: Partial<Position> = {}): Position {
  return {
    callsign: 'AAL943',
    lat: 19.25,
    lon: -66,
    altitudeM: 7400,
    speedMs: 209,
    headingDeg: 133,
    time: Date.parse('2027-01-10T17:12:00Z'),
    ...overrides,
  };
}
