import { listPendingActions } from '@/db/pendingActions';
import { getThreadDetail } from '@/db/threads';
import type { MailView } from '@/lib/mailTypes';
import { daysAgo } from '@/testing/builders';
import type { ServerKind } from '@/testing/FakeMailServer';
import { createTestHarness, selectUnified } from '@/testing/harness';

import { updateAccount } from '../accounts';
import { syncAccount } from '../syncAccount';
import { syncMailboxes } from '../syncMailboxes';
import { createMailbox } from './createMailbox';
import {
  archiveThreads,
  deleteMessagesPermanently,
  deleteThreadsPermanently,
  listAccountsWithoutArchive,
  MissingMailboxError,
  moveThreadsByName,
  moveThreadsToInbox,
  setThreadsLabelByName,
  setThreadsSeen,
  setThreadsSpam,
  setThreadsStarred,
  trashThreads,
} from './threadActions';

/** A thread of a received message, the user's reply, and a received answer. */
async function setUp(kind: ServerKind = 'imap') {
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

describe.each(['imap', 'gmail'] as const)('on a %s account', (kind) => {
  it('marks every message as read', async () => {
    const { harness, context, first, answer, getTarget } = await setUp(kind);

    await setThreadsSeen(context, getTarget(), true);
    await harness.sync();

    expect([first.seen, answer.seen]).toEqual([true, true]);
  });

  it('marks only the newest received message as unread', async () => {
    const { harness, context, first, answer, getTarget } = await setUp(kind);
    await setThreadsSeen(context, getTarget(), true);

    await setThreadsSeen(context, getTarget(), false);
    await harness.sync();

    expect([first.seen, answer.seen]).toEqual([true, false]);
  });

  it('lists a starred thread in Starred after it is archived', async () => {
    const { harness, context, getTarget } = await setUp(kind);

    await setThreadsStarred(context, getTarget(), true);
    await archiveThreads(context, getTarget());

    expect(await harness.listSubjects('starred')).toEqual(['Lunch']);
  });

  it('archives out of the Inbox and leaves the Sent copy', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);

    await archiveThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual([]);
    expect(server.listSubjects('Sent')).toEqual(['Mine']);
    expect(await harness.listSubjects('archive')).toEqual(['Lunch']);
  });

  it('archives only the named messages', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);
    const detail = await getThreadDetail(context.db, getTarget().threadIds[0] ?? '');
    const messageIds = detail?.messages.slice(0, 1).map((message) => message.id);

    await archiveThreads(context, { ...getTarget(), messageIds });
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual(['Answer']);
  });

  it.each(['inbox', 'starred'] as const)(
    'deletes from %s and leaves the Sent copy',
    async (view) => {
      const { harness, context, server, getTarget } = await setUp(kind);

      await trashThreads(context, getTarget(view));
      await harness.sync();

      expect(server.listSubjects('Trash')).toEqual(['Lunch', 'Answer']);
      expect(server.listSubjects('Sent')).toEqual(['Mine']);
    },
  );

  it('deletes the Sent copy from Sent', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);

    await trashThreads(context, getTarget('sent'));
    await harness.sync();

    expect(server.listSubjects('Trash')).toEqual(['Mine']);
  });

  it('deletes permanently only what is in Trash', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);
    await trashThreads(context, getTarget());

    await deleteThreadsPermanently(context, getTarget('trash'));
    await harness.sync();

    expect(server.listSubjects('Trash')).toEqual([]);
    expect(await harness.listSubjects('sent')).toEqual(['Mine']);
  });

  it('deletes a draft from every mailbox', async () => {
    const { harness, context, account, server } = await setUp(kind);
    const draft = server.addMessage('Drafts', { subject: 'Draft' });
    await harness.sync();
    const { latestMessageId } = await harness.getRow('Draft', 'drafts');
    const drafts = await harness.getMailbox(account.id, 'Drafts');

    await deleteMessagesPermanently(context, [latestMessageId], drafts.id);
    await harness.sync();

    const paths = [...server.mailboxes.keys()];
    expect(paths.filter((path) => server.findUid(path, draft))).toEqual([]);
  });

  it('returns a thread from Spam to the Inbox', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);
    await setThreadsSpam(context, getTarget(), true);
    await harness.sync();

    await setThreadsSpam(context, getTarget('spam'), false);
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual(['Lunch', 'Answer']);
  });

  it('returns an archived thread to the Inbox without the Sent copy', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);
    await archiveThreads(context, getTarget());
    await harness.sync();

    await moveThreadsToInbox(context, getTarget('archive'));
    await harness.sync();

    expect(server.listSubjects('INBOX').sort()).toEqual(['Answer', 'Lunch']);
  });

  it('stores a labelled message once and shows the label on its row', async () => {
    const { harness, context, account, getTarget } = await setUp(kind);
    const work = await harness.getMailbox(account.id, 'Work');

    await setThreadsLabelByName(context, getTarget(), 'work', true);
    await syncAccount(context, account.id, { mailboxIds: [work.id] });

    expect(await harness.getRow('Lunch')).toMatchObject({
      messageCount: 3,
      labels: [{ mailboxId: work.id, name: 'Work' }],
    });
  });

  it('removes a label and keeps the mail', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);
    await setThreadsLabelByName(context, getTarget(), 'Work', true);
    await harness.sync();

    await setThreadsLabelByName(context, getTarget(), 'Work', false);
    await harness.sync();

    expect(server.listSubjects('Work')).toEqual([]);
    expect(server.listSubjects('INBOX')).toEqual(['Lunch', 'Answer']);
  });

  it('moves a thread into a folder that was created offline', async () => {
    const { harness, context, server, getTarget } = await setUp(kind);
    harness.isOnline.setValue(false);
    await moveThreadsByName(context, getTarget(), '  Trips ');

    harness.isOnline.setValue(true);
    await harness.sync();

    expect(server.listSubjects('Trips')).toEqual(['Lunch', 'Answer']);
    expect(server.listSubjects('INBOX')).toEqual([]);
  });
});

