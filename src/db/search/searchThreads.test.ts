import { NO_FILTERS } from '@/lib/search/query';
import { updateAccount } from '@/sync/accounts';
import { updateSettings } from '@/sync/settings';
import { syncAccount } from '@/sync/syncAccount';
import { daysAgo, minutesAgo } from '@/testing/builders';
import { createTestHarness } from '@/testing/harness';
import { DEFAULT_SEARCH_SCOPE, searchStoredMail, searchSubjects } from '@/testing/search';

import { insertMessageBody } from '../reading/messageBodies';
import { searchThreads } from './searchThreads';

const PDF = {
  partId: '2',
  filename: 'plan.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 10,
  isInline: false,
};

async function createMailbox() {
  const harness = createTestHarness();
  return { harness, ...(await harness.addAccount()) };
}

describe('searchThreads', () => {
  it('orders by date, also when older mail is stored later', async () => {
    const { harness, server } = await createMailbox();
    server.addMessage('INBOX', { subject: 'Trip new', date: daysAgo(1) });
    await harness.sync();
    await searchSubjects(harness, 'trip');
    server.addMessage('INBOX', { subject: 'Trip old', date: daysAgo(5) });
    await harness.sync();

    expect(await searchSubjects(harness, 'trip')).toEqual(['Trip new', 'Trip old']);
  });

  it('returns the newest threads and reports that more exist', async () => {
    const { harness, server } = await createMailbox();
    for (const days of [3, 1, 2]) {
      server.addMessage('INBOX', { subject: `Trip ${days}`, date: daysAgo(days) });
    }
    await harness.sync();

    expect(await searchStoredMail(harness, 'trip', { maxResultCount: 2 })).toMatchObject({
      results: [{ item: { subject: 'Trip 1' } }, { item: { subject: 'Trip 2' } }],
      hasMore: true,
    });
  });

  it('reads past a thread that fills a whole batch of matches', async () => {
    const { harness, server } = await createMailbox();
    server.addMessage('INBOX', { subject: 'Trip old', date: daysAgo(5) });
    for (let index = 0; index < 110; index += 1) {
      server.addMessage('INBOX', { subject: 'Trip thread', inReplyTo: 'root@example.test' });
    }
    await harness.sync();

    expect(await searchSubjects(harness, 'trip')).toEqual(['Trip thread', 'Trip old']);
  });

  it('describes the matching message instead of the newest of its thread', async () => {
    const { harness, server } = await createMailbox();
    const sender = { name: 'Jonas', email: 'jonas@example.test' };
    const first = server.addMessage('INBOX', { sender, snippet: 'Lisbon?', date: daysAgo(2) });
    server.addMessage('INBOX', { inReplyTo: first.messageIdHeader, date: minutesAgo(1) });
    await harness.sync();

    const { results } = await searchStoredMail(harness, 'lisbon');

    expect(results[0]?.item).toMatchObject({
      snippet: 'Lisbon?',
      date: Date.parse(first.date),
      participants: [sender, { name: 'Maya Lindqvist' }],
    });
  });

  it('marks a forged match although its sender’s newest message passed DMARC', async () => {
    const { harness, server } = await createMailbox();
    const forged = server.addMessage('INBOX', { snippet: 'Lisbon?', dmarc: 'fail' });
    server.addMessage('INBOX', { inReplyTo: forged.messageIdHeader, dmarc: 'pass' });
    await harness.sync();

    const { results } = await searchStoredMail(harness, 'lisbon');

    expect(results).toMatchObject([{ item: { participants: [{ dmarc: 'fail' }] } }]);
  });

  it('prefers the index match to a newer server match in its thread', async () => {
    const { harness, server } = await createMailbox();
    const first = server.addMessage('INBOX', { subject: 'Trip', snippet: 'Lisbon?' });
    server.addMessage('INBOX', { inReplyTo: first.messageIdHeader });
    await harness.sync();
    const serverMessageIds = [(await harness.getRow('Trip')).latestMessageId];

    const { results } = await searchStoredMail(harness, 'lisbon', { serverMessageIds });

    expect(results).toMatchObject([{ item: { snippet: 'Lisbon?' } }]);
  });

  it('reports Drafts for a draft that is also in All Mail', async () => {
    const harness = createTestHarness();
    const { server } = await harness.addAccount({ kind: 'gmail' });
    server.addMessage('Drafts', { subject: 'Trip' });
    await harness.sync();

    const { results } = await searchStoredMail(harness, 'trip');

    expect(results).toMatchObject([{ mailbox: { role: 'DRAFTS' } }]);
  });

  it('shows the text around a match in the body', async () => {
    const { harness, server } = await createMailbox();
    server.addMessage('INBOX', { subject: 'Photos' });
    await harness.sync();
    await insertMessageBody(harness.context.db, {
      messageId: (await harness.getRow('Photos')).latestMessageId,
      bodyText: 'Hi Sam,\n\nPorto was rainy and the train down to Lisbon was lovely.',
      bodyHtml: null,
      hasRemoteContent: false,
    });

    const { results } = await searchStoredMail(harness, 'photos lisbon');

    expect(results[0]?.item.snippet).toBe('…the train down to Lisbon was lovely.');
  });

  it('rejects if it is aborted while it waits for the database', async () => {
    const { db } = createTestHarness().context;
    const query = { terms: [], filters: NO_FILTERS };
    const controller = new AbortController();

    const search = searchThreads(
      db,
      { query, scope: DEFAULT_SEARCH_SCOPE, maxResultCount: 1 },
      controller.signal,
    );
    controller.abort();

    await expect(search).rejects.toThrow('aborted');
  });

  describe.each(['trip', ''])('with the input "%s"', (input) => {
    it.each([
      [{ unread: true }, 'Trip unread'],
      [{ flagged: true }, 'Trip starred'],
      [{ hasAttachment: true }, 'Trip file'],
    ])('applies the filter %j', async (filters, expectedSubject) => {
      const { harness, server } = await createMailbox();
      server.addMessage('INBOX', { subject: 'Trip unread' });
      server.addMessage('INBOX', { subject: 'Trip starred', seen: true, flagged: true });
      server.addMessage('INBOX', { subject: 'Trip file', seen: true, attachments: [PDF] });
      await harness.sync();

      expect(await searchSubjects(harness, input, { filters })).toEqual([expectedSubject]);
    });
  });

  it.each([
    ['leaves out Trash', 'inbox', 'Trip kept'],
    ['covers only Trash when it starts there', 'trash', 'Trip deleted'],
  ] as const)('%s', async (_description, view, expectedSubject) => {
    const { harness, account, server } = await createMailbox();
    server.addMessage('INBOX', { subject: 'Trip kept' });
    server.addMessage('Trash', { subject: 'Trip deleted' });
    await harness.sync();
    const trash = await harness.getMailbox(account.id, 'Trash');
    await syncAccount(harness.context, account.id, { mailboxIds: [trash.id] });

    const scope = { accountId: null, origin: { view } };
    expect(await searchSubjects(harness, 'trip', { scope })).toEqual([expectedSubject]);
  });
});

