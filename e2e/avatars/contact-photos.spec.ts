import { demoContacts } from '../../dev/contacts/demoContacts';
import { expect, test } from '../support/test';
import { getRow, MAYA } from './senders';

test.describe('contact photos', { tag: '@avatars' }, () => {
  test.beforeEach(async ({ app, user }) => {
    await user.addMessage({ from: MAYA, subject: 'Launch plan' });
    await user.addMessage({ from: 'Jonas Weber <jonas@harbor.test>', subject: 'Budget' });
    await app.addAccount(user);
  });

  test('shows initials and the offer before access is asked for', async ({ page }) => {
    await expect(getRow(page, 'Launch plan').getByTestId('avatar-initials')).toHaveText('ML');
    await expect(page.getByRole('button', { name: 'Use contact photos' })).toBeVisible();
  });

  test('shows photos once access is granted', async ({ page }) => {
    await page.getByRole('button', { name: 'Use contact photos' }).click();

    await expect(getRow(page, 'Launch plan').getByTestId('avatar-contactPhoto')).toBeVisible();
    await expect(page.getByTestId('contact-photos-card')).toBeHidden();
  });

  test('shows only the shared contacts with limited access', async ({ page, app }) => {
    await app.updateContacts({ promptResult: 'limited', contacts: demoContacts.slice(0, 1) });

    await page.getByRole('button', { name: 'Use contact photos' }).click();

    await expect(getRow(page, 'Launch plan').getByTestId('avatar-contactPhoto')).toBeVisible();
    await expect(getRow(page, 'Budget').getByTestId('avatar-initials')).toBeVisible();
  });

  test('links to the system settings after access is denied', async ({ page, app }) => {
    await app.updateContacts({ promptResult: 'denied' });
    await page.getByRole('button', { name: 'Use contact photos' }).click();
    await app.navigate('/settings');

    await page.getByRole('button', { name: 'Contact photos, Not allowed' }).click();
    await page.getByRole('button', { name: 'Open Settings' }).click();

    await expect.poll(() => app.listSystemCalls('openAppSettings')).toHaveLength(1);
  });

  test('removes the photos when access is revoked', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Use contact photos' }).click();
    await getRow(page, 'Launch plan').getByTestId('avatar-contactPhoto').waitFor();

    await app.setForeground(false);
    await app.updateContacts({ permission: 'denied' });
    await app.setForeground(true);

    await expect(getRow(page, 'Launch plan').getByTestId('avatar-initials')).toBeVisible();
  });

  test('falls back to initials for a broken photo', async ({ page, app }) => {
    const broken = { emails: ['jonas@harbor.test'], photoUri: 'data:image/png;base64,AAAA' };
    await app.updateContacts({ contacts: [...demoContacts.slice(0, 1), broken] });

    await page.getByRole('button', { name: 'Use contact photos' }).click();

    await getRow(page, 'Launch plan').getByTestId('avatar-contactPhoto').waitFor();
    await expect(getRow(page, 'Budget').getByTestId('avatar-initials')).toHaveText('JW');
  });

  test('keeps the offer dismissed after a restart', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Not now' }).click();
    await page.getByTestId('contact-photos-card').waitFor({ state: 'hidden' });

    await app.launch();

    await getRow(page, 'Launch plan').waitFor();
    await expect(page.getByTestId('contact-photos-card')).toBeHidden();
  });

  test('shows no picture while "Show avatars" is off', async ({ page, app }) => {
    await app.navigate('/settings');
    await page.getByRole('switch', { name: 'Show avatars' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await getRow(page, 'Launch plan').waitFor();
    await expect(getRow(page, 'Launch plan').getByTestId(/^avatar-/)).toHaveCount(0);
  });
});
