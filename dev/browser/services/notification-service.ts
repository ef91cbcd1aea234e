import type { NotificationService } from '@airport/app/src/platform/platform-services';

import { createPermissionService } from './create-permission-service';

/** Delivers nothing: the dev server logs pushes, and reminders are kept in localStorage under "reminders". */
export const notificationService: NotificationService = {
  ...createPermissionService('notificationPermission', 'Allow this app to send you notifications?'),

  async getPushToken() {
    // One token per browser profile, so that parallel tests do not share a subscription cap.
    const pushToken = localStorage.getItem('pushToken') ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    localStorage.setItem('pushToken', pushToken);
    return pushToken;
  },

  replaceReminders: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  subscribeToPushTokenChanges: () => () => {},
  subscribeToTaps: () => () => {},
};
