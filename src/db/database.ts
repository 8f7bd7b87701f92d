import { Mutex } from 'async-mutex';
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseDriver, SqlValue } from '@/services/types';

import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

/** The database or an open transaction. Query modules accept either. */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

export interface Database extends Queryable {
  /**
   * Runs `callback` atomically. Every other statement waits until it ends, so `callback` must
   * query through `tx` only and must not wait for the network.
   */
  transaction<Result>(callback: (tx: Queryable) => Promise<Result>): Promise<Result>;
}

function createQueryable(query: DatabaseDriver['query']): Queryable {
  return drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await query(statement, parameters);
      // For `get`, Drizzle expects the row itself and undefined if there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument. The second is the batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Wraps `driver`. The first statement migrates the schema. */
export function createDatabase(driver: DatabaseDriver): Database {
  const mutex = new Mutex();
  let isMigrated = false;

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isMigrated) {
        await migrateDatabase(driver);
        isMigrated = true;
      }
      return operation();
    });
  }

  const tx = createQueryable((statement, parameters) => driver.query(statement, parameters));
  const db = createQueryable((statement, parameters) =>
    runExclusive(() => driver.query(statement, parameters)),
  );
  return Object.assign(db, {
    transaction: <Result>(callback: (tx: Queryable) => Promise<Result>) =>
      runExclusive(() => runInTransaction(driver, () => callback(tx))),
  });
}

/** Like `inArray`, with one bound parameter for any number of `values`. */
export function inList(column: SQLWrapper, values: Iterable<string | number>): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;
}

/**
 * Inserts any number of rows, and skips those that violate a uniqueness constraint. The rows are
 * bound as one JSON parameter, because building a parameter per value dominates the time of a sync.
 */
export async function insertMissingRows<Table extends SQLiteTable>(
  db: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => {
      const value = row[key] === undefined ? column.default : row[key];
      return value === undefined || value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const fields = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the start of a join condition.
  await db
    .insert(table)
    .select(sql`select ${fields} from json_each(${JSON.stringify(tuples)}) where true`)
    .onConflictDoNothing();
}
