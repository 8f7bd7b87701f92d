import { listPendingActions } from '@/db/pendingActions';
import { messageBodies } from '@/db/schema/messages';
import { createTestHarness, selectUnified } from '@/testing/harness';

import {
  archiveThreads,
  deleteThreadsPermanently,
  setThreadsLabelByName,
  setThreadsSeen,
  setThreadsStarred,
  trashThreads,
} from './actions/threadActions';
import { resolveServerLocation } from './serverLocation';

async function setUp({ deleteFromServer = false } = {}) {
  const harness = createTestHarness();
  const { context } = harness;
  const { account, server } = await harness.addAccount({ kind: 'pop', deleteFromServer });
  const message = server.addMessage('INBOX', { subject: 'Lunch' });
  await harness.sync();
  const { threadIds, latestMessageId: messageId } = await harness.getRow('Lunch');
  const target = { threadIds, source: selectUnified('inbox') };
  const storeBody = () =>
    context.db.insert(messageBodies).values({ messageId, hasRemoteContent: false });
  return { harness, context, account, server, message, messageId, target, storeBody };
}

it('keeps read and starred on the phone', async () => {
  const { harness, context, target } = await setUp();

  await setThreadsSeen(context, target, true);
  await setThreadsStarred(context, target, true);
  await harness.sync();

  expect(await harness.getRow('Lunch')).toMatchObject({ unreadCount: 0, isStarred: true });
  expect(harness.gateway.listRequests('POST /mail/actions')).toEqual([]);
});

it('keeps archived mail out of the Inbox after a sync', async () => {
  const { harness, context, target } = await setUp();

  await archiveThreads(context, target);
  await harness.sync();

  expect(await harness.listSubjects()).toEqual([]);
  expect(await harness.listSubjects('archive')).toEqual(['Lunch']);
});

it('keeps a label on the phone after a sync', async () => {
  const { harness, context, account, target } = await setUp();

  await setThreadsLabelByName(context, target, 'Receipts', true);
  await harness.sync();

  const { id: mailboxId } = await harness.getMailbox(account.id, 'Receipts');
  const scope = { kind: 'account', accountId: account.id } as const;
  expect(await harness.listSubjects({ scope, view: 'mailbox', mailboxId })).toEqual(['Lunch']);
});

it('finds an archived message on the server by its UIDL', async () => {
  const { context, message, messageId, target } = await setUp();

  await archiveThreads(context, target);

  expect(await resolveServerLocation(context, messageId)).toEqual({
    mailbox: 'INBOX',
    uidValidity: 0,
    uid: message.stableId,
  });
});

it('keeps the local copy when the server stops listing a message', async () => {
  const { harness, server, message } = await setUp();
  server.removeMessage('INBOX', message);

  await harness.sync();

  expect(await harness.listSubjects()).toEqual(['Lunch']);
});

it('leaves deleted mail on the server by default', async () => {
  const { harness, context, server, target, storeBody } = await setUp();
  await storeBody();

  await trashThreads(context, target);
  await harness.sync();

  expect(server.listSubjects('INBOX')).toEqual(['Lunch']);
});

it('does not bring back deleted mail, even after the server omits it once', async () => {
  const { harness, context, server, message, target } = await setUp();
  await trashThreads(context, target);
  await deleteThreadsPermanently(context, target);
  server.removeMessage('INBOX', message);
  await harness.sync();
  server.getMailbox('INBOX').messages.set(1, message);

  await harness.sync();

  expect(await harness.listRows()).toEqual([]);
});

describe('with Delete from server', () => {
  it('deletes on the server and keeps the copy in Trash', async () => {
    const { harness, context, server, target, storeBody } = await setUp({ deleteFromServer: true });
    await storeBody();

    await trashThreads(context, target);
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual([]);
    expect(await harness.listSubjects('trash')).toEqual(['Lunch']);
  });

  it('waits until the message is downloaded', async () => {
    const { harness, context, server, target } = await setUp({ deleteFromServer: true });

    await trashThreads(context, target);
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual(['Lunch']);
  });

  describe('for two messages of which one is not downloaded', () => {
    async function trashBothMessages() {
      const { harness, context, server, target, storeBody } = await setUp({
        deleteFromServer: true,
      });
      server.addMessage('INBOX', { subject: 'Dinner' });
      await harness.sync();
      const dinner = await harness.getRow('Dinner');
      await context.db
        .insert(messageBodies)
        .values({ messageId: dinner.latestMessageId, hasRemoteContent: false });
      const threadIds = [...target.threadIds, ...dinner.threadIds];
      await trashThreads(context, { ...target, threadIds });
      await harness.sync();
      return { harness, server, storeBody };
    }

    it('deletes the downloaded message at once', async () => {
      const { server } = await trashBothMessages();

      expect(server.listSubjects('INBOX')).toEqual(['Lunch']);
    });

    it('deletes the other message after its download', async () => {
      const { harness, server, storeBody } = await trashBothMessages();

      await storeBody();
      await harness.sync();

      expect(server.listSubjects('INBOX')).toEqual([]);
    });
  });

  it('does not wait for a message that the user removed from Trash', async () => {
    const { harness, context, server, target } = await setUp({ deleteFromServer: true });
    await trashThreads(context, target);

    await deleteThreadsPermanently(context, target);
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual([]);
  });

  it('cancels the delete on undo', async () => {
    const { context, target } = await setUp({ deleteFromServer: true });
    const action = await trashThreads(context, target);

    await action.undo();

    expect(await listPendingActions(context.db)).toEqual([]);
  });

  it('returns the message to the Inbox when the server refuses', async () => {
    const { harness, context, target, storeBody } = await setUp({ deleteFromServer: true });
    await storeBody();
    harness.gateway.failNext('POST /mail/actions', 'operation_unsupported');

    await trashThreads(context, target);
    await harness.sync();

    expect(await harness.listSubjects()).toEqual(['Lunch']);
  });
});