describe('on plain IMAP', () => {
  async function setUpWithoutArchive() {
    const fixture = await setUp();
    fixture.server.mailboxes.delete('Archive');
    await fixture.harness.sync();
    return fixture;
  }

  it('names the account that has no Archive', async () => {
    const { context, account, getTarget } = await setUpWithoutArchive();

    const accounts = await listAccountsWithoutArchive(context, getTarget().threadIds);

    expect(accounts).toMatchObject([{ id: account.id }]);
  });

  it('changes nothing when there is no Archive', async () => {
    const { context, getTarget } = await setUpWithoutArchive();

    await expect(archiveThreads(context, getTarget())).rejects.toThrow(MissingMailboxError);

    expect(await listPendingActions(context.db)).toEqual([]);
  });

  it('archives into the folder that the user picked', async () => {
    const { harness, context, account, server, getTarget } = await setUpWithoutArchive();
    const work = await harness.getMailbox(account.id, 'Work');
    await updateAccount(context, account.id, { archiveMailboxId: work.id });
    await harness.sync();

    await archiveThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('Work')).toEqual(['Lunch', 'Answer']);
  });

  it('archives into the Archive that the user created', async () => {
    const { harness, context, account, server, getTarget } = await setUpWithoutArchive();
    await createMailbox(context, account.id, 'Archive', 'ARCHIVE');

    await archiveThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('Archive')).toEqual(['Lunch', 'Answer']);
    expect(await harness.listSubjects('archive')).toEqual(['Lunch']);
  });

  it('creates Trash when the server has none', async () => {
    const { harness, context, server, getTarget } = await setUp();
    server.mailboxes.delete('Trash');
    await harness.sync();

    await trashThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('Trash')).toEqual(['Lunch', 'Answer']);
  });

  it("archives a message when the removed label's folder holds its only copy", async () => {
    const { harness, context, server, getTarget } = await setUp();
    await moveThreadsByName(context, getTarget(), 'Work');

    await setThreadsLabelByName(context, getTarget(), 'Work', false);
    await harness.sync();

    expect(server.listSubjects('Archive')).toEqual(['Lunch', 'Answer']);
  });

  it("keeps a label's copy when another client has removed the other one", async () => {
    const { harness, context, server, first, getTarget } = await setUp();
    await setThreadsLabelByName(context, getTarget(), 'Work', true);
    await harness.sync();
    server.removeMessage('INBOX', first);

    await setThreadsLabelByName(context, getTarget(), 'Work', false);
    await harness.sync();

    expect(server.listSubjects('Work')).toEqual(['Lunch']);
  });
});

