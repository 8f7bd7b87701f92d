import { sql } from 'drizzle-orm';

import { deleteAccount } from '@/sync/accounts';
import { searchIndexExtension } from '@/sync/search/searchIndexExtension';
import { daysAgo } from '@/testing/builders';
import { flushPromises } from '@/testing/FakeClock';
import { createTestHarness } from '@/testing/harness';
import { searchStoredMail, searchSubjects } from '@/testing/search';

import { insertMessageBody, setMessagePreview } from '../reading/messageBodies';
import { searchQueue } from '../schema/search';
import { INDEX_BATCH_SIZE, indexNextBatch, messageSearch, updateSearchIndex } from './searchIndex';

async function createIndexedMessage() {
  const harness = createTestHarness();
  const { account, server } = await harness.addAccount();
  const message = server.addMessage('INBOX', { subject: 'Zanzibar', snippet: 'Ferry times' });
  await harness.sync();
  await updateSearchIndex(harness.context.db);
  const messageId = (await harness.getRow('Zanzibar')).latestMessageId;
  return { harness, db: harness.context.db, account, server, message, messageId };
}

describe('the search index', () => {
  it('includes a body once it is downloaded', async () => {
    const { harness, db, messageId } = await createIndexedMessage();

    await insertMessageBody(db, {
      messageId,
      bodyText: 'Bring sunscreen',
      bodyHtml: null,
      hasRemoteContent: false,
    });

    expect(await searchSubjects(harness, 'ferry sunscreen')).toEqual(['Zanzibar']);
  });

  it('replaces the text of an updated message', async () => {
    const { harness, db, messageId } = await createIndexedMessage();

    await setMessagePreview(db, messageId, { snippet: 'Flight times', hasAttachment: false });

    expect(await searchSubjects(harness, 'flight')).toEqual(['Zanzibar']);
    expect(await searchSubjects(harness, 'ferry')).toEqual([]);
  });

  it('drops a message that the server removed', async () => {
    const { harness, db, server, message } = await createIndexedMessage();

    server.removeMessage('INBOX', message);
    await harness.sync();

    expect(await db.$count(messageSearch)).toBe(0);
  });

  it('keeps no token of a deleted account', async () => {
    const { harness, db, account } = await createIndexedMessage();
    const countPagesWithToken = () =>
      db.$count(sql`message_search_data`, sql`instr(block, cast('zanzibar' as blob))`);
    expect(await countPagesWithToken()).toBe(1);

    await deleteAccount(harness.context, account.id);

    expect(await countPagesWithToken()).toBe(0);
  });

  it('holds more messages with one date than fit in a batch', async () => {
    const harness = createTestHarness();
    const { server } = await harness.addAccount();
    for (let index = 0; index < 120; index += 1) server.addMessage('INBOX', { date: daysAgo(1) });
    await harness.sync();

    await updateSearchIndex(harness.context.db);

    expect(await harness.context.db.$count(messageSearch)).toBe(120);
  });

  it('is updated in the background after a sync', async () => {
    const { harness, db, server } = await createIndexedMessage();
    searchIndexExtension.start?.(harness.context);

    server.addMessage('INBOX');
    await harness.sync();
    await flushPromises();

    expect(await db.$count(searchQueue)).toBe(0);
  });
});

describe('an indexing backlog', () => {
  async function createBacklog(messageCount: number) {
    const harness = createTestHarness();
    const { server } = await harness.addAccount();
    for (let index = 0; index < messageCount; index += 1) server.addMessage('INBOX');
    await harness.sync();
    return { harness, db: harness.context.db };
  }

  it('delays a search by only one batch', async () => {
    const { harness } = await createBacklog(INDEX_BATCH_SIZE * 2);

    const { results, isIndexing } = await searchStoredMail(harness, 'subject', {
      maxResultCount: Infinity,
    });

    expect([results.length, isIndexing]).toEqual([INDEX_BATCH_SIZE, true]);
  });

  it('delays another query by only one batch after many changes', async () => {
    const { harness, db } = await createBacklog(INDEX_BATCH_SIZE * 3);
    searchIndexExtension.start?.(harness.context);

    for (let index = 0; index < 3; index += 1) harness.context.changes.emit('mail');
    await Promise.resolve();

    expect(await db.$count(messageSearch)).toBeLessThanOrEqual(INDEX_BATCH_SIZE);
  });

  it('is indexed at launch', async () => {
    const { harness, db } = await createBacklog(INDEX_BATCH_SIZE + 1);

    searchIndexExtension.start?.(harness.context);
    await flushPromises();

    expect(await db.$count(searchQueue)).toBe(0);
  });

  it('is indexed in smaller batches if its bodies are long', async () => {
    const { harness, db } = await createBacklog(3);
    for (const { latestMessageId: messageId } of await harness.listRows()) {
      const bodyText = 'word '.repeat(20_000);
      await insertMessageBody(db, { messageId, bodyText, bodyHtml: null, hasRemoteContent: false });
    }

    await db.transaction(indexNextBatch);

    expect(await db.$count(messageSearch)).toBe(1);
  });
});
