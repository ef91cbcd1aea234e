import type { LinkingOptions } from '@react-navigation/native';

import type { RouteParams } from './route-types';

/** `sttairport://flights/AA943-MIA-STT-2027-01-10` opens that flight, with the board behind it. */
export const DEEP_LINKS: LinkingOptions<RouteParams> = {
  prefixes: ['sttairport://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          FlightsTab: {
            initialRouteName: 'Board',
            screens: { Board: 'flights', FlightDetail: 'flights/:flightId' },
          },
        },
      },
      Tracker: 'tracker/:flightId',
    },
  },
};
