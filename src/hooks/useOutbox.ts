import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listDrafts } from '@/db/compose/drafts';
import type { DraftSummary } from '@/db/schema/drafts';
import { DRAFTS_TOPIC } from '@/sync/drafts/draftCommands';
import { OUTBOX_STATES } from '@/sync/outbox/outboxCommands';

import { useMailContext } from './useMailContext';

/** The unsent messages of every account, oldest first. */
export function useOutbox(): UseQueryResult<DraftSummary[]> {
  const { db } = useMailContext();
  return useQuery({
    queryKey: [DRAFTS_TOPIC, 'outbox'],
    queryFn: () => listDrafts(db, { states: OUTBOX_STATES }),
  });
}

export function useOutboxSummary(): { count: number; failedCount: number } {
  const { data: drafts = [] } = useOutbox();
  return {
    count: drafts.length,
    failedCount: drafts.filter((draft) => draft.state === 'FAILED').length,
  };
}
