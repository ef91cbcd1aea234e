/** One response per provider request, with every field that its adapter reads. */
import { buildTime } from './aerodatabox-rows';

const flightRow = {
  number: 'AA 778',
  status: 'EnRoute',
  codeshareStatus: 'IsOperator',
  callSign: 'AAL778',
  aircraft: { reg: 'N101NN', model: 'Airbus A321' },
  airline: { name: 'American' },
  departure: {
    airport: { iata: 'MIA', name: 'Miami', timeZone: 'America/New_York' },
    scheduledTime: buildTime('15:00'),
    revisedTime: buildTime('15:20'),
    runwayTime: buildTime('15:20'),
    terminal: 'N',
    gate: 'D12',
    quality: ['Live'],
  },
  arrival: {
    airport: { iata: 'STT' },
    scheduledTime: buildTime('17:40'),
    revisedTime: buildTime('18:05'),
    gate: '5',
    baggageBelt: '2',
    quality: ['Live'],
  },
};

const aircraft = {
  hex: 'a1b2c3',
  flight: 'AAL778  ',
  lat: 18.5,
  lon: -65.5,
  seen_pos: 1.5,
  alt_baro: 10_000,
  gs: 360,
  track: 118,
  dbFlags: 0,
};

const alert = {
  id: 'urn:1',
  event: 'Tropical Storm Warning',
  geocode: { UGC: ['VIZ001'] },
  messageType: 'Alert',
  severity: 'Severe',
  headline: 'Storm tonight',
  description: 'Winds of 50 mph.',
  instruction: 'Stay inside.',
  senderName: 'NWS San Juan',
  onset: '2027-01-10T18:00:00-04:00',
  ends: '2027-01-11T06:00:00-04:00',
  expires: '2027-01-10T21:00:00-04:00',
};

const segment = {
  marketing_carrier_code: 'B6',
  departure_airport: 'STT',
  departure_time_local: '2027-03-15T08:00:00',
  departure_timezone: 'America/St_Thomas',
  arrival_airport: 'LAX',
  arrival_time_local: '2027-03-15T15:10:00',
  arrival_timezone: 'America/Los_Angeles',
};
const price = { amount: 500, currency: 'USD', status: 'verified' };
const outbound = { carrier: 'JetBlue', duration_minutes: 610, segments: [segment] };
const link = { url: 'https://airline.example/book', specificity: 'exact_flight' };

export const COMPLETE_RESPONSES = {
  board: { arrivals: [flightRow] },
  lookup: [flightRow],
  positions: { ac: [aircraft], now: 1_800_000_000_000 },
  rates: [{ date: '2027-01-10', base: 'USD', quote: 'EUR', rate: 0.9 }],
  observation: [
    {
      obsTime: 1_800_000_000,
      temp: 29,
      wdir: 90,
      wspd: 12,
      wgst: 20,
      cover: 'SCT',
      clouds: [{ cover: 'SCT' }],
    },
  ],
  warnings: { features: [{ properties: alert }] },
  hotels: { data: [{ id: 'lp1', name: 'Bay Resort', address: '1 Bay Road', city: 'Red Hook' }] },
  hotelPrices: { data: [{ hotelId: 'lp1', price: 900 }] },
  offers: { itineraries: [{ ignav_id: 'a1', price, outbound }] },
  lowestPrices: { dates: [{ departure_date: '2027-03-12', price }] },
  bookingUrl: { booking_options: [{ legs: ['outbound'], links: [link] }] },
  push: { data: [{ status: 'error', details: { error: 'MessageRateExceeded' } }] },
  receipts: { data: { 'ticket-1': { status: 'error', details: { error: 'DeviceNotRegistered' } } } },
};
