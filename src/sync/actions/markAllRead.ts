import type { Queryable } from '@/db/database';
import { getListKey, getLoadedSince, loadListSources, type ListSource } from '@/db/listSources';
import { listKnownUids } from '@/db/locations';
import { listMailboxes } from '@/db/mailboxes';
import { deletePendingAction, findPendingAction, insertPendingAction } from '@/db/pendingActions';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { listMergedAccountIds } from '@/db/threadItems';
import { countUnreadRows, getUnloadedUnreadCounts, listUnreadThreadIds } from '@/db/unreadCounts';
import { splitIntoChunks } from '@/lib/collections';
import type { MailboxRole, ThreadListSelector } from '@/lib/mailTypes';
import type { MarkAllFilter } from '@/lib/pendingActionTypes';
import { compressUids } from '@/lib/uidSet';

import type { MailContext } from '../context';
import { emitQueueChange, type Undoable } from './performAction';
import { setThreadsSeen } from './threadActions';

/** Above this number of threads, Mark all as read asks first. */
export const MARK_ALL_CONFIRMATION_THRESHOLD = 50;

/** Bounds one transaction. The newest threads come first, so the visible rows change at once. */
const THREADS_PER_ACTION = 500;

/** A mailbox that may have unread mail of the list only on the server. */
interface UnloadedMail {
  mailbox: Mailbox;
  filter?: MarkAllFilter;
  /** Exact without `filter`. An upper bound for Priority, and 0 for Starred, where it is unknown. */
  unreadCount: number;
}

async function listUnloadedMail(
  db: Queryable,
  sources: ListSource[],
  view: ThreadListSelector['view'],
): Promise<UnloadedMail[]> {
  const unloadedCounts = await getUnloadedUnreadCounts(db);
  const allMailboxes = await listMailboxes(db);

  function describeUnloadedMail(account: Account, mailbox: Mailbox): UnloadedMail | null {
    const countByRole = (role: MailboxRole) => {
      const other = allMailboxes.find((m) => m.accountId === account.id && m.role === role);
      return unloadedCounts.get(other?.id ?? '') ?? 0;
    };
    const unreadCount = unloadedCounts.get(mailbox.id);
    if (unreadCount === undefined) return null;
    if (view === 'starred') {
      const isComplete = getLoadedSince(account, mailbox, view) === 0;
      return isComplete ? null : { mailbox, filter: 'flaggedOnly', unreadCount: 0 };
    }
    if (view === 'priority') {
      const importantCount = Math.min(unreadCount, countByRole('IMPORTANT'));
      return { mailbox, filter: 'importantOnly', unreadCount: importantCount };
    }
    if (view === 'archive' && mailbox.role === 'ALL') {
      const archivedCount = Math.max(0, unreadCount - countByRole('INBOX'));
      return { mailbox, filter: 'archivedOnly', unreadCount: archivedCount };
    }
    return { mailbox, unreadCount };
  }

  return sources.flatMap(({ account, mailboxes }) =>
    mailboxes.flatMap((mailbox) => describeUnloadedMail(account, mailbox) ?? []),
  );
}

/** Counts the rows that `markAllRead` changes. Each message that is not loaded counts as one. */
export async function countUnreadThreads(
  { db }: MailContext,
  selector: ThreadListSelector,
): Promise<number> {
  const sources = await loadListSources(db, selector);
  const storedCount = await countUnreadRows(db, {
    accountIds: sources.map((source) => source.account.id),
    listKey: getListKey(selector),
    mergesDuplicates: (await listMergedAccountIds(db, selector.scope)).length > 0,
  });
  const unloadedMail = await listUnloadedMail(db, sources, selector.view);
  return unloadedMail.reduce((sum, { unreadCount }) => sum + unreadCount, storedCount);
}

async function markUnloadedMailRead(
  context: MailContext,
  { mailbox, filter }: UnloadedMail,
): Promise<Undoable> {
  const { db, services } = context;
  const { id: mailboxId, accountId, uidValidity } = mailbox;
  const createdAt = services.clock.now();
  const unloadedBefore = mailbox.syncedSince || createdAt;
  const actionId = await db.transaction(async (tx) => {
    const knownUids = compressUids(await listKnownUids(tx, mailboxId));
    return insertPendingAction(tx, {
      accountId,
      payload: {
        kind: 'MARK_ALL_SEEN',
        mailboxId,
        uidValidity,
        knownUids,
        unloadedBefore,
        filter,
      },
      createdAt,
    });
  });
  emitQueueChange(context);

  return {
    undo: async () => {
      await db.transaction(async (tx) => {
        const action = await findPendingAction(tx, actionId);
        if (action && !action.isDispatched) return deletePendingAction(tx, actionId);
        const payload = { kind: 'UNDO_MARK_ALL_SEEN', mailboxId } as const;
        await insertPendingAction(tx, { accountId, payload, createdAt: services.clock.now() });
      });
      emitQueueChange(context);
    },
  };
}

/** Marks the list's stored threads as read, and its older mail on the server too. */
export async function markAllRead(
  context: MailContext,
  selector: ThreadListSelector,
): Promise<Undoable> {
  const { db } = context;
  const sources = await loadListSources(db, selector);
  const accountIds = sources.map((source) => source.account.id);
  const threadIds = await listUnreadThreadIds(db, accountIds, getListKey(selector));

  const steps: Undoable[] = [];
  for (const unloadedMail of await listUnloadedMail(db, sources, selector.view)) {
    steps.push(await markUnloadedMailRead(context, unloadedMail));
  }
  for (const chunk of splitIntoChunks(threadIds, THREADS_PER_ACTION)) {
    steps.push(await setThreadsSeen(context, { threadIds: chunk }, true));
  }
  return {
    undo: async () => {
      for (const step of steps) await step.undo();
    },
  };
}
