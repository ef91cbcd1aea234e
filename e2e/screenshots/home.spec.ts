import type { Board } from '@airport/domain/flights';
import type { Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';

const TRIP_PHASES = {
  'days-to-go': ['AA1554-STT-MIA-2027-01-22', '12 days to go'],
  'check-in': ['AA506-STT-CLT-2027-01-11', 'Check-in is open'],
  'leave-by': ['B61135-STT-SJU-2027-01-10', 'Leave by 3:10 PM'],
  'time-to-leave': ['UA1530-STT-EWR-2027-01-10', 'Be at the airport by 1:20 PM'],
  departs: ['WN1294-STT-MCO-2027-01-10', 'Departs in'],
  boarding: ['DL1950-STT-ATL-2027-01-10', 'Boarding at gate 2'],
  'in-the-air': ['UA1328-IAD-STT-2027-01-10', 'Lands in'],
  landed: ['DL1850-ATL-STT-2027-01-10', 'Bags on belt'],
  delayed: ['AA1186-STT-DFW-2027-01-10', 'Delayed 50 min'],
  cancelled: ['AA1764-STT-PHL-2027-01-10', 'Cancelled'],
  'late-inbound': ['AA1554-STT-MIA-2027-01-10', 'Departs in'],
} as const;
const NARROW_PHASES = ['time-to-leave', 'delayed', 'late-inbound'];

async function addToTrip(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add to My Trips' }).click();
  await expect(page.getByRole('button', { name: 'In My Trips' })).toBeVisible();
}

test('without a trip', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByText('Next arrival')).toBeVisible();
  await captureScreen('home', { includeNarrow: true });
});

test('with an ad', async ({ page, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('sampleAd', 'true'));
  await openApp();
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  await captureScreen('home-ad');
});

test('offline, without weather or flights', async ({ page, openApp, goOffline, captureScreen }) => {
  await goOffline();
  await openApp();
  await expect(page.getByText('Add a flight')).toBeVisible();
  await captureScreen('home-offline');
});

for (const [phase, [flightId, expectedText]] of Object.entries(TRIP_PHASES)) {
  test(`next flight, ${phase}`, async ({ page, openApp, captureScreen }) => {
    await openApp(`/flights/${flightId}`);
    await addToTrip(page);
    await openApp();
    await expect(page.getByTestId('next-flight-card')).toContainText(expectedText);
    await captureScreen(`home-${phase}`, { includeNarrow: NARROW_PHASES.includes(phase) });
  });
}

test('next flight, delayed before the time to leave', async ({ page, openApp, stubApi, captureScreen }) => {
  const flightId = 'B61135-STT-SJU-2027-01-10';
  stubApi<Board>('/flights', (board) => ({
    ...board,
    flights: board.flights.map((flight) =>
      flight.id === flightId ? { ...flight, estimated: '2027-01-10T23:55:00Z' } : flight,
    ),
  }));
  await openApp(`/flights/${flightId}`);
  await addToTrip(page);
  await openApp();
  await expect(page.getByTestId('next-flight-card')).toContainText('Still leave by 3:10 PM');
  await captureScreen('home-delayed-before-leaving');
  await page.getByTestId('next-flight-card').click();
  await expect(page.getByText('No new time yet')).toBeVisible();
  await captureScreen('flight-no-new-arrival-time');
});

test('followed flights', async ({ page, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('notificationPermission', 'granted'));
  for (const flightId of [
    'AA943-MIA-STT-2027-01-10',
    'DL1930-JFK-STT-2027-01-10',
    'DL1-JFK-LHR-2027-01-20',
  ]) {
    await openApp(`/flights/${flightId}`);
    await page.getByText('Follow this flight').click();
  }
  await openApp();
  await expect(page.getByTestId('flight-row')).toHaveCount(2);
  await captureScreen('home-following', { includeNarrow: true });
});
