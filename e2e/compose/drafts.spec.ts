import { expect } from '../support/test';
import { DELIVERY_TIMEOUT, test, waitForMessage } from './Composer';

test.describe('drafts', { tag: '@compose' }, () => {
  test('a draft is whole after the app is killed with the photo picker open', async ({
    page,
    app,
    user,
    composer,
    list,
  }) => {
    await app.addAccount(user);
    await composer.write({ to: 'maya@a.test', subject: 'Venue', body: 'First line' });
    await composer.attachPhotos([await composer.createPhoto('Venue.jpg')]);
    await composer.getField('Message').fill('Last words');
    const fileChooser = page.waitForEvent('filechooser');
    await composer.getButton('Attach photos').tap();
    await fileChooser;

    await app.launch();

    await list.openFolder('Drafts');
    await composer.getButton('Draft. To: maya@a.test. Venue').tap();
    await expect(composer.getField('Message')).toHaveValue('Last words');
    await expect(page.getByTestId('attachment-chip').locator('img')).toHaveJSProperty(
      'naturalWidth',
      900,
    );
  });

  test('saving a draft again replaces its copy on the server', async ({
    app,
    user,
    composer,
    list,
  }) => {
    await app.addAccount(user);
    await composer.write({ to: 'maya@a.test', subject: 'First' });
    await composer.close('Save draft');
    await list.openFolder('Drafts');

    await list.getRow('First').tap();
    await composer.getField('Subject').fill('Second');
    await composer.close('Save draft');

    await expect.poll(() => user.listSubjects('Drafts'), DELIVERY_TIMEOUT).toEqual(['Second']);
    await expect(list.rows).toHaveText([/Second/]);
  });

  test("another client's draft is sent with its attachment and leaves Drafts", async ({
    page,
    app,
    user,
    recipient,
    composer,
    list,
  }) => {
    const attachments = [{ filename: 'Notes.txt', content: 'Agenda' }];
    await user.addMessage(
      {
        from: user.email,
        to: recipient.email,
        subject: 'Notes',
        text: 'Started on my laptop',
        attachments,
      },
      'Drafts',
    );
    await app.addAccount(user);
    await list.openFolder('Drafts');
    await list.getRow('Notes').tap();
    await expect(composer.getField('Message')).toHaveValue('Started on my laptop');
    await expect(page.getByText(/^Downloading/)).toBeHidden();

    await composer.sendNow();

    expect((await waitForMessage(recipient)).attachments).toMatchObject([
      { filename: 'Notes.txt' },
    ]);
    await expect.poll(() => user.listSubjects('Drafts'), DELIVERY_TIMEOUT).toEqual([]);
  });

  test('discarding a saved draft removes it from the server', async ({
    app,
    user,
    composer,
    list,
  }) => {
    await app.addAccount(user);
    await composer.write({ to: 'maya@a.test', subject: 'Mistake' });
    await composer.close('Save draft');
    await list.openFolder('Drafts');
    await list.getRow('Mistake').tap();
    await composer.getField('Message').fill('');

    await composer.close('Discard draft');

    await expect.poll(() => user.listSubjects('Drafts'), DELIVERY_TIMEOUT).toEqual([]);
  });
});
