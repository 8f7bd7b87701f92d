import type { DatabaseDriver } from '@/services/types';

export async function runInTransaction<Result>(
  driver: DatabaseDriver,
  callback: () => Promise<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN');
  try {
    const result = await callback();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back and ROLLBACK fails too.
    // The original error is the one to report.
    await Promise.allSettled([driver.executeScript('ROLLBACK')]);
    throw error;
  }
}
