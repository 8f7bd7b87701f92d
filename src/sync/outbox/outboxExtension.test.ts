import { millisecondsInHour } from 'date-fns/constants';

import { ComposeHarness, MAYA } from '@/testing/ComposeHarness';

import { deleteAccount } from '../accounts';
import { writeCredential } from '../credentials';
import { saveDraft } from '../drafts/draftCommands';
import { queueDraft } from './outboxCommands';
import { LOCAL_FAILURE_DELAY_MS } from './outboxExtension';

const SEND_ROUTE = 'POST /mail/send';

async function setUp() {
  const harness = new ComposeHarness();
  const { account, server } = await harness.addAccount();
  await harness.sync();
  return { harness, account, server, draft: await harness.writeDraft() };
}

describe('a SQLite failure', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  /** Fails every write after the first `successCount`. Returns a function that ends the fault. */
  function failWrites({ services: { database } }: ComposeHarness, successCount: number) {
    const { query } = database;
    let writeCount = 0;
    database.query = (sql, parameters) =>
      /^\s*(insert|update|delete)/i.test(sql) && ++writeCount > successCount
        ? Promise.reject(new Error('database or disk is full'))
        : query(sql, parameters);
    return () => {
      database.query = query;
      return { hasFailed: writeCount > successCount };
    };
  }

  it('at any write of a send leaves one delivery and one Sent copy, without a restart', async () => {
    for (let successCount = 0, hasFailed = true; hasFailed; successCount++) {
      const { harness, server, draft } = await setUp();
      await queueDraft(harness.context, draft.id);
      const endFault = failWrites(harness, successCount);
      await harness.clock.advance(LOCAL_FAILURE_DELAY_MS);
      ({ hasFailed } = endFault());

      await harness.clock.advance(millisecondsInHour);

      expect({
        successCount,
        deliveryCount: harness.deliveries.length,
        sentSubjects: server.listSubjects('Sent'),
        drafts: await harness.listDrafts(),
      }).toEqual({ successCount, deliveryCount: 1, sentSubjects: ['Plan'], drafts: [] });
    }
  }, 60_000);

  it('at launch does not stop later sends', async () => {
    const { harness, draft } = await setUp();
    harness.gateway.holdNextResponse(SEND_ROUTE);
    await harness.sendDraft(draft);
    const endFault = failWrites(harness, 0);
    harness.launch();
    await harness.clock.advance(0);
    endFault();

    await harness.sendDraft(await harness.writeDraft({ subject: 'Later' }));

    expect(harness.deliveries).toMatchObject([{ subject: 'Plan' }, { subject: 'Later' }]);
  });
});

it('delays the suspension of the app while a send is in progress', async () => {
  const { harness, draft } = await setUp();
  let activeCount = 0;
  harness.services.system.delaySuspension = (operation) => {
    activeCount += 1;
    return operation().finally(() => (activeCount -= 1));
  };
  const releaseResponse = harness.gateway.holdNextResponse(SEND_ROUTE);
  await queueDraft(harness.context, draft.id);

  harness.isForeground.setValue(false);
  await harness.clock.advance(0);
  expect(activeCount).toBeGreaterThan(0);

  releaseResponse();
  await harness.clock.advance(0);
  expect(activeCount).toBe(0);
});

it("sends while another draft's upload is stalled", async () => {
  const { harness, draft } = await setUp();
  harness.gateway.holdNextResponse('POST /mail/append');
  await saveDraft(harness.context, draft.id);

  await harness.sendDraft(await harness.writeDraft({ subject: 'Urgent' }));

  expect(harness.deliveries).toMatchObject([{ subject: 'Urgent' }]);
});

it('leaves no server draft when a draft is sent during its own upload', async () => {
  const { harness, server, draft } = await setUp();
  const releaseResponse = harness.gateway.holdNextResponse('POST /mail/append');
  await saveDraft(harness.context, draft.id);
  await harness.clock.advance(0);

  await harness.sendDraft(draft);
  releaseResponse();
  await harness.clock.advance(0);
  await harness.sync();

  expect(server.listSubjects('Drafts')).toEqual([]);
});

it('repeats the same request with a new token when the access token is rejected', async () => {
  const { harness, account, server, draft } = await setUp();
  const accessTokenExpiresAt = harness.clock.now() + millisecondsInHour;
  await writeCredential(harness.context, account.credentialRef, {
    secret: 'rejected-token',
    oauth: { serverId: 'google', refreshToken: 'refresh-token', accessTokenExpiresAt },
  });
  harness.gateway.on('POST /oauth/refresh', () => ({
    accessToken: server.password,
    refreshToken: null,
    expiresInSeconds: 3600,
  }));
  harness.gateway.failNext(SEND_ROUTE, 'auth_failed');

  await harness.sendDraft(draft);

  const [first, second] = harness.gateway.listRequests(SEND_ROUTE);
  expect(second).toMatchObject({ body: first?.body, account: { secret: server.password } });
});

describe('deleting the account', () => {
  it('cancels a message in its undo window', async () => {
    const { harness, account, draft } = await setUp();
    await queueDraft(harness.context, draft.id);

    await deleteAccount(harness.context, account.id);
    await harness.clock.advance(millisecondsInHour);

    expect(harness.deliveries).toEqual([]);
  });

  it('stores nothing when the response to its send arrives', async () => {
    const { harness, account, draft } = await setUp();
    harness.refusedRecipients = [MAYA.email];
    const releaseResponse = harness.gateway.holdNextResponse(SEND_ROUTE);
    await harness.sendDraft(draft);

    await deleteAccount(harness.context, account.id);
    releaseResponse();
    await harness.clock.advance(millisecondsInHour);

    expect(await harness.listDrafts()).toEqual([]);
  });
});
