import { and, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';

import type { Queryable } from '../database';
import {
  attachments,
  messageBodies,
  messages,
  popUidls,
  type StoredMessageBody,
} from '../schema/messages';

export async function findMessageBody(
  db: Queryable,
  messageId: string,
): Promise<StoredMessageBody | undefined> {
  const [body] = await db
    .select()
    .from(messageBodies)
    .where(eq(messageBodies.messageId, messageId));
  return body;
}

export async function insertMessageBody(db: Queryable, body: StoredMessageBody): Promise<void> {
  await db.insert(messageBodies).values(body).onConflictDoNothing();
}

export async function setMessagePreview(
  db: Queryable,
  messageId: string,
  preview: { snippet: string; hasAttachment: boolean },
): Promise<void> {
  await db.update(messages).set(preview).where(eq(messages.id, messageId));
}

/** Returns the POP messages that the server still has and the phone lacks, newest first. */
export async function listIncompletePopMessageIds(
  db: Queryable,
  accountId: string,
): Promise<string[]> {
  const isMissingFile = and(
    eq(attachments.messageId, messages.id),
    eq(attachments.isInline, false),
    isNull(attachments.localPath),
  );
  const rows = await db
    .selectDistinct({ id: messages.id })
    .from(messages)
    .innerJoin(
      popUidls,
      and(eq(popUidls.accountId, accountId), eq(popUidls.uidl, messages.stableId)),
    )
    .leftJoin(messageBodies, eq(messageBodies.messageId, messages.id))
    .leftJoin(attachments, isMissingFile)
    .where(
      and(
        eq(messages.accountId, accountId),
        eq(popUidls.isOnServer, true),
        or(isNull(messageBodies.messageId), isNotNull(attachments.id)),
      ),
    )
    .orderBy(desc(messages.date));
  return rows.map((row) => row.id);
}
