import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { accounts } from './accounts';

/** A downloaded attachment. The row outlives the attachment until its file is removed. */
export const attachmentFiles = sqliteTable('attachment_files', {
  attachmentId: text().primaryKey(),
  accountId: text()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  directory: text().notNull(),
  sizeBytes: integer().notNull(),
  lastUsedAt: integer().notNull(),
  /** False for POP, where the server may drop the only other copy. */
  isEvictable: integer({ mode: 'boolean' }).notNull(),
});

/** The senders whose remote images load without a tap. */
export const remoteImageSenders = sqliteTable(
  'remote_image_senders',
  {
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    email: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.email] })],
);

export type AttachmentFile = typeof attachmentFiles.$inferSelect;
