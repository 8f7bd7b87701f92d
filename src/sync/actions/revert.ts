import type { Queryable } from '@/db/database';
import { updateLocations } from '@/db/locations';
import { findMailbox, findMailboxByRole } from '@/db/mailboxes';
import { deletePendingAction, listActionMessageIds } from '@/db/pendingActions';
import { refreshMessages } from '@/db/refreshMessages';
import type { PendingAction } from '@/db/schema/pendingActions';

import type { MailContext } from '../context';
import { removeMailbox } from '../mailboxList';

/** Takes back the local changes that are not derived from the pending action itself. */
async function revertStoredChanges(
  tx: Queryable,
  { accountId, payload }: PendingAction,
  messageIds: string[],
): Promise<void> {
  if (payload.kind === 'CREATE_MAILBOX') {
    const mailbox = await findMailbox(tx, payload.mailboxId);
    if (mailbox?.isLocal) await removeMailbox(tx, mailbox);
  }
  if (payload.kind === 'DELETE_FROM_POP_SERVER') {
    const trash = await findMailboxByRole(tx, accountId, 'TRASH');
    await updateLocations(tx, messageIds, (locations) =>
      locations.map((location) =>
        location.mailboxId === trash?.id ? { ...location, mailboxId: payload.mailboxId } : location,
      ),
    );
  }
}

/** Drops the action, tells the user, and resyncs, since a request that timed out may have run. */
export async function revertAction(context: MailContext, action: PendingAction): Promise<void> {
  const { accountId, payload } = action;
  const messageCount = await context.db.transaction(async (tx) => {
    const messageIds = await listActionMessageIds(tx, action.id);
    await deletePendingAction(tx, action.id);
    await revertStoredChanges(tx, action, messageIds);
    await refreshMessages(tx, accountId, messageIds);
    return messageIds.length;
  });
  context.revertNotices.emit({ accountId, kind: payload.kind, messageCount });
  context.syncRequests.emit(accountId);
}
