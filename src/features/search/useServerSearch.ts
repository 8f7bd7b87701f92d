import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listServerMailboxes, type SearchScope } from '@/db/search/searchScope';
import { useMailContext } from '@/hooks/useMailContext';
import type { SearchQuery } from '@/lib/search/query';
import { runInBackground } from '@/sync/context';
import { createServerSearch, type MailboxSearch } from '@/sync/search/serverSearch';

export interface ServerSearchState {
  /** Undefined until the scope's mailboxes are loaded. */
  mailboxSearches: MailboxSearch[] | undefined;
  loadNextPages(accountId?: string): void;
}

/** A new `query` object or another `scope` starts an idle search and discards the previous one. */
export function useServerSearch(query: SearchQuery, scope: SearchScope): ServerSearchState {
  const context = useMailContext();
  // Most mail to another person is in Sent.
  const includesSent = query.terms.some(({ field }) => field === 'recipient');
  const { data: mailboxes } = useQuery({
    queryKey: ['mail', 'searchedMailboxes', scope, includesSent],
    queryFn: () => listServerMailboxes(context.db, scope, { includesSent }),
    gcTime: 0,
  });
  const search = useMemo(
    () => createServerSearch(context, query, mailboxes ?? []),
    [context, query, mailboxes],
  );
  const { mailboxSearches } = useStore(search.store);

  return {
    mailboxSearches: mailboxes && mailboxSearches,
    loadNextPages: (accountId) => runInBackground(search.loadNextPages(accountId)),
  };
}
