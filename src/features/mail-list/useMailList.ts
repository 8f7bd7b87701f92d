import { useCallback } from 'react';

import { useThreadList, type ThreadList } from '@/hooks/useThreadList';
import { removeDuplicates } from '@/lib/collections';
import type { ThreadListItem, ThreadListSelector } from '@/lib/mailTypes';

import { useHeldRows } from './heldRows';
import { useListState } from './useListState';
import { useMarkAllRead } from './useMarkAllRead';
import { useOpenThread } from './useOpenThread';

export interface MailList {
  list: ThreadList;
  /** The rows of `list`, without the new mail that is held back while `isScrolled`. */
  visibleRows: ThreadListItem[];
  newRowCount: number;
  isScrolled: boolean;
  setScrolled(isScrolled: boolean): void;
  loadNextPage(): void;
  openThread(item: ThreadListItem): void;
  refresh(): Promise<void>;
  markAllRead(): Promise<void>;
}

const NO_THREAD_IDS: string[] = [];

/** The rows of `selector`. A thread opened from Unread stays until the view is left or refreshed. */
export function useMailList(selector: ThreadListSelector, listName: string): MailList {
  const [retainedThreadIds, updateRetainedThreadIds] = useListState(selector, NO_THREAD_IDS);
  const list = useThreadList(selector, retainedThreadIds);
  const [isScrolled, updateIsScrolled] = useListState(selector, false);
  if (isScrolled && list.rows.length === 0) updateIsScrolled(() => false);
  const { visibleRows, newRowCount } = useHeldRows(list.rows, isScrolled);
  const navigateToThread = useOpenThread(selector);
  const markListRead = useMarkAllRead(selector, listName);

  const openThread = useCallback(
    (item: ThreadListItem) => {
      if (selector.view === 'unread') {
        updateRetainedThreadIds((threadIds) => removeDuplicates([...threadIds, ...item.threadIds]));
      }
      navigateToThread(item);
    },
    [selector, updateRetainedThreadIds, navigateToThread],
  );

  function releaseRetainedThreads(): void {
    updateRetainedThreadIds(() => NO_THREAD_IDS);
  }

  return {
    list,
    visibleRows,
    newRowCount,
    isScrolled,
    setScrolled: (value) => {
      if (value !== isScrolled) updateIsScrolled(() => value);
    },
    loadNextPage: () => {
      if (list.hasMore && !list.isLoadingMore && !list.loadMoreError) list.loadMore();
    },
    openThread,
    refresh: () => {
      releaseRetainedThreads();
      return list.refresh();
    },
    markAllRead: async () => {
      if (await markListRead()) releaseRetainedThreads();
    },
  };
}
