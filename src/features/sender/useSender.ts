import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findSenderFacts, listThreadsWithPerson } from '@/db/senders';
import { useMailContext } from '@/hooks/useMailContext';
import type { SenderFacts } from '@/lib/avatars/resolveAvatar';
import type { ThreadListItem } from '@/lib/mailTypes';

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
