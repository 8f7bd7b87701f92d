import { formatCount } from '@/components/Badge';
import { VIEW_APPEARANCE } from '@/components/mailViews';
import { getListKey } from '@/db/listSources';
import type { Account } from '@/db/schema/accounts';
import type { CountsByList } from '@/db/unreadCounts';
import type { ListSelection } from '@/hooks/useListSelection';
import { useMailboxes, useUnreadCounts } from '@/hooks/useMailboxes';
import { useIsOnline } from '@/hooks/useSyncStatus';

export interface ListHeading {
  title: string;
  /** "All inboxes" or the account's short name. */
  scopeName: string;
  /** The unread count or the state of the sync. Null while there is nothing to say. */
  status: string | null;
  /** True if the list shows a folder that no longer exists. */
  isMailboxMissing: boolean;
}

function getSyncStatus(accounts: Account[], isOnline: boolean): string | null {
  if (!isOnline) return 'Offline';
  if (accounts.some((account) => account.syncState === 'SYNCING')) return 'Checking…';
  const isCurrent = accounts.every((account) => account.lastSyncAt !== null && !account.lastError);
  return isCurrent ? 'Up to date' : null;
}

export function useListHeading({ selector, account, scopeAccounts }: ListSelection): ListHeading {
  const isOnline = useIsOnline();
  const mailboxes = useMailboxes(account?.id).data;
  const allCounts = useUnreadCounts().data;
  const counts: CountsByList | undefined = account
    ? allCounts?.byAccount[account.id]
    : allCounts?.unified;

  const isMailbox = selector.view === 'mailbox';
  const mailbox = isMailbox ? mailboxes?.find(({ id }) => id === selector.mailboxId) : undefined;
  const unreadCount = counts?.[getListKey(selector)] ?? 0;

  return {
    title: isMailbox ? (mailbox?.displayName ?? '') : VIEW_APPEARANCE[selector.view].title,
    scopeName: account?.shortName ?? 'All inboxes',
    status:
      unreadCount > 0
        ? `${formatCount(unreadCount)} unread`
        : getSyncStatus(scopeAccounts, isOnline),
    isMailboxMissing: isMailbox && mailboxes !== undefined && mailbox === undefined,
  };
}
