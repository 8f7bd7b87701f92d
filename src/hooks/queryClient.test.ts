import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { flushPromises } from '@/testing/FakeClock';
import { FakeKeyValueStore } from '@/testing/fakeServices';
import { createTestHarness } from '@/testing/harness';

import {
  createPersistOptions,
  createQueryClient,
  subscribeToChanges,
  THREAD_LIST_QUERY_KEY,
} from './queryClient';

function setUp() {
  const { context } = createTestHarness();
  const queryClient = createQueryClient({ gcTime: Infinity });
  subscribeToChanges(queryClient, context);
  return { context, queryClient };
}

it('repeats a first fetch that may have read before a change', async () => {
  const { context, queryClient } = setUp();
  let storedValue = 'before';
  const observer = new QueryObserver(queryClient, {
    queryKey: ['mail'],
    queryFn: () => Promise.resolve(storedValue),
  });
  observer.subscribe(() => {});

  storedValue = 'after';
  context.changes.emit('mail');
  await flushPromises();

  expect(observer.getCurrentResult().data).toBe('after');
});

it('shows the result of a first fetch although a change arrives meanwhile', async () => {
  const { context, queryClient } = setUp();
  const finishFetches: ((value: string) => void)[] = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['mail'],
    queryFn: () => new Promise<string>((resolve) => finishFetches.push(resolve)),
  });
  observer.subscribe(() => {});

  context.changes.emit('mail');
  await flushPromises();
  finishFetches[0]?.('first');
  await flushPromises();

  expect(observer.getCurrentResult().data).toBe('first');
});

it('drops the unused queries of every topic when an account is deleted', () => {
  const { context, queryClient } = setUp();
  queryClient.setQueryData(['drafts'], ['A draft']);

  context.changes.emit('accountDeletion');

  expect(queryClient.getQueryData(['drafts'])).toBeUndefined();
});

it('restores only the first page of the visible list, marked for a refetch', async () => {
  const { queryClient } = setUp();
  const queryKey = [...THREAD_LIST_QUERY_KEY, 'visible'];
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey,
    queryFn: ({ pageParam }) => `Page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: () => 2,
  });
  observer.subscribe(() => {});
  await observer.refetch();
  await observer.fetchNextPage();
  queryClient.setQueryData([...THREAD_LIST_QUERY_KEY, 'hidden'], { pages: [], pageParams: [] });
  const options = createPersistOptions(new FakeKeyValueStore());
  await persistQueryClientSave({ ...options, queryClient });
  const launched = createQueryClient({ gcTime: Infinity });

  await persistQueryClientRestore({ ...options, queryClient: launched });

  expect(launched.getQueryCache().getAll()).toMatchObject([
    { queryKey, state: { data: { pages: ['Page 1'] }, isInvalidated: true } },
  ]);
});
