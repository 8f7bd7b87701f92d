import { expect, test } from '../support/test';
import { buildCheckedMessage, getRow, MAYA, openSenderCard, pickPhoto } from './senders';

const NAME = 'Maya Lindqvist';

test.describe('sender card', { tag: '@avatars' }, () => {
  test.beforeEach(async ({ app, user }) => {
    await user.addMessage({ from: MAYA, subject: 'Launch plan' });
    await app.addAccount(user);
  });

  test('keeps a chosen photo after a restart', async ({ page, app }) => {
    const card = await openSenderCard(page, 'Launch plan', NAME);
    await pickPhoto(page, card.getByRole('button', { name: 'Choose photo' }));
    await card.getByText('Photo you chose').waitFor();

    await app.launch();

    const photo = getRow(page, 'Launch plan').getByTestId('avatar-chosenPhoto').locator('img');
    await expect(photo).toHaveJSProperty('naturalHeight', 320);
  });

  test('removes a chosen photo and its file', async ({ page, app }) => {
    const card = await openSenderCard(page, 'Launch plan', NAME);
    await pickPhoto(page, card.getByRole('button', { name: 'Choose photo' }));

    await card.getByRole('button', { name: 'Change photo' }).click();
    await page.getByRole('button', { name: 'Remove photo' }).click();

    await expect(card.getByTestId('avatar-initials')).toBeVisible();
    await expect.poll(() => app.listFilePaths()).toEqual([]);
  });

  test('opens a recent conversation of another account', async ({ page, app, createUser }) => {
    const otherUser = await createUser();
    await otherUser.addMessage({ from: MAYA, subject: 'Climbing', text: 'Ten o’clock?' });
    await app.addAccount(otherUser);
    const card = await openSenderCard(page, 'Launch plan', NAME);

    await card.getByRole('button', { name: /^Climbing/ }).click();

    await expect(page.getByRole('heading', { name: 'Climbing' })).toBeVisible();
  });

  test('starts a message to the sender', async ({ page }) => {
    const card = await openSenderCard(page, 'Launch plan', NAME);

    await card.getByRole('button', { name: 'Write' }).click();

    await expect(page.getByTestId('recipient-chip')).toHaveAccessibleName(MAYA);
  });

  test('opens from a recipient chip, which stays in the draft', async ({ page, app }) => {
    await app.navigate(`/compose?to=maya@harbor.test&toName=${NAME}`);

    await page.getByTestId('recipient-chip').click();
    await page.getByRole('button', { name: 'View details' }).click();
    await page.getByRole('button', { name: /^Launch plan/ }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByTestId('recipient-chip')).toHaveAccessibleName(MAYA);
  });

  test('shows no contact photo for a forged message', async ({ page, app, user }) => {
    await page.getByRole('button', { name: 'Use contact photos' }).click();
    await user.addMessage(buildCheckedMessage(MAYA, 'Gift cards', 'fail'));
    await app.syncAccounts();

    const card = await openSenderCard(page, 'Gift cards', NAME);

    await expect(card.getByTestId('avatar-forged')).toBeVisible();
  });

  test('shows the warning for a forged sender repeated in Reply-To', async ({
    page,
    app,
    user,
  }) => {
    await user.addMessage({ ...buildCheckedMessage(MAYA, 'Gift cards', 'fail'), replyTo: MAYA });
    await app.syncAccounts();
    await getRow(page, 'Gift cards').click();
    await page.getByRole('button', { name: /^Details\./ }).click();

    await page
      .getByRole('button', { name: `${NAME}, maya@harbor.test` })
      .nth(1)
      .click();

    await expect(page.getByRole('dialog').getByTestId('avatar-forged')).toBeVisible();
  });

  test('searches for all mail from the sender', async ({ page, app, user }) => {
    await user.addMessage({ from: MAYA, subject: 'Climbing' });
    await user.addMessage({ subject: 'From someone else' });
    await app.syncAccounts();
    const card = await openSenderCard(page, 'Launch plan', NAME);

    await card.getByRole('button', { name: 'All mail' }).click();

    await expect(getRow(page, 'Climbing')).toBeVisible();
    await expect(getRow(page, 'From someone else')).toBeHidden();
  });

  test('copies the address', async ({ page, app }) => {
    const card = await openSenderCard(page, 'Launch plan', NAME);

    await card.getByRole('button', { name: 'Copy address' }).click();

    await expect.poll(() => app.listSystemCalls('copyText')).toEqual(['maya@harbor.test']);
  });
});

test('gives an account a picture', { tag: '@avatars' }, async ({ page, app, user }) => {
  await app.navigate(`/settings/account/${await app.addAccount(user)}`);

  await pickPhoto(page, page.getByRole('button', { name: 'Choose photo' }));

  const button = page.getByRole('button', { name: 'Change photo' });
  await expect(button.getByTestId('avatar-chosenPhoto')).toBeVisible();
});
