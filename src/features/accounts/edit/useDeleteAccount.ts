import { router } from 'expo-router';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { useToast } from '@/components/overlay/ToastProvider';
import { listDrafts } from '@/db/compose/drafts';
import type { Account } from '@/db/schema/accounts';
import { useMailContext } from '@/hooks/useMailContext';
import { formatQuantity } from '@/lib/formatQuantity';
import { deleteAccount } from '@/sync/accounts';

function describeConsequences(account: Account, unsentCount: number): string {
  const storedMail =
    account.protocol === 'POP'
      ? 'Its mail leaves this phone. Sent mail, and mail that’s no longer on the server, will be gone for good.'
      : 'Its mail leaves this phone and stays on the server.';
  if (unsentCount === 0) return storedMail;
  return `${formatQuantity(unsentCount, 'unsent message')} will be lost. ${storedMail}`;
}

/** Returns a function that asks for confirmation and then deletes `account`. */
export function useDeleteAccount(account: Account): () => Promise<void> {
  const context = useMailContext();
  const dialogs = useDialogs();
  const showToast = useToast();

  async function confirmAndDelete(): Promise<void> {
    const unsentDrafts = await listDrafts(context.db, {
      accountId: account.id,
      states: ['EDITING', 'QUEUED', 'SENDING', 'FAILED'],
    });
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${account.shortName}?`,
      message: describeConsequences(account, unsentDrafts.length),
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(context, account.id);
    showToast({ message: `${account.shortName} was deleted` });
    if (router.canGoBack()) router.back();
  }

  return () =>
    confirmAndDelete().catch(() =>
      showToast({ message: 'Couldn’t delete this account. Try again.', isError: true }),
    );
}
