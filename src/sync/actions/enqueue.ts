import type { Queryable } from '@/db/database';
import { loadAccountMailboxes, type AccountMailboxes } from '@/db/mailboxes';
import { updateLocations } from '@/db/locations';
import {
  insertPendingAction,
  listActionsByMessage,
  unlinkMessages,
  type LinkedAction,
} from '@/db/pendingActions';
import { deriveMessageStates, refreshMessages } from '@/db/refreshMessages';
import { groupBy } from '@/lib/collections';
import { applyConfirmedChange } from '@/lib/locations';
import { hasEffect, isOppositeChange, isSameField } from '@/lib/messageState';
import { isMessageChange, type MessageChange } from '@/lib/pendingActionTypes';

/** The changes to one message, in the order in which they apply. */
export interface MessagePlan {
  accountId: string;
  messageId: string;
  changes: MessageChange[];
}

interface Batch {
  change: MessageChange;
  messageIds: string[];
}

/** Groups equal changes. Each message's first change precedes every message's second. */
function groupIntoBatches(plans: MessagePlan[]): Batch[] {
  const steps = plans
    .flatMap(({ messageId, changes }) =>
      changes.map((change, stepIndex) => ({ messageId, change, stepIndex })),
    )
    .sort((left, right) => left.stepIndex - right.stepIndex);
  const groups = groupBy(steps, ({ stepIndex, change }) => JSON.stringify([stepIndex, change]));
  return [...groups.values()].flatMap((group) =>
    group[0] ? { change: group[0].change, messageIds: group.map((step) => step.messageId) } : [],
  );
}

function findCancellable(actions: LinkedAction[], change: MessageChange): LinkedAction | undefined {
  const last = actions
    .filter(({ payload }) => isMessageChange(payload) && isSameField(payload, change))
    .at(-1);
  if (!last || last.isDispatched || !isMessageChange(last.payload)) return undefined;
  return isOppositeChange(last.payload, change) ? last : undefined;
}

async function enqueueBatch(
  tx: Queryable,
  { account, layout }: AccountMailboxes,
  { change, messageIds }: Batch,
  createdAt: number,
): Promise<void> {
  const actionsByMessage = await listActionsByMessage(tx, messageIds);
  const cancelled = [...actionsByMessage.values()].flatMap(
    (actions) => findCancellable(actions, change) ?? [],
  );
  await unlinkMessages(tx, cancelled);

  // A cancelled flag may still need its action, if the server's value changed in the meantime.
  const settledIds = new Set(change.kind === 'MOVE' ? cancelled.map((a) => a.messageId) : []);
  const affectedIds = (await deriveMessageStates(tx, layout, messageIds))
    .filter(({ stored, state }) => !settledIds.has(stored.id) && hasEffect(state, change, layout))
    .map(({ stored }) => stored.id);
  if (affectedIds.length > 0) {
    await insertPendingAction(
      tx,
      { accountId: account.id, payload: change, createdAt },
      affectedIds,
    );
  }
}

/** POP state lives only on the phone, so a change is final at once. Only a delete may be sent. */
async function applyPopBatch(
  tx: Queryable,
  { account, layout }: AccountMailboxes,
  { change, messageIds }: Batch,
  createdAt: number,
): Promise<void> {
  const affectedIds = (await deriveMessageStates(tx, layout, messageIds))
    .filter(({ state }) => hasEffect(state, change, layout))
    .map(({ stored }) => stored.id);
  await updateLocations(tx, affectedIds, (locations) =>
    applyConfirmedChange(locations, change, layout),
  );
  if (change.kind !== 'MOVE' || affectedIds.length === 0) return;

  if (layout.getRole(change.sourceMailboxId) === 'TRASH') {
    const deletes = [...(await listActionsByMessage(tx, affectedIds)).values()].flat();
    await unlinkMessages(tx, deletes);
  } else if (layout.getRole(change.mailboxId) === 'TRASH' && account.deleteFromServer) {
    const payload = { kind: 'DELETE_FROM_POP_SERVER', mailboxId: change.sourceMailboxId } as const;
    await insertPendingAction(tx, { accountId: account.id, payload, createdAt }, affectedIds);
  }
}

/** Queues each plan's changes, or cancels their opposites, and applies them to the local state. */
export async function enqueuePlans(
  tx: Queryable,
  plans: MessagePlan[],
  createdAt: number,
): Promise<void> {
  for (const [accountId, accountPlans] of groupBy(plans, (plan) => plan.accountId)) {
    const accountMailboxes = await loadAccountMailboxes(tx, accountId);
    const applyBatch = accountMailboxes.account.protocol === 'POP' ? applyPopBatch : enqueueBatch;
    for (const batch of groupIntoBatches(accountPlans)) {
      await applyBatch(tx, accountMailboxes, batch, createdAt);
    }
    const messageIds = accountPlans.map((plan) => plan.messageId);
    await refreshMessages(tx, accountId, messageIds);
  }
}
