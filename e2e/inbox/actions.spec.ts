import { getDateMinutesAgo } from '../support/messages';
import { expect } from '../support/test';
import { test } from './MailList';

const SEEDS = [
  { subject: 'Budget', date: getDateMinutesAgo(20) },
  { subject: 'Roadmap', date: getDateMinutesAgo(10) },
];

test.describe('row actions', { tag: '@unified' }, () => {
  test.beforeEach(async ({ list, user }) => {
    await user.withImap((client) => client.mailboxCreate('Receipts'));
    await user.addMessages(SEEDS);
    await list.addAccounts({ Work: user });
  });

  test('a full swipe archives', async ({ list, user, touch }) => {
    const box = await list.getRow('Budget').boundingBox();

    await touch.swipe({ x: 370, y: (box?.y ?? 0) + 40 }, { x: -320 });

    await list.expectRowOrder(['Roadmap']);
    await expect.poll(() => user.listSubjects('Archive')).toEqual(['Budget']);
  });

  test('the next row moves into the space of a removed row', async ({ list }) => {
    const expectedBox = await list.getRow('Roadmap').boundingBox();

    await list.runSwipeAction('Roadmap', 'Archive');

    await expect.poll(() => list.getRow('Budget').boundingBox()).toEqual(expectedBox);
  });

  test('a drag with a mouse leaves the row open', async ({ list, page }) => {
    await list.getRow('Budget').hover();
    const y = ((await list.getRow('Budget').boundingBox())?.y ?? 0) + 40;

    await page.mouse.down();
    await page.mouse.move(40, y, { steps: 12 });
    await page.mouse.up();

    await list.getButton('Delete').click();
    await list.expectRowOrder(['Roadmap']);
  });

  test('a short swipe springs back', async ({ list, touch }) => {
    await touch.swipe(list.getRow('Budget'), { x: -40 });

    await expect(list.getButton('Archive')).toBeHidden();
    await list.expectRowOrder(['Roadmap', 'Budget']);
  });

  test('opening one row closes the other', async ({ list, touch }) => {
    await touch.swipe(list.getRow('Budget'), { x: -150 });
    await touch.swipe(list.getRow('Roadmap'), { x: 150 });

    await expect(list.getButton('Star')).toBeVisible();
    await expect(list.getButton('Archive')).toBeHidden();
  });

  test('Undo restores a thread that the server has already moved', async ({ list, user }) => {
    await list.runSwipeAction('Budget', 'Archive');
    await expect.poll(() => user.listSubjects('Archive')).toEqual(['Budget']);

    await list.getButton('Undo').tap();

    await list.expectRowOrder(['Roadmap', 'Budget']);
    await expect.poll(() => user.listSubjects()).toEqual(['Roadmap', 'Budget']);
  });

  test('Star flags the message on the server', async ({ list, user }) => {
    await list.runSwipeAction('Budget', 'Star');

    await expect(list.getRow('Budget')).toHaveAccessibleName(/Starred/);
    await expect
      .poll(() => user.listMessages())
      .toMatchObject([{ flagged: true }, { flagged: false }]);
  });

  test('Label copies the message to a folder', async ({ list, user }) => {
    await list.runSwipeAction('Budget', 'Label');
    await list.sheet.getByRole('checkbox', { name: 'Receipts' }).tap();

    await expect(list.getRow('Budget')).toContainText('Receipts');
    await expect.poll(() => user.listSubjects('Receipts')).toEqual(['Budget']);
    expect(await user.listSubjects()).toContain('Budget');
  });

  test('New label creates the folder on the server', async ({ list, user }) => {
    await list.runSwipeAction('Budget', 'Label');
    await list.getButton('New label').tap();
    await list.sheet.getByLabel('Label name').fill('Größe & Co');
    await list.getButton('Create label').tap();

    await expect.poll(() => user.listMailboxPaths()).toContain('Größe & Co');
    await expect.poll(() => user.listSubjects('Größe & Co')).toEqual(['Budget']);
  });

  test('the label filter stays in position while it narrows the list', async ({ list }) => {
    await list.runSwipeAction('Budget', 'Label');
    const filterField = list.sheet.getByLabel('Filter labels');
    await filterField.tap();
    const expectedBox = await filterField.boundingBox();

    await filterField.fill('no such label');

    await expect(list.sheet.getByRole('checkbox')).toHaveCount(0);
    expect(await filterField.boundingBox()).toEqual(expectedBox);
  });

  test('dragging a sheet down dismisses it', async ({ list, touch }) => {
    await list.runSwipeAction('Budget', 'Label');

    await touch.swipe(list.sheet.getByRole('heading', { name: 'Label' }), { y: 180 });

    await expect(list.sheet).toBeHidden();
  });

  test('Delete moves to Trash', async ({ list, user }) => {
    await list.runSwipeAction('Budget', 'Delete');

    await expect.poll(() => user.listSubjects('Trash')).toEqual(['Budget']);
  });

  test('Delete in Trash expunges after a confirmation', async ({ list, user }) => {
    await user.addMessage({ subject: 'Old offer' }, 'Trash');
    await list.openFolder('Trash');

    await list.runSwipeAction('Old offer', 'Delete');
    await list.getButton('Delete forever').tap();

    await expect.poll(() => user.listSubjects('Trash')).toEqual([]);
  });

  test('Undo restores what Mark all as read changed', async ({ list, user }) => {
    await list.getButton('Mark all as read').tap();
    await expect.poll(() => user.listMessages()).toMatchObject([{ seen: true }, { seen: true }]);

    await list.getButton('Undo').tap();

    await expect.poll(() => user.listMessages()).toMatchObject([{ seen: false }, { seen: false }]);
  });
});

