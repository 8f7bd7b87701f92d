import { and, asc, eq, sql } from 'drizzle-orm';

import { groupBy } from '@/lib/collections';
import { isDiscardRole, isInConversation, isInRole } from '@/lib/mailboxRoles';
import type { ThreadListItem } from '@/lib/mailTypes';

import { inList, type Queryable } from './database';
import { loadAccountMailboxes } from './mailboxes';
import { attachments, messages, type Attachment, type Message } from './schema/messages';
import { threadReferences, threads } from './schema/threads';
import { listThreadItemsByIds } from './threadList';

export interface ThreadMessage extends Message {
  isSpam: boolean;
  isDraft: boolean;
  isInTrash: boolean;
  attachments: Attachment[];
}

export interface ThreadDetail {
  item: ThreadListItem;
  /** Oldest first. */
  messages: ThreadMessage[];
}

/** Replaces the id of each thread that was joined to another. Unknown ids are dropped. */
export async function resolveThreadIds(db: Queryable, threadIds: string[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: sql<string>`coalesce(${threads.mergedIntoId}, ${threads.id})` })
    .from(threads)
    .where(inList(threads.id, threadIds));
  return rows.map((row) => row.id);
}

export function listMessagesByHeader(
  db: Queryable,
  accountId: string,
  messageIdHeader: string,
): Promise<Pick<Message, 'id' | 'mailboxIds'>[]> {
  return db
    .select({ id: messages.id, mailboxIds: messages.mailboxIds })
    .from(threadReferences)
    .innerJoin(messages, eq(messages.threadId, threadReferences.threadId))
    .where(
      and(
        eq(threadReferences.accountId, accountId),
        eq(threadReferences.messageIdHeader, messageIdHeader),
        eq(messages.messageIdHeader, messageIdHeader),
      ),
    );
}

/**
 * Returns the thread as its row counts it: the messages in `mailboxId` if that is Trash or Spam,
 * and otherwise the conversation. A thread that has no conversation shows all of its messages.
 */
export async function getThreadDetail(
  db: Queryable,
  threadId: string,
  mailboxId?: string,
): Promise<ThreadDetail | null> {
  const [item] = await listThreadItemsByIds(db, await resolveThreadIds(db, [threadId]));
  if (!item) return null;
  const { layout } = await loadAccountMailboxes(db, item.accountId);
  const rows = await db
    .select()
    .from(messages)
    .where(eq(messages.threadId, item.id))
    .orderBy(asc(messages.date), asc(messages.receivedAt));

  const filed = rows.filter((message) => message.mailboxIds.length > 0);
  const discarded =
    mailboxId && isDiscardRole(layout.getRole(mailboxId))
      ? filed.filter((message) => message.mailboxIds.includes(mailboxId))
      : [];
  const conversation = filed.filter((message) => isInConversation(message, layout));
  const shown = [discarded, conversation].find((group) => group.length > 0) ?? filed;

  const shownIds = shown.map((message) => message.id);
  const attachmentRows = await db
    .select()
    .from(attachments)
    .where(inList(attachments.messageId, shownIds))
    .orderBy(sql`${attachments}.rowid`);
  const attachmentsByMessage = groupBy(attachmentRows, (attachment) => attachment.messageId);

  return {
    item,
    messages: shown.map((message) => ({
      ...message,
      isSpam: isInRole(message, 'SPAM', layout),
      isDraft: isInRole(message, 'DRAFTS', layout),
      isInTrash: isInRole(message, 'TRASH', layout),
      attachments: attachmentsByMessage.get(message.id) ?? [],
    })),
  };
}
