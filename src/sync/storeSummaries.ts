import type { MessageFlags, MessageSummary } from '@/api/types';
import { insertMissingRows, type Queryable } from '@/db/database';
import { insertMessages, type NewMessage } from '@/db/insertMessages';
import { learnContacts } from '@/db/learnContacts';
import { mapUidsToMessageIds, updateLocations } from '@/db/locations';
import {
  decreaseUnloadedUnreadCount,
  loadAccountMailboxes,
  type AccountMailboxes,
} from '@/db/mailboxes';
import { LOCAL_IDENTITY_PREFIX, mapIdentityKeysToIds, replaceLocalCopy } from '@/db/messages';
import { recordUidls } from '@/db/popUidls';
import { refreshMessages } from '@/db/refreshMessages';
import type { Mailbox } from '@/db/schema/mailboxes';
import { attachments } from '@/db/schema/messages';
import { appendToGroup, groupBy } from '@/lib/collections';
import { applyReportedCopy } from '@/lib/locations';
import type { Location } from '@/lib/messageState';

import { buildMessageRow, getContactSource, getIdentityKey } from './summaries';

/** What the server says about one copy of a stored message. */
export interface ReportedCopy {
  messageId: string;
  location: Location;
  labelMailboxIds: string[] | null;
}

export function describeCopy(
  flags: MessageFlags,
  mailboxId: string,
  { account, mailboxes }: AccountMailboxes,
): Omit<ReportedCopy, 'messageId'> {
  const { labels, seen, flagged } = flags;
  return {
    location: { mailboxId, uid: account.protocol === 'POP' ? null : flags.uid, seen, flagged },
    labelMailboxIds:
      labels && mailboxes.filter(({ path }) => labels.includes(path)).map(({ id }) => id),
  };
}

/** Records `copies` and returns the ids of the messages whose locations changed. */
export async function storeReportedCopies(
  tx: Queryable,
  copies: ReportedCopy[],
): Promise<string[]> {
  const copiesByMessage = groupBy(copies, (copy) => copy.messageId);
  const newUnreadByMailbox = new Map<string, Location[]>();

  const changedIds = await updateLocations(tx, [...copiesByMessage.keys()], (before, messageId) => {
    const after = (copiesByMessage.get(messageId) ?? []).reduce(
      (locations, copy) => applyReportedCopy(locations, copy.location, copy.labelMailboxIds),
      before,
    );
    for (const location of after) {
      const isNew = !before.some(({ mailboxId }) => mailboxId === location.mailboxId);
      if (isNew && !location.seen) appendToGroup(newUnreadByMailbox, location.mailboxId, location);
    }
    return after;
  });

  for (const [mailboxId, locations] of newUnreadByMailbox) {
    await decreaseUnloadedUnreadCount(tx, mailboxId, locations.length);
  }
  return changedIds;
}

async function excludeKnownUidls(
  tx: Queryable,
  accountId: string,
  summaries: MessageSummary[],
): Promise<MessageSummary[]> {
  const uidls = summaries.map((summary) => summary.uid);
  const newUidls = await recordUidls(tx, accountId, uidls);
  return summaries.filter((summary) => newUidls.has(summary.uid));
}

function getLocalIdentityKey(summary: MessageSummary): string {
  return `${LOCAL_IDENTITY_PREFIX}${summary.messageIdHeader}`;
}

/**
 * Stores the summaries whose UID is new in `mailbox`: each as a further copy of a stored message,
 * in place of a local Sent copy, or as a new message. Returns the message ids in order.
 */
export async function storeSummaries(
  tx: Queryable,
  createUuid: () => string,
  mailbox: Mailbox,
  allSummaries: MessageSummary[],
): Promise<string[]> {
  const { accountId } = mailbox;
  const accountMailboxes = await loadAccountMailboxes(tx, accountId);
  const { account, layout } = accountMailboxes;
  const uids = allSummaries.map((summary) => summary.uid);
  const messageIdByUid = await mapUidsToMessageIds(tx, mailbox.id, uids);
  const summaries =
    account.protocol === 'POP'
      ? await excludeKnownUidls(tx, accountId, allSummaries)
      : allSummaries.filter((summary) => !messageIdByUid.has(summary.uid));
  const messageIdByKey = await mapIdentityKeysToIds(tx, accountId, [
    ...summaries.map(getIdentityKey),
    ...summaries.map(getLocalIdentityKey),
  ]);

  const newMessages: NewMessage[] = [];
  const attachmentRows: (typeof attachments.$inferInsert)[] = [];
  const copies: ReportedCopy[] = [];
  const contactSources = [];
  for (const summary of summaries) {
    const copy = describeCopy(summary, mailbox.id, accountMailboxes);
    const mailboxIds = copy.labelMailboxIds ?? [mailbox.id];
    const identityKey = getIdentityKey(summary);
    let id = messageIdByKey.get(identityKey);

    if (id === undefined) {
      const localKey = getLocalIdentityKey(summary);
      const isSent = mailboxIds.some((mailboxId) => layout.getRole(mailboxId) === 'SENT');
      const localCopyId = isSent ? messageIdByKey.get(localKey) : undefined;
      id = localCopyId ?? createUuid();
      const row = buildMessageRow(summary, {
        id,
        accountId,
        identityKey,
        stableId: summary.stableId,
      });
      if (localCopyId) {
        await replaceLocalCopy(tx, row);
        messageIdByKey.delete(localKey);
      } else {
        newMessages.push(row);
      }
      messageIdByKey.set(identityKey, id);
      for (const info of summary.attachments) {
        attachmentRows.push({ ...info, id: createUuid(), messageId: id });
      }
    }
    messageIdByUid.set(summary.uid, id);
    copies.push({ ...copy, messageId: id });
    contactSources.push(getContactSource(summary, mailboxIds, layout));
  }

  await insertMessages(tx, accountId, newMessages, createUuid);
  await insertMissingRows(tx, attachments, attachmentRows);
  await learnContacts(
    tx,
    accountId,
    contactSources.filter((source) => source !== null),
  );
  await storeReportedCopies(tx, copies);
  await refreshMessages(
    tx,
    accountId,
    copies.map((copy) => copy.messageId),
  );
  return uids.flatMap((uid) => messageIdByUid.get(uid) ?? []);
}
