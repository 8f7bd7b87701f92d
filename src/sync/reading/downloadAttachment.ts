import { GatewayError } from '@/api/errors';
import { requestAttachment, type DownloadOptions } from '@/api/messages';
import { findAttachment, setAttachmentFileLastUsed } from '@/db/reading/attachments';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';
import { resolveServerLocation } from '../serverLocation';
import { storeAttachmentFile, trimAttachmentCache } from './attachmentFiles';
import { getStoredMessage } from './getStoredMessage';

/**
 * Returns the attachment's path in `services.files`, downloading it unless it is there already.
 * Rejects with a `GatewayError`, also when `options.signal` aborts.
 */
export function downloadAttachment(
  context: MailContext,
  attachmentId: string,
  options: DownloadOptions = {},
): Promise<string> {
  const { db, services } = context;
  return context.runExclusive(`attachment:${attachmentId}`, async () => {
    const attachment = await findAttachment(db, attachmentId);
    if (!attachment) {
      const message = `Attachment ${attachmentId} is not stored.`;
      throw new GatewayError({ code: 'message_not_found', message });
    }

    // The system may have evicted the file from the cache directory.
    if (attachment.localPath && (await services.files.getSize(attachment.localPath)) !== null) {
      await setAttachmentFileLastUsed(db, attachmentId, services.clock.now());
      return attachment.localPath;
    }

    const { account } = await getStoredMessage(context, attachment.messageId);
    const location = await resolveServerLocation(context, attachment.messageId);
    const query = { ...location, partId: attachment.partId };
    const path = await storeAttachmentFile(context, account, attachment, (destination) =>
      withAuthorization(context, account.id, (headers) =>
        requestAttachment(services, headers, query, destination, options),
      ),
    );
    await trimAttachmentCache(context);
    return path;
  });
}
