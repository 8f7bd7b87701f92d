import { millisecondsInHour } from 'date-fns/constants';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { ComposeHarness, MAYA } from '@/testing/ComposeHarness';

import {
  markDraftSent,
  queueDraft,
  resendDraft,
  retryDraft,
  UNDO_SEND_WINDOW_MS,
  withdrawDraft,
} from './outboxCommands';
import { MAX_SEND_ATTEMPTS, SAFE_RETRY_PERIOD_MS } from './submitDraft';

const SEND_ROUTE = 'POST /mail/send';

async function setUp() {
  const harness = new ComposeHarness();
  const { server } = await harness.addAccount();
  await harness.sync();
  return { harness, server, draft: await harness.writeDraft() };
}

describe('the undo window', () => {
  it('sends nothing before it ends', async () => {
    const { harness, draft } = await setUp();

    await queueDraft(harness.context, draft.id);
    await harness.clock.advance(UNDO_SEND_WINDOW_MS - 1);

    expect(harness.deliveries).toEqual([]);
  });

  it('sends when it ends', async () => {
    const { harness, draft } = await setUp();

    await harness.sendDraft(draft);

    expect(harness.deliveries).toMatchObject([{ subject: 'Plan', to: [MAYA] }]);
  });

  it('ends when the user leaves the app', async () => {
    const { harness, draft } = await setUp();
    await queueDraft(harness.context, draft.id);

    harness.isForeground.setValue(false);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('is skipped if the user has already left the app', async () => {
    const { harness, draft } = await setUp();
    harness.isForeground.setValue(false);
    await harness.clock.advance(0);

    await queueDraft(harness.context, draft.id);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('cannot withdraw a message whose response was lost', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'lostResponse');
    await harness.sendDraft(draft);

    expect(await withdrawDraft(harness.context, draft)).toBe(false);
  });

  it('never sends a withdrawn message', async () => {
    const { harness, draft } = await setUp();
    await queueDraft(harness.context, draft.id);

    await withdrawDraft(harness.context, draft);
    await harness.clock.advance(millisecondsInHour);

    expect(harness.deliveries).toEqual([]);
  });

  it('cannot withdraw a message whose request has started', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.holdNextResponse(SEND_ROUTE);
    await harness.sendDraft(draft);

    expect(await withdrawDraft(harness.context, draft)).toBe(false);
  });
});

describe('without a connection', () => {
  it('stays queued and makes no attempt', async () => {
    const { harness, draft } = await setUp();
    harness.isOnline.setValue(false);

    await harness.sendDraft(draft);

    expect(await harness.listDrafts()).toMatchObject([{ state: 'QUEUED', attemptCount: 0 }]);
  });

  it('sends when the connection returns, also after a restart', async () => {
    const { harness, draft } = await setUp();
    harness.isOnline.setValue(false);
    await harness.sendDraft(draft);
    harness.launch();

    harness.isOnline.setValue(true);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('outlasts a gateway outage', async () => {
    const { harness, draft } = await setUp();
    for (let count = 0; count <= MAX_SEND_ATTEMPTS; count++) {
      harness.gateway.failNext(SEND_ROUTE, 'service_unavailable');
    }

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('fails once the mail server has been unreachable for every attempt', async () => {
    const { harness, draft } = await setUp();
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
    const { harness, server, draft } = await setUp();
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
    const { harness, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'message_refused');

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(await harness.listDrafts()).toMatchObject([
      { state: 'FAILED', error: { code: 'message_refused' }, unconfirmedSince: null },
    ]);
  });

  it('is sent on Retry', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'message_refused');
    await harness.sendDraft(draft);

    await retryDraft(harness.context, draft.id);
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
  });

  it('is not sent without an attachment whose file is gone', async () => {
    const { harness } = await setUp();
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

describe('a lost response', () => {
  it('is retried without delivering twice', async () => {
    const { harness, server, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'lostResponse');

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(harness.gateway.listRequests(SEND_ROUTE)).toHaveLength(2);
    expect(harness.deliveries).toHaveLength(1);
    expect(server.listSubjects('Sent')).toEqual(['Plan']);
  });

  it('times out and is retried with the same request', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.holdNextResponse(SEND_ROUTE);

    await harness.sendDraft(draft);
    await harness.clock.advance(2 * REQUEST_TIMEOUT_MS);

    const [first, second] = harness.gateway.listRequests(SEND_ROUTE);
    expect(second?.body).toEqual(first?.body);
  });

  it('does not deliver twice when the app is killed during the request', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.holdNextResponse(SEND_ROUTE);
    await harness.sendDraft(draft);

    harness.launch();
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
    expect(await harness.listDrafts()).toEqual([]);
  });

  it("is not retried once the gateway's record may have expired", async () => {
    const { harness, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'lostResponse');
    await harness.sendDraft(draft);
    harness.isOnline.setValue(false);
    await harness.clock.advance(SAFE_RETRY_PERIOD_MS + 1);

    harness.isOnline.setValue(true);
    await harness.clock.advance(0);

    expect(harness.gateway.listRequests(SEND_ROUTE)).toHaveLength(1);
    expect(await harness.listDrafts()).toMatchObject([{ error: { code: 'send_outcome_unknown' } }]);
  });

  it('is still remembered after a later attempt fails definitely', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'lostResponse');
    harness.gateway.failNext(SEND_ROUTE, 'auth_failed');

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(await harness.listDrafts()).toMatchObject([
      { state: 'FAILED', unconfirmedSince: expect.any(Number) },
    ]);
  });
});

describe('an unknown outcome', () => {
  async function setUpUnknownOutcome() {
    const { harness, server, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'send_outcome_unknown');
    await harness.sendDraft(draft);
    return { harness, server, draft };
  }

  it('is never retried without the user', async () => {
    const { harness } = await setUpUnknownOutcome();

    harness.launch();
    await harness.clock.advance(millisecondsInHour);

    expect(harness.gateway.listRequests(SEND_ROUTE)).toHaveLength(1);
  });

  async function sendAgain(harness: ComposeHarness) {
    await resendDraft(harness.context, (await harness.listDrafts())[0]!);
    await harness.clock.advance(0);
  }

  it('is sent under a new key when the user asks and the outcome is still unknown', async () => {
    const { harness } = await setUpUnknownOutcome();
    harness.gateway.failNext(SEND_ROUTE, 'send_outcome_unknown');

    await sendAgain(harness);

    const [first, , third] = harness.gateway
      .listRequests(SEND_ROUTE)
      .map(({ body }) => body as { idempotencyKey: string });
    expect(third).toEqual({
      ...first,
      idempotencyKey: expect.not.stringContaining(first!.idempotencyKey),
    });
  });

  it('asks again if the outcome of the new key is also unknown', async () => {
    const { harness } = await setUpUnknownOutcome();
    harness.gateway.failNext(SEND_ROUTE, 'send_outcome_unknown');
    harness.gateway.failNext(SEND_ROUTE, 'send_outcome_unknown');

    await sendAgain(harness);

    expect(await harness.listDrafts()).toMatchObject([{ state: 'FAILED' }]);
  });

  it('is not delivered twice by Send again if the first send has finished since', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.failNext(SEND_ROUTE, 'lostResponse');
    harness.gateway.failNext(SEND_ROUTE, 'send_outcome_unknown');
    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    await sendAgain(harness);

    expect(harness.deliveries).toHaveLength(1);
    expect(await harness.listDrafts()).toEqual([]);
  });

  it('only gets its Sent copy when the user says that it arrived', async () => {
    const { harness, server, draft } = await setUpUnknownOutcome();

    await markDraftSent(harness.context, draft.id);
    await harness.clock.advance(0);

    expect(harness.deliveries).toEqual([]);
    expect(server.listSubjects('Sent')).toEqual(['Plan']);
  });
});
