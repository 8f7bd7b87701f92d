import { useMemo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { Text } from '@/components/Text';
import type { ThreadMessage } from '@/db/threads';

import { PAGE_MARGIN } from '../layout';
import { BodyDocument } from './BodyDocument';
import { BodyFailure } from './BodyFailure';
import { BodyPlaceholder } from './BodyPlaceholder';
import { prepareContent } from './messageDocument';
import { RemoteImagesBanner } from './RemoteImagesBanner';
import { useFontFaces } from './useFontFaces';
import { useMessageBody, useOptionalMessageBody } from './useMessageBody';
import { useRemoteImages } from './useRemoteImages';

interface MessageBodyProps {
  message: ThreadMessage;
  /** The message that `message` replies to. */
  parentId: string | undefined;
  scrollRef: RefObject<ScrollView | null>;
  onInteractionChange(isActive: boolean): void;
}

export function MessageBody({
  message,
  parentId,
  scrollRef,
  onInteractionChange,
}: MessageBodyProps): ReactElement {
  const { id, accountId, subject, snippet } = message;
  const { data: body, error, refetch } = useMessageBody(id);
  const fontFaces = useFontFaces();
  const images = useRemoteImages(message);
  const parentBody = useOptionalMessageBody(body && parentId);
  const content = useMemo(
    () => body && prepareContent(body, subject, parentBody),
    [body, subject, parentBody],
  );

  if (error) {
    return (
      <>
        <BodyPlaceholder snippet={snippet} isLoading={false} />
        <BodyFailure error={error} accountId={accountId} onRetry={() => void refetch()} />
      </>
    );
  }

  const placeholder = <BodyPlaceholder snippet={snippet} isLoading />;
  if (!body || fontFaces === undefined || images.isPending) return placeholder;
  if (!content) {
    return (
      <Text color="textTertiary" style={styles.emptyText}>
        This message has no text.
      </Text>
    );
  }
  return (
    <>
      {body.hasRemoteContent && <RemoteImagesBanner images={images} />}
      <BodyDocument
        content={content}
        fontFaces={fontFaces}
        allowsRemoteContent={images.areLoaded}
        placeholder={placeholder}
        accountId={accountId}
        scrollRef={scrollRef}
        onInteractionChange={onInteractionChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ emptyText: { marginHorizontal: PAGE_MARGIN } });
