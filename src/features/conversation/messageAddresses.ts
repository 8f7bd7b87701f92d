import type { Message } from '@/db/schema/messages';
import { getReplyRecipients } from '@/lib/compose/reply';
import type { Address } from '@/lib/mailTypes';

export function getSender({ senderName, senderEmail }: Message): Address {
  return { name: senderName, email: senderEmail };
}

/** True if Reply all reaches someone whom Reply does not. */
export function hasOtherRecipients(message: Message, ownAddresses: ReadonlySet<string>): boolean {
  const { reply, replyAll } = getReplyRecipients(
    { ...message, sender: getSender(message) },
    [...ownAddresses].map((email) => ({ email })),
  );
  return replyAll.to.length + replyAll.cc.length > reply.to.length + reply.cc.length;
}
