import { isFlightExpired, parseFlightId } from '@airport/domain/flights';
import { type Subscription, SUBSCRIPTION_LIMIT_CODE } from '@airport/domain/subscriptions';

import { isApiError } from '../api/api-error';
import { getNowMs } from '../api/server-clock';
import type { SubscriptionsApi } from '../api/subscriptions-api';
import type { Database } from '../database/open-database';
import type { SavedFlight } from '../database/saved-flight-repository';
import {
  deleteSentSubscription,
  listSentSubscriptions,
  saveSentSubscription,
  type StoredSubscription,
} from '../database/subscription-repository';
import type { NotificationService } from '../platform/platform-services';
import { getSubscriptionChanges } from './subscription-changes';

/** `rejected` means that the server does not accept this flight, so a retry cannot succeed. */
export type SubscriptionFailure = 'failed' | 'limitReached' | 'rejected';

export type FailuresByFlightId = Record<string, SubscriptionFailure | undefined>;

interface SynchronizerDependencies {
  database: Database;
  writeDatabase: (write: (database: Database) => void) => boolean;
  subscriptionsApi: SubscriptionsApi;
  notifications: NotificationService;
}

export interface SynchronizationInput {
  savedFlights: SavedFlight[];
  isPermitted: boolean;
  use24h: boolean;
}

interface SubscriptionSynchronizer {
  /** Never prompts for the permission. Calls must not overlap. */
  synchronize(input: SynchronizationInput): Promise<FailuresByFlightId>;
  clearPushToken(): void;
}

function convertToRequestBody({ flightId, pushToken, use24h }: StoredSubscription): Subscription {
  const key = parseFlightId(flightId);
  if (!key) throw new Error(`Flight id is malformed (flightId=${flightId})`);
  return { ...key, pushToken, use24h };
}

function classifyFailure(error: unknown): SubscriptionFailure {
  if (!isApiError(error, 'invalidRequest')) return 'failed';
  return error.code === SUBSCRIPTION_LIMIT_CODE ? 'limitReached' : 'rejected';
}

export function createSubscriptionSynchronizer(
  dependencies: SynchronizerDependencies,
): SubscriptionSynchronizer {
  const { database, writeDatabase, subscriptionsApi, notifications } = dependencies;
  // Reading the token is a network request, so it is read once per launch.
  let cachedPushToken: string | undefined;
  let shouldResend = true;

  async function readPushToken(): Promise<string | undefined> {
    try {
      cachedPushToken ??= await notifications.getPushToken();
    } catch (error) {
      console.warn('Push token request failed', error);
    }
    return cachedPushToken;
  }

  async function sendDeletion(subscription: StoredSubscription): Promise<void> {
    try {
      await subscriptionsApi.deleteSubscription(convertToRequestBody(subscription));
    } catch (error) {
      // The row remains, so the next synchronization repeats the request.
      if (classifyFailure(error) === 'failed') return;
    }
    writeDatabase((transaction) => deleteSentSubscription(transaction, subscription));
  }

  async function sendUpsert(subscription: StoredSubscription): Promise<SubscriptionFailure | undefined> {
    // Saved first: the server may accept a request whose response is lost, and must then receive the deletion.
    writeDatabase((transaction) => saveSentSubscription(transaction, subscription));
    try {
      await subscriptionsApi.putSubscription(convertToRequestBody(subscription));
      return undefined;
    } catch (error) {
      const failure = classifyFailure(error);
      // A refusal proves that the server does not hold the subscription, even if it once accepted it.
      if (failure !== 'failed')
        writeDatabase((transaction) => deleteSentSubscription(transaction, subscription));
      return failure;
    }
  }

  return {
    async synchronize({ savedFlights, isPermitted, use24h }) {
      const followedFlightIds = savedFlights
        .filter(({ isFollowed, key }) => isFollowed && !isFlightExpired(key, getNowMs()))
        .map(({ id }) => id);
      const pushToken = isPermitted && followedFlightIds.length > 0 ? await readPushToken() : undefined;
      const { deletions, upserts } = getSubscriptionChanges({
        followedFlightIds,
        sentSubscriptions: listSentSubscriptions(database),
        pushToken,
        use24h,
        shouldResend,
      });

      // Deletions go first, because they free capacity under the server's cap.
      for (const subscription of deletions) await sendDeletion(subscription);
      if (pushToken === undefined) {
        return isPermitted ? Object.fromEntries(followedFlightIds.map((id) => [id, 'failed'])) : {};
      }

      const failures: FailuresByFlightId = {};
      for (const subscription of upserts) failures[subscription.flightId] = await sendUpsert(subscription);
      shouldResend = Object.values(failures).includes('failed');
      return failures;
    },

    clearPushToken() {
      cachedPushToken = undefined;
    },
  };
}
