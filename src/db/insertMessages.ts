import { and, between, eq, or } from 'drizzle-orm';

import { removeDuplicates } from '@/lib/collections';
import {
  assignThreads,
  listLinkedHeaders,
  SUBJECT_WINDOW_MS,
  type KnownThreads,
} from '@/lib/threading';

import { listOwnAddresses } from './accounts';
import { inList, insertMissingRows, type Queryable } from './database';
import { messages, type Message } from './schema/messages';
import { threadListEntries, threadReferences, threads } from './schema/threads';

export type NewMessage = Omit<Message, 'threadId'>;

async function loadKnownThreads(
  tx: Queryable,
  accountId: string,
  newMessages: NewMessage[],
): Promise<KnownThreads> {
  const references = await tx
    .select()
    .from(threadReferences)
    .where(
      and(
        eq(threadReferences.accountId, accountId),
        inList(threadReferences.messageIdHeader, newMessages.flatMap(listLinkedHeaders)),
      ),
    );
  const dates = newMessages.map((message) => message.date);
  const subjects = newMessages.map((message) => message.normalizedSubject).filter(Boolean);
  const subjectMatches = await tx
    .select({
      threadId: messages.threadId,
      messageIdHeader: messages.messageIdHeader,
      inReplyTo: messages.inReplyTo,
      references: messages.references,
      subject: messages.subject,
      normalizedSubject: messages.normalizedSubject,
      date: messages.date,
      senderEmail: messages.senderEmail,
      to: messages.to,
      cc: messages.cc,
    })
    .from(messages)
    .where(
      and(
        eq(messages.accountId, accountId),
        inList(messages.normalizedSubject, subjects),
        between(
          messages.date,
          Math.min(...dates) - SUBJECT_WINDOW_MS,
          Math.max(...dates) + SUBJECT_WINDOW_MS,
        ),
      ),
    );
  return {
    threadIdByHeader: new Map(references.map((row) => [row.messageIdHeader, row.threadId])),
    subjectMatches,
    ownAddresses: await listOwnAddresses(tx, accountId),
  };
}

async function mergeThread(tx: Queryable, sourceId: string, threadId: string): Promise<void> {
  await tx.update(messages).set({ threadId }).where(eq(messages.threadId, sourceId));
  await tx
    .update(threadReferences)
    .set({ threadId })
    .where(eq(threadReferences.threadId, sourceId));
  await tx.delete(threadListEntries).where(eq(threadListEntries.threadId, sourceId));
  await tx
    .update(threads)
    .set({ mergedIntoId: threadId })
    .where(or(eq(threads.id, sourceId), eq(threads.mergedIntoId, sourceId)));
}

/** Inserts `newMessages` into their threads, and joins the threads that they link. */
export async function insertMessages(
  tx: Queryable,
  accountId: string,
  newMessages: NewMessage[],
  createThreadId: () => string,
): Promise<void> {
  if (newMessages.length === 0) return;
  const known = await loadKnownThreads(tx, accountId, newMessages);
  const assignment = assignThreads(newMessages, known, createThreadId);

  const threadIds = removeDuplicates(assignment.messages.map((message) => message.threadId));
  await insertMissingRows(
    tx,
    threads,
    threadIds.map((id) => ({ id, accountId })),
  );
  for (const [sourceId, threadId] of assignment.mergedInto) {
    await mergeThread(tx, sourceId, threadId);
  }
  await insertMissingRows(tx, messages, assignment.messages);

  const threadIdByNewHeader = new Map(
    assignment.messages.flatMap((message) =>
      listLinkedHeaders(message)
        .filter((header) => !known.threadIdByHeader.has(header))
        .map((header) => [header, message.threadId] as const),
    ),
  );
  await insertMissingRows(
    tx,
    threadReferences,
    [...threadIdByNewHeader].map(([messageIdHeader, threadId]) => ({
      accountId,
      messageIdHeader,
      threadId,
    })),
  );
}
