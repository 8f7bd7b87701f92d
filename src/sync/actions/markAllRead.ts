import type { Queryable } from '@/db/database';
import { getListKey, getLoadedSince, loadListSources, type ListSource } from '@/db/listSources';
import { listKnownUids } from '@/db/locations';
import { deletePendingAction, findPendingAction, insertPendingAction } from '@/db/pendingActions';
import type { Mailbox } from '@/db/schema/mailboxes';
import { listMergedAccountIds } from '@/db/threadItems';
import { countUnreadRows, getUnloadedUnreadCounts, listUnreadThreadIds } from '@/db/unreadCounts';
import { splitIntoChunks } from '@/lib/collections';
import type { ThreadListSelector } from '@/lib/mailTypes';
import { compressUids } from '@/lib/uidSet';

import type { MailContext } from '../context';
import { emitQueueChange, type Undoable } from './performAction';
import { setThreadsSeen } from './threadActions';

/** Above this number of threads, Mark all as read asks first. */
export const MARK_ALL_CONFIRMATION_THRESHOLD = 50;

/** Bounds one transaction. The newest threads come first, so the visible rows change at once. */
const THREADS_PER_ACTION = 500;

/** Returns the list's mailboxes that may have unread mail of the list only on the server. */
async function listMailboxesWithUnloadedMail(
  db: Queryable,
  sources: ListSource[],
  view: ThreadListSelector['view'],
): Promise<Mailbox[]> {
  const unloadedCounts = await getUnloadedUnreadCounts(db);
  return sources.flatMap(({ account, mailboxes }) =>
    mailboxes.filter((mailbox) => {
      // The server cannot select "important in the Inbox" or "All Mail without the Inbox".
      const isPartOfMailbox = view === 'priority' || (view === 'archive' && mailbox.role === 'ALL');
      const isComplete = view === 'starred' && getLoadedSince(account, mailbox, view) === 0;
      return unloadedCounts.has(mailbox.id) && !isPartOfMailbox && !isComplete;
    }),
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
  if (selector.view === 'starred') return storedCount;
  const mailboxes = await listMailboxesWithUnloadedMail(db, sources, selector.view);
  return mailboxes.reduce((sum, mailbox) => sum + mailbox.unloadedUnreadCount, storedCount);
}

async function markUnloadedMailRead(
  context: MailContext,
  mailbox: Mailbox,
  flaggedOnly: boolean,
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
        flaggedOnly,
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
  for (const mailbox of await listMailboxesWithUnloadedMail(db, sources, selector.view)) {
    steps.push(await markUnloadedMailRead(context, mailbox, selector.view === 'starred'));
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
