import type { Queryable } from '@/db/database';
import { listUnresolvedOfMessages } from '@/db/locations';
import { listMessageIdsWithoutBody } from '@/db/messages';
import { listActionMessageIds, listActionsByMessage } from '@/db/pendingActions';
import type { PendingAction } from '@/db/schema/pendingActions';

async function listBlockedMessageIds(
  db: Queryable,
  action: PendingAction,
  messageIds: string[],
): Promise<string[]> {
  // A deleted message stays readable in Trash, so its download comes first.
  if (action.payload.kind === 'DELETE_FROM_POP_SERVER') {
    return listMessageIdsWithoutBody(db, messageIds);
  }
  // A local Sent copy has no UID until a sync reports the server's copy.
  const localCopyIds = (await listUnresolvedOfMessages(db, messageIds))
    .filter((location) => location.isLocalCopy)
    .map((location) => location.messageId);
  // Once it has a UID, the actions that were skipped for it must be sent first.
  const actionsByMessage = await listActionsByMessage(db, messageIds);
  const idsWithEarlierAction = messageIds.filter((id) =>
    actionsByMessage.get(id)?.some(({ actionId }) => actionId < action.id),
  );
  return [...localCopyIds, ...idsWithEarlierAction];
}

/** Separates the messages for which `action` can be sent now from those that stay queued. */
export async function partitionActionMessages(
  db: Queryable,
  action: PendingAction,
): Promise<{ readyIds: string[]; hasBlockedMessages: boolean }> {
  const messageIds = await listActionMessageIds(db, action.id);
  const blockedIds = new Set(await listBlockedMessageIds(db, action, messageIds));
  return {
    readyIds: messageIds.filter((id) => !blockedIds.has(id)),
    hasBlockedMessages: blockedIds.size > 0,
  };
}
