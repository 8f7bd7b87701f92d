import { and, eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database';
import { remoteImageSenders } from '../schema/reading';

type RemoteImageSender = typeof remoteImageSenders.$inferSelect;

function matchSender({ accountId, email }: RemoteImageSender): SQL | undefined {
  return and(eq(remoteImageSenders.accountId, accountId), eq(remoteImageSenders.email, email));
}

export async function isRemoteImageSender(
  db: Queryable,
  sender: RemoteImageSender,
): Promise<boolean> {
  const rows = await db.select().from(remoteImageSenders).where(matchSender(sender));
  return rows.length > 0;
}

export async function setRemoteImageSender(
  db: Queryable,
  sender: RemoteImageSender,
  isAllowed: boolean,
): Promise<void> {
  if (isAllowed) await db.insert(remoteImageSenders).values(sender).onConflictDoNothing();
  else await db.delete(remoteImageSenders).where(matchSender(sender));
}
