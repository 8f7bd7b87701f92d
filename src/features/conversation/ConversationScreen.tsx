import { CircleAlert, MailX } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenHeader } from '@/components/Screen';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useGoBack } from '@/hooks/useGoBack';
import { useThread } from '@/hooks/useThread';
import { spacing } from '@/theme';

import { Conversation } from './Conversation';
import { PAGE_MARGIN } from './layout';

interface ConversationScreenProps {
  threadId: string;
  messageId?: string;
  mailboxId?: string;
}

function ConversationSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading conversation" style={styles.skeleton}>
      <Skeleton width="72%" height={22} />
      <View style={styles.sender}>
        <Skeleton width={46} height={46} />
        <Skeleton width="40%" />
      </View>
      <Skeleton width="96%" />
      <Skeleton width="60%" />
    </SkeletonGroup>
  );
}

export function ConversationScreen({
  threadId,
  messageId,
  mailboxId,
}: ConversationScreenProps): ReactElement {
  const goBack = useGoBack();
  const { data, isError, isPending, refetch } = useThread(threadId, mailboxId);

  if (data && data.messages.length > 0) {
    return (
      <Conversation
        thread={data.item}
        messages={data.messages}
        initialMessageId={messageId}
        mailboxId={mailboxId}
      />
    );
  }

  function renderStatus(): ReactElement {
    if (isError) {
      return (
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title="Couldn’t open this conversation"
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      );
    }
    if (isPending) return <ConversationSkeleton />;
    return (
      <EmptyState
        icon={MailX}
        title="This conversation is gone"
        message="It was moved or deleted."
        action={{ label: 'Back to mail', onPress: goBack }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader onBack={goBack}>
        <View />
      </ScreenHeader>
      {renderStatus()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.sm },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
