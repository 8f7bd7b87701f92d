import type { DraftAttachment } from './types';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const ATTACHMENT_WARNING_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENT_BYTES = 25 * BYTES_PER_MEGABYTE;

export type AttachmentSizeLevel = 'normal' | 'large' | 'overLimit';

export function getTotalBytes(attachments: { sizeBytes: number }[]): number {
  return attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function getSizeLevel(attachments: { sizeBytes: number }[]): AttachmentSizeLevel {
  const totalBytes = getTotalBytes(attachments);
  if (totalBytes > MAX_ATTACHMENT_BYTES) return 'overLimit';
  return totalBytes > ATTACHMENT_WARNING_BYTES ? 'large' : 'normal';
}

export function isReducible({ mimeType, path, isReduced }: DraftAttachment): boolean {
  return path !== null && !isReduced && /^image\/(jpeg|png|hei[cf])$/i.test(mimeType);
}

/** Replaces the extension of `filename` with the one for `format`. */
export function getImageFilename(filename: string | null, format: 'jpeg' | 'png' | 'gif'): string {
  const stem = filename?.replace(/\.[^.]*$/, '') || 'Photo';
  return `${stem}.${format === 'jpeg' ? 'jpg' : format}`;
}
