import * as Notifications from 'expo-notifications';

import { createNotificationService } from './notification-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const FLIGHT_ID = 'AA943-MIA-STT-2027-01-10';
const REMINDER = {
  id: 'check-in',
  title: 'Title',
  body: 'Body',
  triggerAtMs: 1_800_000_000_000,
  flightId: FLIGHT_ID,
};

function buildResponse(data: object): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function buildPermission(
  granted: boolean,
  canAskAgain: boolean,
): Notifications.NotificationPermissionsStatus {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function emitDeviceToken(data: string): void {
  library.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data });
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('maps granted=%s and canAskAgain=%s to %s', async (granted, canAskAgain, expectedStatus) => {
  library.getPermissionsAsync.mockResolvedValue(buildPermission(granted, canAskAgain));

  expect(await createNotificationService().getPermission()).toBe(expectedStatus);
});

it('creates the Android channel before it prompts', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = library.setNotificationChannelAsync.mock.lastCall?.[0] === 'flights';
    return buildPermission(hasChannel, true);
  });

  expect(await createNotificationService().requestPermission()).toBe(true);
});

it('returns the Expo push token', async () => {
  library.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[test]' });

  expect(await createNotificationService().getPushToken()).toBe('ExponentPushToken[test]');
});

it('rejects a token request that does not settle', async () => {
  jest.useFakeTimers();
  library.getExpoPushTokenAsync.mockReturnValue(new Promise(() => {}));

  const outcome = createNotificationService().getPushToken().catch(String);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('Error: Push token request timed out after 15000 ms');
});

it('reports each device token once, across listeners', () => {
  const service = createNotificationService();
  const listener = jest.fn();
  service.subscribeToPushTokenChanges(listener);
  emitDeviceToken('first');

  service.subscribeToPushTokenChanges(listener);
  emitDeviceToken('first');
  emitDeviceToken('second');

  expect(listener).toHaveBeenCalledTimes(2);
});

it('schedules a reminder with a date trigger and its flight id', async () => {
  await createNotificationService().replaceReminders([REMINDER]);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'check-in',
    content: { title: 'Title', body: 'Body', sound: true, data: { flightId: FLIGHT_ID } },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'flights' },
  });
});

it('cancels the scheduled reminders for an empty list', async () => {
  await createNotificationService().replaceReminders([]);

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports and clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ flightId: FLIGHT_ID }));
  const listener = jest.fn();

  createNotificationService().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(FLIGHT_ID);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  [{ flightId: FLIGHT_ID }, [[FLIGHT_ID]]],
  [{ flightId: 943 }, []],
])('reports a later tap only if its flight id is a string (data=%j)', (data, expectedCalls) => {
  const listener = jest.fn();
  createNotificationService().subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
