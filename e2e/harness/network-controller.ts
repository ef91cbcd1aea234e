import type { Page, Route } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './servers';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** A fixed response, a request that never completes, a network error, or an edit of the real JSON body. */
export type ApiStub<Body = unknown> =
  | { status?: number; json?: unknown; headers?: Record<string, string> }
  | 'pending'
  | 'failed'
  | ((body: Body) => unknown);

function isExternalUrl(url: URL): boolean {
  return url.hostname !== '' && !LOOPBACK_HOSTNAMES.includes(url.hostname);
}

/** Decides the outcome of every request that the page makes. */
export class NetworkController {
  readonly externalUrls: string[] = [];
  readonly stubsByPathname = new Map<string, ApiStub>();
  apiUrl = API_URL;
  private isOffline = false;

  constructor(private readonly page: Page) {}

  async install(): Promise<void> {
    const context = this.page.context();
    await context.route(isExternalUrl, (route) => {
      this.externalUrls.push(route.request().url());
      return route.abort();
    });
    // No socket is connected. That includes Metro's, so an edit cannot reload the page during a test.
    await context.routeWebSocket(/./, (socket) => {
      if (isExternalUrl(new URL(socket.url()))) {
        this.externalUrls.push(socket.url());
      }
    });
    await context.route(`${API_URL}/**`, (route) => this.handleApiRequest(route));
    await context.route(`${PREVIEW_URL}/map/**`, (route) =>
      this.isOffline ? route.abort() : route.continue(),
    );
    await context.addInitScript(() => {
      Object.defineProperty(navigator, 'onLine', { get: () => !document.cookie.includes('isOffline=true') });
    });
  }

  /** Unlike `context.setOffline`, this leaves the bundle reachable, so the app can restart offline as on a phone. */
  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    await this.page.context().addCookies([{ name: 'isOffline', value: String(isOffline), url: PREVIEW_URL }]);
    if (this.page.url().startsWith(PREVIEW_URL)) {
      await this.page.waitForFunction((isOnline) => navigator.onLine === isOnline, !isOffline);
      await this.page.evaluate(() =>
        window.dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline')),
      );
    }
  }

  private async handleApiRequest(route: Route): Promise<void> {
    const { pathname, search } = new URL(route.request().url());
    const url = `${this.apiUrl}${pathname}${search}`;
    const stub = this.stubsByPathname.get(pathname);

    if (this.isOffline || stub === 'failed') {
      await route.abort('internetdisconnected');
    } else if (stub === undefined) {
      await route.continue({ url });
    } else if (typeof stub === 'function') {
      const response = await route.fetch({ url });
      await route.fulfill({ status: response.status(), json: stub(await response.json()) });
    } else if (stub !== 'pending') {
      await route.fulfill(stub);
    }
  }
}
