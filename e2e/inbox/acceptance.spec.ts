import { getDateMinutesAgo } from '../support/messages';
import { expect } from '../support/test';
import { test } from './MailList';

test.describe('with two accounts', { tag: '@acceptance-04' }, () => {
  test.beforeEach(async ({ list, createUser }) => {
    const [work, home] = [await createUser(), await createUser()];
    await work.addMessages([
      { subject: 'Budget', date: getDateMinutesAgo(30) },
      { subject: 'Roadmap', date: getDateMinutesAgo(10) },
    ]);
    await home.addMessage({ subject: 'Dinner', date: getDateMinutesAgo(20) });
    await list.addAccounts({ Work: work, Home: home });
  });

  test('All inboxes sorts the threads of both by date', async ({ list }) => {
    await list.getButton('Folders').tap();
    await list.getButton('Accounts').tap();
    await list.getButton(/^All inboxes/).tap();

    await list.expectRowOrder(['Roadmap', 'Dinner', 'Budget']);
  });

  test('each row has the dot of its account', async ({ list }) => {
    for (const [subject, account] of [
      ['Roadmap', 'Work'],
      ['Dinner', 'Home'],
    ] as const) {
      const chipDot = list.getButton(new RegExp(`^${account}, `)).getByTestId('account-dot');
      const color = await chipDot.evaluate((dot) => getComputedStyle(dot).backgroundColor);

      await expect(list.getRow(subject).getByTestId('account-dot')).toHaveCSS(
        'background-color',
        color,
      );
      await expect(list.getRow(subject)).toHaveAccessibleName(new RegExp(`In ${account}`));
    }
  });
});

test(
  'a long press marks a row as read, on the server too',
  { tag: '@acceptance-05' },
  async ({ list, user, touch }) => {
    await user.addMessage({ subject: 'Budget' });
    await list.addAccounts({ Work: user });
    await expect(list.getRow('Budget')).toHaveAccessibleName(/^Unread/);

    await touch.longPress(list.getRow('Budget'));

    await expect(list.getRow('Budget')).toHaveAccessibleName(/^Alex Chen/);
    await expect.poll(() => user.listMessages()).toMatchObject([{ seen: true }]);
  },
);

test.describe('archiving in airplane mode', { tag: '@acceptance-06' }, () => {
  test.beforeEach(async ({ list, app, user }) => {
    await user.addMessages([{ subject: 'Budget' }, { subject: 'Roadmap' }]);
    await list.addAccounts({ Work: user });
    await app.setOnline(false);
    await list.runSwipeAction('Budget', 'Archive');
    await list.expectRowOrder(['Roadmap']);
  });

  test('removes the row and queues a pending action', async ({ app, user }) => {
    expect(await app.countRows('pending_actions')).toBe(1);
    expect(await user.listSubjects('Archive')).toEqual([]);
  });

  test('reaches the server once online', async ({ app, user }) => {
    await app.setOnline(true);

    await expect.poll(() => user.listSubjects('Archive')).toEqual(['Budget']);
    expect(await user.listSubjects()).toEqual(['Roadmap']);
  });

  test('survives a restart', async ({ app, list, user }) => {
    await app.launch();
    await list.expectRowOrder(['Roadmap']);
    await app.setOnline(true);

    await expect.poll(() => user.listSubjects('Archive')).toEqual(['Budget']);
  });
});

test.describe('Mark all as read', { tag: '@acceptance-11' }, () => {
  const buildSeeds = (count: number) =>
    Array.from({ length: count }, (_, index) => ({ subject: `Report ${index}` }));

  test('empties the Unread view of 5 threads', async ({ list, page, user }) => {
    await user.addMessages(buildSeeds(5));
    await list.addAccounts({ Work: user });

    await list.getButton('Mark all as read').tap();
    await page.getByRole('tab', { name: 'Unread' }).tap();

    await expect(page.getByText('No messages')).toBeVisible();
    await expect.poll(() => user.listMessages()).toMatchObject(Array(5).fill({ seen: true }));
  });

  test('empties the Unread view of 51 threads after a confirmation', async ({
    list,
    page,
    user,
  }) => {
    await user.addMessages(buildSeeds(51));
    await list.addAccounts({ Work: user });
    await page.getByRole('tab', { name: 'Unread' }).tap();

    await list.getButton('Mark all as read').tap();
    await expect(list.sheet).toContainText('Mark 51 conversations as read?');
    await list.getButton('Mark as read').tap();

    await expect(page.getByText('No messages')).toBeVisible();
    await expect.poll(() => user.listMessages()).toMatchObject(Array(51).fill({ seen: true }));
  });
});
