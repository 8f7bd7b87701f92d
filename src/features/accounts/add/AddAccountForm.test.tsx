import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ProviderInfo } from '@/api/providers';
import { listAccounts } from '@/db/accounts';
import { FakeMailServer } from '@/testing/FakeMailServer';
import { createTestHarness } from '@/testing/harness';
import { actAndFlush } from '@/testing/mailList';
import { renderRoutes } from '@/testing/renderRoutes';

import { buildProvider, OAUTH_CONFIG } from '../testing/buildProvider';
import { allowOAuthSignIn } from '../testing/fakeOAuth';
import { AddAccountForm } from './AddAccountForm';

const LOGIN_ROUTE = 'POST /mail/test-login';
const DISCOVERY_ROUTE = 'GET /discovery/example.test';
const OAUTH_PROVIDER = buildProvider({ oauth: OAUTH_CONFIG });

async function renderForm(provider: ProviderInfo | null, discoveredProvider = buildProvider()) {
  const harness = createTestHarness();
  const server = new FakeMailServer('imap');
  harness.gateway.servers.set('sam@example.test', server);
  harness.gateway.on(DISCOVERY_ROUTE, () => ({ servers: null, provider: discoveredProvider }));
  renderRoutes(
    {
      index: () => <Text>Mail list</Text>,
      add: () => <AddAccountForm kind={{ protocol: 'IMAP', provider }} />,
    },
    { harness, initialUrl: '/add' },
  );
  await actAndFlush();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Sam');
  const enterEmail = async (email = 'sam@example.test') => {
    fireEvent.changeText(screen.getByLabelText('Email'), email);
    await actAndFlush(() => harness.clock.advance(1000));
  };
  return { harness, server, enterEmail };
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await actAndFlush(() => void fireEvent.press(button));
}

async function signIn(password: string) {
  fireEvent.changeText(await screen.findByLabelText('App password'), password);
  await pressButton('Sign in');
}

it('opens the mail list after both logins succeed', async () => {
  const { server, enterEmail } = await renderForm(buildProvider());
  await enterEmail();

  await signIn(server.password);

  expect(await screen.findByText('Mail list')).toBeOnTheScreen();
});

