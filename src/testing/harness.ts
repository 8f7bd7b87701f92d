import { listMailboxes } from '@/db/mailboxes';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { listThreadPage, type ThreadCursor, type ThreadPage } from '@/db/threadList';
import {
  UNIFIED_SCOPE,
  type MailView,
  type ThreadListItem,
  type ThreadListSelector,
} from '@/lib/mailTypes';
import type { MutableFlag } from '@/services/observableFlag';
import type { Services } from '@/services/types';
import { addAccount, type NewAccount } from '@/sync/accounts';
import { createMailContext, type MailContext, type SyncExtension } from '@/sync/context';
import { syncAllAccounts } from '@/sync/syncAccount';

import { FailingDriver } from './FailingDriver';
import type { FakeClock } from './FakeClock';
import { FakeGateway } from './FakeGateway';
import { FakeMailServer, type ServerKind } from './FakeMailServer';
import { createFakeServices } from './fakeServices';

export interface HarnessOptions {
  services?: Partial<Services>;
  extensions?: SyncExtension[];
}

export interface TestAccount {
  account: Account;
  server: FakeMailServer;
}

type ListName = MailView | ThreadListSelector;

export function selectUnified(view: MailView): ThreadListSelector {
  return { scope: UNIFIED_SCOPE, view };
}

/** The engine on real SQLite and a fake gateway. Nothing syncs until the test asks. */
export class TestHarness {
  readonly gateway = new FakeGateway();
  readonly services: Services;
  readonly clock: FakeClock;
  readonly isOnline: MutableFlag;
  readonly isForeground: MutableFlag;
  readonly database: FailingDriver;
  context: MailContext;

  constructor({ services, extensions }: HarnessOptions) {
    const fakes = createFakeServices();
    this.clock = fakes.clock;
    this.isOnline = fakes.isOnline;
    this.isForeground = fakes.isForeground;
    this.database = new FailingDriver(services?.database ?? fakes.database);
    this.services = { ...fakes, fetch: this.gateway.fetch, ...services, database: this.database };
    this.context = createMailContext(this.services, extensions);
  }

  /** Adds an account and its server. The first address is sam@example.test. */
  addAccount = async ({
    kind = 'imap',
    ...overrides
  }: Partial<NewAccount> & { kind?: ServerKind } = {}): Promise<TestAccount> => {
    const { servers } = this.gateway;
    const domain = servers.size === 0 ? 'example.test' : `example${servers.size + 1}.test`;
    const email = overrides.email ?? `sam@${domain}`;
    const server = new FakeMailServer(kind);
    servers.set(overrides.username ?? email, server);
    const newAccount: NewAccount = {
      displayName: 'Sam Rivera',
      email,
      protocol: kind === 'pop' ? 'POP' : 'IMAP',
      incomingHost: `mail.${domain}`,
      incomingPort: kind === 'pop' ? 995 : 993,
      incomingSecurity: 'SSL',
      outgoingHost: `smtp.${domain}`,
      outgoingPort: 465,
      outgoingSecurity: 'SSL',
      username: email,
      authType: 'PASSWORD',
      capabilities: server.capabilities,
      ...overrides,
    };
    const account = await addAccount(this.context, newAccount, { secret: server.password });
    return { account, server };
  };

  sync = (): Promise<void> => syncAllAccounts(this.context);

  /** Drops everything that is in memory, as when the app is killed. */
  restart = (): void => {
    this.context = createMailContext(this.services, this.context.extensions);
  };

  /** Returns every page of a list. A view name stands for that view of All inboxes. */
  listRows = async (list: ListName = 'inbox'): Promise<ThreadListItem[]> => {
    const selector = typeof list === 'string' ? selectUnified(list) : list;
    const isOnline = this.services.isOnline.getValue();
    const rows: ThreadListItem[] = [];
    let after: ThreadCursor | null = null;
    do {
      const page: ThreadPage = await listThreadPage(this.context.db, selector, { after, isOnline });
      rows.push(...page.items);
      after = page.nextCursor;
    } while (after);
    return rows;
  };

  listSubjects = async (list?: ListName): Promise<string[]> =>
    (await this.listRows(list)).map((row) => row.subject);

  getRow = async (subject: string, list?: ListName): Promise<ThreadListItem> => {
    const row = (await this.listRows(list)).find((item) => item.subject === subject);
    if (!row) throw new Error(`The list has no row with the subject "${subject}".`);
    return row;
  };

  getMailbox = async (accountId: string, path: string): Promise<Mailbox> => {
    const mailbox = (await listMailboxes(this.context.db, accountId)).find((m) => m.path === path);
    if (!mailbox) throw new Error(`Account ${accountId} has no mailbox "${path}".`);
    return mailbox;
  };
}

export function createTestHarness(options: HarnessOptions = {}): TestHarness {
  return new TestHarness(options);
}
