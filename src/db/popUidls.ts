import { and, eq } from 'drizzle-orm';

import { inList, insertMissingRows, type Queryable } from './database';
import { popUidls } from './schema/messages';

export async function listUidlsOnServer(db: Queryable, accountId: string): Promise<string[]> {
  const rows = await db
    .select({ uidl: popUidls.uidl })
    .from(popUidls)
    .where(and(eq(popUidls.accountId, accountId), eq(popUidls.isOnServer, true)));
  return rows.map((row) => row.uidl);
}

/** Updates the rows that exist and returns their UIDLs. */
export async function setUidlsOnServer(
  db: Queryable,
  accountId: string,
  uidls: string[],
  isOnServer: boolean,
): Promise<string[]> {
  const rows = await db
    .update(popUidls)
    .set({ isOnServer })
    .where(and(eq(popUidls.accountId, accountId), inList(popUidls.uidl, uidls)))
    .returning({ uidl: popUidls.uidl });
  return rows.map((row) => row.uidl);
}

/** Records that the server lists `uidls`, and returns those that it never listed before. */
export async function recordUidls(
  db: Queryable,
  accountId: string,
  uidls: string[],
): Promise<Set<string>> {
  const knownUidls = new Set(await setUidlsOnServer(db, accountId, uidls, true));
  const newUidls = uidls.filter((uidl) => !knownUidls.has(uidl));
  await insertMissingRows(
    db,
    popUidls,
    newUidls.map((uidl) => ({ accountId, uidl, isOnServer: true })),
  );
  return new Set(newUidls);
}
