import { screen } from '@testing-library/react-native';

import { listAllIdentities } from '@/db/compose/aliases';
import { saveAlias } from '@/sync/aliases';
import type { ComposeHarness } from '@/testing/ComposeHarness';
import { renderWithProviders } from '@/testing/render';

import { advanceClock, createHarness, pressControl, typeText } from '../testing/renderCompose';
import { AliasesScreen } from './AliasesScreen';

async function renderAliases(...names: string[]) {
  const { harness, account } = await createHarness();
  for (const name of names) {
    await saveAlias(harness.context, {
      accountId: account.id,
      name,
      email: `${name}@example.test`,
    });
  }
  renderWithProviders(<AliasesScreen accountId={account.id} onBack={() => {}} />, { harness });
  await advanceClock(harness);
  return harness;
}

async function addAlias(harness: ComposeHarness, email: string) {
  await pressControl(harness, 'Add alias');
  await typeText(harness, 'Address', email);
  await pressControl(harness, 'Save');
  await advanceClock(harness);
}

async function listDefaultEmails(harness: ComposeHarness) {
  const identities = await listAllIdentities(harness.context.db);
  return identities.filter(({ isDefault }) => isDefault).map(({ email }) => email);
}

it("adds an alias under the account's name", async () => {
  const harness = await renderAliases();

  await addAlias(harness, ' <press@example.test> ');

  expect(
    await screen.findByRole('button', { name: 'Sam Rivera, press@example.test' }),
  ).toBeOnTheScreen();
});

it.each([
  ['press', 'Enter an address like name@example.com.'],
  ['SAM@example.test', 'This account already has that address.'],
])('refuses the address %s', async (email, expectedError) => {
  const harness = await renderAliases();

  await addAlias(harness, email);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('saves after an error is corrected', async () => {
  const harness = await renderAliases();
  await addAlias(harness, 'press');

  await typeText(harness, 'Address', 'press@example.test');
  await pressControl(harness, 'Save');

  expect(await screen.findByRole('radio', { name: 'press@example.test' })).toBeOnTheScreen();
});

it('renames an alias', async () => {
  const harness = await renderAliases('press');

  await pressControl(harness, /^press, /);
  await typeText(harness, 'Display name', 'Press Office');
  await pressControl(harness, 'Save');

  expect(
    await screen.findByRole('button', { name: 'Press Office, press@example.test' }),
  ).toBeOnTheScreen();
});

it('keeps exactly one default sender', async () => {
  const harness = await renderAliases('press', 'sales');

  await pressControl(harness, 'press@example.test', 'radio');
  await pressControl(harness, 'sales@example.test', 'radio');

  expect(await listDefaultEmails(harness)).toEqual(['sales@example.test']);
});

it('makes the main address the default when the default alias is removed', async () => {
  const harness = await renderAliases('press');
  await pressControl(harness, 'press@example.test', 'radio');

  await pressControl(harness, /^press, /);
  await pressControl(harness, 'Remove alias');
  await pressControl(harness, 'Remove');

  expect(await listDefaultEmails(harness)).toEqual(['sam@example.test']);
});
