import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';

import type { ThreadMessage } from '@/db/threads';
import type { ThreadListItem } from '@/lib/mailTypes';
import { getShortName } from '@/lib/reading/recipientSummary';
import { spacing } from '@/theme';

import { AttachmentChip } from './attachments/AttachmentChip';
import { MessageBody } from './body/MessageBody';
import { PAGE_MARGIN } from './layout';
import { getSender } from './messageAddresses';
import { MessageHeader } from './MessageHeader';
import { MessagePager } from './MessagePager';
import type { Step } from './messageSwipe';
import { ThreadTitle } from './ThreadTitle';
import { useOwnAddresses } from './useOwnAddresses';

/** An inline image of this size is a photo and not a logo, so it also gets a chip to share it. */
const MIN_PHOTO_BYTES = 100 * 1024;

interface MessagePageProps {
  thread: ThreadListItem;
  message: ThreadMessage;
  parentId: string | undefined;
  previousMessage: ThreadMessage | undefined;
  nextMessage: ThreadMessage | undefined;
  entryStep: Step | null;
  onStep(step: Step): void;
}

export function MessagePage({
  thread,
  message,
  parentId,
  previousMessage,
  nextMessage,
  entryStep,
  onStep,
}: MessagePageProps): ReactElement {
  const ownAddresses = useOwnAddresses();
  const [isBodyInteracting, setIsBodyInteracting] = useState(false);
  const scrollRef = useRef<Animated.ScrollView>(null);
  const files = message.attachments.filter(
    ({ isInline, sizeBytes }) => !isInline || sizeBytes >= MIN_PHOTO_BYTES,
  );

  function describeNeighbor(neighbor: ThreadMessage | undefined): string | null {
    if (!neighbor) return null;
    if (neighbor.isDraft) return 'your draft';
    const isOwn = ownAddresses.has(neighbor.senderEmail);
    const owner = isOwn ? 'your' : `${getShortName(getSender(neighbor))}’s`;
    return `${owner} ${neighbor.inReplyTo ? 'reply' : 'message'}`;
  }

  return (
    <MessagePager
      previousLabel={describeNeighbor(previousMessage)}
      nextLabel={describeNeighbor(nextMessage)}
      entryStep={entryStep}
      isSwipeEnabled={!isBodyInteracting}
      scrollRef={scrollRef}
      onStep={onStep}
    >
      <ThreadTitle thread={thread} />
      <MessageHeader message={message} />
      <MessageBody
        message={message}
        parentId={parentId}
        scrollRef={scrollRef}
        onInteractionChange={setIsBodyInteracting}
      />
      {files.length > 0 && (
        <View style={styles.files}>
          {files.map((attachment) => (
            <AttachmentChip key={attachment.id} attachment={attachment} />
          ))}
        </View>
      )}
    </MessagePager>
  );
}

const styles = StyleSheet.create({
  files: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
});
