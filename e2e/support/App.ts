import type { FrameLocator, Page } from '@playwright/test';

import type { SqlValue } from '@/services/types';

import type { AccountSeed } from '../../dev/accountSeeds';
import type { ContactsState } from '../../dev/browser/FakeContactsService';
import type { SystemCall } from '../../dev/browser/FakeSystemService';
import type {} from '../../dev/browser/previewBridge';

interface MailLogin {
  buildAccountSeed(protocol?: AccountSeed['protocol']): AccountSeed;
}

/** The app in the browser preview, and the phone around it. */
export class App {
  constructor(private readonly page: Page) {}

  /** Starts the app at `path`. Calling it again restarts the app with its stored data. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'braid' in window, null, { timeout: 60_000 });
  }

  /** Adds an account without the Add Account screen, and resolves to its id after a sync. */
  addAccount(user: MailLogin, overrides: Partial<AccountSeed> = {}): Promise<string> {
    const seed = { ...user.buildAccountSeed(overrides.protocol), ...overrides };
    return this.page.evaluate((value) => window.braid.seedAccount(value), seed);
  }

  loadDemoAccounts(): Promise<void> {
    return this.page.evaluate(() => window.braid.loadDemoAccounts());
  }

  /** Does what pull to refresh does, which a browser lacks. */
  syncAccounts(): Promise<void> {
    return this.page.evaluate(() => window.braid.syncAccounts());
  }

  /** Follows a link such as "/settings" without restarting the app. */
  navigate(path: string): Promise<void> {
    return this.page.evaluate((value) => window.braid.navigate(value), path);
  }

  /** The state survives a restart. */
  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate((value) => window.braid.setConnected(value), isOnline);
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate((value) => window.braid.setForeground(value), isForeground);
  }

  /** Until the next launch, no toast expires and no undo window ends. Animations continue. */
  stopClock(): Promise<void> {
    return this.page.evaluate(() => window.braid.stopClock());
  }

  updateContacts(changes: Partial<ContactsState>): Promise<void> {
    return this.page.evaluate((value) => window.braid.updateContacts(value), changes);
  }

  /** Resolves to rows of column values. */
  queryDatabase(sql: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    return this.page.evaluate((query) => window.braid.queryDatabase(query.sql, query.parameters), {
      sql,
      parameters,
    });
  }

  async countRows(table: string): Promise<number> {
    const [row] = await this.queryDatabase(`SELECT count(*) FROM "${table}"`);
    return Number(row?.[0]);
  }

  /** Resolves to the value of each call of `method` since the app started. */
  async listSystemCalls(method: SystemCall['method']): Promise<string[]> {
    const calls = await this.page.evaluate(() => window.braid.listSystemCalls());
    return calls.filter((call) => call.method === method).map((call) => call.value);
  }

  listFilePaths(): Promise<string[]> {
    return this.page.evaluate(() => window.braid.listFilePaths());
  }

  async readKeystore(): Promise<Record<string, string>> {
    const entries = await this.page.evaluate(() => Object.entries<string>(localStorage));
    return Object.fromEntries(
      entries
        .filter(([key]) => key.startsWith('credentials:'))
        .map(([key, value]) => [key.replace('credentials:', ''), value]),
    );
  }

  /** The document of an HTML message. Press its links with `touch.tap`. */
  getMessageBody(): FrameLocator {
    return this.page.getByTitle('Message body').filter({ visible: true }).contentFrame();
  }
}
