import { HOME_AIRPORT } from '@airport/domain/airports';
import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './harness/chromium';
import { PREVIEW_URL, SERVERS } from './harness/servers';

const isCi = Boolean(process.env.CI);

export default defineConfig({
  globalSetup: './harness/build-preview-bundle.ts',
  fullyParallel: true,
  forbidOnly: isCi,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: HOME_AIRPORT.tz,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: './flows' },
    { name: 'screenshots', testDir: './screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: SERVERS.map((server) => ({ ...server, reuseExistingServer: !isCi, timeout: 120_000 })),
});
