import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAccount } from '@/db/accounts';
import { createTestHarness } from '@/testing/harness';
import { renderRoutes } from '@/testing/renderRoutes';

import { SignInSettingsScreen } from './SignInSettingsScreen';

async function renderSignInSettings() {
  const harness = createTestHarness();
  harness.gateway.on('GET /providers', () => ({ providers: [] }));
  const { account, server } = await harness.addAccount({ shortName: 'Work' });
  renderRoutes(
    { index: () => null, edit: () => <SignInSettingsScreen account={account} /> },
    { harness, initialUrl: '/' },
  );
  await act(async () => router.push('/edit'));
  fireEvent.changeText(await screen.findByLabelText('Incoming server'), 'new.example.test');
  return { server, account, getStoredAccount: () => getAccount(harness.context.db, account.id) };
}

it('saves a new server that accepts the stored password', async () => {
  const { getStoredAccount } = await renderSignInSettings();

  fireEvent.press(screen.getByRole('button', { name: 'Test and save' }));

  await screen.findByText('Work is connected');
  expect((await getStoredAccount()).incomingHost).toBe('new.example.test');
});

it('keeps the old server when the new one fails', async () => {
  const { server, account, getStoredAccount } = await renderSignInSettings();
  server.failure = 'host_not_found';

  fireEvent.press(screen.getByRole('button', { name: 'Test and save' }));

  await screen.findByText('Incoming login failed');
  expect((await getStoredAccount()).incomingHost).toBe(account.incomingHost);
});
