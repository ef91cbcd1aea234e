import { request } from '@playwright/test';

import { PREVIEW_URL } from './servers';

const BUNDLE_TIMEOUT_MS = 10 * 60_000;

/** Requests the bundle once, so that a cold Metro build does not count against the first test's timeout. */
export default async function buildPreviewBundle(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`The page at ${PREVIEW_URL} references no Metro bundle`);
  }
  const response = await client.get(bundlePath);
  if (!response.ok()) {
    throw new Error(`Metro returned HTTP ${response.status()}: ${(await response.text()).slice(0, 2000)}`);
  }
  await client.dispose();
}
