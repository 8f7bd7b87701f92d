import type { Locator, Page } from '@playwright/test';

import type { MessageSeed } from '../support/messages';

export const MAYA = 'Maya Lindqvist <maya@harbor.test>';
export const FERNBANK = 'Fernbank <hello@fernbank.test>';

/** A message with the DMARC result that the test mail server would add. */
export function buildCheckedMessage(
  from: string,
  subject: string,
  dmarc: 'pass' | 'fail',
  authservId = 'mx.braid.test',
): MessageSeed {
  const domain = from.slice(from.indexOf('@') + 1, -1);
  const result = `${authservId}; dmarc=${dmarc} header.from=${domain}`;
  return { from, subject, headers: { 'Authentication-Results': result } };
}

export function getRow(page: Page, subject: string): Locator {
  return page.getByTestId('thread-row').filter({ hasText: subject, visible: true });
}

export async function openSenderCard(page: Page, subject: string, name: string): Promise<Locator> {
  await getRow(page, subject).click();
  await page.getByRole('button', { name: `About ${name}` }).click();
  return page.getByRole('dialog', { name });
}

/** Answers the photo picker that `button` opens with a screenshot, which needs no fixture file. */
export async function pickPhoto(page: Page, button: Locator): Promise<void> {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
