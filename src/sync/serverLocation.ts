import { GatewayError } from '@/api/errors';
import { requestSearch } from '@/api/mail';
import type { ServerLocation } from '@/api/types';
import {
  listLocationsByMessage,
  listUnresolvedOfMessages,
  type UnresolvedLocation,
} from '@/db/locations';
import { findMailbox, INBOX_PATH, listMailboxes, loadAccountMailboxes } from '@/db/mailboxes';
import { findMessage } from '@/db/messages';
import { groupBy } from '@/lib/collections';

import type { MailContext } from './context';
import { withAuthorization } from './credentials';
import { storeServerSummaries } from './storeMessages';
import { syncMailboxes } from './syncMailboxes';

/** Returns those of `locations` that are still unresolved and older than the synced range. */
async function listUncovered(
  { db }: MailContext,
  accountId: string,
  locations: UnresolvedLocation[],
): Promise<UnresolvedLocation[]> {
  const mailboxIds = new Set(locations.map((location) => location.mailboxId));
  const mailboxes = (await listMailboxes(db, accountId)).filter(({ id }) => mailboxIds.has(id));
  const messageIds = locations.map((location) => location.messageId);
  return (await listUnresolvedOfMessages(db, messageIds)).filter(({ mailboxId, receivedAt }) =>
    mailboxes.some(({ id, syncedSince }) => id === mailboxId && receivedAt < (syncedSince ?? 0)),
  );
}

async function searchLocation(context: MailContext, location: UnresolvedLocation): Promise<void> {
  const { mailboxId, messageIdHeader } = location;
  const mailbox = await findMailbox(context.db, mailboxId);
  if (!mailbox || messageIdHeader === null) return;
  const { uidValidity, messages } = await withAuthorization(context, mailbox.accountId, (headers) =>
    requestSearch(context.gateway, headers, {
      mailbox: mailbox.path,
      criteria: { messageIdHeader },
    }),
  );
  await storeServerSummaries(context, mailboxId, uidValidity, messages);
}

/**
 * Finds the UIDs of `locations` or proves them gone. Syncing a mailbox back to an old message can
 * fetch years of mail, so it comes after a regular sync and a search by Message-ID.
 */
export async function syncUnresolvedLocations(
  context: MailContext,
  accountId: string,
  locations: UnresolvedLocation[],
): Promise<void> {
  const mailboxIds = new Set(locations.map((location) => location.mailboxId));
  await syncMailboxes(context, accountId, { selectMailbox: ({ id }) => mailboxIds.has(id) });

  for (const location of await listUncovered(context, accountId, locations)) {
    await context.runExclusive(accountId, () => searchLocation(context, location));
  }

  const uncovered = await listUncovered(context, accountId, locations);
  const uncoveredByMailbox = groupBy(uncovered, (location) => location.mailboxId);
  await syncMailboxes(context, accountId, {
    selectMailbox: ({ id }) => uncoveredByMailbox.has(id),
    getSince: ({ id }) =>
      (uncoveredByMailbox.get(id) ?? []).reduce(
        (since, location) => Math.min(since, location.receivedAt),
        Infinity,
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
