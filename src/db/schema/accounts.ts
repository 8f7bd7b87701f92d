import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccountError, Capabilities } from '@/lib/mailTypes';

const SECURITY_TYPES = ['SSL', 'STARTTLS', 'NONE'] as const;

export const accounts = sqliteTable('accounts', {
  id: text().primaryKey(),
  displayName: text().notNull(),
  email: text().notNull(),
  shortName: text().notNull(),
  /** Index into the theme's account colours. */
  colorIndex: integer().notNull(),
  protocol: text({ enum: ['IMAP', 'POP'] }).notNull(),
  incomingHost: text().notNull(),
  incomingPort: integer().notNull(),
  incomingSecurity: text({ enum: SECURITY_TYPES }).notNull(),
  outgoingHost: text().notNull(),
  outgoingPort: integer().notNull(),
  outgoingSecurity: text({ enum: SECURITY_TYPES }).notNull(),
  username: text().notNull(),
  authType: text({ enum: ['PASSWORD', 'OAUTH'] }).notNull(),
  credentialRef: text().notNull(),
  /** The id in the gateway's provider table, or null for a custom server. */
  providerId: text(),
  capabilities: text({ mode: 'json' }).$type<Capabilities>().notNull(),
  priorityEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  includeInUnifiedInbox: integer({ mode: 'boolean' }).notNull().default(true),
  deleteFromServer: integer({ mode: 'boolean' }).notNull().default(false),
  /** The mailbox that the user chose for archiving where the server declares none. */
  archiveMailboxId: text(),
  signature: text().notNull().default(''),
  lastSyncAt: integer(),
  syncState: text({ enum: ['IDLE', 'SYNCING', 'ERROR'] })
    .notNull()
    .default('IDLE'),
  lastError: text({ mode: 'json' }).$type<AccountError>(),
  order: integer().notNull(),
});

/** An account with no default alias sends from its main address. */
export const aliases = sqliteTable(
  'aliases',
  {
    id: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    email: text().notNull(),
    isDefault: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('aliases_account').on(table.accountId)],
);

export type Account = typeof accounts.$inferSelect;
export type Alias = typeof aliases.$inferSelect;
