import type { MessageSummary } from '@/api/types';
import { archiveThreads, setThreadsSeen } from '@/sync/actions/threadActions';
import { reorderAccounts, updateAccount } from '@/sync/accounts';
import { updateSettings } from '@/sync/settings';
import { daysAgo, minutesAgo } from '@/testing/builders';
import { createTestHarness, selectUnified } from '@/testing/harness';

import { THREAD_PAGE_SIZE } from './threadList';
import { getUnreadCounts } from './unreadCounts';

async function setUp() {
  const harness = createTestHarness();
  const first = await harness.addAccount();
  const second = await harness.addAccount();
  const getUnifiedCounts = async () => (await getUnreadCounts(harness.context.db)).unified;
  return { harness, context: harness.context, first, second, getUnifiedCounts };
}

describe('All inboxes', () => {
  it('merges the accounts by date', async () => {
    const { harness, first, second } = await setUp();
    first.server.addMessage('INBOX', { date: daysAgo(3) });
    second.server.addMessage('INBOX', { date: daysAgo(2) });
    first.server.addMessage('INBOX', { date: daysAgo(1) });

    await harness.sync();

    const accountIds = (await harness.listRows()).map((row) => row.accountId);
    expect(accountIds).toEqual([first.account.id, second.account.id, first.account.id]);
  });

  it('pages through threads of the same date without a repeat or a gap', async () => {
    const { harness, first, second } = await setUp();
    for (let index = 0; index <= THREAD_PAGE_SIZE; index += 1) {
      first.server.addMessage('INBOX', { date: daysAgo(1) });
      second.server.addMessage('INBOX', { date: daysAgo(1) });
    }

    await harness.sync();

    const threadIds = (await harness.listRows()).map((row) => row.id);
    expect(threadIds).toHaveLength(2 * THREAD_PAGE_SIZE + 2);
    expect(new Set(threadIds).size).toBe(threadIds.length);
  });

  it('leaves an excluded account out of the list and the count', async () => {
    const { harness, context, first, second, getUnifiedCounts } = await setUp();
    first.server.addMessage('INBOX', { subject: 'Included' });
    second.server.addMessage('INBOX', { subject: 'Excluded' });
    await harness.sync();

    await updateAccount(context, second.account.id, { includeInUnifiedInbox: false });

    expect(await harness.listSubjects()).toEqual(['Included']);
    expect((await getUnifiedCounts()).inbox).toBe(1);
  });

  it('orders a message with a future Date header by its arrival', async () => {
    const { harness, first } = await setUp();
    const headerDate = daysAgo(-3000);
    first.server.addMessage('INBOX', { subject: 'Future', date: daysAgo(2), headerDate });
    first.server.addMessage('INBOX', { subject: 'Yesterday', date: daysAgo(1) });

    await harness.sync();

    expect(await harness.listSubjects()).toEqual(['Yesterday', 'Future']);
  });

  it('shows recipients in Sent', async () => {
    const { harness, first } = await setUp();
    first.server.addMessage('Sent', { to: [{ name: 'Jonas', email: 'jonas@x.test' }] });

    await harness.sync();

    expect(await harness.listRows('sent')).toMatchObject([
      { showsRecipients: true, participants: [{ name: 'Jonas' }] },
    ]);
  });
});

describe('duplicates', () => {
  const SHARED = { subject: 'Shared', messageIdHeader: 'shared@x.test', date: minutesAgo(5) };

  async function setUpDuplicate(secondCopy: Partial<MessageSummary> = {}) {
    const fixture = await setUp();
    fixture.first.server.addMessage('INBOX', SHARED);
    fixture.second.server.addMessage('INBOX', { ...SHARED, sizeBytes: 2100, ...secondCopy });
    await fixture.harness.sync();
    return fixture;
  }

  it('are one row with both accounts', async () => {
    const { harness, first, second } = await setUpDuplicate();

    expect(await harness.listRows()).toMatchObject([
      { accountIds: [first.account.id, second.account.id] },
    ]);
  });

  it('are counted once', async () => {
    const { getUnifiedCounts } = await setUpDuplicate();

    expect(await getUnifiedCounts()).toEqual({ inbox: 1, unread: 1 });
  });

  it('both take an action', async () => {
    const { harness, context, first, second } = await setUpDuplicate();
    const { threadIds } = await harness.getRow('Shared');

    await archiveThreads(context, { threadIds, source: selectUnified('inbox') });
    await harness.sync();

    expect(first.server.listSubjects('Archive')).toEqual(['Shared']);
    expect(second.server.listSubjects('Archive')).toEqual(['Shared']);
  });

  it("open in the first account of the user's order", async () => {
    const { harness, context, first, second } = await setUpDuplicate();

    await reorderAccounts(context, [second.account.id, first.account.id]);

    expect((await harness.getRow('Shared')).accountId).toBe(second.account.id);
  });

  it('stay in Unread while one copy is unread', async () => {
    const { harness, context } = await setUpDuplicate();
    const { id } = await harness.getRow('Shared');

    await setThreadsSeen(context, { threadIds: [id] }, true);

    expect(await harness.listRows('unread')).toMatchObject([{ id, unreadCount: 1 }]);
  });

  it('stay apart with Merge duplicates off', async () => {
    const { harness, context } = await setUpDuplicate();

    await updateSettings(context, { mergeDuplicates: false });

    expect(await harness.listRows()).toHaveLength(2);
  });

  it("show only their own account in that account's list", async () => {
    const { harness, second } = await setUpDuplicate();
    const scope = { kind: 'account', accountId: second.account.id } as const;

    expect(await harness.listRows({ scope, view: 'inbox' })).toMatchObject([
      { accountIds: [second.account.id] },
    ]);
  });

  it.each([
    ['sender', { sender: { name: 'Maya', email: 'forger@x.test' } }],
    ['Date header', { headerDate: minutesAgo(6) }],
    ['Message-ID', { messageIdHeader: null }],
  ])('need the same %s', async (_, difference) => {
    const { harness } = await setUpDuplicate(difference);

    expect(await harness.listRows()).toHaveLength(2);
  });

  it('split when one account gets a further message', async () => {
    const { harness, second } = await setUpDuplicate();
    second.server.addMessage('INBOX', { inReplyTo: SHARED.messageIdHeader });

    await harness.sync();

    expect(await harness.listRows()).toHaveLength(2);
  });
});

describe('Priority', () => {
  async function setUpPriority(priorityEnabled: boolean) {
    const harness = createTestHarness();
    const { server } = await harness.addAccount({ kind: 'gmail', priorityEnabled });
    server.addMessage('INBOX', { subject: 'Ordinary' });
    server.copyMessage(server.addMessage('INBOX', { subject: 'Urgent' }), 'Important');
    await harness.sync();
    return harness;
  }

  it('lists the threads that the server marks important', async () => {
    const harness = await setUpPriority(true);

    expect(await harness.listSubjects('priority')).toEqual(['Urgent']);
  });

  it('leaves out an account that does not use it', async () => {
    const harness = await setUpPriority(false);

    expect(await harness.listSubjects('priority')).toEqual([]);
  });
});
