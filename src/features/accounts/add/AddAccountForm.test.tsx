import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { ProviderInfo } from '@/api/providers';
import { listAccounts } from '@/db/accounts';
import { FakeMailServer } from '@/testing/FakeMailServer';
import { createTestHarness } from '@/testing/harness';
import { renderRoutes } from '@/testing/renderRoutes';

import { buildProvider, OAUTH_CONFIG } from '../testing/buildProvider';
import { AddAccountForm } from './AddAccountForm';

async function renderForm(provider: ProviderInfo | null) {
  const harness = createTestHarness();
  const server = new FakeMailServer('imap');
  harness.gateway.servers.set('sam@example.test', server);
  harness.gateway.on('GET /discovery/example.test', () => ({
    servers: null,
    provider: buildProvider(),
  }));
  renderRoutes(
    {
      index: () => <Text>Mail list</Text>,
      add: () => <AddAccountForm kind={{ protocol: 'IMAP', provider }} />,
    },
    { harness, initialUrl: '/add' },
  );
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Sam');
  const enterEmail = async (email = 'sam@example.test') => {
    fireEvent.changeText(screen.getByLabelText('Email'), email);
    await act(() => harness.clock.advance(1000));
  };
  return { harness, server, enterEmail };
}

async function signIn(password: string) {
  fireEvent.changeText(screen.getByLabelText('App password'), password);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
}

it('opens the mail list after both logins succeed', async () => {
  const { server, enterEmail } = await renderForm(buildProvider());
  await enterEmail();

  await signIn(server.password);

  expect(await screen.findByText('Mail list')).toBeOnTheScreen();
});

it('explains app passwords when the login is refused', async () => {
  const { enterEmail } = await renderForm(buildProvider());
  await enterEmail();

  await signIn('incorrect');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Incoming login failed.*app password/);
});

it('stores no account when the login is refused', async () => {
  const { harness, enterEmail } = await renderForm(buildProvider());
  await enterEmail();

  await signIn('incorrect');

  await screen.findByRole('button', { name: 'Try again' });
  expect(await listAccounts(harness.context.db)).toEqual([]);
});

it('submits again after a validation error is corrected', async () => {
  const { server, enterEmail } = await renderForm(buildProvider());
  await signIn(server.password);
  await screen.findByText('Enter an address like you@example.com.');

  await enterEmail();
  await signIn(server.password);

  expect(await screen.findByText('Mail list')).toBeOnTheScreen();
});

it('shows the discovered servers before any login', async () => {
  const { harness, enterEmail } = await renderForm(null);

  await enterEmail();

  expect(await screen.findByDisplayValue('imap.example.test')).toBeOnTheScreen();
  expect(harness.gateway.listRequests('POST /mail/test-login')).toEqual([]);
});

it('does not replace a typed server with a discovered one', async () => {
  const { enterEmail } = await renderForm(null);
  fireEvent.changeText(screen.getByLabelText('Incoming server'), 'mail.custom.test');

  await enterEmail();

  expect(screen.getByLabelText('Incoming server')).toHaveDisplayValue('mail.custom.test');
});

it('explains the risk before the security type None applies', async () => {
  await renderForm(null);
  fireEvent.press(screen.getByRole('button', { name: /^Incoming security/ }));

  fireEvent(await screen.findByLabelText('Security type'), 'valueChange', 'NONE');

  expect(screen.getByText(/unencrypted/)).toBeOnTheScreen();
});

it('offers OAuth when the gateway has a client id', async () => {
  await renderForm(buildProvider({ oauth: OAUTH_CONFIG }));

  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

it('offers an app password when the gateway has no client id', async () => {
  await renderForm(buildProvider({ oauth: { ...OAUTH_CONFIG, clientId: null } }));

  expect(screen.getByLabelText('App password')).toBeOnTheScreen();
});

it('names what is missing when no sign-in method is available', async () => {
  await renderForm(
    buildProvider({ passwordKind: null, oauth: { ...OAUTH_CONFIG, clientId: null } }),
  );

  expect(screen.getByText(/add a Google client ID/)).toBeOnTheScreen();
});
