import { minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';

import { requiresSignIn, type GatewayErrorCode } from '@/api/errors';
import { listAccounts, resetInterruptedSyncs } from '@/db/accounts';
import type { Account } from '@/db/schema/accounts';
import { getSettings } from '@/db/settings';
import type { Unsubscribe } from '@/services/types';

import { findNextAction, flushPendingActions } from './actions/flush';
import { runInBackground, type MailContext } from './context';
import { purgeUnusedCredentials } from './credentialIndex';
import { syncAccount } from './syncAccount';

export const RECOVERY_DELAY_MS = secondsToMilliseconds(30);

const TRANSIENT_ERROR_CODES: GatewayErrorCode[] = [
  'gateway_unreachable',
  'service_unavailable',
  'host_unreachable',
  'timeout',
];

function hasTransientError({ syncState, lastError }: Account): boolean {
  return syncState === 'ERROR' && TRANSIENT_ERROR_CODES.some((code) => code === lastError?.code);
}

/** One timer per key. Setting a key replaces its timer. */
function createTimers({ services }: MailContext) {
  const cancelByKey = new Map<string, Unsubscribe>();
  let isStopped = false;
  return {
    set(key: string, delayMs: number | null, operation: () => Promise<void>): void {
      cancelByKey.get(key)?.();
      if (isStopped || delayMs === null) return;
      cancelByKey.set(
        key,
        services.clock.schedule(() => runInBackground(operation()), delayMs),
      );
    },
    stop(): void {
      isStopped = true;
      cancelByKey.forEach((cancel) => cancel());
    },
  };
}

/**
 * Fetches at launch, on foreground, on reconnect, at the chosen interval and after a transient
 * failure, and sends each pending action when it is due. Nothing is fetched in the background.
 */
function startScheduler(context: MailContext): Unsubscribe {
  const { db, services } = context;
  const timers = createTimers(context);
  const waitingAccountIds = new Set<string>();
  let lastFetchAt = services.clock.now();

  /**
   * `operation` rejects only for a failure on the phone, such as a database write, which may not
   * be stored as `lastError` either. A sync also flushes the queue, so it repeats both.
   */
  async function recoverOnFailure(accountId: string, operation: Promise<void>): Promise<void> {
    try {
      await operation;
    } catch (error) {
      timers.set(`recovery:${accountId}`, RECOVERY_DELAY_MS, async () => {
        if (services.isForeground.getValue()) fetchAccount(accountId);
      });
      throw error;
    }
  }

  /** A request during a sync runs after it, because that sync may date from before a suspension. */
  function fetchAccount(accountId: string): void {
    if (waitingAccountIds.has(accountId)) return;
    waitingAccountIds.add(accountId);
    runInBackground(
      context.runExclusive(`fetch:${accountId}`, () => {
        waitingAccountIds.delete(accountId);
        return recoverOnFailure(accountId, syncAccount(context, accountId));
      }),
    );
  }

  async function scheduleFetch(): Promise<void> {
    const intervalMs = minutesToMilliseconds((await getSettings(db)).fetchIntervalMin);
    const delayMs = Math.max(0, lastFetchAt + intervalMs - services.clock.now());
    timers.set('fetch', intervalMs > 0 ? delayMs : null, fetchAllAccounts);
  }

  async function fetchAllAccounts(): Promise<void> {
    if (!services.isForeground.getValue()) return;
    lastFetchAt = services.clock.now();
    await scheduleFetch();
    // Providers lock an account after repeated failed logins.
    const accounts = (await listAccounts(db)).filter((a) => !requiresSignIn(a.lastError?.code));
    for (const account of accounts) fetchAccount(account.id);
  }

  async function fetchFailedAccounts(): Promise<void> {
    if (!services.isForeground.getValue()) return;
    for (const { id } of (await listAccounts(db)).filter(hasTransientError)) fetchAccount(id);
  }

  async function scheduleFlushes(): Promise<void> {
    for (const { id } of await listAccounts(db)) {
      const action = await findNextAction(context, id);
      const delayMs = action ? Math.max(0, action.nextAttemptAt - services.clock.now()) : null;
      timers.set(`flush:${id}`, delayMs, () =>
        recoverOnFailure(id, flushPendingActions(context, id)),
      );
    }
  }

  function resumeSync(isResumed: boolean): void {
    if (!isResumed) return;
    runInBackground(fetchAllAccounts());
    runInBackground(scheduleFlushes());
  }

  const subscriptions = [
    services.isForeground.subscribe(resumeSync),
    services.isOnline.subscribe(resumeSync),
    // Offline, lists also show the rows that were waiting for another account's older mail.
    services.isOnline.subscribe(() => context.changes.emit('mail')),
    context.syncRequests.subscribe(fetchAccount),
    context.changes.subscribe((topic) => {
      if (topic === 'settings') runInBackground(scheduleFetch());
      if (topic === 'accounts') timers.set('recovery', RECOVERY_DELAY_MS, fetchFailedAccounts);
      if (topic === 'pendingActions') runInBackground(scheduleFlushes());
    }),
  ];
  resumeSync(true);

  return () => {
    timers.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Starts everything that runs while the app is open. The returned function stops it. */
export function startEngine(context: MailContext): Unsubscribe {
  runInBackground(resetInterruptedSyncs(context.db));
  runInBackground(purgeUnusedCredentials(context));
  const stopFunctions = [
    startScheduler(context),
    ...context.extensions.map((extension) => extension.start?.(context)),
  ];
  return () => stopFunctions.forEach((stop) => stop?.());
}
