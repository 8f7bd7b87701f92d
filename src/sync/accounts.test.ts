import { listAccounts } from '@/db/accounts';
import { flushPromises } from '@/testing/FakeClock';
import { FakeMailServer } from '@/testing/FakeMailServer';
import { FakeKeyValueStore } from '@/testing/fakeServices';
import { createTestHarness } from '@/testing/harness';

import { deleteAccount, DuplicateAccountError, updateAccount } from './accounts';
import { setThreadsStarred } from './actions/threadActions';
import { purgeUnusedCredentials } from './credentialIndex';
import { CREDENTIAL_INDEX_KEY, getAccountDirectories, QUERY_CACHE_KEY } from './storageKeys';

function setUp() {
  const credentials = new FakeKeyValueStore();
  const harness = createTestHarness({ services: { credentials } });
  const listCredentialRefs = () =>
    [...credentials.items.keys()].filter((key) => key !== CREDENTIAL_INDEX_KEY);
  return { harness, context: harness.context, credentials, listCredentialRefs };
}

describe('addAccount', () => {
  it('keeps the password out of the database', async () => {
    const { harness, context } = setUp();

    const { server } = await harness.addAccount();

    expect(JSON.stringify(await listAccounts(context.db))).not.toContain(server.password);
  });

  it('gives each account its own short name and colour', async () => {
    const { harness, context } = setUp();

    await harness.addAccount({ email: 'sam@harbor.test' });
    await harness.addAccount({ email: 'billing@harbor.test' });

    expect(await listAccounts(context.db)).toMatchObject([
      { shortName: 'Harbor', colorIndex: 0 },
      { shortName: 'Billing', colorIndex: 1 },
    ]);
  });

  it('refuses the same address in another case, and stores no credential', async () => {
    const { harness, listCredentialRefs } = setUp();
    await harness.addAccount({ email: 'sam@harbor.test' });

    const adding = harness.addAccount({ email: 'Sam@Harbor.test' });

    await expect(adding).rejects.toThrow(DuplicateAccountError);
    expect(listCredentialRefs()).toHaveLength(1);
  });

  it('stores no account when the keystore refuses the credential', async () => {
    const { harness, context, credentials } = setUp();
    credentials.setItem = () => Promise.reject(new Error('The value is too large.'));

    await expect(harness.addAccount()).rejects.toThrow('too large');

    expect(await listAccounts(context.db)).toEqual([]);
  });
});

describe('updateAccount', () => {
  it("sends no queued action to another login's message that has the same UID", async () => {
    const { harness, context } = setUp();
    const { account, server } = await harness.addAccount();
    server.addMessage('INBOX', { subject: 'Lunch' });
    await harness.sync();
    await setThreadsStarred(context, await harness.getRow('Lunch'), true);
    const otherServer = new FakeMailServer('imap');
    const otherMessage = otherServer.addMessage('INBOX');
    harness.gateway.servers.set('other', otherServer);

    await updateAccount(context, account.id, { username: 'other' });
    await harness.sync();

    expect(otherMessage.flagged).toBe(false);
  });

  it("sends a queued action after the server's host name changes", async () => {
    const { harness, context } = setUp();
    const { account, server } = await harness.addAccount();
    const message = server.addMessage('INBOX', { subject: 'Lunch' });
    await harness.sync();
    await setThreadsStarred(context, await harness.getRow('Lunch'), true);

    await updateAccount(context, account.id, { incomingHost: 'imap.example.test' });
    await harness.sync();

    expect(message.flagged).toBe(true);
  });
});

describe('deleteAccount', () => {
  it.each(['imap', 'pop'] as const)('leaves no row of a %s account', async (kind) => {
    const { harness, context } = setUp();
    const { account, server } = await harness.addAccount({ kind });
    server.addMessage('INBOX', { subject: 'Lunch' });
    await harness.sync();
    await setThreadsStarred(context, await harness.getRow('Lunch'), true);

    await deleteAccount(context, account.id);

    const { database } = harness.services;
    const tables = await database.query(
      "select name from pragma_table_list where type = 'table' and name not like 'sqlite_%'",
      [],
    );
    for (const [table] of tables) {
      expect([table, await database.query(`select * from ${table}`, [])]).toEqual([table, []]);
    }
  });

  it("removes only the account's own credential", async () => {
    const { harness, context, listCredentialRefs } = setUp();
    const deleted = await harness.addAccount();
    const kept = await harness.addAccount();

    await deleteAccount(context, deleted.account.id);

    expect(listCredentialRefs()).toEqual([kept.account.credentialRef]);
  });

  it('removes its files and the cached list', async () => {
    const { harness, context } = setUp();
    const { account } = await harness.addAccount();
    const { files, storage } = harness.services;
    const path = `${getAccountDirectories(account.id).durable}/photo.jpg`;
    await files.writeBase64(path, 'AAAA');
    await storage.setItem(QUERY_CACHE_KEY, '{}');

    await deleteAccount(context, account.id);

    expect(await files.getSize(path)).toBeNull();
    expect(await storage.getItem(QUERY_CACHE_KEY)).toBeNull();
  });

  it('ends a sync that is in flight without an error or any stored mail', async () => {
    const { harness, context } = setUp();
    const { account, server } = await harness.addAccount();
    server.addMessage('INBOX');
    const release = harness.gateway.holdNextResponse('POST /mail/sync');
    const syncing = harness.sync();
    await flushPromises();

    await deleteAccount(context, account.id);
    release();
    await syncing;

    expect(await harness.listRows()).toEqual([]);
  });
});

it('purges the credentials of an earlier install', async () => {
  const { harness, credentials, listCredentialRefs } = setUp();
  await harness.addAccount();
  const reinstalled = createTestHarness({ services: { credentials } });

  await purgeUnusedCredentials(reinstalled.context);

  expect(listCredentialRefs()).toEqual([]);
});
