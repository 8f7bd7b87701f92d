import { getArchiveRole, isDiscardRole } from '@/lib/mailboxRoles';
import type { MailScope, MailView } from '@/lib/mailTypes';

import { listAccounts } from '../accounts';
import type { Queryable } from '../database';
import { listSourceRoles } from '../listSources';
import { listMailboxes } from '../mailboxes';
import type { Account } from '../schema/accounts';
import type { Mailbox } from '../schema/mailboxes';

/** The list from which the search started. */
export type SearchOrigin = { view: MailView } | { view: 'mailbox'; mailboxId: string };

export interface SearchScope {
  /** Null for every account, also those that All inboxes leaves out. */
  accountId: string | null;
  origin: SearchOrigin;
}

/** Omits the fields that a sync changes, so that a sync does not reset a running search. */
export type SearchedMailbox = Pick<Mailbox, 'id' | 'accountId' | 'path' | 'role' | 'displayName'>;

const SINGLE_MAILBOX_VIEWS: readonly MailView[] = ['sent', 'drafts', 'archive', 'spam', 'trash'];

export function getMailScope({ accountId }: SearchScope): MailScope {
  return accountId === null ? { kind: 'unified' } : { kind: 'account', accountId };
}

export function isAccountSearched(account: Account, { accountId }: SearchScope): boolean {
  return accountId === null || account.id === accountId;
}

/** A search that starts in Trash or Spam covers only that mailbox. No other search covers them. */
export function getDiscardView({ origin }: SearchScope): 'trash' | 'spam' | undefined {
  return origin.view === 'trash' || origin.view === 'spam' ? origin.view : undefined;
}

/** Returns the mailboxes whose stored messages the search covers. */
export async function listLocalMailboxes(db: Queryable, scope: SearchScope): Promise<Mailbox[]> {
  const mailboxes = await listMailboxes(db, scope.accountId ?? undefined);
  const discardView = getDiscardView(scope);
  return mailboxes.filter(({ role }) =>
    discardView ? listSourceRoles(discardView, false).includes(role) : !isDiscardRole(role),
  );
}

function selectServerMailboxes(
  account: Account,
  mailboxes: Mailbox[],
  { accountId, origin }: SearchScope,
  includesSent: boolean,
): Mailbox[] {
  const { hasLabels } = account.capabilities;
  if (origin.view === 'mailbox') {
    const chosenMailbox = mailboxes.find(({ id }) => id === origin.mailboxId);
    // A folder belongs to one account, so it does not narrow a search of all accounts.
    if (chosenMailbox && accountId !== null) return [chosenMailbox];
  } else if (SINGLE_MAILBOX_VIEWS.includes(origin.view)) {
    const roles = listSourceRoles(origin.view, hasLabels);
    return mailboxes.filter(({ role }) => roles.includes(role));
  }
  const archives = mailboxes.filter(({ role }) => role === getArchiveRole(hasLabels));
  // All Mail includes the Inbox, but Gmail lets the user hide it from IMAP.
  if (hasLabels && archives.length > 0) return archives;
  const inboxes = mailboxes.filter(({ role }) => role === 'INBOX');
  const sentMailboxes = mailboxes.filter(({ role }) => includesSent && role === 'SENT');
  return [...inboxes, ...archives, ...sentMailboxes];
}

/**
 * Returns the mailboxes that a server search covers: the chosen one, or Inbox and Archive.
 * `includesSent` adds Sent to the latter.
 */
export async function listServerMailboxes(
  db: Queryable,
  scope: SearchScope,
  { includesSent = false } = {},
): Promise<SearchedMailbox[]> {
  const accounts = await listAccounts(db);
  const mailboxes = (await listMailboxes(db)).filter((mailbox) => !mailbox.isLocal);
  return accounts
    .filter((account) => isAccountSearched(account, scope) && account.capabilities.hasServerSearch)
    .flatMap((account) => {
      const accountMailboxes = mailboxes.filter(({ accountId }) => accountId === account.id);
      return selectServerMailboxes(account, accountMailboxes, scope, includesSent);
    })
    .map(({ id, accountId, path, role, displayName }) => ({
      id,
      accountId,
      path,
      role,
      displayName,
    }));
}
