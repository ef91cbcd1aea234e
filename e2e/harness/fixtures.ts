import { test as baseTest, expect } from '@playwright/test';

import { type CaptureOptions, captureScreen } from './capture-screen';
import { type ApiStub, NetworkController } from './network-controller';
import { LATER_SAMPLE_CLOCK, SAMPLE_CLOCK } from './sample-clock';
import { LATER_API_URL } from './servers';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface Fixtures {
  network: NetworkController;
  /** Starts or restarts the app at `path`. The database survives a restart within one test. */
  openApp: (path?: string) => Promise<void>;
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
  /** Overrides the API route at exactly `pathname`. Returns the function that removes the stub. */
  stubApi: <Body>(pathname: string, stub: ApiStub<Body>) => () => void;
  /** Advances the browser's clock and fires each due timer once. The API's clock does not change. */
  advanceClock: (durationMs: number) => Promise<void>;
  /** Advances the browser and the API by 2 minutes, to `LATER_SAMPLE_CLOCK`. Call it at most once per test. */
  advanceToLaterSample: () => Promise<void>;
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page, context }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    // The clock keeps running, because React Native's animations never end while Date.now() is frozen.
    await page.clock.install({ time: SAMPLE_CLOCK });

    await provide(page);

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  network: [
    async ({ page }, provide) => {
      const network = new NetworkController(page);
      await network.install();

      await provide(network);

      await page.context().unrouteAll({ behavior: 'ignoreErrors' });
      expect(network.externalUrls, 'requests to non-loopback hosts').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page }, provide) => {
    await provide(async (path = '/') => {
      await page.goto(path);
      await expect(page.locator('#root')).toContainText(/\S/, { timeout: 30_000 });
    });
  },

  goOffline: ({ network }, provide) => provide(() => network.setOffline(true)),

  goOnline: ({ network }, provide) => provide(() => network.setOffline(false)),

  stubApi: ({ network }, provide) =>
    provide((pathname, stub) => {
      network.stubsByPathname.set(pathname, stub as ApiStub);
      return () => network.stubsByPathname.delete(pathname);
    }),

  advanceClock: ({ page }, provide) => provide((durationMs) => page.clock.fastForward(durationMs)),

  advanceToLaterSample: ({ network, advanceClock }, provide) =>
    provide(() => {
      network.apiUrl = LATER_API_URL;
      return advanceClock(Date.parse(LATER_SAMPLE_CLOCK) - Date.parse(SAMPLE_CLOCK));
    }),

  captureScreen: ({ page }, provide) => provide((name, options) => captureScreen(page, name, options)),
});

export { expect };
