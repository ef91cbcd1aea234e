import { type Board, boardSchema } from '@airport/domain/flights';

import { type CacheEntry, type CacheQuery, createInternalCaller } from '../cache/cache-types';
import { formatInstant } from '../clock';
import { assignRotations, findPreviousRotation } from './assign-rotations';
import type { ServiceContext } from './service-context';

const BOARD_CALLER = createInternalCaller('board');

export interface BoardService {
  /** Spends the board's quota share, whoever calls it. */
  getBoard(): Promise<CacheEntry<Board>>;
  /** Returns the last board in memory, of any age, and never makes a request. */
  peekBoard(): Board | undefined;
}

export function createBoardService({
  cache,
  quotas,
  providers,
  settings,
  clock,
}: ServiceContext): BoardService {
  const query: CacheQuery<Board> = {
    key: 'board',
    schema: boardSchema,
    quota: quotas.flights,
    getTtlMs: () => settings.boardTtlMs,
    async fetchValue(previousBoard) {
      const flights = await providers.flights.fetchBoard();
      flights.sort((first, second) => Date.parse(first.scheduled) - Date.parse(second.scheduled));
      return {
        flights: assignRotations(flights, (flight) =>
          findPreviousRotation(flight, previousBoard?.flights ?? []),
        ),
        fetchedAt: formatInstant(clock.getNowMs()),
      };
    },
  };

  return {
    getBoard: () => cache.readEntry(query, BOARD_CALLER),
    peekBoard: () => cache.peekEntry(query)?.value,
  };
}
