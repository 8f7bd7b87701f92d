import { useNavigation, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '@/components/overlay/ToastProvider';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import type { Attachment } from '@/db/schema/messages';
import { formatFileSize } from '@/lib/formatFileSize';
import { getAttachmentName } from '@/lib/reading/attachmentNames';
import { useServices } from '@/services/ServicesProvider';
import { radius, spacing, useTheme } from '@/theme';

import { describeLoadFailure } from '../loadFailure';
import { getAttachmentType, isMessage, isPdf, isViewableImage } from './attachmentTypes';
import { ProgressRing } from './ProgressRing';
import { useAttachmentDownload } from './useAttachment';
import { useShareFile } from './useShareFile';

/** A press downloads the file, then previews or shares it. A press during the download cancels. */
export function AttachmentChip({ attachment }: { attachment: Attachment }): ReactElement {
  const { colors, tints } = useTheme();
  const { DocumentView, isOnline } = useServices();
  const router = useRouter();
  const navigation = useNavigation();
  const showToast = useToast();
  const shareFile = useShareFile();
  const { percent, start, cancel } = useAttachmentDownload(attachment);

  const { id, mimeType, sizeBytes } = attachment;
  const { label, icon: Icon, hue } = getAttachmentType(mimeType);
  const name = getAttachmentName(attachment);
  const size = formatFileSize(sizeBytes);
  const hasPreview =
    isMessage(mimeType) || isViewableImage(mimeType) || (isPdf(mimeType) && DocumentView !== null);

  function presentFile(uri: string | null): void {
    // A download that ends while the user writes a reply must not cover it.
    if (uri === null || !navigation.isFocused()) return;
    if (hasPreview) router.push({ pathname: '/attachment', params: { attachmentId: id } });
    else shareFile(uri, mimeType);
  }

  function reportFailure(error: unknown): void {
    const { title, recovery } = describeLoadFailure(error, isOnline.getValue(), 'file');
    const action = recovery === 'retry' ? { label: 'Retry', onPress: openFile } : undefined;
    showToast({ message: title, isError: true, action });
  }

  function openFile(): void {
    start().then(presentFile, reportFailure);
  }

  return (
    <SpringPressable
      aria-label={percent === null ? `${name}, ${label}, ${size}` : `Cancel download of ${name}`}
      onPress={percent === null ? openFile : cancel}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.tile, { backgroundColor: tints[hue].fill }]}>
        {percent === null ? (
          <Icon size={19} color={tints[hue].ink} />
        ) : (
          <ProgressRing percent={percent} color={tints[hue].ink} />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="caption" weight="heavy" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {percent === null ? `${label} · ${size}` : `${percent}% of ${size}`}
        </Text>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  text: { flexShrink: 1 },
});
