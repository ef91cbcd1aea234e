import { screen } from '@testing-library/react-native';

import { advanceTime, pressElement, renderApp, setAppState } from '../render-app';
import { createDeviceWithPermission, getPlaceLabels, renderExplore } from './explore-actions';

const NEAREST_BEACH_LABEL = 'Magens Bay, Calm water and white sand, 1.4 mi';

it('reads no location outside Explore', async () => {
  const { services } = await renderApp({ device: await createDeviceWithPermission('granted') });

  expect(services.location.getCoordinates).not.toHaveBeenCalled();
});

it('does not prompt until the user asks for distances', async () => {
  const { services } = await renderExplore();

  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('lists the nearest place first once the user grants the permission', async () => {
  await renderExplore();

  await pressElement('Use location');
  await advanceTime(50);

  expect(getPlaceLabels()[0]).toBe(NEAREST_BEACH_LABEL);
});

it('shows distances offline, in the units of the settings', async () => {
  const device = await createDeviceWithPermission('granted', {
    isOnline: false,
    locale: { usesMetricUnits: true },
  });

  await renderExplore({ device });

  expect(getPlaceLabels()[0]).toBe('Magens Bay, Calm water and white sand, 2.3 km');
});

it('offers the system settings after a denial', async () => {
  const { services } = await renderExplore({ device: await createDeviceWithPermission('denied') });

  await pressElement('Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('shows distances on return from granting the permission in the system settings', async () => {
  const { services } = await renderExplore({ device: await createDeviceWithPermission('denied') });
  await setAppState('background');
  services.location.getPermission.mockResolvedValue('granted');

  await setAppState('active');
  await advanceTime(50);
  await advanceTime(50);

  expect(getPlaceLabels()[0]).toBe(NEAREST_BEACH_LABEL);
});

it('reports a missing fix after 15 seconds', async () => {
  const device = await createDeviceWithPermission('granted');
  device.services.location.getCoordinates.mockReturnValue(new Promise(() => {}));
  await renderExplore({ device });

  await advanceTime(15_050);

  expect(screen.getByText('Couldn’t find you. Is location on?')).toBeOnTheScreen();
});

it('shows distances when Retry gets a fix', async () => {
  const device = await createDeviceWithPermission('granted');
  device.services.location.getCoordinates.mockRejectedValueOnce(new Error('Location services are off'));
  await renderExplore({ device });

  await pressElement('Retry');

  expect(getPlaceLabels()[0]).toBe(NEAREST_BEACH_LABEL);
});

it('measures from the airport when the device is far from the island', async () => {
  const device = await createDeviceWithPermission('granted');
  device.services.location.getCoordinates.mockResolvedValue({ lat: 25.79, lon: -80.29 });

  await renderExplore({ device });

  expect(screen.getByText(/distances are from the airport/)).toBeOnTheScreen();
  expect(getPlaceLabels()[0]).toBe('Brewers Bay, Shade trees by the university, 0.6 mi');
});
