import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  SEARCH_PAGE_SIZE,
  searchThreads,
  type SearchResults,
  type ThreadSearch,
} from '@/db/search/searchThreads';
import { useMailContext } from '@/hooks/useMailContext';

export interface SearchResultsState {
  /** The previous search's until this one's are read. Undefined before the first. */
  data: SearchResults | undefined;
  /** True while `data` belongs to the previous search. */
  isStale: boolean;
  isError: boolean;
  loadNextPage(): void;
  retry(): void;
}

export const INDEXING_REFETCH_INTERVAL_MS = 500;

/** Searches the phone, and again after each change to the mail and while the index has a backlog. */
export function useSearchResults(search: Omit<ThreadSearch, 'maxResultCount'>): SearchResultsState {
  const { db, services } = useMailContext();
  const [paging, setPaging] = useState({ query: search.query, pageCount: 1 });
  const pageCount = paging.query === search.query ? paging.pageCount : 1;
  const pagedSearch = { ...search, maxResultCount: pageCount * SEARCH_PAGE_SIZE };

  const { data, dataUpdatedAt, isPlaceholderData, isError, refetch } = useQuery({
    queryKey: ['mail', 'search', pagedSearch],
    queryFn: ({ signal }) => searchThreads(db, pagedSearch, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const isIndexing = data?.isIndexing;
  useEffect(() => {
    if (!isIndexing) return undefined;
    return services.clock.schedule(() => void refetch(), INDEXING_REFETCH_INTERVAL_MS);
  }, [isIndexing, dataUpdatedAt, services, refetch]);

  function loadNextPage(): void {
    if (!data?.hasMore || isPlaceholderData) return;
    setPaging({ query: search.query, pageCount: pageCount + 1 });
  }

  return { data, isStale: isPlaceholderData, isError, loadNextPage, retry: () => void refetch() };
}
