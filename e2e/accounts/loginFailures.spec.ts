import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { findFreePort } from '../../dev/scripts/ports';
import { expect, test } from '../support/test';
import { submitCustomAccount } from './addAccountForm';

async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return (server.address() as AddressInfo).port;
}

test.describe('a failed login', { tag: '@accounts' }, () => {
  test.beforeEach(({ app: _app }) => {});

  test('names an unknown host', async ({ page, user }) => {
    await submitCustomAccount(page, user, { incomingHost: 'imap.unknown.test' });

    await expect(page.getByText('There’s no server called imap.unknown.test')).toBeVisible();
  });

  test('names a closed port', async ({ page, user }) => {
    const incomingPort = await findFreePort();

    await submitCustomAccount(page, user, { incomingPort });

    await expect(page.getByText(`refused the connection on port ${incomingPort}`)).toBeVisible();
  });

  test('reports a server that never answers', async ({ page, user }) => {
    const incomingPort = await listenOnLoopback(createServer((socket) => socket.resume().unref()));

    await submitCustomAccount(page, user, { incomingPort });

    await expect(page.getByText('didn’t answer in time')).toBeVisible({ timeout: 30_000 });
  });

  test('names the host whose certificate is invalid', async ({ page, user }) => {
    // This spelling resolves to the test server, but its certificate does not list it.
    await submitCustomAccount(page, user, { incomingHost: '127.1' });

    await expect(page.getByText('The certificate of 127.1 can’t be trusted')).toBeVisible();
  });

  test('names the outgoing step when only that fails', async ({ page, user }) => {
    await submitCustomAccount(page, user, { outgoingPort: await findFreePort() });

    await expect(page.getByText('Outgoing login failed')).toBeVisible();
  });
});
