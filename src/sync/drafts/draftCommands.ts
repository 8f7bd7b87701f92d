import { deleteDraftRow, findDraft, insertDraft, setDraftFields } from '@/db/compose/drafts';
import { findMailboxByRole } from '@/db/mailboxes';
import { findMessage } from '@/db/messages';
import type { Draft } from '@/db/schema/drafts';
import type { DraftContent } from '@/lib/compose/types';

import { deleteMessagesPermanently } from '../actions/threadActions';
import type { MailContext } from '../context';
import { getDraftDirectory } from './draftFiles';

export const DRAFTS_TOPIC = 'drafts';

/** The delivery state of a draft that is not in the outbox. */
export const EDITING_FIELDS = {
  state: 'EDITING',
  submission: null,
  nextAttemptAt: 0,
  attemptCount: 0,
  unconfirmedSince: null,
  error: null,
  result: null,
} satisfies Partial<Draft>;

/** `setDraftFields`, followed by a change event. */
export async function updateDraft(
  context: MailContext,
  draftId: string,
  fields: Partial<Draft>,
  expectedStates?: Draft['state'][],
): Promise<boolean> {
  const isUpdated = await setDraftFields(context.db, draftId, fields, expectedStates);
  if (isUpdated) context.changes.emit(DRAFTS_TOPIC);
  return isUpdated;
}

/** Stores `changes`. The first call also creates the row, from `initialDraft`. */
export async function autosaveDraft(
  context: MailContext,
  initialDraft: Draft,
  changes: Partial<DraftContent>,
): Promise<void> {
  const updatedAt = context.services.clock.now();
  const fields = { ...changes, updatedAt, saveState: 'AUTOSAVED' as const };
  if (await updateDraft(context, initialDraft.id, fields, ['EDITING'])) return;

  // A sync may have removed either message since the draft was opened.
  await context.db.transaction(async (tx) => {
    const findId = async (id: string | null) => (id && (await findMessage(tx, id))?.id) ?? null;
    await insertDraft(tx, {
      ...initialDraft,
      ...fields,
      replyToMessageId: await findId(initialDraft.replyToMessageId),
      serverMessageId: await findId(initialDraft.serverMessageId),
    });
  });
  context.changes.emit(DRAFTS_TOPIC);
}

/** Marks the stored draft for upload to the server's Drafts mailbox. */
export async function saveDraft(context: MailContext, draftId: string): Promise<void> {
  await updateDraft(context, draftId, { ...EDITING_FIELDS, saveState: 'SAVED' }, ['EDITING']);
}

/** Queues the removal of a message from its account's Drafts mailbox, and from no other. */
export async function deleteServerCopy(
  context: MailContext,
  messageId: string | null,
): Promise<void> {
  const message = messageId === null ? undefined : await findMessage(context.db, messageId);
  if (!message) return;
  const mailbox = await findMailboxByRole(context.db, message.accountId, 'DRAFTS');
  if (mailbox && message.mailboxIds.includes(mailbox.id)) {
    await deleteMessagesPermanently(context, [message.id], mailbox.id);
  }
}

/** Removes the row and the files, and leaves any copy on the server. */
export async function deleteLocalDraft(context: MailContext, draftId: string): Promise<void> {
  await deleteDraftRow(context.db, draftId);
  context.changes.emit(DRAFTS_TOPIC);
  await context.services.files.remove(getDraftDirectory(draftId));
}

/** Removes the draft everywhere. It need not have been stored yet. */
export async function discardDraft(
  context: MailContext,
  draft: Pick<Draft, 'id' | 'serverMessageId'>,
): Promise<void> {
  const storedDraft = await findDraft(context.db, draft.id);
  await deleteLocalDraft(context, draft.id);
  await deleteServerCopy(context, (storedDraft ?? draft).serverMessageId);
}
