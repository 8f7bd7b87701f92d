import { and, desc, eq, gte, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import {
  UNIFIED_SCOPE,
  type MailScope,
  type ThreadListItem,
  type ThreadListSelector,
} from '@/lib/mailTypes';
import { ALL_THREADS_KEY } from '@/lib/threadSummary';

import { inList, type Queryable } from './database';
import { getListBoundary, getListKey, getSourceLoadedSince, loadListSources } from './listSources';
import { threadListEntries, type ThreadListEntry } from './schema/threads';
import { buildThreadItems, findDuplicates, listMergedAccountIds } from './threadItems';

export const THREAD_PAGE_SIZE = 50;

export interface ThreadCursor {
  sortDate: number;
  threadId: string;
}

export interface ThreadPage {
  items: ThreadListItem[];
  /** Null if no further stored row can be shown. */
  nextCursor: ThreadCursor | null;
  hasOlderOnServer: boolean;
}

export interface ThreadPageOptions {
  after: ThreadCursor | null;
  /** Offline no account can fill a gap, so each shows all that it has. */
  isOnline: boolean;
}

function compareNewestFirst(left: ThreadCursor, right: ThreadCursor): number {
  return right.sortDate - left.sortDate || (left.threadId < right.threadId ? 1 : -1);
}

/** Matches the entries that the list does not already show for one of `accountIds`. */
function hasNoDuplicateIn(db: Queryable, accountIds: string[]): SQL | undefined {
  if (accountIds.length === 0) return undefined;
  const other = alias(threadListEntries, 'other');
  return notExists(
    db
      .select({ accountId: other.accountId })
      .from(other)
      .where(
        and(
          eq(other.duplicateKey, threadListEntries.duplicateKey),
          eq(other.listKey, threadListEntries.listKey),
          inList(other.accountId, accountIds),
        ),
      ),
  );
}

function isAfter(cursor: ThreadCursor | null): SQL | undefined {
  if (!cursor) return undefined;
  const { sortDate, threadId } = threadListEntries;
  return sql`(${sortDate}, ${threadId}) < (${cursor.sortDate}, ${cursor.threadId})`;
}

function listEntries(
  db: Queryable,
  listKey: string,
  threadIds: string[],
): Promise<ThreadListEntry[]> {
  return db
    .select()
    .from(threadListEntries)
    .where(
      and(inList(threadListEntries.threadId, threadIds), eq(threadListEntries.listKey, listKey)),
    );
}

/** Reads a page of keys from each account's index range, merges them, and loads those rows. */
export async function listThreadPage(
  db: Queryable,
  selector: ThreadListSelector,
  { after, isOnline }: ThreadPageOptions,
): Promise<ThreadPage> {
  const listKey = getListKey(selector);
  const sources = await loadListSources(db, selector);
  const mergedAccountIds = await listMergedAccountIds(db, selector.scope);
  const boundary = getListBoundary(sources, selector.view);

  const keys: ThreadCursor[] = [];
  const earlierAccountIds: string[] = [];
  for (const source of sources) {
    const since = Math.max(isOnline ? boundary : 0, getSourceLoadedSince(source, selector.view));
    const accountKeys = await db
      .select({ sortDate: threadListEntries.sortDate, threadId: threadListEntries.threadId })
      .from(threadListEntries)
      .where(
        and(
          eq(threadListEntries.accountId, source.account.id),
          eq(threadListEntries.listKey, listKey),
          since > 0 ? gte(threadListEntries.sortDate, since) : undefined,
          isAfter(after),
          hasNoDuplicateIn(db, earlierAccountIds),
        ),
      )
      .orderBy(desc(threadListEntries.sortDate), desc(threadListEntries.threadId))
      .limit(THREAD_PAGE_SIZE + 1);
    keys.push(...accountKeys);
    if (mergedAccountIds.length > 0) earlierAccountIds.push(source.account.id);
  }

  const pageKeys = keys.sort(compareNewestFirst).slice(0, THREAD_PAGE_SIZE);
  const threadIds = pageKeys.map((key) => key.threadId);
  const entries = (await listEntries(db, listKey, threadIds)).sort(compareNewestFirst);
  const rows = (await findDuplicates(db, entries, mergedAccountIds)).map(({ entry, copies }) => ({
    // A merged row opens the first account's thread, also when only another copy is in the list.
    entry: { ...(copies[0] ?? entry), sortDate: entry.sortDate },
    copies,
  }));
  return {
    items: await buildThreadItems(db, rows),
    nextCursor: keys.length > THREAD_PAGE_SIZE ? (pageKeys.at(-1) ?? null) : null,
    hasOlderOnServer: boundary > 0,
  };
}

/** Returns a row for each of `threadIds` that the list `listKey` holds, in the given order. */
export async function listThreadItemsByIds(
  db: Queryable,
  threadIds: string[],
  {
    listKey = ALL_THREADS_KEY,
    scope = UNIFIED_SCOPE,
  }: { listKey?: string; scope?: MailScope } = {},
): Promise<ThreadListItem[]> {
  const entries = await listEntries(db, listKey, threadIds);
  const entriesById = new Map(entries.map((entry) => [entry.threadId, entry]));
  const ordered = threadIds.flatMap((threadId) => entriesById.get(threadId) ?? []);
  const mergedAccountIds = await listMergedAccountIds(db, scope);
  return buildThreadItems(db, await findDuplicates(db, ordered, mergedAccountIds));
}
