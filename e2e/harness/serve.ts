/** Keeps the test servers running until Ctrl-C, so that each Playwright run reuses them. */
import concurrently from 'concurrently';

import { PREVIEW_URL, SERVERS } from './servers';

console.log(`Preview: ${PREVIEW_URL}`);

concurrently(SERVERS, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
