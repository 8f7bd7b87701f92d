import { expect, test } from '../support/test';

test('keeps its database when the page reloads', async ({ app, user }) => {
  await app.addAccount(user);

  await app.launch();

  expect(await app.countRows('accounts')).toBe(1);
});

test('fetches nothing while it is switched offline', async ({ app, user }) => {
  await app.addAccount(user);
  await app.setOnline(false);
  await user.addMessage({ subject: 'Sent while offline' });

  await app.syncAccounts();

  expect(await app.countRows('messages')).toBe(0);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1200, height: 900 }, isMobile: false });

  test.beforeEach(async ({ page, gateway }) => {
    await gateway.resetDemoMail();
    await page.addInitScript(
      (gatewayUrl) => (window.braidTestOptions = { gatewayUrl, hasDevMenu: true }),
      gateway.url,
    );
    await page.goto('/');
    await page.getByTitle('Braid').contentFrame().getByText('Add account').waitFor();
    await page.getByRole('button', { name: 'Load demo accounts' }).click();
    await page.getByText('The demo accounts are loaded.').waitFor();
  });

  test('the dev menu loads the demo accounts into the phone frame', async ({ page }) => {
    const phone = page.getByTitle('Braid').contentFrame();

    await expect(phone.getByText('Launch plan for Thursday')).toBeVisible();
  });

  test('the dev menu delivers mail that a refresh fetches', async ({ page }) => {
    const phone = page.getByTitle('Braid').contentFrame();

    await page.getByRole('button', { name: 'Deliver new mail' }).click();
    await page.getByText('Delivered.').waitFor();
    await page.getByRole('button', { name: 'Refresh' }).click();

    await expect(phone.getByText('Slide 6, one more thing')).toBeVisible();
  });

  test('the dev menu resets the app to Welcome', async ({ page }) => {
    const phone = page.getByTitle('Braid').contentFrame();

    await page.getByRole('button', { name: 'Reset' }).click();

    await expect(phone.getByText('One inbox.')).toBeVisible();
  });
});
