import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  convertToLocalDate,
  convertToLocalDateTime,
  DAY_MS,
  formatClockTime,
  formatDate,
  getRelativeDayName,
  getTimeZoneAbbreviation,
} from '@airport/domain/time';
import type { WeatherWarning } from '@airport/domain/weather';

import type { KnownWeather } from '../../api/use-weather-query';
import type { Tone } from '../../theme/colors';

/** How long after its last confirmation a warning without `endsAt` remains active. */
const OPEN_ENDED_WARNING_MAX_AGE_MS = DAY_MS;

export function selectActiveWarnings(report: KnownWeather['warningReport'], nowMs: number): WeatherWarning[] {
  if (!report) return [];
  const defaultEndMs = Date.parse(report.fetchedAt) + OPEN_ENDED_WARNING_MAX_AGE_MS;
  return report.warnings.filter(({ endsAt }) => nowMs < (endsAt ? Date.parse(endsAt) : defaultEndMs));
}

export function getWarningTone({ severity }: WeatherWarning): Tone {
  return severity === 'extreme' || severity === 'severe' ? 'danger' : 'warning';
}

/** Returns "Until 8:00 PM AST today", preceded by the start while that is in the future. */
export function formatWarningPeriod(
  { startsAt, endsAt }: WeatherWarning,
  { nowMs, use24h }: { nowMs: number; use24h: boolean },
): string {
  const { tz } = HOME_AIRPORT;

  function formatInstant(instant: string): string {
    const epochMs = Date.parse(instant);
    const localDate = convertToLocalDate(epochMs, tz);
    const dayName = getRelativeDayName(localDate, convertToLocalDate(nowMs, tz))?.toLowerCase();
    const time = formatClockTime(convertToLocalDateTime(epochMs, tz), use24h);
    return `${time} ${getTimeZoneAbbreviation(tz, epochMs)} ${dayName ?? formatDate(localDate)}`;
  }

  const endText = endsAt ? formatInstant(endsAt) : 'further notice';
  return startsAt && Date.parse(startsAt) > nowMs
    ? `From ${formatInstant(startsAt)} until ${endText}`
    : `Until ${endText}`;
}
