import { groupBy, removeDuplicates, splitIntoChunks } from '@/lib/collections';
import { buildListEntries } from '@/lib/threadSummary';

import { listOwnAddresses } from './accounts';
import { inList, insertMissingRows, type Queryable } from './database';
import { loadAccountMailboxes } from './mailboxes';
import { messages } from './schema/messages';
import { threadListEntries, threads } from './schema/threads';

const THREADS_PER_CHUNK = 200;

const summarizedColumns = {
  id: messages.id,
  threadId: messages.threadId,
  messageIdHeader: messages.messageIdHeader,
  senderName: messages.senderName,
  senderEmail: messages.senderEmail,
  to: messages.to,
  cc: messages.cc,
  subject: messages.subject,
  snippet: messages.snippet,
  date: messages.date,
  headerDate: messages.headerDate,
  dmarc: messages.dmarc,
  bimiSelector: messages.bimiSelector,
  hasAttachment: messages.hasAttachment,
  seen: messages.seen,
  flagged: messages.flagged,
  mailboxIds: messages.mailboxIds,
};

/** Rebuilds the list entries of `threadIds` from their messages, and deletes empty threads. */
export async function refreshThreads(
  tx: Queryable,
  accountId: string,
  threadIds: string[],
): Promise<void> {
  if (threadIds.length === 0) return;
  const { layout } = await loadAccountMailboxes(tx, accountId);
  const ownAddresses = await listOwnAddresses(tx, accountId);

  for (const chunk of splitIntoChunks(removeDuplicates(threadIds), THREADS_PER_CHUNK)) {
    const rows = await tx
      .select(summarizedColumns)
      .from(messages)
      .where(inList(messages.threadId, chunk));
    const messagesByThread = groupBy(rows, (row) => row.threadId);
    const entries = [...messagesByThread].flatMap(([threadId, threadMessages]) =>
      buildListEntries(threadMessages, layout, ownAddresses).map((entry) => ({
        ...entry,
        threadId,
        accountId,
      })),
    );
    await tx.delete(threadListEntries).where(inList(threadListEntries.threadId, chunk));
    await insertMissingRows(tx, threadListEntries, entries);

    const emptyIds = chunk.filter((threadId) => !messagesByThread.has(threadId));
    if (emptyIds.length > 0) {
      await tx.delete(threads).where(inList(threads.id, emptyIds));
      await tx.delete(threads).where(inList(threads.mergedIntoId, emptyIds));
    }
  }
}
