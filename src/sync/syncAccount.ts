import { GatewayError } from '@/api/errors';
import { findAccount, listAccounts } from '@/db/accounts';
import type { MailboxRole } from '@/lib/mailTypes';

import { recordAccountError, setAccountStatus } from './accountStatus';
import { flushPendingActions } from './actions/flush';
import { runInBackground, type MailContext } from './context';
import { syncMailboxes } from './syncMailboxes';

/** Synced on every fetch. Other mailboxes are synced when they are opened. */
export const ALWAYS_SYNCED_ROLES: MailboxRole[] = ['INBOX', 'SENT', 'DRAFTS'];

async function runAfterSyncHooks(context: MailContext, accountId: string): Promise<void> {
  const account = await findAccount(context.db, accountId);
  if (!account) return;
  await Promise.all(context.extensions.map((extension) => extension.afterSync?.(context, account)));
  // Actions wait for a working sign-in, and a POP delete for its message's download.
  context.changes.emit('pendingActions');
}

/**
 * Sends the account's pending actions, then fetches its changes, including those of `mailboxIds`.
 * Does nothing offline. A `GatewayError` is not thrown but stored in the account's `lastError`.
 */
export async function syncAccount(
  context: MailContext,
  accountId: string,
  { mailboxIds = [] }: { mailboxIds?: string[] } = {},
): Promise<void> {
  const { services, syncProgress } = context;
  if (!services.isOnline.getValue()) return;

  await setAccountStatus(context, accountId, { syncState: 'SYNCING' });
  try {
    await flushPendingActions(context, accountId);
    const { removedCount } = await syncMailboxes(context, accountId, {
      selectMailbox: ({ id, role }) =>
        ALWAYS_SYNCED_ROLES.includes(role) || mailboxIds.includes(id),
      includeMailboxList: true,
      onProgress: (progress) => syncProgress.setState({ [accountId]: progress }),
    });
    // With labels, only All Mail tells whether a removed message was archived or deleted.
    if (removedCount > 0) {
      await syncMailboxes(context, accountId, { selectMailbox: ({ role }) => role === 'ALL' });
    }
  } catch (error) {
    await recordAccountError(context, accountId, error);
    if (error instanceof GatewayError) return;
    // Deleting the account in the middle of a sync makes the remaining writes fail.
    if (!(await findAccount(context.db, accountId))) return;
    throw error;
  } finally {
    syncProgress.setState({ [accountId]: undefined });
  }

  const lastSyncAt = services.clock.now();
  await setAccountStatus(context, accountId, { syncState: 'IDLE', lastError: null, lastSyncAt });
  runInBackground(runAfterSyncHooks(context, accountId));
}

export async function syncAllAccounts(context: MailContext): Promise<void> {
  const accounts = await listAccounts(context.db);
  await Promise.all(accounts.map((account) => syncAccount(context, account.id)));
}
