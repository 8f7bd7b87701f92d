import { requestAppend, type OutgoingMessage, type UploadFile } from '@/api/outgoing';
import type { Mailbox } from '@/db/schema/mailboxes';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';

/** Safe to repeat: the gateway appends nothing if the mailbox holds the Message-ID. */
export async function appendMessage(
  context: MailContext,
  mailbox: Mailbox,
  message: OutgoingMessage,
  files: UploadFile[],
): Promise<void> {
  const request = {
    mailbox: mailbox.path,
    message,
    isDraft: mailbox.role === 'DRAFTS',
    skipIfPresent: true,
  };
  await withAuthorization(context, mailbox.accountId, (headers) =>
    requestAppend(context.services, headers, request, files),
  );
}