describe('with labels', () => {
  it('restores the labels when a delete is undone', async () => {
    const { harness, context, server, first, getTarget } = await setUp('gmail');
    server.copyMessage(first, 'Work');
    await harness.sync();
    const action = await trashThreads(context, getTarget());
    await harness.sync();

    await action.undo();
    await harness.sync();

    expect(server.listSubjects('Work')).toEqual(['Lunch']);
    expect(server.listSubjects('INBOX')).toEqual(['Lunch', 'Answer']);
  });

  describe('after another client deleted and restored a message, which replaces its UIDs', () => {
    async function setUpStaleUid() {
      const fixture = await setUp('gmail');
      const { harness, context, account, server, answer } = fixture;
      const allMail = await harness.getMailbox(account.id, 'All Mail');
      await syncAccount(context, account.id, { mailboxIds: [allMail.id] });
      server.moveMessage(answer, 'INBOX', 'Trash');
      server.moveMessage(answer, 'Trash', 'INBOX');
      await syncMailboxes(context, account.id, { selectMailbox: ({ role }) => role === 'INBOX' });
      return fixture;
    }

    it('stars it', async () => {
      const { harness, context, answer, getTarget } = await setUpStaleUid();

      await setThreadsStarred(context, getTarget(), true);
      await harness.sync();

      expect(answer.flagged).toBe(true);
    });

    it.each([
      ['archives', archiveThreads],
      ['deletes', trashThreads],
    ])('%s it', async (_, performAction) => {
      const { harness, context, server, getTarget } = await setUpStaleUid();

      await performAction(context, getTarget());
      await harness.sync();

      expect(server.listSubjects('INBOX')).toEqual([]);
    });
  });

  it('archives into a label when All Mail is hidden', async () => {
    const { harness, context, server, getTarget } = await setUp('gmail');
    server.mailboxes.delete('All Mail');
    await harness.sync();

    await archiveThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('Archived')).toEqual(['Lunch', 'Answer']);
    expect(server.listSubjects('INBOX')).toEqual([]);
  });

  it('keeps a thread that is in the Inbox out of Archive', async () => {
    const { harness } = await setUp('gmail');

    expect(await harness.listSubjects('archive')).toEqual([]);
  });
});

it('resolves a selection that spans accounts for each account', async () => {
  const { harness, context, server } = await setUp();
  const gmail = await harness.addAccount({ kind: 'gmail' });
  const pop = await harness.addAccount({ kind: 'pop' });
  gmail.server.addMessage('INBOX', { subject: 'Labelled' });
  pop.server.addMessage('INBOX', { subject: 'Local' });
  await harness.sync();
  const threadIds = (await harness.listRows()).flatMap((row) => row.threadIds);

  await archiveThreads(context, { threadIds, source: selectUnified('inbox') });
  await harness.sync();

  expect(await harness.listSubjects('archive')).toEqual(['Local', 'Labelled', 'Lunch']);
  expect(server.listSubjects('Archive')).toEqual(['Lunch', 'Answer']);
  expect(gmail.server.listSubjects('INBOX')).toEqual([]);
  expect(pop.server.listSubjects('INBOX')).toEqual(['Local']);
});
