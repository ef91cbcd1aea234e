import type { Board, FlightLookup } from '@airport/domain/flights';
import { DAY_MS } from '@airport/domain/time';
import type { Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';
import { startSwipe } from '../harness/list-actions';
import { createTrip, getButton, lookUpFlight, openItemEditor, pickValue } from '../harness/trip-actions';

const LONG_NAME = 'Sailing the Virgin Islands, with a long weekend of snorkeling around St. John';

test.beforeEach(async ({ page, openApp }) => {
  test.slow();
  await openApp();
  await page.getByLabel('Trips tab').click();
});

async function openNewTrip(page: Page, name: string, startDate: string, endDate: string): Promise<void> {
  await createTrip(page, name, startDate, endDate);
  await page.getByText(name).last().click();
}

test('trips list and trip editor', async ({ page, captureScreen }) => {
  await captureScreen('trips-empty');
  await getButton(page, 'Add').click();
  await captureScreen('trip-editor-new');
  await pickValue(page, 'Start date', '2027-06-07');
  await pickValue(page, 'End date', '2027-06-01');
  await getButton(page, 'Save').click();
  await captureScreen('trip-editor-errors');
  await getButton(page, 'Cancel').click();
  await captureScreen('trip-editor-discard');
  await getButton(page, 'Discard').click();
  await createTrip(page, 'Winter in St. Thomas', '2027-01-03', '2027-01-10');
  await createTrip(page, 'Summer', '2027-06-01', '2027-06-07');
  await createTrip(page, 'Thanksgiving', '2026-11-24', '2026-11-29');
  await createTrip(page, 'Carnival week', '2026-04-26', '2026-05-03');
  await captureScreen('trips');
  await createTrip(page, LONG_NAME, '2027-01-11', '2027-01-20');
  await captureScreen('trips-long-name', { includeNarrow: true });
  await page.getByText(LONG_NAME).last().click();
  await captureScreen('trip-without-items');
});

test('current trip', async ({ page, captureScreen }) => {
  await openNewTrip(page, 'Winter in St. Thomas', '2027-01-03', '2027-01-10');
  await page.getByText('Add hotel').click();
  await page.getByLabel('Search hotels, or type below').fill('bay');
  await page.getByRole('button', { name: /Bay/ }).first().click();
  await page.getByLabel('Confirmation number (optional)').fill('HV-20418');
  await getButton(page, 'Save').click();
  await openItemEditor(page, 'Car');
  await page.getByLabel('Rental company').fill('Island Rentals');
  await pickValue(page, 'Drop-off time', '11:00');
  await captureScreen('car-editor', { includeNarrow: true });
  await getButton(page, 'Save').click();
  await openItemEditor(page, 'Flight');
  await lookUpFlight(page, 'wn 1294', '2027-01-10');
  await page.getByLabel('Confirmation number (optional)').fill('QXK7LM');
  await captureScreen('flight-editor', { includeNarrow: true });
  await getButton(page, 'Save').click();
  await captureScreen('flight-added');
  await getButton(page, 'Done').click();
  await page.getByLabel(/back/i).last().click();
  await captureScreen('trips-with-items');
  await page.getByText('Winter in St. Thomas').last().click();
  await captureScreen('trip-current', { includeNarrow: true });
  await getButton(page, 'More ways to share').click();
  await captureScreen('trip-share-menu');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Share').click();
  await captureScreen('trip-share');
  await page.getByRole('dialog', { name: 'Share' }).getByRole('button').last().click();
  await startSwipe(getButton(page, /^Return car/));
  await page.mouse.up();
  await expect(page.getByText('Car deleted')).toBeVisible();
  await captureScreen('trip-undo');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Edit trip').click();
  await captureScreen('trip-editor');
  await startSwipe(getButton(page, /^Island Rentals/));
  await page.mouse.up();
  await expect(getButton(page, /^Island Rentals/)).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Island Rentals/)).toBeVisible();
  await getButton(page, 'Delete trip').click();
  await captureScreen('trip-delete-confirmation');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('delayed connection', async ({ page, stubApi, advanceClock, captureScreen }) => {
  await getButton(page, 'Start with a flight').click();
  await captureScreen('flight-editor-new');
  await lookUpFlight(page, 'AA943', '2027-01-10');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add connecting flight').click();
  await lookUpFlight(page, 'WN1294', '2027-01-10');
  await getButton(page, 'Save').click();
  await getButton(page, 'View trip').click();
  await expect(page.getByText(/^Delayed/).last()).toBeVisible();
  await captureScreen('trip-connection', { includeNarrow: true });
  stubApi<Board>('/flights', (board) => ({
    ...board,
    fetchedAt: '2027-01-10T17:13:00Z',
    flights: board.flights.map((flight) =>
      flight.number === 'AA943' ? { ...flight, estimated: '2027-01-10T18:35:00Z' } : flight,
    ),
  }));
  await advanceClock(60_000);
  await expect(page.getByText(/A delay leaves only 25 min/)).toBeVisible();
  await captureScreen('trip-connection-at-risk');
});

test('retimed flight', async ({ page, captureScreen }) => {
  await openNewTrip(page, 'Long weekend', '2027-01-15', '2027-01-18');
  await page.getByText('Add flight').click();
  await lookUpFlight(page, 'AA943', '2027-01-15');
  await pickValue(page, 'Departure time', '07:30');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Update trip')).toBeVisible();
  await captureScreen('trip-retimed');
});

test('flight listed on another date', async ({ page, stubApi, captureScreen }) => {
  await openNewTrip(page, 'Long weekend', '2027-01-15', '2027-01-18');
  stubApi<FlightLookup>('/flights/lookup', (lookup) => ({
    ...lookup,
    legs: lookup.legs.filter((leg) => leg.departureDate !== '2027-01-15'),
  }));
  await page.getByText('Add flight').click();
  await lookUpFlight(page, 'AA943', '2027-01-16');
  await expect(page.getByText('Miami to St. Thomas')).toBeVisible();
  await pickValue(page, 'Departure date', '2027-01-15');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText(/isn’t listed on Jan 15/)).toBeVisible();
  await captureScreen('trip-moved');
});

