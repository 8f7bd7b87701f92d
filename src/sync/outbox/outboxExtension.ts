import { listDrafts } from '@/db/compose/drafts';
import type { DraftSummary } from '@/db/schema/drafts';
import type { Unsubscribe } from '@/services/types';

import { runInBackground, type MailContext, type SyncExtension } from '../context';
import { deleteLocalDraft, DRAFTS_TOPIC, updateDraft } from '../drafts/draftCommands';
import { getTask, isDue, runTask } from './outboxTasks';

/** The delay after a SQLite failure, which may also have prevented storing a backoff. */
export const LOCAL_FAILURE_DELAY_MS = 30_000;

function isInUndoWindow({ state, attemptCount }: DraftSummary): boolean {
  return state === 'QUEUED' && attemptCount === 0;
}

function isInBackoff({ state, attemptCount }: DraftSummary): boolean {
  return state === 'SENDING' || attemptCount > 0;
}

async function listPendingDrafts(context: MailContext): Promise<DraftSummary[]> {
  return (await listDrafts(context.db)).filter(getTask);
}

/** Deletes the uploaded drafts whose copy another client has since sent, replaced or deleted. */
async function deleteSupersededDrafts(context: MailContext): Promise<void> {
  for (const draft of await listDrafts(context.db, { states: ['EDITING'] })) {
    if (draft.saveState === 'UPLOADED' && draft.serverMessageId === null) {
      await deleteLocalDraft(context, draft.id);
    }
  }
}

function startOutbox(context: MailContext): Unsubscribe {
  const { clock, isOnline, isForeground, system } = context.services;
  let cancelTaskTimer: Unsubscribe | undefined;
  let cancelRecoveryTimer: Unsubscribe | undefined;
  let isStopped = false;

  function startTimer(delayMs: number): Unsubscribe | undefined {
    if (isStopped || delayMs === Infinity) return undefined;
    return clock.schedule(() => runWithRecovery(scheduleTasks()), Math.max(0, delayMs));
  }

  function runWithRecovery(operation: Promise<void>): void {
    runInBackground(
      operation.catch((error: unknown) => {
        cancelRecoveryTimer?.();
        cancelRecoveryTimer = startTimer(LOCAL_FAILURE_DELAY_MS);
        throw error;
      }),
    );
  }

  /** Starts every task that is due, and a timer for the next one. */
  async function scheduleTasks(): Promise<void> {
    const drafts = await listPendingDrafts(context);
    const now = clock.now();
    for (const draft of drafts.filter((candidate) => isDue(context, candidate))) {
      runWithRecovery(system.delaySuspension(() => runTask(context, draft)));
    }
    const delaysMs = drafts.map((draft) => draft.nextAttemptAt - now);
    cancelTaskTimer?.();
    cancelTaskTimer = startTimer(Math.min(...delaysMs.filter((delayMs) => delayMs > 0)));
  }

  /** Makes the drafts that match `predicate` due now. */
  async function expediteTasks(predicate: (draft: DraftSummary) => boolean): Promise<void> {
    for (const { id, state } of (await listPendingDrafts(context)).filter(predicate)) {
      await updateDraft(context, id, { nextAttemptAt: 0 }, [state]);
    }
    await scheduleTasks();
  }

  const subscriptions = [
    context.changes.subscribe((topic) => {
      if (topic === DRAFTS_TOPIC) runWithRecovery(scheduleTasks());
    }),
    isOnline.subscribe((value) => value && runWithRecovery(expediteTasks(isInBackoff))),
    isForeground.subscribe((value) =>
      runWithRecovery(
        system.delaySuspension(() => expediteTasks(value ? isInBackoff : isInUndoWindow)),
      ),
    ),
  ];
  runInBackground(deleteSupersededDrafts(context));
  runWithRecovery(expediteTasks(isInBackoff));

  return () => {
    isStopped = true;
    cancelTaskTimer?.();
    cancelRecoveryTimer?.();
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
