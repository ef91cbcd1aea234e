/** Starts the API with sample data, the browser preview, and Metro for a phone development build. */
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { lanNetworkSync } from 'lan-network';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 500;

const API_PORT = process.env.DEV_API_PORT || '3000';
const METRO_PORT = process.env.DEV_METRO_PORT || '8081';
const PREVIEW_PORT = process.env.DEV_PREVIEW_PORT || '8082';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
/** Without this variable, `expo start` advertises itself over mDNS. */
const HEADLESS_ENVIRONMENT = { ...OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };

const isInteractive = process.stdin.isTTY && process.stdout.isTTY && !process.env.CI;
const phoneHost = isInteractive
  ? process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanNetworkSync().address
  : LOOPBACK_ADDRESS;

const localApiUrl = `http://${LOOPBACK_ADDRESS}:${API_PORT}`;
const phoneApiUrl = `http://${phoneHost}:${API_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'api',
    command: 'tsx dev/server/main.ts',
    env: { HOST: isInteractive ? '0.0.0.0' : LOOPBACK_ADDRESS, PORT: API_PORT },
  },
  {
    name: 'preview',
    command: `npm start --silent --workspace dev/browser -- --localhost --port ${PREVIEW_PORT}`,
    env: { ...HEADLESS_ENVIRONMENT, EXPO_PUBLIC_API_URL: localApiUrl },
  },
  {
    name: 'phone',
    command: `expo start --dev-client --port ${METRO_PORT} ${isInteractive ? '--lan' : '--localhost'}`,
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    // Expo prints its QR code only when it inherits the terminal.
    raw: isInteractive,
    env: {
      ...(isInteractive ? OFFLINE_ENVIRONMENT : HEADLESS_ENVIRONMENT),
      EXPO_PUBLIC_API_URL: phoneApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
    },
  },
];

async function waitUntilListening(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    // An unreferenced timer lets this process exit when a command fails to start.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddressesWhenReady(): Promise<void> {
  const statusUrls = [
    `${localApiUrl}/health`,
    `${previewUrl}/status`,
    `http://localhost:${METRO_PORT}/status`,
  ];
  await Promise.all(statusUrls.map(waitUntilListening));
  const phoneHint = isInteractive
    ? 'scan the QR code with a development build'
    : 'loopback only without a terminal';
  console.log(`
Airport Flight Info is running. Flights are sample data.

  Browser preview  ${previewUrl}
  API              ${phoneApiUrl}
  Phone (Metro)    http://${phoneHost}:${METRO_PORT} (${phoneHint})

Press Ctrl-C to stop.
`);
}

concurrently(commands, {
  cwd: ROOT_DIRECTORY,
  killOthersOn: ['failure', 'success'],
  successCondition: 'first',
}).result.catch(() => {
  process.exitCode = 1;
});

void printAddressesWhenReady();
