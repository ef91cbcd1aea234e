import { FLIGHT_CHANNEL_ID, type FlightNotificationData } from '@airport/domain/subscriptions';
import * as Notifications from 'expo-notifications';

import type { NotificationService, Reminder } from '../platform-services';
import { convertPermission } from './convert-permission';

/** Android shows the permission prompt, and any notification, only once a channel exists. iOS ignores this. */
async function createFlightChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(FLIGHT_CHANNEL_ID, {
    name: 'Flight updates and reminders',
    importance: Notifications.AndroidImportance.HIGH,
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

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createFlightChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async getPushToken() {
      await createFlightChannel();
      return (await Notifications.getExpoPushTokenAsync()).data;
    },

    subscribeToPushTokenChanges(listener) {
      // Reading the token also emits it, so a listener that reads the token would loop without this comparison.
      let lastToken: unknown;
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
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
