import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { accounts } from './accounts';

/** One row per address and account, so that deleting an account deletes what it taught. */
export const contacts = sqliteTable(
  'contacts',
  {
    /** Lower case. */
    email: text().notNull(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    name: text(),
    sendCount: integer().notNull(),
    receiveCount: integer().notNull(),
    lastUsedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.accountId] })],
);

/** The messages that `contacts` has counted, so that a move or a resync counts none twice. */
export const contactSources = sqliteTable(
  'contact_sources',
  {
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    messageKey: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.messageKey] })],
);

export type Contact = typeof contacts.$inferSelect;
