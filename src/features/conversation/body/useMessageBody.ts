import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { StoredMessageBody } from '@/db/schema/messages';
import { useMailContext } from '@/hooks/useMailContext';
import type { MailContext } from '@/sync/context';
import { loadMessageBody } from '@/sync/reading/loadMessageBody';

function getBodyQuery(context: MailContext, messageId: string) {
  return queryOptions({
    queryKey: ['messageBody', messageId],
    queryFn: () => loadMessageBody(context, messageId),
  });
}

/** Downloads the body if needed. A failed download is retried when the phone comes online. */
export function useMessageBody(messageId: string): UseQueryResult<StoredMessageBody> {
  const context = useMailContext();
  const query = useQuery(getBodyQuery(context, messageId));
  const { isError, refetch } = query;

  useEffect(() => {
    if (!isError) return;
    return context.services.isOnline.subscribe((isOnline) => {
      if (isOnline) void refetch();
    });
  }, [context, isError, refetch]);

  return query;
}

/** Returns the body once it has downloaded; undefined until then, on failure and without an id. */
export function useOptionalMessageBody(
  messageId: string | undefined,
): StoredMessageBody | undefined {
  const query = getBodyQuery(useMailContext(), messageId ?? '');
  return useQuery({ ...query, enabled: messageId !== undefined }).data;
}

/** Downloads the bodies beside `messageIds[index]`, once that message's own body has arrived. */
export function useNeighborPrefetch(messageIds: string[], index: number): void {
  const context = useMailContext();
  const queryClient = useQueryClient();
  const [previousId, currentId, nextId] = [-1, 0, 1].map((offset) => messageIds[index + offset]);

  useEffect(() => {
    async function prefetchInOrder(): Promise<void> {
      for (const messageId of [currentId, nextId, previousId]) {
        if (messageId) await queryClient.prefetchQuery(getBodyQuery(context, messageId));
      }
    }
    // `prefetchQuery` never rejects. Opening a message that failed tries it again.
    void prefetchInOrder();
  }, [context, queryClient, previousId, currentId, nextId]);
}
