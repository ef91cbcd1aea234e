import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../src/app';
import type { Database } from '../src/database/open-database';
import { openDatabase } from '../src/database/open-database';
import type { PlatformComponents } from '../src/platform/platform-components';
import { createFakeApiClient } from './fakes/fake-api-client';
import { createFakeDevice, type FakeDevice } from './fakes/fake-device';
import { FAKE_PLATFORM_COMPONENTS } from './fakes/fake-platform-components';

/** 1:12 PM in St. Thomas. */
export const DEFAULT_NOW = '2027-01-10T17:12:00Z';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

interface RenderAppOptions {
  now?: string;
  apiClient?: ReturnType<typeof createFakeApiClient>;
  device?: FakeDevice;
  components?: Partial<PlatformComponents>;
  /** Writes rows before the app starts. */
  seedDatabase?: (database: Database) => void;
}

afterEach(async () => {
  if (appStateListeners.size > 0) await setAppState('active');
  jest.useRealTimers();
});

/** Advances the fake clock, running timers and the promises that they resolve. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Presses the visible element with this text or accessibility label, and lets its effects finish. */
export async function pressElement(name: string | RegExp) {
  fireEvent.press(screen.queryByLabelText(name) ?? (await screen.findByText(name)));
  await advanceTime(50);
}

export async function openTab(title: 'Home' | 'Flights' | 'Trips' | 'Tools' | 'Explore') {
  await pressElement(`${title} tab`);
}

/** Confirms `value` (`YYYY-MM-DD` or `HH:mm`) in the open date or time picker. */
export async function confirmPicker(value: string) {
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value);
  await advanceTime(50);
}

/** Starts the whole app on Home, with fake timers, a fake API and a fake phone. */
export async function renderApp(options: RenderAppOptions = {}) {
  const device = options.device ?? (await createFakeDevice());
  const apiClient = options.apiClient ?? createFakeApiClient();
  const components = { ...FAKE_PLATFORM_COMPONENTS, ...options.components };
  jest.useFakeTimers({ now: Date.parse(options.now ?? DEFAULT_NOW) });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  options.seedDatabase?.(await openDatabase(device.services.sqlite));

  async function startApp() {
    render(<App apiClient={apiClient} platformServices={device.services} platformComponents={components} />);
    await advanceTime(50);
    await advanceTime(50);
    await advanceTime(50);
  }

  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  async function setOnline(isOnline: boolean) {
    await act(async () => device.setOnline(isOnline));
    await advanceTime(50);
  }

  await startApp();
  return { apiClient, device, services: device.services, restartApp, setOnline };
}
