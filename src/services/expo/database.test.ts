import { openDatabaseSync } from 'expo-sqlite';

import { createDatabaseDriver } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function createDriver(getAllAsync: () => Promise<unknown>) {
  const calls: string[] = [];
  (openDatabaseSync as jest.Mock).mockReturnValue({
    async prepareAsync(sql: string) {
      calls.push(`prepare ${sql}`);
      return {
        executeForRawResultAsync: async () => ({ getAllAsync }),
        finalizeAsync: async () => calls.push(`finalize ${sql}`),
      };
    },
  });
  return { driver: createDatabaseDriver(), calls };
}

it('returns rows as arrays of column values', async () => {
  const { driver } = createDriver(async () => [[1, 'a']]);

  expect(await driver.query('A', [])).toEqual([[1, 'a']]);
});

it('finishes one statement before it starts the next', async () => {
  const { driver, calls } = createDriver(async () => []);

  await Promise.all([driver.query('A', []), driver.query('B', [])]);

  expect(calls).toEqual(['prepare A', 'finalize A', 'prepare B', 'finalize B']);
});

it('finalizes a statement that fails', async () => {
  const { driver, calls } = createDriver(() => Promise.reject(new Error('disk full')));

  await expect(driver.query('A', [])).rejects.toThrow('disk full');
  expect(calls).toContain('finalize A');
});
