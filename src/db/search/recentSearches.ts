import { desc, eq, notInArray } from 'drizzle-orm';

import type { Database, Queryable } from '../database';
import { recentSearches } from '../schema/search';

export const MAX_RECENT_SEARCHES = 6;

/** Newest first. */
export async function listRecentSearches(db: Queryable): Promise<string[]> {
  const rows = await db.select().from(recentSearches).orderBy(desc(recentSearches.id));
  return rows.map((row) => row.query);
}

export async function deleteRecentSearch(db: Queryable, query: string): Promise<void> {
  await db.delete(recentSearches).where(eq(recentSearches.query, query));
}

export async function deleteRecentSearches(db: Queryable): Promise<void> {
  await db.delete(recentSearches);
}

export function insertRecentSearch(db: Database, query: string): Promise<void> {
  return db.transaction(async (tx) => {
    await deleteRecentSearch(tx, query);
    await tx.insert(recentSearches).values({ query });
    const newestIds = tx
      .select({ id: recentSearches.id })
      .from(recentSearches)
      .orderBy(desc(recentSearches.id))
      .limit(MAX_RECENT_SEARCHES);
    await tx.delete(recentSearches).where(notInArray(recentSearches.id, newestIds));
  });
}
