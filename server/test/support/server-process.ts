import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 60_000;
const MAIN_PATH = path.join(__dirname, '../../src/main.ts');
const PROVIDER_PREFIXES = [
  'AERODATABOX',
  'ADSBLOL',
  'IGNAV',
  'LITEAPI',
  'FRANKFURTER',
  'AVIATIONWEATHER',
  'NWS',
];

export interface ServerProcess {
  address: string;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

const childProcesses: ChildProcess[] = [];

async function killProcess(childProcess: ChildProcess): Promise<void> {
  if (childProcess.exitCode !== null || childProcess.signalCode !== null) return;
  childProcess.kill('SIGKILL');
  await once(childProcess, 'exit');
}

afterEach(() => Promise.all(childProcesses.splice(0).map(killProcess)));

export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs)
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms (condition=${isDone.toString()})`);
    await sleep(25);
  }
}

/** Runs the production entry point with every provider on loopback. The process is killed after the test. */
export async function startServerProcess(urls: {
  databaseUrl: string;
  providerUrl: string;
  pushUrl: string;
}): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: {
      ...process.env,
      ...Object.fromEntries(PROVIDER_PREFIXES.map((prefix) => [`${prefix}_BASE_URL`, urls.providerUrl])),
      EXPO_PUSH_BASE_URL: urls.pushUrl,
      DATABASE_URL: urls.databaseUrl,
      AERODATABOX_API_KEY: 'test-key',
      EXPO_ACCESS_TOKEN: 'test-token',
      BOARD_TTL_SECONDS: '1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
    },
  });
  childProcesses.push(childProcess);
  let log = '';
  for (const stream of [childProcess.stdout, childProcess.stderr])
    stream.on('data', (chunk) => (log += String(chunk)));

  function findAddress(): string | undefined {
    return /listening at (http:[^"]+)/.exec(log)?.[1];
  }

  await waitUntil(() => findAddress() !== undefined || childProcess.exitCode !== null);
  const address = findAddress();
  if (!address) throw new Error(`The server exited at start (log=${log})`);
  return { address, kill: () => killProcess(childProcess) };
}
