import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { advanceTime, openTab, renderApp } from '../render-app';

export async function createDeviceWithPermission(
  status: 'granted' | 'denied',
  options?: Parameters<typeof createFakeDevice>[0],
): Promise<FakeDevice> {
  const device = await createFakeDevice(options);
  device.services.location.getPermission.mockResolvedValue(status);
  return device;
}

export async function renderExplore(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Explore');
  await advanceTime(50);
  return app;
}

export function getPlaceLabels(): string[] {
  return screen.queryAllByTestId('place-row').map((row) => String(row.props.accessibilityLabel));
}

export async function searchExplore(searchText: string) {
  fireEvent.changeText(screen.getByLabelText('Search places and tips'), searchText);
  await advanceTime(50);
}

export async function openPlace(name: string) {
  await searchExplore(name);
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}(,| \\()`)));
  await advanceTime(50);
}
