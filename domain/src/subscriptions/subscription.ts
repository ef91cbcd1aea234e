import type { FlightKey } from '../flights';

/** The body of `PUT` and `DELETE /subscriptions`. */
export interface Subscription extends FlightKey {
  pushToken: string;
  use24h: boolean;
}

/** The `data` of a flight notification, from the server or from a reminder. */
export interface FlightNotificationData {
  flightId: string;
}

/** The Android channel that the app creates and the server addresses. */
export const FLIGHT_CHANNEL_ID = 'flights';

/** The `error.code` of the 409 response to a subscription beyond a cap. */
export const SUBSCRIPTION_LIMIT_CODE = 'subscription_limit';
