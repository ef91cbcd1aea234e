import { formatTemperature } from './measurement';

it.each([
  [28.9, false, '84°F'],
  [28.9, true, '29°C'],
  [-0.2, true, '0°C'],
])('formats %p °C with useMetricUnits=%s as %s', (temperatureC, useMetricUnits, expected) => {
  expect(formatTemperature(temperatureC, useMetricUnits)).toBe(expected);
});
