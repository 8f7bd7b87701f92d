import { and, asc, eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Queryable } from '../database';
import { drafts, type Draft, type DraftSummary } from '../schema/drafts';
import { messageLocations, messages } from '../schema/messages';

const { quote: _quote, ...summaryColumns } = getTableColumns(drafts);

export async function findDraft(db: Queryable, draftId: string): Promise<Draft | undefined> {
  const [draft] = await db.select().from(drafts).where(eq(drafts.id, draftId));
  return draft;
}

export async function findDraftByServerMessage(
  db: Queryable,
  messageId: string,
): Promise<Draft | undefined> {
  const [draft] = await db.select().from(drafts).where(eq(drafts.serverMessageId, messageId));
  return draft;
}

/** Oldest first. An omitted filter matches every draft. */
export function listDrafts(
  db: Queryable,
  { states, accountId }: { states?: Draft['state'][]; accountId?: string } = {},
): Promise<DraftSummary[]> {
  return db
    .select(summaryColumns)
    .from(drafts)
    .where(
      and(
        states && inArray(drafts.state, states),
        accountId === undefined ? undefined : eq(drafts.accountId, accountId),
      ),
    )
    .orderBy(asc(drafts.updatedAt));
}

export async function insertDraft(db: Queryable, draft: Draft): Promise<void> {
  await db.insert(drafts).values(draft).onConflictDoNothing();
}

/** Returns false, and changes nothing, if the draft is gone or in none of `expectedStates`. */
export async function setDraftFields(
  db: Queryable,
  draftId: string,
  fields: Partial<Draft>,
  expectedStates?: Draft['state'][],
): Promise<boolean> {
  const rows = await db
    .update(drafts)
    .set(fields)
    .where(and(eq(drafts.id, draftId), expectedStates && inArray(drafts.state, expectedStates)))
    .returning({ id: drafts.id });
  return rows.length > 0;
}

export async function deleteDraftRow(db: Queryable, draftId: string): Promise<void> {
  await db.delete(drafts).where(eq(drafts.id, draftId));
}

export async function findMessageIdByHeader(
  db: Queryable,
  mailboxId: string,
  messageIdHeader: string,
): Promise<string | undefined> {
  const [message] = await db
    .select({ id: messages.id })
    .from(messageLocations)
    .innerJoin(messages, eq(messages.id, messageLocations.messageId))
    .where(
      and(eq(messageLocations.mailboxId, mailboxId), eq(messages.messageIdHeader, messageIdHeader)),
    );
  return message?.id;
}
