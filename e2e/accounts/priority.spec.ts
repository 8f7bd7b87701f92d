import { test as base } from '../inbox/MailList';
import type { FixtureUser } from '../support/Gateway';
import { expect } from '../support/test';

const test = base.extend<{ labelUser: FixtureUser }>({
  async labelUser({ gateway }, provide) {
    const labelUser = await gateway.createFixtureUser('labels');
    await labelUser.addMessage({ subject: 'Contract' }, ['INBOX', 'Important']);
    await labelUser.addMessage({ subject: 'Newsletter' });
    await provide(labelUser);
  },
});

test.describe('Priority', { tag: '@accounts' }, () => {
  test('lists only the threads that the server marks important', async ({ list, labelUser }) => {
    await list.addAccounts({ Work: labelUser });

    await list.openFolder('Priority');

    await list.expectRowOrder(['Contract']);
  });

  test('appears when "Use priority inbox" is turned on', async ({ page, app, list, labelUser }) => {
    const accountId = await app.addAccount(labelUser, { priorityEnabled: false });
    await app.navigate(`/settings/account/${accountId}`);

    await page.getByRole('switch', { name: 'Use priority inbox' }).tap();

    await list.getButton('Back').tap();
    await list.getButton('Folders').tap();
    await expect(list.getButton(/^Priority/)).toBeVisible();
  });

  test('is hidden on a server that marks nothing important', async ({ app, list, user }) => {
    await app.addAccount(user, { priorityEnabled: true });

    await list.getButton('Folders').tap();

    await expect(list.getButton(/^Sent/)).toBeVisible();
    await expect(list.getButton(/^Priority/)).toBeHidden();
  });
});
