import { groupBy } from '@/lib/collections';
import type { MailboxLayout } from '@/lib/mailboxRoles';
import { applyChange, getServerState, isSameState, type MessageState } from '@/lib/messageState';
import { isMessageChange } from '@/lib/pendingActionTypes';

import { inList, type Queryable } from './database';
import { listLocationsByMessage } from './locations';
import { loadAccountMailboxes } from './mailboxes';
import { listMessageStates, type MessageWithState } from './messages';
import { listActionsByMessage } from './pendingActions';
import { refreshThreads } from './refreshThreads';
import { messages } from './schema/messages';

export interface DerivedMessage {
  stored: MessageWithState;
  /** The server's state with the pending actions applied in order. */
  state: MessageState;
  /** True if no mailbox holds the message and no pending action names it. */
  isOrphan: boolean;
}

export async function deriveMessageStates(
  tx: Queryable,
  layout: MailboxLayout,
  messageIds: string[],
): Promise<DerivedMessage[]> {
  const storedMessages = await listMessageStates(tx, messageIds);
  const locationsByMessage = await listLocationsByMessage(tx, messageIds);
  const actionsByMessage = await listActionsByMessage(tx, messageIds);

  return storedMessages.map((stored) => {
    const locations = locationsByMessage.get(stored.id);
    const actions = actionsByMessage.get(stored.id) ?? [];
    const serverState = locations
      ? getServerState(locations, layout)
      : { seen: stored.seen, flagged: stored.flagged, mailboxIds: [] };
    const state = actions
      .map((action) => action.payload)
      .filter(isMessageChange)
      .reduce((previous, change) => applyChange(previous, change, layout), serverState);
    return { stored, state, isOrphan: !locations && actions.length === 0 };
  });
}

/**
 * Stores the derived state of `messageIds`, deletes orphans, and updates the lists. Every write
 * to a message's locations or pending actions ends with this call.
 */
export async function refreshMessages(
  tx: Queryable,
  accountId: string,
  messageIds: string[],
): Promise<void> {
  if (messageIds.length === 0) return;
  const { layout } = await loadAccountMailboxes(tx, accountId);
  const derived = await deriveMessageStates(tx, layout, messageIds);
  const orphans = derived.filter(({ isOrphan }) => isOrphan);
  const changed = derived.filter(
    ({ stored, state, isOrphan }) => !isOrphan && !isSameState(stored, state),
  );
  const matchMessages = (group: DerivedMessage[]) =>
    inList(
      messages.id,
      group.map(({ stored }) => stored.id),
    );

  if (orphans.length > 0) await tx.delete(messages).where(matchMessages(orphans));
  for (const group of groupBy(changed, ({ state }) => JSON.stringify(state)).values()) {
    await tx
      .update(messages)
      .set({ ...group[0]?.state })
      .where(matchMessages(group));
  }
  const threadIds = [...orphans, ...changed].map(({ stored }) => stored.threadId);
  await refreshThreads(tx, accountId, threadIds);
}
