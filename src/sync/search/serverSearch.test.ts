import { listServerMailboxes } from '@/db/search/searchScope';
import { NO_FILTERS, parseSearchTerms } from '@/lib/search/query';
import type { ServerKind } from '@/testing/FakeMailServer';
import { createTestHarness } from '@/testing/harness';
import { DEFAULT_SEARCH_SCOPE } from '@/testing/search';

import { flushPendingActions } from '../actions/flush';
import { archiveThreads, trashThreads } from '../actions/threadActions';
import { createServerSearch } from './serverSearch';

const SEARCH_ROUTE = 'POST /mail/search';

/** Starts a search of the Inbox or All Mail, whose response waits for `finishSearch`. */
async function startSearch(kind: ServerKind) {
  const harness = createTestHarness();
  const { context, gateway } = harness;
  const { account, server } = await harness.addAccount({ kind });
  server.reportsDestinationUids = false;
  server.addMessage('INBOX', { subject: 'Lunch' });
  await harness.sync();
  const target = { threadIds: (await harness.getRow('Lunch')).threadIds };

  const query = { terms: parseSearchTerms('Lunch'), filters: NO_FILTERS };
  const mailboxes = await listServerMailboxes(context.db, DEFAULT_SEARCH_SCOPE);
  const releaseResponse = gateway.holdNextResponse(SEARCH_ROUTE);
  const pageLoad = createServerSearch(context, query, mailboxes.slice(0, 1)).loadNextPages();
  while (gateway.listRequests(SEARCH_ROUTE).length === 0) await new Promise(setImmediate);

  function finishSearch() {
    releaseResponse();
    return pageLoad;
  }
  return { harness, context, account, target, finishSearch };
}

describe.each(['imap', 'gmail'] as const)('a search in flight on %s', (kind) => {
  it.each([
    ['archived', archiveThreads],
    ['deleted', trashThreads],
  ])('does not restore a row that the user %s', async (_, removeThreads) => {
    const { harness, context, account, target, finishSearch } = await startSearch(kind);
    await removeThreads(context, target);
    await flushPendingActions(context, account.id);

    await finishSearch();

    expect(await harness.listSubjects()).toEqual([]);
  });

  it('is requested once when no action overlaps it', async () => {
    const { harness, finishSearch } = await startSearch(kind);

    await finishSearch();

    expect(harness.gateway.listRequests(SEARCH_ROUTE)).toHaveLength(1);
  });
});
