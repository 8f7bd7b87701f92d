import { useEffect, useState } from 'react';

import type { Discovery } from '@/api/providers';
import { useServices } from '@/services/ServicesProvider';

import { useDiscovery } from '../useProviders';

const DISCOVERY_DELAY_MS = 400;

export interface ServerDiscovery {
  status: 'idle' | 'loading' | 'failed' | 'done';
  /** Never the result for an earlier domain. */
  result: Discovery | undefined;
  retry(): void;
}

/** Looks up the servers of `domain` once the user has stopped typing it. */
export function useServerDiscovery(domain: string | null): ServerDiscovery {
  const { clock } = useServices();
  const [debouncedDomain, setDebouncedDomain] = useState(domain);
  useEffect(
    () => clock.schedule(() => setDebouncedDomain(domain), DISCOVERY_DELAY_MS),
    [clock, domain],
  );

  const isDebounced = domain === debouncedDomain;
  const { data, isError, isFetching, refetch } = useDiscovery(isDebounced ? domain : null);

  function getStatus(): ServerDiscovery['status'] {
    if (domain === null) return 'idle';
    if (data) return 'done';
    return isError && !isFetching ? 'failed' : 'loading';
  }

  return { status: getStatus(), result: data, retry: () => void refetch() };
}