it('turns Priority on if the server supports it', async () => {
  const { harness, enterEmail } = await renderForm(buildProvider());
  const server = new FakeMailServer('gmail');
  harness.gateway.servers.set('sam@example.test', server);
  await enterEmail();

  await signIn(server.password);

  await screen.findByText('Mail list');
  expect(await listAccounts(harness.context.db)).toMatchObject([{ priorityEnabled: true }]);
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

it('focuses the first invalid field', async () => {
  const { server, enterEmail } = await renderForm(buildProvider());
  await enterEmail();
  await pressButton(/^Server settings/);
  fireEvent.changeText(screen.getByLabelText('Outgoing port'), '0');
  await pressButton(/^Server settings/);

  await signIn(server.password);

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1) as TextInput;
  expect(focusedInput.props['aria-label']).toBe('Outgoing port');
});

it('stores no provider for a host outside its domain', async () => {
  const { harness, server, enterEmail } = await renderForm(buildProvider());
  await enterEmail();
  await pressButton(/^Server settings/);
  fireEvent.changeText(screen.getByLabelText('Incoming server'), 'mail.custom.test');

  await signIn(server.password);

  await screen.findByText('Mail list');
  expect(await listAccounts(harness.context.db)).toMatchObject([{ providerId: null }]);
});

describe('discovery', () => {
  it('names the hosts before the password goes to them', async () => {
    const { harness, server, enterEmail } = await renderForm(null);
    await enterEmail();

    await signIn(server.password);

    await screen.findByText(/will go to imap.example.test and smtp.example.test/);
    expect(harness.gateway.listRequests(LOGIN_ROUTE)).toEqual([]);
  });

  it('signs in once the hosts are confirmed', async () => {
    const { server, enterEmail } = await renderForm(null);
    await enterEmail();
    await signIn(server.password);

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Continue' }));

    expect(await screen.findByText('Mail list')).toBeOnTheScreen();
  });

  it('does not report empty hosts while the lookup runs', async () => {
    await renderForm(null);
    fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.test');

    await actAndFlush(() => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });

  it('does not replace a typed server', async () => {
    const { enterEmail } = await renderForm(null);
    fireEvent.changeText(screen.getByLabelText('Incoming server'), 'mail.custom.test');

    await enterEmail();

    await screen.findByDisplayValue('smtp.example.test');
    expect(screen.getByLabelText('Incoming server')).toHaveDisplayValue('mail.custom.test');
  });

  it('fills the servers after the username was typed', async () => {
    const { enterEmail } = await renderForm(null);
    fireEvent.changeText(screen.getByLabelText('Username'), 'sam');

    await enterEmail();

    expect(await screen.findByDisplayValue('imap.example.test')).toBeOnTheScreen();
  });

  it('clears the servers when the domain changes', async () => {
    const { enterEmail } = await renderForm(null);
    await enterEmail();
    await screen.findByDisplayValue('imap.example.test');

    fireEvent.changeText(screen.getByLabelText('Email'), 'sam@other.test');

    expect(screen.getByLabelText('Incoming server')).toHaveDisplayValue('');
  });

  it('repeats a failed lookup on Retry', async () => {
    const { harness, enterEmail } = await renderForm(null);
    harness.gateway.failNext(DISCOVERY_ROUTE, 'lostRequest');
    await enterEmail();

    await pressButton('Retry');

    expect(await screen.findByDisplayValue('imap.example.test')).toBeOnTheScreen();
  });

  it('drops the OAuth sign-in when a host leaves the provider’s domain', async () => {
    const { enterEmail } = await renderForm(null, OAUTH_PROVIDER);
    await enterEmail();
    await screen.findByRole('button', { name: 'Sign in with Google' });

    fireEvent.changeText(screen.getByLabelText('Outgoing server'), 'mail.custom.test');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});

it('explains the risk before the security type None applies', async () => {
  await renderForm(null);
  fireEvent.press(screen.getByRole('button', { name: /^Incoming security/ }));

  fireEvent(await screen.findByLabelText('Security type'), 'valueChange', 'NONE');

  expect(screen.getByText(/unencrypted/)).toBeOnTheScreen();
});

it('leaves drags on the security wheel to the wheel', async () => {
  await renderForm(null);

  await pressButton(/^Incoming security/);

  expect(getByGestureTestId('sheet-content-drag').config.enabled).toBe(false);
});

it('adds the account after an OAuth sign-in', async () => {
  const { harness, server, enterEmail } = await renderForm(OAUTH_PROVIDER, OAUTH_PROVIDER);
  allowOAuthSignIn(harness, 'Sam@example.test', server.password);
  await enterEmail();

  await pressButton('Sign in with Google');

  expect(await screen.findByText('Mail list')).toBeOnTheScreen();
});

it('refuses an OAuth sign-in as another address', async () => {
  const { harness, server, enterEmail } = await renderForm(OAUTH_PROVIDER, OAUTH_PROVIDER);
  allowOAuthSignIn(harness, 'maya@example.test', server.password);
  await enterEmail();

  await pressButton('Sign in with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent(/signed in as maya@example.test/);
});

it('does not blame the mail server for a failed token exchange', async () => {
  const { harness, server, enterEmail } = await renderForm(OAUTH_PROVIDER, OAUTH_PROVIDER);
  allowOAuthSignIn(harness, 'sam@example.test', server.password);
  harness.gateway.failNext('POST /oauth/exchange', 'timeout');
  await enterEmail();

  await pressButton('Sign in with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent(/sign-in didn’t go through/);
});

it('offers an app password when the gateway has no client id', async () => {
  await renderForm(buildProvider({ oauth: { ...OAUTH_CONFIG, clientId: null } }));

  expect(screen.getByLabelText('App password')).toBeOnTheScreen();
});

describe('a provider with only OAuth and no client id', () => {
  const provider = buildProvider({
    passwordKind: null,
    oauth: { ...OAUTH_CONFIG, clientId: null },
  });

  it('names what is missing when it is chosen', async () => {
    renderRoutes(
      { index: () => <AddAccountForm kind={{ protocol: 'IMAP', provider }} /> },
      { harness: createTestHarness(), initialUrl: '/' },
    );
    await actAndFlush();

    expect(screen.getByText(/add a Google client ID/)).toBeOnTheScreen();
  });

  it('names what is missing when it is discovered', async () => {
    const { enterEmail } = await renderForm(null, provider);

    await enterEmail();

    expect(await screen.findByText(/add a Google client ID/)).toBeOnTheScreen();
  });
});
