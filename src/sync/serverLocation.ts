import { GatewayError } from '@/api/errors';
import type { ServerLocation } from '@/api/types';
import {
  listLocationsByMessage,
  listUnresolvedOfMessages,
  type UnresolvedLocation,
} from '@/db/locations';
import { INBOX_PATH, loadAccountMailboxes } from '@/db/mailboxes';
import { findMessage } from '@/db/messages';
import { groupBy } from '@/lib/collections';

import type { MailContext } from './context';
import { syncMailboxes } from './syncMailboxes';

/** Syncs each mailbox of `locations` far enough back to find their UIDs or prove them gone. */
export async function syncUnresolvedLocations(
  context: MailContext,
  accountId: string,
  locations: UnresolvedLocation[],
): Promise<void> {
  const locationsByMailbox = groupBy(locations, (location) => location.mailboxId);
  await syncMailboxes(context, accountId, {
    selectMailbox: (mailbox) => locationsByMailbox.has(mailbox.id),
    getSince: (mailbox) =>
      (locationsByMailbox.get(mailbox.id) ?? []).reduce(
        (since, location) => Math.min(since, location.receivedAt),
        mailbox.syncedSince ?? Infinity,
      ),
  });
}

async function findServerLocation(
  { db }: MailContext,
  messageId: string,
): Promise<ServerLocation | undefined> {
  const message = await findMessage(db, messageId);
  if (!message) return undefined;
  const { account, mailboxes } = await loadAccountMailboxes(db, message.accountId);
  if (account.protocol === 'POP') {
    if (message.stableId === null) return undefined;
    return { mailbox: INBOX_PATH, uidValidity: 0, uid: message.stableId };
  }

  const locations = (await listLocationsByMessage(db, [messageId])).get(messageId) ?? [];
  const serverLocations = locations.flatMap(({ mailboxId, uid }) => {
    const mailbox = mailboxes.find(({ id }) => id === mailboxId);
    if (!mailbox || mailbox.uidValidity === null || uid === null) return [];
    return { mailbox: mailbox.path, uidValidity: mailbox.uidValidity, uid };
  });
  // The Inbox is synced most often, so its UID is the least likely to be out of date.
  return serverLocations.find(({ mailbox }) => mailbox === INBOX_PATH) ?? serverLocations[0];
}

/** Returns where the server has the message now, which ignores any pending action. */
export async function resolveServerLocation(
  context: MailContext,
  messageId: string,
): Promise<ServerLocation> {
  const knownLocation = await findServerLocation(context, messageId);
  if (knownLocation) return knownLocation;

  const message = await findMessage(context.db, messageId);
  if (message) {
    const unresolved = await listUnresolvedOfMessages(context.db, [messageId]);
    await syncUnresolvedLocations(context, message.accountId, unresolved);
  }
  const location = await findServerLocation(context, messageId);
  if (location) return location;
  throw new GatewayError({
    code: 'message_not_found',
    message: `No mailbox on the server holds message ${messageId}.`,
  });
}
