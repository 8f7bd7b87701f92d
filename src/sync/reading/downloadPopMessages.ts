import { GatewayError, type GatewayErrorCode } from '@/api/errors';
import { listMessageAttachments } from '@/db/reading/attachments';
import { listIncompletePopMessageIds } from '@/db/reading/messageBodies';

import type { MailContext } from '../context';
import { downloadAttachment } from './downloadAttachment';
import { loadMessageBody } from './loadMessageBody';

/** Failures of one message. Any other code would fail the next message too. */
const MESSAGE_ERROR_CODES: GatewayErrorCode[] = [
  'message_not_found',
  'size_limit_exceeded',
  'mime_depth_exceeded',
  'mail_server_error',
];

async function downloadWholeMessage(context: MailContext, messageId: string): Promise<void> {
  await loadMessageBody(context, messageId);
  for (const { id, isInline, localPath } of await listMessageAttachments(context.db, messageId)) {
    if (!isInline && localPath === null) await downloadAttachment(context, id);
  }
}

/**
 * Downloads every body and attachment of a POP account, because its server may drop them.
 * What fails is tried again after the next sync, and opening the message shows the reason.
 */
export function downloadPopMessages(context: MailContext, accountId: string): Promise<void> {
  return context.runExclusive(`pop-download:${accountId}`, async () => {
    for (const messageId of await listIncompletePopMessageIds(context.db, accountId)) {
      try {
        await downloadWholeMessage(context, messageId);
      } catch (error) {
        if (!(error instanceof GatewayError)) throw error;
        if (!MESSAGE_ERROR_CODES.includes(error.code)) return;
      }
    }
  });
}
