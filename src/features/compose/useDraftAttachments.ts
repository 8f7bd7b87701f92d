import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToast } from '@/components/overlay/ToastProvider';
import { useMailContext } from '@/hooks/useMailContext';
import { isReducible } from '@/lib/compose/attachments';
import type { DraftAttachment } from '@/lib/compose/types';
import { formatQuantity } from '@/lib/formatQuantity';
import type { Autosaver } from '@/sync/drafts/autosaver';
import { importDraftFile, importImage, reduceImage } from '@/sync/drafts/draftFiles';
import { downloadAttachment } from '@/sync/reading/downloadAttachment';

import type { ComposeForm } from './useComposeForm';

export interface DraftAttachments {
  isAdding: boolean;
  isReducing: boolean;
  isDownloading: boolean;
  addPhotos(): void;
  /** Resolves once every picked photo is in the form or has failed. */
  waitForImports(): Promise<void>;
  reducePhotos(): void;
  /** Downloads the attachments of a forwarded message or server draft that are still missing. */
  downloadMissing(): void;
  remove(attachmentId: string): void;
}

export function useDraftAttachments(
  draftId: string,
  form: ComposeForm,
  autosaver: Autosaver,
): DraftAttachments {
  const context = useMailContext();
  const { services } = context;
  const showToast = useToast();
  const showError = (message: string): void => showToast({ message, isError: true });
  const isAttached = (id: string): boolean =>
    form.state.values.attachments.some((a) => a.id === id);

  function replaceAttachment(next: DraftAttachment): void {
    form.setFieldValue('attachments', (current) =>
      current.map((attachment) => (attachment.id === next.id ? next : attachment)),
    );
  }

  // Images are processed one at a time, because each takes tens of megabytes while decoded.
  async function importPickedImages(): Promise<void> {
    // The system may kill the app while the picker is open.
    await autosaver.flush();
    let failedCount = 0;
    for (const image of await services.images.pickImages()) {
      await importImage(services, draftId, image).then(
        (attachment) => form.setFieldValue('attachments', (current) => [...current, attachment]),
        () => (failedCount += 1),
      );
    }
    if (failedCount > 0) showError(`Couldn’t add ${formatQuantity(failedCount, 'photo')}.`);
  }

  const importLockKey = `draft-import:${draftId}`;
  const adding = useMutation({
    mutationFn: () => context.runExclusive(importLockKey, importPickedImages),
    onError: () => showError('Couldn’t open your photos. Try again.'),
  });

  const reducing = useMutation({
    async mutationFn() {
      for (const attachment of form.state.values.attachments.filter(isReducible)) {
        replaceAttachment(await reduceImage(services, draftId, attachment));
      }
    },
    onError: () => showError('Couldn’t make every photo smaller.'),
  });

  // A failure leaves `path` null, which the screen reports with a way to try again.
  const { mutate: downloadMissing, isPending: isDownloading } = useMutation({
    async mutationFn() {
      for (const attachment of form.state.values.attachments) {
        const { id, path, sourceAttachmentId } = attachment;
        if (path !== null || sourceAttachmentId === null || !isAttached(id)) continue;
        const uri = services.files.getUri(await downloadAttachment(context, sourceAttachmentId));
        replaceAttachment({ ...attachment, ...(await importDraftFile(services, draftId, uri)) });
      }
    },
  });

  useEffect(() => {
    if (form.state.values.attachments.some(({ path }) => path === null)) downloadMissing();
  }, [form, downloadMissing]);

  return {
    isAdding: adding.isPending,
    isReducing: reducing.isPending,
    isDownloading,
    addPhotos: () => adding.mutate(),
    waitForImports: () => context.runExclusive(importLockKey, async () => {}),
    reducePhotos: () => reducing.mutate(),
    downloadMissing: () => downloadMissing(),
    remove: (attachmentId) =>
      form.setFieldValue('attachments', (current) =>
        current.filter(({ id }) => id !== attachmentId),
      ),
  };
}
