import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getThreadDetail, type ThreadDetail } from '@/db/threads';

import { useMailContext } from './useMailContext';

/** The data is null if the thread no longer exists. */
export function useThread(
  threadId: string,
  mailboxId?: string,
): UseQueryResult<ThreadDetail | null> {
  const { db } = useMailContext();
  return useQuery({
    queryKey: ['mail', 'thread', threadId, mailboxId],
    queryFn: () => db.transaction((tx) => getThreadDetail(tx, threadId, mailboxId)),
    // A reopened thread must not start from the messages and read state of the last visit.
    gcTime: 0,
  });
}
