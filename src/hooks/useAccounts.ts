import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listAccounts } from '@/db/accounts';
import type { Account } from '@/db/schema/accounts';

import { useMailContext } from './useMailContext';

const ACCOUNTS_QUERY_KEY = ['accounts'];

/** Returns the accounts in the user's order. */
export function useAccounts(): UseQueryResult<Account[]> {
  const { db } = useMailContext();
  return useQuery({ queryKey: ACCOUNTS_QUERY_KEY, queryFn: () => listAccounts(db) });
}

export function useAccount(accountId: string | undefined): Account | undefined {
  const { db } = useMailContext();
  return useQuery({
    queryKey: ACCOUNTS_QUERY_KEY,
    queryFn: () => listAccounts(db),
    select: (accounts) => accounts.find((account) => account.id === accountId),
  }).data;
}
