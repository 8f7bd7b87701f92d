import { act, waitFor } from '@testing-library/react-native';

import { THREAD_PAGE_SIZE } from '@/db/threadList';
import type { MailView } from '@/lib/mailTypes';
import { archiveThreads, setThreadsSeen, setThreadsStarred } from '@/sync/actions/threadActions';
import { daysAgo } from '@/testing/builders';
import { createTestHarness, selectUnified } from '@/testing/harness';
import { renderHookWithProviders } from '@/testing/render';

import { useThreadList } from './useThreadList';

async function setUp({ recentCount = 3, oldCount = 0, view = 'inbox' as MailView } = {}) {
  const harness = createTestHarness();
  const { server } = await harness.addAccount();
  for (let index = 0; index < oldCount; index += 1) {
    server.addMessage('INBOX', { date: daysAgo(200 - index) });
  }
  for (let index = 0; index < recentCount; index += 1) server.addMessage('INBOX');
  await harness.sync();
  const { result, rerender } = renderHookWithProviders(
    (retainedIds: string[]) => useThreadList(selectUnified(view), retainedIds),
    { harness, initialProps: [] as string[] },
  );
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  const { rows } = result.current;
  const target = { threadIds: rows.slice(1, 2).map((row) => row.id) };
  return { harness, context: harness.context, server, result, rerender, rows, target };
}

it('replaces only the starred row', async () => {
  const { context, result, rows, target } = await setUp();

  await act(() => setThreadsStarred(context, target, true));

  await waitFor(() => expect(result.current.rows[1]?.isStarred).toBe(true));
  expect(result.current.rows.map((row) => rows.includes(row))).toEqual([true, false, true]);
});

it('keeps the existing rows when new mail arrives', async () => {
  const { server, result, rows } = await setUp();
  server.addMessage('INBOX');

  await act(() => result.current.refresh());

  await waitFor(() => expect(result.current.rows).toHaveLength(4));
  expect(result.current.rows.map((row) => rows.includes(row))).toEqual([false, true, true, true]);
});

it('repeats a failed query on refresh, also offline', async () => {
  const { harness, context, result } = await setUp();
  const { database } = harness.services;
  act(() => harness.isOnline.setValue(false));
  await database.executeScript('alter table thread_list_entries rename to unavailable');
  act(() => context.changes.emit('mail'));
  await waitFor(() => expect(result.current.error).not.toBeNull());
  await database.executeScript('alter table unavailable rename to thread_list_entries');

  await act(() => result.current.refresh());

  await waitFor(() => expect(result.current.error).toBeNull());
});

it('loads the next stored page, also while the list refetches', async () => {
  const { context, result } = await setUp({ recentCount: THREAD_PAGE_SIZE + 5 });

  act(() => {
    result.current.loadMore();
    context.changes.emit('mail');
  });

  await waitFor(() => expect(result.current.rows).toHaveLength(THREAD_PAGE_SIZE + 5));
});

it('loads older mail from the server after a full last page', async () => {
  const { result } = await setUp({ recentCount: THREAD_PAGE_SIZE, oldCount: 2 });

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.rows).toHaveLength(THREAD_PAGE_SIZE + 2));
  await waitFor(() =>
    expect(result.current).toMatchObject({ hasMore: false, isLoadingMore: false }),
  );
});

it('keeps a retained thread in Unread after it is read', async () => {
  const { context, result, rerender, target } = await setUp({ view: 'unread' });
  rerender(target.threadIds);

  await act(() => setThreadsSeen(context, target, true));

  await waitFor(() => expect(result.current.rows.map((row) => row.unreadCount)).toEqual([1, 0, 1]));
});

it('drops a retained thread that leaves the Inbox', async () => {
  const { context, result, rerender, target } = await setUp({ view: 'unread' });
  rerender(target.threadIds);

  await act(() => archiveThreads(context, target));

  await waitFor(() => expect(result.current.rows).toHaveLength(2));
});
