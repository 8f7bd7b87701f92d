import { and, count, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { groupBy } from '@/lib/collections';
import type { Location } from '@/lib/messageState';

import { inList, insertMissingRows, type Queryable } from './database';
import { LOCAL_IDENTITY_PREFIX } from './messages';
import { mailboxes } from './schema/mailboxes';
import { messageLocations, messages } from './schema/messages';

export interface UnresolvedLocation {
  messageId: string;
  mailboxId: string;
  messageIdHeader: string | null;
  receivedAt: number;
  /** True for a Sent copy that the server has not reported yet. */
  isLocalCopy: boolean;
}

export async function listLocationsByMessage(
  db: Queryable,
  messageIds: string[],
): Promise<Map<string, Location[]>> {
  const rows = await db
    .select()
    .from(messageLocations)
    .where(inList(messageLocations.messageId, messageIds));
  return groupBy(rows, (row) => row.messageId);
}

function serializeLocations(locations: Location[]): string {
  return locations
    .map(({ mailboxId, uid, seen, flagged }) => `${mailboxId} ${uid} ${seen} ${flagged}`)
    .sort()
    .join();
}

/** Replaces each message's locations with the result of `update`. Returns the changed ids. */
export async function updateLocations(
  db: Queryable,
  messageIds: string[],
  update: (locations: Location[], messageId: string) => Location[],
): Promise<string[]> {
  const stored = await listLocationsByMessage(db, messageIds);
  const changedIds: string[] = [];
  const rows: (typeof messageLocations.$inferInsert)[] = [];
  for (const messageId of new Set(messageIds)) {
    const before = stored.get(messageId) ?? [];
    const after = update(before, messageId);
    if (serializeLocations(before) === serializeLocations(after)) continue;
    changedIds.push(messageId);
    for (const { mailboxId, uid, seen, flagged } of after) {
      rows.push({ messageId, mailboxId, uid, seen, flagged });
    }
  }
  if (changedIds.length > 0) {
    await db.delete(messageLocations).where(inList(messageLocations.messageId, changedIds));
    await insertMissingRows(db, messageLocations, rows);
  }
  return changedIds;
}

export async function mapUidsToMessageIds(
  db: Queryable,
  mailboxId: string,
  uids: string[],
): Promise<Map<string | null, string>> {
  const rows = await db
    .select({ uid: messageLocations.uid, messageId: messageLocations.messageId })
    .from(messageLocations)
    .where(and(eq(messageLocations.mailboxId, mailboxId), inList(messageLocations.uid, uids)));
  return new Map(rows.map((row) => [row.uid, row.messageId]));
}

export async function listKnownUids(db: Queryable, mailboxId: string): Promise<string[]> {
  const rows = await db
    .select({ uid: messageLocations.uid })
    .from(messageLocations)
    .where(and(eq(messageLocations.mailboxId, mailboxId), isNotNull(messageLocations.uid)));
  return rows.flatMap((row) => row.uid ?? []);
}

export async function listMessageIdsInMailbox(db: Queryable, mailboxId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ messageId: messageLocations.messageId })
    .from(messageLocations)
    .where(eq(messageLocations.mailboxId, mailboxId));
  return rows.map((row) => row.messageId);
}

async function listUnresolvedWhere(db: Queryable, condition: SQL): Promise<UnresolvedLocation[]> {
  const rows = await db
    .select({
      messageId: messageLocations.messageId,
      mailboxId: messageLocations.mailboxId,
      messageIdHeader: messages.messageIdHeader,
      receivedAt: messages.receivedAt,
      identityKey: messages.identityKey,
    })
    .from(messageLocations)
    .innerJoin(messages, eq(messages.id, messageLocations.messageId))
    .where(and(condition, isNull(messageLocations.uid)));
  return rows.map(({ identityKey, ...row }) => ({
    ...row,
    isLocalCopy: identityKey.startsWith(LOCAL_IDENTITY_PREFIX),
  }));
}

export function listUnresolvedInMailbox(
  db: Queryable,
  mailboxId: string,
): Promise<UnresolvedLocation[]> {
  return listUnresolvedWhere(db, eq(messageLocations.mailboxId, mailboxId));
}

export function listUnresolvedOfMessages(
  db: Queryable,
  messageIds: string[],
): Promise<UnresolvedLocation[]> {
  return listUnresolvedWhere(db, inList(messageLocations.messageId, messageIds));
}

export async function clearUids(db: Queryable, mailboxId: string): Promise<void> {
  await db
    .update(messageLocations)
    .set({ uid: null })
    .where(eq(messageLocations.mailboxId, mailboxId));
}

export async function countUnreadLocationsByMailbox(
  db: Queryable,
  accountId: string,
): Promise<Map<string, number>> {
  const rows = await db
    .select({ mailboxId: mailboxes.id, unreadCount: count() })
    .from(mailboxes)
    .innerJoin(messageLocations, eq(messageLocations.mailboxId, mailboxes.id))
    .where(and(eq(mailboxes.accountId, accountId), eq(messageLocations.seen, false)))
    .groupBy(mailboxes.id);
  return new Map(rows.map((row) => [row.mailboxId, row.unreadCount]));
}
