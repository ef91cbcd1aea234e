/** Joins captured screenshots into the strips in docs/screenshots/. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './capture-screen';
import { getLaunchOptions } from './chromium';

const GALLERY_DIRECTORY = path.resolve(__dirname, '../../docs/screenshots');

const SCREENSHOT_NAMES_BY_STRIP = {
  flights: ['home-leave-by-light', 'board-arrivals-light', 'flight-followed-light', 'tracker-live-light'],
  dark: ['home-following-dark', 'board-departures-dark', 'trip-current-dark', 'tracker-approach-dark'],
  trips: ['trips-light', 'trip-connection-at-risk-light', 'flight-editor-light', 'deals-results-light'],
  tools: ['clock-list-light', 'currency-light', 'packing-in-progress-light', 'emergency-light'],
  guide: ['explore-granted-light', 'place-beaches-light', 'taxi-fare-light', 'next-flight-light'],
  states: [
    'board-offline-light',
    'board-error-no-cache-light',
    'tracker-no-position-light',
    'home-cancelled-light',
  ],
};

const STYLE = `
  main { display: flex; gap: 24px; width: max-content; padding: 24px; background: #dbe2ea; }
  img { width: 390px; border-radius: 40px; }`;

function renderImage(screenshotName: string): string {
  const base64Image = readFileSync(path.join(SCREENSHOT_DIRECTORY, `${screenshotName}.png`), 'base64');
  return `<img src="data:image/png;base64,${base64Image}">`;
}

async function buildGallery(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [stripName, screenshotNames] of Object.entries(SCREENSHOT_NAMES_BY_STRIP)) {
    await page.setContent(`<style>${STYLE}</style><main>${screenshotNames.map(renderImage).join('')}</main>`);
    await page
      .locator('main')
      .screenshot({ path: path.join(GALLERY_DIRECTORY, `${stripName}.jpg`), quality: 85 });
  }
  await browser.close();
}

void buildGallery();
