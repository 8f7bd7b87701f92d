import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSqliteDriver } from '@/testing/sqliteDriver';

import { createDatabase, insertMissingRows } from './database';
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

it('inserts rows with their text, JSON, booleans and nulls intact', async () => {
  const driver = createSqliteDriver();
  const db = createDatabase(driver);
  const notes = sqliteTable('notes', {
    body: text(),
    tags: text({ mode: 'json' }).$type<string[]>(),
    isPinned: integer({ mode: 'boolean' }).default(true),
  });
  await driver.executeScript('create table notes (body text, tags text, is_pinned integer)');
  const first = { body: '["007"] \' \\ \n 🧵', tags: ['"a"'], isPinned: false };

  await insertMissingRows(db, notes, [first, {}]);

  expect(await db.select().from(notes)).toEqual([
    first,
    { body: null, tags: null, isPinned: true },
  ]);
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
