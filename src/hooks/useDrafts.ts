import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { listDrafts } from '@/db/compose/drafts';
import type { DraftSummary } from '@/db/schema/drafts';
import { getThreadDetail } from '@/db/threads';
import { runInBackground } from '@/sync/context';
import { DRAFTS_TOPIC } from '@/sync/drafts/draftCommands';

import { useAccounts } from './useAccounts';
import { useMailContext } from './useMailContext';

/** The drafts whose latest revision is not on the server, newest first. Null is All inboxes. */
export function useLocalDrafts(accountId: string | null): DraftSummary[] {
  const { db } = useMailContext();
  const accounts = useAccounts().data ?? [];
  const { data: drafts = [] } = useQuery({
    queryKey: [DRAFTS_TOPIC, 'editing'],
    queryFn: () => listDrafts(db, { states: ['EDITING'] }),
  });
  const accountIds = accounts
    .filter((account) => (accountId ? account.id === accountId : account.includeInUnifiedInbox))
    .map((account) => account.id);

  return drafts
    .filter((draft) => draft.saveState !== 'UPLOADED' && accountIds.includes(draft.accountId))
    .reverse();
}

/** Returns a function that opens the newest draft of a thread in the Drafts mailbox. */
export function useOpenDraftThread(): (threadId: string) => void {
  const { db } = useMailContext();
  const router = useRouter();

  return useCallback(
    (threadId) => {
      async function openDraftThread(): Promise<void> {
        const detail = await getThreadDetail(db, threadId);
        const draft = detail?.messages.filter((message) => message.isDraft).at(-1);
        if (!draft) return;
        // After a double tap, push would leave a second editor, from which it could be sent again.
        router.navigate({ pathname: '/compose', params: { serverDraftMessageId: draft.id } });
      }
      runInBackground(openDraftThread());
    },
    [db, router],
  );
}
