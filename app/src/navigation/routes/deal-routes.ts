import type { FareSearch } from '@airport/domain/fares';

import { DealsScreen } from '../../features/deals/deals-screen';
import { NextFlightScreen } from '../../features/deals/next-flight-screen';
import { WeatherWarningsScreen } from '../../features/weather/weather-warnings-screen';
import type { RouteTable } from '../route-table';

export type DealRouteParams = {
  /** The parameters prefill the form. */
  Deals: Partial<FareSearch> | undefined;
  NextFlight: undefined;
  WeatherWarnings: undefined;
};

export const DEAL_ROUTES: RouteTable<DealRouteParams> = {
  Deals: { component: DealsScreen, level: 'tab', options: { title: 'Deals' } },
  NextFlight: { component: NextFlightScreen, level: 'tab', options: { title: 'Next Flight' } },
  WeatherWarnings: { component: WeatherWarningsScreen, level: 'tab', options: { title: 'Weather' } },
};
