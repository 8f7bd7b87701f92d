import { sql } from 'drizzle-orm';

import { deleteAccount } from '@/sync/accounts';
import { searchIndexExtension } from '@/sync/search/searchIndexExtension';
import { daysAgo } from '@/testing/builders';
import { flushPromises } from '@/testing/FakeClock';
import { createTestHarness } from '@/testing/harness';
import { searchSubjects } from '@/testing/search';

import { insertMessageBody, setMessagePreview } from '../messageBodies';
import { searchQueue } from '../schema/search';
import { messageSearch, updateSearchIndex } from './searchIndex';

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
