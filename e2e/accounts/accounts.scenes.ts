import { scene } from '../support/scenes';
import { fillIdentity, openAddAccountForm, submitCustomAccount } from './addAccountForm';

scene('welcome and providers', async ({ page, capture }) => {
  await page.getByRole('button', { name: 'Add account' }).waitFor();
  await capture('welcome');
  await page.getByRole('button', { name: 'Add account' }).click();
  await page.getByRole('button', { name: 'iCloud' }).waitFor();
  await capture('add-account-providers');
  await page.getByRole('button', { name: 'Outlook' }).click();
  await capture('add-account-oauth-missing');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'iCloud' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await capture('add-account-app-password');
});

scene('custom servers', async ({ page, capture }) => {
  await openAddAccountForm(page, /^Other IMAP/);
  await fillIdentity(page, 'sam@rivera.test');
  await page.getByText('imap.rivera.test').waitFor();
  await capture('add-account-custom');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Are these your servers?').waitFor();
  await capture('add-account-confirm-servers');
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: /^Incoming security/ }).click();
  await page.getByRole('combobox').selectOption('NONE');
  await capture('add-account-security');
});

scene('failed login', async ({ page, user, capture }) => {
  await submitCustomAccount(page, user, { password: 'incorrect' });
  await page.getByText('Incoming login failed').waitFor();
  await capture('add-account-failed');
});

scene('settings', async ({ page, app, demo: _demo, capture }) => {
  await app.navigate('/settings');
  await capture('settings');
  await page.getByRole('button', { name: /^About/ }).click();
  await capture('settings-about');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Work, .*IMAP/ }).click();
  await capture('settings-account');
  await page.getByRole('button', { name: /^Password and servers/ }).click();
  await capture('settings-sign-in');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture('settings-delete-account');
});
