import { millisecondsInHour } from 'date-fns/constants';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { ComposeHarness } from '@/testing/ComposeHarness';

import { markDraftSent, resendDraft } from './outboxCommands';
import { SAFE_RETRY_PERIOD_MS } from './submitDraft';
import { SEND_ROUTE, setUpDraft } from './testing/setUpDraft';

describe('a lost response', () => {
  it('is retried without delivering twice', async () => {
    const { harness, server, draft } = await setUpDraft();
    harness.gateway.failNext(SEND_ROUTE, 'lostResponse');

    await harness.sendDraft(draft);
    await harness.clock.advance(millisecondsInHour);

    expect(harness.gateway.listRequests(SEND_ROUTE)).toHaveLength(2);
    expect(harness.deliveries).toHaveLength(1);
    expect(server.listSubjects('Sent')).toEqual(['Plan']);
  });

  it('times out and is retried with the same request', async () => {
    const { harness, draft } = await setUpDraft();
    harness.gateway.holdNextResponse(SEND_ROUTE);

    await harness.sendDraft(draft);
    await harness.clock.advance(2 * REQUEST_TIMEOUT_MS);

    const [first, second] = harness.gateway.listRequests(SEND_ROUTE);
    expect(second?.body).toEqual(first?.body);
  });

  it('does not deliver twice when the app is killed during the request', async () => {
    const { harness, draft } = await setUpDraft();
    harness.gateway.holdNextResponse(SEND_ROUTE);
    await harness.sendDraft(draft);

    harness.launch();
    await harness.clock.advance(0);

    expect(harness.deliveries).toHaveLength(1);
    expect(await harness.listDrafts()).toEqual([]);
  });

  it("is not retried once the gateway's record may have expired", async () => {
    const { harness, draft } = await setUpDraft();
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
    const { harness, draft } = await setUpDraft();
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
    const { harness, server, draft } = await setUpDraft();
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
    const { harness, draft } = await setUpDraft();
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
