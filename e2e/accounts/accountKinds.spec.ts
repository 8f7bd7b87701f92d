import type { Page } from '@playwright/test';

import { expect, test } from '../support/test';
import type { Touch } from '../support/Touch';

async function pressSwipeAction(page: Page, touch: Touch, subject: string, name: string) {
  await touch.swipe(page.getByText(subject), { x: -170 });
  await page.getByRole('button', { name, exact: true }).click();
}

test.describe('a Gmail-like account', { tag: '@accounts' }, () => {
  test('stores a message with two labels once', async ({ app, gateway }) => {
    const fixtureUser = await gateway.createFixtureUser('labels');
    await fixtureUser.addMessage({ subject: 'Budget' }, ['INBOX', 'Finance', 'Launch']);

    await app.addAccount(fixtureUser);

    expect(await app.countRows('messages')).toBe(1);
  });

  test('shows labels on the row', async ({ page, app, gateway }) => {
    const fixtureUser = await gateway.createFixtureUser('labels');
    await fixtureUser.addMessage({ subject: 'Budget' }, ['INBOX', 'Finance']);

    await app.addAccount(fixtureUser);

    await expect(page.getByTestId('thread-row')).toContainText('Finance');
  });

  test('keeps the other labels when archiving', async ({ page, app, gateway, touch }) => {
    const fixtureUser = await gateway.createFixtureUser('labels');
    await fixtureUser.addMessage({ subject: 'Budget' }, ['INBOX', 'Finance']);
    await app.addAccount(fixtureUser);

    await pressSwipeAction(page, touch, 'Budget', 'Archive');

    await expect.poll(() => fixtureUser.listSubjects('INBOX')).toEqual([]);
    expect(await fixtureUser.listSubjects('Finance')).toEqual(['Budget']);
  });
});

test.describe('a POP account', { tag: '@accounts' }, () => {
  test.beforeEach(({ user }) => user.addMessage({ subject: 'Proofs' }));

  test('leaves deleted mail on the server by default', async ({ page, app, user, touch }) => {
    await app.addAccount(user, { protocol: 'POP' });

    await pressSwipeAction(page, touch, 'Proofs', 'Delete');
    await app.syncAccounts();

    await expect(page.getByText('Proofs')).toBeHidden();
    expect(await user.listSubjects()).toEqual(['Proofs']);
  });

  test('deletes on the server when the setting is on', async ({ page, app, user, touch }) => {
    await app.navigate(`/settings/account/${await app.addAccount(user, { protocol: 'POP' })}`);
    await page.getByRole('switch', { name: 'Delete from server' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await pressSwipeAction(page, touch, 'Proofs', 'Delete');

    await expect.poll(() => user.listSubjects(), { timeout: 20_000 }).toEqual([]);
  });

  test('opens a message that the server has dropped', async ({ page, app, user }) => {
    await user.addMessage({ subject: 'Invoice', text: 'The total is 40 euros.' });
    await app.addAccount(user, { protocol: 'POP' });
    await expect.poll(() => app.countRows('message_bodies')).toBe(2);
    await user.withImap(async (client) => {
      await client.mailboxOpen('INBOX');
      await client.messageDelete('1:*');
    });
    await app.syncAccounts();

    await page.getByText('Invoice').click();

    await expect(app.getMessageBody().getByText('The total is 40 euros.')).toBeVisible();
  });
});
