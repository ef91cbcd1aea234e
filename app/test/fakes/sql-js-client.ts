import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue } from 'sql.js';

const READ_PATTERN = /^\s*(select|pragma)\b/i;
const TRANSACTION_START_PATTERN = /^\s*begin\b/i;
const TRANSACTION_END_PATTERN = /^\s*(commit|end|rollback(?!\s+to\b))\b/i;

interface StatementResult {
  columnNames: string[];
  rows: SqlValue[][];
  changes: number;
  lastInsertRowId: number;
}

function readNumber(database: Database, source: string): number {
  return Number(database.exec(source)[0]?.values[0]?.[0]);
}

/** Drizzle never finalizes a statement, and `export()` invalidates them all, so each one is used once. */
function executeStatement(database: Database, source: string, parameters: SqlValue[]): StatementResult {
  const statement = database.prepare(source, parameters);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) {
      rows.push(statement.get());
    }
    return {
      columnNames: statement.getColumnNames(),
      rows,
      changes: database.getRowsModified(),
      lastInsertRowId: readNumber(database, 'SELECT last_insert_rowid()'),
    };
  } finally {
    statement.free();
  }
}

function convertRowsToObjects({ columnNames, rows }: StatementResult): object[] {
  return rows.map((row) => Object.fromEntries(columnNames.map((name, index) => [name, row[index]])));
}

function createExecuteResult<Row>({ changes, lastInsertRowId }: StatementResult, rows: Row[]) {
  return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
}

/** Serializes `database`. Call it outside a transaction: `export()` reopens the connection. */
export function exportDatabase(database: Database): Uint8Array {
  const foreignKeysSetting = readNumber(database, 'PRAGMA foreign_keys');
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeysSetting}`);
  return bytes;
}

/**
 * Adapts `database` to the part of expo-sqlite's client that Drizzle's driver and migrator call.
 * `onCommit` runs when a transaction ends and after each write outside one; it may call `exportDatabase`.
 */
export function createSqlJsClient(database: Database, onCommit?: () => void): SQLiteDatabase {
  let isInTransaction = false;

  function trackTransaction(source: string): void {
    if (TRANSACTION_START_PATTERN.test(source)) {
      isInTransaction = true;
    } else if (TRANSACTION_END_PATTERN.test(source)) {
      isInTransaction = false;
    }
    if (!isInTransaction && !READ_PATTERN.test(source)) {
      onCommit?.();
    }
  }

  function executeAndTrack(source: string, parameters: SqlValue[]): StatementResult {
    const result = executeStatement(database, source, parameters);
    trackTransaction(source);
    return result;
  }

  const client = {
    execSync(source: string): void {
      database.exec(source);
      trackTransaction(source);
    },
    prepareSync: (source: string) => ({
      executeSync(parameters: SqlValue[] = []) {
        const result = executeAndTrack(source, parameters);
        return createExecuteResult(result, convertRowsToObjects(result));
      },
      executeForRawResultSync(parameters: SqlValue[] = []) {
        const result = executeAndTrack(source, parameters);
        return createExecuteResult(result, result.rows);
      },
    }),
  };
  return client as unknown as SQLiteDatabase;
}
