import { useToast } from '@/components/overlay/ToastProvider';
import type { Account } from '@/db/schema/accounts';
import { useRevertNotices } from '@/hooks/useSyncStatus';
import { formatQuantity } from '@/lib/formatQuantity';
import type { RevertNotice } from '@/sync/context';

function describeAction({ kind, messageCount }: RevertNotice): string {
  const messages = messageCount > 1 ? formatQuantity(messageCount, 'message') : 'a message';
  switch (kind) {
    case 'SET_SEEN':
    case 'MARK_ALL_SEEN':
    case 'UNDO_MARK_ALL_SEEN':
      return 'update what’s read';
    case 'SET_FLAG':
      return 'change a star';
    case 'ADD_LABEL':
    case 'REMOVE_LABEL':
      return 'change a label';
    case 'MOVE':
      return `move ${messages}`;
    case 'DELETE':
    case 'DELETE_FROM_POP_SERVER':
      return `delete ${messages}`;
    case 'CREATE_MAILBOX':
      return 'create a folder';
  }
}

/** Tells the user about each queued action that the server refused for good. */
export function useRevertToasts(accounts: Account[]): void {
  const showToast = useToast();
  useRevertNotices((notice) => {
    const name = accounts.find(({ id }) => id === notice.accountId)?.shortName ?? 'your account';
    showToast({
      message: `Couldn’t ${describeAction(notice)} in ${name}. The change was undone.`,
      isError: true,
    });
  });
}
