import closeWithGrace from 'close-with-grace';

import type { Logger } from './logger';

/** Longer than a provider request can take, so that requests in progress finish. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Runs `close` on SIGINT, SIGTERM or an uncaught error, and then exits. */
export function closeOnSignal(logger: Logger, close: () => Promise<void>): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error, signal }) => {
    if (error) logger.error({ err: error }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await close();
  });
}
