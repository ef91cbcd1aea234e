import type { Subscription } from '@airport/domain/subscriptions';
import { z } from 'zod';

import type { SendRequest } from './http-client';

export interface SubscriptionsApi {
  putSubscription(subscription: Subscription): Promise<void>;
  deleteSubscription(subscription: Subscription): Promise<void>;
}

export function createSubscriptionsApi(sendRequest: SendRequest): SubscriptionsApi {
  return {
    putSubscription: (body) => sendRequest({ method: 'PUT', path: '/subscriptions', body, schema: z.void() }),
    deleteSubscription: (body) =>
      sendRequest({ method: 'DELETE', path: '/subscriptions', body, schema: z.void() }),
  };
}
