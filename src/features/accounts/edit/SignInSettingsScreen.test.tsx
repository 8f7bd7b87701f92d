import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAccount } from '@/db/accounts';
import type { Account } from '@/db/schema/accounts';
import { createTestHarness } from '@/testing/harness';
import { actAndFlush } from '@/testing/mailList';
import { renderRoutes } from '@/testing/renderRoutes';

import { buildProvider, OAUTH_CONFIG } from '../testing/buildProvider';
import { allowOAuthSignIn } from '../testing/fakeOAuth';
import { SignInSettingsScreen } from './SignInSettingsScreen';

const LOGIN_ROUTE = 'POST /mail/test-login';

async function renderSignInSettings(authType: Account['authType'] = 'PASSWORD') {
  const harness = createTestHarness();
  const provider = buildProvider({ passwordKind: 'PASSWORD', oauth: OAUTH_CONFIG });
  harness.gateway.on('GET /providers', () => ({ providers: [provider] }));
  const { account, server } = await harness.addAccount({
    shortName: 'Work',
    providerId: provider.id,
    authType,
  });
  renderRoutes(
    { index: () => null, edit: () => <SignInSettingsScreen account={account} /> },
    { harness, initialUrl: '/' },
  );
  await actAndFlush(() => router.push('/edit'));
  await screen.findByLabelText('Incoming server');
  const getStoredAccount = () => getAccount(harness.context.db, account.id);
  return { harness, server, account, getStoredAccount };
}

async function submitForm(textByLabel: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  const button = screen.getByRole('button', { name: /^(Test and save|Try again)$/ });
  await actAndFlush(() => fireEvent.press(button));
}

it('saves a new port with the stored password', async () => {
  const { getStoredAccount } = await renderSignInSettings();

  await submitForm({ 'Incoming port': '1993' });

  await screen.findByText('Work is connected');
  expect((await getStoredAccount()).incomingPort).toBe(1993);
});

it('keeps the old settings when the new ones fail', async () => {
  const { server, account, getStoredAccount } = await renderSignInSettings();
  server.failure = 'host_unreachable';

  await submitForm({ 'Incoming port': '1993' });

  await screen.findByText('Incoming login failed');
  expect((await getStoredAccount()).incomingPort).toBe(account.incomingPort);
});

it.each(['Incoming server', 'Outgoing server'])(
  'does not send the stored password to an edited %s',
  async (label) => {
    const { harness } = await renderSignInSettings();

    await submitForm({ [label]: 'mail.other.test' });

    await screen.findByText('Enter your password for the changed server.');
    expect(harness.gateway.listRequests(LOGIN_ROUTE)).toEqual([]);
  },
);

it('clears the provider when the incoming host leaves its domain', async () => {
  const { server, getStoredAccount } = await renderSignInSettings();

  await submitForm({ 'Incoming server': 'mail.other.test', Password: server.password });

  await screen.findByText('Work is connected');
  expect((await getStoredAccount()).providerId).toBeNull();
});

it('does not send an OAuth token to another domain', async () => {
  const { harness } = await renderSignInSettings('OAUTH');

  await submitForm({ 'Outgoing server': 'mail.other.test' });

  await screen.findByText(/your provider’s own servers/);
  expect(harness.gateway.listRequests(LOGIN_ROUTE)).toEqual([]);
});

it('signs in again after the stored OAuth token is rejected', async () => {
  const { harness, server, account } = await renderSignInSettings('OAUTH');
  server.password = 'new-token';
  allowOAuthSignIn(harness, account.email, 'new-token');
  await submitForm();
  await screen.findByText('Incoming login failed');

  await submitForm();

  expect(await screen.findByText('Work is connected')).toBeOnTheScreen();
});
