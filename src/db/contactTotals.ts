import { sql } from 'drizzle-orm';

import type { RankableContact } from '@/lib/compose/contactRanking';

import type { Queryable } from './database';
import { contacts } from './schema/contacts';

/** One row per address, summed over the accounts. */
export function listContactTotals(db: Queryable): Promise<RankableContact[]> {
  return db
    .select({
      email: contacts.email,
      name: sql<string | null>`max(${contacts.name})`,
      sendCount: sql<number>`sum(${contacts.sendCount})`,
      receiveCount: sql<number>`sum(${contacts.receiveCount})`,
      lastUsedAt: sql<number>`max(${contacts.lastUsedAt})`,
    })
    .from(contacts)
    .groupBy(contacts.email);
}
