import { expect } from '../support/test';
import { SUBJECT, test } from './Conversation';

const FIRST = { from: 'Ann Lee <ann@sender.test>', text: 'First message' };
const SECOND = { from: 'Bob Diaz <bob@sender.test>', text: 'Second message' };
const THIRD = { from: 'Cleo Park <cleo@sender.test>', text: 'Third message' };
const LONG = { text: Array.from({ length: 60 }, (_, index) => `Line ${index}`).join('\n') };

test.describe('a thread of three', { tag: ['@acceptance-07', '@reading'] }, () => {
  test.beforeEach(({ conversation }) => conversation.openThread(FIRST, SECOND, THIRD));

  test('shows message 3 after two swipes up', async ({ conversation }) => {
    await conversation.swipe('up');
    await expect(conversation.body.getByText('Second message')).toBeVisible();
    await conversation.swipe('up');

    await expect(conversation.body.getByText('Third message')).toBeVisible();
  });

  test('lists three entries in the navigator', async ({ page, conversation }) => {
    await conversation.position.click();

    await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(3);
  });
});

test.describe('moving through a thread', { tag: '@reading' }, () => {
  test('opens at the first unread message', async ({ conversation }) => {
    await conversation.openThread({ ...FIRST, seen: true }, SECOND, THIRD);

    await expect(conversation.body.getByText('Second message')).toBeVisible();
  });

  test('goes back with a swipe down', async ({ conversation }) => {
    await conversation.openThread({ ...FIRST, seen: true }, SECOND);

    await conversation.swipe('down');

    await expect(conversation.body.getByText('First message')).toBeVisible();
  });

  test('plays a haptic on a swipe', async ({ app, conversation }) => {
    await conversation.openThread(FIRST, SECOND);

    await conversation.swipe('up');

    await expect.poll(() => app.listSystemCalls('playHaptic')).toContain('impact');
  });

  test('scrolls a long message instead of leaving it', async ({ page, conversation }) => {
    await conversation.openThread(LONG, SECOND);

    await conversation.swipe('up');

    await expect(page.getByRole('heading', { name: SUBJECT })).not.toBeInViewport();
    await expect(conversation.position).toHaveText('1 of 2');
  });

  test('leaves a long message with a swipe past its end', async ({ conversation }) => {
    await conversation.openThread(LONG, SECOND);
    await conversation.scrollToEnd();

    await conversation.swipe('up');

    await expect(conversation.position).toHaveText('2 of 2');
  });

  test('jumps to a message from the navigator', async ({ page, conversation }) => {
    await conversation.openThread(FIRST, SECOND, THIRD);

    await conversation.position.click();
    await page.getByRole('radio', { name: /^Cleo Park/ }).click();

    await expect(conversation.body.getByText('Third message')).toBeVisible();
  });
});

test.describe('acting on a thread', { tag: '@reading' }, () => {
  test.beforeEach(({ conversation }) => conversation.openThread(FIRST, SECOND));

  test('marks it read on the server', async ({ user }) => {
    const listSeenFlags = async () => (await user.listMessages()).map(({ seen }) => seen);

    await expect.poll(listSeenFlags).toEqual([true, true]);
  });

  test('archives it on the server', async ({ user, conversation }) => {
    await conversation.getButton('Archive').click();

    await expect.poll(() => user.listSubjects('Archive')).toHaveLength(2);
  });

  test('returns to the list after Delete, where Undo restores it', async ({ conversation }) => {
    await conversation.getButton('Delete').click();
    await expect(conversation.position).toBeHidden();

    await conversation.getButton('Undo').click();

    await expect(conversation.row).toBeVisible();
  });

  test('leaves it unread after Mark as unread', async ({ conversation }) => {
    await conversation.chooseMenuAction('Mark as unread');

    await expect(conversation.row).toHaveAccessibleName(/unread/i);
  });

  test('moves it to Spam', async ({ user, conversation }) => {
    await conversation.chooseMenuAction('Move to Spam');

    await expect.poll(() => user.listSubjects('Junk')).toHaveLength(2);
  });
});
