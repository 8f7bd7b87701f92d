import { getAccount } from '@/db/accounts';
import { listMailboxes } from '@/db/mailboxes';
import { getUnreadCounts } from '@/db/unreadCounts';
import { daysAgo, minutesAgo } from '@/testing/builders';
import { flushPromises, TEST_NOW } from '@/testing/FakeClock';
import { createTestHarness } from '@/testing/harness';

import { FIRST_PAGE_SIZE } from './syncMailboxes';

async function setUp() {
  const harness = createTestHarness();
  return { harness, ...(await harness.addAccount()) };
}

async function setUpBusyInbox() {
  const fixture = await setUp();
  for (let index = 0; index < 120; index += 1) {
    fixture.server.addMessage('INBOX', { date: minutesAgo(120 - index) });
  }
  return fixture;
}

describe('first sync', () => {
  it('stores the last 30 days, newest first', async () => {
    const { harness, server } = await setUp();
    server.addMessage('INBOX', { subject: 'Too old', date: daysAgo(31) });
    server.addMessage('INBOX', { subject: 'Older', date: daysAgo(29) });
    server.addMessage('INBOX', { subject: 'Newer', date: daysAgo(1) });

    await harness.sync();

    expect(await harness.listSubjects()).toEqual(['Newer', 'Older']);
  });

  it('sets lastSyncAt', async () => {
    const { harness, account } = await setUp();

    await harness.sync();

    expect(await getAccount(harness.context.db, account.id)).toMatchObject({
      lastSyncAt: TEST_NOW,
      syncState: 'IDLE',
    });
  });

  it('shows rows and progress after one request', async () => {
    const { harness, account } = await setUpBusyInbox();
    const stopHolding = harness.context.syncProgress.subscribe(() => {
      stopHolding();
      harness.gateway.holdNextResponse('POST /mail/sync');
    });

    void harness.sync();
    await flushPromises();

    expect(await harness.listRows()).toHaveLength(FIRST_PAGE_SIZE);
    expect(harness.context.syncProgress.getState()[account.id]).toEqual({
      storedCount: FIRST_PAGE_SIZE,
      totalCount: 120,
    });
  });

  it('resumes after an interruption without fetching a message twice', async () => {
    const { harness } = await setUpBusyInbox();
    const stopFailing = harness.context.syncProgress.subscribe(() => {
      stopFailing();
      harness.gateway.failNext('POST /mail/sync', 'lostResponse');
    });
    await harness.sync();
    harness.restart();
    harness.gateway.requests.length = 0;

    await harness.sync();

    expect(await harness.listRows()).toHaveLength(120);
    expect(harness.gateway.requests[0]?.body).toMatchObject({
      mailboxes: expect.arrayContaining([expect.objectContaining({ knownUids: ['71:120'] })]),
    });
  });

  it("puts the user's reply from Sent into its thread", async () => {
    const { harness, server } = await setUp();
    server.addMessage('INBOX', { subject: 'Lunch', messageIdHeader: 'lunch@x.test' });
    server.addMessage('Sent', {
      inReplyTo: 'lunch@x.test',
      sender: { name: 'Sam', email: 'sam@example.test' },
    });

    await harness.sync();

    const { participants } = await harness.getRow('Lunch');
    expect(participants.map(({ isSelf }) => isSelf)).toEqual([true, false]);
  });
});

