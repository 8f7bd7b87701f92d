import * as fc from 'fast-check';

import type { MessageSummary } from '@/api/types';
import { contacts } from '@/db/schema/contacts';
import { getThreadDetail } from '@/db/threads';
import { buildSummary, daysAgo } from '@/testing/builders';
import type { ServerKind } from '@/testing/FakeMailServer';
import { createTestHarness } from '@/testing/harness';

import { storeLocalMessage, storeServerSummaries } from './storeMessages';

const JONAS = { name: 'Jonas', email: 'jonas@x.test' };
const SAM = { name: 'Sam', email: 'sam@example.test' };

async function setUp(kind: ServerKind = 'imap') {
  const harness = createTestHarness();
  const { account, server } = await harness.addAccount({ kind });
  await harness.sync();
  const { context } = harness;
  const inbox = await harness.getMailbox(account.id, 'INBOX');
  const sent = await harness.getMailbox(account.id, 'Sent');

  async function storeEach(...overrides: Partial<MessageSummary>[]) {
    for (const fields of overrides) {
      await storeServerSummaries(context, inbox.id, inbox.uidValidity ?? 0, [buildSummary(fields)]);
    }
  }
  const listMessageCounts = async () => (await harness.listRows()).map((row) => row.messageCount);
  return { harness, context, server, sent, storeEach, listMessageCounts };
}

describe('threading', () => {
  const ROOT = { messageIdHeader: 'root@x.test', subject: 'Plan', date: daysAgo(4) };
  const REPLY = { messageIdHeader: 'reply@x.test', inReplyTo: 'root@x.test', date: daysAgo(3) };
  const ANSWER = { messageIdHeader: 'answer@x.test', inReplyTo: 'reply@x.test', date: daysAgo(2) };
  const UNLINKED = { subject: 'AW: Plan', sender: JONAS, date: daysAgo(1) };

  it('gives one thread in any order of arrival', async () => {
    const orders = fc.shuffledSubarray([ROOT, REPLY, ANSWER, UNLINKED], { minLength: 4 });
    const property = fc.asyncProperty(orders, async (order) => {
      const { storeEach, listMessageCounts } = await setUp();

      await storeEach(...order);

      expect(await listMessageCounts()).toEqual([4]);
    });
    await fc.assert(property, { seed: 1, numRuns: 12 });
  });

  it('opens the joined thread by the id of either part', async () => {
    const { harness, context, storeEach } = await setUp();
    await storeEach(ROOT, ANSWER);
    const rowsBefore = await harness.listRows();

    await storeEach(REPLY);

    const details = await Promise.all(rowsBefore.map((row) => getThreadDetail(context.db, row.id)));
    expect(details.map((detail) => detail?.messages.length)).toEqual([3, 3]);
  });

  it.each([
    ['an SV: reply without references', { subject: 'SV: Plan', sender: JONAS }, [2]],
    ['the same subject from the same person', { subject: 'plan' }, [2]],
    ['the same subject from someone else', { subject: 'Plan', sender: JONAS }, [1, 1]],
    ['a reply to another message', { subject: 'Re: Plan', inReplyTo: 'other@x.test' }, [1, 1]],
    ['a reply after more than 30 days', { subject: 'Re: Plan', date: daysAgo(-27) }, [1, 1]],
  ])('handles %s', async (_, later, expectedCounts) => {
    const { storeEach, listMessageCounts } = await setUp();

    await storeEach(ROOT, later);

    expect(await listMessageCounts()).toEqual(expectedCounts);
  });

  it('never groups empty subjects', async () => {
    const { storeEach, listMessageCounts } = await setUp();

    await storeEach({ subject: '' }, { subject: 'Re:' });

    expect(await listMessageCounts()).toEqual([1, 1]);
  });

  it('keeps two different messages that share a Message-ID', async () => {
    const { storeEach, listMessageCounts } = await setUp();

    await storeEach(ROOT, { ...ROOT, sizeBytes: 9000 });

    expect(await listMessageCounts()).toEqual([2]);
  });
});

describe.each(['imap', 'gmail'] as const)('a local Sent copy on %s', (kind) => {
  const SENT = { messageIdHeader: 'sent@x.test', sender: SAM, to: [JONAS], date: daysAgo(0) };

  it("is replaced in place by the server's copy", async () => {
    const { harness, context, server, sent } = await setUp(kind);
    const messageId = await storeLocalMessage(context, sent.id, buildSummary(SENT));
    server.addMessage('Sent', { ...SENT, sizeBytes: 5000 });

    await harness.sync();

    expect(await harness.listRows('sent')).toMatchObject([
      { messageCount: 1, latestMessageId: messageId },
    ]);
  });

  it("is not added after the server's copy", async () => {
    const { harness, context, server, sent } = await setUp(kind);
    server.addMessage('Sent', SENT);
    await harness.sync();

    await storeLocalMessage(context, sent.id, buildSummary(SENT));

    expect(await harness.listRows('sent')).toMatchObject([{ messageCount: 1 }]);
  });

  it('stays while the provider has not filed its copy', async () => {
    const { harness, context, sent } = await setUp(kind);
    await storeLocalMessage(context, sent.id, buildSummary(SENT));

    await harness.sync();

    expect(await harness.listRows('sent')).toHaveLength(1);
  });
});

describe('contacts', () => {
  it('count senders of received mail and recipients of sent mail', async () => {
    const { harness, context, server } = await setUp();
    server.addMessage('INBOX', { sender: { name: 'Jonas W', email: 'Jonas@X.test' } });
    server.addMessage('Sent', { sender: SAM, to: [JONAS], date: daysAgo(1) });

    await harness.sync();

    expect(await context.db.select().from(contacts)).toMatchObject([
      { email: JONAS.email, name: 'Jonas W', sendCount: 1, receiveCount: 1 },
    ]);
  });

  it('count a message once, although it leaves and returns', async () => {
    const { harness, context, server } = await setUp();
    const message = server.addMessage('INBOX');
    await harness.sync();
    server.removeMessage('INBOX', message);
    await harness.sync();
    server.copyMessage(message, 'INBOX');

    await harness.sync();

    expect(await context.db.select().from(contacts)).toMatchObject([{ receiveCount: 1 }]);
  });

  it('learn nothing from a forged message', async () => {
    const { context, storeEach } = await setUp();

    await storeEach({ dmarc: 'fail' });

    expect(await context.db.select().from(contacts)).toEqual([]);
  });
});
