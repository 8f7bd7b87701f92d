import { minutesToMilliseconds } from 'date-fns';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { getAccount, setAccountFields } from '@/db/accounts';
import { listPendingActions } from '@/db/pendingActions';
import { createTestHarness, selectUnified } from '@/testing/harness';

import { FIRST_RETRY_DELAY_MS } from './actions/flush';
import { setThreadsStarred } from './actions/threadActions';
import { RECOVERY_DELAY_MS, startEngine } from './scheduler';
import { updateSettings } from './settings';
import { refreshList } from './syncList';

/** Launches with one account and the default interval of 15 minutes, then delivers a message. */
async function setUp() {
  const harness = createTestHarness();
  const { context, clock } = harness;
  const { account, server } = await harness.addAccount();
  const message = server.addMessage('INBOX', { subject: 'Before launch' });
  const stop = startEngine(context);
  await clock.advance(0);
  server.addMessage('INBOX', { subject: 'New' });
  const hasNewMail = async () => (await harness.listSubjects()).includes('New');
  const starMessage = async () =>
    setThreadsStarred(context, await harness.getRow('Before launch'), true);
  return { harness, context, clock, account, server, message, stop, hasNewMail, starMessage };
}

describe('fetching', () => {
  it('runs at launch', async () => {
    const { harness } = await setUp();

    expect(await harness.listSubjects()).toEqual(['Before launch']);
  });

  it('runs for a new account', async () => {
    const { harness, clock } = await setUp();
    harness.gateway.requests.length = 0;

    await harness.addAccount();
    await clock.advance(0);

    expect(harness.gateway.requests[0]?.account?.username).toBe('sam@example2.test');
  });

  it.each([
    [14, false],
    [15, true],
  ])('after %i minutes has run: %s', async (minutes, expected) => {
    const { clock, hasNewMail } = await setUp();

    await clock.advance(minutesToMilliseconds(minutes));

    expect(await hasNewMail()).toBe(expected);
  });

  it('follows a changed interval', async () => {
    const { context, clock, hasNewMail } = await setUp();

    await updateSettings(context, { fetchIntervalMin: 5 });
    await clock.advance(minutesToMilliseconds(5));

    expect(await hasNewMail()).toBe(true);
  });

  it('does not run with the interval off', async () => {
    const { context, clock, hasNewMail } = await setUp();

    await updateSettings(context, { fetchIntervalMin: 0 });
    await clock.advance(minutesToMilliseconds(60));

    expect(await hasNewMail()).toBe(false);
  });

  it('does not run in the background', async () => {
    const { harness, clock, hasNewMail } = await setUp();

    harness.isForeground.setValue(false);
    await clock.advance(minutesToMilliseconds(60));

    expect(await hasNewMail()).toBe(false);
  });

  it.each(['isForeground', 'isOnline'] as const)('runs when %s becomes true', async (flag) => {
    const { harness, clock, hasNewMail } = await setUp();
    harness[flag].setValue(false);

    harness[flag].setValue(true);
    await clock.advance(0);

    expect(await hasNewMail()).toBe(true);
  });

  it('does not repeat a refused login', async () => {
    const { harness, clock, server } = await setUp();
    server.password = 'changed';
    harness.gateway.requests.length = 0;

    await clock.advance(minutesToMilliseconds(60));

    expect(harness.gateway.requests).toHaveLength(1);
  });

  it('runs again when the app returns during a request that hangs', async () => {
    const { harness, context, clock, server, hasNewMail } = await setUp();
    server.failure = 'hang';
    context.syncRequests.emit((await harness.getRow('Before launch')).accountId);
    await clock.advance(0);
    server.failure = null;

    harness.isForeground.setValue(false);
    harness.isForeground.setValue(true);
    await clock.advance(REQUEST_TIMEOUT_MS);

    expect(await hasNewMail()).toBe(true);
  });

  it('ends when the engine stops', async () => {
    const { clock, stop, hasNewMail } = await setUp();

    stop();
    await clock.advance(minutesToMilliseconds(60));

    expect(await hasNewMail()).toBe(false);
  });
});

describe('pending actions', () => {
  it('are sent at once', async () => {
    const { clock, message, starMessage } = await setUp();

    await starMessage();
    await clock.advance(0);

    expect(message.flagged).toBe(true);
  });

  it('are sent when the connection returns', async () => {
    const { harness, clock, message, starMessage } = await setUp();
    harness.isOnline.setValue(false);
    await starMessage();
    await clock.advance(minutesToMilliseconds(60));

    harness.isOnline.setValue(true);
    await clock.advance(0);

    expect(message.flagged).toBe(true);
  });

  it('are retried after the backoff', async () => {
    const { harness, clock, message, starMessage } = await setUp();
    harness.gateway.failNext('POST /mail/actions', 'lostRequest');

    await starMessage();
    await clock.advance(FIRST_RETRY_DELAY_MS);

    expect(message.flagged).toBe(true);
  });
});

describe('recovery', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each(['lostResponse', 'timeout'] as const)('repeats a sync after a %s', async (fault) => {
    const { harness, context, clock, account, hasNewMail } = await setUp();
    harness.gateway.failNext('POST /mail/sync', fault);

    context.syncRequests.emit(account.id);
    await clock.advance(RECOVERY_DELAY_MS);

    expect(await hasNewMail()).toBe(true);
  });

  it('repeats a pull to refresh that failed', async () => {
    const { harness, context, clock, hasNewMail } = await setUp();
    harness.gateway.failNext('POST /mail/sync', 'lostRequest');
    await refreshList(context, selectUnified('inbox'));

    await clock.advance(RECOVERY_DELAY_MS);

    expect(await hasNewMail()).toBe(true);
  });

  it('does not repeat a sync in the background', async () => {
    const { harness, context, clock, account, hasNewMail } = await setUp();
    harness.gateway.failNext('POST /mail/sync', 'lostResponse');
    context.syncRequests.emit(account.id);
    await clock.advance(0);

    harness.isForeground.setValue(false);
    await clock.advance(RECOVERY_DELAY_MS);

    expect(await hasNewMail()).toBe(false);
  });

  it('repeats a sync after a database write fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { harness, context, clock, account, hasNewMail } = await setUp();
    harness.database.failWriteAfter(0);

    context.syncRequests.emit(account.id);
    await clock.advance(RECOVERY_DELAY_MS);

    expect(await hasNewMail()).toBe(true);
  });

  it('completes an action whose result could not be stored', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { harness, context, clock, starMessage } = await setUp();
    await starMessage();
    harness.database.failWriteAfter(1);

    await clock.advance(RECOVERY_DELAY_MS);

    expect(await listPendingActions(context.db)).toEqual([]);
  });
});

it('does not show a killed sync as running at an offline launch', async () => {
  const { context, clock, isOnline, addAccount } = createTestHarness();
  const { account } = await addAccount();
  await setAccountFields(context.db, account.id, { syncState: 'SYNCING' });
  isOnline.setValue(false);

  startEngine(context);
  await clock.advance(0);

  expect((await getAccount(context.db, account.id)).syncState).toBe('IDLE');
});
