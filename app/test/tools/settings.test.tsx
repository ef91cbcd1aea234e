import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/fake-device';
import { openTab, pressElement } from '../render-app';
import { openTool, pickCurrency, renderTool } from './tool-actions';

it('defaults from the device', async () => {
  const locale = { currencyCode: 'GBP', uses24hClock: true, usesMetricUnits: true };

  await renderTool('Settings', { device: await createFakeDevice({ locale }) });

  expect(screen.getByText('GBP · British Pound')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: '24-hour' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Km, °C' })).toBeSelected();
});

it('applies 24-hour time to other screens after a restart', async () => {
  const { restartApp } = await renderTool('Settings');
  await pressElement('24-hour');

  await restartApp();
  await openTab('Tools');

  expect(screen.getByLabelText('World clock, St. Thomas 13:12')).toBeOnTheScreen();
});

it('changes the home currency', async () => {
  await renderTool('Settings');

  await pressElement('Home currency');
  await pickCurrency('denmark', 'Danish Krone');

  expect(screen.getByText('DKK · Danish Krone')).toBeOnTheScreen();
});

it('keeps reminders off after a restart', async () => {
  const { restartApp } = await renderTool('Settings');
  await pressElement('Flight reminders');

  await restartApp();
  await openTool('Settings');

  expect(screen.getByRole('switch', { name: /Flight reminders/ })).not.toBeChecked();
});

it('requests the notification permission that reminders need', async () => {
  const { services } = await renderTool('Settings');

  await pressElement('Turn on');

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Reminders need notifications.')).toBeNull();
});

it('opens the ad privacy choices where the region requires them', async () => {
  const device = await createFakeDevice();
  device.services.adConsent.arePrivacyOptionsRequired.mockResolvedValue(true);
  await renderTool('Settings', { device });

  await pressElement('Ad privacy choices');

  expect(device.services.adConsent.showPrivacyOptions).toHaveBeenCalledTimes(1);
});

it('links a credit to its source', async () => {
  const { services } = await renderTool('Settings');
  await pressElement('Data credits');

  await pressElement('OpenStreetMap');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
