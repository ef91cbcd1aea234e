import { findBoardLeg, type FlightKey, usesHomeAirport } from '@airport/domain/flights';
import { type Subscription, SUBSCRIPTION_LIMIT_CODE } from '@airport/domain/subscriptions';

import type { Caller } from '../cache/cache-types';
import { HttpError } from '../errors';
import { deleteSubscription, isFlightWatched, saveSubscription } from '../notifications/subscription-store';
import { getExpiryMs, isFlightDistant } from '../notifications/watch-schedule';
import type { BoardService } from './board-service';
import type { ServiceContext } from './service-context';

const MAX_SUBSCRIPTIONS_PER_TOKEN = 50;
/** More than the airport's daily flights. They cost little, because the board covers their day of travel. */
const MAX_HOME_FLIGHTS_PER_DAY = 300;

export interface SubscriptionService {
  /** Rejects with a 409 error beyond a cap. A flight that ended over a day ago is accepted and not stored. */
  putSubscription(subscription: Subscription, caller: Caller): Promise<void>;
  deleteSubscription(pushToken: string, flightKey: FlightKey): Promise<void>;
}

export function createSubscriptionService(
  { database, settings, clock }: ServiceContext,
  boardService: BoardService,
): SubscriptionService {
  async function isOnBoard(flightKey: FlightKey): Promise<boolean> {
    if (!usesHomeAirport(flightKey) || isFlightDistant(flightKey, clock.getNowMs())) return false;
    const board = boardService.peekBoard() ?? (await boardService.getBoard().catch(() => undefined))?.value;
    return findBoardLeg(board?.flights ?? [], flightKey) !== undefined;
  }

  /** The cap is per departure date, so flights that are months ahead cannot exclude today's. */
  function getDailyFlightLimit(flightKey: FlightKey): number {
    return usesHomeAirport(flightKey) ? MAX_HOME_FLIGHTS_PER_DAY : settings.offBoardFlightsPerDay;
  }

  async function putSubscription(subscription: Subscription, caller: Caller): Promise<void> {
    if (getExpiryMs(subscription) <= clock.getNowMs()) return;
    const needsLookups = !(await isOnBoard(subscription));
    if (needsLookups && !(await isFlightWatched(database, subscription))) await caller.countCacheMiss?.();
    const flightLimit = needsLookups ? getDailyFlightLimit(subscription) : Infinity;

    await saveSubscription(database, subscription, clock.getNowMs(), (usage) => {
      if (usage.tokenSubscriptionCount >= MAX_SUBSCRIPTIONS_PER_TOKEN) {
        const message = `Too many subscriptions for this push token (limit=${MAX_SUBSCRIPTIONS_PER_TOKEN})`;
        throw new HttpError(409, SUBSCRIPTION_LIMIT_CODE, message);
      }
      if (usage.competingFlightCount >= flightLimit) {
        const message = `Too many subscribed flights (departureDate=${subscription.departureDate}, limit=${flightLimit})`;
        throw new HttpError(409, SUBSCRIPTION_LIMIT_CODE, message);
      }
    });
  }

  return {
    putSubscription,
    deleteSubscription: (pushToken, flightKey) => deleteSubscription(database, pushToken, flightKey),
  };
}
