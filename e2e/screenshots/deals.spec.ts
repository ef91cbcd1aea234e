import type { FareResults } from '@airport/domain/fares';
import type { Board } from '@airport/domain/flights';
import type { Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';

const MINUTE_MS = 60_000;
const SEARCH_TIMEOUT_MS = 20_000;
const SERVER_ERROR = { status: 503, json: { error: { code: 'provider_unavailable', message: 'Failed' } } };

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function chooseDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await pressButton(page, fieldLabel);
  await page.getByTestId('date-time-input').fill(date);
  await pressButton(page, 'Done');
}

async function searchMiami(page: Page): Promise<void> {
  await pressButton(page, 'Miami');
  await pressButton(page, 'Search fares');
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible({ timeout: SEARCH_TIMEOUT_MS });
}

test.describe('deals', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await pressButton(page, 'Deals');
  });

  test('form', async ({ page, goOffline, captureScreen }) => {
    await captureScreen('deals-form', { includeNarrow: true });
    await chooseDate(page, 'Return (optional)', '2027-01-15');
    await chooseDate(page, 'Depart', '2027-01-20');
    await pressButton(page, 'Search fares');
    await captureScreen('deals-form-errors');
    await pressButton(page, 'To');
    await page.getByLabel('City, airport or code').fill('new');
    await captureScreen('deals-airport-search');
    await goOffline();
    await captureScreen('deals-offline');
  });

  test('results', async ({ page, advanceClock, captureScreen }) => {
    await chooseDate(page, 'Depart', '2027-02-09');
    await pressButton(page, 'Increase passengers');
    await searchMiami(page);
    await waitForText(page, 'Lowest price');
    await captureScreen('deals-results', { includeNarrow: true });
    await advanceClock(20 * MINUTE_MS);
    await captureScreen('deals-results-old');
  });

  test('round trip with long names', async ({ page, stubApi, captureScreen }) => {
    stubApi<FareResults>('/fares', (results) => ({
      ...results,
      offers: results.offers.map((offer, index) => ({
        ...offer,
        price: offer.price + 1000,
        ...(index === 0 && { airline: 'Sunrise Airways Dominicana International', airlineCode: undefined }),
      })),
    }));
    await chooseDate(page, 'Return (optional)', '2027-01-18');
    await pressButton(page, 'Increase passengers');
    await searchMiami(page);
    await waitForText(page, 'Lowest price');
    await captureScreen('deals-round-trip', { includeNarrow: true });
  });

  test('loading', async ({ page, stubApi, captureScreen }) => {
    stubApi('/fares', 'pending');
    stubApi('/fares/nearby-dates', 'pending');
    await searchMiami(page);
    await captureScreen('deals-loading');
  });

  test('no fares', async ({ page, stubApi, captureScreen }) => {
    stubApi<FareResults>('/fares', (results) => ({ ...results, offers: [] }));
    await searchMiami(page);
    await waitForText(page, 'No fares found');
    await captureScreen('deals-none');
  });

  test('error', async ({ page, stubApi, captureScreen }) => {
    stubApi('/fares', SERVER_ERROR);
    stubApi('/fares/nearby-dates', SERVER_ERROR);
    await searchMiami(page);
    await waitForText(page, 'Couldn’t load fares');
    await captureScreen('deals-error');
    stubApi('/fares', 'pending');
    await pressButton(page, 'Edit search');
    await pressButton(page, 'Search fares');
    await captureScreen('deals-repeated-search');
  });

  test('no fare provider', async ({ page, stubApi, captureScreen }) => {
    const response = { status: 503, json: { error: { code: 'provider_not_configured', message: 'No key' } } };
    stubApi('/fares', response);
    stubApi('/fares/nearby-dates', response);
    await searchMiami(page);
    await waitForText(page, 'See live fares');
    await captureScreen('deals-no-provider');
  });
});

test.describe('next flight', () => {
  test('list', async ({ page, openApp, goOffline, captureScreen }) => {
    await openApp();
    await pressButton(page, 'Next flight');
    await waitForText(page, 'Later today');
    await captureScreen('next-flight', { includeNarrow: true });
    await pressButton(page, 'Miami');
    await captureScreen('next-flight-filtered');
    await goOffline();
    await captureScreen('next-flight-offline');
  });

  test('none left tonight, with long names', async ({ page, openApp, stubApi, captureScreen }) => {
    const eveningTime = '2027-01-11T01:30:00Z';
    await page.clock.setSystemTime(eveningTime);
    stubApi<Board>('/flights', ({ flights }) => ({
      fetchedAt: eveningTime,
      flights: flights
        .filter((flight) => flight.scheduled >= '2027-01-11T06')
        .map((flight) =>
          flight.otherCode === 'IAH' ? { ...flight, otherCity: 'Santiago de los Caballeros' } : flight,
        ),
    }));
    await openApp();
    await pressButton(page, 'Next flight');
    await waitForText(page, /No more flights/);
    await captureScreen('next-flight-tomorrow', { includeNarrow: true });
  });

  test('no flights', async ({ page, openApp, stubApi, captureScreen }) => {
    stubApi<Board>('/flights', (board) => ({ ...board, flights: [] }));
    await openApp();
    await pressButton(page, 'Next flight');
    await waitForText(page, 'No flights to catch');
    await captureScreen('next-flight-none');
  });

  for (const [state, stub] of [
    ['loading', 'pending'],
    ['error', SERVER_ERROR],
  ] as const) {
    test(state, async ({ page, openApp, stubApi, captureScreen }) => {
      stubApi('/flights', stub);
      await openApp();
      await pressButton(page, 'Next flight');
      await captureScreen(`next-flight-${state}`);
    });
  }
});
