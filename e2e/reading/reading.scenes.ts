import type { Page } from '@playwright/test';

import { scene } from '../support/scenes';
import { ATTACHED_MESSAGE } from './attachedMessage';

async function openThread(page: Page, subject: string): Promise<void> {
  await page.getByTestId('thread-row').filter({ hasText: subject }).first().click();
  await page.getByRole('button', { name: /^Message \d+ of/ }).waitFor();
  await page.getByRole('progressbar', { name: 'Loading message' }).waitFor({ state: 'hidden' });
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
}

scene.beforeEach(({ app }) => app.updateContacts({ permission: 'granted' }));

scene('conversation', async ({ page, demo: _demo, capture }) => {
  await openThread(page, 'Launch plan for Thursday');
  await capture('conversation');

  await pressButton(page, /^Message \d+ of/);
  await capture('conversation-navigator');
  await page.getByRole('radio', { name: /^Maya/ }).click();

  await pressButton(page, /^Details/);
  await page.getByRole('switch', { name: 'Reply all' }).click();
  await capture('conversation-details');

  await pressButton(page, /^Timeline\.png/);
  await page.getByTestId('zoomable-image').waitFor();
  await capture('attachment-viewer');
  await pressButton(page, 'Close');

  await pressButton(page, 'More actions');
  await capture('conversation-menu');
});

scene('message kinds', async ({ page, app, demo: _demo, capture }) => {
  await openThread(page, 'Check in for Lisbon');
  await capture('conversation-newsletter');
  await pressButton(page, 'Back');

  await openThread(page, 'Urgent: confirm your account');
  await capture('conversation-forged');
  await pressButton(page, 'Back');

  await app.setOnline(false);
  await openThread(page, 'Dinner on Saturday?');
  await capture('conversation-offline');
});

scene('attached message', async ({ page, app, user, capture }) => {
  await user.addMessage({ subject: 'Fwd: Booking', attachments: [ATTACHED_MESSAGE] });
  await app.addAccount(user);
  await openThread(page, 'Fwd: Booking');

  await pressButton(page, /^Booking\.eml/);
  await page.getByTitle('Message body').nth(1).contentFrame().getByText('Check-in').waitFor();
  await capture('attached-message');
});
