import { findDraft } from '@/db/drafts';
import type { Draft, Submission } from '@/db/schema/drafts';

import type { MailContext } from '../context';
import { discardDraft, EDITING_FIELDS, updateDraft } from '../drafts/draftCommands';
import { createMessageIdHeader } from './outgoingMessage';

export const UNDO_SEND_WINDOW_MS = 5000;

export const OUTBOX_STATES: Draft['state'][] = ['QUEUED', 'SENDING', 'FAILED'];

export function createSubmission(
  { services }: MailContext,
  draft: Pick<Draft, 'sender'>,
  archiveMessageIds: string[] = [],
): Submission {
  return {
    idempotencyKey: services.createUuid(),
    messageIdHeader: createMessageIdHeader(services.createUuid(), draft.sender),
    date: services.clock.now(),
    archiveMessageIds,
  };
}

export function getSubmission({ id, submission }: Pick<Draft, 'id' | 'submission'>): Submission {
  if (!submission) throw new Error(`Draft ${id} has no submission.`);
  return submission;
}

/** Moves a stored draft to the outbox. It is sent when the undo window ends. */
export async function queueDraft(
  context: MailContext,
  draftId: string,
  archiveMessageIds: string[] = [],
): Promise<void> {
  const draft = await findDraft(context.db, draftId);
  if (!draft) throw new Error(`Draft ${draftId} does not exist.`);
  const fields: Partial<Draft> = {
    ...EDITING_FIELDS,
    state: 'QUEUED',
    submission: createSubmission(context, draft, archiveMessageIds),
    nextAttemptAt: context.services.clock.now() + UNDO_SEND_WINDOW_MS,
  };
  await updateDraft(context, draftId, fields, ['EDITING']);
}

/** Takes a message out of the outbox for editing. Returns false if it is already on its way. */
export function withdrawDraft(context: MailContext, draftId: string): Promise<boolean> {
  const fields = { ...EDITING_FIELDS, saveState: 'AUTOSAVED' as const };
  return updateDraft(context, draftId, fields, ['QUEUED', 'FAILED']);
}

/** Returns false if the message is already on its way. */
export async function discardOutboxDraft(
  context: MailContext,
  draft: Pick<Draft, 'id' | 'serverMessageId'>,
): Promise<boolean> {
  const isWithdrawn = await withdrawDraft(context, draft.id);
  if (isWithdrawn) await discardDraft(context, draft);
  return isWithdrawn;
}

/** Keeps the idempotency key, so an earlier attempt that did deliver is not repeated. */
export async function retryDraft(context: MailContext, draftId: string): Promise<void> {
  const fields = { state: 'QUEUED' as const, error: null, attemptCount: 0, nextAttemptAt: 0 };
  await updateDraft(context, draftId, fields, ['QUEUED', 'FAILED']);
}

/** After an unknown outcome: the user accepts that the message may arrive twice. */
export async function resendDraft(
  context: MailContext,
  draft: Pick<Draft, 'id' | 'submission'>,
): Promise<void> {
  // The Message-ID stays, so that a receiving server can drop the duplicate.
  const submission = { ...getSubmission(draft), idempotencyKey: context.services.createUuid() };
  const fields = { ...EDITING_FIELDS, state: 'QUEUED' as const, submission };
  await updateDraft(context, draft.id, fields, ['FAILED']);
}

/** After an unknown outcome: the user knows that the message arrived. */
export async function markDraftSent(context: MailContext, draftId: string): Promise<void> {
  const fields: Partial<Draft> = {
    state: 'SENT',
    error: null,
    nextAttemptAt: 0,
    result: { refusedRecipients: [], sentCopy: 'not_stored', isRecorded: false },
  };
  await updateDraft(context, draftId, fields, ['FAILED']);
}
