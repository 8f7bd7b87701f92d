import { requestSearch } from '@/api/mail';
import type { MessageSummary, ServerAction } from '@/api/types';
import { INBOX_PATH, setMailboxFields } from '@/db/mailboxes';
import { listStableIds } from '@/db/messages';
import type { Mailbox } from '@/db/schema/mailboxes';
import { splitIntoChunks } from '@/lib/collections';
import type { MarkAllSeen, ServerOnlyChange } from '@/lib/pendingActionTypes';
import { getHighestUid } from '@/lib/uidSet';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';
import { removeMailbox } from '../mailboxList';
import { recordUidValidity } from '../uidValidity';
import type { Commit, Dispatch } from './dispatch';
import { getActionMailbox, MAX_UIDS_PER_ACTION, sendServerActions } from './serverActions';

const UNREAD_SEARCH_LIMIT = 100;

async function createServerMailbox(
  context: MailContext,
  { accountMailboxes }: Dispatch,
  mailbox: Mailbox,
): Promise<Commit> {
  const action = { kind: 'create_mailbox', name: mailbox.displayName } as const;
  const [result] = await sendServerActions(context, mailbox.accountId, [action]);
  const path = result?.createdPath ?? mailbox.path;
  // After a lost response, a sync may have listed the mailbox under the server's path.
  const listed = accountMailboxes.mailboxes.find((m) => m.path === path && m.id !== mailbox.id);
  return async (tx) => {
    if (listed) await removeMailbox(tx, listed);
    await setMailboxFields(tx, mailbox.id, { path, isLocal: false });
  };
}

/**
 * Selects the mail that the phone had not loaded when the user acted, so that newer mail stays
 * unread. Imported mail is old and yet has high UIDs, so the stored UIDs alone do not bound it.
 */
async function findUnloadedRange(
  context: MailContext,
  mailbox: Mailbox,
  change: MarkAllSeen,
): Promise<{ uidValidity: number; maxUid: number; excludedUids: string[] }> {
  const { uidValidity, messages } = await withAuthorization(context, mailbox.accountId, (headers) =>
    requestSearch(context.gateway, headers, {
      mailbox: mailbox.path,
      criteria: { unread: true },
      limit: UNREAD_SEARCH_LIMIT,
    }),
  );
  const knownUids = uidValidity === change.uidValidity ? change.knownUids : [];
  const isUnloaded = (message: MessageSummary) =>
    Date.parse(message.receivedAt) < change.unloadedBefore;
  const newerUids = messages.filter((message) => !isUnloaded(message)).map(({ uid }) => uid);
  return {
    uidValidity,
    maxUid: Math.max(getHighestUid(knownUids) ?? 0, Number(messages.find(isUnloaded)?.uid ?? 0)),
    excludedUids: [...knownUids, ...newerUids],
  };
}

async function markAllSeen(
  context: MailContext,
  mailbox: Mailbox,
  change: MarkAllSeen,
): Promise<Commit> {
  const range = await findUnloadedRange(context, mailbox, change);
  const action: ServerAction = { kind: 'mark_all_seen', mailbox: mailbox.path, ...range };
  if (change.filter) action[change.filter] = true;
  const actions = range.maxUid > 0 ? [action] : [];
  const [result] = await sendServerActions(context, mailbox.accountId, actions);
  // Only the server knows how much of the mailbox is still unread.
  if (change.filter) context.syncRequests.emit(mailbox.accountId);
  return async (tx) => {
    await recordUidValidity(tx, mailbox.id, range.uidValidity);
    await setMailboxFields(tx, mailbox.id, {
      lastMarkedUids: result?.affectedUids ?? null,
      unloadedUnreadCount: change.filter ? mailbox.unloadedUnreadCount : 0,
    });
  };
}

async function undoMarkAllSeen(context: MailContext, mailbox: Mailbox): Promise<Commit> {
  const { path, uidValidity, lastMarkedUids } = mailbox;
  if (uidValidity !== null && lastMarkedUids) {
    const actions = splitIntoChunks(lastMarkedUids, MAX_UIDS_PER_ACTION).map(
      (uids): ServerAction => ({
        kind: 'set_seen',
        mailbox: path,
        uidValidity,
        uids,
        value: false,
      }),
    );
    await sendServerActions(context, mailbox.accountId, actions);
    // Only the server knows the unread count now.
    context.syncRequests.emit(mailbox.accountId);
  }
  return (tx) => setMailboxFields(tx, mailbox.id, { lastMarkedUids: null });
}

async function deleteFromPopServer(
  context: MailContext,
  { accountMailboxes, messageIds }: Dispatch,
): Promise<Commit> {
  const uidls = await listStableIds(context.db, messageIds);
  const actions = splitIntoChunks(uidls, MAX_UIDS_PER_ACTION).map((uids): ServerAction => ({
    kind: 'expunge',
    mailbox: INBOX_PATH,
    uidValidity: 0,
    uids,
  }));
  await sendServerActions(context, accountMailboxes.account.id, actions);
  return () => Promise.resolve();
}

export function dispatchServerOnlyChange(
  context: MailContext,
  dispatch: Dispatch,
  change: ServerOnlyChange,
): Promise<Commit> {
  const mailbox = getActionMailbox(dispatch.accountMailboxes, change.mailboxId);
  switch (change.kind) {
    case 'CREATE_MAILBOX':
      return createServerMailbox(context, dispatch, mailbox);
    case 'MARK_ALL_SEEN':
      return markAllSeen(context, mailbox, change);
    case 'UNDO_MARK_ALL_SEEN':
      return undoMarkAllSeen(context, mailbox);
    case 'DELETE_FROM_POP_SERVER':
      return deleteFromPopServer(context, dispatch);
  }
}
