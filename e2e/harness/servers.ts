import { createHash } from 'node:crypto';
import path from 'node:path';

import { LATER_SAMPLE_CLOCK, SAMPLE_CLOCK } from './sample-clock';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

interface ServerDefinition {
  name: string;
  command: string;
  cwd: string;
  /** Responds once the server is ready. */
  url: string;
  env: Record<string, string>;
}

/** The default depends on the checkout's path, so that one checkout does not reuse the servers of another. */
function getBasePort(): number {
  const { E2E_BASE_PORT } = process.env;
  if (!E2E_BASE_PORT) {
    return 20_000 + (createHash('sha256').update(ROOT_DIRECTORY).digest().readUInt16BE() % 1000) * 10;
  }
  const basePort = Number(E2E_BASE_PORT);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_533) {
    throw new Error(`E2E_BASE_PORT must be an integer from 1024 to 65533 (received "${E2E_BASE_PORT}")`);
  }
  return basePort;
}

const PREVIEW_PORT = getBasePort();

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${PREVIEW_PORT + 1}`;
export const LATER_API_URL = `http://127.0.0.1:${PREVIEW_PORT + 2}`;

function defineApiServer(name: string, apiUrl: string, sampleClock: string): ServerDefinition {
  const { hostname, port } = new URL(apiUrl);
  return {
    name,
    command: 'tsx dev/server/main.ts',
    cwd: ROOT_DIRECTORY,
    url: `${apiUrl}/health`,
    env: { HOST: hostname, PORT: port, DEV_DATABASE_NAME: `airport_e2e_${port}`, SAMPLE_CLOCK: sampleClock },
  };
}

export const SERVERS: ServerDefinition[] = [
  defineApiServer('api', API_URL, SAMPLE_CLOCK),
  defineApiServer('later-api', LATER_API_URL, LATER_SAMPLE_CLOCK),
  {
    name: 'preview',
    // A development bundle reads EXPO_PUBLIC_API_URL when it is served; a production one caches it in a transform.
    command: `npm start --workspace dev/browser -- --localhost --port ${PREVIEW_PORT}`,
    cwd: ROOT_DIRECTORY,
    url: `${PREVIEW_URL}/status`,
    env: {
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
];
