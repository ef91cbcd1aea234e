import path from 'node:path';

import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../output/screenshots');

const NARROW_VIEWPORT = { width: 320, height: 693 };

/** JavaScript-driven transitions, such as sheets and toasts, emit no event when they end. */
const TRANSITION_DURATION_MS = 500;

export interface CaptureOptions {
  /** Also saves `<name>-320-light.png` and `<name>-320-dark.png`. */
  includeNarrow?: boolean;
}

async function captureBothThemes(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The page learns of the change only in its next frame, which can be late on a busy machine. A capture forces one.
    await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await expect(page.locator('[data-testid="map"][data-rendering="true"]:visible')).toHaveCount(0);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}

/** Saves the current state as `<name>-light.png` and `<name>-dark.png`, and leaves the page in the light theme. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}): Promise<void> {
  await captureBothThemes(page, name);

  const viewport = page.viewportSize();
  if (options.includeNarrow && viewport) {
    await page.setViewportSize(NARROW_VIEWPORT);
    await captureBothThemes(page, `${name}-${NARROW_VIEWPORT.width}`);
    await page.setViewportSize(viewport);
  }
}
