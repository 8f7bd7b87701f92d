import type { MessageSummary } from '@/api/types';
import { getUnreadCounts } from '@/db/unreadCounts';
import { daysAgo } from '@/testing/builders';
import { createTestHarness, selectUnified } from '@/testing/harness';

import { countUnreadThreads, markAllRead } from './markAllRead';

const INBOX = selectUnified('inbox');

async function setUp(...overrides: Partial<MessageSummary>[]) {
  const harness = createTestHarness();
  const { server } = await harness.addAccount();
  for (const fields of overrides) server.addMessage('INBOX', fields);
  await harness.sync();
  const listUnread = () =>
    server.listMessages('INBOX').flatMap((message) => (message.seen ? [] : message.subject));
  return { harness, context: harness.context, server, listUnread };
}

const OLD = { subject: 'Old', date: daysAgo(90) };
const RECENT = { subject: 'Recent' };

it('empties the Unread view and the count at once', async () => {
  const { harness, context } = await setUp(OLD, RECENT);

  await markAllRead(context, INBOX);

  expect(await harness.listRows('unread')).toEqual([]);
  expect((await getUnreadCounts(context.db)).unified).toEqual({});
});

it('counts unread mail that is not loaded', async () => {
  const { context } = await setUp(OLD, RECENT, { seen: true });

  expect(await countUnreadThreads(context, INBOX)).toBe(2);
});

it.each([
  ['lower', [OLD, RECENT]],
  ['higher', [RECENT, OLD]],
])('reaches mail that is only on the server and has a %s UID', async (_, existing) => {
  const { harness, context, listUnread } = await setUp(...existing);

  await markAllRead(context, INBOX);
  await harness.sync();

  expect(listUnread()).toEqual([]);
});

it.each([
  ['with', [OLD, RECENT]],
  ['without', [OLD]],
])('leaves mail that arrives later unread, %s stored mail', async (_, existing) => {
  const { harness, context, server, listUnread } = await setUp(...existing);
  await markAllRead(context, INBOX);
  server.addMessage('INBOX', { subject: 'Later' });

  await harness.sync();

  expect(listUnread()).toEqual(['Later']);
});

it('marks only starred mail from Starred', async () => {
  const starred = { flagged: true };
  const { harness, context, listUnread } = await setUp(
    OLD,
    { ...OLD, ...starred },
    RECENT,
    starred,
  );

  await markAllRead(context, selectUnified('starred'));
  await harness.sync();

  expect(listUnread()).toEqual(['Old', 'Recent']);
});

describe('with labels and mail that is only on the server', () => {
  async function setUpLabels() {
    const harness = createTestHarness();
    const { server } = await harness.addAccount({ kind: 'gmail', priorityEnabled: true });
    const addOld = (path: string, subject: string) => server.addMessage(path, { ...OLD, subject });
    addOld('INBOX', 'Ordinary');
    server.copyMessage(addOld('INBOX', 'Important'), 'Important');
    addOld('All Mail', 'Archived');
    await harness.sync();
    return { harness, context: harness.context, server };
  }

  it.each([
    ['priority', 'Important'],
    ['archive', 'Archived'],
  ] as const)('marks only the mail of %s', async (view, expectedSubject) => {
    const { harness, context, server } = await setUpLabels();

    await markAllRead(context, selectUnified(view));
    await harness.sync();

    const seen = server.listMessages('All Mail').filter((message) => message.seen);
    expect(seen).toMatchObject([{ subject: expectedSubject }]);
  });

  it.each(['priority', 'archive'] as const)('counts only the mail of %s', async (view) => {
    const { context } = await setUpLabels();

    expect(await countUnreadThreads(context, selectUnified(view))).toBe(1);
  });
});

it('leaves out an account that is not in All inboxes', async () => {
  const { harness, context } = await setUp(RECENT);
  const excluded = await harness.addAccount({ includeInUnifiedInbox: false });
  const message = excluded.server.addMessage('INBOX');
  await harness.sync();

  await markAllRead(context, INBOX);
  await harness.sync();

  expect(message.seen).toBe(false);
});

it('restores the count when undone before it is sent', async () => {
  const { context } = await setUp(OLD, RECENT);
  const action = await markAllRead(context, INBOX);

  await action.undo();

  expect((await getUnreadCounts(context.db)).unified.inbox).toBe(2);
});

it('restores exactly the unread messages when undone after it is sent', async () => {
  const { harness, context, listUnread } = await setUp(
    OLD,
    { date: daysAgo(80), seen: true },
    RECENT,
  );
  const action = await markAllRead(context, INBOX);
  await harness.sync();

  await action.undo();
  await harness.sync();

  expect(listUnread()).toEqual(['Old', 'Recent']);
});
