import type { Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';

const PLACE_NAMES = {
  beaches: 'Magens Bay',
  food: 'Gladys’ Café',
  sights: 'Cruz Bay',
  shopping: 'Main Street',
  history: 'Market Square',
};

async function setStorage(page: Page, values: Record<string, string>): Promise<void> {
  await page.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    Object.entries(values),
  );
}

async function openExplore(page: Page, openApp: () => Promise<void>): Promise<void> {
  await openApp();
  await page.getByLabel('Explore tab').click();
  await expect(page.getByTestId(/^map-marker-/).first()).toBeVisible();
}

test('before and after the location request', async ({ page, openApp, captureScreen }) => {
  await openExplore(page, openApp);
  await captureScreen('explore-before-request', { includeNarrow: true });
  await page.getByRole('button', { name: 'Use location' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('Nearest first')).toBeVisible();
  await captureScreen('explore-granted', { includeNarrow: true });
  await page
    .getByTestId(/^map-marker-cluster-(sapphire|lindquist|coki)/)
    .first()
    .click();
  await captureScreen('explore-cluster');
  await page.getByTestId('map-marker-sapphire-beach').click();
  await expect(page.getByRole('button', { name: /^Sapphire Beach/ })).toBeInViewport({ ratio: 1 });
  await captureScreen('explore-selected');
});

const LOCATION_STATES = {
  denied: { storage: { locationPermission: 'denied' }, text: 'Allow location to see distances' },
  'no-fix': {
    storage: { locationPermission: 'granted', sampleCoordinates: 'null' },
    text: 'Couldn’t find you',
  },
  far: {
    storage: { locationPermission: 'granted', sampleCoordinates: '{"lat":25.79,"lon":-80.29}' },
    text: 'distances are from the airport',
  },
};

for (const [state, { storage, text }] of Object.entries(LOCATION_STATES)) {
  test(`location ${state}`, async ({ page, openApp, captureScreen }) => {
    await setStorage(page, storage);
    await openExplore(page, openApp);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`explore-${state}`);
  });
}

test('a late ad, then offline', async ({ page, openApp, goOffline, captureScreen }) => {
  await openExplore(page, openApp);
  const firstRow = page.getByTestId('place-row').first();
  await captureScreen('explore-without-ad');
  const rowTopWithoutAd = (await firstRow.boundingBox())?.y;
  // The sample ad loads on the next render.
  await page.evaluate(() => localStorage.setItem('sampleAd', 'true'));
  await page.getByRole('button', { name: 'History', exact: true }).click();
  await expect(page.getByText('Sample ad').last()).toBeInViewport();
  await captureScreen('explore-ad');
  expect((await firstRow.boundingBox())?.y).toBe(rowTopWithoutAd);
  await goOffline();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await captureScreen('explore-offline');
});

test('map unavailable', async ({ page, openApp, captureScreen }) => {
  await page.route('**/map/land.json', (route) => route.abort());
  await openExplore(page, openApp);
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await captureScreen('explore-map-unavailable');
});

test('sheet dragged down', async ({ page, openApp, captureScreen }) => {
  await openExplore(page, openApp);
  const handle = page.getByRole('heading', { name: 'Beaches' });
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(195, 640, { steps: 12 });
  await page.mouse.up();
  await captureScreen('explore-collapsed');
  expect((await handle.boundingBox())?.y).toBeGreaterThan(550);
  await page.getByLabel('Show more of the list').click();
  await expect.poll(async () => (await handle.boundingBox())?.y).toBeLessThan(450);
});

test('search', async ({ page, openApp, captureScreen }) => {
  await openExplore(page, openApp);
  await page.getByLabel('Search places and tips').fill('conch');
  await captureScreen('explore-search');
  await page.getByLabel('Search places and tips').fill('ski lift');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen('explore-no-match');
});

test('places', async ({ page, openApp, captureScreen }) => {
  await setStorage(page, { locationPermission: 'granted' });
  await openExplore(page, openApp);
  for (const [category, name] of Object.entries(PLACE_NAMES)) {
    await page.getByLabel('Search places and tips').fill(name);
    await page.getByTestId('place-row').first().click();
    await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
    await captureScreen(`place-${category}`, { includeNarrow: category === 'history' });
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('topics', async ({ page, openApp, captureScreen }) => {
  await openExplore(page, openApp);
  await page.getByRole('button', { name: 'Island tips' }).click();
  await captureScreen('topics', { includeNarrow: true });
  await page.getByRole('button', { name: /^Reef-safe sunscreen/ }).click();
  await captureScreen('topic');
});
