import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStore, Unsubscribe } from '@/services/types';
import { runInBackground, type MailContext } from '@/sync/context';
import { QUERY_CACHE_KEY } from '@/sync/storageKeys';

export const THREAD_LIST_QUERY_KEY = ['mail', 'threadList'] as const;

/** Change this when the shape of a thread list page changes. */
const PERSISTED_FORMAT = '1';

/** Queries read SQLite: they run offline, and only a change event makes them stale. */
export function createQueryClient(options: { gcTime?: number } = {}): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, ...options },
      mutations: { networkMode: 'always', ...options },
    },
  });
}

async function invalidateQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation does not restart a query's first fetch, which may have read before the write.
  // That fetch finishes first, so that a stream of changes cannot keep a screen empty.
  const firstFetches = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    ...firstFetches.map(async (query) => {
      await Promise.allSettled([query.promise]);
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }),
  ]);
}

/** Refetches the queries whose key starts with a change's topic. */
export function subscribeToChanges(queryClient: QueryClient, context: MailContext): Unsubscribe {
  return context.changes.subscribe((topic) => {
    const affectsEveryQuery = topic === 'accountDeletion';
    if (affectsEveryQuery) queryClient.removeQueries({ type: 'inactive' });
    runInBackground(invalidateQueries(queryClient, affectsEveryQuery ? [] : [topic]));
  });
}

function isVisibleThreadList(query: Query): boolean {
  const isThreadList = THREAD_LIST_QUERY_KEY.every((part, index) => query.queryKey[index] === part);
  return isThreadList && query.isActive() && query.state.status === 'success';
}

function serializeFirstPages(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => {
    const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
    const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
    return { ...query, state: { ...query.state, data, isInvalidated: true } };
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Persists only the first page of the visible list, for the first frame at launch. */
export function createPersistOptions(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeFirstPages,
    }),
    buster: PERSISTED_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isVisibleThreadList },
  };
}
