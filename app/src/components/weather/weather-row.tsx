import { HOME_AIRPORT } from '@airport/domain/airports';
import type { ReactElement } from 'react';

import { RowGroup } from '../card';
import { IconBadge } from '../icon-badge';
import { ListRow } from '../list-row';
import { useCurrentWeather } from './use-current-weather';

/** Includes its own card, so that no divider or gap remains while there is no recent observation. */
export function WeatherRow(): ReactElement | null {
  const weather = useCurrentWeather();
  if (!weather) return null;
  return (
    <RowGroup>
      <ListRow
        accessible
        aria-label={[weather.accessibilityLabel, weather.windText].filter(Boolean).join('. ')}
        leading={<IconBadge icon={weather.icon} />}
        title={weather.label}
        subtitle={[`${HOME_AIRPORT.city} now`, weather.windText].filter(Boolean).join(' · ')}
      />
    </RowGroup>
  );
}
