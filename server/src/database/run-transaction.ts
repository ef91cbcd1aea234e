import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';

import { HttpError } from '../errors';
import type { Database } from './connect-database';

export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

/** Replaces `database.transaction`, which never releases its connection when `begin` fails, and so drains the pool. */
export async function runTransaction(
  database: Database,
  write: (transaction: Transaction, client: PoolClient) => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await drizzle(client).transaction((transaction) => write(transaction, client));
  } catch (error) {
    // A refusal has been rolled back. After any other error, such as a query timeout, the connection is closed.
    client.release(!(error instanceof HttpError));
    throw error;
  }
  client.release();
}
