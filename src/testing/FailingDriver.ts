import type { DatabaseDriver, SqlValue } from '@/services/types';

const WRITE_PATTERN = /^(insert|update|delete) /;

const FAILURE_MESSAGE = 'database or disk is full';

/** Drizzle wraps the driver's error in its own. */
export function isInjectedFailure(error: unknown): boolean {
  const { cause } = error as { cause?: Error };
  return cause?.message === FAILURE_MESSAGE;
}

/** Passes statements to `driver`, and fails a chosen write as a full disk would. */
export class FailingDriver implements DatabaseDriver {
  private readonly driver: DatabaseDriver;
  private remainingWriteCount = Infinity;

  constructor(driver: DatabaseDriver) {
    this.driver = driver;
  }

  /** Lets `writeCount` writes succeed and fails the next one. */
  failWriteAfter(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  clearFault(): void {
    this.remainingWriteCount = Infinity;
  }

  async query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    if (WRITE_PATTERN.test(sql)) {
      this.remainingWriteCount -= 1;
      if (this.remainingWriteCount === -1) throw new Error(FAILURE_MESSAGE);
    }
    return this.driver.query(sql, parameters);
  }

  executeScript(sql: string): Promise<void> {
    return this.driver.executeScript(sql);
  }
}
