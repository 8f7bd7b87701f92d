import { and, eq } from 'drizzle-orm';

import { groupBy, removeDuplicates } from '@/lib/collections';
import { isUserRole } from '@/lib/mailboxRoles';
import type { MailScope, ThreadListItem } from '@/lib/mailTypes';

import { isAccountInScope, listAccounts } from './accounts';
import { inList, type Queryable } from './database';
import { mailboxes, type Mailbox } from './schema/mailboxes';
import { threadListEntries, type ThreadListEntry } from './schema/threads';
import { getSettings } from './settings';

/** Returns the accounts whose duplicate threads share a row in `scope`, in the user's order. */
export async function listMergedAccountIds(db: Queryable, scope: MailScope): Promise<string[]> {
  if (scope.kind !== 'unified' || !(await getSettings(db)).mergeDuplicates) return [];
  const accounts = (await listAccounts(db)).filter((account) => isAccountInScope(account, scope));
  return accounts.length > 1 ? accounts.map((account) => account.id) : [];
}

/** Returns each entry with the inbox entries of its duplicates, in the order of the accounts. */
export async function findDuplicates(
  db: Queryable,
  entries: ThreadListEntry[],
  mergedAccountIds: string[],
): Promise<{ entry: ThreadListEntry; copies: ThreadListEntry[] }[]> {
  const isMerged = (entry: ThreadListEntry) => mergedAccountIds.includes(entry.accountId);
  const duplicateKeys = entries.filter(isMerged).flatMap((entry) => entry.duplicateKey ?? []);
  const inboxEntries = await db
    .select()
    .from(threadListEntries)
    .where(
      and(
        inList(threadListEntries.duplicateKey, duplicateKeys),
        eq(threadListEntries.listKey, 'inbox'),
      ),
    );
  const getOrder = (entry: ThreadListEntry) => mergedAccountIds.indexOf(entry.accountId);
  const copiesByKey = groupBy(
    inboxEntries.filter(isMerged).sort((left, right) => getOrder(left) - getOrder(right)),
    (entry) => entry.duplicateKey,
  );
  return entries.map((entry) => ({
    entry,
    copies: (isMerged(entry) && copiesByKey.get(entry.duplicateKey)) || [entry],
  }));
}

function listLabels(copies: ThreadListEntry[], mailboxesById: Map<string, Mailbox>) {
  return copies
    .flatMap((copy) => copy.summary.mailboxIds)
    .flatMap((mailboxId) => mailboxesById.get(mailboxId) ?? [])
    .filter((mailbox) => isUserRole(mailbox.role))
    .map((mailbox) => ({ mailboxId: mailbox.id, name: mailbox.displayName }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

export async function buildThreadItems(
  db: Queryable,
  rows: { entry: ThreadListEntry; copies: ThreadListEntry[] }[],
): Promise<ThreadListItem[]> {
  const mailboxIds = rows.flatMap(({ copies }) => copies.flatMap((c) => c.summary.mailboxIds));
  const mailboxRows = await db
    .select()
    .from(mailboxes)
    .where(inList(mailboxes.id, removeDuplicates(mailboxIds)));
  const mailboxesById = new Map(mailboxRows.map((mailbox) => [mailbox.id, mailbox]));

  return rows.map(({ entry, copies }) => ({
    ...entry.summary,
    id: entry.threadId,
    accountId: entry.accountId,
    threadIds: copies.map((copy) => copy.threadId),
    accountIds: copies.map((copy) => copy.accountId),
    date: entry.sortDate,
    unreadCount: Math.max(...copies.map((copy) => copy.summary.unreadCount)),
    isStarred: copies.some((copy) => copy.summary.isStarred),
    labels: listLabels(copies, mailboxesById),
  }));
}
