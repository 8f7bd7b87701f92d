import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { isUserRole } from '@/lib/mailboxRoles';
import { MAIL_VIEWS, UNIFIED_SCOPE, type MailView } from '@/lib/mailTypes';
import { ALL_THREADS_KEY, VIEW_BY_ROLE } from '@/lib/threadSummary';

import { isAccountInScope, listAccounts } from './accounts';
import { inList, type Queryable } from './database';
import { isPriorityShown } from './listSources';
import { listMailboxes } from './mailboxes';
import { listPendingActions } from './pendingActions';
import type { Mailbox } from './schema/mailboxes';
import { threadListEntries, unreadTotals, type UnreadTotal } from './schema/threads';
import { listMergedAccountIds } from './threadItems';

/** By `MailView` or mailbox id. A list with nothing unread has no key. */
export type CountsByList = Partial<Record<string, number>>;

/** Stored unread threads, plus the unread messages that are only on the server. */
export interface UnreadCounts {
  unified: Partial<Record<MailView, number>>;
  byAccount: Record<string, CountsByList>;
}

// A literal, because SQLite does not match a bound parameter to a partial index.
const isUnread = sql`${threadListEntries.isUnread} = 1`;

/** Returns, by mailbox id, the unloaded unread counts that are not 0 after the pending actions. */
export async function getUnloadedUnreadCounts(db: Queryable): Promise<Map<string, number>> {
  const clearedMailboxIds = new Set<string>();
  for (const { payload } of await listPendingActions(db)) {
    if (payload.kind === 'MARK_ALL_SEEN' && !payload.filter) {
      clearedMailboxIds.add(payload.mailboxId);
    }
    if (payload.kind === 'UNDO_MARK_ALL_SEEN') clearedMailboxIds.delete(payload.mailboxId);
  }
  const mailboxes = (await listMailboxes(db)).filter(
    (mailbox) => mailbox.unloadedUnreadCount > 0 && !clearedMailboxIds.has(mailbox.id),
  );
  return new Map(mailboxes.map((mailbox) => [mailbox.id, mailbox.unloadedUnreadCount]));
}

interface CountedList {
  accountIds: string[];
  listKey: string;
  mergesDuplicates: boolean;
}

function sumTotals(totals: UnreadTotal[], list: CountedList): number {
  let sum = 0;
  for (const total of totals.filter(({ listKey }) => listKey === list.listKey)) {
    const copyCount = total.accountIds.filter((id) => list.accountIds.includes(id)).length;
    sum += total.rowCount * (list.mergesDuplicates ? Math.min(copyCount, 1) : copyCount);
  }
  return sum;
}

/** Counts the stored unread rows of one list. */
export async function countUnreadRows(db: Queryable, list: CountedList): Promise<number> {
  return sumTotals(await db.select().from(unreadTotals), list);
}

/** Returns the unread threads of one list, newest first. */
export async function listUnreadThreadIds(
  db: Queryable,
  accountIds: string[],
  listKey: string,
): Promise<string[]> {
  const rows = await db
    .select({ threadId: threadListEntries.threadId })
    .from(threadListEntries)
    .where(
      and(
        isUnread,
        inList(threadListEntries.accountId, accountIds),
        eq(threadListEntries.listKey, listKey),
      ),
    )
    .orderBy(desc(threadListEntries.sortDate));
  return rows.map((row) => row.threadId);
}

function listKeysOfMailbox(mailbox: Mailbox): string[] {
  if (isUserRole(mailbox.role)) return [mailbox.id];
  if (mailbox.role === 'INBOX') return ['inbox', 'unread'];
  const view = VIEW_BY_ROLE[mailbox.role];
  return view ? [view] : [];
}

function addCount(counts: CountsByList | undefined, listKey: string, addend: number): void {
  if (counts && addend !== 0) counts[listKey] = (counts[listKey] ?? 0) + addend;
}

export async function getUnreadCounts(db: Queryable): Promise<UnreadCounts> {
  const accounts = await listAccounts(db);
  const unifiedAccounts = accounts.filter((account) => isAccountInScope(account, UNIFIED_SCOPE));
  const byAccount = Object.fromEntries(accounts.map(({ id }) => [id, {} as CountsByList]));
  const unified: CountsByList = {};

  const totals = await db
    .select()
    .from(unreadTotals)
    .where(ne(unreadTotals.listKey, ALL_THREADS_KEY));
  for (const { accountIds, listKey, rowCount } of totals) {
    for (const accountId of accountIds) addCount(byAccount[accountId], listKey, rowCount);
  }

  const mergesDuplicates = (await listMergedAccountIds(db, UNIFIED_SCOPE)).length > 0;
  for (const view of MAIL_VIEWS) {
    const accountIds = unifiedAccounts
      .filter((account) => view !== 'priority' || isPriorityShown(account))
      .map((account) => account.id);
    addCount(unified, view, sumTotals(totals, { accountIds, listKey: view, mergesDuplicates }));
  }

  const unloadedCounts = await getUnloadedUnreadCounts(db);
  for (const mailbox of await listMailboxes(db)) {
    const unloadedCount = unloadedCounts.get(mailbox.id) ?? 0;
    const isUnified = unifiedAccounts.some((account) => account.id === mailbox.accountId);
    for (const key of listKeysOfMailbox(mailbox)) {
      addCount(byAccount[mailbox.accountId], key, unloadedCount);
      if (isUnified && key !== mailbox.id) addCount(unified, key, unloadedCount);
    }
  }
  return { unified, byAccount };
}
