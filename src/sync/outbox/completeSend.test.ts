import { millisecondsInHour } from 'date-fns/constants';

import { listMailboxes } from '@/db/mailboxes';
import { listMessageAttachments } from '@/db/reading/attachments';
import { ComposeHarness, MAYA } from '@/testing/ComposeHarness';
import type { ServerKind } from '@/testing/FakeMailServer';

import { deleteAccount } from '../accounts';
import { importImage } from '../drafts/draftFiles';
import { downloadAttachment } from '../reading/downloadAttachment';
import { queueDraft, retryDraft, UNDO_SEND_WINDOW_MS } from './outboxCommands';

const JONAS = { name: null, email: 'jonas@example.test' };

async function setUp(kind: ServerKind = 'imap') {
  const harness = new ComposeHarness();
  const { account, server } = await harness.addAccount({ kind });
  server.addMessage('INBOX', { subject: 'Lunch', messageIdHeader: 'lunch@example.test' });
  await harness.sync();
  const messageId = (await harness.getRow('Lunch')).latestMessageId;
  const reply = await harness.writeDraft(
    { subject: 'Re: Lunch', body: 'Yes' },
    { kind: 'reply', messageId },
  );
  return { harness, account, server, messageId, reply };
}

async function writeDraftWithPhoto(harness: ComposeHarness) {
  const draft = await harness.writeDraft();
  harness.pickPhoto('Venue.jpg', 1000);
  const [image] = await harness.services.images.pickImages();
  const attachments = [await importImage(harness.services, draft.id, image!)];
  return harness.writeDraft({ attachments }, { kind: 'draft', draftId: draft.id });
}

function listDraftFiles(harness: ComposeHarness) {
  return [...harness.fileSizes.keys()].filter((uri) => uri.includes('/drafts/'));
}

describe('the Sent copy', () => {
  it('shows in its thread before any sync', async () => {
    const { harness, reply } = await setUp();
    harness.gateway.failNext('POST /mail/sync', 'lostRequest');

    await harness.sendDraft(reply);

    expect(await harness.listRows()).toMatchObject([{ messageCount: 2, snippet: 'Yes' }]);
  });

  it.each(['imap', 'gmail', 'pop'] as const)('exists once after a sync on %s', async (kind) => {
    const { harness, reply } = await setUp(kind);

    await harness.sendDraft(reply);
    await harness.sync();

    expect(await harness.listRows()).toMatchObject([{ messageCount: 2 }]);
    expect(await harness.listRows('sent')).toHaveLength(1);
  });

  it('is not appended when the provider saves its own', async () => {
    const { harness, reply } = await setUp('gmail');

    await harness.sendDraft(reply);

    expect(harness.gateway.listRequests('POST /mail/append')).toEqual([]);
  });

  it('keeps the draft until the append succeeds', async () => {
    const { harness, server, reply } = await setUp();
    harness.gateway.on('POST /mail/send', () => ({
      refusedRecipients: [],
      sentCopy: 'not_stored',
    }));
    harness.gateway.failNext('POST /mail/append', 'timeout');
    await harness.sendDraft(reply);
    expect(await harness.listDrafts()).toMatchObject([{ state: 'SENT' }]);

    await harness.clock.advance(millisecondsInHour);

    expect(server.listSubjects('Sent')).toEqual(['Re: Lunch']);
    expect(await harness.listDrafts()).toEqual([]);
  });

  it('gets a Sent mailbox on a server that has none', async () => {
    const harness = new ComposeHarness();
    const { server } = await harness.addAccount();
    server.mailboxes.delete('Sent');
    await harness.sync();

    await harness.sendDraft(await harness.writeDraft());
    await harness.sync();
    await harness.clock.advance(millisecondsInHour);

    expect(server.listSubjects('Sent')).toEqual(['Plan']);
  });

  it("goes to the server's own Sent mailbox after a send before the first sync", async () => {
    const harness = new ComposeHarness();
    const { account, server } = await harness.addAccount();

    await harness.sendDraft(await harness.writeDraft());
    expect(await listMailboxes(harness.context.db, account.id)).toMatchObject([{ role: 'INBOX' }]);
    await harness.sync();
    await harness.clock.advance(millisecondsInHour);

    expect(server.listSubjects('Sent')).toEqual(['Plan']);
  });

  it('keeps its attachment on a POP account', async () => {
    const { harness } = await setUp('pop');
    await harness.sendDraft(await writeDraftWithPhoto(harness));

    const { latestMessageId } = await harness.getRow('Plan', 'sent');
    const [attachment] = await listMessageAttachments(harness.context.db, latestMessageId);
    const path = await downloadAttachment(harness.context, attachment!.id);

    expect(await harness.services.files.getSize(path)).toBe(1000);
  });
});

describe('Send & Archive', () => {
  it('archives the thread after the send succeeds', async () => {
    const { harness, reply, messageId } = await setUp();

    await harness.sendDraft(reply, [messageId]);

    expect(await harness.listSubjects()).toEqual([]);
  });

  it('leaves the thread in the Inbox when the send fails', async () => {
    const { harness, reply, messageId } = await setUp();
    harness.gateway.failNext('POST /mail/send', 'message_refused');

    await harness.sendDraft(reply, [messageId]);

    expect(await harness.listSubjects()).toEqual(['Lunch']);
  });

  it('leaves a message that arrived after the tap in the Inbox', async () => {
    const { harness, server, reply, messageId } = await setUp();
    await queueDraft(harness.context, reply.id, [messageId]);
    server.addMessage('INBOX', { subject: 'Re: Lunch', references: ['lunch@example.test'] });
    await harness.sync();

    await harness.clock.advance(UNDO_SEND_WINDOW_MS);
    await harness.sync();

    expect(server.listSubjects('INBOX')).toEqual(['Re: Lunch']);
  });
});

it('retries a partly delivered message to the refused recipients alone', async () => {
  const { harness } = await setUp();
  harness.refusedRecipients = [JONAS.email];
  await harness.sendDraft(await harness.writeDraft({ to: [MAYA], bcc: [JONAS] }));
  harness.refusedRecipients = [];
  const failedDraft = (await harness.listDrafts()).find(({ state }) => state === 'FAILED');

  await retryDraft(harness.context, failedDraft!.id);
  await harness.clock.advance(0);

  expect(harness.deliveries[1]).toMatchObject({ to: [], bcc: [JONAS] });
});

it("removes a draft's files after the send", async () => {
  const { harness } = await setUp();

  await harness.sendDraft(await writeDraftWithPhoto(harness));

  expect(listDraftFiles(harness)).toEqual([]);
});

it("removes an account's drafts and their files with the account", async () => {
  const { harness, account } = await setUp();
  await writeDraftWithPhoto(harness);

  await deleteAccount(harness.context, account.id);

  expect(await harness.listDrafts()).toEqual([]);
  expect(listDraftFiles(harness)).toEqual([]);
});
