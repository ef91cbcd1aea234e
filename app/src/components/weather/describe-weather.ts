import { HOME_AIRPORT } from '@airport/domain/airports';
import { convertToLocalDateTime, MINUTE_MS } from '@airport/domain/time';
import { convertSpeed, formatMeasurement, formatTemperature } from '@airport/domain/units';
import type { WeatherCondition, WeatherObservation } from '@airport/domain/weather';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';

/** The airport reports hourly, so this tolerates a late report but not a missed one. */
const OBSERVATION_MAX_AGE_MS = 90 * MINUTE_MS;

/** At 18° N, sunrise and sunset stay within about 40 minutes of these times all year. */
const SUNRISE_TIME = '06:20';
const SUNSET_TIME = '18:20';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const CONDITIONS: Record<WeatherCondition, { name: string; icon: LucideIcon; nightIcon?: LucideIcon }> = {
  clear: { name: 'Clear', icon: Sun, nightIcon: Moon },
  partlyCloudy: { name: 'Partly cloudy', icon: CloudSun, nightIcon: CloudMoon },
  cloudy: { name: 'Cloudy', icon: Cloud },
  rain: { name: 'Rain', icon: CloudRain },
  thunderstorm: { name: 'Thunderstorm', icon: CloudLightning },
  fog: { name: 'Fog', icon: CloudFog },
  haze: { name: 'Haze', icon: Haze },
};

export interface WeatherDescription {
  icon: LucideIcon;
  /** "84°F · Partly cloudy". */
  label: string;
  /** "Wind E 14 mph, gusts 23 mph". */
  windText?: string;
  accessibilityLabel: string;
}

function getConditionIcon(condition: WeatherCondition | undefined, nowMs: number): LucideIcon {
  if (!condition) return Thermometer;
  const { icon, nightIcon = icon } = CONDITIONS[condition];
  const localTime = convertToLocalDateTime(nowMs, HOME_AIRPORT.tz).slice(11);
  return localTime >= SUNRISE_TIME && localTime < SUNSET_TIME ? icon : nightIcon;
}

function formatWind(observation: WeatherObservation, useMetricUnits: boolean): string | undefined {
  const { windSpeedMs, windGustMs, windDirectionDeg } = observation;
  if (windSpeedMs === undefined) return undefined;
  if (windSpeedMs === 0) return 'No wind';
  const direction =
    windDirectionDeg === undefined
      ? ''
      : `${COMPASS_POINTS[Math.round(windDirectionDeg / 45) % COMPASS_POINTS.length]} `;
  const gusts = windGustMs ? `, gusts ${formatMeasurement(convertSpeed(windGustMs, useMetricUnits))}` : '';
  return `Wind ${direction}${formatMeasurement(convertSpeed(windSpeedMs, useMetricUnits))}${gusts}`;
}

/** Returns null when `observation` is missing, too old to be current, or has no temperature and no condition. */
export function describeWeather(
  observation: WeatherObservation | null | undefined,
  { nowMs, useMetricUnits }: { nowMs: number; useMetricUnits: boolean },
): WeatherDescription | null {
  if (!observation || nowMs - Date.parse(observation.observedAt) > OBSERVATION_MAX_AGE_MS) return null;
  const { condition, temperatureC } = observation;
  const labelParts = [
    temperatureC !== undefined && formatTemperature(temperatureC, useMetricUnits),
    condition && CONDITIONS[condition].name,
  ].filter(Boolean);
  if (labelParts.length === 0) return null;
  return {
    icon: getConditionIcon(condition, nowMs),
    label: labelParts.join(' · '),
    windText: formatWind(observation, useMetricUnits),
    accessibilityLabel: `Weather in ${HOME_AIRPORT.city}: ${labelParts.join(', ')}`,
  };
}