describe('later syncs', () => {
  it('need one request when nothing changed', async () => {
    const { harness } = await setUpBusyInbox();
    await harness.sync();
    harness.gateway.requests.length = 0;

    await harness.sync();

    expect(harness.gateway.requests).toHaveLength(1);
  });

  it('bring flag changes', async () => {
    const { harness, server } = await setUp();
    const message = server.addMessage('INBOX', { subject: 'Lunch' });
    await harness.sync();
    Object.assign(message, { seen: true, flagged: true });

    await harness.sync();

    expect(await harness.getRow('Lunch')).toMatchObject({ unreadCount: 0, isStarred: true });
  });

  it('bring removals', async () => {
    const { harness, server } = await setUp();
    const message = server.addMessage('INBOX');
    await harness.sync();
    server.removeMessage('INBOX', message);

    await harness.sync();

    expect(await harness.listRows()).toEqual([]);
  });

  it('bring every old message that another client moved into the Inbox', async () => {
    const { harness, server } = await setUp();
    await harness.sync();
    for (let index = 0; index < 60; index += 1) server.addMessage('INBOX', { date: daysAgo(90) });

    await harness.sync();

    expect(await harness.listRows()).toHaveLength(60);
  });

  it('add new mailboxes and remove deleted ones', async () => {
    const { harness, account, server } = await setUp();
    server.addMailbox('Old');
    await harness.sync();
    server.mailboxes.delete('Old');
    server.addMailbox('New');

    await harness.sync();

    const mailboxes = await listMailboxes(harness.context.db, account.id);
    expect(mailboxes.filter(({ role }) => role === 'FOLDER')).toMatchObject([{ path: 'New' }]);
  });

  it('succeed when another client has deleted a synced mailbox', async () => {
    const { harness, account, server } = await setUp();
    server.addMessage('Sent');
    await harness.sync();
    server.mailboxes.delete('Sent');

    await harness.sync();

    expect((await getAccount(harness.context.db, account.id)).lastError).toBeNull();
    expect(await harness.listRows('sent')).toEqual([]);
  });

  it('count the unread mail of a folder that is not opened', async () => {
    const { harness, account, server } = await setUp();
    server.addMailbox('Receipts');
    server.addMessage('Receipts');

    await harness.sync();

    const { id } = await harness.getMailbox(account.id, 'Receipts');
    expect((await getUnreadCounts(harness.context.db)).byAccount[account.id]?.[id]).toBe(1);
  });

  it("keep a message's id across a UIDVALIDITY change", async () => {
    const { harness, server } = await setUp();
    server.addMessage('INBOX');
    server.addMessage('INBOX');
    await harness.sync();
    const rowsBefore = await harness.listRows();
    server.changeUidValidity('INBOX');

    await harness.sync();

    expect(await harness.listRows()).toEqual(rowsBefore);
  });

  it('drop the messages that are gone after a UIDVALIDITY change', async () => {
    const { harness, server } = await setUp();
    const message = server.addMessage('INBOX', { subject: 'Gone' });
    server.addMessage('INBOX', { subject: 'Kept' });
    await harness.sync();
    server.removeMessage('INBOX', message);
    server.changeUidValidity('INBOX');

    await harness.sync();

    expect(await harness.listSubjects()).toEqual(['Kept']);
  });
});

describe('with labels', () => {
  async function setUpThread(path: string) {
    const harness = createTestHarness();
    const { server } = await harness.addAccount({ kind: 'gmail' });
    server.addMessage('INBOX', { subject: 'Lunch', messageIdHeader: 'lunch@x.test' });
    const reply = server.addMessage(path, { inReplyTo: 'lunch@x.test' });
    await harness.sync();
    const countMessages = async () => (await harness.getRow('Lunch')).messageCount;
    return { harness, server, reply, countMessages };
  }

  it('drops a draft that another client discarded', async () => {
    const { harness, server, reply, countMessages } = await setUpThread('Drafts');
    for (const path of ['Drafts', 'All Mail']) server.removeMessage(path, reply);

    await harness.sync();

    expect(await countMessages()).toBe(1);
  });

  it.each([
    ['Trash', 1],
    ['All Mail', 2],
  ])('follows a message that another client moved to %s', async (path, expectedCount) => {
    const { harness, server, reply, countMessages } = await setUpThread('INBOX');
    server.moveMessage(reply, 'INBOX', path);

    await harness.sync();

    expect(await countMessages()).toBe(expectedCount);
  });
});
