import type { ServerDependencies } from '../dependencies';
import { type BoardService, createBoardService } from './board-service';
import { createFareService, type FareService } from './fare-service';
import { createHealthService, type HealthService } from './health-service';
import { createHotelService, type HotelService } from './hotel-service';
import { createLookupService, type LookupService } from './lookup-service';
import { createPositionService, type PositionService } from './position-service';
import { createRateService, type RateService } from './rate-service';
import { createServiceContext } from './service-context';
import { createSubscriptionService, type SubscriptionService } from './subscription-service';
import { createWeatherService, type WeatherService } from './weather-service';

/** Services know nothing of HTTP, so routes and background jobs share them and their cache. */
export interface Services {
  board: BoardService;
  lookup: LookupService;
  positions: PositionService;
  rates: RateService;
  weather: WeatherService;
  hotels: HotelService;
  fares: FareService;
  subscriptions: SubscriptionService;
  health: HealthService;
}

export function createServices(dependencies: ServerDependencies): Services {
  const context = createServiceContext(dependencies);
  const board = createBoardService(context);
  return {
    board,
    lookup: createLookupService(context, board),
    positions: createPositionService(context, board),
    rates: createRateService(context),
    weather: createWeatherService(context),
    hotels: createHotelService(context),
    fares: createFareService(context),
    subscriptions: createSubscriptionService(context, board),
    health: createHealthService(context),
  };
}
