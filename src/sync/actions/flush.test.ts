import { getAccount } from '@/db/accounts';
import { listPendingActions } from '@/db/pendingActions';
import { daysAgo } from '@/testing/builders';
import { flushPromises } from '@/testing/FakeClock';
import { createTestHarness, selectUnified } from '@/testing/harness';

import { updateAccount } from '../accounts';
import type { RevertNotice } from '../context';
import { FIRST_RETRY_DELAY_MS, flushPendingActions, MAX_ATTEMPTS } from './flush';
import {
  archiveThreads,
  setThreadsLabelByName,
  setThreadsSeen,
  setThreadsStarred,
} from './threadActions';

const ACTIONS_ROUTE = 'POST /mail/actions';

async function setUp() {
  const harness = createTestHarness();
  const { account, server } = await harness.addAccount();
  server.addMailbox('Work');
  const message = server.addMessage('INBOX', {
    subject: 'Lunch',
    messageIdHeader: 'lunch@x.test',
    date: daysAgo(2),
  });
  const otherMessage = server.addMessage('INBOX', { subject: 'Other' });
  await harness.sync();
  const { context } = harness;
  const notices: RevertNotice[] = [];
  context.revertNotices.subscribe((notice) => notices.push(notice));
  const flush = () => flushPendingActions(harness.context, account.id);

  return {
    harness,
    context,
    account,
    server,
    message,
    otherMessage,
    notices,
    flush,
    target: {
      threadIds: (await harness.getRow('Lunch')).threadIds,
      source: selectUnified('inbox'),
    },
    listQueue: () => listPendingActions(context.db),
    flushAfterEachBackoff: async (attemptCount: number) => {
      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await flush();
        await harness.clock.advance(FIRST_RETRY_DELAY_MS * 2 ** attempt);
      }
    },
  };
}

describe('queueing', () => {
  it('applies an action at once while offline', async () => {
    const { harness, context, target, flush, listQueue } = await setUp();
    harness.isOnline.setValue(false);

    await archiveThreads(context, target);
    await flush();

    expect(await harness.listSubjects()).toEqual(['Other']);
    expect(await listQueue()).toMatchObject([{ payload: { kind: 'MOVE' }, attempts: 0 }]);
  });

  it('sends an action after a restart', async () => {
    const { harness, context, server, target } = await setUp();
    await archiveThreads(context, target);
    harness.restart();

    await harness.sync();

    expect(server.listSubjects('Archive')).toEqual(['Lunch']);
  });

  it('cancels an action with its opposite', async () => {
    const { context, target, listQueue } = await setUp();

    await setThreadsStarred(context, target, true);
    await setThreadsStarred(context, target, false);

    expect(await listQueue()).toEqual([]);
  });

  it('sends the opposite action if the server changed in between', async () => {
    const { harness, context, message, target, flush } = await setUp();
    harness.gateway.failNext(ACTIONS_ROUTE, 'lostResponse');
    await setThreadsSeen(context, target, true);
    await flush();

    await setThreadsSeen(context, target, false);
    await harness.clock.advance(FIRST_RETRY_DELAY_MS);
    await flush();

    expect(message.seen).toBe(false);
  });

  it('keeps the local change when a sync response arrives while the action is pending', async () => {
    const { harness, context, target } = await setUp();
    const release = harness.gateway.holdNextResponse('POST /mail/sync');
    const syncing = harness.sync();
    await flushPromises();

    await setThreadsStarred(context, target, true);
    release();
    await syncing;

    expect((await harness.getRow('Lunch')).isStarred).toBe(true);
  });

  it('sends no action while a sync request of the account is open', async () => {
    const { harness, context, target, flush } = await setUp();
    harness.gateway.holdNextResponse('POST /mail/sync');
    void harness.sync();
    await flushPromises();

    await setThreadsStarred(context, target, true);
    void flush();
    await flushPromises();

    expect(harness.gateway.listRequests(ACTIONS_ROUTE)).toEqual([]);
  });

  it('leaves a reply that arrives between the swipe and its dispatch in the Inbox', async () => {
    const { harness, context, server, target } = await setUp();
    await archiveThreads(context, target);
    server.addMessage('INBOX', { subject: 'Re: Lunch', inReplyTo: 'lunch@x.test' });

    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual(['Other', 'Re: Lunch']);
    expect(await harness.listSubjects()).toContain('Lunch');
  });
});

