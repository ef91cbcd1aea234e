import { HOME_AIRPORT } from '@airport/domain/airports';

import type { Clock } from '../../clock';
import { type AdapterOptions, createProviderClient } from '../provider-client';
import type { FlightProvider } from '../provider-types';
import { convertBoardRows } from './convert-board';
import { convertRowToLeg, getMovementDate } from './convert-row';
import { removeDuplicateLegs } from './remove-duplicate-legs';
import { boardResponseSchema, boardRowSchema, flightRowSchema, legsResponseSchema } from './response-schemas';

const PROVIDER_NAME = 'aerodatabox';

const BOARD_QUERY = {
  offsetMinutes: '-180',
  durationMinutes: '1440',
  direction: 'Both',
  withLeg: 'true',
  withCancelled: 'true',
  withCodeshared: 'true',
  withCargo: 'false',
  withPrivate: 'false',
};

export function createAeroDataBoxProvider(
  options: AdapterOptions & { apiKey: string; clock: Clock },
): FlightProvider {
  const client = createProviderClient(PROVIDER_NAME, options, { 'x-api-key': options.apiKey });

  return {
    name: PROVIDER_NAME,
    dailyQuota: options.dailyQuota,

    async fetchBoard() {
      const { arrivals, departures } = await client.requestJson({
        path: `/flights/airports/icao/${HOME_AIRPORT.icao}`,
        query: BOARD_QUERY,
        schema: boardResponseSchema,
      });
      // Both lists are validated as one, so that an invalid row is skipped even when it is alone in its list.
      const rows = client.parseRows(
        [
          ...(arrivals ?? []).map((row) => ({ arrivalRow: row })),
          ...(departures ?? []).map((row) => ({ departureRow: row })),
        ],
        boardRowSchema,
      );
      const nowMs = options.clock.getNowMs();
      const arrivalRows = rows.flatMap((row) => row.arrivalRow ?? []);
      const departureRows = rows.flatMap((row) => row.departureRow ?? []);
      return [
        ...convertBoardRows(arrivalRows, 'arr', nowMs),
        ...convertBoardRows(departureRows, 'dep', nowMs),
      ];
    },

    async fetchLegs(flightNumber, departureDate) {
      const rows = await client.requestJson({
        path: `/flights/number/${encodeURIComponent(flightNumber)}/${encodeURIComponent(departureDate)}`,
        // The default, `Both`, also returns the previous day's overnight flight.
        query: { dateLocalRole: 'Departure' },
        schema: legsResponseSchema,
      });
      const nowMs = options.clock.getNowMs();
      const legs = client
        .parseRows(rows, flightRowSchema)
        .map((row) => convertRowToLeg(row, getMovementDate(row.departure) ?? departureDate, nowMs));
      return removeDuplicateLegs(legs.filter((leg) => leg.departureDate === departureDate));
    },
  };
}
