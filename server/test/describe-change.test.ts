import { buildLeg } from '../../domain/test/builders';
import { describeChange } from '../src/notifications/describe-change';
import type { FlightChange } from '../src/notifications/detect-changes';

const FORMAT = { use24h: false, nowMs: Date.parse('2027-01-10T14:00:00Z') };
const LATE_INSTANT = '2027-01-10T18:12:00Z';

it.each<[FlightChange, Parameters<typeof buildLeg>[0], string]>([
  [
    { kind: 'estimate', side: 'destination' },
    { destination: { estimated: LATE_INSTANT } },
    'AA 943 from Miami now lands at 2:12 PM, 42 min late',
  ],
  [
    { kind: 'estimate', side: 'origin' },
    { origin: { estimated: '2027-01-10T16:05:00Z' } },
    'AA 943 to St. Thomas now leaves at 11:05 AM, 1 h 15 min late',
  ],
  [
    { kind: 'estimate', side: 'destination' },
    { destination: { estimated: '2027-01-11T04:30:00Z' } },
    'AA 943 from Miami now lands at 12:30 AM on Mon, Jan 11, 11 h late',
  ],
  [
    { kind: 'estimate', side: 'origin' },
    { origin: { estimated: '2027-01-10T15:20:00Z', timeZone: undefined } },
    'AA 943 to St. Thomas now leaves at 3:20 PM UTC, 30 min late',
  ],
  [
    { kind: 'schedule', side: 'origin', previousScheduledMs: Date.parse('2027-01-10T15:30:00Z') },
    {},
    'AA 943 to St. Thomas now leaves at 9:50 AM instead of 10:30 AM',
  ],
  [
    { kind: 'gate', side: 'origin', previousGate: 'D4' },
    { origin: { gate: 'D9' } },
    'AA 943 to St. Thomas now leaves from gate D9 instead of D4',
  ],
  [{ kind: 'departed' }, {}, 'AA 943 to St. Thomas is on its way'],
  [
    { kind: 'departed' },
    { destination: { estimated: LATE_INSTANT } },
    'AA 943 to St. Thomas is on its way and lands at 2:12 PM, 42 min late',
  ],
  [
    { kind: 'landed' },
    { destination: { actualTime: '2027-01-10T17:28:00Z', baggageBelt: '2' } },
    'AA 943 from Miami landed at 1:28 PM. Bags are on belt 2',
  ],
  [{ kind: 'landed' }, { origin: { airportCode: '', city: 'Unknown' } }, 'AA 943 landed'],
  [
    { kind: 'cancelled' },
    {},
    'AA 943 from Miami at 1:30 PM is cancelled. Contact American Airlines to rebook',
  ],
  [
    { kind: 'diverted' },
    {},
    'AA 943 from Miami is diverted to another airport. Check with American Airlines for what happens next',
  ],
])('describes %j with %j', (change, overrides, expectedBody) => {
  expect(describeChange(change, buildLeg(overrides), FORMAT).body).toBe(expectedBody);
});

it('titles a recovery "back on time"', () => {
  const leg = buildLeg({ destination: { estimated: '2027-01-10T17:35:00Z' } });

  expect(describeChange({ kind: 'estimate', side: 'destination' }, leg, FORMAT)).toEqual({
    title: 'AA 943 is back on time',
    body: 'AA 943 from Miami now lands at 1:35 PM',
  });
});
