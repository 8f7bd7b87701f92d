import { hoursToMilliseconds } from 'date-fns';

import { listPendingActions } from '@/db/pendingActions';
import { buildSummary, daysAgo } from '@/testing/builders';
import type { ServerKind } from '@/testing/FakeMailServer';
import { createTestHarness } from '@/testing/harness';

import { storeLocalMessage } from '../storeMessages';
import { flushPendingActions } from './flush';
import { setThreadsLabelByName, setThreadsStarred, trashThreads } from './threadActions';

const SENT = { subject: 'Offer', messageIdHeader: 'offer@x.test', date: daysAgo(0), seen: true };

async function setUp(kind: ServerKind) {
  const harness = createTestHarness();
  const { context } = harness;
  const { account, server } = await harness.addAccount({ kind });
  server.addMessage('INBOX', { subject: 'Lunch' });
  await harness.sync();
  const sent = await harness.getMailbox(account.id, 'Sent');
  await storeLocalMessage(context, sent.id, buildSummary(SENT));
  const target = { threadIds: (await harness.getRow('Offer', 'sent')).threadIds };
  const inboxTarget = { threadIds: (await harness.getRow('Lunch')).threadIds };
  const combinedTarget = { threadIds: [...target.threadIds, ...inboxTarget.threadIds] };
  const flushQueue = () => flushPendingActions(context, account.id);

  /** Flushes the queue both before and after the server files its copy. */
  async function fileServerCopy() {
    await flushQueue();
    server.addMessage('Sent', SENT);
    await harness.sync();
    await flushQueue();
  }
  const targets = { target, inboxTarget, combinedTarget };
  return { harness, context, server, ...targets, flushQueue, fileServerCopy };
}

describe.each(['imap', 'gmail'] as const)('an action on a local Sent copy on %s', (kind) => {
  it("stars the server's copy once it is filed", async () => {
    const { context, server, target, fileServerCopy } = await setUp(kind);
    await setThreadsStarred(context, target, true);

    await fileServerCopy();

    expect(server.listMessages('Sent')).toMatchObject([{ flagged: true }]);
  });

  it("labels the server's copy once it is filed", async () => {
    const { context, server, target, fileServerCopy } = await setUp(kind);
    await setThreadsLabelByName(context, target, 'Work', true);

    await fileServerCopy();

    expect(server.listSubjects('Work')).toEqual(['Offer']);
  });

  it("moves the server's copy to Trash once it is filed", async () => {
    const { context, server, target, fileServerCopy } = await setUp(kind);
    await trashThreads(context, target);

    await fileServerCopy();

    expect(server.listSubjects('Trash')).toEqual(['Offer']);
  });

  it('does not block a later action on another message', async () => {
    const { context, server, target, inboxTarget, flushQueue } = await setUp(kind);
    await trashThreads(context, target);
    await setThreadsStarred(context, inboxTarget, true);

    await flushQueue();

    expect(server.listMessages('INBOX')).toMatchObject([{ flagged: true }]);
  });

  it('does not block the other messages of the same action', async () => {
    const { context, server, combinedTarget, flushQueue } = await setUp(kind);
    await setThreadsStarred(context, combinedTarget, true);

    await flushQueue();

    expect(server.listMessages('INBOX')).toMatchObject([{ flagged: true }]);
  });

  it('stays queued after the other messages of the same action are sent', async () => {
    const { context, server, combinedTarget, fileServerCopy } = await setUp(kind);
    await setThreadsStarred(context, combinedTarget, true);

    await fileServerCopy();

    expect(server.listMessages('Sent')).toMatchObject([{ flagged: true }]);
  });

  it('precedes a later action whose preparation finds the filed copy', async () => {
    const { context, server, target, combinedTarget, flushQueue } = await setUp(kind);
    await setThreadsStarred(context, target, true);
    await setThreadsLabelByName(context, combinedTarget, 'Work', true);
    server.addMessage('Sent', SENT);

    await flushQueue();

    expect(server.listMessages('Work')).toMatchObject([
      { subject: 'Lunch' },
      { subject: 'Offer', flagged: true },
    ]);
  });

  it('is dropped when the local copy expires', async () => {
    const { harness, context, target, flushQueue } = await setUp(kind);
    await setThreadsStarred(context, target, true);
    await harness.clock.advance(hoursToMilliseconds(2));

    await harness.sync();
    await flushQueue();

    expect(await listPendingActions(context.db)).toEqual([]);
  });
});
