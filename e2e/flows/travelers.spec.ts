import type { Board } from '@airport/domain/flights';

import { expect, test } from '../harness/fixtures';
import { createTrip, getButton, lookUpFlight, openItemEditor } from '../harness/trip-actions';

const BOARD_REFRESH_INTERVAL_MS = 60_000;

test('a greeter follows a delayed arrival until it lands', async ({
  page,
  openApp,
  stubApi,
  advanceClock,
}) => {
  await openApp();
  await getButton(page, 'Arrivals').click();
  await page.getByLabel('Flight number or city').fill('miami');
  await getButton(page, /AA 943 from Miami.*Delayed 42 min/).click();
  await page.getByText('Follow this flight').click();
  const subscriptionPromise = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getButton(page, 'Allow').click();
  expect((await subscriptionPromise).status()).toBe(204);
  await page.getByLabel('Home tab').click();
  await expect(page.getByTestId('next-flight-card')).toContainText('Delayed 42 min');

  const landing = { status: 'landed', actualTime: '2027-01-10T17:13:00Z', baggageBelt: '2' };
  stubApi<Board>('/flights', ({ flights }) => ({
    fetchedAt: '2027-01-10T17:13:00Z',
    flights: flights.map((flight) => (flight.number === 'AA943' ? { ...flight, ...landing } : flight)),
  }));
  await advanceClock(BOARD_REFRESH_INTERVAL_MS);

  await expect(page.getByTestId('next-flight-card')).toContainText('belt 2');
});

test('a family plans a week with two flights, a hotel and a car, and shares it', async ({
  page,
  openApp,
}) => {
  await openApp();
  await getButton(page, 'My Trips').click();
  await createTrip(page, 'Island week', '2027-02-06', '2027-02-13');
  await getButton(page, /^Island week/).click();
  await page.getByText('Add flight').click();
  await lookUpFlight(page, 'dl 1850', '2027-02-06');
  await getButton(page, 'Save').click();
  await getButton(page, /^Add return/).click();
  await lookUpFlight(page, 'dl 1950', '2027-02-13');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await openItemEditor(page, 'Hotel');
  await page.getByLabel('Search hotels, or type below').fill('bay');
  await page.getByRole('button', { name: /Bay/ }).first().click();
  await getButton(page, 'Save').click();
  await openItemEditor(page, 'Car');
  await page.getByLabel('Rental company').fill('Island Rentals');
  await getButton(page, 'Save').click();

  await getButton(page, 'Share').click();

  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(
    /DL 1850[^]*Island Rentals[^]*Bay[^]*Island Rentals[^]*DL 1950/,
  );
});

test('a visitor with no signal gets a taxi fare, a conversion and the coast guard', async ({
  page,
  openApp,
  goOffline,
}) => {
  const ratesPromise = page.waitForResponse('**/rates');
  await openApp();
  await (await ratesPromise).finished();
  await expect(page.getByText(/°F/)).toBeVisible();
  await goOffline();
  await openApp();

  await getButton(page, 'Airport').click();
  await getButton(page, /^Taxi fares/).click();
  await getButton(page, /^Destination/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('red hook');
  await getButton(page, /^Red Hook/).click();
  await page.getByLabel('Increase passengers').click({ clickCount: 2 });
  await page.getByLabel('Increase bags').click({ clickCount: 4 });
  await expect(page.getByText('$63')).toBeVisible();

  await page.getByLabel('Tools tab').click();
  await getButton(page, /^Currency/).click();
  await page.getByLabel('Amount in USD').fill('63');
  await expect(page.getByLabel('56.70 EUR')).toBeVisible();

  await page.getByLabel('Tools tab').click();
  await getButton(page, /^Emergency/).click();
  await page.getByLabel(/^Coast Guard, call/i).click();
  await expect(page.getByRole('dialog', { name: 'Open link' })).toContainText('tel:+17872892041');
});

test('a traveler whose flight home is cancelled books another', async ({ page, openApp }) => {
  await openApp();
  await page.getByText('Add a flight').click();
  await lookUpFlight(page, 'AA1764', '2027-01-10');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('next-flight-card')).toContainText('Cancelled');

  await getButton(page, 'Find another flight').click();
  await page
    .getByRole('button', { name: /^Book / })
    .first()
    .click();

  await expect(page.getByRole('dialog', { name: 'Open link' })).toContainText(
    /\/fares\/book\?.*destinationCode=PHL/,
  );
});
