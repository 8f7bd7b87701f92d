import type { Schemas } from '@/api/types';
import { findDraft, setDraftFields } from '@/db/compose/drafts';
import type { Draft, Submission } from '@/db/schema/drafts';

import type { MailContext } from '../context';
import { discardDraft, DRAFTS_TOPIC, EDITING_FIELDS, updateDraft } from '../drafts/draftCommands';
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

export function getSentFields(response: Schemas['SendResponse']): Partial<Draft> {
  const result = { ...response, isRecorded: false };
  return { state: 'SENT', attemptCount: 0, nextAttemptAt: 0, error: null, result };
}

/** Moves a stored draft to the outbox. It is sent when the undo window ends. */
export async function queueDraft(
  context: MailContext,
  draftId: string,
  archiveMessageIds: string[] = [],
): Promise<void> {
  const draft = await findDraft(context.db, draftId);
  if (!draft) throw new Error(`Draft ${draftId} does not exist.`);
  const { clock, isForeground } = context.services;
  const fields: Partial<Draft> = {
    ...EDITING_FIELDS,
    state: 'QUEUED',
    submission: createSubmission(context, draft, archiveMessageIds),
    nextAttemptAt: isForeground.getValue() ? clock.now() + UNDO_SEND_WINDOW_MS : 0,
  };
  await updateDraft(context, draftId, fields, ['EDITING']);
}

/**
 * Takes a message out of the outbox for editing. Returns false if a request is in progress, or if
 * one may have delivered it since the caller read `unconfirmedSince`.
 */
export async function withdrawDraft(
  context: MailContext,
  { id, unconfirmedSince }: Pick<Draft, 'id' | 'unconfirmedSince'>,
): Promise<boolean> {
  const fields = { ...EDITING_FIELDS, saveState: 'AUTOSAVED' as const };
  const isWithdrawn = await context.db.transaction(
    async (tx) =>
      (await findDraft(tx, id))?.unconfirmedSince === unconfirmedSince &&
      setDraftFields(tx, id, fields, ['QUEUED', 'FAILED']),
  );
  context.changes.emit(DRAFTS_TOPIC);
  return isWithdrawn;
}

/** Returns false in the same cases as `withdrawDraft`. */
export async function discardOutboxDraft(
  context: MailContext,
  draft: Pick<Draft, 'id' | 'serverMessageId' | 'unconfirmedSince'>,
): Promise<boolean> {
  const isWithdrawn = await withdrawDraft(context, draft);
  if (isWithdrawn) await discardDraft(context, draft);
  return isWithdrawn;
}

/** Keeps the idempotency key, so an earlier attempt that did deliver is not repeated. */
export async function retryDraft(context: MailContext, draftId: string): Promise<void> {
  const fields = { state: 'QUEUED' as const, error: null, attemptCount: 0, nextAttemptAt: 0 };
  await updateDraft(context, draftId, fields, ['QUEUED', 'FAILED']);
}

/**
 * After an unknown outcome: the user accepts that the message may arrive twice. The first key is
 * tried once more, because its send may have been in progress and have succeeded since.
 */
export async function resendDraft(
  context: MailContext,
  draft: Pick<Draft, 'id' | 'submission'>,
): Promise<void> {
  const { clock, createUuid } = context.services;
  const fields: Partial<Draft> = {
    ...EDITING_FIELDS,
    state: 'QUEUED',
    // The Message-ID stays, so that a receiving server can drop the duplicate.
    submission: { ...getSubmission(draft), resendKey: createUuid() },
    unconfirmedSince: clock.now(),
  };
  await updateDraft(context, draft.id, fields, ['FAILED']);
}

/** After an unknown outcome: the user knows that the message arrived. */
export async function markDraftSent(context: MailContext, draftId: string): Promise<void> {
  const fields = getSentFields({ refusedRecipients: [], sentCopy: 'not_stored' });
  await updateDraft(context, draftId, fields, ['FAILED']);
}
