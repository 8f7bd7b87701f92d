import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import type { ThreadMessage } from '@/db/threads';
import { useMessageBody } from '@/hooks/useMessageBody';

import { PAGE_MARGIN } from '../layout';
import { BodyDocument } from './BodyDocument';
import { BodyFailure } from './BodyFailure';
import { BodyPlaceholder } from './BodyPlaceholder';
import { prepareContent } from './messageDocument';
import { RemoteImagesBanner } from './RemoteImagesBanner';
import { useFontFaces } from './useFontFaces';
import { useOpenLink } from './useOpenLink';
import { useRemoteImages } from './useRemoteImages';

interface MessageBodyProps {
  message: ThreadMessage;
  onInteractionChange(isActive: boolean): void;
}

export function MessageBody({ message, onInteractionChange }: MessageBodyProps): ReactElement {
  const { id, accountId, subject, snippet } = message;
  const { data: body, error, refetch } = useMessageBody(id);
  const fontFaces = useFontFaces();
  const images = useRemoteImages(message);
  const openLink = useOpenLink(accountId);
  const content = useMemo(() => body && prepareContent(body, subject), [body, subject]);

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
        onLinkPress={openLink}
        onInteractionChange={onInteractionChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ emptyText: { marginHorizontal: PAGE_MARGIN } });
