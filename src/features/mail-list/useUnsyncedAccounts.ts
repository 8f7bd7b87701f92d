import { useQuery } from '@tanstack/react-query';

import { isAccountInScope } from '@/db/accounts';
import { isSearchedView, loadListSources } from '@/db/listSources';
import type { Account } from '@/db/schema/accounts';
import { useAccounts } from '@/hooks/useAccounts';
import { useMailContext } from '@/hooks/useMailContext';
import type { ThreadListSelector } from '@/lib/mailTypes';

/** Returns the accounts whose part of the list has never been fetched; undefined while loading. */
export function useUnsyncedAccounts(selector: ThreadListSelector): Account[] | undefined {
  const { db } = useMailContext();
  const accounts = useAccounts().data;
  const { data: sources } = useQuery({
    queryKey: ['mail', 'listSources', selector],
    queryFn: () => loadListSources(db, selector),
  });
  if (!accounts || !sources) return undefined;

  const unsyncedMailboxes = isSearchedView(selector.view)
    ? []
    : sources
        .flatMap((source) => source.mailboxes)
        .filter(({ syncedSince }) => syncedSince === null);
  return accounts.filter(
    (account) =>
      isAccountInScope(account, selector.scope) &&
      (account.lastSyncAt === null ||
        unsyncedMailboxes.some((mailbox) => mailbox.accountId === account.id)),
  );
}
