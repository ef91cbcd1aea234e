import { useWeatherQuery } from '../../api/use-weather-query';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { describeWeather, type WeatherDescription } from './describe-weather';

/** Returns the conditions at the home airport in the user's units, or null without a recent observation. */
export function useCurrentWeather(): WeatherDescription | null {
  const { useMetricUnits } = useSettings();
  return describeWeather(useWeatherQuery().data?.observation, { nowMs: useNowMs(), useMetricUnits });
}
