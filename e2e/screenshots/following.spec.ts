import type { Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';

const FLIGHT_PATH = '/flights/AA943-MIA-STT-2027-01-10';

const FAILURES = {
  failed: { status: 503, code: 'unavailable', message: 'Couldn’t turn on alerts.' },
  limit: { status: 409, code: 'subscription_limit', message: 'Alert limit reached' },
};

async function scrollToAlerts(page: Page): Promise<void> {
  await page
    .getByText(/allow about 2 hours/)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('followed and in a trip', async ({ page, openApp, captureScreen }) => {
  await openApp(FLIGHT_PATH);
  await page.getByText('Follow this flight').click();
  const subscribed = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  expect((await subscribed).ok()).toBe(true);
  await captureScreen('flight-followed', { includeNarrow: true });
  await page.getByRole('button', { name: 'Add to My Trips' }).click();
  await captureScreen('flight-in-trip');
});

test('permission denied', async ({ page, openApp, captureScreen }) => {
  await openApp(FLIGHT_PATH);
  await page.getByText('Follow this flight').click();
  await page.getByRole('button', { name: 'Don’t Allow' }).click();
  await page.getByRole('button', { name: 'Settings' }).scrollIntoViewIfNeeded();
  await captureScreen('flight-follow-denied');
});

for (const [state, { status, code, message }] of Object.entries(FAILURES)) {
  test(`subscription ${state}`, async ({ page, openApp, stubApi, captureScreen }) => {
    stubApi('/subscriptions', { status, json: { error: { code, message: 'Subscription refused' } } });
    await openApp(FLIGHT_PATH);
    await page.getByText('Follow this flight').click();
    await page.getByRole('button', { name: 'Allow', exact: true }).click();
    await page.getByText(message).scrollIntoViewIfNeeded();
    await captureScreen(`flight-follow-${state}`);
  });
}

test('followed while offline', async ({ page, openApp, goOffline, captureScreen }) => {
  await openApp(FLIGHT_PATH);
  await expect(page.getByText('Follow this flight')).toBeVisible();
  await goOffline();
  await page.getByText('Follow this flight').click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByText(/back online/).scrollIntoViewIfNeeded();
  await captureScreen('flight-follow-offline');
});

test('trip alerts', async ({ page, openApp, captureScreen }) => {
  await openApp('/flights/AA1554-STT-MIA-2027-01-22');
  await page.getByRole('button', { name: 'Add to My Trips' }).click();
  await page.getByRole('button', { name: 'In My Trips' }).click();
  await expect(page.getByText('Added to My Trips')).toBeHidden();
  await scrollToAlerts(page);
  await captureScreen('trip-alerts-off');
  await page.getByText('Follow this trip').click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('button', { name: 'Increase time to airport' }).click({ clickCount: 5, delay: 100 });
  await expect(page.getByText('Reminders are on')).toBeVisible();
  await captureScreen('trip-alerts-on');
  await page.setViewportSize({ width: 320, height: 693 });
  await scrollToAlerts(page);
  await captureScreen('trip-alerts-on-320');
});
