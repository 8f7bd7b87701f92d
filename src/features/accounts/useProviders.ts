import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  requestDiscovery,
  requestProviders,
  type Discovery,
  type ProviderInfo,
} from '@/api/providers';
import { useMailContext } from '@/hooks/useMailContext';

export function useProviders(): UseQueryResult<ProviderInfo[]> {
  const { gateway } = useMailContext();
  return useQuery({ queryKey: ['providers'], queryFn: () => requestProviders(gateway) });
}

/** Looks up the servers of `domain`. Does nothing while it is null. */
export function useDiscovery(domain: string | null): UseQueryResult<Discovery> {
  const { gateway } = useMailContext();
  return useQuery({
    queryKey: ['discovery', domain],
    queryFn: domain === null ? skipToken : () => requestDiscovery(gateway, domain),
  });
}
