import { requestAttachedMessage, type AttachedMessage } from '@/api/messages';
import type { Attachment } from '@/db/schema/messages';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';
import { resolveServerLocation } from '../serverLocation';
import { getStoredMessage } from './getStoredMessage';

export interface LoadedAttachedMessage extends AttachedMessage {
  accountId: string;
}

/** Has the gateway parse and sanitize a message/rfc822 attachment. The result is not stored. */
export async function loadAttachedMessage(
  context: MailContext,
  { messageId, partId }: Attachment,
): Promise<LoadedAttachedMessage> {
  const { account } = await getStoredMessage(context, messageId);
  const location = await resolveServerLocation(context, messageId);
  const message = await withAuthorization(context, account.id, (headers) =>
    requestAttachedMessage(context.gateway, headers, { ...location, partId }),
  );
  return { ...message, accountId: account.id };
}
