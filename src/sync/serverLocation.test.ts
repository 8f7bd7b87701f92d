import type { MessageSummary } from '@/api/types';
import { messages } from '@/db/schema/messages';
import { daysAgo } from '@/testing/builders';
import { createTestHarness, selectUnified } from '@/testing/harness';

import { flushPendingActions } from './actions/flush';
import { archiveThreads } from './actions/threadActions';
import { resolveServerLocation } from './serverLocation';
import { loadOlderThreads } from './syncList';

/** Archives an old message on a server that does not report its new UID, which is 2. */
async function setUp(overrides: Partial<MessageSummary> = {}) {
  const harness = createTestHarness();
  const { context } = harness;
  const { account, server } = await harness.addAccount();
  server.reportsDestinationUids = false;
  server.addMessage('Archive', { date: daysAgo(100) });
  server.addMessage('INBOX', { subject: 'Old', date: daysAgo(400), ...overrides });
  await harness.sync();
  await loadOlderThreads(context, selectUnified('inbox'));
  const { threadIds, latestMessageId: messageId } = await harness.getRow('Old');
  await archiveThreads(context, { threadIds });
  await flushPendingActions(context, account.id);
  return { context, server, messageId };
}

it.each(['old@x.test', null])('finds an old message with the Message-ID %s', async (header) => {
  const { context, messageId } = await setUp({ messageIdHeader: header });

  const location = await resolveServerLocation(context, messageId);

  expect(location).toMatchObject({ mailbox: 'Archive', uid: '2' });
});

it('fetches none of the mail between the synced range and an old message', async () => {
  const { context, messageId } = await setUp();

  await resolveServerLocation(context, messageId);

  expect(await context.db.$count(messages)).toBe(1);
});

it('reports an old message that another client has deleted', async () => {
  const { context, server, messageId } = await setUp();
  server.getMailbox('Archive').messages.delete(2);

  await expect(resolveServerLocation(context, messageId)).rejects.toMatchObject({
    code: 'message_not_found',
  });
});
