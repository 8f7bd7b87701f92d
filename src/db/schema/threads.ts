import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ThreadSummary } from '@/lib/mailTypes';

import { accounts } from './accounts';

export const threads = sqliteTable(
  'threads',
  {
    id: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Set after a join, so that a screen that still holds `id` finds the messages. */
    mergedIntoId: text(),
  },
  (table) => [
    index('threads_account').on(table.accountId),
    index('threads_merged_into')
      .on(table.mergedIntoId)
      .where(sql`merged_into_id is not null`),
  ],
);

/** Maps each Message-ID that a thread's messages carry or refer to, to that thread. */
export const threadReferences = sqliteTable(
  'thread_references',
  {
    accountId: text().notNull(),
    messageIdHeader: text().notNull(),
    threadId: text()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.messageIdHeader] }),
    index('thread_references_thread').on(table.threadId),
  ],
);

/** One row for each list that shows a thread, maintained when its messages change. */
export const threadListEntries = sqliteTable(
  'thread_list_entries',
  {
    threadId: text()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    /** A `MailView`, the id of a label or folder, or "all", which every thread has. */
    listKey: text().notNull(),
    accountId: text().notNull(),
    sortDate: integer().notNull(),
    isUnread: integer({ mode: 'boolean' }).notNull(),
    /** Equal for threads that hold exactly the same inbox messages. */
    duplicateKey: text(),
    summary: text({ mode: 'json' }).$type<ThreadSummary>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.listKey] }),
    index('thread_list_entries_order').on(
      table.accountId,
      table.listKey,
      table.sortDate,
      table.threadId,
    ),
    index('thread_list_entries_unread')
      .on(table.accountId, table.listKey, table.sortDate)
      .where(sql`is_unread = 1`),
    index('thread_list_entries_duplicate')
      .on(table.duplicateKey, table.listKey, table.accountId)
      .where(sql`duplicate_key is not null`),
  ],
);

/**
 * Counts the unread rows of each list by the accounts that hold them: one account, or several for
 * duplicate threads. Triggers on `thread_list_entries` maintain it.
 */
export const unreadTotals = sqliteTable(
  'unread_totals',
  {
    listKey: text().notNull(),
    /** Sorted. */
    accountIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    rowCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.listKey, table.accountIds] })],
);

export type ThreadListEntry = typeof threadListEntries.$inferSelect;
export type UnreadTotal = typeof unreadTotals.$inferSelect;
