import { expect } from '../support/test';
import { DELIVERY_TIMEOUT, test, waitForMessage } from './Composer';

test.describe('outbox', { tag: '@compose' }, () => {
  test('Undo reopens the message unsent', async ({ app, user, recipient, composer }) => {
    await app.addAccount(user);
    await composer.write({ to: recipient.email, body: 'Too hasty' });
    await app.stopClock();
    await composer.send();

    await composer.getButton('Undo').tap();

    await expect(composer.getField('Message')).toHaveValue('Too hasty');
    expect(await app.queryDatabase('SELECT state FROM drafts')).toEqual([['EDITING']]);
  });

  test('a message written offline survives a restart and goes when the connection returns', async ({
    page,
    app,
    user,
    recipient,
    composer,
  }) => {
    await app.addAccount(user);
    await app.setOnline(false);
    await composer.write({ to: recipient.email, subject: 'From the train' });
    await composer.send();
    await app.launch();
    await expect(page.getByText('1 message waiting to send')).toBeVisible();

    await app.setOnline(true);

    expect((await waitForMessage(recipient)).subject).toBe('From the train');
  });

  test('a refused message stays in the Outbox with the reason', async ({
    page,
    app,
    user,
    composer,
  }) => {
    await app.addAccount(user);
    await composer.write({ to: 'nobody@braid.test' });

    await composer.sendNow();

    await expect(page.getByText('1 message didn’t send')).toBeVisible(DELIVERY_TIMEOUT);
    await composer.getButton('Outbox').tap();
    await expect(page.getByTestId('outbox-card')).toContainText('refused nobody@braid.test');
  });

  test('a refused message is sent once it is corrected', async ({
    page,
    app,
    user,
    recipient,
    composer,
  }) => {
    await app.addAccount(user);
    await composer.write({ to: 'nobody@braid.test' });
    await composer.sendNow();
    await expect(page.getByText('1 message didn’t send')).toBeVisible(DELIVERY_TIMEOUT);
    await composer.getButton('Outbox').tap();

    await composer.getButton('Edit').tap();
    await composer.getField('To').press('Backspace');
    await composer.getField('To').fill(recipient.email);
    await composer.sendNow();

    await waitForMessage(recipient);
    await expect(page.getByText('Nothing waiting')).toBeVisible();
  });

  test('names the one refused recipient of several', async ({
    page,
    app,
    user,
    recipient,
    composer,
  }) => {
    await app.addAccount(user);
    await composer.write({ to: `${recipient.email}, nobody@braid.test` });

    await composer.sendNow();

    await waitForMessage(recipient);
    await composer.getButton('Outbox').tap();
    await expect(page.getByTestId('outbox-card')).toContainText('except nobody@braid.test');
  });

  test('a lost response does not deliver twice', async ({
    page,
    app,
    user,
    recipient,
    composer,
  }) => {
    await app.addAccount(user);
    let requestCount = 0;
    await page.route('**/mail/send', async (route) => {
      requestCount += 1;
      const response = await route.fetch();
      await (requestCount === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
    });
    await composer.write({ to: recipient.email, subject: 'Once' });

    await composer.sendNow();

    await expect.poll(() => app.countRows('drafts'), DELIVERY_TIMEOUT).toBe(0);
    expect(requestCount).toBe(2);
    expect(await recipient.listSubjects()).toEqual(['Once']);
    expect(await user.listSubjects('Sent')).toEqual(['Once']);
  });

  test('Sent has one copy when the provider saves its own', async ({
    app,
    gateway,
    composer,
    list,
  }) => {
    const user = await gateway.createFixtureUser('labels');
    await app.addAccount(user);
    await composer.write({ to: 'maya@harbor.test', subject: 'Saved by the provider' });

    await composer.sendNow();

    await expect.poll(() => app.countRows('drafts'), DELIVERY_TIMEOUT).toBe(0);
    await app.syncAccounts();
    await list.openFolder('Sent');
    await expect(list.rows).toHaveCount(1);
    expect(await app.countRows('messages')).toBe(1);
  });

  test('a POP account keeps its Sent copy on the phone', async ({
    app,
    user,
    recipient,
    composer,
    list,
  }) => {
    await app.addAccount(user, { protocol: 'POP' });
    await composer.write({ to: recipient.email, subject: 'By POP', body: 'Kept here' });
    await composer.sendNow();
    await waitForMessage(recipient);

    await list.openFolder('Sent');
    await list.getRow('By POP').tap();

    await expect(app.getMessageBody().getByText('Kept here')).toBeVisible();
  });
});
