import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  deleteRecentSearch,
  deleteRecentSearches,
  insertRecentSearch,
  listRecentSearches,
} from '@/db/search/recentSearches';
import { useMailContext } from '@/hooks/useMailContext';
import { parseSearchTerms } from '@/lib/search/query';
import { runInBackground } from '@/sync/context';

const TOPIC = 'recentSearches';

/** Newest first. Undefined while loading. */
export function useRecentSearches(): string[] | undefined {
  const { db } = useMailContext();
  return useQuery({ queryKey: [TOPIC], queryFn: () => listRecentSearches(db) }).data;
}

interface RecentSearchCommands {
  /** Ignores an `input` without terms. */
  add(input: string): void;
  remove(input: string): void;
  clear(): void;
}

export function useRecentSearchCommands(): RecentSearchCommands {
  const { db, changes } = useMailContext();
  return useMemo(() => {
    const emitAfter = (write: Promise<void>) =>
      runInBackground(write.then(() => changes.emit(TOPIC)));
    return {
      add: (input) => {
        if (parseSearchTerms(input).length > 0) emitAfter(insertRecentSearch(db, input.trim()));
      },
      remove: (input) => emitAfter(deleteRecentSearch(db, input)),
      clear: () => emitAfter(deleteRecentSearches(db)),
    };
  }, [db, changes]);
}
