import { getDateDaysAgo } from '../support/messages';
import { expect } from '../support/test';
import { test } from './SearchPage';

const YEAR_OLD_MESSAGE = {
  subject: 'Signed lease',
  text: `${'This paragraph is longer than a snippet. '.repeat(10)}\n\nThe deposit is due in março.`,
  date: getDateDaysAgo(365),
  seen: true,
};

test(
  'shows local results and a disabled Search server row for a POP account',
  { tag: ['@acceptance-12', '@search'] },
  async ({ app, user, search }) => {
    await user.addMessages([{ subject: 'Lisbon office dates' }, { subject: 'Invoice' }]);
    await app.addAccount(user, { protocol: 'POP', shortName: 'Studio' });

    await search.open('lis');

    await expect(search.rows).toHaveText([/Lisbon office dates/]);
    await expect(search.serverButton).toBeDisabled();
    await expect(search.serverButton).toContainText('Studio uses POP, which can’t be searched.');
  },
);

test.describe('a year-old message that is only on the server', { tag: '@search' }, () => {
  test.beforeEach(async ({ app, user }) => {
    await user.addMessage(YEAR_OLD_MESSAGE, 'Archive');
    await user.addMessage({ subject: 'Lunch' });
    await app.addAccount(user);
  });

  test('is found by a non-ASCII word in its body', async ({ page, search }) => {
    await search.open('março');
    await expect(page.getByText('No results')).toBeVisible();

    await search.serverButton.tap();

    await expect(search.rows).toHaveText([/Signed lease/]);
  });

  test('opens', async ({ app, search }) => {
    await search.open('lease');
    await search.serverButton.tap();

    await search.rows.tap();

    await expect(app.getMessageBody().getByText('The deposit is due')).toBeVisible();
  });

  test('can be deleted with a swipe', async ({ page, user, touch, search }) => {
    await search.open('lease');
    await search.serverButton.tap();

    await touch.swipe(search.rows, { x: -150 });
    await page.getByRole('button', { name: 'Delete', exact: true }).tap();

    await expect.poll(() => user.listSubjects('Trash')).toEqual(['Signed lease']);
  });
});

test(
  'finds the text of a downloaded body',
  { tag: '@search' },
  async ({ page, app, user, list, search }) => {
    await user.addMessage({ ...YEAR_OLD_MESSAGE, date: new Date() });
    await app.addAccount(user);
    await list.getRow('Signed lease').tap();
    await app.getMessageBody().getByText('The deposit is due').waitFor();
    await page.getByRole('button', { name: 'Back' }).tap();

    await search.open('marco');

    await expect(search.rows.getByTestId('search-match')).toHaveText('março');
  },
);

test(
  'names the account that fails and shows the other’s results',
  { tag: '@search' },
  async ({ page, user, createUser, list, search }) => {
    const failingUser = await createUser();
    await user.addMessage(YEAR_OLD_MESSAGE, 'Archive');
    await list.addAccounts({ Work: user, Personal: failingUser });
    await failingUser.withImap((client) => client.mailboxDelete('Archive'));
    await search.open('lease');

    await search.serverButton.tap();

    await expect(page.getByText('Couldn’t search Personal', { exact: true })).toBeVisible();
    await expect(search.rows).toHaveText([/Signed lease/]);
  },
);
