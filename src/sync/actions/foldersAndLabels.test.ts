import { listPendingActions } from '@/db/pendingActions';

import { updateAccount } from '../accounts';
import { syncAccount } from '../syncAccount';
import { syncMailboxes } from '../syncMailboxes';
import { createMailbox } from './createMailbox';
import { setUpThread } from './testing/setUpThread';
import {
  archiveThreads,
  listAccountsWithoutArchive,
  MissingMailboxError,
  moveThreadsByName,
  setThreadsLabelByName,
  setThreadsStarred,
  trashThreads,
} from './threadActions';

describe('on plain IMAP', () => {
  async function setUpWithoutArchive() {
    const fixture = await setUpThread();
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
    const { harness, context, server, getTarget } = await setUpThread();
    server.mailboxes.delete('Trash');
    await harness.sync();

    await trashThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('Trash')).toEqual(['Lunch', 'Answer']);
  });

  it("archives a message when the removed label's folder holds its only copy", async () => {
    const { harness, context, server, getTarget } = await setUpThread();
    await moveThreadsByName(context, getTarget(), 'Work');

    await setThreadsLabelByName(context, getTarget(), 'Work', false);
    await harness.sync();

    expect(server.listSubjects('Archive')).toEqual(['Lunch', 'Answer']);
  });

  it("keeps a label's copy when another client has removed the other one", async () => {
    const { harness, context, server, first, getTarget } = await setUpThread();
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
    const { harness, context, server, first, getTarget } = await setUpThread('gmail');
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
      const fixture = await setUpThread('gmail');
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
    const { harness, context, server, getTarget } = await setUpThread('gmail');
    server.mailboxes.delete('All Mail');
    await harness.sync();

    await archiveThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('Archived')).toEqual(['Lunch', 'Answer']);
    expect(server.listSubjects('INBOX')).toEqual([]);
  });

  it('keeps a thread that is in the Inbox out of Archive', async () => {
    const { harness } = await setUpThread('gmail');

    expect(await harness.listSubjects('archive')).toEqual([]);
  });
});
