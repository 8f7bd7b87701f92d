import { Mutex } from 'async-mutex';
import { openDatabaseSync } from 'expo-sqlite';

import type { DatabaseDriver, SqlValue } from '../types';

const DATABASE_NAME = 'braid.db';

export function createDatabaseDriver(): DatabaseDriver {
  // FTS5 owns prepared statements of its own, which expo-sqlite would finalize twice on close.
  const database = openDatabaseSync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  // expo-sqlite runs calls on a concurrent queue, so the mutex provides the call order.
  const mutex = new Mutex();

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  }

  return {
    query: (sql, parameters) => mutex.runExclusive(() => runStatement(sql, parameters)),
    executeScript: (sql) => mutex.runExclusive(() => database.execAsync(sql)),
  };
}
