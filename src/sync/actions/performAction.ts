import type { Queryable } from '@/db/database';
import { loadAccountMailboxes, type AccountMailboxes } from '@/db/mailboxes';
import type { MessageWithState } from '@/db/messages';
import { groupBy } from '@/lib/collections';
import type { MailboxLayout } from '@/lib/mailboxRoles';
import { applyChange, hasEffect, invertChange, type MessageState } from '@/lib/messageState';
import type { MessageChange } from '@/lib/pendingActionTypes';
import type { ThreadPlanner } from '@/lib/threadPlans';

import type { MailContext } from '../context';
import { enqueuePlans, type MessagePlan } from './enqueue';

export interface Undoable {
  undo(): Promise<void>;
}

/** Prepares an action for one account. Null leaves the account's threads as they are. */
export type CreatePlanner = (
  accountMailboxes: AccountMailboxes,
  tx: Queryable,
) => ThreadPlanner | null | Promise<ThreadPlanner | null>;

function selectEffectiveChanges(
  initialState: MessageState,
  changes: MessageChange[],
  layout: MailboxLayout,
): { effective: MessageChange[]; inverse: MessageChange[] } {
  const effective: MessageChange[] = [];
  const inverse: MessageChange[] = [];
  let state = initialState;
  for (const change of changes) {
    if (!hasEffect(state, change, layout)) continue;
    effective.push(change);
    inverse.unshift(...invertChange(state, change, layout));
    state = applyChange(state, change, layout);
  }
  return { effective, inverse };
}

export function emitQueueChange(context: MailContext): void {
  context.changes.emit('mail');
  context.changes.emit('pendingActions');
}

/** Plans and queues an action on the messages that `loadMessages` returns, in one transaction. */
export async function performAction(
  context: MailContext,
  loadMessages: (tx: Queryable) => Promise<MessageWithState[]>,
  createPlanner: CreatePlanner,
): Promise<Undoable> {
  const { db, services } = context;
  const plans: MessagePlan[] = [];
  const inversePlans: MessagePlan[] = [];

  await db.transaction(async (tx) => {
    const filed = (await loadMessages(tx)).filter((message) => message.mailboxIds.length > 0);
    for (const [accountId, messages] of groupBy(filed, (message) => message.accountId)) {
      const accountMailboxes = await loadAccountMailboxes(tx, accountId);
      const planThread = await createPlanner(accountMailboxes, tx);
      if (!planThread) continue;
      // `createPlanner` may have added a mailbox.
      const { layout } = await loadAccountMailboxes(tx, accountId);

      for (const threadMessages of groupBy(messages, (message) => message.threadId).values()) {
        for (const { message, changes } of planThread(threadMessages, layout)) {
          const { effective, inverse } = selectEffectiveChanges(message, changes, layout);
          if (effective.length === 0) continue;
          plans.push({ accountId, messageId: message.id, changes: effective });
          inversePlans.push({ accountId, messageId: message.id, changes: inverse });
        }
      }
    }
    await enqueuePlans(tx, plans, services.clock.now());
  });
  emitQueueChange(context);

  return {
    undo: async () => {
      await db.transaction((tx) => enqueuePlans(tx, inversePlans, services.clock.now()));
      emitQueueChange(context);
    },
  };
}
