import { loadAccountMailboxes, type AccountMailboxes } from '@/db/mailboxes';
import { listMessageStates } from '@/db/messages';
import type { Account } from '@/db/schema/accounts';
import { removeDuplicates } from '@/lib/collections';
import { getArchiveRole, isDiscardRole } from '@/lib/mailboxRoles';
import type { MailboxRole } from '@/lib/mailTypes';
import {
  planAddLabel,
  planForAll,
  planForNewest,
  planMove,
  planPermanentDelete,
  planRemoveLabel,
} from '@/lib/threadPlans';

import type { MailContext } from '../context';
import { findMailboxByName, findOrCreateMailbox } from './createMailbox';
import { performAction, type Undoable } from './performAction';
import {
  actOnThreads,
  findViewedMailboxId,
  loadTargetMessages,
  type ThreadTarget,
} from './threadTarget';

export type { ThreadTarget, Undoable };

export class MissingMailboxError extends Error {
  readonly accountId: string;
  readonly role: MailboxRole;

  constructor(accountId: string, role: MailboxRole) {
    super(`Account ${accountId} has no mailbox with the role ${role}.`);
    this.name = 'MissingMailboxError';
    this.accountId = accountId;
    this.role = role;
  }
}

/** Gmail lets its users hide All Mail from IMAP. The gateway then uses this label too. */
const FALLBACK_ARCHIVE_LABEL = 'Archived';

const DISCARD_MAILBOX_NAMES = { TRASH: 'Trash', SPAM: 'Spam' };

function getMailboxId({ account, layout }: AccountMailboxes, role: MailboxRole): string {
  const mailboxId = layout.findId(role);
  if (!mailboxId) throw new MissingMailboxError(account.id, role);
  return mailboxId;
}

export function setThreadsSeen(
  context: MailContext,
  target: ThreadTarget,
  seen: boolean,
): Promise<Undoable> {
  const change = { kind: 'SET_SEEN', value: seen } as const;
  return actOnThreads(context, target, ({ layout }) =>
    seen ? planForAll(change) : planForNewest(change, findViewedMailboxId(target, layout)),
  );
}

export function setThreadsStarred(
  context: MailContext,
  target: ThreadTarget,
  starred: boolean,
): Promise<Undoable> {
  const change = { kind: 'SET_FLAG', value: starred } as const;
  return actOnThreads(context, target, ({ layout }) =>
    starred ? planForNewest(change, findViewedMailboxId(target, layout)) : planForAll(change),
  );
}

export function setMessagesSeen(
  context: MailContext,
  messageIds: string[],
  seen: boolean,
): Promise<Undoable> {
  return performAction(
    context,
    (tx) => listMessageStates(tx, messageIds),
    () => planForAll({ kind: 'SET_SEEN', value: seen }),
  );
}

/** Returns the accounts for which the user must pick or create a mailbox before archiving. */
export async function listAccountsWithoutArchive(
  context: MailContext,
  threadIds: string[],
): Promise<Account[]> {
  const messages = await loadTargetMessages(context.db, { threadIds });
  const accountIds = removeDuplicates(messages.map((message) => message.accountId));
  const loaded = await Promise.all(accountIds.map((id) => loadAccountMailboxes(context.db, id)));
  return loaded
    .filter(({ layout }) => !layout.hasLabels && !layout.findId('ARCHIVE'))
    .map(({ account }) => account);
}

/** Archives from the Inbox, or from the viewed folder, Trash or Spam. */
export function archiveThreads(context: MailContext, target: ThreadTarget): Promise<Undoable> {
  return actOnThreads(context, target, async (accountMailboxes, tx) => {
    const { account, layout } = accountMailboxes;
    const archiveId =
      layout.hasLabels && !layout.findId('ALL')
        ? (await findOrCreateMailbox(context, tx, account.id, FALLBACK_ARCHIVE_LABEL)).id
        : getMailboxId(accountMailboxes, getArchiveRole(layout.hasLabels));
    const viewedId = findViewedMailboxId(target, layout);
    const viewedRole = viewedId === undefined ? undefined : layout.getRole(viewedId);
    const leavesViewed = isDiscardRole(viewedRole) || viewedRole === 'FOLDER';
    return planMove(archiveId, leavesViewed ? viewedId : getMailboxId(accountMailboxes, 'INBOX'));
  });
}

