import { and, eq, notExists, sql } from 'drizzle-orm';

import type { MessageState } from '@/lib/messageState';

import { inList, type Queryable } from './database';
import { attachments, messageBodies, messages, type Message } from './schema/messages';

/** Starts the `identityKey` of a Sent copy that the server has not reported yet. */
export const LOCAL_IDENTITY_PREFIX = 'local:';

export interface MessageWithState extends MessageState {
  id: string;
  accountId: string;
  threadId: string;
  date: number;
}

const stateColumns = {
  id: messages.id,
  accountId: messages.accountId,
  threadId: messages.threadId,
  date: messages.date,
  seen: messages.seen,
  flagged: messages.flagged,
  mailboxIds: messages.mailboxIds,
};

export async function findMessage(db: Queryable, messageId: string): Promise<Message | undefined> {
  const [message] = await db.select().from(messages).where(eq(messages.id, messageId));
  return message;
}

export function listMessageStates(
  db: Queryable,
  messageIds: string[],
): Promise<MessageWithState[]> {
  return db.select(stateColumns).from(messages).where(inList(messages.id, messageIds));
}

export function listMessageStatesInThreads(
  db: Queryable,
  threadIds: string[],
): Promise<MessageWithState[]> {
  return db.select(stateColumns).from(messages).where(inList(messages.threadId, threadIds));
}

export async function mapIdentityKeysToIds(
  db: Queryable,
  accountId: string,
  identityKeys: string[],
): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: messages.id, identityKey: messages.identityKey })
    .from(messages)
    .where(and(eq(messages.accountId, accountId), inList(messages.identityKey, identityKeys)));
  return new Map(rows.map((row) => [row.identityKey, row.id]));
}

export async function listStableIds(db: Queryable, messageIds: string[]): Promise<string[]> {
  const rows = await db
    .select({ stableId: messages.stableId })
    .from(messages)
    .where(inList(messages.id, messageIds));
  return rows.flatMap((row) => row.stableId ?? []);
}

/** Returns those of `messageIds` that a mailbox shows and whose body is not downloaded. */
export async function listMessageIdsWithoutBody(
  db: Queryable,
  messageIds: string[],
): Promise<string[]> {
  const body = db.select().from(messageBodies).where(eq(messageBodies.messageId, messages.id));
  const rows = await db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(inList(messages.id, messageIds), sql`${messages.mailboxIds} != '[]'`, notExists(body)),
    );
  return rows.map((row) => row.id);
}

/** Overwrites a local Sent copy with the server's, and keeps its id, thread and body. */
export async function replaceLocalCopy(
  db: Queryable,
  message: Omit<Message, 'threadId'>,
): Promise<void> {
  const { id, ...fields } = message;
  await db.update(messages).set(fields).where(eq(messages.id, id));
  await db.delete(attachments).where(eq(attachments.messageId, id));
}
