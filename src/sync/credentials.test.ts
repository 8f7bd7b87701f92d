import { createTestHarness } from '@/testing/harness';

import { getUsableCredential, readCredential, writeCredential } from './credentials';

const HOUR_MS = 3_600_000;
const REFRESH_ROUTE = 'POST /oauth/refresh';

async function createOAuthAccount(lifetimeMs: number) {
  const harness = createTestHarness();
  const { account, server } = await harness.addAccount({ authType: 'OAUTH' });
  await writeCredential(harness.context, account.credentialRef, {
    secret: 'access-1',
    oauth: {
      serverId: 'google',
      refreshToken: 'refresh-1',
      accessTokenExpiresAt: harness.clock.now() + lifetimeMs,
    },
  });
  harness.gateway.on(REFRESH_ROUTE, () => ({
    accessToken: 'access-2',
    refreshToken: 'refresh-2',
    expiresInSeconds: 3600,
  }));
  return { harness, context: harness.context, account, server };
}

it('keeps an access token that is still valid', async () => {
  const { context, account } = await createOAuthAccount(HOUR_MS);

  expect((await getUsableCredential(context, account)).secret).toBe('access-1');
});

it('stores the rotated refresh token', async () => {
  const { context, account } = await createOAuthAccount(0);

  await getUsableCredential(context, account);

  expect((await readCredential(context, account)).oauth?.refreshToken).toBe('refresh-2');
});

it('refreshes once for concurrent requests', async () => {
  const { harness, context, account } = await createOAuthAccount(0);

  await Promise.all([getUsableCredential(context, account), getUsableCredential(context, account)]);

  expect(harness.gateway.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('retries with a new token when the server rejects an unexpired one', async () => {
  const { harness, server } = await createOAuthAccount(HOUR_MS);
  server.password = 'access-2';
  server.addMessage('INBOX', { subject: 'Hello' });

  await harness.sync();

  expect(await harness.listSubjects()).toEqual(['Hello']);
});

it('keeps a credential that was stored during the refresh', async () => {
  const { harness, context, account } = await createOAuthAccount(0);
  harness.gateway.on(REFRESH_ROUTE, async () => {
    await writeCredential(context, account.credentialRef, { secret: 'newer' });
    return { accessToken: 'access-2', refreshToken: 'refresh-2', expiresInSeconds: 3600 };
  });

  expect(await getUsableCredential(context, account)).toEqual({ secret: 'newer' });
});
