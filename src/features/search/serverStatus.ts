import { requiresSignIn } from '@/api/errors';
import type { Account } from '@/db/schema/accounts';
import { getAccountProblem } from '@/lib/accountProblems';
import { removeDuplicates } from '@/lib/collections';
import type { SearchQuery } from '@/lib/search/query';
import {
  exceedsServerTermLimit,
  type MailboxSearch,
  type SearchErrorCode,
} from '@/sync/search/serverSearch';

export interface ServerStatus {
  /** Only "available" can be pressed. */
  kind: 'available' | 'unavailable' | 'searching' | 'complete';
  title: string;
  detail: string;
}

export interface ServerStatusInput {
  /** The accounts in the search's scope. */
  accounts: Account[];
  mailboxSearches: MailboxSearch[];
  isOnline: boolean;
  query: SearchQuery;
}

export interface SearchFailure {
  accountId: string;
  message: string;
  remedy: 'retry' | 'signIn' | null;
}

const TITLE = 'Search server';

/** Returns "Work", "Work and Personal" or "Work, Personal and Studio". */
function formatList(items: string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

function joinNames(accounts: Account[]): string {
  return formatList(accounts.map((account) => account.shortName));
}

function joinMailboxNames(mailboxSearches: MailboxSearch[]): string {
  const names = mailboxSearches.map(({ mailbox }) =>
    mailbox.role === 'INBOX' ? 'Inbox' : mailbox.displayName,
  );
  return formatList(removeDuplicates(names));
}

function describePopAccounts(accounts: Account[]): string {
  const popAccounts = accounts.filter((account) => !account.capabilities.hasServerSearch);
  if (popAccounts.length === 0) return '';
  const verb = popAccounts.length === 1 ? 'uses' : 'use';
  return `${joinNames(popAccounts)} ${verb} POP, which can’t be searched.`;
}

function findUnavailableReason(input: ServerStatusInput): string | null {
  if (input.accounts.every((account) => !account.capabilities.hasServerSearch)) {
    return `${describePopAccounts(input.accounts)} Only mail on this phone is shown.`;
  }
  if (!input.isOnline) return 'You’re offline. Connect to search older mail.';
  if (input.mailboxSearches.length === 0) return 'This folder isn’t on the server yet.';
  if (exceedsServerTermLimit(input.query))
    return 'That’s too long for the server. Use fewer words.';
  return null;
}

/** Returns "Work and Personal", or "Sent · Work" if the user chose a folder. */
function describeLocation({ accounts, mailboxSearches }: ServerStatusInput): string {
  const mailboxes = mailboxSearches.map((search) => search.mailbox);
  const names = joinNames(accounts.filter(({ id }) => mailboxes.some((m) => m.accountId === id)));
  const coversInbox = mailboxes.some(({ role }) => role === 'INBOX' || role === 'ALL');
  return coversInbox ? names : `${joinMailboxNames(mailboxSearches)} · ${names}`;
}

export function getServerStatus(input: ServerStatusInput): ServerStatus {
  const { accounts, mailboxSearches } = input;
  const joinNamesByStatus = (status: MailboxSearch['status']) =>
    joinNames(
      accounts.filter(({ id }) =>
        mailboxSearches.some((each) => each.mailbox.accountId === id && each.status === status),
      ),
    );
  const appendPopNote = (sentence: string) => `${sentence} ${describePopAccounts(accounts)}`.trim();

  const searchingNames = joinNamesByStatus('searching');
  if (searchingNames) {
    const detail = `Waiting for ${searchingNames}.`;
    return { kind: 'searching', title: 'Searching the server…', detail };
  }
  if (mailboxSearches.length > 0 && mailboxSearches.every(({ status }) => status === 'complete')) {
    const detail = appendPopNote(`That’s every match in ${joinMailboxNames(mailboxSearches)}.`);
    return { kind: 'complete', title: 'Server searched', detail };
  }
  const unavailableReason = findUnavailableReason(input);
  if (unavailableReason) return { kind: 'unavailable', title: TITLE, detail: unavailableReason };

  const pausedNames = joinNamesByStatus('paused');
  if (pausedNames) {
    const detail = `There’s older mail to search in ${pausedNames}.`;
    return { kind: 'available', title: 'Search further back', detail };
  }
  const failedNames = joinNamesByStatus('failed');
  const detail = failedNames
    ? `Couldn’t search ${failedNames}. Try again.`
    : appendPopNote(`Older mail in ${describeLocation(input)}.`);
  return { kind: 'available', title: TITLE, detail };
}

function describeFailure(account: Account, code: SearchErrorCode): SearchFailure {
  const { id: accountId, shortName } = account;
  if (code === 'search_charset_unsupported') {
    const message = `${shortName}’s server can’t search for accents or non-Latin letters. Try plain A to Z.`;
    return { accountId, message, remedy: null };
  }
  const problem = getAccountProblem({ ...account, lastError: { code, host: null } });
  if (problem && requiresSignIn(code)) {
    return { accountId, message: problem.message, remedy: 'signIn' };
  }
  return { accountId, message: `Couldn’t search ${shortName}`, remedy: 'retry' };
}

/** Returns one failure for each account that has a failed mailbox. */
export function listSearchFailures(
  accounts: Account[],
  mailboxSearches: MailboxSearch[],
): SearchFailure[] {
  return accounts.flatMap((account) => {
    const code = mailboxSearches.find(
      ({ mailbox, errorCode }) => mailbox.accountId === account.id && errorCode !== null,
    )?.errorCode;
    return code ? describeFailure(account, code) : [];
  });
}
