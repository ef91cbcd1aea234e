import { buildFlight } from '../../../../domain/test/builders';
import { getBoardStatusLabel } from './flight-status-label';

const CONTEXT = { nowMs: Date.parse('2027-01-10T17:12:00Z'), isRecent: true };

it.each([
  ['a departure that has landed', { direction: 'dep', status: 'landed' }, 'Landed at MIA'],
  ['a diverted departure', { direction: 'dep', status: 'diverted' }, 'Diverted en route'],
  [
    'an airborne arrival that is 42 minutes overdue',
    { status: 'departed', scheduled: '2027-01-10T16:30:00Z' },
    'Departed',
  ],
] as const)('labels %s', (_description, overrides, expectedLabel) => {
  expect(getBoardStatusLabel(buildFlight(overrides), CONTEXT).label).toBe(expectedLabel);
});

it('states boarding in the past tense when the data is old', () => {
  const flight = buildFlight({ direction: 'dep', status: 'boarding' });

  expect(getBoardStatusLabel(flight, { ...CONTEXT, isRecent: false }).label).toBe('Was boarding');
});
