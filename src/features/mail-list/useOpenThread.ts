import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { findMailboxByRole } from '@/db/mailboxes';
import { useOpenDraftThread } from '@/hooks/useDrafts';
import { useMailContext } from '@/hooks/useMailContext';
import type { MailboxRole, MailView, ThreadListItem, ThreadListSelector } from '@/lib/mailTypes';
import { runInBackground, type MailContext } from '@/sync/context';

/** The views whose mailbox changes what the conversation shows or what its actions do. */
const VIEW_ROLES: Partial<Record<MailView, MailboxRole>> = {
  sent: 'SENT',
  spam: 'SPAM',
  trash: 'TRASH',
};

async function findListMailboxId(
  { db }: MailContext,
  selector: ThreadListSelector,
  accountId: string,
): Promise<string | undefined> {
  if (selector.view === 'mailbox') return selector.mailboxId;
  const role = VIEW_ROLES[selector.view];
  return role && (await findMailboxByRole(db, accountId, role))?.id;
}

/** Returns a stable function that opens a row: in Compose for a draft, else as a conversation. */
export function useOpenThread(selector: ThreadListSelector): (item: ThreadListItem) => void {
  const router = useRouter();
  const context = useMailContext();
  const openDraftThread = useOpenDraftThread();

  return useCallback(
    (item) => {
      async function openConversation(): Promise<void> {
        const mailboxId = await findListMailboxId(context, selector, item.accountId);
        // Unlike push, navigate ignores the second tap of a double tap.
        router.navigate({
          pathname: '/thread/[threadId]',
          params: { threadId: item.id, ...(mailboxId !== undefined && { mailboxId }) },
        });
      }
      if (selector.view === 'drafts') openDraftThread(item.id);
      else runInBackground(openConversation());
    },
    [router, context, selector, openDraftThread],
  );
}
