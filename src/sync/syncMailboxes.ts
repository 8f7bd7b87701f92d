import { subDays } from 'date-fns';

import { GatewayError } from '@/api/errors';
import { requestSync } from '@/api/mail';
import type { MailboxChanges, MailboxSyncRequest } from '@/api/types';
import { findAccount, isSameLogin, setAccountFields } from '@/db/accounts';
import { listKnownUids } from '@/db/locations';
import { listMailboxes } from '@/db/mailboxes';
import { listUidlsOnServer } from '@/db/popUidls';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { compressUids } from '@/lib/uidSet';

import type { MailContext, SyncProgress } from './context';
import { withAuthorization } from './credentials';
import { applyMailboxChanges } from './mailboxChanges';
import { applyMailboxList, applyUnreadCounts } from './mailboxList';

const SYNC_WINDOW_DAYS = 30;

/** Small, so that the first rows appear after one quick request. */
export const FIRST_PAGE_SIZE = 50;
const LATER_PAGE_SIZE = 500;

/** POP fetches each message's headers with its own round trip. */
const LATER_POP_PAGE_SIZE = 100;

const MAX_MAILBOXES_PER_REQUEST = 20;

export interface SyncPlan {
  /** Evaluated before each request, so that it also sees the mailboxes that a response adds. */
  selectMailbox(mailbox: Mailbox): boolean;
  /** The earliest arrival time to fetch, or 0 for no bound. Defaults to `getSyncWindowStart`. */
  getSince?(mailbox: Mailbox): number;
  includeMailboxList?: boolean;
  isSinglePage?: boolean;
  onProgress?(progress: SyncProgress): void;
}

/** State that lasts for the requests of one `syncMailboxes` call. */
interface SyncRun {
  plan: SyncPlan;
  pageIndex: number;
  storedCount: number;
  removedCount: number;
  sinceByMailboxId: Map<string, number>;
  finishedMailboxIds: Set<string>;
  resetMailboxIds: Set<string>;
  firstFailure?: GatewayError;
}

function getSyncWindowStart(context: MailContext, mailbox: Mailbox): number {
  const windowStart = subDays(context.services.clock.now(), SYNC_WINDOW_DAYS).getTime();
  return Math.min(windowStart, mailbox.syncedSince ?? windowStart);
}

function getSince(context: MailContext, run: SyncRun, mailbox: Mailbox): number {
  const since =
    run.sinceByMailboxId.get(mailbox.id) ??
    run.plan.getSince?.(mailbox) ??
    getSyncWindowStart(context, mailbox);
  run.sinceByMailboxId.set(mailbox.id, since);
  return since;
}

async function buildRequest(
  context: MailContext,
  run: SyncRun,
  account: Account,
  mailbox: Mailbox,
): Promise<MailboxSyncRequest> {
  const isPop = account.protocol === 'POP';
  const since = getSince(context, run, mailbox);
  const laterPageSize = isPop ? LATER_POP_PAGE_SIZE : LATER_PAGE_SIZE;
  return {
    path: mailbox.path,
    cursor: mailbox.cursor,
    knownUids: isPop
      ? await listUidlsOnServer(context.db, account.id)
      : compressUids(await listKnownUids(context.db, mailbox.id)),
    since: since > 0 ? new Date(since).toISOString() : null,
    limit: run.pageIndex === 0 ? FIRST_PAGE_SIZE : laterPageSize,
  };
}

/** A server that changes UIDVALIDITY on every request would keep the run going forever. */
function isRepeatedReset(run: SyncRun, mailbox: Mailbox, changes: MailboxChanges): boolean {
  if (mailbox.uidValidity === null || mailbox.uidValidity === changes.uidValidity) return false;
  if (run.resetMailboxIds.has(mailbox.id)) return true;
  run.resetMailboxIds.add(mailbox.id);
  return false;
}

/** Sends one request and stores its response. Returns false if there was nothing to request. */
async function syncPage(context: MailContext, accountId: string, run: SyncRun): Promise<boolean> {
  const { db, gateway, services } = context;
  const account = await findAccount(db, accountId);
  if (!account) return false;
  const mailboxes = (await listMailboxes(db, accountId))
    .filter((mailbox) => !mailbox.isLocal && mailbox.isSelectable)
    .filter((mailbox) => run.plan.selectMailbox(mailbox) && !run.finishedMailboxIds.has(mailbox.id))
    .slice(0, MAX_MAILBOXES_PER_REQUEST);
  if (mailboxes.length === 0) return false;

  const body = {
    mailboxes: await Promise.all(mailboxes.map((m) => buildRequest(context, run, account, m))),
    includeMailboxList: run.pageIndex === 0 && Boolean(run.plan.includeMailboxList),
  };
  const { capabilities, mailboxList, changes, failures } = await withAuthorization(
    context,
    accountId,
    (headers) => requestSync(gateway, headers, body),
  );

  const currentAccount = await findAccount(db, accountId);
  if (!currentAccount || !isSameLogin(account, currentAccount)) return false;

  if (mailboxList) {
    await db.transaction(async (tx) => {
      await setAccountFields(tx, accountId, { capabilities });
      await applyMailboxList(tx, services.createUuid, account, mailboxList);
    });
  }
  const listedIds = new Set((await listMailboxes(db, accountId)).map((mailbox) => mailbox.id));
  let remainingCount = 0;
  for (const mailbox of mailboxes.filter(({ id }) => listedIds.has(id))) {
    const mailboxChanges = changes.find(({ path }) => path === mailbox.path);
    const failure = failures.find(({ path }) => path === mailbox.path);
    if (failure) run.firstFailure ??= new GatewayError(failure.error);

    const since = getSince(context, run, mailbox);
    const hasMore =
      mailboxChanges &&
      (await applyMailboxChanges(context, account, { mailbox, since, changes: mailboxChanges }));
    const isLast =
      !hasMore || run.plan.isSinglePage || isRepeatedReset(run, mailbox, mailboxChanges);
    if (isLast) run.finishedMailboxIds.add(mailbox.id);
    run.storedCount += mailboxChanges?.messages.length ?? 0;
    run.removedCount += mailboxChanges?.removedUids.length ?? 0;
    remainingCount += mailboxChanges?.remainingCount ?? 0;
  }
  if (mailboxList) await db.transaction((tx) => applyUnreadCounts(tx, accountId, mailboxList));

  context.changes.emit('mail');
  if (remainingCount > 0) {
    const { storedCount } = run;
    run.plan.onProgress?.({ storedCount, totalCount: storedCount + remainingCount });
  }
  return true;
}

/**
 * Syncs the plan's mailboxes page by page. Each page holds the account's lock, so that it never
 * overlaps a pending action's request, and actions go out between the pages of a long sync.
 * A mailbox that fails does not stop the others; its error is thrown at the end.
 */
export async function syncMailboxes(
  context: MailContext,
  accountId: string,
  plan: SyncPlan,
): Promise<{ removedCount: number }> {
  const run: SyncRun = {
    plan,
    pageIndex: 0,
    storedCount: 0,
    removedCount: 0,
    sinceByMailboxId: new Map(),
    finishedMailboxIds: new Set(),
    resetMailboxIds: new Set(),
  };
  while (await context.runExclusive(accountId, () => syncPage(context, accountId, run))) {
    run.pageIndex += 1;
  }
  if (run.firstFailure) throw run.firstFailure;
  return { removedCount: run.removedCount };
}
