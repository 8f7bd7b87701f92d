import type { Locator, Page } from '@playwright/test';

import { test as base, type MailList } from '../inbox/MailList';
import type { App } from '../support/App';
import type { MailUser, ServerMessage } from '../support/MailUser';
import { expect } from '../support/test';

/** Covers the undo window and the delivery. */
export const DELIVERY_TIMEOUT = { timeout: 25_000 };

export interface Photo {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** The Compose screen. */
export class Composer {
  constructor(
    private readonly page: Page,
    private readonly app: App,
    private readonly list: MailList,
  ) {}

  getField(name: 'To' | 'Cc' | 'Bcc' | 'Subject' | 'Message' | 'Signature'): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getChips(field: 'to' | 'cc' | 'bcc'): Locator {
    return this.page.getByTestId(`recipients-${field}`).getByTestId('recipient-chip');
  }

  async open(): Promise<void> {
    await this.getButton('Compose').tap();
    await expect(this.getField('To')).toBeVisible();
  }

  async openFromThread(subject: string, action: 'Reply' | 'Forward'): Promise<void> {
    await this.list.getRow(subject).tap();
    await this.getButton(action).tap();
    await expect(this.getField('To')).toBeVisible();
  }

  async write({
    to,
    subject = 'Hello',
    body = 'Hi there',
  }: Record<'to', string> & Partial<Record<'subject' | 'body', string>>): Promise<void> {
    await this.open();
    await this.getField('To').fill(to);
    await this.getField('Subject').fill(subject);
    await this.getField('Message').fill(body);
  }

  async attachPhotos(photos: Photo[]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Attach photos').tap();
    await (await fileChooser).setFiles(photos);
    await expect(this.page.getByTestId('attachment-chip')).toHaveCount(
      photos.length,
      DELIVERY_TIMEOUT,
    );
  }

  async send(label: 'Send' | 'Send & Archive' = 'Send'): Promise<void> {
    await this.getButton(label).tap();
    await expect(this.getField('To')).toBeHidden();
  }

  /** Leaves the app and returns, which ends the undo window. */
  async sendNow(label?: 'Send' | 'Send & Archive'): Promise<void> {
    await this.send(label);
    await this.app.setForeground(false);
    await this.app.setForeground(true);
  }

  async close(choice: 'Save draft' | 'Discard draft'): Promise<void> {
    await this.getButton('Close').tap();
    await this.getButton(choice).tap();
    await expect(this.getField('To')).toBeHidden();
  }

  /** Draws a gradient, or noise, which no encoder can shrink. */
  async createPhoto(
    name: string,
    { colors = ['#FDBB84', '#6B3F8F'], noiseSize = 0 } = {},
  ): Promise<Photo> {
    const mimeType = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const dataUrl = await this.page.evaluate(
      ({ colors, noiseSize, mimeType }) => {
        const size = noiseSize || 900;
        const canvas = Object.assign(document.createElement('canvas'), {
          width: size,
          height: size,
        });
        const context = canvas.getContext('2d') as CanvasRenderingContext2D;
        const gradient = context.createLinearGradient(0, 0, size / 3, size);
        colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
        context.fillStyle = gradient;
        context.fillRect(0, 0, size, size);
        if (noiseSize) {
          const pixels = context.createImageData(size, size);
          pixels.data.set(
            pixels.data.map((_, index) => (index % 4 === 3 ? 255 : Math.random() * 256)),
          );
          context.putImageData(pixels, 0, 0);
        }
        return canvas.toDataURL(mimeType);
      },
      { colors, noiseSize, mimeType },
    );
    return { name, mimeType, buffer: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64') };
  }

  async addAlias(accountId: string, name: string, email: string): Promise<void> {
    await this.app.navigate(`/settings/aliases/${accountId}`);
    await this.getButton('Add alias').tap();
    await this.page.getByRole('textbox', { name: 'Display name' }).fill(name);
    await this.page.getByRole('textbox', { name: 'Address' }).fill(email);
    await this.getButton('Save').tap();
    await expect(this.page.getByRole('radio', { name: email })).toBeVisible();
  }
}

/** Waits until `mailbox` holds exactly one message, and returns it. */
export async function waitForMessage(user: MailUser, mailbox = 'INBOX'): Promise<ServerMessage> {
  await expect.poll(() => user.listMessages(mailbox), DELIVERY_TIMEOUT).toHaveLength(1);
  const [message] = await user.listMessages(mailbox);
  if (!message) throw new Error(`${mailbox} of ${user.email} is empty.`);
  return message;
}

export const test = base.extend<{ composer: Composer; recipient: MailUser }>({
  composer: ({ page, app, list }, provide) => provide(new Composer(page, app, list)),
  recipient: async ({ createUser }, provide) => provide(await createUser()),
});
