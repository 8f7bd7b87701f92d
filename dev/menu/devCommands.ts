import { desc, eq } from 'drizzle-orm';

import { GatewayError } from '@/api/errors';
import { requestLoginTest } from '@/api/mail';
import { listAccounts } from '@/db/accounts';
import { messages } from '@/db/schema/messages';
import type { MutableFlag } from '@/services/observableFlag';
import { addAccount, deleteAccount } from '@/sync/accounts';
import { setMessagesSeen } from '@/sync/actions/threadActions';
import type { MailContext } from '@/sync/context';
import { buildAuthorizationHeaders } from '@/sync/credentials';
import { syncAccount, syncAllAccounts } from '@/sync/syncAccount';

import { type AccountSeed, demoAccountSeeds } from '../accountSeeds';

const UNREAD_POP_MESSAGE_COUNT = 2;

export interface DevCommands {
  /** Resolves to the account's id after its first sync. */
  seedAccount(seed: AccountSeed): Promise<string>;
  loadDemoAccounts(): Promise<void>;
  deliverNewMail(): Promise<void>;
  syncAccounts(): Promise<void>;
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
  /** Restores the fixture mailboxes and removes every account from the app. */
  reset(): Promise<void>;
}

/** Uses the global fetch, so that it also works while the app is switched offline. */
export async function postToFixtures(
  gatewayUrl: string,
  route: 'deliver' | 'reset',
): Promise<void> {
  const response = await fetch(`${gatewayUrl}/dev/${route}`, { method: 'POST' });
  if (!response.ok) throw new Error(`POST /dev/${route} returned status ${response.status}`);
}

/** POP has no read state on the server, so the whole inbox would otherwise be unread. */
async function markOlderMailSeen(context: MailContext, accountId: string): Promise<void> {
  const rows = await context.db
    .select({ id: messages.id })
    .from(messages)
    .where(eq(messages.accountId, accountId))
    .orderBy(desc(messages.date));
  const olderMessageIds = rows.slice(UNREAD_POP_MESSAGE_COUNT).map((row) => row.id);
  await setMessagesSeen(context, olderMessageIds, true);
}

export function createDevCommands(context: MailContext, connection: MutableFlag): DevCommands {
  const { gatewayUrl } = context.services;

  async function storeAccount({ password, ...account }: AccountSeed): Promise<string> {
    const headers = buildAuthorizationHeaders(account, password);
    const { capabilities, error } = await requestLoginTest(context.gateway, headers, ['incoming']);
    if (error) throw new GatewayError(error);
    if (!capabilities) throw new Error('The login test returned no capabilities');
    return (await addAccount(context, { ...account, capabilities }, { secret: password })).id;
  }

  return {
    async seedAccount(seed) {
      const accountId = await storeAccount(seed);
      await syncAccount(context, accountId);
      return accountId;
    },
    async loadDemoAccounts() {
      const storedEmails = (await listAccounts(context.db)).map((account) => account.email);
      const popAccountIds = [];
      for (const seed of demoAccountSeeds.filter(({ email }) => !storedEmails.includes(email))) {
        const accountId = await storeAccount(seed);
        if (seed.protocol === 'POP') popAccountIds.push(accountId);
      }
      await syncAllAccounts(context);
      for (const accountId of popAccountIds) await markOlderMailSeen(context, accountId);
    },
    deliverNewMail: () => postToFixtures(gatewayUrl, 'deliver'),
    syncAccounts: () => syncAllAccounts(context),
    isConnected: connection.getValue,
    setConnected: connection.setValue,
    async reset() {
      for (const { id } of await listAccounts(context.db)) await deleteAccount(context, id);
      connection.setValue(true);
      await postToFixtures(gatewayUrl, 'reset');
    },
  };
}
