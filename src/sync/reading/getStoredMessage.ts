import { GatewayError } from '@/api/errors';
import { getAccount } from '@/db/accounts';
import { findMessage } from '@/db/messages';
import type { Account } from '@/db/schema/accounts';
import type { Message } from '@/db/schema/messages';

import type { MailContext } from '../context';

/** Throws `message_not_found` for a message that a sync has removed. */
export async function getStoredMessage(
  context: MailContext,
  messageId: string,
): Promise<{ message: Message; account: Account }> {
  const message = await findMessage(context.db, messageId);
  if (!message) {
    throw new GatewayError({
      code: 'message_not_found',
      message: `Message ${messageId} is not stored.`,
    });
  }
  return { message, account: await getAccount(context.db, message.accountId) };
}
