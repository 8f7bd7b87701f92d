import { deleteAliasRow, setDefaultAlias, upsertAlias } from '@/db/compose/aliases';
import type { Alias } from '@/db/schema/accounts';

import type { MailContext } from './context';

/** Adds an alias, or edits the one with `id`. */
export async function saveAlias(
  context: MailContext,
  alias: Pick<Alias, 'accountId' | 'name' | 'email'> & { id?: string },
): Promise<void> {
  await upsertAlias(context.db, { ...alias, id: alias.id ?? context.services.createUuid() });
  context.changes.emit('accounts');
}

/** If the alias was the default sender, the account's own address takes over. */
export async function deleteAlias(context: MailContext, aliasId: string): Promise<void> {
  await deleteAliasRow(context.db, aliasId);
  context.changes.emit('accounts');
}

/** A null `aliasId` selects the account's own address. */
export async function setDefaultSender(
  context: MailContext,
  accountId: string,
  aliasId: string | null,
): Promise<void> {
  await setDefaultAlias(context.db, accountId, aliasId);
  context.changes.emit('accounts');
}
