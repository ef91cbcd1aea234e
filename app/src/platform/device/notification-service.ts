import { FLIGHT_CHANNEL_ID, type FlightNotificationData } from '@airport/domain/subscriptions';
import * as Notifications from 'expo-notifications';

import type { NotificationService, Reminder } from '../platform-services';
import { convertPermission } from './convert-permission';

const PUSH_TOKEN_TIMEOUT_MS = 15_000;

/** Android shows the permission prompt, and any notification, only once a channel exists. iOS ignores this. */
async function createFlightChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(FLIGHT_CHANNEL_ID, {
    name: 'Flight updates and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The library has no timeout, and iOS may never answer while it cannot reach its push service. */
function requestPushToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Push token request timed out after ${PUSH_TOKEN_TIMEOUT_MS} ms`)),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    void Notifications.getExpoPushTokenAsync()
      .then(({ data }) => resolve(data), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function scheduleReminder({ id, title, body, triggerAtMs, flightId }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { flightId } satisfies FlightNotificationData },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAtMs,
      channelId: FLIGHT_CHANNEL_ID,
    },
  });
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastDeviceToken: unknown;

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createFlightChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async getPushToken() {
      await createFlightChannel();
      return requestPushToken();
    },

    subscribeToPushTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        // Reading the token also emits it, so a listener that reads the token would loop without this comparison.
        if (data === lastDeviceToken) return;
        lastDeviceToken = data;
        listener();
      });
      return () => subscription.remove();
    },

    async replaceReminders(reminders) {
      await createFlightChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(reminders.map(scheduleReminder));
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const flightId = response?.notification.request.content.data?.flightId;
        if (typeof flightId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(flightId);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
