import Sqlite from 'better-sqlite3';

import type { DatabaseDriver, SqlValue } from '@/services/types';

export function createSqliteDriver(filename = ':memory:'): DatabaseDriver {
  const database = new Sqlite(filename);
  return {
    query: async (sql, parameters) => {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    executeScript: async (sql) => void database.exec(sql),
  };
}
