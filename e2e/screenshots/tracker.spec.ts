import { expect, test } from '../harness/fixtures';

const AIRBORNE_PATH = '/tracker/AA943-MIA-STT-2027-01-10';

const FLIGHT_IDS_WITHOUT_POSITION = {
  'no-position': 'DL1930-JFK-STT-2027-01-10',
  'not-departed': 'WN1294-STT-MCO-2027-01-10',
  landed: 'DL1850-ATL-STT-2027-01-10',
};

test('choosing a flight', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('button', { name: 'Tracker' }).click();
  await expect(page.getByText('In the air to St. Thomas')).toBeVisible();
  await captureScreen('tracker-list');
  await page.getByLabel('Any flight number').fill('aa 2298');
  await page.getByRole('button', { name: 'Look up AA 2298' }).click();
  await expect(page.getByText('MIA to St. Thomas')).toBeVisible();
  await captureScreen('lookup-results');
});

test('live, then offline', async ({ page, openApp, goOffline, advanceClock, captureScreen }) => {
  await openApp('/tracker/UA1328-IAD-STT-2027-01-10');
  await expect(page.getByText(/^Live/)).toBeVisible();
  await captureScreen('tracker-approach');
  await openApp(AIRBORNE_PATH);
  await expect(page.getByText(/^Live/)).toBeVisible();
  await captureScreen('tracker-live', { includeNarrow: true });
  await advanceClock(6 * 60_000);
  await captureScreen('tracker-stale');
  await goOffline();
  await captureScreen('tracker-offline');
});

test('loading', async ({ page, openApp, stubApi, captureScreen }) => {
  stubApi('/positions', 'pending');
  await openApp(AIRBORNE_PATH);
  await expect(page.getByText('Finding the aircraft…')).toBeVisible();
  await captureScreen('tracker-loading');
});

test('map unavailable', async ({ page, openApp, captureScreen }) => {
  await page.route('**/map/land.json', (route) => route.abort());
  await openApp(AIRBORNE_PATH);
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await captureScreen('tracker-map-unavailable');
});

for (const [state, flightId] of Object.entries(FLIGHT_IDS_WITHOUT_POSITION)) {
  test(state, async ({ page, openApp, captureScreen }) => {
    await openApp(`/tracker/${flightId}`);
    await expect(page.getByText('No live position')).toBeVisible();
    await captureScreen(`tracker-${state}`);
  });
}
