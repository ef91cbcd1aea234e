import { userInfo } from 'node:os';

import { readEnvironment } from '@airport/server/env-file';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';

const DEFAULT_DATABASE_NAME = 'airport_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;

const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
/** A concurrent CREATE DATABASE fails with either duplicate_database or unique_violation. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];
const LOGIN_ERROR_CODES = ['28000', '28P01'];

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

function getDefaultUrl(): string {
  const socketQuery = process.platform === 'linux' ? '?host=/var/run/postgresql' : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/${DEFAULT_DATABASE_NAME}${socketQuery}`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  // `URL` rejects a user without a host, which is how a socket connection is often written.
  return databaseUrl.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(databaseName)}`);
}

/** Returns `DATABASE_URL`, or the local server as the OS user, with `databaseName` in place of its database. */
export function getLocalDatabaseUrl(databaseName?: string): string {
  const databaseUrl = readEnvironment().DATABASE_URL ?? getDefaultUrl();
  return databaseName ? replaceDatabaseName(databaseUrl, databaseName) : databaseUrl;
}

function createClient(databaseUrl: string): Client {
  return new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(
  databaseUrl: string,
  createStatement: (identifier: string) => string,
): Promise<void> {
  const identifier = escapeIdentifier(createClient(databaseUrl).database ?? '');
  return runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    createStatement(identifier),
  );
}

function getRemedy(error: unknown, databaseUrl: string): string {
  const { host, port, user, database } = createClient(databaseUrl);
  const errorCode = getErrorCode(error);
  if (errorCode === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL role "${user}" may not create or use database "${database}": run \`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\`, or set DATABASE_URL to a database that it owns.`;
  }
  // pg reports a missing password as a SASL error without a code.
  if (LOGIN_ERROR_CODES.includes(errorCode) || String(error).includes('SASL')) {
    return `PostgreSQL refused the login of role "${user}": create it with \`sudo -u postgres createuser --createdb ${user}\`, or set DATABASE_URL to a valid user and password.`;
  }
  return `PostgreSQL is not accepting connections at ${host}:${port} (${errorCode || String(error)}): start it, or set DATABASE_URL to a running server.`;
}

/** Rejects with one sentence that says what to do. */
export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: unknown) => {
      if (getErrorCode(error) !== UNDEFINED_DATABASE) throw error;
      return runMaintenanceStatement(databaseUrl, (identifier) => `create database ${identifier}`);
    });
  } catch (error) {
    if (DUPLICATE_DATABASE_CODES.includes(getErrorCode(error))) return;
    throw new Error(getRemedy(error, databaseUrl), { cause: error });
  }
}

/** `with (force)` fails while autovacuum is connected, because only a superuser may terminate its worker. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = escapeLiteral(createClient(databaseUrl).database ?? '');
  await runMaintenanceStatement(
    databaseUrl,
    () =>
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = ${databaseName} and usename = current_user`,
  );
  await runMaintenanceStatement(databaseUrl, (identifier) => `drop database if exists ${identifier}`);
}
