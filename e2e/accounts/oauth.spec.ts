import { expect, test } from '../support/test';
import {
  addOAuthAccount,
  answerOAuthPrompt,
  fillIdentity,
  openAddAccountForm,
} from './addAccountForm';

const SHORT_LIFETIME_SECONDS = 30;
const USUAL_LIFETIME_SECONDS = 3600;

test.describe('an OAuth account', { tag: '@accounts' }, () => {
  test.afterEach(({ gateway }) => gateway.setTokenLifetime(USUAL_LIFETIME_SECONDS));

  test('refreshes an expiring token and keeps syncing', async ({ page, app, user, gateway }) => {
    await gateway.setTokenLifetime(SHORT_LIFETIME_SECONDS);
    await addOAuthAccount(page, /^Dovecot/, user.email);
    await app.syncAccounts();
    const keystoreBefore = await app.readKeystore();
    await gateway.expireAccessTokens(user.email);
    await user.addMessage({ subject: 'After the refresh' });

    await app.syncAccounts();

    await expect(page.getByText('After the refresh')).toBeVisible();
    expect(await app.readKeystore()).not.toEqual(keystoreBefore);
  });

  test('is not stored when the user denies access', async ({ page, app, user }) => {
    await openAddAccountForm(page, /^Dovecot/);
    await fillIdentity(page, user.email);

    await answerOAuthPrompt(page, /^Sign in with/, 'Deny');

    await expect(page.getByText('Incoming login')).toBeHidden();
    expect(await app.countRows('accounts')).toBe(0);
  });

  test('is refused when the user signs in as another address', async ({ page, app, user }) => {
    await openAddAccountForm(page, /^Dovecot/);
    await fillIdentity(page, user.email);
    const popupPromise = page.waitForEvent('popup');
    await page.getByRole('button', { name: /^Sign in with/ }).click();
    const popup = await popupPromise;

    await popup.getByLabel('Email').fill('other@braid.test');
    await popup.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByText('You signed in as other@braid.test')).toBeVisible();
    expect(await app.countRows('accounts')).toBe(0);
  });

  test('sends its queued actions after a new sign-in', async ({ page, app, gateway, touch }) => {
    const fixtureUser = await gateway.createFixtureUser('labels');
    await fixtureUser.addMessage({ subject: 'Budget' });
    await addOAuthAccount(page, /^Harbor/, fixtureUser.email);
    await app.syncAccounts();
    await gateway.revokeAccess(fixtureUser.email);
    await touch.longPress(page.getByText('Budget'));
    await app.syncAccounts();
    const [[accountId] = []] = await app.queryDatabase('SELECT id FROM accounts');
    await app.navigate(`/settings/sign-in/${accountId}`);

    await answerOAuthPrompt(page, 'Sign in again');

    await expect.poll(() => fixtureUser.listMessages()).toMatchObject([{ seen: true }]);
  });
});
