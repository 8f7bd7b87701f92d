import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findSenderFacts, listThreadsWithPerson } from '@/db/senders';
import type { ThreadListItem } from '@/lib/mailTypes';
import type { SenderFacts } from '@/lib/resolveAvatar';

import { useMailContext } from './useMailContext';

const RECENT_THREAD_COUNT = 4;

export function useSenderFacts(
  messageId: string | undefined,
  email: string,
): UseQueryResult<SenderFacts | null> {
  const { db } = useMailContext();
  return useQuery({
    queryKey: ['mail', 'senderFacts', messageId, email],
    queryFn: messageId ? () => findSenderFacts(db, messageId, email) : skipToken,
  });
}

export function useRecentThreads(email: string): UseQueryResult<ThreadListItem[]> {
  const { db } = useMailContext();
  return useQuery({
    queryKey: ['mail', 'recentThreads', email],
    queryFn: () => listThreadsWithPerson(db, email, RECENT_THREAD_COUNT),
  });
}
