import { convertToLocalDate, MINUTE_MS } from '@airport/domain/time';
import { type Clock, formatInstant } from '@airport/server/clock';
import type { Providers } from '@airport/server/providers/provider-types';

import { createFakePushProvider } from './fake-push-provider';
import { createSampleFares } from './sample-fares';
import { createSampleSchedule } from './sample-flights/sample-schedule';
import { sampleHotels } from './sample-hotels';
import sampleRates from './sample-rates.json';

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
    rates: {
      name: 'sample-rates',
      dailyQuota: UNLIMITED_COUNT,
      fetchRates: async () => ({ rates: sampleRates, rateDate: convertToLocalDate(clock.getNowMs(), 'UTC') }),
    },
    observations: {
      name: 'sample-observations',
      dailyQuota: UNLIMITED_COUNT,
      fetchObservation: async () => ({
        observedAt: formatInstant(clock.getNowMs() - 19 * MINUTE_MS),
        condition: 'partlyCloudy',
        temperatureC: 29,
        windSpeedMs: 6.2,
        windDirectionDeg: 90,
      }),
    },
    warnings: { name: 'sample-warnings', dailyQuota: UNLIMITED_COUNT, fetchWarnings: async () => [] },
    hotels: { name: 'sample-hotels', dailyQuota: UNLIMITED_COUNT, ...sampleHotels },
    fares: { name: 'sample-fares', dailyQuota: UNLIMITED_COUNT, ...createSampleFares(clock) },
    push: createFakePushProvider(),
  };
}
