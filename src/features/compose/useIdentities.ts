import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listAllIdentities } from '@/db/compose/aliases';
import { useMailContext } from '@/hooks/useMailContext';
import type { Identity } from '@/lib/compose/types';

/** The address and aliases of every account, in the user's order of accounts. */
export function useIdentities(): UseQueryResult<Identity[]> {
  const { db } = useMailContext();
  return useQuery({ queryKey: ['accounts', 'identities'], queryFn: () => listAllIdentities(db) });
}
