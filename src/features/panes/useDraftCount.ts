import { useQuery } from '@tanstack/react-query';

import { countViewThreads } from '@/db/listSizes';
import { useLocalDrafts } from '@/hooks/useDrafts';
import type { ListSelection } from '@/hooks/useListSelection';
import { useMailContext } from '@/hooks/useMailContext';

/** Counts the drafts of the chosen scope, on the server and on this phone. */
export function useDraftCount({ account, scopeAccounts }: ListSelection): number {
  const { db } = useMailContext();
  const accountIds = scopeAccounts.map(({ id }) => id);
  const { data: serverCount = 0 } = useQuery({
    queryKey: ['mail', 'draftCount', accountIds],
    queryFn: () => countViewThreads(db, accountIds, 'drafts'),
  });
  return serverCount + useLocalDrafts(account?.id ?? null).length;
}
