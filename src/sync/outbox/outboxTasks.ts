import { GatewayError } from '@/api/errors';
import { findDraft } from '@/db/compose/drafts';
import type { Draft, DraftSummary } from '@/db/schema/drafts';

import type { MailContext } from '../context';
import { updateDraft } from '../drafts/draftCommands';
import { getBackoffFields } from './backoff';
import { completeSend } from './completeSend';
import { submitDraft } from './submitDraft';
import { uploadDraft } from './uploadDraft';

type DraftTask = (context: MailContext, draft: Draft) => Promise<void>;

/**
 * A draft that is SENDING when its task gets the lock has no request in progress: the app was
 * killed, or the outcome could not be stored. The idempotency key makes the retry safe.
 */
export function getTask({ state, saveState }: DraftSummary): DraftTask | null {
  if (state === 'QUEUED' || state === 'SENDING') return submitDraft;
  if (state === 'SENT') return completeSend;
  return state === 'EDITING' && saveState === 'SAVED' ? uploadDraft : null;
}

export function isDue({ services }: MailContext, draft: DraftSummary): boolean {
  return services.isOnline.getValue() && draft.nextAttemptAt <= services.clock.now();
}

/** An account's sends run in order, and never wait for its IMAP server. */
function getLockKey(draft: DraftSummary): string {
  return `${getTask(draft) === submitDraft ? 'send' : 'append'}:${draft.accountId}`;
}

/** Runs the task that `scheduledDraft` needs, unless it has changed by the time the lock is free. */
export function runTask(context: MailContext, scheduledDraft: DraftSummary): Promise<void> {
  const lockKey = getLockKey(scheduledDraft);
  return context.runExclusive(lockKey, async () => {
    const draft = await findDraft(context.db, scheduledDraft.id);
    const task = draft && getTask(draft);
    if (!task || getLockKey(draft) !== lockKey || !isDue(context, draft)) return;
    try {
      await task(context, draft);
    } catch (error) {
      const backoffFields = getBackoffFields(draft, context.services.clock.now());
      await updateDraft(context, draft.id, backoffFields, [draft.state]);
      if (!(error instanceof GatewayError)) throw error;
    }
  });
}
