import { millisecondsInHour } from 'date-fns/constants';

import { MAYA } from '@/testing/ComposeHarness';

import { queueDraft, retryDraft, UNDO_SEND_WINDOW_MS, withdrawDraft } from './outboxCommands';
import { MAX_SEND_ATTEMPTS } from './submitDraft';
import { SEND_ROUTE, setUpDraft } from './testing/setUpDraft';

describe('the undo window', () => {
  it('sends nothing before it ends', async () => {
    const { harness, draft } = await setUpDraft();

    await queueDraft(harness.context, draft.id);
    await harness.clock.advance(UNDO_SEND_WINDOW_MS - 1);

    expect(harness.deliveries).toEqual([]);
  });

  it('sends when it ends', async () => {
    const { harness, draft } = await setUpDraft();

    await harness.sendDraft(draft);

    expect(harness.deliveries).toMatchObject([{ subject: 'Plan', to: [MAYA] }]);
  });

  it('ends when the user leaves the app', async () => {
    const { harness, draft } = await setUpDraft();
    await queueDraft(harness.context, draft.id);

    harness.isForeground.setValue(false);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('is skipped if the user has already left the app', async () => {
    const { harness, draft } = await setUpDraft();
    harness.isForeground.setValue(false);
    await harness.clock.advance(0);

    await queueDraft(harness.context, draft.id);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('cannot withdraw a message whose response was lost', async () => {
    const { harness, draft } = await setUpDraft();
    harness.gateway.failNext(SEND_ROUTE, 'lostResponse');
    await harness.sendDraft(draft);

    expect(await withdrawDraft(harness.context, draft)).toBe(false);
  });

  it('never sends a withdrawn message', async () => {
    const { harness, draft } = await setUpDraft();
    await queueDraft(harness.context, draft.id);

    await withdrawDraft(harness.context, draft);
    await harness.clock.advance(millisecondsInHour);

    expect(harness.deliveries).toEqual([]);
  });

  it('cannot withdraw a message whose request has started', async () => {
    const { harness, draft } = await setUpDraft();
    harness.gateway.holdNextResponse(SEND_ROUTE);
    await harness.sendDraft(draft);

    expect(await withdrawDraft(harness.context, draft)).toBe(false);
  });
});

describe('without a connection', () => {
  it('stays queued and makes no attempt', async () => {
    const { harness, draft } = await setUpDraft();
    harness.isOnline.setValue(false);

    await harness.sendDraft(draft);

    expect(await harness.listDrafts()).toMatchObject([{ state: 'QUEUED', attemptCount: 0 }]);
  });

  it('sends when the connection returns, also after a restart', async () => {
    const { harness, draft } = await setUpDraft();
    harness.isOnline.setValue(false);
    await harness.sendDraft(draft);
    harness.launch();

    harness.isOnline.setValue(true);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('outlasts a gateway outage', async () => {
    const { harness, draft } = await setUpDraft();
    for (let count = 0; count <= MAX_SEND_ATTEMPTS; count++) {
      harness.gateway.failNext(SEND_ROUTE, 'service_unavailable');
    }

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('fails once the mail server has been unreachable for every attempt', async () => {
    const { harness, draft } = await setUpDraft();
    for (let count = 0; count < MAX_SEND_ATTEMPTS; count++) {
      harness.gateway.failNext(SEND_ROUTE, 'host_unreachable');
    }

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(await harness.listDrafts()).toMatchObject([
      { state: 'FAILED', error: { code: 'host_unreachable' } },
    ]);
  });

  it("does not let one account's stalled send delay another's", async () => {
    const { harness, server, draft } = await setUpDraft();
    const { account } = await harness.addAccount();
    await harness.sync();
    server.failure = 'hang';
    await harness.sendDraft(draft);

    await harness.sendDraft(await harness.writeDraft({ accountId: account.id, subject: 'Other' }));

    expect(harness.deliveries).toMatchObject([{ subject: 'Other' }]);
  });
});

describe('a refused message', () => {
  it('stays in the outbox with the reason and is not retried', async () => {
    const { harness, draft } = await setUpDraft();
    harness.gateway.failNext(SEND_ROUTE, 'message_refused');

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(await harness.listDrafts()).toMatchObject([
      { state: 'FAILED', error: { code: 'message_refused' }, unconfirmedSince: null },
    ]);
  });

  it('is sent on Retry', async () => {
    const { harness, draft } = await setUpDraft();
    harness.gateway.failNext(SEND_ROUTE, 'message_refused');
    await harness.sendDraft(draft);

    await retryDraft(harness.context, draft.id);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('is not sent without an attachment whose file is gone', async () => {
    const { harness } = await setUpDraft();
    const attachment = {
      id: 'a',
      filename: 'a.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 1,
      path: 'drafts/gone',
      sourceAttachmentId: null,
      isReduced: false,
    };

    await harness.sendDraft(await harness.writeDraft({ attachments: [attachment] }));

    expect(harness.deliveries).toEqual([]);
  });
});
