import { HOME_AIRPORT } from '@airport/domain/airports';
import type { ReactElement } from 'react';

import { IconBadge } from '../icon-badge';
import { ListRow } from '../list-row';
import { useCurrentWeather } from './use-current-weather';

/** A row for a `RowGroup`. It is empty when `useCurrentWeather` returns null. */
export function WeatherRow(): ReactElement | null {
  const weather = useCurrentWeather();
  if (!weather) return null;
  return (
    <ListRow
      accessible
      aria-label={[weather.accessibilityLabel, weather.windText].filter(Boolean).join('. ')}
      leading={<IconBadge icon={weather.icon} />}
      title={weather.label}
      subtitle={[`${HOME_AIRPORT.city} now`, weather.windText].filter(Boolean).join(' · ')}
    />
  );
}
