import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import type { SearchResult } from '@/db/search/searchThreads';
import { isDiscardRole } from '@/lib/mailboxRoles';

/** Returns a function that opens the matching message: in Compose if it is a draft. */
export function useOpenResult(): (result: SearchResult) => void {
  const router = useRouter();
  return ({ item, messageId, mailbox }) => {
    Keyboard.dismiss();
    if (mailbox.role === 'DRAFTS') {
      router.navigate({ pathname: '/compose', params: { serverDraftMessageId: messageId } });
      return;
    }
    const discardParams = isDiscardRole(mailbox.role) && { mailboxId: mailbox.id };
    router.navigate({
      pathname: '/thread/[threadId]',
      params: { threadId: item.id, messageId, ...discardParams },
    });
  };
}
