import { buildAuthorizationHeaders } from '@/sync/credentials';
import type { Services } from '@/services/types';

import { buildFixtureSeed } from '../accountSeeds';
import { withCredentialGuard } from './withCredentialGuard';

const LAN_URL = 'http://gateway.test:8000';
const fixtureAccount = buildFixtureSeed('user@example.test', 'imap');
const realAccount = buildFixtureSeed('user@example.com', 'imap');

function createGuardedServices() {
  const sendRequest = jest.fn();
  const services = { fetch: sendRequest, files: { download: sendRequest, upload: sendRequest } };
  return { sendRequest, ...withCredentialGuard(services as unknown as Services, () => {}) };
}

it.each([
  ['a fixture login over plain HTTP', LAN_URL, fixtureAccount],
  ['a real login over HTTPS', 'https://gateway.test', realAccount],
  ['a real login to loopback', 'http://127.0.0.1:8000', realAccount],
])('sends %s', async (_description, gatewayUrl, account) => {
  const { fetch, sendRequest } = createGuardedServices();

  await fetch(`${gatewayUrl}/mail/sync`, { headers: buildAuthorizationHeaders(account, 'x') });

  expect(sendRequest).toHaveBeenCalled();
});

it.each([
  ['a real login', LAN_URL, realAccount],
  ['a login with one real server', LAN_URL, { ...fixtureAccount, outgoingHost: 'example.com' }],
  ['a real login to a host that resembles loopback', 'http://localhost.lan.test', realAccount],
])('refuses %s over plain HTTP', async (_description, gatewayUrl, account) => {
  const { fetch } = createGuardedServices();
  const headers = buildAuthorizationHeaders(account, 'x');

  await expect(fetch(`${gatewayUrl}/mail/sync`, { headers })).rejects.toThrow('only to loopback');
});

it("refuses a real provider's refresh token over plain HTTP", async () => {
  const { fetch } = createGuardedServices();
  const body = JSON.stringify({ serverId: 'google', refreshToken: 'x' });

  await expect(fetch(`${LAN_URL}/oauth/refresh`, { body })).rejects.toThrow('only to loopback');
});

it('refuses an upload with a real login over plain HTTP', async () => {
  const { files } = createGuardedServices();
  const options = {
    url: `${LAN_URL}/mail/send`,
    headers: buildAuthorizationHeaders(realAccount, 'x'),
    signal: new AbortController().signal,
    onProgress: () => {},
  };

  await expect(files.upload({ fields: {}, files: [] }, options)).rejects.toThrow(
    'only to loopback',
  );
});
