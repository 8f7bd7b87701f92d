import { hoursToMilliseconds } from 'date-fns';

import type { MailboxChanges, MessageFlags } from '@/api/types';
import type { Queryable } from '@/db/database';
import { listUnresolvedInMailbox, mapUidsToMessageIds, updateLocations } from '@/db/locations';
import { loadAccountMailboxes, setMailboxFields } from '@/db/mailboxes';
import { setUidlsOnServer } from '@/db/popUidls';
import { refreshMessages } from '@/db/refreshMessages';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { splitIntoChunks } from '@/lib/collections';
import type { Location } from '@/lib/messageState';

import type { MailContext } from './context';
import { storeServerSummaries } from './storeMessages';
import { describeCopy, storeReportedCopies } from './storeSummaries';
import { recordUidValidity } from './uidValidity';

const CHANGES_PER_BATCH = 500;

/** Microsoft can take minutes to file its own Sent copy. */
const LOCAL_COPY_LIFETIME_MS = hoursToMilliseconds(1);

async function applyFlagChanges(
  tx: Queryable,
  mailbox: Mailbox,
  flagChanges: MessageFlags[],
): Promise<void> {
  const accountMailboxes = await loadAccountMailboxes(tx, mailbox.accountId);
  const uids = flagChanges.map((flags) => flags.uid);
  const messageIdByUid = await mapUidsToMessageIds(tx, mailbox.id, uids);
  const copies = flagChanges.flatMap((flags) => {
    const messageId = messageIdByUid.get(flags.uid);
    return messageId ? { ...describeCopy(flags, mailbox.id, accountMailboxes), messageId } : [];
  });
  await refreshMessages(tx, mailbox.accountId, await storeReportedCopies(tx, copies));
}

async function removeLocations(
  tx: Queryable,
  mailbox: Mailbox,
  messageIds: string[],
  isRemoved: (location: Location) => boolean,
): Promise<void> {
  if (messageIds.length === 0) return;
  const changedIds = await updateLocations(tx, messageIds, (locations) =>
    locations.filter((location) => location.mailboxId !== mailbox.id || !isRemoved(location)),
  );
  await refreshMessages(tx, mailbox.accountId, changedIds);
}

async function removeUids(tx: Queryable, mailbox: Mailbox, uids: string[]): Promise<void> {
  const messageIdByUid = await mapUidsToMessageIds(tx, mailbox.id, uids);
  const messageIds = [...messageIdByUid.values()];
  await removeLocations(tx, mailbox, messageIds, ({ uid }) => messageIdByUid.has(uid));
}

/** A location that still has no UID, although the sync covered its time, does not exist. */
async function removeUnconfirmedLocations(
  tx: Queryable,
  mailbox: Mailbox,
  coveredSince: number,
  now: number,
): Promise<void> {
  const messageIds = (await listUnresolvedInMailbox(tx, mailbox.id))
    .filter(({ receivedAt }) => receivedAt >= coveredSince)
    .filter((copy) => !copy.isLocalCopy || now - copy.receivedAt > LOCAL_COPY_LIFETIME_MS)
    .map(({ messageId }) => messageId);
  await removeLocations(tx, mailbox, messageIds, ({ uid }) => uid === null);
}

export interface FetchedChanges {
  mailbox: Mailbox;
  /** The request's `since`, or 0 if it had none. */
  since: number;
  changes: MailboxChanges;
}

/**
 * Stores one mailbox's response and returns true if another request must follow. The cursor is
 * written last, so an interrupted run is repeated.
 */
export async function applyMailboxChanges(
  context: MailContext,
  account: Account,
  { mailbox, since, changes }: FetchedChanges,
): Promise<boolean> {
  const { db } = context;
  const isReset = await db.transaction((tx) =>
    recordUidValidity(tx, mailbox.id, changes.uidValidity),
  );
  // A request without a cursor cannot tell the gateway that its UIDs are out of date.
  if (isReset && !changes.isReset) return true;

  await storeServerSummaries(context, mailbox.id, changes.uidValidity, changes.messages);
  if (account.protocol === 'POP') {
    await setUidlsOnServer(db, account.id, changes.removedUids, false);
  } else {
    for (const batch of splitIntoChunks(changes.flagChanges, CHANGES_PER_BATCH)) {
      await db.transaction((tx) => applyFlagChanges(tx, mailbox, batch));
    }
    for (const batch of splitIntoChunks(changes.removedUids, CHANGES_PER_BATCH)) {
      await db.transaction((tx) => removeUids(tx, mailbox, batch));
    }
  }

  const syncedSince = changes.syncedSince === null ? 0 : Date.parse(changes.syncedSince);
  await db.transaction(async (tx) => {
    if (account.protocol === 'IMAP' && !changes.hasMore) {
      const now = context.services.clock.now();
      await removeUnconfirmedLocations(tx, mailbox, Math.min(since, syncedSince), now);
    }
    // A page that leaves new mail for the next one reports a later time. Storing that would
    // hide the stored mail from the list, and shrink the range that the next sync requests.
    await setMailboxFields(tx, mailbox.id, {
      cursor: changes.cursor,
      syncedSince: Math.min(syncedSince, mailbox.syncedSince ?? syncedSince),
    });
  });
  // Asking again after an empty page would get the same page.
  return changes.hasMore && changes.messages.length > 0;
}
