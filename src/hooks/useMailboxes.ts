import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMailboxes } from '@/db/mailboxes';
import type { Mailbox } from '@/db/schema/mailboxes';
import { getUnreadCounts, type UnreadCounts } from '@/db/unreadCounts';

import { useMailContext } from './useMailContext';

/** Returns the mailboxes of one account or of all, ordered by path. */
export function useMailboxes(accountId?: string): UseQueryResult<Mailbox[]> {
  const { db } = useMailContext();
  return useQuery({
    queryKey: ['mail', 'mailboxes', accountId],
    queryFn: () => listMailboxes(db, accountId),
  });
}

export function useUnreadCounts(): UseQueryResult<UnreadCounts> {
  const { db } = useMailContext();
  return useQuery({
    queryKey: ['mail', 'unreadCounts'],
    queryFn: () => db.transaction(getUnreadCounts),
  });
}
