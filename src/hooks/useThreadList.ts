import {
  hashKey,
  replaceEqualDeep,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import {
  listThreadItemsByIds,
  listThreadPage,
  type ThreadCursor,
  type ThreadPage,
} from '@/db/threadList';
import type { ThreadListItem, ThreadListSelector } from '@/lib/mailTypes';
import { runInBackground } from '@/sync/context';
import { loadOlderThreads, refreshList, syncOpenedList } from '@/sync/syncList';

import { THREAD_LIST_QUERY_KEY } from './queryClient';
import { useMailContext } from './useMailContext';
import { useIsOnline } from './useSyncStatus';

export interface ThreadList {
  /** A row keeps its identity until its content changes. */
  rows: ThreadListItem[];
  isLoading: boolean;
  error: Error | null;
  /** True if further rows are stored, or can be loaded from a server. */
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreError: Error | null;
  loadMore(): void;
  refresh(): Promise<void>;
}

type Pages = InfiniteData<ThreadPage>;

const NO_THREAD_IDS: string[] = [];

/** Matches rows by id. The default matches by index, so a new first row would change them all. */
function reuseEqualRows(previous: unknown, next: unknown): Pages {
  const previousRows = (previous as Pages | undefined)?.pages.flatMap((page) => page.items) ?? [];
  const previousById = new Map(previousRows.map((row) => [row.id, row]));
  const { pages, pageParams } = next as Pages;
  return {
    pageParams,
    pages: pages.map((page) => ({
      ...page,
      items: page.items.map((row) => replaceEqualDeep(previousById.get(row.id), row)),
    })),
  };
}

function insertRetainedRows(rows: ThreadListItem[], retained: ThreadListItem[]): ThreadListItem[] {
  if (retained.length === 0) return rows;
  const listedIds = new Set(rows.flatMap((row) => row.threadIds));
  return [...rows, ...retained.filter((row) => !listedIds.has(row.id))].sort(
    (left, right) => right.date - left.date || (left.id < right.id ? 1 : -1),
  );
}

/** Returns the same object for as long as `selector` is equal, so callers can write it inline. */
function useStableSelector(selector: ThreadListSelector): ThreadListSelector {
  const [stableSelector, setStableSelector] = useState(selector);
  if (hashKey([stableSelector]) === hashKey([selector])) return stableSelector;
  setStableSelector(selector);
  return selector;
}

/** `retainedThreadIds` stay in the list for as long as they are in the Inbox. */
export function useThreadList(
  currentSelector: ThreadListSelector,
  retainedThreadIds: string[] = NO_THREAD_IDS,
): ThreadList {
  const context = useMailContext();
  const { db, services } = context;
  const selector = useStableSelector(currentSelector);
  const isOnline = useIsOnline();

  const { data, error, isPending, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [...THREAD_LIST_QUERY_KEY, selector],
      queryFn: ({ pageParam: after }) =>
        db.transaction((tx) =>
          listThreadPage(tx, selector, { after, isOnline: services.isOnline.getValue() }),
        ),
      initialPageParam: null as ThreadCursor | null,
      getNextPageParam: (page) => page.nextCursor,
      structuralSharing: reuseEqualRows,
    });

  const { data: retainedRows } = useQuery({
    queryKey: ['mail', 'retainedThreads', selector.scope, retainedThreadIds],
    queryFn: () =>
      listThreadItemsByIds(db, retainedThreadIds, { listKey: 'inbox', scope: selector.scope }),
    enabled: retainedThreadIds.length > 0,
    placeholderData: (previous) => (retainedThreadIds.length > 0 ? previous : undefined),
    gcTime: 0,
  });

  const pageCount = data?.pages.length ?? 0;
  const loadNextPage = useCallback(async () => {
    // A refetch of the loaded pages takes the place of this request, which then has to be repeated.
    for (;;) {
      const result = await fetchNextPage({ cancelRefetch: false });
      if (result.isError || !result.hasNextPage) return;
      if ((result.data?.pages.length ?? 0) > pageCount) return;
    }
  }, [fetchNextPage, pageCount]);

  const older = useMutation({
    mutationKey: ['olderThreads', selector],
    mutationFn: async () => {
      await loadOlderThreads(context, selector);
      await loadNextPage();
    },
  });

  useEffect(() => {
    if (isOnline) runInBackground(syncOpenedList(context, selector));
  }, [context, selector, isOnline]);

  const rows = useMemo(
    () => insertRetainedRows(data?.pages.flatMap((page) => page.items) ?? [], retainedRows ?? []),
    [data, retainedRows],
  );
  const hasOlderOnServer = isOnline && Boolean(data?.pages.at(-1)?.hasOlderOnServer);
  const { isPending: isLoadingOlder, mutate: loadOlder } = older;

  const loadMore = useCallback(() => {
    if (hasNextPage) runInBackground(loadNextPage());
    else if (hasOlderOnServer && !isLoadingOlder) loadOlder();
  }, [hasNextPage, loadNextPage, hasOlderOnServer, isLoadingOlder, loadOlder]);

  const refresh = useCallback(async () => {
    // Only a change refetches the query, and a sync may bring none.
    if (error) await refetch();
    await refreshList(context, selector);
  }, [context, selector, error, refetch]);

  return {
    rows,
    isLoading: isPending,
    error,
    hasMore: hasNextPage || hasOlderOnServer,
    isLoadingMore: isFetchingNextPage || isLoadingOlder,
    loadMoreError: older.error,
    loadMore,
    refresh,
  };
}
