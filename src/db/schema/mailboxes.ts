import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { MailboxRole } from '@/lib/mailTypes';

import { accounts } from './accounts';

export interface SearchProgress {
  /** Every match since this time is stored. 0 after the last page. */
  loadedSince: number;
  nextBeforeUid: number | null;
}

type SearchProgressByView = Partial<Record<'unread' | 'starred', SearchProgress>>;

export const mailboxes = sqliteTable(
  'mailboxes',
  {
    id: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    path: text().notNull(),
    displayName: text().notNull(),
    parentPath: text(),
    role: text().$type<MailboxRole>().notNull(),
    isSelectable: integer({ mode: 'boolean' }).notNull().default(true),
    /** True if the server has no such mailbox: on POP, or while its creation is pending. */
    isLocal: integer({ mode: 'boolean' }).notNull().default(false),
    uidValidity: integer(),
    cursor: text(),
    /** All mail since this time is stored. 0 for the whole mailbox; null before the first sync. */
    syncedSince: integer(),
    /** Unread messages on the server that are not stored on the phone. */
    unloadedUnreadCount: integer().notNull().default(0),
    /** How far the server search for older unread and starred mail has paged. */
    searchProgress: text({ mode: 'json' }).$type<SearchProgressByView>(),
    /** The UID set that the last MARK_ALL_SEEN action changed, kept for its undo. */
    lastMarkedUids: text({ mode: 'json' }).$type<string[]>(),
  },
  (table) => [uniqueIndex('mailboxes_account_path').on(table.accountId, table.path)],
);

export type Mailbox = typeof mailboxes.$inferSelect;
