import { useStore } from '@tanstack/react-form';
import { Image } from 'expo-image';
import { FileText, X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import type { DraftAttachment } from '@/lib/compose/types';
import { formatFileSize } from '@/lib/formatFileSize';
import { useServices } from '@/services/ServicesProvider';
import { maxFontScale, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

import type { ComposeForm } from './useComposeForm';
import type { DraftAttachments } from './useDraftAttachments';

const TILE_SIZE = 96;
const TILE_RADIUS = 16;
/** Dark enough for white text on any photo, in both themes. */
const OVERLAY_COLOR = 'rgba(0, 0, 0, 0.62)';

interface AttachmentTileProps {
  attachment: DraftAttachment;
  isDownloading: boolean;
  onRemove(): void;
}

function AttachmentTile({
  attachment,
  isDownloading,
  onRemove,
}: AttachmentTileProps): ReactElement {
  const { colors } = useTheme();
  const { files } = useServices();
  const { filename, mimeType, path } = attachment;
  const size = formatFileSize(attachment.sizeBytes);

  return (
    <View
      testID="attachment-chip"
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <View accessible role="img" aria-label={`${filename}, ${size}`} style={styles.fill}>
        {path !== null && /^image\/(jpeg|png|gif|webp)$/.test(mimeType) ? (
          <Image source={{ uri: files.getUri(path) }} contentFit="cover" style={styles.fill} />
        ) : (
          <View style={styles.file}>
            {isDownloading && path === null ? (
              <ActivityIndicator color={colors.primaryText} />
            ) : (
              <FileText size={20} color={colors.primaryText} />
            )}
            <Text
              variant="micro"
              numberOfLines={2}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={1}
            >
              {filename}
            </Text>
          </View>
        )}
        <View style={styles.size}>
          <Text variant="micro" color="onPrimary" maxFontSizeMultiplier={maxFontScale.control}>
            {size}
          </Text>
        </View>
      </View>
      <SpringPressable
        aria-label={`Remove ${filename}`}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.remove}>
          <X size={14} strokeWidth={2.5} color={colors.onPrimary} />
        </View>
      </SpringPressable>
    </View>
  );
}

interface AttachmentGridProps {
  form: ComposeForm;
  controls: DraftAttachments;
}

export function AttachmentGrid({ form, controls }: AttachmentGridProps): ReactElement | null {
  const attachments = useStore(form.store, (state) => state.values.attachments);
  if (attachments.length === 0 && !controls.isAdding) return null;

  return (
    <View style={styles.grid}>
      {attachments.map((attachment) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          isDownloading={controls.isDownloading}
          onRemove={() => controls.remove(attachment.id)}
        />
      ))}
      {controls.isAdding && (
        <SkeletonGroup label="Adding photos">
          <Skeleton width={TILE_SIZE} height={TILE_SIZE} borderRadius={TILE_RADIUS} />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: TILE_RADIUS,
    borderCurve: 'continuous',
  },
  fill: { flex: 1 },
  file: { alignItems: 'flex-start', gap: spacing.xs, padding: 9 },
  size: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: OVERLAY_COLOR,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 5,
  },
  remove: { padding: 5, borderRadius: radius.full, backgroundColor: OVERLAY_COLOR },
});
