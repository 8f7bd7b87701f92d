import type { Page } from '@playwright/test';

import { expect, test } from '../support/test';

async function deleteAccount(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}

test.describe('editing an account', { tag: '@accounts' }, () => {
  test('keeps a new short name after a restart', async ({ page, app, user }) => {
    await app.navigate(`/settings/account/${await app.addAccount(user)}`);

    await page.getByLabel('Short name').fill('Side project');
    await page.getByRole('heading', { name: 'Side project' }).waitFor();
    await app.launch('/settings');

    await expect(page.getByRole('button', { name: /^Side project/ })).toBeVisible();
  });

  test('syncs again with a changed password', async ({ page, app, user }) => {
    const accountId = await app.addAccount(user);
    await user.changePassword('second-password');
    await user.addMessage({ subject: 'Back again' });
    await app.navigate(`/settings/sign-in/${accountId}`);

    await page.getByLabel('Password', { exact: true }).fill('second-password');
    await page.getByRole('button', { name: 'Test and save' }).click();

    await expect(page.getByText('Back again')).toBeVisible();
  });

  test('does not save a password that fails the test', async ({ page, app, user }) => {
    await app.navigate(`/settings/sign-in/${await app.addAccount(user)}`);
    const keystoreBefore = await app.readKeystore();

    await page.getByLabel('Password', { exact: true }).fill('incorrect');
    await page.getByRole('button', { name: 'Test and save' }).click();

    await expect(page.getByText('Incoming login failed')).toBeVisible();
    expect(await app.readKeystore()).toEqual(keystoreBefore);
  });
});

test.describe('deleting an account', { tag: '@accounts' }, () => {
  test('returns to Welcome after the last one', async ({ page, app, user }) => {
    await app.navigate(`/settings/account/${await app.addAccount(user)}`);

    await deleteAccount(page);

    await expect(page.getByRole('heading', { name: /All your mail/ })).toBeVisible();
  });

  test('removes its mail and its password from the phone', async ({ page, app, user }) => {
    await user.addMessage({ subject: 'Private' });
    await app.navigate(`/settings/account/${await app.addAccount(user)}`);

    await deleteAccount(page);

    await expect.poll(() => app.countRows('messages')).toBe(0);
    await expect
      .poll(async () => JSON.stringify(await app.readKeystore()))
      .not.toContain(user.password);
  });

  test('returns to Settings while another account remains', async ({ page, app, createUser }) => {
    await app.addAccount(await createUser(), { shortName: 'Work' });
    await app.addAccount(await createUser(), { shortName: 'Home' });
    await app.navigate('/settings');
    await page.getByRole('button', { name: /^Home, .*IMAP/ }).click();

    await deleteAccount(page);

    await expect(page.getByRole('button', { name: /@.*IMAP$/ })).toHaveText([/^Work/]);
  });
});
