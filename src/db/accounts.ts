import { asc, eq, sql, type Column } from 'drizzle-orm';

import type { MailScope } from '@/lib/mailTypes';

import type { Queryable } from './database';
import { accounts, aliases, type Account } from './schema/accounts';

/** Returns the accounts in the user's order. */
export function listAccounts(db: Queryable): Promise<Account[]> {
  return db.select().from(accounts).orderBy(asc(accounts.order));
}

export async function findAccount(db: Queryable, accountId: string): Promise<Account | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  return account;
}

export async function getAccount(db: Queryable, accountId: string): Promise<Account> {
  const account = await findAccount(db, accountId);
  if (!account) throw new Error(`Account ${accountId} does not exist.`);
  return account;
}

export async function setAccountFields(
  db: Queryable,
  accountId: string,
  fields: Partial<Account>,
): Promise<void> {
  await db.update(accounts).set(fields).where(eq(accounts.id, accountId));
}

/** An app that is killed during a sync leaves the account's state at SYNCING. */
export async function resetInterruptedSyncs(db: Queryable): Promise<void> {
  await db
    .update(accounts)
    .set({ syncState: sql`iif(${accounts.lastError} is null, 'IDLE', 'ERROR')` })
    .where(eq(accounts.syncState, 'SYNCING'));
}

/** The one predicate that lists, counts and Mark all as read share. */
export function isAccountInScope(account: Account, scope: MailScope): boolean {
  return scope.kind === 'unified' ? account.includeInUnifiedInbox : account.id === scope.accountId;
}

type Login = Pick<Account, 'incomingHost' | 'username'>;

export function isSameLogin(left: Login, right: Login): boolean {
  return (
    left.incomingHost.toLowerCase() === right.incomingHost.toLowerCase() &&
    left.username.toLowerCase() === right.username.toLowerCase()
  );
}

/** Returns the addresses and aliases of one account or of all, in lower case. */
export async function listOwnAddresses(db: Queryable, accountId?: string): Promise<Set<string>> {
  const matchAccount = (column: Column) => (accountId ? eq(column, accountId) : undefined);
  const rows = await db
    .select({ email: accounts.email })
    .from(accounts)
    .where(matchAccount(accounts.id))
    .union(
      db.select({ email: aliases.email }).from(aliases).where(matchAccount(aliases.accountId)),
    );
  return new Set(rows.map((row) => row.email.toLowerCase()));
}

export async function insertAccount(
  db: Queryable,
  account: typeof accounts.$inferInsert,
): Promise<void> {
  await db.insert(accounts).values(account);
}

/** Foreign keys cascade to everything that is stored for the account. */
export async function deleteAccountRow(db: Queryable, accountId: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, accountId));
}
