import { deleteAccount } from '@/sync/accounts';
import { createTestHarness } from '@/testing/harness';

import { insertRecentSearch, listRecentSearches, MAX_RECENT_SEARCHES } from './recentSearches';

async function listAfterInserting(queries: string[]) {
  const { db } = createTestHarness().context;
  for (const query of queries) await insertRecentSearch(db, query);
  return listRecentSearches(db);
}

describe('recent searches', () => {
  it('moves a repeated search to the top', async () => {
    expect(await listAfterInserting(['lisbon', 'invoice', 'lisbon'])).toEqual([
      'lisbon',
      'invoice',
    ]);
  });

  it('drops the oldest search past the limit', async () => {
    const queries = Array.from({ length: MAX_RECENT_SEARCHES + 1 }, (_, index) => `query ${index}`);

    expect(await listAfterInserting(queries)).toEqual(queries.slice(1).reverse());
  });

  it('are deleted with the last account', async () => {
    const { context, addAccount } = createTestHarness();
    const { account } = await addAccount();
    await insertRecentSearch(context.db, 'from:maya@example.test');

    await deleteAccount(context, account.id);

    expect(await listRecentSearches(context.db)).toEqual([]);
  });
});
