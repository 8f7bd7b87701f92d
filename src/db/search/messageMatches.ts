import { and, desc, eq, lt, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isValidEmail } from '@/lib/addresses';
import type { SearchQuery, SearchTerm } from '@/lib/search/query';
import { buildMatchExpression } from '@/lib/search/tokens';

import { inList, type Queryable } from '../database';
import { messages } from '../schema/messages';
import { searchDocuments } from '../schema/search';
import { messageSearch, toRowid } from './searchIndex';

export interface MessageMatch {
  messageId: string;
  threadId: string;
  date: number;
}

const BATCH_SIZE = 100;

const matchColumns = { messageId: messages.id, threadId: messages.threadId, date: messages.date };

/**
 * Makes `from:` and `to:` with a whole address match from the address's first character. The
 * index and the servers also find ann@example.com inside jo.ann@example.com.
 */
function buildAddressCondition({ field, text }: SearchTerm): SQL | undefined {
  if (!isValidEmail(text)) return undefined;
  const startsWithText = (email: SQLWrapper): SQL =>
    sql`instr(lower(${email}), ${text.toLowerCase()}) = 1`;
  if (field === 'sender') return startsWithText(messages.senderEmail);
  if (field !== 'recipient') return undefined;
  const isRecipient = startsWithText(sql`recipient.value ->> 'email'`);
  return or(
    ...[messages.to, messages.cc, messages.bcc].map(
      (column) =>
        sql`exists (select 1 from json_each(${column}) as recipient where ${isRecipient})`,
    ),
  );
}

/** `retainedMessageIds` pass the unread filter although they are read. */
export function buildMessageCondition(
  mailboxIds: string[],
  { terms, filters }: SearchQuery,
  retainedMessageIds: string[],
): SQL | undefined {
  const isInMailboxes = inList(sql`mailbox.value`, mailboxIds);
  const isUnread = or(eq(messages.seen, false), inList(messages.id, retainedMessageIds));
  return and(
    ...terms.map(buildAddressCondition),
    filters.unread ? isUnread : undefined,
    filters.flagged ? eq(messages.flagged, true) : undefined,
    filters.hasAttachment ? eq(messages.hasAttachment, true) : undefined,
    sql`exists (select 1 from json_each(${messages.mailboxIds}) as mailbox where ${isInMailboxes})`,
  );
}

/** CROSS JOIN keeps the index as the outer loop, so SQLite stops at the limit without sorting. */
function readMatchBatch(
  db: Queryable,
  expression: string | null,
  condition: SQL | undefined,
  beforeId: number,
): Promise<(MessageMatch & { documentId: number })[]> {
  const select = db.select({ ...matchColumns, documentId: searchDocuments.id });
  const messageCondition = and(eq(messages.id, searchDocuments.messageId), condition);
  if (expression === null) {
    return select
      .from(searchDocuments)
      .crossJoin(messages)
      .where(and(lt(searchDocuments.id, beforeId), messageCondition))
      .orderBy(desc(searchDocuments.id))
      .limit(BATCH_SIZE);
  }
  return select
    .from(messageSearch)
    .crossJoin(searchDocuments)
    .crossJoin(messages)
    .where(
      and(
        sql`${messageSearch} match ${expression}`,
        lt(messageSearch.rowid, toRowid(beforeId)),
        eq(searchDocuments.id, messageSearch.rowid),
        messageCondition,
      ),
    )
    .orderBy(desc(messageSearch.rowid))
    .limit(BATCH_SIZE);
}

/** Returns the newest matches, until they span `minThreadCount` threads or none is left. */
export async function listIndexMatches(
  db: Queryable,
  terms: SearchTerm[],
  condition: SQL | undefined,
  minThreadCount: number,
): Promise<MessageMatch[]> {
  const expression = buildMatchExpression(terms);
  if (expression === null && terms.length > 0) return [];

  const matches: MessageMatch[] = [];
  const threadIds = new Set<string>();
  let beforeId: number | undefined = Number.MAX_SAFE_INTEGER;
  while (beforeId !== undefined && threadIds.size < minThreadCount) {
    const batch = await readMatchBatch(db, expression, condition, beforeId);
    matches.push(...batch);
    for (const { threadId } of batch) threadIds.add(threadId);
    beforeId = batch[BATCH_SIZE - 1]?.documentId;
  }
  return matches;
}

export function listMatchesByIds(
  db: Queryable,
  messageIds: string[],
  condition: SQL | undefined,
): Promise<MessageMatch[]> {
  return db
    .select(matchColumns)
    .from(messages)
    .where(and(inList(messages.id, messageIds), condition));
}
