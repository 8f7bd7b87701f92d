import { expect, test } from '../support/test';
import { buildCheckedMessage, FERNBANK, getRow, MAYA, openSenderCard } from './senders';

const statement = buildCheckedMessage(FERNBANK, 'Your statement', 'pass');

test.describe('company logos', { tag: '@avatars' }, () => {
  test.beforeEach(({ logoWorker: _logoWorker }) => {});

  test('receives a logo from the worker over the WebSocket', async ({ page, app, user }) => {
    // No other test uses this subdomain, so the gateway cannot have it cached.
    const domain = `${user.email.split('@')[0]}.northwindair.test`;
    await user.addMessage(buildCheckedMessage(`Northwind <hi@${domain}>`, 'Check in', 'pass'));
    const frames: string[] = [];
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
    );

    await app.addAccount(user);

    const logo = getRow(page, 'Check in').getByTestId('avatar-logo').locator('img');
    await expect(logo).toHaveJSProperty('naturalWidth', 288);
    expect(frames).toContainEqual(expect.stringContaining(domain));
  });

  test('shows the logo that BIMI-Selector names', async ({ page, app, user }) => {
    const message = buildCheckedMessage(
      'Northwind Cargo <hi@northwindair.test>',
      'Freight',
      'pass',
    );
    const headers = { ...message.headers, 'BIMI-Selector': 'v=BIMI1; s=cargo' };
    await user.addMessage({ ...message, headers });
    await app.addAccount(user);

    const card = await openSenderCard(page, 'Freight', 'Northwind Cargo');

    await expect(card.getByTestId('avatar-logo')).toBeVisible();
    expect(await app.queryDatabase('SELECT domain FROM brand_logos')).toEqual([
      ['cargo._bimi.northwindair.test'],
    ]);
  });

  test('shows a cached logo offline after a restart', async ({ page, app, user }) => {
    await user.addMessage(statement);
    await app.addAccount(user);
    await getRow(page, 'Your statement').getByTestId('avatar-logo').waitFor();

    await app.setOnline(false);
    await app.launch();

    const logo = getRow(page, 'Your statement').getByTestId('avatar-logo').locator('img');
    await expect(logo).toHaveJSProperty('naturalWidth', 288);
  });

  test('warns about a forged message from a known company', async ({ page, app, user }) => {
    await user.addMessage(statement);
    await app.addAccount(user);
    await getRow(page, 'Your statement').getByTestId('avatar-logo').waitFor();

    await user.addMessage(buildCheckedMessage(FERNBANK, 'Confirm your account', 'fail'));
    await app.syncAccounts();

    await expect(getRow(page, 'Confirm your account').getByTestId('avatar-forged')).toBeVisible();
  });

  test('explains a forged message in the conversation', async ({ page, app, user }) => {
    await user.addMessage(buildCheckedMessage(MAYA, 'Gift cards', 'fail'));
    await app.addAccount(user);

    await getRow(page, 'Gift cards').click();

    await expect(page.getByText('This message may be forged')).toBeVisible();
  });

  test('believes no result but that of the own provider', async ({ page, app, user }) => {
    await user.addMessage(statement);
    await user.addMessage(buildCheckedMessage(FERNBANK, 'Claimed', 'pass', 'mx.google.com'));

    await app.addAccount(user);

    await getRow(page, 'Your statement').getByTestId('avatar-logo').waitFor();
    await expect(getRow(page, 'Claimed').getByTestId('avatar-initials')).toBeVisible();
  });

  test('shows no logo in Spam', async ({ page, app, user }) => {
    await user.addMessage(statement);
    await user.addMessage(buildCheckedMessage(FERNBANK, 'An offer', 'pass'), 'Junk');
    await app.addAccount(user);
    await getRow(page, 'Your statement').getByTestId('avatar-logo').waitFor();

    await page.getByRole('button', { name: 'Folders' }).click();
    await page.getByRole('button', { name: /^Spam/ }).click();

    await expect(getRow(page, 'An offer').getByTestId('avatar-initials')).toBeVisible();
  });

  test('returns to initials when "Company logos" is off', async ({ page, app, user }) => {
    await user.addMessage(statement);
    await app.addAccount(user);
    await getRow(page, 'Your statement').getByTestId('avatar-logo').waitFor();

    await app.navigate('/settings');
    await page.getByRole('switch', { name: 'Company logos' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getRow(page, 'Your statement').getByTestId('avatar-initials')).toBeVisible();
  });
});