describe('searchThreads with two accounts', () => {
  async function createAccounts() {
    const { harness, server } = await createMailbox();
    const second = await harness.addAccount();
    server.addMessage('INBOX', { subject: 'Trip first' });
    second.server.addMessage('INBOX', { subject: 'Trip second' });
    await harness.sync();
    return { harness, server, second };
  }

  it('covers only the chosen account', async () => {
    const { harness, second } = await createAccounts();

    const scope = { ...DEFAULT_SEARCH_SCOPE, accountId: second.account.id };
    expect(await searchSubjects(harness, 'trip', { scope })).toEqual(['Trip second']);
  });

  it('covers an account that All inboxes leaves out', async () => {
    const { harness, second } = await createAccounts();

    await updateAccount(harness.context, second.account.id, { includeInUnifiedInbox: false });

    expect(await searchSubjects(harness, 'trip')).toEqual(['Trip second', 'Trip first']);
  });

  it.each([
    [true, ['Newsletter']],
    [false, ['Newsletter', 'Newsletter']],
  ])('follows the setting mergeDuplicates = %s', async (mergeDuplicates, expectedSubjects) => {
    const { harness, server, second } = await createAccounts();
    second.server.addMessage('INBOX', server.addMessage('INBOX', { subject: 'Newsletter' }));
    await harness.sync();

    await updateSettings(harness.context, { mergeDuplicates });

    expect(await searchSubjects(harness, 'newsletter')).toEqual(expectedSubjects);
  });
});
