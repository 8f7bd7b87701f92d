import type { MailView } from '@/lib/mailTypes';
import { daysAgo } from '@/testing/builders';
import type { ServerKind } from '@/testing/FakeMailServer';
import { createTestHarness, selectUnified } from '@/testing/harness';

/** A thread of a received message, the user's reply, and a received answer. */
export async function setUpThread(kind: ServerKind = 'imap') {
  const harness = createTestHarness();
  const { account, server } = await harness.addAccount({ kind });
  server.addMailbox('Work');
  const first = server.addMessage('INBOX', {
    subject: 'Lunch',
    messageIdHeader: 'lunch@x.test',
    date: daysAgo(3),
  });
  const reply = { inReplyTo: 'lunch@x.test' };
  server.addMessage('Sent', { ...reply, subject: 'Mine', date: daysAgo(2), seen: true });
  const answer = server.addMessage('INBOX', { ...reply, subject: 'Answer', date: daysAgo(1) });
  await harness.sync();
  const { threadIds } = await harness.getRow('Lunch');
  const getTarget = (view: MailView = 'inbox') => ({ threadIds, source: selectUnified(view) });
  return { harness, context: harness.context, account, server, first, answer, getTarget };
}
