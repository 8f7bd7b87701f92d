import { asc, eq, sql } from 'drizzle-orm';

import { listIdentities } from '@/lib/compose/identities';
import type { Identity } from '@/lib/compose/types';

import { listAccounts } from '../accounts';
import type { Queryable } from '../database';
import { aliases, type Alias } from '../schema/accounts';

export async function listAllIdentities(db: Queryable): Promise<Identity[]> {
  const allAliases = await db.select().from(aliases).orderBy(asc(aliases.email));
  return (await listAccounts(db)).flatMap((account) => listIdentities(account, allAliases));
}

export async function upsertAlias(db: Queryable, alias: Omit<Alias, 'isDefault'>): Promise<void> {
  await db
    .insert(aliases)
    .values(alias)
    .onConflictDoUpdate({ target: aliases.id, set: { name: alias.name, email: alias.email } });
}

export async function deleteAliasRow(db: Queryable, aliasId: string): Promise<void> {
  await db.delete(aliases).where(eq(aliases.id, aliasId));
}

/** A null `aliasId` makes the account's own address the default. */
export async function setDefaultAlias(
  db: Queryable,
  accountId: string,
  aliasId: string | null,
): Promise<void> {
  await db
    .update(aliases)
    .set({ isDefault: sql`${aliases.id} is ${aliasId}` })
    .where(eq(aliases.accountId, accountId));
}
