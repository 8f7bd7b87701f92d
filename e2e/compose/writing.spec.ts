import { expect } from '../support/test';
import { DELIVERY_TIMEOUT, test, waitForMessage } from './Composer';

test.describe('writing', { tag: '@compose' }, () => {
  test("a reply arrives in the sender's mailbox, threaded and quoting the original", async ({
    app,
    user,
    recipient,
    composer,
  }) => {
    const messageId = await user.addMessage({
      from: recipient.email,
      subject: 'Lunch',
      text: 'Noon?',
    });
    await app.addAccount(user, { signature: 'Sam' });
    await composer.openFromThread('Lunch', 'Reply');
    await composer.getField('Message').fill('Yes.');

    await composer.sendNow();

    const reply = await waitForMessage(recipient);
    expect(reply).toMatchObject({
      subject: 'Re: Lunch',
      inReplyTo: messageId,
      references: messageId,
    });
    expect(reply.text).toMatch(/^Yes\.\n\nSam\n\nOn .* wrote:\n> Noon\?\n$/);
  });

  test('a reply from All inboxes leaves from the account and alias that received it', async ({
    app,
    user,
    createUser,
    composer,
  }) => {
    await user.addMessage({ to: 'studio@braid.test', subject: 'Commission' });
    await app.addAccount(await createUser(), { shortName: 'Personal' });
    await composer.addAlias(
      await app.addAccount(user, { shortName: 'Work' }),
      'Sam',
      'studio@braid.test',
    );
    await composer.getButton('Back').tap();

    await composer.openFromThread('Commission', 'Reply');

    await expect(composer.getButton('From studio@braid.test, Work')).toBeVisible();
  });

  test("a forward carries the original's formatting, inline image and attachment", async ({
    app,
    user,
    recipient,
    composer,
    page,
  }) => {
    const logo = await composer.createPhoto('logo.png', { noiseSize: 16 });
    await user.addMessage({
      subject: 'Invoice',
      html: '<p><b>Total</b> <img src="cid:logo"></p>',
      attachments: [
        { filename: 'logo.png', content: logo.buffer, cid: 'logo' },
        { filename: 'Invoice.pdf', content: '%PDF-1.7 invoice' },
      ],
    });
    await app.addAccount(user);
    await composer.openFromThread('Invoice', 'Forward');
    await composer.getField('To').fill(recipient.email);
    await expect(page.getByText(/^Downloading/)).toBeHidden();

    await composer.sendNow();

    const { html, attachments } = await waitForMessage(recipient);
    expect(html).toMatch(/<b>Total<\/b> <img src="cid:/);
    expect(attachments.map(({ content }) => Buffer.from(content as ArrayBuffer))).toEqual([
      logo.buffer,
      Buffer.from('%PDF-1.7 invoice'),
    ]);
  });

  test('a Bcc recipient gets the message and is not named in it', async ({
    app,
    user,
    recipient,
    createUser,
    composer,
  }) => {
    const hiddenRecipient = await createUser();
    await app.addAccount(user);
    await composer.write({ to: recipient.email });
    await composer.getButton('Show Cc and Bcc').tap();
    await composer.getField('Bcc').fill(hiddenRecipient.email);

    await composer.sendNow();

    await waitForMessage(hiddenRecipient);
    expect((await waitForMessage(recipient)).raw.toString()).not.toContain(hiddenRecipient.email);
  });

  test('non-ASCII names and text arrive intact', async ({ app, user, recipient, composer }) => {
    await app.addAccount(user, { displayName: 'Søren Ærø' });
    await composer.write({
      to: `Müller, Jörg <${recipient.email}>`,
      subject: 'Grüße 🎉',
      body: 'こんにちは',
    });

    await composer.sendNow();

    expect(await waitForMessage(recipient)).toMatchObject({
      from: { name: 'Søren Ærø' },
      to: [{ name: 'Müller, Jörg', address: recipient.email }],
      subject: 'Grüße 🎉',
      text: 'こんにちは\n',
    });
  });

  test('suggests a contact from the first sync', async ({ page, app, user, composer }) => {
    await user.addMessage({ from: 'Inês Carvalho <ic@sender.test>' });
    await app.addAccount(user);
    await composer.open();

    await composer.getField('To').pressSequentially('ines');
    await page.getByTestId('contact-suggestion').tap();

    await expect(composer.getChips('to')).toHaveAccessibleName('Inês Carvalho <ic@sender.test>');
  });

  test('a mailto: link fills the form', async ({ app, user, composer }) => {
    await app.addAccount(user);

    await app.navigate(
      `/compose?mailto=${encodeURIComponent('mailto:a+b@a.test?subject=Q%26A&body=One%0ATwo')}`,
    );

    await expect(composer.getChips('to')).toHaveText(/a\+b@a\.test/);
    await expect(composer.getField('Subject')).toHaveValue('Q&A');
    await expect(composer.getField('Message')).toHaveValue('One\nTwo');
  });

  test("a photo's location data is not delivered", async ({ app, user, recipient, composer }) => {
    const photo = await composer.createPhoto('Home.jpg');
    const exifSegment = Buffer.from('\xff\xe1\x00\x13Exif\0\0GPSLatitude', 'latin1');
    const buffer = Buffer.concat([
      photo.buffer.subarray(0, 2),
      exifSegment,
      photo.buffer.subarray(2),
    ]);
    await app.addAccount(user);
    await composer.write({ to: recipient.email });
    await composer.attachPhotos([{ ...photo, buffer }]);

    await composer.sendNow();

    const [attachment] = (await waitForMessage(recipient)).attachments;
    expect(Buffer.from(attachment?.content as ArrayBuffer).includes('GPSLatitude')).toBe(false);
  });

  test('smaller copies clear the size warning', async ({ page, app, user, composer }) => {
    await app.addAccount(user);
    await composer.open();
    await composer.attachPhotos([await composer.createPhoto('Scan.png', { noiseSize: 2000 })]);
    await expect(page.getByText(/may be too large/)).toBeVisible();

    await composer.getButton('Make smaller').tap();

    await expect(page.getByRole('img', { name: /^Scan\.jpg/ })).toBeVisible(DELIVERY_TIMEOUT);
    await expect(page.getByText(/may be too large/)).toBeHidden();
  });
});
