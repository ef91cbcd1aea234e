import type { WeatherWarning } from '@airport/domain/weather';

import { formatWarningPeriod, selectActiveWarnings } from './weather-warnings';

const NOW_MS = Date.parse('2027-01-10T17:12:00Z');
const WARNING: WeatherWarning = {
  id: '1',
  event: 'Flood Watch',
  severity: 'moderate',
  description: 'Heavy rain.',
};

it.each([
  ['2027-01-09T17:13:00Z', 1],
  ['2027-01-09T17:12:00Z', 0],
])('for a warning without endsAt that was fetched at %s, selects %i', (fetchedAt, expectedCount) => {
  expect(selectActiveWarnings({ warnings: [WARNING], fetchedAt }, NOW_MS)).toHaveLength(expectedCount);
});

it.each([
  [{}, 'Until further notice'],
  [{ startsAt: '2027-01-10T12:00:00Z', endsAt: '2027-01-11T00:00:00Z' }, 'Until 8:00 PM AST today'],
  [
    { startsAt: '2027-01-11T10:00:00Z', endsAt: '2027-01-12T22:00:00Z' },
    'From 6:00 AM AST tomorrow until 6:00 PM AST Tue, Jan 12',
  ],
])('formats the period %p as %p', (period, expected) => {
  expect(formatWarningPeriod({ ...WARNING, ...period }, { nowMs: NOW_MS, use24h: false })).toBe(expected);
});