describe('undo', () => {
  it('sends nothing if the action has not left the phone', async () => {
    const { harness, context, target, flush } = await setUp();
    const action = await archiveThreads(context, target);

    await action.undo();
    await flush();

    expect(await harness.listSubjects()).toEqual(['Other', 'Lunch']);
    expect(harness.gateway.listRequests(ACTIONS_ROUTE)).toEqual([]);
  });

  it.each([true, false])(
    'moves the thread back after the server moved it (destination UIDs reported: %s)',
    async (reportsDestinationUids) => {
      const { context, server, target, flush } = await setUp();
      server.reportsDestinationUids = reportsDestinationUids;
      const action = await archiveThreads(context, target);
      await flush();

      await action.undo();
      await flush();

      expect(server.listSubjects('INBOX')).toEqual(['Other', 'Lunch']);
      expect(server.listSubjects('Archive')).toEqual([]);
    },
  );

  it('moves the thread back when the move is still in flight', async () => {
    const { harness, context, server, target, flush } = await setUp();
    const release = harness.gateway.holdNextResponse(ACTIONS_ROUTE);
    const action = await archiveThreads(context, target);
    const flushing = flush();
    await flushPromises();

    await action.undo();
    release();
    await flushing;

    expect(server.listSubjects('INBOX')).toEqual(['Other', 'Lunch']);
  });
});

describe('failures', () => {
  it('waits for the backoff before the next attempt', async () => {
    const { harness, context, server, target, flush } = await setUp();
    server.failure = 'timeout';
    await archiveThreads(context, target);
    await flush();

    await harness.clock.advance(FIRST_RETRY_DELAY_MS - 1);
    await flush();

    expect(harness.gateway.listRequests(ACTIONS_ROUTE)).toHaveLength(1);
  });

  it('keeps the local change until the last attempt', async () => {
    const { harness, context, server, target, flushAfterEachBackoff } = await setUp();
    server.failure = 'timeout';
    await archiveThreads(context, target);

    await flushAfterEachBackoff(MAX_ATTEMPTS - 1);

    expect(await harness.listSubjects()).toEqual(['Other']);
  });

  it('reverts and reports the action after five attempts', async () => {
    const { harness, context, account, server, target, notices, flushAfterEachBackoff } =
      await setUp();
    server.failure = 'timeout';
    await archiveThreads(context, target);

    await flushAfterEachBackoff(MAX_ATTEMPTS);

    expect(await harness.listSubjects()).toEqual(['Other', 'Lunch']);
    expect(notices).toEqual([{ accountId: account.id, kind: 'MOVE', messageCount: 1 }]);
  });

  it('continues with the rest after one action fails for good', async () => {
    const { context, server, message, target, notices, flush } = await setUp();
    await archiveThreads(context, target);
    await setThreadsStarred(context, target, true);
    server.mailboxes.delete('Archive');

    await flush();

    expect(notices).toMatchObject([{ kind: 'MOVE' }]);
    expect(message.flagged).toBe(true);
  });

  it('counts no attempt while the account needs a sign-in', async () => {
    const { context, account, server, target, listQueue, flushAfterEachBackoff } = await setUp();
    server.password = 'changed';
    await archiveThreads(context, target);

    await flushAfterEachBackoff(MAX_ATTEMPTS);

    expect(await listQueue()).toMatchObject([{ attempts: 0 }]);
    expect((await getAccount(context.db, account.id)).lastError?.code).toBe('auth_failed');
  });

  it('sends the queue after a new password is saved', async () => {
    const { context, account, server, target, flush } = await setUp();
    server.password = 'changed';
    await archiveThreads(context, target);
    await flush();

    await updateAccount(context, account.id, {}, { secret: 'changed' });
    await flush();

    expect(server.listSubjects('Archive')).toEqual(['Lunch']);
  });

  it('makes one copy when the response to a label is lost', async () => {
    const { harness, context, server, target, flushAfterEachBackoff } = await setUp();
    harness.gateway.failNext(ACTIONS_ROUTE, 'lostResponse');
    await setThreadsLabelByName(context, target, 'Work', true);

    await flushAfterEachBackoff(2);

    expect(server.listSubjects('Work')).toEqual(['Lunch']);
  });

  it('keeps a message unread when a sync comes between a lost move and its retry', async () => {
    const { harness, context, target, flushAfterEachBackoff } = await setUp();
    harness.gateway.failNext(ACTIONS_ROUTE, 'lostResponse');
    await archiveThreads(context, target);
    await harness.sync();

    await flushAfterEachBackoff(2);

    expect((await harness.getRow('Lunch', 'archive')).unreadCount).toBe(1);
  });

  it('acts on the right message after UIDVALIDITY changes with an action queued', async () => {
    const { context, server, target, flush } = await setUp();
    await archiveThreads(context, target);
    server.changeUidValidity('INBOX');

    await flush();

    expect(server.listSubjects('Archive')).toEqual(['Lunch']);
    expect(server.listSubjects('INBOX')).toEqual(['Other']);
  });
});
