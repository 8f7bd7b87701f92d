import { useStore } from '@tanstack/react-form';
import { CircleAlert, Download, Shrink, TriangleAlert } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { getSizeLevel, getTotalBytes, isReducible } from '@/lib/compose/attachments';
import type { DraftAttachment } from '@/lib/compose/types';
import { formatFileSize } from '@/lib/formatFileSize';
import { formatQuantity } from '@/lib/formatQuantity';
import { spacing } from '@/theme';

import type { ComposeForm } from './useComposeForm';
import type { DraftAttachments } from './useDraftAttachments';

type Notice = ComponentProps<typeof Banner>;

function getNotice(attachments: DraftAttachment[], controls: DraftAttachments): Notice | null {
  if (controls.isReducing) return { icon: Shrink, message: 'Making photos smaller…' };

  const missingCount = attachments.filter(({ path }) => path === null).length;
  const missingFiles = formatQuantity(missingCount, 'attachment');
  if (missingCount > 0 && controls.isDownloading) {
    return { icon: Download, message: `Downloading ${missingFiles}…` };
  }
  if (missingCount > 0) {
    const action = { label: 'Try again', onPress: controls.downloadMissing };
    return {
      tone: 'danger',
      icon: CircleAlert,
      message: `Couldn’t download ${missingFiles}`,
      action,
    };
  }

  const sizeLevel = getSizeLevel(attachments);
  if (sizeLevel === 'normal') return null;
  const size = formatFileSize(getTotalBytes(attachments));
  const action = attachments.some(isReducible)
    ? { label: 'Make smaller', onPress: controls.reducePhotos }
    : undefined;
  return sizeLevel === 'large'
    ? {
        tone: 'warning',
        icon: TriangleAlert,
        message: `${size} may be too large for some inboxes`,
        action,
      }
    : { tone: 'danger', icon: CircleAlert, message: `${size} is over the 25 MB limit`, action };
}

interface AttachmentNoticeProps {
  form: ComposeForm;
  controls: DraftAttachments;
}

export function AttachmentNotice({ form, controls }: AttachmentNoticeProps): ReactElement | null {
  const notice = getNotice(
    useStore(form.store, (state) => state.values.attachments),
    controls,
  );
  return notice && <Banner {...notice} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
