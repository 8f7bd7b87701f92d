import type { Locator, Page } from '@playwright/test';

import { test as base } from '../inbox/MailList';

/** The Search screen. */
export class SearchPage {
  readonly field: Locator;
  readonly rows: Locator;
  readonly serverButton: Locator;

  constructor(private readonly page: Page) {
    this.field = page.getByRole('searchbox', { name: 'Search mail' });
    this.rows = page.getByTestId('search-results').getByTestId('thread-row');
    this.serverButton = page.getByRole('button', { name: /^Search server/ });
  }

  /** Opens Search from the mail list and types `input`. */
  async open(input = ''): Promise<void> {
    await this.page.getByRole('button', { name: 'Search', exact: true }).tap();
    await this.field.fill(input);
  }
}

export const test = base.extend<{ search: SearchPage }>({
  search: ({ page }, provide) => provide(new SearchPage(page)),
});
