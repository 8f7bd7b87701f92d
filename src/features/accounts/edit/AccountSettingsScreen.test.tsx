import { fireEvent, screen } from '@testing-library/react-native';

import { getAccount } from '@/db/accounts';
import { useAccount } from '@/hooks/useAccounts';
import { ComposeHarness } from '@/testing/ComposeHarness';
import type { ServerKind } from '@/testing/FakeMailServer';
import { createTestHarness } from '@/testing/harness';
import { renderWithProviders } from '@/testing/render';

import { AccountSettingsScreen } from './AccountSettingsScreen';

function StoredAccountSettings({ accountId }: { accountId: string }) {
  const account = useAccount(accountId);
  return account ? <AccountSettingsScreen account={account} /> : null;
}

async function renderSettings(kind: ServerKind = 'imap', { isSignedOut = false } = {}) {
  const harness = createTestHarness();
  const { account, server } = await harness.addAccount({ kind, shortName: 'Work' });
  if (isSignedOut) server.password = 'changed';
  await harness.sync();
  renderWithProviders(<StoredAccountSettings accountId={account.id} />, { harness });
  await screen.findByRole('heading', { name: 'Work' });
  return { getStoredAccount: () => getAccount(harness.context.db, account.id) };
}

it('saves the short name as it is typed', async () => {
  await renderSettings();

  fireEvent.changeText(screen.getByLabelText('Short name'), 'Office ');

  expect(await screen.findByRole('heading', { name: 'Office' })).toBeOnTheScreen();
});

it('does not save an empty short name', async () => {
  const { getStoredAccount } = await renderSettings();

  fireEvent.changeText(screen.getByLabelText('Short name'), ' ');

  await screen.findByText('Enter a name, like Work.');
  expect((await getStoredAccount()).shortName).toBe('Work');
});

it('saves the chosen colour', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Purple' }));

  expect(await screen.findByRole('radio', { name: 'Purple', checked: true })).toBeOnTheScreen();
});

it.each([
  ['imap', ['Show in All inboxes']],
  ['gmail', ['Show in All inboxes', 'Use priority inbox']],
  ['pop', ['Show in All inboxes', 'Delete from server']],
] as const)('offers the switches of a %s account', async (kind, expectedNames) => {
  await renderSettings(kind);

  const names = screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);

  expect(names).toEqual(expectedNames);
});

it('offers to enter the password of a signed-out account', async () => {
  await renderSettings('imap', { isSignedOut: true });

  expect(screen.getByRole('button', { name: 'Enter password' })).toBeOnTheScreen();
});

it('warns that deleting a POP account loses local mail', async () => {
  await renderSettings('pop');

  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));

  expect(await screen.findByText(/gone for good/)).toBeOnTheScreen();
});

it('warns that deleting an account loses its unsent mail', async () => {
  const harness = new ComposeHarness();
  const { account } = await harness.addAccount();
  await harness.writeDraft();
  renderWithProviders(<StoredAccountSettings accountId={account.id} />, { harness });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete account' }));

  expect(await screen.findByText(/1 unsent message will be lost/)).toBeOnTheScreen();
});
