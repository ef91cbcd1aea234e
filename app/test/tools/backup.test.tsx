import { screen } from '@testing-library/react-native';

import { getUserData } from '../../src/database/backup-repository';
import { type Database, openDatabase } from '../../src/database/open-database';
import { saveTrip } from '../../src/database/trip-repository';
import { createPermittedDevice, FUTURE_SEGMENT, insertTrip } from '../following/saved-flights';
import { advanceTime, openTab, pressElement } from '../render-app';
import backupV1 from './backup-v1.json';
import { renderTool } from './tool-actions';

function saveWinterTrip(database: Database) {
  saveTrip(database, 'winter', { name: 'Winter', startDate: '2027-02-01', endDate: '2027-02-07' });
}

/** Opens Settings on a phone that has the trip "Winter", and whose file picker returns `fileText`. */
async function renderSettings(
  fileText = JSON.stringify(backupV1),
  options?: Parameters<typeof renderTool>[1],
) {
  const app = await renderTool('Settings', { seedDatabase: saveWinterTrip, ...options });
  app.services.sharing.pickFile.mockResolvedValue({
    sizeBytes: fileText.length,
    readText: async () => fileText,
  });
  const database = await openDatabase(app.services.sqlite);
  return { ...app, getTripNames: () => getUserData(database).trips.map((trip) => trip.name) };
}

it('shares one dated file on a double tap', async () => {
  const { services } = await renderSettings();

  await pressElement('Export a backup');
  await pressElement('Export a backup');

  expect(services.sharing.shareFile.mock.calls).toEqual([
    [
      {
        fileName: 'stt-airport-backup-2027-01-10.json',
        mimeType: 'application/json',
        contents: expect.stringContaining('"name": "Winter"'),
      },
    ],
  ]);
});

it('reports data that a restore would reject, and shares no file', async () => {
  const { services, device } = await renderSettings();
  device.sqlDatabase.run(`update trips set end_date = '2027-01-01'`);

  await pressElement('Export a backup');

  expect(services.dialogs.showAlert.mock.lastCall[1]).toContain('“endDate” of trip number 1');
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

it('says what a restore will replace', async () => {
  const { services } = await renderSettings();

  await pressElement('Restore a backup');

  expect(services.dialogs.requestConfirmation.mock.lastCall[0].message.split('\n\n')).toEqual([
    'On this phone: 1\u00a0trip.',
    'In the backup from Jan 9, 2027: 1\u00a0trip, 1\u00a0packing list, 3\u00a0cities, 1\u00a0followed flight.',
    'Your settings are replaced too. This can’t be undone.',
  ]);
});

it('shows the restored data on the Tools tab without a restart', async () => {
  await renderSettings();

  await pressElement('Restore a backup');
  await openTab('Tools');

  expect(
    screen.getByLabelText('World clock, St. Thomas 13:12, London 17:12, São Paulo 14:12, Kathmandu 22:57'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Packing, 2 of 3, Beach week')).toBeOnTheScreen();
});

it('copies the database before it replaces the data', async () => {
  const { services, getTripNames } = await renderSettings();
  services.sqlite.copyDatabase.mockImplementation(getTripNames);

  await pressElement('Restore a backup');

  expect(services.sqlite.copyDatabase).toHaveLastReturnedWith(['Winter']);
  expect(getTripNames()).toEqual(['Summer']);
});

it('changes nothing when the user cancels', async () => {
  const { services, getTripNames } = await renderSettings();
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressElement('Restore a backup');

  expect(getTripNames()).toEqual(['Winter']);
});

it('changes nothing and names the cause when the file is rejected', async () => {
  const { services, getTripNames } = await renderSettings(JSON.stringify({ ...backupV1, version: 2 }));

  await pressElement('Restore a backup');

  expect(services.dialogs.showAlert.mock.lastCall[1]).toContain('from a newer version');
  expect(getTripNames()).toEqual(['Winter']);
});

it('rolls back when the last table cannot be written', async () => {
  const { services, device, getTripNames } = await renderSettings();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.sqlDatabase.run(
    `create trigger fail_insert before insert on followed_flights begin select raise(abort, 'disk full'); end`,
  );

  await pressElement('Restore a backup');

  expect(services.dialogs.showAlert.mock.lastCall[0]).toBe('Couldn’t save');
  expect(getTripNames()).toEqual(['Winter']);
});

describe('notifications after a restore', () => {
  /** Replaces a followed trip on AA 1391 with the fixture, which follows AA 943 and DL 1850. */
  async function restoreOverFollowedTrip() {
    const backup = { ...backupV1, settings: { areRemindersEnabled: true } };
    const app = await renderSettings(JSON.stringify(backup), {
      device: await createPermittedDevice(),
      seedDatabase: (database) => insertTrip(database, [FUTURE_SEGMENT], { isFollowed: true }),
    });
    app.apiClient.subscriptions.putSubscription.mockClear();
    await pressElement('Restore a backup');
    await advanceTime(50);
    await advanceTime(50);
    return app;
  }

  it('unsubscribes the replaced flights', async () => {
    const { apiClient } = await restoreOverFollowedTrip();

    expect(apiClient.subscriptions.deleteSubscription.mock.calls).toMatchObject([
      [{ flightNumber: 'AA1391' }],
    ]);
  });

  it('subscribes the restored flights', async () => {
    const { apiClient } = await restoreOverFollowedTrip();

    const flightNumbers = apiClient.subscriptions.putSubscription.mock.calls.map(
      ([body]) => body.flightNumber,
    );
    expect(flightNumbers.sort()).toEqual(['AA943', 'DL1850']);
  });

  it('schedules reminders for the restored flights only', async () => {
    const { services } = await restoreOverFollowedTrip();

    expect(services.notifications.replaceReminders.mock.lastCall[0]).toMatchObject([
      { id: 'check-in-AA943-MIA-STT-2027-06-01' },
    ]);
  });
});
