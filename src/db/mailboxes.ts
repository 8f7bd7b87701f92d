import { and, asc, eq, sql } from 'drizzle-orm';

import { createMailboxLayout, type MailboxLayout } from '@/lib/mailboxRoles';
import type { MailboxRole } from '@/lib/mailTypes';

import { getAccount } from './accounts';
import type { Queryable } from './database';
import type { Account } from './schema/accounts';
import { mailboxes, type Mailbox } from './schema/mailboxes';

export const INBOX_PATH = 'INBOX';

export interface AccountMailboxes {
  account: Account;
  mailboxes: Mailbox[];
  layout: MailboxLayout;
}

/** Returns the mailboxes of one account or of all, ordered by path. */
export function listMailboxes(db: Queryable, accountId?: string): Promise<Mailbox[]> {
  return db
    .select()
    .from(mailboxes)
    .where(accountId ? eq(mailboxes.accountId, accountId) : undefined)
    .orderBy(asc(sql`${mailboxes.path} collate nocase`));
}

export async function loadAccountMailboxes(
  db: Queryable,
  accountId: string,
): Promise<AccountMailboxes> {
  const account = await getAccount(db, accountId);
  const rows = await listMailboxes(db, accountId);
  return {
    account,
    mailboxes: rows,
    layout: createMailboxLayout(rows, account.capabilities.hasLabels),
  };
}

export async function findMailbox(db: Queryable, mailboxId: string): Promise<Mailbox | undefined> {
  const [mailbox] = await db.select().from(mailboxes).where(eq(mailboxes.id, mailboxId));
  return mailbox;
}

export async function getMailbox(db: Queryable, mailboxId: string): Promise<Mailbox> {
  const mailbox = await findMailbox(db, mailboxId);
  if (!mailbox) throw new Error(`Mailbox ${mailboxId} does not exist.`);
  return mailbox;
}

export async function findMailboxByRole(
  db: Queryable,
  accountId: string,
  role: MailboxRole,
): Promise<Mailbox | undefined> {
  const [mailbox] = await db
    .select()
    .from(mailboxes)
    .where(and(eq(mailboxes.accountId, accountId), eq(mailboxes.role, role)));
  return mailbox;
}

export async function insertMailbox(
  db: Queryable,
  mailbox: typeof mailboxes.$inferInsert,
): Promise<Mailbox> {
  await db.insert(mailboxes).values(mailbox);
  return getMailbox(db, mailbox.id);
}

export async function setMailboxFields(
  db: Queryable,
  mailboxId: string,
  fields: Partial<Mailbox>,
): Promise<void> {
  await db.update(mailboxes).set(fields).where(eq(mailboxes.id, mailboxId));
}

export async function deleteMailboxRow(db: Queryable, mailboxId: string): Promise<void> {
  await db.delete(mailboxes).where(eq(mailboxes.id, mailboxId));
}

export async function decreaseUnloadedUnreadCount(
  db: Queryable,
  mailboxId: string,
  loadedCount: number,
): Promise<void> {
  await db
    .update(mailboxes)
    .set({ unloadedUnreadCount: sql`max(0, ${mailboxes.unloadedUnreadCount} - ${loadedCount})` })
    .where(eq(mailboxes.id, mailboxId));
}
