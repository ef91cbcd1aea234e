import { MINUTE_MS } from '@airport/domain/time';
import type { WeatherWarning } from '@airport/domain/weather';
import { screen } from '@testing-library/react-native';

import { buildFlight } from '../../../domain/test/builders';
import { createFakeApiClient, SERVER_ERROR } from '../fakes/fake-api-client';
import { openFirstFlight } from '../flights/board-actions';
import { advanceTime, DEFAULT_NOW, openTab, pressElement, renderApp } from '../render-app';

const WARNING: WeatherWarning = {
  id: '1',
  event: 'Tropical Storm Warning',
  severity: 'severe',
  description: 'Winds of 50 mph are expected.',
  instruction: 'Stay indoors.',
  endsAt: '2027-01-10T17:42:00Z',
};

const WEATHER = {
  observation: { observedAt: '2027-01-10T16:53:00Z', condition: 'rain', temperatureC: 26, windSpeedMs: 6.2 },
  warnings: [WARNING],
  fetchedAt: DEFAULT_NOW,
};

async function renderWeather() {
  const apiClient = createFakeApiClient({ flights: [buildFlight()] });
  const { getWeather } = apiClient.travel;
  getWeather.mockResolvedValue(WEATHER);
  return { ...(await renderApp({ apiClient })), getWeather };
}

it('shows the conditions on Home', async () => {
  await renderWeather();

  expect(screen.getByText('79°F · Rain')).toBeOnTheScreen();
});

it('shows the wind on Flight Detail', async () => {
  await renderWeather();
  await openTab('Flights');

  await openFirstFlight();

  expect(screen.getByText('St. Thomas now · Wind 14 mph')).toBeOnTheScreen();
});

it('opens the full text from the banner', async () => {
  await renderWeather();

  await pressElement('Tropical Storm Warning');

  expect(screen.getByText('Winds of 50 mph are expected.')).toBeOnTheScreen();
  expect(screen.getByText('Stay indoors.')).toBeOnTheScreen();
});

it('shows no toast when the request fails', async () => {
  const { getWeather } = await renderWeather();
  getWeather.mockRejectedValue(SERVER_ERROR);

  await advanceTime(6 * MINUTE_MS);

  expect(getWeather).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Retry')).toBeNull();
});

it('keeps a warning when the server cannot read the warnings', async () => {
  const { getWeather, restartApp } = await renderWeather();
  getWeather.mockResolvedValue({ ...WEATHER, warnings: null });

  await restartApp();

  expect(screen.getByText('Tropical Storm Warning')).toBeOnTheScreen();
});

it('drops a cached warning once it has ended', async () => {
  const { setOnline } = await renderWeather();
  await setOnline(false);
  expect(screen.getByText('Tropical Storm Warning')).toBeOnTheScreen();

  await advanceTime(31 * MINUTE_MS);

  expect(screen.queryByText('Tropical Storm Warning')).toBeNull();
});

it('says that a warning has ended when the server lists none', async () => {
  const { getWeather } = await renderWeather();
  await pressElement('Tropical Storm Warning');
  getWeather.mockResolvedValue({ ...WEATHER, warnings: [] });

  await advanceTime(6 * MINUTE_MS);

  expect(screen.getByText('The warning has ended')).toBeOnTheScreen();
});

it('does not report "no warnings" while the warnings cannot be read', async () => {
  const { getWeather } = await renderWeather();
  await pressElement('Tropical Storm Warning');
  getWeather.mockResolvedValue({ ...WEATHER, warnings: null });

  await advanceTime(31 * MINUTE_MS);

  expect(screen.getByText('Couldn’t check for warnings')).toBeOnTheScreen();
});
