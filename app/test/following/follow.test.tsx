import { act, screen } from '@testing-library/react-native';

import { buildFlight } from '../../../domain/test/builders';
import { ApiError } from '../../src/api/api-error';
import { setFlightFollowed } from '../../src/database/follow-repository';
import { SERVER_ERROR } from '../fakes/fake-api-client';
import { openFirstFlight, renderBoard } from '../flights/board-actions';
import { advanceTime, openTab, pressElement, renderApp, setAppState } from '../render-app';
import { createPermittedDevice } from './saved-flights';

const FLIGHT_ID = 'AA943-MIA-STT-2027-01-10';
const SUBSCRIPTION = {
  flightNumber: 'AA943',
  originCode: 'MIA',
  destinationCode: 'STT',
  departureDate: '2027-01-10',
  pushToken: 'ExponentPushToken[test]',
  use24h: false,
};

async function renderDetail() {
  const app = await renderBoard([buildFlight()]);
  await openFirstFlight();
  return { ...app, ...app.apiClient.subscriptions, notifications: app.services.notifications };
}

async function toggleFollow() {
  await pressElement('Follow this flight');
  await advanceTime(50);
  await advanceTime(50);
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(50);
  await advanceTime(50);
}

afterEach(() => jest.restoreAllMocks());

it('does not prompt at launch, even with a followed flight', async () => {
  const { services } = await renderApp({
    seedDatabase: (database) => setFlightFollowed(database, FLIGHT_ID, true),
  });

  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

it('requests the permission and subscribes once when the switch is turned on', async () => {
  const { putSubscription, notifications } = await renderDetail();

  await toggleFollow();

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(putSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
});

it('puts the followed flight on Home', async () => {
  await renderDetail();

  await toggleFollow();
  await openTab('Home');

  expect(screen.getByText('Following · AA 943')).toBeOnTheScreen();
});

it('unsubscribes after a subscription that was still in progress', async () => {
  const { putSubscription, deleteSubscription } = await renderDetail();
  putSubscription.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  await toggleFollow();

  await toggleFollow();
  await advanceTime(3000);

  expect(deleteSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
});

it('unsubscribes after a subscription whose response was lost', async () => {
  const { putSubscription, deleteSubscription } = await renderDetail();
  putSubscription.mockRejectedValue(new ApiError('timeout', 'PUT /subscriptions timed out'));
  await toggleFollow();

  await toggleFollow();

  expect(deleteSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
});

it('shows progress until the server has answered', async () => {
  const { putSubscription } = await renderDetail();
  putSubscription.mockReturnValue(new Promise(() => {}));

  await toggleFollow();

  expect(screen.getByText('Turning on alerts…')).toBeOnTheScreen();
});

it('repeats a failed deletion on return to the foreground', async () => {
  const { deleteSubscription } = await renderDetail();
  await toggleFollow();
  deleteSubscription.mockRejectedValueOnce(SERVER_ERROR);
  await toggleFollow();

  await returnToForeground();

  expect(deleteSubscription).toHaveBeenCalledTimes(2);
});

it('waits while offline, and subscribes on reconnect', async () => {
  const { putSubscription, setOnline } = await renderDetail();
  await setOnline(false);
  await toggleFollow();
  expect(screen.getByText('Alerts will start when you’re back online.')).toBeOnTheScreen();

  await setOnline(true);

  expect(putSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
});

it('shows a failure until Retry succeeds', async () => {
  const { putSubscription } = await renderDetail();
  putSubscription.mockRejectedValueOnce(SERVER_ERROR);
  await toggleFollow();
  expect(screen.getByText('Couldn’t turn on alerts.')).toBeOnTheScreen();

  await pressElement('Retry');

  expect(putSubscription).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Couldn’t turn on alerts.')).toBeNull();
});

it('shows a failure when the push token cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { notifications } = await renderDetail();
  notifications.getPushToken.mockRejectedValue(new Error('ERR_NOTIFICATIONS_SERVER_ERROR'));

  await toggleFollow();

  expect(screen.getByText('Couldn’t turn on alerts.')).toBeOnTheScreen();
});

it('says that the limit is reached', async () => {
  const { putSubscription } = await renderDetail();
  putSubscription.mockRejectedValue(
    new ApiError('invalidRequest', 'Cap exceeded (status=409)', 'subscription_limit'),
  );

  await toggleFollow();

  expect(screen.getByText(/Alert limit reached/)).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  async function renderDeniedFollow() {
    const app = await renderDetail();
    app.notifications.getPermission.mockResolvedValue('denied');
    await returnToForeground();
    await toggleFollow();
    return app;
  }

  it('says so and opens the system settings', async () => {
    const { services } = await renderDeniedFollow();
    expect(screen.getByText('Notifications are off, so you won’t get alerts.')).toBeOnTheScreen();

    await pressElement('Settings');

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('subscribes once the user returns with the permission', async () => {
    const { notifications, putSubscription } = await renderDeniedFollow();
    notifications.getPermission.mockResolvedValue('granted');

    await returnToForeground();

    expect(putSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
  });
});

describe('with an accepted subscription', () => {
  async function renderSubscribedApp() {
    const app = await renderApp({
      device: await createPermittedDevice(),
      seedDatabase: (database) => setFlightFollowed(database, FLIGHT_ID, true),
    });
    app.apiClient.subscriptions.putSubscription.mockClear();
    return { ...app, ...app.apiClient.subscriptions };
  }

  it('sends it again at launch', async () => {
    const { putSubscription, restartApp } = await renderSubscribedApp();

    await restartApp();

    expect(putSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
  });

  it('sends nothing on return to the foreground', async () => {
    const { putSubscription } = await renderSubscribedApp();

    await returnToForeground();

    expect(putSubscription).not.toHaveBeenCalled();
  });

  it('moves it to a new push token', async () => {
    const { putSubscription, deleteSubscription, services } = await renderSubscribedApp();
    services.notifications.getPushToken.mockResolvedValue('ExponentPushToken[new]');

    await act(async () => services.notifications.subscribeToPushTokenChanges.mock.lastCall?.[0]());
    await advanceTime(50);

    expect(deleteSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
    expect(putSubscription.mock.calls).toEqual([[{ ...SUBSCRIPTION, pushToken: 'ExponentPushToken[new]' }]]);
  });

  it('sends a new clock format', async () => {
    const { putSubscription, services } = await renderSubscribedApp();
    const { locale } = services;
    locale.getDeviceLocale.mockReturnValue({ ...locale.getDeviceLocale(), uses24hClock: true });

    await returnToForeground();

    expect(putSubscription.mock.calls).toEqual([[{ ...SUBSCRIPTION, use24h: true }]]);
  });

  it('deletes it once the flight has expired', async () => {
    const { deleteSubscription } = await renderSubscribedApp();
    jest.setSystemTime(Date.parse('2027-01-13T00:00:00Z'));

    await returnToForeground();

    expect(deleteSubscription.mock.calls).toEqual([[SUBSCRIPTION]]);
  });
});
