import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Photos that the user chose for senders, and for accounts under their own address. */
export const chosenPhotos = sqliteTable('chosen_photos', {
  /** Lower case. */
  email: text().primaryKey(),
  path: text().notNull(),
});

export const brandLogos = sqliteTable('brand_logos', {
  /** The result of `getLogoDomain`. */
  domain: text().primaryKey(),
  /** Null records that the domain has no verified logo. */
  path: text(),
  expiresAt: integer().notNull(),
});

export type ChosenPhoto = typeof chosenPhotos.$inferSelect;
export type BrandLogo = typeof brandLogos.$inferSelect;
