import { getImageFilename } from '@/lib/compose/attachments';
import type { DraftAttachment } from '@/lib/compose/types';
import type { PickedImage, Services } from '@/services/types';

const ORIGINAL_SIZE_ENCODING = { quality: 0.9 };
const REDUCED_SIZE_ENCODING = { format: 'jpeg', quality: 0.7, maxDimension: 1600 } as const;

/** Not under the account's directory, because a draft can change account. */
export function getDraftDirectory(draftId: string): string {
  return `drafts/${draftId}`;
}

/** Copies a file into the draft's directory, where the system does not evict it. */
export async function importDraftFile(
  { files, createUuid }: Services,
  draftId: string,
  sourceUri: string,
): Promise<{ path: string; sizeBytes: number }> {
  const path = `${getDraftDirectory(draftId)}/${createUuid()}`;
  await files.importFile(sourceUri, path);
  const sizeBytes = await files.getSize(path);
  if (sizeBytes === null) throw new Error(`${path} does not exist after its import.`);
  return { path, sizeBytes };
}

function getOutputFormat(mimeType: string | null): 'jpeg' | 'png' | 'gif' {
  if (mimeType === 'image/gif') return 'gif';
  return mimeType === 'image/png' ? 'png' : 'jpeg';
}

/** Re-encoding converts HEIC and removes location data. A GIF has none, and would stop moving. */
export async function importImage(
  services: Services,
  draftId: string,
  image: PickedImage,
): Promise<DraftAttachment> {
  const format = getOutputFormat(image.mimeType);
  const uri =
    format === 'gif'
      ? image.uri
      : await services.images.encodeImage(image.uri, { format, ...ORIGINAL_SIZE_ENCODING });
  return {
    id: services.createUuid(),
    filename: getImageFilename(image.filename, format),
    mimeType: `image/${format}`,
    sourceAttachmentId: null,
    isReduced: false,
    ...(await importDraftFile(services, draftId, uri)),
  };
}

/** Returns a smaller JPEG copy, or the same file if the copy would be no smaller. */
export async function reduceImage(
  services: Services,
  draftId: string,
  attachment: DraftAttachment,
): Promise<DraftAttachment> {
  if (attachment.path === null) return attachment;
  const sourceUri = services.files.getUri(attachment.path);
  const uri = await services.images.encodeImage(sourceUri, REDUCED_SIZE_ENCODING);
  const file = await importDraftFile(services, draftId, uri);
  if (file.sizeBytes >= attachment.sizeBytes) return { ...attachment, isReduced: true };
  return {
    ...attachment,
    ...file,
    filename: getImageFilename(attachment.filename, 'jpeg'),
    mimeType: 'image/jpeg',
    isReduced: true,
  };
}
