import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ActionPayload } from '@/lib/pendingActionTypes';

import { accounts } from './accounts';
import { messages } from './messages';

export const pendingActions = sqliteTable(
  'pending_actions',
  {
    /** Increases in queue order. */
    id: integer().primaryKey({ autoIncrement: true }),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    payload: text({ mode: 'json' }).$type<ActionPayload>().notNull(),
    /** True once a request may have reached the server. The action can then not be cancelled. */
    isDispatched: integer({ mode: 'boolean' }).notNull().default(false),
    attempts: integer().notNull().default(0),
    nextAttemptAt: integer().notNull().default(0),
    createdAt: integer().notNull(),
  },
  (table) => [index('pending_actions_account').on(table.accountId)],
);

export const pendingActionMessages = sqliteTable(
  'pending_action_messages',
  {
    actionId: integer()
      .notNull()
      .references(() => pendingActions.id, { onDelete: 'cascade' }),
    messageId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.actionId, table.messageId] }),
    index('pending_action_messages_message').on(table.messageId),
  ],
);

export type PendingAction = typeof pendingActions.$inferSelect;
