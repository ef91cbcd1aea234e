import { buildLeg } from '../../../../domain/test/builders';
import { getFlightConclusion } from './flight-conclusion';

const CONTEXT = { nowMs: Date.parse('2027-01-10T17:12:00Z'), isRecent: true, use24h: false };

const DEPARTURE = {
  origin: {
    airportCode: 'STT',
    city: 'St. Thomas',
    timeZone: 'America/St_Thomas',
    scheduled: '2027-01-10T17:40:00Z',
    gate: '4',
  },
  destination: { airportCode: 'MIA', city: 'Miami', scheduled: '2027-01-10T20:50:00Z' },
};

it.each([
  ['an on-time departure', DEPARTURE, 'Departs in 28 min', 'On time · Gate 4'],
  ['a boarding departure', { ...DEPARTURE, status: 'boarding' }, 'Boarding at gate 4', 'Departs in 28 min'],
  ['a delay without a new time', { ...DEPARTURE, status: 'delayed' }, 'Delayed', 'No new time yet'],
  [
    'an arrival without live data',
    { hasLiveData: false },
    'Due to land in 18 min',
    'Scheduled · no live updates yet',
  ],
  [
    'a delayed airborne arrival',
    {
      status: 'departed',
      origin: { actualTime: '2027-01-10T15:37:00Z' },
      destination: { estimated: '2027-01-10T18:12:00Z' },
    },
    'Lands in 1 h',
    'Delayed 42 min · left Miami late',
  ],
  [
    'an arrival that left late and has no estimate',
    { status: 'departed', origin: { actualTime: '2027-01-10T15:50:00Z' } },
    'Left Miami 1 h late',
    'No new arrival time yet',
  ],
  [
    'an arrival whose estimate precedes its delayed departure',
    { origin: { estimated: '2027-01-10T17:50:00Z' }, destination: { estimated: '2027-01-10T17:30:00Z' } },
    'Leaving Miami 3 h late',
    'No new arrival time yet',
  ],
  [
    'a takeoff 20 minutes after the scheduled departure',
    {
      status: 'departed',
      origin: { actualTime: '2027-01-10T15:10:00Z' },
      destination: { estimated: '2027-01-10T17:30:00Z' },
    },
    'Lands in 18 min',
    'In the air · on time',
  ],
  [
    'an airborne flight whose estimate passed 42 minutes ago',
    {
      status: 'departed',
      destination: { scheduled: '2027-01-10T16:30:00Z', estimated: '2027-01-10T16:30:00Z' },
    },
    'Was due to land at 12:30 PM',
    'No landing reported yet',
  ],
  [
    'a landed flight',
    { status: 'landed', destination: { actualTime: '2027-01-10T17:05:00Z', baggageBelt: '2' } },
    'Landed 7 min ago',
    '25 min early · Bags on belt 2',
  ],
  ['a cancelled flight', { status: 'cancelled' }, 'Cancelled', 'Contact American Airlines to rebook'],
  [
    'an unconfirmed cancellation',
    { isCancellationUnconfirmed: true },
    'Status unconfirmed',
    'Check with American Airlines before you go',
  ],
  [
    'a diverted flight',
    { status: 'diverted' },
    'Diverted',
    'Not landing in St. Thomas as planned. Check with American Airlines.',
  ],
] as const)('describes %s', (_description, overrides, headline, detail) => {
  expect(getFlightConclusion(buildLeg(overrides), CONTEXT)).toMatchObject({ headline, detail });
});

it('states the time, with no countdown and no "On time", when the data is old', () => {
  expect(getFlightConclusion(buildLeg(), { ...CONTEXT, isRecent: false })).toMatchObject({
    headline: 'Due to land at 1:30 PM',
    detail: 'Scheduled',
  });
});
