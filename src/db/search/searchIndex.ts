import { asc, eq, sql, type SQL } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Address } from '@/lib/mailTypes';
import { tokenizeText } from '@/lib/search/tokens';

import { inList, type Database, type Queryable } from '../database';
import { messageBodies, messages } from '../schema/messages';
import { searchDocuments, searchQueue } from '../schema/search';

/** The FTS5 table. It is outside schema/, because 0001_search_index.sql creates it. */
export const messageSearch = sqliteTable('message_search', {
  rowid: integer().notNull(),
  subject: text(),
  sender: text(),
  recipients: text(),
  snippet: text(),
  body: text(),
});

const MAX_INDEXED_BODY_LENGTH = 100_000;

export const indexedBodyText = sql<string>`
  coalesce(substr(${messageBodies.bodyText}, 1, ${MAX_INDEXED_BODY_LENGTH}), '')`;

/** These bound one transaction, so that other queries and touch events run between batches. */
export const INDEX_BATCH_SIZE = 50;
const MAX_BATCH_BODY_LENGTH = MAX_INDEXED_BODY_LENGTH;

/** A document id is its date in seconds, then a 20-bit sequence number. Both fit in 53 bits. */
const SEQUENCE_BITS = 20;
const MAX_DATE_SECONDS = 2 ** 32;

/** The drivers bind every number as a REAL, and FTS5 accepts only an INTEGER as a rowid. */
export function toRowid(documentId: number): SQL {
  return sql`cast(${documentId} as integer)`;
}

async function replaceDocuments(tx: Queryable, messageIds: string[]): Promise<void> {
  await tx.delete(searchDocuments).where(inList(searchDocuments.messageId, messageIds));
  await tx.run(sql`
    with dated as (
      select id, date, max(0, min(date / 1000, ${MAX_DATE_SECONDS})) << ${SEQUENCE_BITS} as base_id
      from messages
      where ${inList(messages.id, messageIds)}
    )
    insert into search_documents (id, message_id)
    select
      row_number() over (partition by base_id order by date) + (
        select coalesce(max(used.id), base_id) from search_documents as used
        where used.id > base_id and used.id < base_id + (1 << ${SEQUENCE_BITS})
      ),
      dated.id
    from dated`);
}

function tokenizeAddresses(addresses: Address[]): string {
  return tokenizeText(addresses.map(({ name, email }) => `${name ?? ''} ${email}`).join(' '));
}

async function readNextBatch(tx: Queryable): Promise<{ messageIds: string[]; hasMore: boolean }> {
  const queued = await tx
    .select({
      messageId: searchQueue.messageId,
      // Unlike length(), octet_length() does not read the text.
      bodyLength: sql<number>`coalesce(octet_length(${messageBodies.bodyText}), 0)`,
    })
    .from(searchQueue)
    .leftJoin(messageBodies, eq(messageBodies.messageId, searchQueue.messageId))
    // A first sync queues the newest mail first.
    .orderBy(sql`${searchQueue}.rowid`)
    .limit(INDEX_BATCH_SIZE + 1);

  const messageIds: string[] = [];
  let totalBodyLength = 0;
  for (const { messageId, bodyLength } of queued.slice(0, INDEX_BATCH_SIZE)) {
    messageIds.push(messageId);
    totalBodyLength += bodyLength;
    if (totalBodyLength >= MAX_BATCH_BODY_LENGTH) break;
  }
  return { messageIds, hasMore: queued.length > messageIds.length };
}

/** Indexes the head of the queue. Returns true if more messages remain queued. */
export async function indexNextBatch(tx: Queryable): Promise<boolean> {
  const { messageIds, hasMore } = await readNextBatch(tx);
  if (messageIds.length === 0) return false;

  await replaceDocuments(tx, messageIds);
  const rows = await tx
    .select({
      documentId: searchDocuments.id,
      subject: messages.subject,
      sender: { email: messages.senderEmail, name: messages.senderName },
      to: messages.to,
      cc: messages.cc,
      bcc: messages.bcc,
      snippet: messages.snippet,
      body: indexedBodyText,
    })
    .from(searchDocuments)
    .innerJoin(messages, eq(messages.id, searchDocuments.messageId))
    .leftJoin(messageBodies, eq(messageBodies.messageId, messages.id))
    .where(inList(searchDocuments.messageId, messageIds))
    // FTS5 writes a new segment whenever a rowid is lower than the previous one.
    .orderBy(asc(searchDocuments.id));
  await tx.insert(messageSearch).values(
    rows.map((row) => ({
      rowid: toRowid(row.documentId),
      subject: tokenizeText(row.subject),
      sender: tokenizeAddresses([row.sender]),
      recipients: tokenizeAddresses([...row.to, ...row.cc, ...row.bcc]),
      snippet: tokenizeText(row.snippet),
      body: tokenizeText(row.body),
    })),
  );
  await tx.delete(searchQueue).where(inList(searchQueue.messageId, messageIds));
  return hasMore;
}

/** Indexes every message that was inserted or changed since the last call. */
export async function updateSearchIndex(db: Database): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await db.transaction(indexNextBatch);
}
