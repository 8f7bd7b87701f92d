import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { findAttachment } from '@/db/reading/attachments';
import type { Attachment } from '@/db/schema/messages';
import { useMailContext } from '@/hooks/useMailContext';
import { downloadAttachment } from '@/sync/reading/downloadAttachment';
import {
  loadAttachedMessage,
  type LoadedAttachedMessage,
} from '@/sync/reading/loadAttachedMessage';

/** The size is an estimate, so the last percent waits for the download to end. */
const MAX_PERCENT = 99;

export interface AttachmentFile {
  attachment: Attachment;
  uri: string;
}

/** Returns the attachment with its file, downloading it if needed; null if it is not stored. */
export function useAttachmentFile(attachmentId: string): UseQueryResult<AttachmentFile | null> {
  const context = useMailContext();
  return useQuery({
    queryKey: ['attachmentFile', attachmentId],
    // The file may be evicted between two visits.
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const attachment = await findAttachment(context.db, attachmentId);
      if (!attachment) return null;
      const path = await downloadAttachment(context, attachmentId, { signal });
      return { attachment, uri: context.services.files.getUri(path) };
    },
  });
}

export function useAttachedMessage(attachment: Attachment): UseQueryResult<LoadedAttachedMessage> {
  const context = useMailContext();
  return useQuery({
    queryKey: ['attachedMessage', attachment.id],
    queryFn: () => loadAttachedMessage(context, attachment),
  });
}

interface AttachmentDownload {
  /** Null while no download runs. */
  percent: number | null;
  /** Resolves to the file's URI, or to null if the download was cancelled. */
  start(): Promise<string | null>;
  cancel(): void;
}

/** A download that the user starts and can cancel. Unmounting cancels it. */
export function useAttachmentDownload({ id, sizeBytes }: Attachment): AttachmentDownload {
  const context = useMailContext();
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportProgress(transferredBytes: number): void {
    setPercent(Math.min(MAX_PERCENT, Math.floor((100 * transferredBytes) / (sizeBytes || 1))));
  }

  async function start(): Promise<string | null> {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setPercent(0);
    try {
      const path = await downloadAttachment(context, id, { signal, onProgress: reportProgress });
      return signal.aborted ? null : context.services.files.getUri(path);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      if (controllerRef.current === controller) setPercent(null);
    }
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setPercent(null);
  }

  return { percent, start, cancel };
}
