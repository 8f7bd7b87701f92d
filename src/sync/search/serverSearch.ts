import { createStore, type StoreApi } from 'zustand/vanilla';

import { GatewayError, type GatewayErrorCode } from '@/api/errors';
import { requestSearch } from '@/api/mail';
import type { Schemas } from '@/api/types';
import type { SearchedMailbox } from '@/db/search/searchScope';
import { listServerTerms, type SearchQuery } from '@/lib/search/query';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';
import { storeServerSummaries } from '../storeMessages';

/** The gateway refuses more terms in one field. */
export const MAX_SERVER_SEARCH_TERMS = 20;
export const SERVER_PAGE_SIZE = 50;

export type SearchErrorCode = GatewayErrorCode | 'local_failure';

export interface MailboxSearch {
  mailbox: SearchedMailbox;
  /** "paused" has a page that was not requested yet. */
  status: 'idle' | 'searching' | 'paused' | 'failed' | 'complete';
  errorCode: SearchErrorCode | null;
  nextBeforeUid: number | null;
  /** The stored messages that the server found so far. */
  messageIds: string[];
}

/** The state of one query. A late response changes only the search that requested it. */
export interface ServerSearch {
  store: StoreApi<{ mailboxSearches: MailboxSearch[] }>;
  /** Requests, in parallel, the next page of each unfinished mailbox, or of one account's. */
  loadNextPages(accountId?: string): Promise<void>;
}

function buildCriteria({ terms, filters }: SearchQuery): Schemas['SearchCriteria'] {
  return {
    text: listServerTerms(terms, 'text'),
    sender: listServerTerms(terms, 'sender'),
    recipient: listServerTerms(terms, 'recipient'),
    subject: listServerTerms(terms, 'subject'),
    ...filters,
  };
}

export function exceedsServerTermLimit({ terms }: SearchQuery): boolean {
  return terms.some(({ field }) => listServerTerms(terms, field).length > MAX_SERVER_SEARCH_TERMS);
}

async function fetchNextPage(
  context: MailContext,
  query: SearchQuery,
  search: MailboxSearch,
): Promise<Partial<MailboxSearch>> {
  const { mailbox } = search;
  const { accountId } = mailbox;
  const requestPage = () =>
    withAuthorization(context, accountId, (headers) =>
      requestSearch(context.gateway, headers, {
        mailbox: mailbox.path,
        criteria: buildCriteria(query),
        beforeUid: search.nextBeforeUid,
        limit: SERVER_PAGE_SIZE,
      }),
    );

  // A search can be slow, so it runs without the account's lock. If an action is confirmed
  // meanwhile, the response would restore the earlier state and is requested again under the lock.
  const initialActionCount = context.confirmedActionCounts.get(accountId);
  const response = await requestPage();
  return context.runExclusive(accountId, async () => {
    const isStale = context.confirmedActionCounts.get(accountId) !== initialActionCount;
    const { uidValidity, messages, nextBeforeUid } = isStale ? await requestPage() : response;
    const pageIds = await storeServerSummaries(context, mailbox.id, uidValidity, messages);
    return {
      status: nextBeforeUid === null ? 'complete' : 'paused',
      nextBeforeUid,
      messageIds: [...search.messageIds, ...pageIds],
    };
  });
}

export function createServerSearch(
  context: MailContext,
  query: SearchQuery,
  mailboxes: SearchedMailbox[],
): ServerSearch {
  const store: ServerSearch['store'] = createStore(() => ({
    mailboxSearches: mailboxes.map((mailbox): MailboxSearch => ({
      mailbox,
      status: 'idle',
      errorCode: null,
      nextBeforeUid: null,
      messageIds: [],
    })),
  }));

  function updateSearch(mailbox: SearchedMailbox, changes: Partial<MailboxSearch>): void {
    store.setState(({ mailboxSearches }) => ({
      mailboxSearches: mailboxSearches.map((search) =>
        search.mailbox === mailbox ? { ...search, ...changes } : search,
      ),
    }));
  }

  async function loadNextPage(search: MailboxSearch): Promise<void> {
    updateSearch(search.mailbox, { status: 'searching', errorCode: null });
    try {
      updateSearch(search.mailbox, await fetchNextPage(context, query, search));
    } catch (error) {
      const errorCode = error instanceof GatewayError ? error.code : 'local_failure';
      updateSearch(search.mailbox, { status: 'failed', errorCode });
      if (errorCode === 'local_failure') throw error;
    }
  }

  async function loadNextPages(accountId?: string): Promise<void> {
    const searches = store
      .getState()
      .mailboxSearches.filter(({ status }) => status !== 'searching' && status !== 'complete')
      .filter(({ mailbox }) => accountId === undefined || mailbox.accountId === accountId);
    await Promise.all(searches.map(loadNextPage));
  }

  return { store, loadNextPages };
}
