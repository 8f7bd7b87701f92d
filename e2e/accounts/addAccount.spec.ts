import demoAccounts from '../../dev/demoAccounts.json';
import { expect, test } from '../support/test';
import { fillIdentity, openAddAccountForm, submitCustomAccount } from './addAccountForm';

test(
  'shows Welcome and no mail on a fresh install',
  { tag: '@acceptance-01' },
  async ({ page, app }) => {
    await expect(page.getByRole('button', { name: 'Add account' })).toBeVisible();
    expect(await app.countRows('messages')).toBe(0);
  },
);

test(
  'lists recent mail after adding an IMAP account',
  { tag: ['@acceptance-02', '@accounts'] },
  async ({ page, app, user }) => {
    await user.addMessage({ subject: 'Lunch on Friday' });

    await submitCustomAccount(page, user);

    await expect(page.getByText('Lunch on Friday')).toBeVisible();
    await expect
      .poll(() => app.queryDatabase('SELECT last_sync_at FROM accounts'))
      .toEqual([[expect.any(Number)]]);
  },
);

test(
  'refuses a wrong password and stores nothing',
  { tag: '@acceptance-03' },
  async ({ page, app, user }) => {
    await submitCustomAccount(page, user, { password: 'incorrect' });

    await expect(page.getByText('Incoming login failed')).toBeVisible();
    expect(await app.countRows('accounts')).toBe(0);
    expect(JSON.stringify(await app.readKeystore())).not.toContain('incorrect');
  },
);

test.describe('adding an account', { tag: '@accounts' }, () => {
  test('lists the mail of a POP account', async ({ page, app: _app, user }) => {
    await user.addMessage({ subject: 'Proofs are ready' });

    await submitCustomAccount(page, user, { protocol: 'POP' });

    await expect(page.getByText('Proofs are ready')).toBeVisible();
  });

  test('signs in with discovered servers', async ({ page, app: _app, gateway }) => {
    const fixtureUser = await gateway.createFixtureUser('imap');
    await fixtureUser.addMessage({ subject: 'Found you' });
    await openAddAccountForm(page, /^Other IMAP/);
    await fillIdentity(page, ` ${fixtureUser.email.toUpperCase()} `);
    await page.getByLabel('Password', { exact: true }).fill(demoAccounts.password);
    await expect(page.getByLabel('Incoming server')).toHaveValue('imap.rivera.test');

    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByText('Found you')).toBeVisible();
  });

  test('refuses an account that is already added', async ({ page, app, user }) => {
    await app.addAccount(user);
    await app.navigate('/settings');

    await submitCustomAccount(page, user);

    await expect(page.getByText('You’ve already added this account.')).toBeVisible();
  });

  test('scrolls to an invalid field', async ({ page, app: _app, user }) => {
    await openAddAccountForm(page, /^Other IMAP/);
    await fillIdentity(page, user.email);
    await page.getByLabel('Incoming server').fill('imap.braid.test');
    await page.getByLabel('Outgoing server').fill('smtp.braid.test');
    await page.getByLabel('Outgoing port').fill('0');
    await page.getByLabel('Password', { exact: true }).fill(user.password);

    await page.getByRole('button', { name: 'Sign in', exact: true }).click();

    await expect(page.getByLabel('Outgoing port')).toBeInViewport();
  });

  test('asks before typed input is discarded', async ({ page, app: _app }) => {
    await openAddAccountForm(page, /^Other IMAP/);
    await page.getByLabel('Your name').fill('Sam');

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByLabel('Your name')).toHaveValue('Sam');
  });
});
