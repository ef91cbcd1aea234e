import type { ServerDependencies } from '../dependencies';
import { type BoardService, createBoardService } from './board-service';
import { createHealthService, type HealthService } from './health-service';
import { createLookupService, type LookupService } from './lookup-service';
import { createPositionService, type PositionService } from './position-service';
import { createServiceContext } from './service-context';

/** Services know nothing of HTTP, so routes and background jobs share them and their cache. */
export interface Services {
  board: BoardService;
  lookup: LookupService;
  positions: PositionService;
  health: HealthService;
}

export function createServices(dependencies: ServerDependencies): Services {
  const context = createServiceContext(dependencies);
  const board = createBoardService(context);
  return {
    board,
    lookup: createLookupService(context, board),
    positions: createPositionService(context, board),
    health: createHealthService(context),
  };
}
