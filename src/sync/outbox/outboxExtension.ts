import { GatewayError } from '@/api/errors';
import { findDraft, listDrafts } from '@/db/drafts';
import type { Draft, DraftSummary } from '@/db/schema/drafts';
import type { Unsubscribe } from '@/services/types';

import { runInBackground, type MailContext, type SyncExtension } from '../context';
import { deleteLocalDraft, DRAFTS_TOPIC, updateDraft } from '../drafts/draftCommands';
import { getBackoffFields } from './backoff';
import { completeSend } from './completeSend';
import { submitDraft } from './submitDraft';
import { uploadDraft } from './uploadDraft';

type DraftTask = (context: MailContext, draft: Draft) => Promise<void>;

function getTask({ state, saveState }: DraftSummary): DraftTask | null {
  if (state === 'QUEUED') return submitDraft;
  if (state === 'SENT') return completeSend;
  return state === 'EDITING' && saveState === 'SAVED' ? uploadDraft : null;
}

function isDue({ services }: MailContext, draft: DraftSummary): boolean {
  return services.isOnline.getValue() && draft.nextAttemptAt <= services.clock.now();
}

/** Reads the draft again, because it can change while earlier tasks of its account run. */
async function runTask(context: MailContext, draftId: string): Promise<void> {
  const draft = await findDraft(context.db, draftId);
  const task = draft && getTask(draft);
  if (!task || !isDue(context, draft)) return;
  try {
    await task(context, draft);
  } catch (error) {
    const backoffFields = getBackoffFields(draft, context.services.clock.now());
    await updateDraft(context, draftId, backoffFields, [draft.state]);
    if (!(error instanceof GatewayError)) throw error;
  }
}

/** Starts every task that is due, and returns the time at which the next one will be. */
async function startDueTasks(context: MailContext): Promise<number> {
  const pendingDrafts = (await listDrafts(context.db)).filter(getTask);
  const now = context.services.clock.now();
  for (const { id, accountId } of pendingDrafts.filter((draft) => isDue(context, draft))) {
    runInBackground(context.runExclusive(`outbox:${accountId}`, () => runTask(context, id)));
  }
  return Math.min(...pendingDrafts.map((draft) => draft.nextAttemptAt).filter((at) => at > now));
}

/** Ends the wait of the drafts that match `predicate`. */
async function expediteDrafts(
  context: MailContext,
  predicate: (draft: DraftSummary) => boolean,
): Promise<void> {
  const pendingDrafts = (await listDrafts(context.db)).filter(getTask);
  for (const { id, state } of pendingDrafts.filter(predicate)) {
    await updateDraft(context, id, { nextAttemptAt: 0 }, [state]);
  }
}

async function recoverDrafts(context: MailContext): Promise<void> {
  for (const { id, state, saveState, serverMessageId } of await listDrafts(context.db)) {
    // The app was killed during the request. The idempotency key makes the retry safe.
    if (state === 'SENDING') await updateDraft(context, id, { state: 'QUEUED' });
    // Another client has since sent, replaced or deleted the server's copy.
    if (state === 'EDITING' && saveState === 'UPLOADED' && serverMessageId === null) {
      await deleteLocalDraft(context, id);
    }
  }
}

function startOutbox(context: MailContext): Unsubscribe {
  const { clock, isOnline, isForeground } = context.services;
  const recovery = recoverDrafts(context);
  let cancelTimer: Unsubscribe | undefined;
  let isStopped = false;

  async function scheduleTasks(): Promise<void> {
    await recovery;
    const nextAttemptAt = await startDueTasks(context);
    cancelTimer?.();
    if (isStopped || nextAttemptAt === Infinity) return;
    const delayMs = Math.max(0, nextAttemptAt - clock.now());
    cancelTimer = clock.schedule(() => runInBackground(scheduleTasks()), delayMs);
  }

  const endBackoffs = (): Promise<void> =>
    expediteDrafts(context, (draft) => draft.attemptCount > 0).then(scheduleTasks);
  const endUndoWindows = (): Promise<void> =>
    expediteDrafts(context, (draft) => draft.attemptCount === 0);

  const subscriptions = [
    context.changes.subscribe((topic) => {
      if (topic === DRAFTS_TOPIC) runInBackground(scheduleTasks());
    }),
    isOnline.subscribe((value) => value && runInBackground(endBackoffs())),
    isForeground.subscribe((value) => runInBackground(value ? endBackoffs() : endUndoWindows())),
  ];
  runInBackground(scheduleTasks());

  return () => {
    isStopped = true;
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Sends queued drafts, stores their Sent copies and uploads saved drafts. */
export const outboxExtension: SyncExtension = {
  start: startOutbox,
  async beforeAccountDeletion(context, account) {
    for (const draft of await listDrafts(context.db, { accountId: account.id })) {
      await deleteLocalDraft(context, draft.id);
    }
  },
};
