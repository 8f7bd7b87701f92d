import { createTestHarness } from '@/testing/harness';
import { DEFAULT_SEARCH_SCOPE } from '@/testing/search';

import { listServerMailboxes } from './searchScope';

describe('listServerMailboxes', () => {
  it.each([
    ['imap', 'inbox', ['INBOX', 'Archive']],
    ['imap', 'unread', ['INBOX', 'Archive']],
    ['imap', 'sent', ['Sent']],
    ['imap', 'trash', ['Trash']],
    ['gmail', 'inbox', ['All Mail']],
    ['gmail', 'archive', ['All Mail']],
    ['pop', 'inbox', []],
  ] as const)('on %s from %s returns %j', async (kind, view, expectedPaths) => {
    const harness = createTestHarness();
    await harness.addAccount({ kind });
    await harness.sync();

    const mailboxes = await listServerMailboxes(harness.context.db, {
      accountId: null,
      origin: { view },
    });

    expect(mailboxes.map(({ path }) => path)).toEqual(expectedPaths);
  });

  it.each([
    ['returns the chosen folder', false, ['Receipts']],
    ['ignores the chosen folder in a search of all accounts', true, ['INBOX', 'Archive']],
  ])('%s', async (_description, coversAllAccounts, expectedPaths) => {
    const harness = createTestHarness();
    const { account, server } = await harness.addAccount();
    server.addMailbox('Receipts');
    await harness.sync();
    const mailboxId = (await harness.getMailbox(account.id, 'Receipts')).id;

    const mailboxes = await listServerMailboxes(harness.context.db, {
      accountId: coversAllAccounts ? null : account.id,
      origin: { view: 'mailbox', mailboxId },
    });

    expect(mailboxes.map(({ path }) => path)).toEqual(expectedPaths);
  });

  it('returns the Inbox when Gmail hides All Mail', async () => {
    const harness = createTestHarness();
    const { server } = await harness.addAccount({ kind: 'gmail' });
    server.mailboxes.delete('All Mail');
    await harness.sync();

    const mailboxes = await listServerMailboxes(harness.context.db, DEFAULT_SEARCH_SCOPE);

    expect(mailboxes).toMatchObject([{ path: 'INBOX' }]);
  });
});
