import type { Board } from '@airport/domain/flights';

import { expect, test } from '../harness/fixtures';

const MINUTE_MS = 60_000;
const SERVER_ERROR = { status: 503, json: { error: { code: 'unavailable', message: 'Provider failed' } } };

const DETAIL_FLIGHT_IDS = {
  delayed: 'AA943-MIA-STT-2027-01-10',
  airborne: 'UA1328-IAD-STT-2027-01-10',
  landed: 'DL1850-ATL-STT-2027-01-10',
  scheduled: 'WN1294-STT-MCO-2027-01-10',
  boarding: 'DL1950-STT-ATL-2027-01-10',
  'departure-delayed': 'AA1186-STT-DFW-2027-01-10',
  cancelled: 'AA585-PHL-STT-2027-01-10',
  diverted: 'DO920-SDQ-STT-2027-01-10',
  'no-live-data': '9K8651-STX-STT-2027-01-10',
  'no-gate': 'DL1883-STT-JFK-2027-01-10',
  'late-inbound': 'AA1554-STT-MIA-2027-01-10',
};

test('board', async ({ page, openApp, captureScreen }) => {
  await openApp('/flights');
  await expect(page.getByText('Updated just now')).toBeVisible();
  await captureScreen('board-arrivals', { includeNarrow: true });
  await page.getByRole('tab', { name: 'Departures' }).click();
  await captureScreen('board-departures');
  await page.getByLabel('Flight number or city').fill('zurich');
  await captureScreen('board-no-match');
  await page.getByLabel('Flight number or city').fill('aa 9999');
  await captureScreen('board-lookup-offer');
  await page.getByRole('button', { name: 'Look up AA 9999' }).click();
  await expect(page.getByText('No flight that day')).toBeVisible();
  await captureScreen('lookup-empty');
});

test('board with long names and departures that have left', async ({
  page,
  openApp,
  stubApi,
  captureScreen,
}) => {
  stubApi<Board>('/flights', (board) => {
    const departures = board.flights.filter(({ direction }) => direction === 'dep');
    const statuses = ['landed', 'diverted', 'departed'] as const;
    const flights = departures
      .filter(({ status }) => status === 'departed')
      .slice(-statuses.length)
      .map((flight, index) => ({
        ...flight,
        status: statuses[index],
        otherCity: 'Santiago de los Caballeros',
      }));
    return { ...board, flights: [...flights, ...departures.filter(({ status }) => status === 'delayed')] };
  });
  await openApp('/flights');
  await page.getByRole('tab', { name: 'Departures' }).click();
  await expect(page.getByText('Diverted en route')).toBeVisible();
  await captureScreen('board-long-names', { includeNarrow: true });
});

test('board loading', async ({ openApp, stubApi, captureScreen }) => {
  stubApi('/flights', 'pending');
  await openApp('/flights');
  await captureScreen('board-loading');
});

test('board without flights', async ({ page, openApp, stubApi, captureScreen }) => {
  stubApi<Board>('/flights', (board) => ({ ...board, flights: [] }));
  await openApp('/flights');
  await expect(page.getByText('No arrivals right now')).toBeVisible();
  await captureScreen('board-empty');
});

test('board with old server data', async ({ page, openApp, stubApi, captureScreen }) => {
  stubApi<Board>('/flights', (board) => ({ ...board, fetchedAt: '2027-01-10T16:52:00Z' }));
  await openApp('/flights');
  await expect(page.getByText(/Times may have changed/)).toBeVisible();
  await captureScreen('board-old-data');
});

test('board offline', async ({ page, openApp, goOffline, goOnline, advanceClock, captureScreen }) => {
  await goOffline();
  await openApp('/flights');
  await captureScreen('board-offline-no-cache');
  await goOnline();
  await expect(page.getByText('Updated just now')).toBeVisible();
  await goOffline();
  await advanceClock(25 * MINUTE_MS);
  await captureScreen('board-offline');
});

test('board error', async ({ page, openApp, stubApi, advanceClock, captureScreen }) => {
  const removeStub = stubApi('/flights', SERVER_ERROR);
  await openApp('/flights');
  await expect(page.getByText('Couldn’t load flights')).toBeVisible();
  await captureScreen('board-error-no-cache');
  removeStub();
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await expect(page.getByText('Updated just now')).toBeVisible();
  stubApi('/flights', SERVER_ERROR);
  await advanceClock(3 * MINUTE_MS);
  await expect(page.getByText(/Can’t update/)).toBeVisible();
  await captureScreen('board-error');
});

for (const [state, flightId] of Object.entries(DETAIL_FLIGHT_IDS)) {
  test(`flight detail, ${state}`, async ({ page, openApp, captureScreen }) => {
    await openApp(`/flights/${flightId}`);
    await expect(page.getByRole('button', { name: 'Add to My Trips' })).toBeVisible();
    await captureScreen(`flight-${state}`, { includeNarrow: state === 'delayed' });
  });
}

test('flight detail, no longer in the feed', async ({
  page,
  openApp,
  stubApi,
  advanceClock,
  captureScreen,
}) => {
  await openApp(`/flights/${DETAIL_FLIGHT_IDS.scheduled}`);
  await expect(page.getByRole('button', { name: 'Track', exact: true })).toBeVisible();
  stubApi<Board>('/flights', (board) => ({ ...board, flights: [] }));
  stubApi<object>('/flights/lookup', (lookup) => ({ ...lookup, legs: [] }));
  await advanceClock(MINUTE_MS);
  await expect(page.getByText(/no longer listed/)).toBeVisible();
  await captureScreen('flight-not-listed');
});
