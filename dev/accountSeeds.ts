import type { Account } from '@/db/schema/accounts';
import type { ServerSettings } from '@/sync/credentials';

import demoAccounts from './demoAccounts.json';

/** An account to add without the Add Account screen. */
export type AccountSeed = ServerSettings &
  Pick<Account, 'displayName' | 'email'> &
  Partial<Omit<Account, 'id' | 'credentialRef' | 'capabilities'>> & { password: string };

/** Builds the settings of an account on the dev gateway's in-memory mail server. */
export function buildFixtureSeed(email: string, kind: string): AccountSeed {
  const [, domain] = email.split('@');
  const isPop = kind === 'pop';
  return {
    displayName: demoAccounts.displayName,
    email,
    protocol: isPop ? 'POP' : 'IMAP',
    incomingHost: isPop ? `pop.${domain}` : `imap.${domain}`,
    incomingPort: isPop ? 995 : 993,
    incomingSecurity: 'SSL',
    outgoingHost: `smtp.${domain}`,
    outgoingPort: 465,
    outgoingSecurity: 'SSL',
    username: email,
    authType: 'PASSWORD',
    password: demoAccounts.password,
    priorityEnabled: kind === 'labels',
  };
}

export const demoAccountSeeds: AccountSeed[] = demoAccounts.accounts.map(
  ({ email, kind, shortName, signature }) => ({
    ...buildFixtureSeed(email, kind),
    shortName,
    signature,
  }),
);
