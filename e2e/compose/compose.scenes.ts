import { MailList } from '../inbox/MailList';
import { expect, scene as base } from '../support/scenes';
import { Composer, DELIVERY_TIMEOUT } from './Composer';

const scene = base.extend<{ list: MailList; composer: Composer }>({
  list: ({ page, app, touch, demo: _demo }, provide) => provide(new MailList(page, app, touch)),
  async composer({ page, app, list }, provide) {
    await list.getButton('Use contact photos').tap();
    await provide(new Composer(page, app, list));
  },
});

scene('reply and forward', async ({ page, app, composer, capture }) => {
  await composer.openFromThread('Launch plan for Thursday', 'Reply');
  await page.getByRole('switch', { name: 'Reply all' }).tap();
  await composer
    .getField('Message')
    .fill('Slide 6 looks good. Here are two photos of the venue for the last page.');
  await composer.attachPhotos([
    await composer.createPhoto('Hall.jpg', { colors: ['#FDC98F', '#F2705B', '#5F3A82'] }),
    await composer.createPhoto('Garden.jpg', { colors: ['#9BD4FA', '#4A9BD8', '#1F6B5B'] }),
  ]);
  await capture('compose-reply');
  await composer.getButton('Close').tap();
  await capture('compose-close');
  await composer.getButton('Discard draft').tap();
  await expect(composer.getField('To')).toBeHidden();

  const [[messageId] = []] = await app.queryDatabase(
    "SELECT message_id FROM attachments WHERE filename = 'Launch deck.pdf'",
  );
  await app.navigate(`/compose?mode=forward&messageId=${messageId}`);
  await expect(page.getByTestId('attachment-chip')).toHaveCount(2);
  await capture('compose-forward');
});

scene('partial quote', async ({ page, app, demo: _demo, capture }) => {
  await page.route('**/mail/message?*', (route) => route.abort());
  const [[messageId] = []] = await app.queryDatabase(
    'SELECT id FROM messages WHERE id NOT IN (SELECT message_id FROM message_bodies)',
  );
  await app.navigate(`/compose?mode=reply&messageId=${messageId}`);
  await page.getByText('Only the start of the original is quoted').waitFor();
  await capture('compose-partial-quote');
});

scene('new message', async ({ composer, list, capture }) => {
  await composer.open();
  await capture('compose-new');
  await composer.getField('To').fill('m');
  await capture('compose-suggestions');
  await composer
    .getField('To')
    .fill('Inês Carvalho <ines@carvalho.test>, leo@marchetti, priya@harbor.test');
  await composer.getButton('Show Cc and Bcc').tap();
  await composer.attachPhotos([await composer.createPhoto('Scan.png', { noiseSize: 2000 })]);
  await composer.getButton('Send').tap();
  await capture('compose-errors');
  await composer.getButton(/^From /).tap();
  await capture('compose-from');
  await list.sheet.getByRole('radio', { name: 'sam@foldstudio.test' }).tap();
  await composer.close('Save draft');
  await list.openFolder('Drafts');
  await capture('compose-drafts');
});

scene('outbox', async ({ page, app, composer, capture }) => {
  const errors = [
    {
      code: 'recipients_refused',
      message: '550 5.1.1 User unknown',
      host: 'smtp.harbor.test',
      refusedRecipients: ['jonas@harbour.test'],
    },
    { code: 'send_outcome_unknown', message: 'No reply to DATA' },
  ];
  await page.route('**/mail/send', (route) =>
    route.fulfill({
      status: 424,
      json: errors.shift(),
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await composer.write({
    to: 'Jonas Weber <jonas@harbour.test>',
    subject: 'Budget',
    body: 'The new numbers look right to me.',
  });
  await composer.sendNow();
  await composer.write({
    to: 'Maya Lindqvist <maya@harbor.test>',
    subject: 'Venue',
    body: 'Booked for Thursday at two.',
  });
  await composer.sendNow();
  await expect(page.getByText(/^2 messages/)).toBeVisible(DELIVERY_TIMEOUT);
  await app.setOnline(false);
  await composer.write({
    to: 'Inês Carvalho <ines@carvalho.test>',
    subject: 'Saturday',
    body: 'Eight is perfect.',
  });
  await composer.send();
  await capture('compose-undo');
  await composer.getButton('Outbox').tap();
  await expect(page.getByRole('status')).toBeHidden(DELIVERY_TIMEOUT);
  await capture('outbox');
});

scene('empty states', async ({ app, composer, capture }) => {
  await app.navigate('/outbox');
  await capture('outbox-empty');
  await composer.getButton('Back').tap();
  await app.navigate('/compose?draftId=deleted');
  await capture('compose-missing');
});

scene('aliases', async ({ app, composer, capture }) => {
  const [[accountId] = []] = await app.queryDatabase(
    "SELECT id FROM accounts WHERE short_name = 'Work'",
  );
  await composer.addAlias(String(accountId), 'Harbor Press', 'press@harbor.test');
  await capture('aliases');
  await composer.getButton(/^Harbor Press/).tap();
  await capture('aliases-edit');
});
