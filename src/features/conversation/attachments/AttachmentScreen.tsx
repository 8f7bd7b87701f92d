import { FileQuestion, FileX, Share } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { formatFileSize } from '@/lib/formatFileSize';
import { getAttachmentName } from '@/lib/reading/attachmentNames';
import { useServices } from '@/services/ServicesProvider';
import { radius, spacing } from '@/theme';

import { AttachedMessageView } from './AttachedMessageView';
import { isMessage, isPdf, isViewableImage } from './attachmentTypes';
import { FileFailure } from './FileFailure';
import { useAttachmentFile, type AttachmentFile } from './useAttachment';
import { useShareFile } from './useShareFile';
import { ZoomableImage } from './ZoomableImage';

function LoadedAttachment({ attachment, uri }: AttachmentFile): ReactElement {
  const { DocumentView } = useServices();
  const goBack = useGoBack();
  const shareFile = useShareFile();
  const [isImageDamaged, setIsImageDamaged] = useState(false);
  const name = getAttachmentName(attachment);
  const shareAttachment = (): void => shareFile(uri, attachment.mimeType);

  function renderPreview(): ReactElement {
    if (isMessage(attachment.mimeType)) return <AttachedMessageView attachment={attachment} />;
    if (isPdf(attachment.mimeType) && DocumentView) return <DocumentView uri={uri} />;
    if (isViewableImage(attachment.mimeType) && !isImageDamaged) {
      const onError = (): void => setIsImageDamaged(true);
      return <ZoomableImage uri={uri} label={name} onDismiss={goBack} onError={onError} />;
    }
    return (
      <EmptyState
        icon={FileQuestion}
        title="No preview"
        message="Another app may be able to open this file."
        action={{ label: 'Open in…', onPress: shareAttachment }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        onClose={goBack}
        trailing={<IconButton icon={Share} label="Share" onPress={shareAttachment} />}
      >
        <Text role="heading" weight="heavy" align="center" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" color="textTertiary" align="center">
          {formatFileSize(attachment.sizeBytes)}
        </Text>
      </ScreenHeader>
      {renderPreview()}
    </Screen>
  );
}

export function AttachmentScreen({ attachmentId }: { attachmentId: string }): ReactElement {
  const { data: file, error, refetch } = useAttachmentFile(attachmentId);
  const goBack = useGoBack();
  if (file) return <LoadedAttachment {...file} />;

  function renderStatus(): ReactElement {
    if (error) return <FileFailure error={error} onRetry={() => void refetch()} />;
    if (file === null) {
      return (
        <EmptyState icon={FileX} title="This file is gone" message="Its message was deleted." />
      );
    }
    return (
      <SkeletonGroup label="Loading file" style={styles.skeleton}>
        <Skeleton height={280} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen>
      <ScreenHeader onClose={goBack}>
        <></>
      </ScreenHeader>
      {renderStatus()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
