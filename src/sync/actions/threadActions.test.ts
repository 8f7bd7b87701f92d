import { getThreadDetail } from '@/db/threads';
import { selectUnified } from '@/testing/harness';

import { syncAccount } from '../syncAccount';
import { setUpThread } from './testing/setUpThread';
import {
  archiveThreads,
  deleteMessagesPermanently,
  deleteThreadsPermanently,
  moveThreadsByName,
  moveThreadsToInbox,
  setThreadsLabelByName,
  setThreadsSeen,
  setThreadsSpam,
  setThreadsStarred,
  trashThreads,
} from './threadActions';

describe.each(['imap', 'gmail'] as const)('on a %s account', (kind) => {
  it('marks every message as read', async () => {
    const { harness, context, first, answer, getTarget } = await setUpThread(kind);

    await setThreadsSeen(context, getTarget(), true);
    await harness.sync();

    expect([first.seen, answer.seen]).toEqual([true, true]);
  });

  it('marks only the newest received message as unread', async () => {
    const { harness, context, first, answer, getTarget } = await setUpThread(kind);
    await setThreadsSeen(context, getTarget(), true);

    await setThreadsSeen(context, getTarget(), false);
    await harness.sync();

    expect([first.seen, answer.seen]).toEqual([true, false]);
  });

  it('lists a starred thread in Starred after it is archived', async () => {
    const { harness, context, getTarget } = await setUpThread(kind);

    await setThreadsStarred(context, getTarget(), true);
    await archiveThreads(context, getTarget());

    expect(await harness.listSubjects('starred')).toEqual(['Lunch']);
  });

  it('archives out of the Inbox and leaves the Sent copy', async () => {
    const { harness, context, server, getTarget } = await setUpThread(kind);

    await archiveThreads(context, getTarget());
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual([]);
    expect(server.listSubjects('Sent')).toEqual(['Mine']);
    expect(await harness.listSubjects('archive')).toEqual(['Lunch']);
  });

  it('archives only the named messages', async () => {
    const { harness, context, server, getTarget } = await setUpThread(kind);
    const detail = await getThreadDetail(context.db, getTarget().threadIds[0] ?? '');
    const messageIds = detail?.messages.slice(0, 1).map((message) => message.id);

    await archiveThreads(context, { ...getTarget(), messageIds });
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual(['Answer']);
  });

  it.each(['inbox', 'starred'] as const)(
    'deletes from %s and leaves the Sent copy',
    async (view) => {
      const { harness, context, server, getTarget } = await setUpThread(kind);

      await trashThreads(context, getTarget(view));
      await harness.sync();

      expect(server.listSubjects('Trash')).toEqual(['Lunch', 'Answer']);
      expect(server.listSubjects('Sent')).toEqual(['Mine']);
    },
  );

  it('deletes the Sent copy from Sent', async () => {
    const { harness, context, server, getTarget } = await setUpThread(kind);

    await trashThreads(context, getTarget('sent'));
    await harness.sync();

    expect(server.listSubjects('Trash')).toEqual(['Mine']);
  });

  it('deletes permanently only what is in Trash', async () => {
    const { harness, context, server, getTarget } = await setUpThread(kind);
    await trashThreads(context, getTarget());

    await deleteThreadsPermanently(context, getTarget('trash'));
    await harness.sync();

    expect(server.listSubjects('Trash')).toEqual([]);
    expect(await harness.listSubjects('sent')).toEqual(['Mine']);
  });

  it('deletes a draft from every mailbox', async () => {
    const { harness, context, account, server } = await setUpThread(kind);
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
    const { harness, context, server, getTarget } = await setUpThread(kind);
    await setThreadsSpam(context, getTarget(), true);
    await harness.sync();

    await setThreadsSpam(context, getTarget('spam'), false);
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual(['Lunch', 'Answer']);
  });

  it('returns an archived thread to the Inbox without the Sent copy', async () => {
    const { harness, context, server, getTarget } = await setUpThread(kind);
    await archiveThreads(context, getTarget());
    await harness.sync();

    await moveThreadsToInbox(context, getTarget('archive'));
    await harness.sync();

    expect(server.listSubjects('INBOX').sort()).toEqual(['Answer', 'Lunch']);
  });

  it('stores a labelled message once and shows the label on its row', async () => {
    const { harness, context, account, getTarget } = await setUpThread(kind);
    const work = await harness.getMailbox(account.id, 'Work');

    await setThreadsLabelByName(context, getTarget(), 'work', true);
    await syncAccount(context, account.id, { mailboxIds: [work.id] });

    expect(await harness.getRow('Lunch')).toMatchObject({
      messageCount: 3,
      labels: [{ mailboxId: work.id, name: 'Work' }],
    });
  });

  it('removes a label and keeps the mail', async () => {
    const { harness, context, server, getTarget } = await setUpThread(kind);
    await setThreadsLabelByName(context, getTarget(), 'Work', true);
    await harness.sync();

    await setThreadsLabelByName(context, getTarget(), 'Work', false);
    await harness.sync();

    expect(server.listSubjects('Work')).toEqual([]);
    expect(server.listSubjects('INBOX')).toEqual(['Lunch', 'Answer']);
  });

  it('moves a thread into a folder that was created offline', async () => {
    const { harness, context, server, getTarget } = await setUpThread(kind);
    harness.isOnline.setValue(false);
    await moveThreadsByName(context, getTarget(), '  Trips ');

    harness.isOnline.setValue(true);
    await harness.sync();

    expect(server.listSubjects('Trips')).toEqual(['Lunch', 'Answer']);
    expect(server.listSubjects('INBOX')).toEqual([]);
  });
});

it('resolves a selection that spans accounts for each account', async () => {
  const { harness, context, server } = await setUpThread();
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
