import { getDateMinutesAgo } from '../support/messages';
import { expect } from '../support/test';
import { test } from './MailList';

test.beforeEach(async ({ list, createUser }) => {
  const [work, home] = [await createUser(), await createUser()];
  await work.addMessages([
    { subject: 'Budget', date: getDateMinutesAgo(30), seen: true, flagged: true },
    { subject: 'Roadmap', date: getDateMinutesAgo(10) },
  ]);
  await work.withImap((client) => client.mailboxCreate(['Projects', 'Übersee']));
  await work.addMessage(
    { subject: 'Estimate', to: 'Maya Lindqvist <maya@harbor.test>', seen: true },
    'Sent',
  );
  await home.addMessage({ subject: 'Dinner', date: getDateMinutesAgo(20), seen: true });
  await list.addAccounts({ Work: work, Home: home });
});

test.describe('the top bar', { tag: '@unified' }, () => {
  test('shows Unread after a tap', async ({ list }) => {
    await list.title.tap();

    await list.expectRowOrder(['Roadmap']);
  });

  test('shows Unread after a swipe left', async ({ list, touch }) => {
    await touch.swipe(list.title, { x: -100 });

    await expect(list.title).toHaveAccessibleName(/^Unread/);
  });

  test('shows Starred after a swipe right', async ({ list, touch }) => {
    await touch.swipe(list.title, { x: 100 });

    await list.expectRowOrder(['Budget']);
  });

  test('remembers its view after a restart', async ({ list, app, page }) => {
    await page.getByRole('tab', { name: 'Starred' }).tap();
    await list.expectRowOrder(['Budget']);

    await app.launch();

    await expect(list.title).toHaveAccessibleName(/^Starred/);
  });

  test('keeps a thread that was opened from Unread', async ({ list, page }) => {
    await page.getByRole('tab', { name: 'Unread' }).tap();

    await list.getRow('Roadmap').tap();
    await expect(page.getByTitle('Message body')).toBeVisible();
    await list.getButton('Back').tap();

    await expect(list.getRow('Roadmap')).toHaveAccessibleName(/^Alex Chen/);
  });
});

test('an account chip narrows the list', { tag: '@unified' }, async ({ list }) => {
  await list.getButton('Home, 0 unread').tap();

  await list.expectRowOrder(['Dinner']);
});

test.describe('the panes', { tag: '@unified' }, () => {
  test('a swipe from the edge reveals Folders', async ({ list, touch }) => {
    await touch.swipeFromLeftEdge();

    await expect(list.getButton('Sent')).toBeVisible();
  });

  test('a swipe from the edge of a row leaves the row closed', async ({ list, touch, page }) => {
    const box = await list.getRow('Roadmap').boundingBox();

    await touch.swipe({ x: 6, y: (box?.y ?? 0) + 40 }, { x: 260 });

    await expect(list.getButton('Sent')).toBeVisible();
    await expect(page.getByLabel('Label', { exact: true })).toHaveCount(0);
  });

  test('the list tracks the finger', async ({ list, touch }) => {
    await touch.swipeFromLeftEdge(120, { hold: true });

    const box = await list.getRow('Roadmap').boundingBox();
    expect(box?.x).toBeGreaterThan(90);
    expect(box?.x).toBeLessThan(125);
  });

  test('a second swipe, from anywhere, reveals Accounts', async ({ list, touch }) => {
    await touch.swipeFromLeftEdge();
    await expect(list.getButton('Sent')).toBeVisible();

    await touch.swipe({ x: 100, y: 650 }, { x: 240 });

    await expect(list.getButton('Settings')).toBeVisible();
  });

  test('a swipe left returns to the list', async ({ list, touch }) => {
    await list.getButton('Folders').tap();
    await expect(list.getButton('Sent')).toBeVisible();

    await touch.swipe({ x: 290, y: 650 }, { x: -240 });

    await expect(list.getButton('Compose')).toBeVisible();
  });

  test('Sent shows recipients', async ({ list }) => {
    await list.openFolder('Sent');

    await expect(list.getRow('Estimate')).toContainText('To: Maya Lindqvist');
  });

  test('Folders lists a nested folder by its decoded name', async ({ list }) => {
    await list.getButton(/^Work, /).tap();

    await list.openFolder('Übersee');

    await expect(list.title).toHaveAccessibleName(/^Übersee, Work/);
  });
});

test.describe('with Reduce Motion', { tag: '@unified' }, () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the list fades in place of following the finger', async ({ list, touch }) => {
    await touch.swipeFromLeftEdge(120, { hold: true });

    expect((await list.getRow('Roadmap').boundingBox())?.x).toBe(0);
  });

  test('a folder can be opened', async ({ list }) => {
    await list.openFolder('Sent');

    await expect(list.getRow('Estimate')).toBeInViewport({ ratio: 1 });
  });
});
