import { getDateDaysAgo, getDateMinutesAgo } from '../support/messages';
import { expect } from '../support/test';
import { test } from './MailList';

test.describe('the list and the server', { tag: '@unified' }, () => {
  test('a sync shows what another client changed', async ({ list, app, user }) => {
    await user.addMessages([{ subject: 'Budget' }, { subject: 'Roadmap' }]);
    await list.addAccounts({ Work: user });
    await user.withImap(async (client) => {
      await client.mailboxOpen('INBOX');
      await client.messageFlagsAdd('2', ['\\Flagged']);
      await client.messageMove('1', 'Archive');
    });

    await app.syncAccounts();

    await list.expectRowOrder(['Starred']);
  });

  test('older mail of two accounts loads in one order', async ({ list, createUser }) => {
    const [work, home] = [await createUser(), await createUser()];
    await work.addMessages([
      { subject: 'Oldest', date: getDateDaysAgo(200) },
      { subject: 'Older', date: getDateDaysAgo(60) },
      { subject: 'Recent' },
    ]);
    await home.addMessage({ subject: 'Between', date: getDateDaysAgo(100) });

    await list.addAccounts({ Work: work, Home: home });

    await list.expectRowOrder(['Recent', 'Older', 'Between', 'Oldest']);
  });

  test('an inbox with no recent mail offers its older mail', async ({ list, user }) => {
    await user.addMessage({ subject: 'Contract', date: getDateDaysAgo(90), seen: true });
    await list.addAccounts({ Work: user });

    await list.getButton('Load older mail').tap();

    await list.expectRowOrder(['Contract']);
  });

  test('offline, a banner gives the time of the last sync', async ({ list, app, page, user }) => {
    await list.addAccounts({ Work: user });

    await app.setOnline(false);

    await expect(page.getByText(/^You’re offline · Last synced \d/)).toBeVisible();
  });

  test('a sign-in failure has a banner that opens the account', async ({
    list,
    app,
    page,
    gateway,
  }) => {
    const user = await gateway.createFixtureUser('imap');
    await list.addAccounts({ Work: user });
    await user.changePassword('changed elsewhere');
    await app.syncAccounts();

    await expect(page.getByText('Work needs your password')).toBeVisible();
    await list.getButton('Fix').tap();

    await expect(page).toHaveURL(/\/settings\/account\//);
  });
});

test.describe('new mail above a scrolled list', { tag: '@unified' }, () => {
  test.beforeEach(async ({ list, user }) => {
    await user.addMessages(
      Array.from({ length: 30 }, (_, index) => ({
        subject: `Report ${index}.`,
        date: getDateMinutesAgo(10 + index),
      })),
    );
    await list.addAccounts({ Work: user });
    await expect(list.getRow('Report 0.')).toBeVisible();
    await list.scrollTo(600);
    await expect(list.getRow('Report 12.')).toBeInViewport();
    await user.addMessage({ subject: 'Breaking news' });
  });

  test('moves no row', async ({ list, app }) => {
    const expectedBox = await list.getRow('Report 12.').boundingBox();

    await app.syncAccounts();

    await expect(list.getButton('1 new message')).toBeVisible();
    expect(await list.getRow('Report 12.').boundingBox()).toEqual(expectedBox);
  });

  test('is shown by the pill', async ({ list, app }) => {
    await app.syncAccounts();

    await list.getButton('1 new message').tap();

    await expect(list.getRow('Breaking news')).toBeInViewport();
  });
});
