import type { Route } from '@playwright/test';

import { getDateMinutesAgo } from '../support/messages';
import { scene as base } from '../support/scenes';
import { MailList } from './MailList';

const scene = base.extend<{ list: MailList }>({
  list: ({ page, app, touch }, provide) => provide(new MailList(page, app, touch)),
});

const FIRST_SUBJECT = 'Launch plan for Thursday';
const SECOND_SUBJECT = 'Check in for Lisbon';

scene('mail list', async ({ page, list, touch, demo: _demo, capture }) => {
  await page.getByTestId('avatar-logo').first().waitFor();
  await capture('inbox-first-run');
  await list.getButton('Use contact photos').tap();
  await page.getByTestId('avatar-contactPhoto').first().waitFor();
  await capture('inbox');

  await touch.swipe(list.getRow(SECOND_SUBJECT), { x: -130 });
  await capture('inbox-swipe-left');
  await touch.swipe(list.getRow(FIRST_SUBJECT), { x: 130 });
  await capture('inbox-swipe-right');
  await list.getButton('Label').tap();
  await capture('inbox-label-sheet');
  await list.getButton('New label').tap();
  await capture('inbox-new-label');
  await touch.tap({ x: 160, y: 60 });

  await list.selectRows(FIRST_SUBJECT, SECOND_SUBJECT);
  await capture('inbox-selection');
  await list.getButton('Archive').tap();
  await capture('inbox-undo');
});

scene('panes', async ({ list, demo: _demo, capture }) => {
  await list.getButton('Use contact photos').tap();
  await list.getButton('Folders').tap();
  await capture('folders-unified');
  await list.getButton('Accounts').tap();
  await capture('accounts');
  await list.getButton(/^Work, /).tap();
  await list.getButton('Folders').tap();
  await capture('folders');
  await list.getButton('Sent').tap();
  await capture('sent');
});

scene('mail list states', async ({ app, page, list, gateway, demo, capture }) => {
  await list.getButton('Use contact photos').tap();
  await list.scrollTo(500);
  await gateway.deliverDemoMail();
  await app.syncAccounts();
  await capture('inbox-new-mail');
  await list.scrollTo(0);

  await app.setOnline(false);
  await capture('inbox-offline');
  await app.setOnline(true);

  await page.getByRole('tab', { name: 'Unread' }).tap();
  await list.getButton('Mark all as read').tap();
  await page.getByText('No messages').waitFor();
  await capture('inbox-zero');

  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await demo.studio.changePassword('changed elsewhere');
  await app.syncAccounts();
  await capture('inbox-account-failing');
});

scene('unusual mail', async ({ app, page, list, createUser, capture }) => {
  const user = await createUser({ mailboxes: ['Sent', 'Trash', 'Done'] });
  await user.addMessages([
    {
      from: 'ليلى حداد <layla@sender.test>',
      subject: 'موعد الاجتماع القادم',
      text: 'هل يناسبك الخميس؟',
    },
    { from: 'noreply@a-very-long-subdomain.notifications.sender.test', subject: '', text: '' },
    {
      from: 'Maximiliane Featherstonehaugh-Cholmondeley <max@sender.test>',
      subject: 'Minutes of the extraordinary general meeting of the allotment society',
      flagged: true,
    },
  ]);
  await list.addAccounts({ 'Allotment society': user });
  await list.getButton('Not now').tap();
  await capture('inbox-one-account');

  await list.runSwipeAction('Minutes', 'Archive');
  await capture('inbox-no-archive-folder');
  await list.getButton('Cancel').tap();

  await app.navigate('/settings');
  await page.getByRole('switch', { name: 'Show avatars' }).tap();
  await list.getButton('Back').tap();
  await capture('inbox-no-avatars');
  await list.getButton('Select').tap();
  await list.getRow('Minutes').tap();
  await capture('inbox-no-avatars-selection');
});

scene('first sync', async ({ app, page, list, user, capture }) => {
  await user.addMessages(
    Array.from({ length: 120 }, (_, index) => ({
      subject: `Report ${120 - index}`,
      date: getDateMinutesAgo(120 - index),
    })),
  );
  const heldRoutes: Route[] = [];
  await page.route('**/mail/sync', (route) => void heldRoutes.push(route));
  const addition = app.addAccount(user, { shortName: 'Work' });
  await page.getByRole('progressbar', { name: 'Loading messages' }).waitFor();
  await capture('inbox-loading', { isLoading: true });

  await heldRoutes.shift()?.continue();
  await list.rows.first().waitFor();
  await capture('inbox-first-sync');

  await page.unrouteAll();
  await addition;
});

scene('error screen', async ({ app, page, allowedConsoleErrors, capture }) => {
  allowedConsoleErrors.push(/Failed query/);
  await app.queryDatabase('ALTER TABLE accounts RENAME TO unreadable_accounts');
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
  await capture('error');
});
