import type { Locator, Page } from '@playwright/test';

import type { App } from '../support/App';
import type { MailUser } from '../support/MailUser';
import { expect, test as base } from '../support/test';
import type { Touch } from '../support/Touch';

const REVEAL_DISTANCE = 150;

/** The mail list and its panes. */
export class MailList {
  readonly rows: Locator;
  readonly title: Locator;
  readonly toast: Locator;
  readonly sheet: Locator;

  constructor(
    private readonly page: Page,
    private readonly app: App,
    private readonly touch: Touch,
  ) {
    this.rows = page.getByTestId('thread-row');
    this.title = page.getByTestId('list-title');
    this.toast = page.getByRole('status');
    this.sheet = page.getByRole('dialog');
  }

  /** Adds each user as an account whose short name is its key, and shows the list. */
  async addAccounts(users: Record<string, Pick<MailUser, 'buildAccountSeed'>>): Promise<void> {
    for (const [shortName, user] of Object.entries(users)) {
      await this.app.addAccount(user, { shortName });
    }
    await expect(this.title).toBeVisible();
  }

  getRow(text: string): Locator {
    return this.rows.filter({ hasText: text });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** From top to bottom. The list recycles its elements, so their document order differs. */
  listRowLabels(): Promise<string[]> {
    return this.rows.evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.ariaLabel ?? ''),
    );
  }

  async expectRowOrder(texts: string[]): Promise<void> {
    await expect
      .poll(() => this.listRowLabels())
      .toEqual(texts.map((text) => expect.stringContaining(text)));
  }

  async runSwipeAction(rowText: string, action: string): Promise<void> {
    const direction = ['Star', 'Unstar', 'Label'].includes(action) ? 1 : -1;
    await this.touch.swipe(this.getRow(rowText), { x: direction * REVEAL_DISTANCE });
    await this.getButton(action).tap();
  }

  async selectRows(firstSubject: string, ...otherSubjects: string[]): Promise<void> {
    await this.page.getByRole('checkbox', { name: `Select ${firstSubject}` }).tap();
    for (const subject of otherSubjects) await this.getRow(subject).tap();
  }

  async openFolder(name: string): Promise<void> {
    await this.getButton('Folders').tap();
    await this.getButton(new RegExp(`^${name}(, \\d+ \\w+)?$`)).tap();
    await expect(this.title).toContainText(name);
  }

  async scrollTo(offset: number): Promise<void> {
    await this.page
      .getByTestId('thread-list')
      .evaluate((list, top) => list.scrollBy(0, top - list.scrollTop), offset);
  }
}

export const test = base.extend<{ list: MailList }>({
  list: ({ page, app, touch }, provide) => provide(new MailList(page, app, touch)),
});
