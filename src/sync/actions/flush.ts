import { GatewayError, requiresSignIn, type GatewayErrorCode } from '@/api/errors';
import { findAccount } from '@/db/accounts';
import { listLocationsByMessage } from '@/db/locations';
import { loadAccountMailboxes } from '@/db/mailboxes';
import {
  deletePendingAction,
  findPendingAction,
  listActionMessageIds,
  listPendingActions,
  setPendingActionFields,
  unlinkMessages,
} from '@/db/pendingActions';
import { refreshMessages } from '@/db/refreshMessages';
import type { PendingAction } from '@/db/schema/pendingActions';
import { isMessageChange } from '@/lib/pendingActionTypes';

import { recordAccountError } from '../accountStatus';
import type { MailContext } from '../context';
import { syncMailboxes } from '../syncMailboxes';
import { partitionActionMessages } from './blockedMessages';
import { dispatchMessageChange, prepareMessageChange } from './dispatchMessageChange';
import { dispatchServerOnlyChange } from './dispatchServerOnlyChange';
import { emitQueueChange } from './performAction';
import { revertAction } from './revert';

export const MAX_ATTEMPTS = 5;

/** Doubles after each failed attempt. */
export const FIRST_RETRY_DELAY_MS = 5000;

const PERMANENT_ERROR_CODES: GatewayErrorCode[] = [
  'mailbox_not_found',
  'operation_unsupported',
  'invalid_request',
  'size_limit_exceeded',
];

/** Returns the action that is first in line, or undefined if none may be sent. */
export async function findNextAction(
  { db, services }: MailContext,
  accountId: string,
): Promise<PendingAction | undefined> {
  const account = await findAccount(db, accountId);
  if (!account || requiresSignIn(account.lastError?.code)) return undefined;
  if (!services.isOnline.getValue()) return undefined;

  for (const action of await listPendingActions(db, accountId)) {
    const { readyIds, hasBlockedMessages } = await partitionActionMessages(db, action);
    if (readyIds.length > 0 || !hasBlockedMessages) return action;
  }
  return undefined;
}

/** Sends the action for its ready messages and stores the result. Runs under the account's lock. */
async function dispatchAction(context: MailContext, actionId: number): Promise<void> {
  const { db, confirmedActionCounts } = context;
  // The user may have cancelled the action, or part of it, until now.
  const claimed = await db.transaction(async (tx) => {
    const action = await findPendingAction(tx, actionId);
    await setPendingActionFields(tx, actionId, { isDispatched: true });
    return action && { action, ...(await partitionActionMessages(tx, action)) };
  });
  if (!claimed) return;

  const { action, readyIds: messageIds, hasBlockedMessages } = claimed;
  const { accountId, payload, isDispatched: isRetry } = action;
  const accountMailboxes = await loadAccountMailboxes(db, accountId);
  const dispatch = { accountMailboxes, messageIds, isRetry };
  const commit = isMessageChange(payload)
    ? await dispatchMessageChange(context, dispatch, payload)
    : await dispatchServerOnlyChange(context, dispatch, payload);

  await db.transaction(async (tx) => {
    await commit(tx);
    if (hasBlockedMessages) {
      const sentLinks = messageIds.map((messageId) => ({ actionId, messageId }));
      await unlinkMessages(tx, sentLinks);
      await setPendingActionFields(tx, actionId, { isDispatched: false, attempts: 0 });
    } else {
      await deletePendingAction(tx, actionId);
    }
    await refreshMessages(tx, accountId, messageIds);
  });
  confirmedActionCounts.set(accountId, (confirmedActionCounts.get(accountId) ?? 0) + 1);
}

async function attemptAction(context: MailContext, action: PendingAction): Promise<void> {
  const { id, accountId, payload } = action;
  if (isMessageChange(payload)) {
    const messageIds = await listActionMessageIds(context.db, id);
    await prepareMessageChange(context, accountId, payload, messageIds);
  }
  await context.runExclusive(accountId, () => dispatchAction(context, id));
}

async function resyncActionMailboxes(context: MailContext, action: PendingAction): Promise<void> {
  const messageIds = await listActionMessageIds(context.db, action.id);
  const locations = [...(await listLocationsByMessage(context.db, messageIds)).values()].flat();
  const mailboxIds = new Set(locations.map((location) => location.mailboxId));
  if ('mailboxId' in action.payload) mailboxIds.add(action.payload.mailboxId);
  await syncMailboxes(context, action.accountId, { selectMailbox: ({ id }) => mailboxIds.has(id) });
}

async function attemptWithCurrentUids(context: MailContext, action: PendingAction): Promise<void> {
  try {
    await attemptAction(context, action);
  } catch (error) {
    if (!(error instanceof GatewayError) || error.code !== 'uid_validity_changed') throw error;
    await resyncActionMailboxes(context, action);
    await attemptAction(context, action);
  }
}

/** No attempt counts while the phone is offline or the account needs a sign-in. */
async function recordFailure(
  context: MailContext,
  actionId: number,
  error: GatewayError,
): Promise<void> {
  const { db, services } = context;
  const action = await findPendingAction(db, actionId);
  if (!action || !services.isOnline.getValue()) return;
  if (requiresSignIn(error.code)) return recordAccountError(context, action.accountId, error);

  const attempts = action.attempts + 1;
  if (attempts >= MAX_ATTEMPTS || PERMANENT_ERROR_CODES.includes(error.code)) {
    return revertAction(context, action);
  }
  const nextAttemptAt = services.clock.now() + FIRST_RETRY_DELAY_MS * 2 ** (attempts - 1);
  await setPendingActionFields(db, actionId, { attempts, nextAttemptAt });
}

/** Sends the account's queue in order, until it is empty or its first action has to wait. */
export function flushPendingActions(context: MailContext, accountId: string): Promise<void> {
  return context.runExclusive(`flush:${accountId}`, async () => {
    for (;;) {
      const action = await findNextAction(context, accountId);
      if (!action || action.nextAttemptAt > context.services.clock.now()) return;
      try {
        await attemptWithCurrentUids(context, action);
      } catch (error) {
        if (error instanceof GatewayError) await recordFailure(context, action.id, error);
        // Deleting the account in the middle of a request makes the remaining writes fail.
        else if (await findAccount(context.db, accountId)) throw error;
      }
      emitQueueChange(context);
    }
  });
}
