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
  await list.getButton('Not now').tap();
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
  await list.getButton('Not now').tap();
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
