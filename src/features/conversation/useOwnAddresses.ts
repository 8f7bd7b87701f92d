import { useQuery } from '@tanstack/react-query';

import { listOwnAddresses } from '@/db/accounts';
import { useMailContext } from '@/hooks/useMailContext';

const NO_ADDRESSES: ReadonlySet<string> = new Set();

/** The address of every account and alias, in lower case. Empty while loading. */
export function useOwnAddresses(): ReadonlySet<string> {
  const { db } = useMailContext();
  const { data } = useQuery({
    queryKey: ['accounts', 'ownAddresses'],
    queryFn: () => listOwnAddresses(db),
  });
  return data ?? NO_ADDRESSES;
}
