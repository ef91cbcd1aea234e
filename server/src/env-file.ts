import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const ENV_FILE_PATH = path.join(__dirname, '../../.env');

export type Environment = Record<string, string | undefined>;

/** Returns the process environment over the repository's `.env` file. An empty value counts as unset. */
export function readEnvironment(): Environment {
  const fileVariables = existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) : {};
  const variables = Object.entries({ ...fileVariables, ...process.env });
  return Object.fromEntries(variables.filter(([, value]) => value !== ''));
}
