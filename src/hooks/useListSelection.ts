import { useCallback, useMemo } from 'react';
import { create } from 'zustand';

import { isAccountInScope } from '@/db/accounts';
import { isPriorityShown } from '@/db/listSources';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import type { Settings } from '@/db/schema/settings';
import type { MailScope, MailView, ThreadListSelector } from '@/lib/mailTypes';
import { runInBackground } from '@/sync/context';

import { useAccounts } from './useAccounts';
import { useSettings, useUpdateSettings } from './useSettings';

export type TopBarView = Settings['lastView'];

export const TOP_BAR_VIEWS: readonly TopBarView[] = ['inbox', 'unread', 'starred'];

export function isTopBarView(view: string): view is TopBarView {
  return TOP_BAR_VIEWS.some((topBarView) => topBarView === view);
}

interface ListChoice {
  /** Null for All inboxes. */
  accountId: string | null;
  /** Null until the user chooses, while the remembered view applies. */
  view: MailView | null;
  /** Takes precedence over `view`. */
  mailboxId: string | null;
}

export const useListChoiceStore = create<ListChoice>(() => ({
  accountId: null,
  view: null,
  mailboxId: null,
}));

export interface ListSelection {
  /** Keeps its identity until the user chooses another list. */
  selector: ThreadListSelector;
  accounts: Account[];
  scopeAccounts: Account[];
  /** Undefined in All inboxes. */
  account: Account | undefined;
  selectAccount(accountId: string | null): void;
  selectView(view: MailView): void;
  selectMailbox(mailbox: Mailbox): void;
}

const NO_ACCOUNTS: Account[] = [];

function selectAccount(accountId: string | null): void {
  useListChoiceStore.setState({ accountId, mailboxId: null });
}

function selectMailbox({ accountId, id }: Mailbox): void {
  useListChoiceStore.setState({ accountId, view: 'inbox', mailboxId: id });
}

function getScope(accountId: string | undefined): MailScope {
  return accountId === undefined ? { kind: 'unified' } : { kind: 'account', accountId };
}

/** The list that the user chose, corrected for accounts and views that no longer exist. */
export function useListSelection(): ListSelection {
  const choice = useListChoiceStore();
  const accounts = useAccounts().data ?? NO_ACCOUNTS;
  const { lastView } = useSettings();
  const updateSettings = useUpdateSettings();

  const account =
    accounts.length === 1 ? accounts[0] : accounts.find(({ id }) => id === choice.accountId);
  const accountId = account?.id;
  const scopeAccounts = accounts.filter((each) => isAccountInScope(each, getScope(accountId)));
  const mailboxId = accountId === choice.accountId ? choice.mailboxId : null;
  const chosenView = choice.view ?? lastView;
  const view =
    chosenView === 'priority' && !scopeAccounts.some(isPriorityShown) ? 'inbox' : chosenView;

  const selector = useMemo<ThreadListSelector>(
    () =>
      accountId !== undefined && mailboxId !== null
        ? { scope: { kind: 'account', accountId }, view: 'mailbox', mailboxId }
        : { scope: getScope(accountId), view },
    [accountId, mailboxId, view],
  );

  const selectView = useCallback(
    (nextView: MailView) => {
      useListChoiceStore.setState({ view: nextView, mailboxId: null });
      if (isTopBarView(nextView)) runInBackground(updateSettings({ lastView: nextView }));
    },
    [updateSettings],
  );

  return { selector, accounts, scopeAccounts, account, selectAccount, selectView, selectMailbox };
}
