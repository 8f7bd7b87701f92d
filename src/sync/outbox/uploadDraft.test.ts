import { millisecondsInHour } from 'date-fns/constants';

import type { DraftContent } from '@/lib/compose/types';
import { ComposeHarness } from '@/testing/ComposeHarness';
import type { ServerKind } from '@/testing/FakeMailServer';

import { autosaveDraft, discardDraft, saveDraft } from '../drafts/draftCommands';

const APPEND_ROUTE = 'POST /mail/append';

async function setUp(kind: ServerKind = 'imap') {
  const harness = new ComposeHarness();
  const { server } = await harness.addAccount({ kind });
  await harness.sync();
  const draft = await harness.writeDraft();

  async function save(changes: Partial<DraftContent> = {}) {
    await autosaveDraft(harness.context, draft, changes);
    await saveDraft(harness.context, draft.id);
    await harness.clock.advance(1);
    await harness.sync();
  }
  return { harness, server, draft, save };
}

it('uploads nothing until the user saves', async () => {
  const { harness, server } = await setUp();

  await harness.clock.advance(millisecondsInHour);

  expect(server.listSubjects('Drafts')).toEqual([]);
});

it('replaces the previous copy', async () => {
  const { server, save } = await setUp();
  await save({ subject: 'First' });

  await save({ subject: 'Second' });

  expect(server.listSubjects('Drafts')).toEqual(['Second']);
});

it('keeps the previous copy when the append fails', async () => {
  const { harness, server, save } = await setUp();
  await save({ subject: 'First' });
  harness.gateway.failNext(APPEND_ROUTE, 'mail_server_error');

  await save({ subject: 'Second' });

  expect(server.listSubjects('Drafts')).toEqual(['First']);
});

it('leaves one copy after a lost response', async () => {
  const { harness, server, save } = await setUp();
  harness.gateway.failNext(APPEND_ROUTE, 'lostResponse');

  await save();
  await harness.clock.advance(millisecondsInHour);

  expect(server.listSubjects('Drafts')).toEqual(['Plan']);
  expect(await harness.listDrafts()).toMatchObject([{ saveState: 'UPLOADED' }]);
});

it('moves the copy when the draft changes account', async () => {
  const { harness, server, save } = await setUp();
  const other = await harness.addAccount();
  await save();

  await save({ accountId: other.account.id });

  expect([server.listSubjects('Drafts'), other.server.listSubjects('Drafts')]).toEqual([
    [],
    ['Plan'],
  ]);
});

it('removes the copy after the send', async () => {
  const { harness, server, draft, save } = await setUp();
  await save();

  await harness.sendDraft(draft);
  await harness.sync();

  expect(server.listSubjects('Drafts')).toEqual([]);
});

it('removes the copy of a draft that was discarded during its upload', async () => {
  const { harness, server, draft, save } = await setUp();
  const releaseResponse = harness.gateway.holdNextResponse(APPEND_ROUTE);
  await save();

  await discardDraft(harness.context, draft);
  releaseResponse();
  await harness.clock.advance(0);
  await harness.sync();

  expect(server.listSubjects('Drafts')).toEqual([]);
});

it('does not mark an edit made during the upload as uploaded', async () => {
  const { harness, draft, save } = await setUp();
  const releaseResponse = harness.gateway.holdNextResponse(APPEND_ROUTE);
  await save();

  await autosaveDraft(harness.context, draft, { body: 'Later' });
  releaseResponse();
  await harness.clock.advance(0);

  expect(await harness.listDrafts()).toMatchObject([{ saveState: 'AUTOSAVED' }]);
});

it('opens the local draft from its copy on the server', async () => {
  const { harness, draft, save } = await setUp();
  await save();
  const { latestMessageId } = await harness.getRow('Plan', 'drafts');

  const opened = await harness.openDraft({ kind: 'serverDraft', messageId: latestMessageId });

  expect(opened.id).toBe(draft.id);
});

it('forgets an uploaded draft that another client has deleted', async () => {
  const { harness, server, save } = await setUp();
  await save();
  server.getMailbox('Drafts').messages.clear();
  await harness.sync();

  harness.launch();
  await harness.clock.advance(0);

  expect(await harness.listDrafts()).toEqual([]);
});

it("keeps a POP account's draft on the phone", async () => {
  const { harness, save } = await setUp('pop');

  await save();

  expect(harness.gateway.listRequests(APPEND_ROUTE)).toEqual([]);
  expect(await harness.listDrafts()).toMatchObject([{ saveState: 'SAVED' }]);
});
