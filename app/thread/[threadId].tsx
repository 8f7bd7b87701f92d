import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConversationScreen } from '@/features/conversation/ConversationScreen';

export default function ThreadRoute(): ReactElement {
  const { threadId, messageId, mailboxId } = useLocalSearchParams<{
    threadId: string;
    messageId?: string;
    mailboxId?: string;
  }>();
  return (
    <ConversationScreen
      key={threadId}
      threadId={threadId}
      messageId={messageId}
      mailboxId={mailboxId}
    />
  );
}
