import type { Schemas } from '@/api/types';
import { getAccount } from '@/db/accounts';
import { setMailboxFields } from '@/db/mailboxes';
import { daysAgo } from '@/testing/builders';
import { flushPromises } from '@/testing/FakeClock';
import { handleSync } from '@/testing/fakeMailRoutes';
import { createTestHarness } from '@/testing/harness';

import { syncAccount } from './syncAccount';
import { FIRST_PAGE_SIZE } from './syncMailboxes';

async function setUp() {
  const harness = createTestHarness();
  return { harness, ...(await harness.addAccount()) };
}

describe('failures', () => {
  it('keeps the stored rows in the list when a sync of much new mail breaks off', async () => {
    const { harness, server } = await setUp();
    server.addMessage('INBOX', { subject: 'Stored', date: daysAgo(2) });
    await harness.sync();
    for (let index = 0; index <= FIRST_PAGE_SIZE; index += 1) server.addMessage('INBOX');
    const release = harness.gateway.holdNextResponse('POST /mail/sync');
    const syncing = harness.sync();
    await flushPromises();
    harness.gateway.failNext('POST /mail/sync', 'lostRequest');

    release();
    await syncing;

    expect(await harness.listSubjects()).toContain('Stored');
  });

  it('shows the other accounts while one hangs', async () => {
    const { harness, server } = await setUp();
    const other = await harness.addAccount();
    server.failure = 'hang';
    other.server.addMessage('INBOX', { subject: 'Arrived' });

    void harness.sync();
    await flushPromises();

    expect(await harness.listSubjects()).toEqual(['Arrived']);
  });

  it('marks only the account that hangs, after 30 seconds', async () => {
    const { harness, account, server } = await setUp();
    const other = await harness.addAccount();
    server.failure = 'hang';

    void harness.sync();
    await harness.clock.advance(30_000);

    const { db } = harness.context;
    expect((await getAccount(db, account.id)).lastError?.code).toBe('gateway_unreachable');
    expect((await getAccount(db, other.account.id)).lastError).toBeNull();
  });

  it('stores a certificate error with its host', async () => {
    const { harness, account, server } = await setUp();
    server.failure = 'tls_certificate_invalid';

    await harness.sync();

    expect(await getAccount(harness.context.db, account.id)).toMatchObject({
      syncState: 'ERROR',
      lastError: { code: 'tls_certificate_invalid', host: account.incomingHost },
    });
  });

  it('clears the error after a sync that succeeds', async () => {
    const { harness, account } = await setUp();
    harness.gateway.failNext('POST /mail/sync', 'timeout');
    await harness.sync();

    await harness.sync();

    expect((await getAccount(harness.context.db, account.id)).lastError).toBeNull();
  });

  it('asks for a sign-in when the keystore has no credential', async () => {
    const { harness, account } = await setUp();
    await harness.services.credentials.removeItem(account.credentialRef);

    await harness.sync();

    expect((await getAccount(harness.context.db, account.id)).lastError?.code).toBe('auth_failed');
  });

  it('ends although UIDVALIDITY changes on every request', async () => {
    const { harness, account, server } = await setUp();
    const inbox = await harness.getMailbox(account.id, 'INBOX');
    await setMailboxFields(harness.context.db, inbox.id, { uidValidity: 1, cursor: null });
    harness.gateway.on('POST /mail/sync', ({ body }) => {
      server.changeUidValidity('INBOX');
      return handleSync(server, body as Schemas['SyncRequest']);
    });

    await harness.sync();

    expect(harness.gateway.requests).toHaveLength(2);
  });

  it('sends no request while offline', async () => {
    const { harness, account } = await setUp();
    harness.isOnline.setValue(false);

    await syncAccount(harness.context, account.id);

    expect(harness.gateway.requests).toEqual([]);
  });

  it('recovers every message after a database write fails', async () => {
    const { harness, server } = await setUp();
    server.addMessage('INBOX', { subject: 'Lunch' });
    const { database } = harness.services;
    await database.executeScript(
      `create trigger full_disk before insert on thread_list_entries
       begin select raise(abort, 'disk is full'); end`,
    );
    await expect(harness.sync()).rejects.toThrow();
    await database.executeScript('drop trigger full_disk');

    await harness.sync();

    expect(await harness.listSubjects()).toEqual(['Lunch']);
  });
});
