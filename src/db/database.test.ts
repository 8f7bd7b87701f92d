import { createSqliteDriver } from '@/testing/sqliteDriver';

import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import { getSettings, saveSettings } from './settings';

describe('transaction', () => {
  it('rolls back when the callback throws', async () => {
    const db = createDatabase(createSqliteDriver());

    const failing = db.transaction(async (tx) => {
      await saveSettings(tx, { theme: 'dark' });
      throw new Error('Stop');
    });

    await expect(failing).rejects.toThrow('Stop');
    expect((await getSettings(db)).theme).toBe('system');
  });

  it('does not roll back a write that was made beside it', async () => {
    const db = createDatabase(createSqliteDriver());

    await Promise.allSettled([
      db.transaction(async (tx) => {
        await getSettings(tx);
        throw new Error('Stop');
      }),
      saveSettings(db, { theme: 'dark' }),
    ]);

    expect((await getSettings(db)).theme).toBe('dark');
  });
});

describe('migrateDatabase', () => {
  const CREATE = 'create table notes (text)';
  const INSERT = "insert into notes values ('a')";

  it('applies each migration once', async () => {
    const driver = createSqliteDriver();
    await migrateDatabase(driver, [CREATE]);

    await migrateDatabase(driver, [CREATE, INSERT]);
    await migrateDatabase(driver, [CREATE, INSERT]);

    expect(await driver.query('select * from notes', [])).toEqual([['a']]);
  });

  it('leaves no part of a migration that fails', async () => {
    const driver = createSqliteDriver();

    await expect(migrateDatabase(driver, [CREATE, `${INSERT}; nonsense`])).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });

    expect(await driver.query('select * from notes', [])).toEqual([]);
  });

  it('refuses a database from a newer version', async () => {
    const driver = createSqliteDriver();
    await migrateDatabase(driver, [CREATE, INSERT]);

    await expect(migrateDatabase(driver, [CREATE])).rejects.toThrow('version 2 is newer');
  });
});
