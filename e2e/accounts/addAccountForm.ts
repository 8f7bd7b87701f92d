import type { Page } from '@playwright/test';

import type { MailUser } from '../support/MailUser';

type FormOverrides = Partial<ReturnType<MailUser['buildAccountSeed']>>;

export async function openAddAccountForm(page: Page, kindName: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Add account' }).click();
  await page.getByRole('button', { name: kindName }).click();
}

export async function fillIdentity(page: Page, email: string): Promise<void> {
  await page.getByLabel('Your name').fill('Sam Rivera');
  await page.getByLabel('Email').fill(email);
}

/** Fills in "Other IMAP" or "Other POP" with the user's settings and submits it. */
export async function submitCustomAccount(
  page: Page,
  user: MailUser,
  overrides: FormOverrides = {},
): Promise<void> {
  const seed = { ...user.buildAccountSeed(overrides.protocol), ...overrides };
  await openAddAccountForm(page, new RegExp(`^Other ${seed.protocol}`));
  await fillIdentity(page, seed.email);
  await page.getByLabel('Password', { exact: true }).fill(seed.password);
  await page.getByLabel('Incoming server').fill(seed.incomingHost);
  await page.getByLabel('Incoming port').fill(String(seed.incomingPort));
  await page.getByLabel('Outgoing server').fill(seed.outgoingHost);
  await page.getByLabel('Outgoing port').fill(String(seed.outgoingPort));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Presses `buttonName`, and then `answer` on the local authorization server's page. */
export async function answerOAuthPrompt(
  page: Page,
  buttonName: string | RegExp,
  answer: 'Allow' | 'Deny' = 'Allow',
): Promise<void> {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  await (await popupPromise).getByRole('button', { name: answer }).click();
}

export async function addOAuthAccount(page: Page, name: RegExp, email: string): Promise<void> {
  await openAddAccountForm(page, name);
  await fillIdentity(page, email);
  await answerOAuthPrompt(page, /^Sign in with/);
  await page.getByRole('button', { name: 'Compose' }).waitFor();
}
