import type { WeatherObservation } from '@airport/domain/weather';
import Moon from 'lucide-react-native/icons/moon';

import { describeWeather } from './describe-weather';

const OBSERVATION: WeatherObservation = {
  observedAt: '2027-01-10T16:53:00Z',
  condition: 'clear',
  temperatureC: 29,
  windSpeedMs: 6.2,
  windDirectionDeg: 90,
};

function getDescription(
  overrides: Partial<WeatherObservation>,
  { now = '2027-01-10T17:12:00Z', useMetricUnits = false } = {},
) {
  return describeWeather({ ...OBSERVATION, ...overrides }, { nowMs: Date.parse(now), useMetricUnits });
}

it.each([
  [false, '84°F · Clear', 'Wind E 14 mph'],
  [true, '29°C · Clear', 'Wind E 22 km/h'],
])('follows useMetricUnits=%s', (useMetricUnits, label, windText) => {
  expect(getDescription({}, { useMetricUnits })).toMatchObject({ label, windText });
});

it.each([
  [{ windSpeedMs: 0 }, 'No wind'],
  [{ windSpeedMs: undefined }, undefined],
  [{ windDirectionDeg: undefined }, 'Wind 14 mph'],
  [{ windDirectionDeg: 350, windGustMs: 10.3 }, 'Wind N 14 mph, gusts 23 mph'],
])('describes the wind of %p as %p', (overrides, expected) => {
  expect(getDescription(overrides)?.windText).toBe(expected);
});

it('keeps a temperature of 0 °C', () => {
  expect(getDescription({ temperatureC: 0 })?.label).toBe('32°F · Clear');
});

it('uses the moon icon at night', () => {
  expect(getDescription({ observedAt: '2027-01-11T01:53:00Z' }, { now: '2027-01-11T02:00:00Z' })?.icon).toBe(
    Moon,
  );
});

it('returns null for an observation older than 90 minutes', () => {
  expect(getDescription({ observedAt: '2027-01-10T15:41:00Z' })).toBeNull();
});

it('returns null without a temperature and a condition', () => {
  expect(getDescription({ temperatureC: undefined, condition: undefined })).toBeNull();
});
