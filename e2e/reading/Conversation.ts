import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import type { App } from '../support/App';
import type { MailUser } from '../support/MailUser';
import { getDateMinutesAgo, type MessageSeed } from '../support/messages';
import { test as base } from '../support/test';
import type { Touch } from '../support/Touch';

export const SUBJECT = 'Trip plans';

const SWIPE_START = { x: 195, y: 430 };
const SWIPE_DISTANCE = 200;

export class Conversation {
  constructor(
    private readonly page: Page,
    private readonly app: App,
    private readonly user: MailUser,
    private readonly touch: Touch,
  ) {}

  get body(): FrameLocator {
    return this.app.getMessageBody();
  }

  get position(): Locator {
    return this.page.getByRole('button', { name: /^Message \d+ of \d+$/ });
  }

  get row(): Locator {
    return this.page.getByTestId('thread-row').filter({ hasText: SUBJECT });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true });
  }

  /** Delivers `seeds` as one thread, oldest first. */
  async deliverThread(seeds: MessageSeed[]): Promise<void> {
    await this.user.addMessages(
      seeds.map((seed, index) => ({
        subject: index === 0 ? SUBJECT : `Re: ${SUBJECT}`,
        messageId: `<${index}@sender.test>`,
        inReplyTo: index === 0 ? undefined : `<${index - 1}@sender.test>`,
        date: getDateMinutesAgo(seeds.length - index),
        ...seed,
      })),
    );
  }

  async openThread(...seeds: MessageSeed[]): Promise<void> {
    await this.deliverThread(seeds);
    await this.app.addAccount(this.user);
    await this.row.click();
    await this.waitForBody();
  }

  async waitForBody(): Promise<void> {
    await expect(this.body.locator('braid-content')).toBeAttached();
    await expect(this.page.getByRole('progressbar', { name: 'Loading message' })).toBeHidden();
  }

  async swipe(direction: 'up' | 'down'): Promise<void> {
    await this.touch.swipe(SWIPE_START, {
      y: direction === 'up' ? -SWIPE_DISTANCE : SWIPE_DISTANCE,
    });
  }

  /** The browser hands a drag to the app only once the page has reacted to the scroll. */
  async scrollToEnd(): Promise<void> {
    await this.getButton(/^Next message/).scrollIntoViewIfNeeded();
    await expect(this.page.locator('[style*="touch-action: pan-up"]')).toBeAttached();
  }

  async chooseMenuAction(name: string): Promise<void> {
    await this.getButton('More actions').click();
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }
}

export const test = base.extend<{ conversation: Conversation }>({
  conversation: ({ page, app, user, touch }, provide) =>
    provide(new Conversation(page, app, user, touch)),
});
