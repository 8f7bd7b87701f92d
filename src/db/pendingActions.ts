import { and, asc, eq, notExists } from 'drizzle-orm';

import { groupBy } from '@/lib/collections';
import type { ActionPayload } from '@/lib/pendingActionTypes';

import { inList, insertMissingRows, type Queryable } from './database';
import { pendingActionMessages, pendingActions, type PendingAction } from './schema/pendingActions';

export interface LinkedAction {
  actionId: number;
  messageId: string;
  payload: ActionPayload;
  isDispatched: boolean;
}

/** Returns the queue of one account or of all, in order. */
export function listPendingActions(db: Queryable, accountId?: string): Promise<PendingAction[]> {
  return db
    .select()
    .from(pendingActions)
    .where(accountId ? eq(pendingActions.accountId, accountId) : undefined)
    .orderBy(asc(pendingActions.id));
}

/** Returns each message's pending actions in queue order. */
export async function listActionsByMessage(
  db: Queryable,
  messageIds: string[],
): Promise<Map<string, LinkedAction[]>> {
  const rows = await db
    .select({
      actionId: pendingActionMessages.actionId,
      messageId: pendingActionMessages.messageId,
      payload: pendingActions.payload,
      isDispatched: pendingActions.isDispatched,
    })
    .from(pendingActionMessages)
    .innerJoin(pendingActions, eq(pendingActions.id, pendingActionMessages.actionId))
    .where(inList(pendingActionMessages.messageId, messageIds));
  rows.sort((left, right) => left.actionId - right.actionId);
  return groupBy(rows, (row) => row.messageId);
}

export async function listActionMessageIds(db: Queryable, actionId: number): Promise<string[]> {
  const rows = await db
    .select({ messageId: pendingActionMessages.messageId })
    .from(pendingActionMessages)
    .where(eq(pendingActionMessages.actionId, actionId));
  return rows.map((row) => row.messageId);
}

export async function insertPendingAction(
  db: Queryable,
  action: Pick<PendingAction, 'accountId' | 'payload' | 'createdAt'>,
  messageIds: string[] = [],
): Promise<number> {
  const [inserted] = await db
    .insert(pendingActions)
    .values(action)
    .returning({ id: pendingActions.id });
  if (!inserted) throw new Error('The insert into pending_actions returned no row.');
  const links = messageIds.map((messageId) => ({ actionId: inserted.id, messageId }));
  await insertMissingRows(db, pendingActionMessages, links);
  return inserted.id;
}

export async function findPendingAction(
  db: Queryable,
  actionId: number,
): Promise<PendingAction | undefined> {
  const [action] = await db.select().from(pendingActions).where(eq(pendingActions.id, actionId));
  return action;
}

export async function setPendingActionFields(
  db: Queryable,
  actionId: number,
  fields: Partial<PendingAction>,
): Promise<void> {
  await db.update(pendingActions).set(fields).where(eq(pendingActions.id, actionId));
}

export async function deletePendingAction(db: Queryable, actionId: number): Promise<void> {
  await db.delete(pendingActions).where(eq(pendingActions.id, actionId));
}

/** Removes each link, and deletes the actions that are left without a message. */
export async function unlinkMessages(
  db: Queryable,
  links: Pick<LinkedAction, 'actionId' | 'messageId'>[],
): Promise<void> {
  for (const [actionId, group] of groupBy(links, (link) => link.actionId)) {
    const isOfAction = eq(pendingActionMessages.actionId, actionId);
    const messageIds = group.map((link) => link.messageId);
    await db
      .delete(pendingActionMessages)
      .where(and(isOfAction, inList(pendingActionMessages.messageId, messageIds)));
    const remainingLinks = db.select().from(pendingActionMessages).where(isOfAction);
    await db
      .delete(pendingActions)
      .where(and(eq(pendingActions.id, actionId), notExists(remainingLinks)));
  }
}
