import type { MessageSummary } from '@/api/types';
import { insertMissingRows } from '@/db/database';
import { insertMessages } from '@/db/insertMessages';
import { learnContacts } from '@/db/learnContacts';
import { updateLocations } from '@/db/locations';
import { getMailbox, loadAccountMailboxes } from '@/db/mailboxes';
import { LOCAL_IDENTITY_PREFIX, mapIdentityKeysToIds } from '@/db/messages';
import { refreshMessages } from '@/db/refreshMessages';
import { attachments } from '@/db/schema/messages';
import { listMessagesByHeader } from '@/db/threads';
import { splitIntoChunks } from '@/lib/collections';

import type { MailContext } from './context';
import { storeSummaries } from './storeSummaries';
import { buildMessageRow, getContactSource, type LocalMessageSummary } from './summaries';
import { recordUidValidity } from './uidValidity';

export type { LocalMessageSummary };

/** Bounds one transaction, so that the list's queries and touch events run between batches. */
export const STORE_BATCH_SIZE = 100;

/** Stores what a sync or a search found in a mailbox. Returns the message ids in order. */
export async function storeServerSummaries(
  context: MailContext,
  mailboxId: string,
  uidValidity: number,
  summaries: MessageSummary[],
): Promise<string[]> {
  const messageIds: string[] = [];
  for (const batch of splitIntoChunks(summaries, STORE_BATCH_SIZE)) {
    const batchIds = await context.db.transaction(async (tx) => {
      await recordUidValidity(tx, mailboxId, uidValidity);
      const mailbox = await getMailbox(tx, mailboxId);
      return storeSummaries(tx, context.services.createUuid, mailbox, batch);
    });
    messageIds.push(...batchIds);
  }
  if (summaries.length > 0) context.changes.emit('mail');
  return messageIds;
}

/**
 * Stores a Sent copy at once and returns its id. The server's copy with the same Message-ID
 * replaces it in place. If either is already stored, that message's id is returned.
 */
export async function storeLocalMessage(
  context: MailContext,
  mailboxId: string,
  summary: LocalMessageSummary,
): Promise<string> {
  const { createUuid } = context.services;
  const messageId = await context.db.transaction(async (tx) => {
    const { accountId } = await getMailbox(tx, mailboxId);
    const header = summary.messageIdHeader ?? createUuid();
    const identityKey = `${LOCAL_IDENTITY_PREFIX}${header}`;
    const namesakes = await listMessagesByHeader(tx, accountId, header);
    const storedId =
      namesakes.find((message) => message.mailboxIds.includes(mailboxId))?.id ??
      (await mapIdentityKeysToIds(tx, accountId, [identityKey])).get(identityKey);
    if (storedId) return storedId;

    const id = createUuid();
    const row = buildMessageRow(summary, { id, accountId, identityKey, stableId: null });
    await insertMessages(tx, accountId, [row], createUuid);
    await insertMissingRows(
      tx,
      attachments,
      summary.attachments.map((info) => ({ ...info, id: createUuid(), messageId: id })),
    );
    const { layout } = await loadAccountMailboxes(tx, accountId);
    const contactSource = getContactSource(summary, [mailboxId], layout);
    if (contactSource) await learnContacts(tx, accountId, [contactSource]);
    const { seen, flagged } = summary;
    await updateLocations(tx, [id], () => [{ mailboxId, uid: null, seen, flagged }]);
    await refreshMessages(tx, accountId, [id]);
    return id;
  });
  context.changes.emit('mail');
  return messageId;
}
