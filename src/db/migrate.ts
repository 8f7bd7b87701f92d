import type { DatabaseDriver } from '@/services/types';

import bundledMigrations from './migrations/bundle.json';
import { runInTransaction } from './transaction';

/** Applies each script past the database's `user_version`, each in its own transaction. */
export async function migrateDatabase(
  driver: DatabaseDriver,
  migrations: string[] = bundledMigrations,
): Promise<void> {
  const [versionRow] = await driver.query('PRAGMA user_version', []);
  const currentVersion = Number(versionRow?.[0]);
  if (currentVersion > migrations.length) {
    throw new Error(
      `Database version ${currentVersion} is newer than the supported ${migrations.length}.`,
    );
  }

  // Drizzle alters a table by copying and dropping it, which must not cascade.
  await driver.executeScript('PRAGMA foreign_keys = OFF');
  for (const [index, script] of migrations.entries()) {
    if (index < currentVersion) continue;
    await runInTransaction(driver, () =>
      driver.executeScript(`${script};\nPRAGMA user_version = ${index + 1}`),
    );
  }
  await driver.executeScript('PRAGMA foreign_keys = ON');
}