test.describe('an account without an Archive folder', { tag: '@unified' }, () => {
  test('archives into a folder that the user creates', async ({ list, createUser }) => {
    const user = await createUser({ mailboxes: ['Sent', 'Trash'] });
    await user.addMessages(SEEDS);
    await list.addAccounts({ Work: user });

    await list.runSwipeAction('Budget', 'Archive');
    await list.getButton('Create “Archive”').tap();

    await expect.poll(() => user.listMailboxPaths()).toContain('Archive');
    await expect.poll(() => user.listSubjects('Archive')).toEqual(['Budget']);
  });

  test('archives into a folder that the user picks', async ({ list, createUser }) => {
    const user = await createUser({ mailboxes: ['Sent', 'Trash', 'Done'] });
    await user.addMessages(SEEDS);
    await list.addAccounts({ Work: user });

    await list.runSwipeAction('Budget', 'Archive');
    await list.getButton('Done').tap();

    await expect.poll(() => user.listSubjects('Done')).toEqual(['Budget']);
  });
});

test.describe('across accounts', { tag: '@unified' }, () => {
  test('a selection is archived in each account', async ({ list, createUser }) => {
    const [work, home] = [await createUser(), await createUser({ minimal: true })];
    await work.addMessages(SEEDS);
    await home.addMessage({ subject: 'Dinner' });
    await list.addAccounts({ Work: work, Home: home });

    await list.selectRows('Budget', 'Dinner');
    await list.getButton('Archive').tap();

    await list.expectRowOrder(['Roadmap']);
    await expect.poll(() => work.listSubjects('Archive')).toEqual(['Budget']);
    await expect.poll(() => home.listSubjects('Archive')).toEqual(['Dinner']);
  });

  test('a message in two accounts is one row, and archived in both', async ({
    list,
    createUser,
  }) => {
    const [work, home] = [await createUser(), await createUser()];
    const seed = { subject: 'Dinner', messageId: '<dinner@sender.test>', date: new Date() };
    await work.addMessage(seed);
    await home.addMessage(seed);
    await list.addAccounts({ Work: work, Home: home });
    await expect(list.rows.getByTestId('account-dot')).toHaveCount(2);

    await list.runSwipeAction('Dinner', 'Archive');

    await expect.poll(() => work.listSubjects('Archive')).toEqual(['Dinner']);
    await expect.poll(() => home.listSubjects('Archive')).toEqual(['Dinner']);
  });

  test('Mark all as read leaves the accounts outside the scope alone', async ({
    list,
    createUser,
  }) => {
    const [work, home] = [await createUser(), await createUser()];
    await work.addMessage({ subject: 'Budget' });
    await home.addMessage({ subject: 'Dinner' });
    await list.addAccounts({ Work: work, Home: home });

    await list.getButton(/^Work, /).tap();
    await list.getButton('Mark all as read').tap();

    await expect.poll(() => work.listMessages()).toMatchObject([{ seen: true }]);
    expect(await home.listMessages()).toMatchObject([{ seen: false }]);
  });
});