function discardThreads(
  context: MailContext,
  target: ThreadTarget,
  role: 'TRASH' | 'SPAM',
): Promise<Undoable> {
  return actOnThreads(context, target, async (accountMailboxes, tx) => {
    const { account, layout } = accountMailboxes;
    const name = DISCARD_MAILBOX_NAMES[role];
    const mailboxId =
      layout.hasLabels || layout.findId(role)
        ? getMailboxId(accountMailboxes, role)
        : (await findOrCreateMailbox(context, tx, account.id, name, role)).id;
    return planMove(mailboxId, findViewedMailboxId(target, layout));
  });
}

export function trashThreads(context: MailContext, target: ThreadTarget): Promise<Undoable> {
  return discardThreads(context, target, 'TRASH');
}

export function setThreadsSpam(
  context: MailContext,
  target: ThreadTarget,
  isSpam: boolean,
): Promise<Undoable> {
  if (isSpam) return discardThreads(context, target, 'SPAM');
  return actOnThreads(context, target, (accountMailboxes) => {
    const spamId = accountMailboxes.layout.findId('SPAM');
    return spamId ? planMove(getMailboxId(accountMailboxes, 'INBOX'), spamId) : null;
  });
}

/** Deletes only the threads' copies in Trash. */
export async function deleteThreadsPermanently(
  context: MailContext,
  target: ThreadTarget,
): Promise<void> {
  await actOnThreads(context, target, ({ layout }) => {
    const trashId = layout.findId('TRASH');
    return trashId ? planPermanentDelete(trashId) : null;
  });
}

export async function deleteMessagesPermanently(
  context: MailContext,
  messageIds: string[],
  mailboxId: string,
): Promise<void> {
  await performAction(
    context,
    (tx) => listMessageStates(tx, messageIds),
    () => planPermanentDelete(mailboxId),
  );
}

export function moveThreadsToInbox(context: MailContext, target: ThreadTarget): Promise<Undoable> {
  return actOnThreads(context, target, (accountMailboxes) =>
    planMove(
      getMailboxId(accountMailboxes, 'INBOX'),
      findViewedMailboxId(target, accountMailboxes.layout),
    ),
  );
}

/** Acts on the threads of the account that has `mailboxId`. */
export function moveThreads(
  context: MailContext,
  target: ThreadTarget,
  mailboxId: string,
): Promise<Undoable> {
  return actOnThreads(context, target, ({ layout }) =>
    layout.getRole(mailboxId) ? planMove(mailboxId, findViewedMailboxId(target, layout)) : null,
  );
}

/** Uses each account's mailbox named `name`, and creates it where there is none. */
export function moveThreadsByName(
  context: MailContext,
  target: ThreadTarget,
  name: string,
): Promise<Undoable> {
  return actOnThreads(context, target, async ({ account, layout }, tx) => {
    const mailbox = await findOrCreateMailbox(context, tx, account.id, name);
    return planMove(mailbox.id, findViewedMailboxId(target, layout));
  });
}

/** Acts on the threads of the account that has `mailboxId`. */
export function setThreadsLabel(
  context: MailContext,
  target: ThreadTarget,
  mailboxId: string,
  isApplied: boolean,
): Promise<Undoable> {
  const planLabel = isApplied ? planAddLabel : planRemoveLabel;
  return actOnThreads(context, target, ({ layout }) =>
    layout.getRole(mailboxId) ? planLabel(mailboxId) : null,
  );
}

/** Uses each account's mailbox named `name`. Applying creates it where there is none. */
export function setThreadsLabelByName(
  context: MailContext,
  target: ThreadTarget,
  name: string,
  isApplied: boolean,
): Promise<Undoable> {
  return actOnThreads(context, target, async ({ account, mailboxes }, tx) => {
    if (isApplied) {
      return planAddLabel((await findOrCreateMailbox(context, tx, account.id, name)).id);
    }
    const mailbox = findMailboxByName(mailboxes, name);
    return mailbox ? planRemoveLabel(mailbox.id) : null;
  });
}
