import { CircleAlert } from 'lucide-react-native';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SkeletonRows } from '@/components/Skeleton';
import { ThreadListProvider } from '@/components/thread/ThreadListProvider';
import type { Account } from '@/db/schema/accounts';
import { getDiscardView, getMailScope, type SearchScope } from '@/db/search/searchScope';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { ThreadListItem } from '@/lib/mailTypes';
import { hasFilters, type SearchQuery } from '@/lib/search/query';

import { FailureBanners } from './FailureBanners';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';
import { ServerSearchCard } from './ServerSearchCard';
import { getServerStatus, listSearchFailures } from './serverStatus';
import { useOpenResult } from './useOpenResult';
import { useSearchResults } from './useSearchResults';
import { useServerSearch } from './useServerSearch';

interface SearchResultsViewProps {
  query: SearchQuery;
  scope: SearchScope;
  /** The accounts in `scope`. */
  accounts: Account[];
  /** Called when the user opens a result or searches the server. */
  onCommit(): void;
  onClearFilters(): void;
}

/** One list of what the phone and the servers found. */
export function SearchResultsView({
  query,
  scope,
  accounts,
  onCommit,
  onClearFilters,
}: SearchResultsViewProps): ReactElement {
  const isOnline = useIsOnline();
  const openResult = useOpenResult();
  const [openedMessageIds, setOpenedMessageIds] = useState<string[]>([]);
  const { mailboxSearches, loadNextPages } = useServerSearch(query, scope);
  const serverMessageIds = mailboxSearches?.flatMap((search) => search.messageIds) ?? [];
  const { data, isStale, isError, loadNextPage, retry } = useSearchResults({
    query,
    scope,
    serverMessageIds,
    retainedMessageIds: query.filters.unread ? openedMessageIds : [],
  });
  const source = useMemo(() => {
    const view = getDiscardView(scope);
    return view && { scope: getMailScope(scope), view };
  }, [scope]);

  if (isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Couldn’t search"
        message="The mail on this phone couldn’t be read."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (!data) return <SkeletonRows />;

  const status = mailboxSearches && getServerStatus({ accounts, mailboxSearches, isOnline, query });
  const hasServerResults = serverMessageIds.length > 0;
  const failures = listSearchFailures(accounts, mailboxSearches ?? []);
  const banners = <FailureBanners failures={failures} onRetry={loadNextPages} />;

  function searchServer(): void {
    Keyboard.dismiss();
    onCommit();
    loadNextPages();
  }

  function openItem(item: ThreadListItem): void {
    const result = data?.results.find((each) => each.item.id === item.id);
    if (!result) return;
    if (query.filters.unread) setOpenedMessageIds([...openedMessageIds, result.messageId]);
    onCommit();
    openResult(result);
  }

  function renderServerCard(isFloating: boolean): ReactElement | null {
    if (!status) return null;
    return <ServerSearchCard status={status} isFloating={isFloating} onPress={searchServer} />;
  }

  return (
    <ThreadListProvider source={source} onOpen={openItem}>
      {data.results.length > 0 ? (
        <ResultList
          data={data}
          query={query}
          title={hasServerResults ? 'On this phone and the server' : 'On this phone'}
          banners={banners}
          canCardFloat={status?.kind !== 'complete'}
          renderServerCard={renderServerCard}
          onEndReached={loadNextPage}
        />
      ) : (
        <NoResults
          banners={banners}
          serverCard={renderServerCard(false)}
          // The server's messages are stored before the list is read again.
          serverStatusKind={isStale && hasServerResults ? 'searching' : status?.kind}
          isIndexing={data.isIndexing}
          onClearFilters={hasFilters(query.filters) ? onClearFilters : undefined}
        />
      )}
    </ThreadListProvider>
  );
}
