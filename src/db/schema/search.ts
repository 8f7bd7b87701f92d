import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { messages } from './messages';

/** Maps each row of the FTS5 table `message_search` to its message. */
export const searchDocuments = sqliteTable('search_documents', {
  /** The FTS5 rowid. It grows with the message's date, so the index is in date order. */
  id: integer().primaryKey(),
  messageId: text()
    .notNull()
    .unique()
    .references(() => messages.id, { onDelete: 'cascade' }),
});

/** The messages whose text is not indexed yet. Triggers insert the rows. */
export const searchQueue = sqliteTable('search_queue', {
  messageId: text()
    .primaryKey()
    .references(() => messages.id, { onDelete: 'cascade' }),
});

export const recentSearches = sqliteTable('recent_searches', {
  id: integer().primaryKey(),
  query: text().notNull(),
});
