import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Sheet } from '@/components/overlay/Sheet';
import { Screen } from '@/components/Screen';
import type { ThreadMessage } from '@/db/threads';
import { useGoBack } from '@/hooks/useGoBack';
import { formatQuantity } from '@/lib/formatQuantity';
import type { ThreadListItem } from '@/lib/mailTypes';
import { useServices } from '@/services/ServicesProvider';

import { useNeighborPrefetch } from './body/useMessageBody';
import { ConversationActionBar } from './ConversationActionBar';
import { ConversationTopBar } from './ConversationTopBar';
import { MessagePage } from './MessagePage';
import type { Step } from './messageSwipe';
import { ThreadNavigator } from './ThreadNavigator';
import { useConversationActions } from './useConversationActions';
import { useReadingPosition } from './useReadingPosition';

interface ConversationProps {
  thread: ThreadListItem;
  /** Oldest first, and never empty. */
  messages: ThreadMessage[];
  initialMessageId?: string;
  mailboxId?: string;
}

export function Conversation({
  thread,
  messages,
  initialMessageId,
  mailboxId,
}: ConversationProps): ReactElement {
  const { system } = useServices();
  const goBack = useGoBack();
  const [isNavigatorOpen, setIsNavigatorOpen] = useState(false);
  const { index, entryStep, newMessageIds, showMessage } = useReadingPosition(
    thread,
    messages,
    initialMessageId,
  );
  const message = messages[index] as ThreadMessage;
  const parent = messages.find(
    ({ messageIdHeader }) => messageIdHeader !== null && messageIdHeader === message.inReplyTo,
  );
  const actions = useConversationActions(thread, message, mailboxId);
  useNeighborPrefetch(
    messages.map(({ id }) => id),
    index,
  );

  function stepThroughThread(step: Step): void {
    system.playHaptic('impact');
    AccessibilityInfo.announceForAccessibility(`Message ${index + step + 1} of ${messages.length}`);
    showMessage(index + step);
  }

  function selectMessage(selectedIndex: number): void {
    setIsNavigatorOpen(false);
    showMessage(selectedIndex);
  }

  return (
    <Screen>
      <ConversationTopBar
        index={index}
        messageCount={messages.length}
        onBack={goBack}
        onOpenNavigator={() => setIsNavigatorOpen(true)}
        onOpenMenu={actions.openMenu}
      />
      <MessagePage
        key={message.id}
        thread={thread}
        message={message}
        parentId={parent?.id}
        previousMessage={messages[index - 1]}
        nextMessage={messages[index + 1]}
        entryStep={entryStep}
        onStep={stepThroughThread}
      />
      <ConversationActionBar message={message} actions={actions} />
      <Sheet
        isOpen={isNavigatorOpen}
        initialScrollFraction={index / Math.max(1, messages.length - 1)}
        title={formatQuantity(messages.length, 'message')}
        onClose={() => setIsNavigatorOpen(false)}
      >
        <ThreadNavigator
          messages={messages}
          currentIndex={index}
          newMessageIds={newMessageIds}
          onSelect={selectMessage}
        />
      </Sheet>
    </Screen>
  );
}
