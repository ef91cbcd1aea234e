import { act, fireEvent, screen } from '@testing-library/react-native';

import { synchronizeClock } from '../../src/api/server-clock';
import { saveSettings } from '../../src/database/settings-repository';
import type { Reminder } from '../../src/platform/platform-services';
import type { FakeDevice } from '../fakes/fake-device';
import { advanceTime, confirmPicker, openTab, pressElement, renderApp } from '../render-app';
import { createPermittedDevice, INBOUND_SEGMENT, insertTrip } from './saved-flights';

const NOW = '2027-01-05T17:00:00Z';
const ONWARD_SEGMENT = {
  number: 'AA10',
  from: 'LAX',
  to: 'JFK',
  depart: '2027-01-20T08:00',
  arrive: '2027-01-20T16:00',
};

async function renderTrip(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ now: NOW, seedDatabase: insertTrip, ...options });
  await openTab('Trips');
  await pressElement('Winter');
  return app;
}

async function renderFollowedTrip() {
  return renderTrip({
    device: await createPermittedDevice(),
    seedDatabase: (database) => insertTrip(database, [{}], { isFollowed: true }),
  });
}

async function pressAndSynchronize(name: string | RegExp) {
  await pressElement(name);
  await advanceTime(50);
  await advanceTime(50);
}

function getReminderTitles({ services }: FakeDevice): string[] {
  const [reminders] = services.notifications.replaceReminders.mock.lastCall as [Reminder[]];
  return reminders.map(({ title }) => title);
}

it('subscribes every flight of a followed trip, wherever it flies', async () => {
  const { apiClient } = await renderTrip({
    seedDatabase: (database) => insertTrip(database, [INBOUND_SEGMENT, ONWARD_SEGMENT]),
  });

  await pressAndSynchronize('Follow this trip');

  expect(apiClient.subscriptions.putSubscription.mock.calls.map(([body]) => body.flightNumber)).toEqual([
    'AA943',
    'AA10',
  ]);
});

it('schedules reminders without following the trip', async () => {
  const { device, apiClient } = await renderTrip();
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();

  await pressAndSynchronize('Reminders: Turn on');

  expect(getReminderTitles(device)).toEqual(['Check-in is open', 'Leave by 12:35 PM']);
  expect(apiClient.subscriptions.putSubscription).not.toHaveBeenCalled();
});

it('schedules reminders while offline', async () => {
  const { device } = await renderTrip({ device: await createPermittedDevice({ isOnline: false }) });

  expect(getReminderTitles(device)).toEqual(['Check-in is open', 'Leave by 12:35 PM']);
});

it('moves the reminder with the travel time', async () => {
  const { device } = await renderTrip({ device: await createPermittedDevice() });

  await pressAndSynchronize('Increase time to airport');

  expect(getReminderTitles(device)).toEqual(['Check-in is open', 'Leave by 12:20 PM']);
});

it('moves the reminder with an edited departure time', async () => {
  const { device } = await renderTrip({ device: await createPermittedDevice() });
  await pressElement('Edit AA 1391 to Miami');
  await pressElement(/^Departure time/);
  await confirmPicker('15:05');

  await pressAndSynchronize('Save');

  expect(getReminderTitles(device)).toEqual(['Check-in is open', 'Leave by 11:35 AM']);
});

it('schedules no reminder while they are off in Settings', async () => {
  const { device } = await renderTrip({
    device: await createPermittedDevice(),
    seedDatabase: (database) => {
      insertTrip(database);
      saveSettings(database, { areRemindersEnabled: false });
    },
  });

  expect(getReminderTitles(device)).toEqual([]);
  expect(screen.getByText('You turned them off')).toBeOnTheScreen();
});

it('removes the subscriptions and reminders of a deleted trip', async () => {
  const { device, apiClient } = await renderFollowedTrip();

  await pressElement('Edit trip');
  await pressAndSynchronize('Delete trip');

  expect(apiClient.subscriptions.deleteSubscription).toHaveBeenCalledTimes(1);
  expect(getReminderTitles(device)).toEqual([]);
});

it('asks before one flight’s switch stops following its whole trip', async () => {
  const { services } = await renderFollowedTrip();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await openTab('Home');
  fireEvent.press(screen.getByTestId('next-flight-card'));

  await pressAndSynchronize('Follow this flight');

  expect(services.dialogs.requestConfirmation.mock.lastCall?.[0].title).toBe('Stop following “Winter”?');
  expect(screen.getByRole('switch', { name: /Follow this flight/ })).toBeChecked();
});

describe('with a device clock that is an hour ahead', () => {
  async function receiveServerDate(date: string) {
    await act(async () => synchronizeClock(new Headers({ date })));
    await advanceTime(50);
  }

  afterEach(() => receiveServerDate(new Date().toUTCString()));

  it('moves the reminders an hour later on that clock', async () => {
    const { services } = await renderFollowedTrip();

    await receiveServerDate('Tue, 05 Jan 2027 16:00:00 GMT');

    expect(services.notifications.replaceReminders.mock.lastCall?.[0]).toMatchObject([
      { triggerAtMs: Date.parse('2027-01-09T21:05:00Z') },
      { title: 'Leave by 12:35 PM', triggerAtMs: Date.parse('2027-01-10T17:35:00Z') },
    ]);
  });
});
