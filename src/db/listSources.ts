import { getArchiveRole } from '@/lib/mailboxRoles';
import type { MailboxRole, MailView, ThreadListSelector } from '@/lib/mailTypes';

import { isAccountInScope, listAccounts } from './accounts';
import type { Queryable } from './database';
import { listMailboxes } from './mailboxes';
import type { Account } from './schema/accounts';
import type { Mailbox } from './schema/mailboxes';

/** One account's part in a list. */
export interface ListSource {
  account: Account;
  /** The server mailboxes from which the list gets its mail. */
  mailboxes: Mailbox[];
}

export function getListKey(selector: ThreadListSelector): string {
  return selector.view === 'mailbox' ? selector.mailboxId : selector.view;
}

export function isPriorityShown(account: Account): boolean {
  return account.capabilities.hasPriority && account.priorityEnabled;
}

export function listSourceRoles(view: MailView, hasLabels: boolean): MailboxRole[] {
  switch (view) {
    case 'inbox':
    case 'unread':
    case 'priority':
      return ['INBOX'];
    case 'starred':
      return hasLabels ? ['ALL'] : ['INBOX', 'ARCHIVE'];
    case 'archive':
      return [getArchiveRole(hasLabels)];
    case 'sent':
      return ['SENT'];
    case 'drafts':
      return ['DRAFTS'];
    case 'spam':
      return ['SPAM'];
    case 'trash':
      return ['TRASH'];
  }
}

/** Returns the accounts that the list shows, in the user's order. */
export async function loadListSources(
  db: Queryable,
  selector: ThreadListSelector,
): Promise<ListSource[]> {
  const accounts = await listAccounts(db);
  const mailboxes = await listMailboxes(db);
  const isSource = (mailbox: Mailbox, account: Account) =>
    selector.view === 'mailbox'
      ? mailbox.id === selector.mailboxId
      : listSourceRoles(selector.view, account.capabilities.hasLabels).includes(mailbox.role);

  return accounts
    .filter((account) => isAccountInScope(account, selector.scope))
    .filter((account) => selector.view !== 'priority' || isPriorityShown(account))
    .map((account) => ({
      account,
      mailboxes: mailboxes.filter(
        (mailbox) =>
          mailbox.accountId === account.id && !mailbox.isLocal && isSource(mailbox, account),
      ),
    }));
}

/** Unread and Starred find their older mail by server search, the other lists by sync. */
export function isSearchedView(view: ThreadListSelector['view']): view is 'unread' | 'starred' {
  return view === 'unread' || view === 'starred';
}

/** Returns the time since which all of the list's mail in `mailbox` is stored, or 0 for all. */
export function getLoadedSince(
  account: Account,
  mailbox: Mailbox,
  view: ThreadListSelector['view'],
): number {
  const syncedSince = mailbox.syncedSince ?? 0;
  if (!isSearchedView(view)) return syncedSince;
  if (!account.capabilities.hasServerSearch) return 0;
  if (view === 'unread' && mailbox.unloadedUnreadCount === 0) return 0;
  return Math.min(syncedSince, mailbox.searchProgress?.[view]?.loadedSince ?? syncedSince);
}

export function getSourceLoadedSince(source: ListSource, view: ThreadListSelector['view']): number {
  return Math.max(
    0,
    ...source.mailboxes.map((mailbox) => getLoadedSince(source.account, mailbox, view)),
  );
}

export function isReachable(account: Account): boolean {
  return account.lastError === null;
}

/** Returns the date at which the list stops, because a reachable account has older mail. */
export function getListBoundary(sources: ListSource[], view: ThreadListSelector['view']): number {
  const reachable = sources.filter((source) => isReachable(source.account));
  return Math.max(0, ...reachable.map((source) => getSourceLoadedSince(source, view)));
}
