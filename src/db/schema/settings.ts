import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  fetchIntervalMin: integer().$type<0 | 5 | 15 | 30>().notNull(),
  showAvatars: integer({ mode: 'boolean' }).notNull(),
  showCompanyLogos: integer({ mode: 'boolean' }).notNull(),
  mergeDuplicates: integer({ mode: 'boolean' }).notNull(),
  theme: text({ enum: ['system', 'light', 'dark'] }).notNull(),
  lastView: text({ enum: ['inbox', 'unread', 'starred'] }).notNull(),
  isContactsCardDismissed: integer({ mode: 'boolean' }).notNull(),
});

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;
