import { formatFileSize } from '@/lib/formatFileSize';

import { expect } from '../support/test';
import { DELIVERY_TIMEOUT, test, waitForMessage } from './Composer';

test(
  'sends from an alias',
  { tag: ['@acceptance-08', '@compose'] },
  async ({ page, app, user, recipient, composer }) => {
    await composer.addAlias(await app.addAccount(user), 'Sam at the Studio', 'studio@braid.test');
    await composer.getButton('Back').tap();
    await composer.write({ to: recipient.email });

    await composer.getButton(/^From /).tap();
    await expect(page.getByRole('radio')).toContainText([user.email, 'studio@braid.test']);
    await page.getByRole('radio', { name: 'studio@braid.test' }).tap();
    await composer.send();

    const message = await waitForMessage(recipient);
    expect(message.from).toEqual({ name: 'Sam at the Studio', address: 'studio@braid.test' });
  },
);

test(
  'delivers two attached photos',
  { tag: ['@acceptance-09', '@compose'] },
  async ({ page, app, user, recipient, composer }) => {
    await app.addAccount(user);
    await composer.write({ to: recipient.email });

    await composer.attachPhotos([
      await composer.createPhoto('Venue.jpeg'),
      await composer.createPhoto('Plan für Mai.png'),
    ]);
    await expect(page.getByTestId('attachment-chip')).toHaveText([/\d+ [KM]B/, /\d+ [KM]B/]);
    const displayedSizes = await page.getByTestId('attachment-chip').allInnerTexts();
    await composer.send();

    const { attachments } = await waitForMessage(recipient);
    const [jpeg, png] = attachments.map(({ content }) => Buffer.from(content as ArrayBuffer));
    expect(attachments).toMatchObject([
      { filename: 'Venue.jpg', mimeType: 'image/jpeg' },
      { filename: 'Plan für Mai.png', mimeType: 'image/png' },
    ]);
    expect([jpeg, png].map((file) => formatFileSize(file?.length ?? 0))).toEqual(displayedSizes);
    expect(jpeg?.toString('hex')).toMatch(/^ffd8.*ffd9$/);
    expect(png?.toString('hex')).toMatch(/^89504e47.*49454e44ae426082$/);
  },
);

test(
  'Send & Archive stores the reply in Sent and archives the thread',
  { tag: ['@acceptance-10', '@compose'] },
  async ({ app, user, recipient, composer, list }) => {
    await user.addMessage({ from: recipient.email, subject: 'Lunch' });
    await app.addAccount(user);
    await composer.openFromThread('Lunch', 'Reply');
    await composer.getField('Message').fill('Noon works.');

    await composer.send('Send & Archive');

    expect((await waitForMessage(user, 'Sent')).text).toContain('Noon works.');
    await expect.poll(() => user.listSubjects('Archive'), DELIVERY_TIMEOUT).toEqual(['Lunch']);
    expect(await user.listSubjects('INBOX')).toEqual([]);
    await expect(list.title).toBeVisible();
    await expect(list.rows).toHaveCount(0);
    await list.openFolder('Sent');
    await expect(list.getRow('Noon works.')).toBeVisible();
  },
);
