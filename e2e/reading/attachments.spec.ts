import { expect } from '../support/test';
import { ATTACHED_MESSAGE } from './attachedMessage';
import { test } from './Conversation';
import { PNG_CONTENT } from './images';

const ATTACHMENTS = [
  { filename: 'Beach.png', content: PNG_CONTENT },
  { filename: 'Tickets.pdf', content: '%PDF-1.4' },
  { filename: '../Costs.csv', content: 'a,b' },
];

test.describe('attachments', { tag: '@reading' }, () => {
  test.beforeEach(({ conversation }) => conversation.openThread({ attachments: ATTACHMENTS }));

  test('are listed without being downloaded', async ({ app, conversation }) => {
    await expect(conversation.getButton('Beach.png, Image, 1 KB')).toBeVisible();

    expect(await app.listFilePaths()).toEqual([]);
  });

  test('an image opens in the viewer and zooms', async ({ page, conversation }) => {
    await conversation.getButton(/^Beach\.png/).click();
    const image = page.getByTestId('zoomable-image');

    await image.dblclick({ delay: 30 });

    await expect(image).toHaveCSS('transform', /^matrix\(2\.5,/);
  });

  test('a PDF opens in the preview', async ({ page, conversation }) => {
    await conversation.getButton(/^Tickets\.pdf/).click();

    await expect(page.getByTitle('Document')).toBeVisible();
  });

  test('any other file opens the share sheet', async ({ app, conversation }) => {
    await conversation.getButton(/Costs\.csv/).click();

    await expect.poll(() => app.listSystemCalls('shareFile')).toEqual(['text/csv']);
  });

  test('a file name cannot leave its directory', async ({ app, conversation }) => {
    await conversation.getButton(/Costs\.csv/).click();

    await expect
      .poll(() => app.listFilePaths())
      .toEqual([expect.stringMatching(/\/attachments\/[\w-]+\/_Costs\.csv$/)]);
  });

  test('a download can be cancelled', async ({ page, conversation }) => {
    await page.route('**/mail/attachment?*', () => {});
    await conversation.getButton(/^Beach\.png/).click();

    await conversation.getButton('Cancel download of Beach.png').click();

    await expect(conversation.getButton(/^Beach\.png/)).toBeVisible();
  });
});

test(
  'a POP attachment stays readable after the server drops its message',
  { tag: ['@reading', '@accounts'] },
  async ({ page, app, user, conversation }) => {
    await conversation.deliverThread([{ attachments: ATTACHMENTS }]);
    await app.addAccount(user, { protocol: 'POP' });
    await expect.poll(() => app.listFilePaths()).toHaveLength(ATTACHMENTS.length);
    await user.withImap(async (client) => {
      await client.mailboxOpen('INBOX');
      await client.messageDelete('1:*');
    });
    await app.syncAccounts();

    await conversation.row.click();
    await conversation.getButton(/^Beach\.png/).click();

    await expect(page.getByTestId('zoomable-image')).toBeVisible();
  },
);

test('an attached message opens', { tag: '@reading' }, async ({ page, conversation }) => {
  await conversation.openThread({ attachments: [ATTACHED_MESSAGE] });

  await conversation.getButton(/^Booking\.eml/).click();

  const attachedBody = page.getByTitle('Message body').last().contentFrame();
  await expect(attachedBody.getByText('Ring the blue door')).toBeVisible();
});
