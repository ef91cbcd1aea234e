import type { Clock } from '@airport/server/clock';
import type { Providers } from '@airport/server/providers/provider-types';

import { createSampleSchedule } from './sample-flights/sample-schedule';

/** Never reached, and within PostgreSQL's integer range. */
export const UNLIMITED_COUNT = 2_000_000_000;

export function createFakeProviders(clock: Clock): Providers {
  const schedule = createSampleSchedule(clock);
  return {
    flights: {
      name: 'sample-flights',
      dailyQuota: UNLIMITED_COUNT,
      fetchBoard: async () => schedule.getBoard(),
      fetchLegs: async (flightNumber, departureDate) => schedule.getLegs(flightNumber, departureDate),
    },
    positions: {
      name: 'sample-positions',
      dailyQuota: UNLIMITED_COUNT,
      fetchPositions: async (callsigns) => schedule.getPositions(callsigns),
    },
  };
}
