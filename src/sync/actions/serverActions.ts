import { GatewayError } from '@/api/errors';
import { requestActions } from '@/api/mail';
import type { ServerAction, ServerActionResult } from '@/api/types';
import type { AccountMailboxes } from '@/db/mailboxes';
import type { Mailbox } from '@/db/schema/mailboxes';
import { splitIntoChunks } from '@/lib/collections';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';

const MAX_ACTIONS_PER_REQUEST = 100;

/** The gateway accepts 20,000 entries in one UID set. */
export const MAX_UIDS_PER_ACTION = 5000;

/** Returns one result per action, or throws the first action's error that the server reports. */
export async function sendServerActions(
  context: MailContext,
  accountId: string,
  actions: ServerAction[],
): Promise<ServerActionResult[]> {
  const results: ServerActionResult[] = [];
  for (const chunk of splitIntoChunks(actions, MAX_ACTIONS_PER_REQUEST)) {
    const chunkResults = await withAuthorization(context, accountId, (headers) =>
      requestActions(context.gateway, headers, chunk),
    );
    const error = chunkResults.find((result) => result.error)?.error;
    if (error) throw new GatewayError(error);
    results.push(...chunkResults);
  }
  return results;
}

/** Throws as the server would if a sync has removed the mailbox since the user acted. */
export function getActionMailbox({ mailboxes }: AccountMailboxes, mailboxId: string): Mailbox {
  const mailbox = mailboxes.find(({ id }) => id === mailboxId);
  if (mailbox) return mailbox;
  throw new GatewayError({
    code: 'mailbox_not_found',
    message: `Mailbox ${mailboxId} no longer exists.`,
  });
}

export function createUidValidityError(mailboxId: string): GatewayError {
  return new GatewayError({
    code: 'uid_validity_changed',
    message: `The stored UIDs of mailbox ${mailboxId} are out of date.`,
  });
}
