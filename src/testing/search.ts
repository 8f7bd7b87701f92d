import { updateSearchIndex } from '@/db/search/searchIndex';
import type { SearchScope } from '@/db/search/searchScope';
import {
  SEARCH_PAGE_SIZE,
  searchThreads,
  type SearchResults,
  type ThreadSearch,
} from '@/db/search/searchThreads';
import { NO_FILTERS, parseSearchTerms, type SearchFilters } from '@/lib/search/query';

import type { TestHarness } from './harness';

export const DEFAULT_SEARCH_SCOPE: SearchScope = { accountId: null, origin: { view: 'inbox' } };

type SearchOptions = Partial<Omit<ThreadSearch, 'query'>> & { filters?: Partial<SearchFilters> };

export function searchStoredMail(
  { context }: TestHarness,
  input: string,
  { filters, ...options }: SearchOptions = {},
): Promise<SearchResults> {
  return searchThreads(context.db, {
    query: { terms: parseSearchTerms(input), filters: { ...NO_FILTERS, ...filters } },
    scope: DEFAULT_SEARCH_SCOPE,
    maxResultCount: SEARCH_PAGE_SIZE,
    ...options,
  });
}

/** Indexes all stored mail first. */
export async function searchSubjects(
  harness: TestHarness,
  input: string,
  options?: SearchOptions,
): Promise<string[]> {
  await updateSearchIndex(harness.context.db);
  const { results } = await searchStoredMail(harness, input, options);
  return results.map(({ item }) => item.subject);
}