test('past trip', async ({ page, advanceClock, captureScreen }) => {
  await getButton(page, 'Start with a flight').click();
  await lookUpFlight(page, 'AA943', '2027-01-10');
  await page.getByLabel('Confirmation number (optional)').fill('QXK7LM');
  await getButton(page, 'Save').click();
  await getButton(page, 'View trip').click();
  await advanceClock(2 * DAY_MS);
  await expect(getButton(page, 'Track')).toBeHidden();
  await captureScreen('trip-past');
});

test('flight lookup', async ({ page, stubApi, captureScreen }) => {
  await getButton(page, 'Start with a flight').click();
  const numberField = page.getByLabel('Flight number', { exact: true });
  await lookUpFlight(page, 'AA778', '2027-01-12');
  await captureScreen('flight-editor-legs');
  stubApi('/flights/lookup', 'pending');
  await numberField.fill('AA1');
  await captureScreen('flight-editor-loading');
  stubApi<FlightLookup>('/flights/lookup', (lookup) => ({ ...lookup, legs: [] }));
  await numberField.fill('AA2');
  await expect(page.getByText(/Couldn’t find AA 2/)).toBeVisible();
  await captureScreen('flight-editor-not-found');
  stubApi('/flights/lookup', 'failed');
  await numberField.fill('AA3');
  await expect(page.getByText(/Couldn’t look up/)).toBeVisible();
  await getButton(page, 'Save').click();
  await captureScreen('flight-editor-failed');
  await getButton(page, 'From').click();
  await captureScreen('airport-search');
});

test('hotel editor', async ({ page, stubApi, captureScreen }) => {
  await openNewTrip(page, 'Summer', '2027-06-01', '2027-06-07');
  await page.getByText('Add hotel').click();
  const searchField = page.getByLabel('Search hotels, or type below');
  await searchField.fill('bay');
  await expect(page.getByText('total').first()).toBeVisible();
  await captureScreen('hotel-editor-results');
  await searchField.fill('zzzz');
  await expect(page.getByText(/No hotels found/)).toBeVisible();
  await captureScreen('hotel-editor-no-results');
  stubApi('/hotels', 'pending');
  await searchField.fill('Harbour');
  await captureScreen('hotel-editor-loading');
  stubApi('/hotels', 'failed');
  await searchField.fill('Harbour View Inn');
  await expect(page.getByText(/Couldn’t search hotels/)).toBeVisible();
  await pickValue(page, 'Check-in', '2027-06-09');
  await getButton(page, 'Save').click();
  await captureScreen('hotel-editor-errors', { includeNarrow: true });
  // A browser has no font scale. This width selects the layout of a 390-point phone with text at 150%.
  await page.setViewportSize({ width: 260, height: 563 });
  await page.getByText(/Couldn’t search hotels/).scrollIntoViewIfNeeded();
  await captureScreen('hotel-editor-stacked-notice');
  await searchField.fill('');
  await captureScreen('hotel-editor-stacked-search');
});
