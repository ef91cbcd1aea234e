const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const SECONDS_PER_HOUR = 3600;

/** A rounded amount and its unit, kept apart because the unit is drawn smaller. */
export interface Measurement {
  amount: string;
  unit: string;
}

function formatAmount(amount: number, fractionDigitCount = 0): string {
  return amount.toLocaleString('en-US', { maximumFractionDigits: fractionDigitCount });
}

/** A pressure altitude can be negative near sea level; it is shown as 0. */
export function convertAltitude(altitudeM: number, useMetricUnits: boolean): Measurement {
  const altitude = Math.max(0, useMetricUnits ? altitudeM : altitudeM / METERS_PER_FOOT);
  const step = useMetricUnits ? 10 : 25;
  return { amount: formatAmount(Math.round(altitude / step) * step), unit: useMetricUnits ? 'm' : 'ft' };
}

export function convertSpeed(speedMs: number, useMetricUnits: boolean): Measurement {
  const speed = (speedMs * SECONDS_PER_HOUR) / (useMetricUnits ? 1000 : METERS_PER_MILE);
  return { amount: formatAmount(speed), unit: useMetricUnits ? 'km/h' : 'mph' };
}

export function convertDistance(distanceM: number, useMetricUnits: boolean): Measurement {
  const distance = distanceM / (useMetricUnits ? 1000 : METERS_PER_MILE);
  return { amount: formatAmount(distance, distance < 10 ? 1 : 0), unit: useMetricUnits ? 'km' : 'mi' };
}

/** Returns "84°F" or "29°C". */
export function formatTemperature(temperatureC: number, useMetricUnits: boolean): string {
  return useMetricUnits ? `${Math.round(temperatureC)}°C` : `${Math.round(temperatureC * 1.8 + 32)}°F`;
}

export function formatMeasurement({ amount, unit }: Measurement): string {
  return `${amount} ${unit}`;
}
